from sqlalchemy import select
from sqlalchemy.orm import Session

from dev.demo.accounts import STUDENT_ID, load_accounts
from dev.demo.backoffice import load_backoffice
from dev.demo.catalogue import load_catalogue
from dev.demo.payments import load_payments
from dev.demo.questions import load_questions
from dev.demo.therapy import load_therapy
from mudarraj.accounts.models import User
from mudarraj.catalogue.models import University
from mudarraj.core.context import Context

LOADERS = [
    load_accounts,
    load_catalogue,
    load_payments,
    load_therapy,
    load_questions,
    load_backoffice,
]


def load_demo_data(session: Session, context: Context) -> None:
    """Fill a database that has no catalogue yet."""
    if session.scalar(select(University.id).limit(1)) or session.get(User, STUDENT_ID):
        return
    for load in LOADERS:
        load(session, context)
        session.flush()

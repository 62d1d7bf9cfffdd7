from datetime import datetime

from sqlalchemy import select
from sqlalchemy.orm import Session

from mudarraj.accounts.models import User
from mudarraj.core.database import build_insert
from mudarraj.core.schemas import Locale


def get_or_create_user(session: Session, email: str, locale: Locale, now: datetime) -> User:
    """Return the user with the normalised address `email`. A new user is a student."""
    session.execute(
        build_insert(session, User)
        .values(email=email, locale=locale, created_at=now)
        .on_conflict_do_nothing(index_elements=["email"])
    )
    return session.scalars(select(User).where(User.email == email)).one()

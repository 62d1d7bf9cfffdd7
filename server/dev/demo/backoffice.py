from sqlalchemy.orm import Session

from mudarraj.backoffice.administrators import add_administrator
from mudarraj.backoffice.audit import Editor
from mudarraj.core.context import Context

ADMINISTRATOR_EMAIL = "admin@mudarraj.example"


def load_backoffice(session: Session, context: Context) -> None:
    add_administrator(session, Editor(None, context.clock.now()), ADMINISTRATOR_EMAIL)

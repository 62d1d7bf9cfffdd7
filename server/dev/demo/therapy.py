from sqlalchemy.orm import Session

from mudarraj.core.context import Context


def load_therapy(session: Session, context: Context) -> None:
    pass

from sqlalchemy.orm import Session

from mudarraj.core.context import Context


def load_catalogue(session: Session, context: Context) -> None:
    pass

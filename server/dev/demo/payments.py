from sqlalchemy.orm import Session

from mudarraj.core.context import Context


def load_payments(session: Session, context: Context) -> None:
    pass

from datetime import datetime, timedelta

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from mudarraj.backoffice.audit import Editor, record_change
from mudarraj.backoffice.models import Administrator, AdministratorSession
from mudarraj.core.errors import ConflictError, NotFoundError

SESSION_LIFETIME = timedelta(hours=12)


def find_administrator(session: Session, email: str) -> Administrator | None:
    return session.scalar(
        select(Administrator).where(Administrator.email == email, Administrator.is_active)
    )


def get_administrator(session: Session, email: str) -> Administrator:
    administrator = find_administrator(session, email)
    if administrator is None:
        raise NotFoundError("administrator_not_found", f"{email} is not an administrator")
    return administrator


def add_administrator(session: Session, editor: Editor, email: str) -> Administrator:
    """Give `email` access, or restore it. Repeating the call changes nothing."""
    administrator = session.scalar(select(Administrator).where(Administrator.email == email))
    if administrator is None:
        administrator = Administrator(email=email, is_active=False, created_at=editor.now)
        session.add(administrator)
    if not administrator.is_active:
        administrator.is_active = True
        record_change(session, editor, "created", "administrator", email)
    return administrator


def remove_administrator(session: Session, editor: Editor, email: str) -> None:
    administrator = get_administrator(session, email)
    if administrator.id == editor.administrator_id:
        raise ConflictError("own_access", "an administrator cannot remove their own access")
    administrator.is_active = False
    is_own_session = AdministratorSession.administrator_id == administrator.id
    session.execute(delete(AdministratorSession).where(is_own_session))
    record_change(session, editor, "deleted", "administrator", email)


def create_session(session: Session, email: str, now: datetime) -> str:
    administrator = get_administrator(session, email)
    row = AdministratorSession(administrator_id=administrator.id, expires_at=now + SESSION_LIFETIME)
    session.add(row)
    record_change(session, Editor(administrator.id, now), "signed_in", "administrator", email)
    session.flush()
    return row.id


def find_session_owner(session: Session, session_id: str, now: datetime) -> Administrator | None:
    return session.scalar(
        select(Administrator)
        .join(AdministratorSession)
        .where(AdministratorSession.id == session_id, AdministratorSession.expires_at > now)
    )


def delete_session(session: Session, session_id: str) -> None:
    session.execute(delete(AdministratorSession).where(AdministratorSession.id == session_id))


def delete_expired_sessions(session: Session, now: datetime) -> None:
    session.execute(delete(AdministratorSession).where(AdministratorSession.expires_at <= now))

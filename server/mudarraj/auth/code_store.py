"""The limits and the life cycle of stored sign-in codes."""

from datetime import datetime, timedelta

from sqlalchemy import delete, func, select, update
from sqlalchemy.orm import Session

from mudarraj.auth.models import CodePurpose, SignInCode
from mudarraj.core.database import lock_key
from mudarraj.core.errors import DomainError, RateLimitError

CODE_LIFETIME = timedelta(minutes=10)
MAX_ATTEMPTS = 5
RATE_WINDOW = timedelta(hours=1)
MAX_CODES_PER_EMAIL = 5
MINIMUM_INTERVAL = timedelta(seconds=30)


class InvalidCodeError(DomainError):
    def __init__(self) -> None:
        super().__init__("code_invalid", "code is wrong or was already used")


def check_rate_limits(session: Session, code: SignInCode, max_per_client_address: int) -> None:
    is_recent = SignInCode.created_at > code.created_at - RATE_WINDOW
    sent_times = session.scalars(
        select(SignInCode.created_at).where(
            SignInCode.email == code.email, SignInCode.purpose == code.purpose, is_recent
        )
    ).all()
    if len(sent_times) >= MAX_CODES_PER_EMAIL:
        raise RateLimitError(
            "code_rate_limited", f"email had {MAX_CODES_PER_EMAIL} codes in an hour"
        )
    if sent_times and code.created_at - max(sent_times) < MINIMUM_INTERVAL:
        raise RateLimitError("code_too_soon", f"email had a code within {MINIMUM_INTERVAL}")
    client_code_count = session.execute(
        select(func.count()).where(SignInCode.client_address == code.client_address, is_recent)
    ).scalar_one()
    if client_code_count >= max_per_client_address:
        raise RateLimitError(
            "code_rate_limited", f"the client address had {max_per_client_address} codes in an hour"
        )


def store_code(session: Session, code: SignInCode, max_per_client_address: int) -> None:
    lock_key(session, f"sign-in:{code.email}")
    check_rate_limits(session, code, max_per_client_address)
    session.add(code)


def delete_code(session: Session, code_id: str) -> None:
    session.execute(delete(SignInCode).where(SignInCode.id == code_id))


def record_attempt(session: Session, email: str, purpose: CodePurpose, now: datetime) -> SignInCode:
    """Count an attempt on the newest code of `email`, before the guess is compared with it."""
    lock_key(session, f"sign-in:{email}")
    code = session.scalar(
        select(SignInCode)
        .where(SignInCode.email == email, SignInCode.purpose == purpose)
        .order_by(SignInCode.created_at.desc())
        .limit(1)
    )
    if code is None or code.used_at is not None:
        raise InvalidCodeError
    if now >= code.created_at + CODE_LIFETIME:
        raise DomainError("code_expired", f"code is older than {CODE_LIFETIME}")
    if code.attempt_count >= MAX_ATTEMPTS:
        raise DomainError("code_attempts_exceeded", f"code had {MAX_ATTEMPTS} failed attempts")
    code.attempt_count += 1
    return code


def consume_code(session: Session, code_id: str, now: datetime) -> None:
    consumed_id = session.scalar(
        update(SignInCode)
        .where(SignInCode.id == code_id, SignInCode.used_at.is_(None))
        .values(used_at=now)
        .returning(SignInCode.id)
    )
    if consumed_id is None:
        raise InvalidCodeError


def delete_old_codes(session: Session, now: datetime) -> None:
    session.execute(delete(SignInCode).where(SignInCode.created_at <= now - RATE_WINDOW))

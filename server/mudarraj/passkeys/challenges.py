"""Signed challenges. Issuing one writes nothing, so anonymous requests cannot fill a table."""

import hmac
import secrets
import struct
from datetime import datetime, timedelta

from pydantic import SecretStr
from sqlalchemy import delete
from sqlalchemy.orm import Session

from mudarraj.core.database import build_insert
from mudarraj.core.errors import DomainError
from mudarraj.core.keys import derive_key
from mudarraj.passkeys.models import UsedChallenge

CHALLENGE_LIFETIME = timedelta(minutes=5)
# The expiry in seconds since the epoch, then a nonce.
PAYLOAD = struct.Struct(">Q16s")


class InvalidPasskeyError(DomainError):
    def __init__(self, detail: str) -> None:
        super().__init__("passkey_invalid", detail)


def sign_payload(secret_key: SecretStr, scope: str, payload: bytes) -> bytes:
    return payload + hmac.digest(derive_key(secret_key, f"passkey:{scope}"), payload, "sha256")


def issue_challenge(secret_key: SecretStr, scope: str, now: datetime) -> bytes:
    expires_at = int((now + CHALLENGE_LIFETIME).timestamp())
    return sign_payload(secret_key, scope, PAYLOAD.pack(expires_at, secrets.token_bytes(16)))


def consume_challenge(
    session: Session, secret_key: SecretStr, scope: str, challenge: bytes, now: datetime
) -> None:
    payload = challenge[: PAYLOAD.size]
    if not hmac.compare_digest(challenge, sign_payload(secret_key, scope, payload)):
        raise InvalidPasskeyError("the challenge was not issued for this operation")
    expires_at, _nonce = PAYLOAD.unpack(payload)
    if expires_at <= now.timestamp():
        raise InvalidPasskeyError(f"the challenge is older than {CHALLENGE_LIFETIME}")
    inserted = session.scalar(
        build_insert(session, UsedChallenge)
        .values(challenge=challenge, used_at=now)
        .on_conflict_do_nothing()
        .returning(UsedChallenge.challenge)
    )
    if inserted is None:
        raise InvalidPasskeyError("the challenge was already used")


def delete_expired_challenges(session: Session, now: datetime) -> None:
    session.execute(delete(UsedChallenge).where(UsedChallenge.used_at < now - CHALLENGE_LIFETIME))

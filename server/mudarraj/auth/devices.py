from collections.abc import Collection
from datetime import datetime

from pydantic import SecretStr
from sqlalchemy import bindparam, delete, select, update
from sqlalchemy.orm import Session

from mudarraj.accounts.actor import Actor
from mudarraj.accounts.models import User
from mudarraj.accounts.schemas import UserProfile
from mudarraj.auth.models import Device
from mudarraj.auth.schemas import DeviceSummary, SignInResponse
from mudarraj.auth.tokens import REFRESH_TOKEN_LIFETIME, TokenClaims, issue_tokens
from mudarraj.core.errors import NotFoundError, UnauthorizedError

SELECT_ACTORS = select(User.id, Device.id, User.role, User.locale).join_from(Device, User)
SELECT_ACTOR = SELECT_ACTORS.where(Device.id == bindparam("device_id"))
SELECT_ACTORS_BY_DEVICE = SELECT_ACTORS.where(
    Device.id.in_(bindparam("device_ids", expanding=True))
)


class DeviceRevokedError(UnauthorizedError):
    def __init__(self) -> None:
        super().__init__("device_revoked", "the token's device is signed out")


def load_actor(session: Session, device_id: str) -> Actor:
    row = session.connection().execute(SELECT_ACTOR, {"device_id": device_id}).first()
    if row is None:
        raise DeviceRevokedError
    return Actor(*row)


def load_actors(session: Session, device_ids: Collection[str]) -> dict[str, Actor]:
    """Return actors by device id. A revoked device is absent."""
    rows = session.connection().execute(SELECT_ACTORS_BY_DEVICE, {"device_ids": list(device_ids)})
    return {actor.device_id: actor for actor in (Actor(*row) for row in rows)}


def sign_in_device(
    session: Session, secret_key: SecretStr, user: User, device_name: str, now: datetime
) -> SignInResponse:
    device = Device(user_id=user.id, name=device_name, created_at=now, last_used_at=now)
    session.add(device)
    session.flush()
    tokens = issue_tokens(secret_key, TokenClaims(device.id, device.refresh_generation), now)
    return SignInResponse(**tokens.model_dump(), user=UserProfile.model_validate(user))


def accept_refresh_token(session: Session, claims: TokenClaims, now: datetime) -> bool:
    """Record the use of a refresh token, or revoke its device if a successor was already used.

    A token can be repeated until then, because the response with its successor may be lost.
    """
    accepted_id = session.scalar(
        update(Device)
        .where(Device.id == claims.device_id, Device.refresh_generation <= claims.generation)
        .values(refresh_generation=claims.generation, last_used_at=now)
        .returning(Device.id)
    )
    if accepted_id is None:
        session.execute(delete(Device).where(Device.id == claims.device_id))
    return accepted_id is not None


def list_devices(session: Session, actor: Actor) -> list[DeviceSummary]:
    devices = session.scalars(
        select(Device).where(Device.user_id == actor.user_id).order_by(Device.last_used_at.desc())
    )
    return [
        DeviceSummary(
            id=device.id,
            name=device.name,
            created_at=device.created_at,
            last_used_at=device.last_used_at,
            is_current=device.id == actor.device_id,
        )
        for device in devices
    ]


def revoke_device(session: Session, actor: Actor, device_id: str) -> None:
    revoked_id = session.scalar(
        delete(Device)
        .where(Device.id == device_id, Device.user_id == actor.user_id)
        .returning(Device.id)
    )
    if revoked_id is None:
        raise NotFoundError("device_not_found", f"device {device_id!r} does not exist")


def revoke_all_devices(session: Session, user_id: str) -> None:
    session.execute(delete(Device).where(Device.user_id == user_id))


def delete_expired_devices(session: Session, now: datetime) -> None:
    session.execute(delete(Device).where(Device.last_used_at <= now - REFRESH_TOKEN_LIFETIME))

"""The request for deletion, which the user can withdraw until `erasure` acts on it."""

from datetime import datetime

from sqlalchemy.orm import Session

from mudarraj.accounts.actor import Actor
from mudarraj.accounts.models import User
from mudarraj.accounts.schemas import UserProfile
from mudarraj.auth.devices import DeviceRevokedError, revoke_all_devices
from mudarraj.therapy.booking_queries import list_future_bookings
from mudarraj.therapy.holds import cancel_holds
from mudarraj.therapy.locking import lock_bookings
from mudarraj.therapy.models import build_party_condition
from mudarraj.therapy.schemas import BookingDetail


def list_blocking_bookings(session: Session, actor: Actor, now: datetime) -> list[BookingDetail]:
    return list_future_bookings(session, actor.user_id, now)


def request_deletion(session: Session, actor: Actor, now: datetime) -> list[BookingDetail]:
    """Record the request, or return the bookings that block it."""
    lock_bookings(session, now)
    if bookings := list_blocking_bookings(session, actor, now):
        return bookings
    user = lock_user(session, actor)
    # A repeated request must not postpone the erasure.
    user.deletion_requested_at = user.deletion_requested_at or now
    cancel_holds(session, "system", build_party_condition(user.id))
    revoke_all_devices(session, user.id)
    return []


def withdraw_deletion(session: Session, actor: Actor) -> UserProfile:
    user = lock_user(session, actor)
    user.deletion_requested_at = None
    return UserProfile.model_validate(user)


def lock_user(session: Session, actor: Actor) -> User:
    user = session.get(User, actor.user_id, with_for_update=True)
    # On PostgreSQL the erasure can commit while this transaction waits for the row.
    if user is None:
        raise DeviceRevokedError
    return user

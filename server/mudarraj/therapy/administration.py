"""Operations for the back office and for erasure. None of them returns a booking."""

from datetime import datetime

from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import Session

from mudarraj.accounts.models import User
from mudarraj.core.errors import ConflictError
from mudarraj.therapy.alerts import notify_of_change
from mudarraj.therapy.booking_queries import build_upcoming_condition
from mudarraj.therapy.bookings import close_due_bookings, record_cancellation
from mudarraj.therapy.directory import TherapistNotFoundError
from mudarraj.therapy.holds import cancel_holds
from mudarraj.therapy.locking import lock_bookings
from mudarraj.therapy.models import Booking, Therapist, build_party_condition


def get_therapist(session: Session, user_id: str) -> Therapist:
    therapist = session.get(Therapist, user_id)
    if therapist is None:
        raise TherapistNotFoundError(user_id)
    return therapist


def cancel_and_refund(session: Session, now: datetime, *conditions: ColumnElement[bool]) -> None:
    cancel_holds(session, "system", *conditions)
    upcoming = select(Booking).where(build_upcoming_condition(now), *conditions)
    for booking in session.scalars(upcoming).all():
        record_cancellation(session, booking, "system", now, refund=True)
        notify_of_change(session, booking, None, now)


def verify_therapist(session: Session, user_id: str) -> None:
    therapist = get_therapist(session, user_id)
    if session.get_one(User, user_id).role != "therapist":
        raise ConflictError("therapist_role_required", f"user {user_id!r} is not a therapist")
    if not therapist.licence_number.strip():
        raise ConflictError("licence_number_required", "licence_number is empty")
    therapist.verified = True


def withdraw_verification(session: Session, user_id: str, now: datetime) -> None:
    """Delist a therapist, and cancel and refund their future bookings."""
    lock_bookings(session, now)
    get_therapist(session, user_id).verified = False
    cancel_and_refund(session, now, Booking.therapist_id == user_id, Booking.start_at > now)


def close_user_bookings(session: Session, user_id: str, now: datetime) -> None:
    """Call before deleting a user. Their bookings then remain for the other party."""
    close_due_bookings(session, now)
    cancel_and_refund(session, now, build_party_condition(user_id))
    session.flush()

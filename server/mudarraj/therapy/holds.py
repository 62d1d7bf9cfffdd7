"""Holds, and their confirmation as bookings."""

import secrets
from datetime import datetime

from sqlalchemy import ColumnElement, exists, func, select, update
from sqlalchemy.orm import Session

from mudarraj.accounts.actor import Actor
from mudarraj.accounts.models import User
from mudarraj.core.errors import ConflictError, ForbiddenError, NotFoundError
from mudarraj.payments.models import Payment
from mudarraj.therapy.alerts import notify_of_change
from mudarraj.therapy.booking_queries import get_booking
from mudarraj.therapy.directory import IS_LISTED, build_offered_condition, build_taken_condition
from mudarraj.therapy.locking import lock_bookings
from mudarraj.therapy.models import SESSION_DURATION, Booking, Canceller, Slot, Therapist
from mudarraj.therapy.policy import HOLD_DURATION, MAX_FUTURE_BOOKING_COUNT
from mudarraj.therapy.schemas import BookingDetail

ROOM_NAME_BYTE_COUNT = 16


class HoldExpiredError(ConflictError):
    def __init__(self) -> None:
        super().__init__("hold_expired", "the caller does not hold the slot")


def find_own_booking(session: Session, actor: Actor, slot_id: str) -> Booking | None:
    return session.scalar(
        select(Booking).where(
            Booking.slot_id == slot_id,
            Booking.student_id == actor.user_id,
            Booking.status != "cancelled",
        )
    )


def build_overlap_condition(student_id: str | None, start_at: datetime) -> ColumnElement[bool]:
    return (
        (Booking.student_id == student_id)
        & (Booking.start_at > start_at - SESSION_DURATION)
        & (Booking.start_at < start_at + SESSION_DURATION)
    )


def count_confirmed_bookings(session: Session, condition: ColumnElement[bool]) -> int:
    # In the WHERE clause, the status would make SQLite read every student's confirmed bookings.
    count = func.count().filter(Booking.status == "confirmed")
    return session.scalars(select(count).where(condition)).one()


def require_bookable_slot(
    session: Session, student_id: str, slot_id: str, now: datetime
) -> tuple[Slot, Therapist]:
    row = session.execute(
        select(Slot, Therapist, build_taken_condition(now))
        .join(Therapist, Therapist.user_id == Slot.therapist_id)
        .where(Slot.id == slot_id, build_offered_condition(now), IS_LISTED)
    ).first()
    if row is None:
        raise NotFoundError("slot_not_found", "the slot is not offered")
    slot, therapist, is_taken = row
    if is_taken:
        raise ConflictError("slot_taken", "the slot is held or booked")
    if therapist.user_id == student_id:
        raise ConflictError("own_slot", "a therapist cannot book their own slot")
    if count_confirmed_bookings(session, build_overlap_condition(student_id, slot.start_at)):
        raise ConflictError("booking_overlap", "the caller has another booking at that time")
    is_future = (Booking.student_id == student_id) & (Booking.start_at > now)
    if count_confirmed_bookings(session, is_future) >= MAX_FUTURE_BOOKING_COUNT:
        raise ConflictError(
            "booking_limit_reached", f"the limit is {MAX_FUTURE_BOOKING_COUNT} future bookings"
        )
    return slot, therapist


def cancel_holds(
    session: Session, cancelled_by: Canceller, *conditions: ColumnElement[bool]
) -> None:
    session.execute(
        update(Booking)
        .where(Booking.status == "pending_payment", *conditions)
        .values(status="cancelled", cancelled_by=cancelled_by)
    )


def find_hold_with_pending_payment(session: Session, actor: Actor, slot_id: str) -> Booking | None:
    """Holding the slot again renews this hold, because a new one would be charged again."""
    return session.scalar(
        select(Booking)
        .join(Payment, Payment.booking_id == Booking.id)
        .where(Booking.slot_id == slot_id)
        .where(Payment.user_id == actor.user_id, Payment.status == "pending")
    )


def hold_slot(session: Session, actor: Actor, slot_id: str, now: datetime) -> BookingDetail:
    """Replace the student's hold. Repeating the call does not extend it."""
    lock_bookings(session, now)
    booking = find_own_booking(session, actor, slot_id)
    if booking is None:
        slot, therapist = require_bookable_slot(session, actor.user_id, slot_id, now)
        cancel_holds(session, "student", Booking.student_id == actor.user_id)
        booking = find_hold_with_pending_payment(session, actor, slot_id) or Booking(
            slot_id=slot.id,
            student_id=actor.user_id,
            therapist_id=therapist.user_id,
            start_at=slot.start_at,
            fee_minor=therapist.fee_minor,
            currency=therapist.currency,
        )
        booking.status, booking.cancelled_by = "pending_payment", None
        booking.hold_expires_at = min(now + HOLD_DURATION, slot.start_at)
        session.add(booking)
        session.flush()
    return get_booking(session, actor, booking.id, now)


def release_hold(session: Session, actor: Actor, slot_id: str, now: datetime) -> None:
    lock_bookings(session, now)
    cancel_holds(
        session, "student", Booking.student_id == actor.user_id, Booking.slot_id == slot_id
    )


def confirm_booking(
    session: Session, booking: Booking, meeting_base_url: str | None, now: datetime
) -> None:
    booking.status = "confirmed"
    booking.confirmed_at = now
    if meeting_base_url:
        room_name = secrets.token_hex(ROOM_NAME_BYTE_COUNT)
        booking.meeting_url = f"{meeting_base_url.rstrip('/')}/{room_name}"
    notify_of_change(session, booking, booking.student_id, now)


def book_free_slot(
    session: Session, actor: Actor, slot_id: str, meeting_base_url: str | None, now: datetime
) -> BookingDetail:
    lock_bookings(session, now)
    booking = find_own_booking(session, actor, slot_id)
    if booking is None:
        raise HoldExpiredError
    if booking.status == "pending_payment":
        if booking.fee_minor > 0:
            raise ForbiddenError("payment_required", "the session is not free")
        confirm_booking(session, booking, meeting_base_url, now)
    return get_booking(session, actor, booking.id, now)


def can_restore_hold(session: Session, booking: Booking, now: datetime) -> bool:
    has_expired = booking.status == "cancelled" and booking.cancelled_by is None
    if not has_expired or booking.student_id is None or booking.slot_id is None:
        return False
    try:
        require_bookable_slot(session, booking.student_id, booking.slot_id, now)
    except (NotFoundError, ConflictError):
        return False
    return True


def confirm_paid_booking(
    session: Session, booking: Booking, payment_id: str, meeting_base_url: str | None, now: datetime
) -> bool:
    """Return whether the payment obtained its slot. The caller holds the bookings lock."""
    is_held = booking.status == "pending_payment"
    is_deletion_requested = exists().where(
        User.id.in_([booking.student_id, booking.therapist_id]),
        User.deletion_requested_at.is_not(None),
    )
    if session.scalar(select(is_deletion_requested)):
        cancel_holds(session, "system", Booking.id == booking.id)
        return False
    if not is_held and not can_restore_hold(session, booking, now):
        return False
    booking.payment_id = payment_id
    confirm_booking(session, booking, meeting_base_url, now)
    # After this hold expired, the student may have held another slot at the same time.
    cancel_holds(session, "system", build_overlap_condition(booking.student_id, booking.start_at))
    return True

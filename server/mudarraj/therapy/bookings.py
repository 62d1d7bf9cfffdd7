"""Changes to a confirmed booking. Repeating a change that took effect returns the booking."""

from datetime import datetime

from sqlalchemy import update
from sqlalchemy.orm import Session

from mudarraj.accounts.actor import Actor
from mudarraj.core.errors import ConflictError, InvalidInputError
from mudarraj.payments.service import request_refund
from mudarraj.therapy import policy
from mudarraj.therapy.alerts import notify_of_change
from mudarraj.therapy.booking_queries import get_booking, get_visible_booking
from mudarraj.therapy.locking import lock_bookings
from mudarraj.therapy.models import SESSION_DURATION, Booking, BookingStatus, Canceller, Slot
from mudarraj.therapy.schemas import AcceptanceRequest, BookingDetail, CancellationRequest


def get_locked_booking(session: Session, actor: Actor, booking_id: str, now: datetime) -> Booking:
    lock_bookings(session, now)
    return get_visible_booking(session, actor, booking_id)


def close_booking(booking: Booking, status: BookingStatus) -> None:
    booking.status = status
    # A therapist's own link can identify them after their erasure.
    booking.meeting_url = None


def record_cancellation(
    session: Session, booking: Booking, cancelled_by: Canceller, now: datetime, *, refund: bool
) -> None:
    close_booking(booking, "cancelled")
    booking.cancelled_by = cancelled_by
    if refund and booking.payment_id:
        request_refund(session, booking.payment_id, now)


def cancel_booking(
    session: Session, actor: Actor, booking_id: str, request: CancellationRequest, now: datetime
) -> Booking:
    booking = get_locked_booking(session, actor, booking_id, now)
    if booking.status == "cancelled":
        return booking
    if not policy.can_cancel(booking, actor.user_id, now):
        raise ConflictError("cancellation_not_allowed", "the booking is not confirmed or started")
    is_refundable = policy.is_refundable(booking, actor.user_id, now)
    if request.expects_refund and not is_refundable:
        raise ConflictError("refund_deadline_passed", "expectsRefund is true but none applies")
    is_therapist = actor.user_id == booking.therapist_id
    if is_therapist:
        session.execute(update(Slot).where(Slot.id == booking.slot_id).values(is_withdrawn=True))
    cancelled_by: Canceller = "therapist" if is_therapist else "student"
    record_cancellation(session, booking, cancelled_by, now, refund=is_refundable)
    notify_of_change(session, booking, actor.user_id, now)
    return booking


def accept_booking(
    session: Session, actor: Actor, booking_id: str, request: AcceptanceRequest, now: datetime
) -> BookingDetail:
    booking = get_locked_booking(session, actor, booking_id, now)
    if not policy.can_confirm(booking, actor.user_id, now):
        raise ConflictError("confirmation_not_allowed", "the caller cannot confirm the booking")
    meeting_url = str(request.meeting_url) if request.meeting_url else booking.meeting_url
    if meeting_url is None:
        raise InvalidInputError("meeting_url_required", "the booking has no meetingUrl")
    if booking.accepted_at is None or meeting_url != booking.meeting_url:
        booking.accepted_at = booking.accepted_at or now
        booking.meeting_url = meeting_url
        notify_of_change(session, booking, actor.user_id, now)
    return get_booking(session, actor, booking.id, now)


def mark_no_show(session: Session, actor: Actor, booking_id: str, now: datetime) -> BookingDetail:
    booking = get_locked_booking(session, actor, booking_id, now)
    if booking.status != "no_show":
        if not policy.can_mark_no_show(booking, actor.user_id, now):
            raise ConflictError(
                "no_show_not_allowed",
                "only the therapist marks a no-show, from 15 min to 48 h after the start",
            )
        close_booking(booking, "no_show")
        notify_of_change(session, booking, actor.user_id, now)
    return get_booking(session, actor, booking.id, now)


def close_due_bookings(session: Session, now: datetime) -> None:
    """Store the expiry of holds and the completion of sessions that have ended."""
    lock_bookings(session, now)
    session.execute(
        update(Booking)
        .where(Booking.status == "confirmed", Booking.start_at <= now - SESSION_DURATION)
        .values(status="completed", meeting_url=None)
    )

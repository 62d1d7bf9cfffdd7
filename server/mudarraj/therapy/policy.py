"""What the time allows for a booking."""

from datetime import datetime, timedelta

from mudarraj.therapy.models import SESSION_DURATION, Booking, BookingStatus

HOLD_DURATION_MIN = 10
HOLD_DURATION = timedelta(minutes=HOLD_DURATION_MIN)
BOOKING_WINDOW = timedelta(days=14)
# Without a limit, one student could book every free session.
MAX_FUTURE_BOOKING_COUNT = 10
REFUND_NOTICE_HOURS = 24
NO_SHOW_DELAY_MIN = 15
NO_SHOW_EARLIEST = timedelta(minutes=NO_SHOW_DELAY_MIN)
NO_SHOW_LATEST = timedelta(hours=48)


def get_status(booking: Booking, now: datetime) -> BookingStatus:
    """Return the status at `now`, whether or not a job has stored it yet."""
    if booking.status == "pending_payment" and now >= booking.hold_expires_at:
        return "cancelled"
    if booking.status == "confirmed" and now >= booking.start_at + SESSION_DURATION:
        return "completed"
    return booking.status


def get_refund_deadline(start_at: datetime) -> datetime:
    return start_at - timedelta(hours=REFUND_NOTICE_HOURS)


def is_refundable(booking: Booking, user_id: str, now: datetime) -> bool:
    is_in_time = now <= get_refund_deadline(booking.start_at)
    is_active = get_status(booking, now) in ("pending_payment", "confirmed")
    return is_active and booking.fee_minor > 0 and (is_in_time or user_id == booking.therapist_id)


def can_cancel(booking: Booking, user_id: str, now: datetime) -> bool:
    is_in_time = now < booking.start_at or user_id == booking.therapist_id
    return get_status(booking, now) == "confirmed" and is_in_time


def can_confirm(booking: Booking, user_id: str, now: datetime) -> bool:
    return get_status(booking, now) == "confirmed" and user_id == booking.therapist_id


def can_mark_no_show(booking: Booking, user_id: str, now: datetime) -> bool:
    return (
        booking.status in ("confirmed", "completed")
        and user_id == booking.therapist_id
        and NO_SHOW_EARLIEST <= now - booking.start_at <= NO_SHOW_LATEST
    )

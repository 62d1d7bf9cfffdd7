from datetime import datetime, timedelta

from sqlalchemy import select
from sqlalchemy.orm import Session

from mudarraj.notifications.messages import (
    build_booking_change_message,
    build_booking_reminder_message,
)
from mudarraj.notifications.sending import create_notifications
from mudarraj.therapy.models import Booking

REMINDER_NOTICE = timedelta(hours=1)


def get_links_by_user_id(booking: Booking) -> dict[str, str]:
    links = {booking.student_id: "/bookings", booking.therapist_id: "/schedule"}
    return {user_id: link for user_id, link in links.items() if user_id}


def notify_of_change(
    session: Session, booking: Booking, actor_id: str | None, now: datetime
) -> None:
    """Notify each party other than `actor_id`, who made the change."""
    for user_id, link in get_links_by_user_id(booking).items():
        if user_id != actor_id:
            create_notifications(session, [user_id], build_booking_change_message(link), now)


def create_reminders(session: Session, now: datetime) -> None:
    is_due = (Booking.start_at > now) & (Booking.start_at <= now + REMINDER_NOTICE)
    # Every process runs this job, and a fixed order keeps their inserts from deadlocking.
    bookings = select(Booking).where(Booking.status == "confirmed", is_due).order_by(Booking.id)
    for booking in session.scalars(bookings):
        for user_id, link in get_links_by_user_id(booking).items():
            message = build_booking_reminder_message(link, booking.id)
            create_notifications(session, [user_id], message, now)

from datetime import datetime

from sqlalchemy import update
from sqlalchemy.orm import Session

from mudarraj.core.database import lock_key
from mudarraj.therapy.models import Booking


def lock_bookings(session: Session, now: datetime) -> None:
    """Serialise writes to slots and bookings, and store the expiry of holds.

    Call it before reading the rows to change. One write can involve a student and two therapists,
    and such writes are short and infrequent, so a single lock serves and cannot deadlock.
    """
    lock_key(session, "bookings")
    session.execute(
        update(Booking)
        .where(Booking.status == "pending_payment", Booking.hold_expires_at <= now)
        .values(status="cancelled")
    )

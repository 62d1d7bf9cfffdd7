from datetime import date, datetime, timedelta

from sqlalchemy import delete, select, union, update
from sqlalchemy.orm import Session

from mudarraj.therapy.directory import build_taken_condition
from mudarraj.therapy.locking import lock_bookings
from mudarraj.therapy.models import (
    SESSION_DURATION,
    AvailabilityException,
    AvailabilityRule,
    Slot,
)
from mudarraj.therapy.policy import BOOKING_WINDOW
from mudarraj.therapy.recurrence import generate_start_times, is_overlapping

GENERATION_PERIOD = BOOKING_WINDOW + timedelta(days=7)
# The extra day keeps the booking window full between two runs of the job.
MIN_GENERATED_PERIOD = BOOKING_WINDOW + timedelta(days=1)


def list_rules(session: Session, therapist_id: str) -> list[AvailabilityRule]:
    return list(
        session.scalars(
            select(AvailabilityRule)
            .where(AvailabilityRule.therapist_id == therapist_id)
            .order_by(AvailabilityRule.weekday, AvailabilityRule.local_time)
        )
    )


def list_exception_dates(session: Session, therapist_id: str, now: datetime) -> list[date]:
    # West of UTC, the local date can still be the previous one.
    earliest_date = (now - timedelta(hours=12)).date()
    return list(
        session.scalars(
            select(AvailabilityException.local_date)
            .where(AvailabilityException.therapist_id == therapist_id)
            .where(AvailabilityException.local_date >= earliest_date)
            .order_by(AvailabilityException.local_date)
        )
    )


def list_due_therapist_ids(session: Session, now: datetime) -> list[str]:
    """Return the therapists whose slots `generate_slots` has to extend or replace."""
    is_ending = AvailabilityRule.generated_until < now + MIN_GENERATED_PERIOD
    # Such a slot was kept for a booking that has ended, and can overlap a newer rule's start.
    is_obsolete = ~Slot.is_scheduled & ~build_taken_condition(now)
    therapist_ids = union(
        select(AvailabilityRule.therapist_id).where(is_ending),
        select(Slot.therapist_id).where(is_obsolete),
    )
    return list(session.scalars(therapist_ids))


def generate_slots(session: Session, therapist_id: str, now: datetime) -> None:
    """Make a therapist's future slots match the rules. A held or booked slot always remains."""
    lock_bookings(session, now)
    exception_dates = list_exception_dates(session, therapist_id, now)
    until = now + GENERATION_PERIOD
    scheduled_starts = {
        start_at
        for rule in list_rules(session, therapist_id)
        for start_at in generate_start_times(rule, now, until, exception_dates)
    }
    rows = session.execute(
        select(Slot, build_taken_condition(now)).where(
            Slot.therapist_id == therapist_id, Slot.start_at > now - SESSION_DURATION
        )
    )
    existing_starts = []
    for slot, is_taken in rows.all():
        slot.is_scheduled = slot.start_at in scheduled_starts
        if slot.is_scheduled or is_taken:
            existing_starts.append(slot.start_at)
        else:
            session.delete(slot)
    for start_at in sorted(scheduled_starts.difference(existing_starts)):
        if not any(is_overlapping(start_at, other) for other in existing_starts):
            session.add(Slot(therapist_id=therapist_id, start_at=start_at))
            existing_starts.append(start_at)
    session.execute(
        update(AvailabilityRule).filter_by(therapist_id=therapist_id).values(generated_until=until)
    )


def delete_past_slots(session: Session, now: datetime) -> None:
    lock_bookings(session, now)
    session.execute(delete(Slot).where(Slot.start_at <= now - SESSION_DURATION))

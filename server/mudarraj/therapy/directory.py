"""The therapists and slots that students can choose from."""

from datetime import datetime

from sqlalchemy import ColumnElement, String, cast, exists, select
from sqlalchemy.orm import Session

from mudarraj.accounts.actor import Actor
from mudarraj.accounts.models import User
from mudarraj.core.errors import NotFoundError
from mudarraj.core.rows import fetch_models
from mudarraj.core.schemas import Page, build_page
from mudarraj.therapy.models import Booking, Slot, Therapist
from mudarraj.therapy.policy import BOOKING_WINDOW, get_refund_deadline
from mudarraj.therapy.schemas import SlotDetail, TherapistCard, TherapistQuery

PAGE_SIZE = 20
IS_LISTED = Therapist.verified & exists().where(
    User.id == Therapist.user_id, User.role == "therapist", User.deletion_requested_at.is_(None)
)


class TherapistNotFoundError(NotFoundError):
    def __init__(self, user_id: str) -> None:
        super().__init__("therapist_not_found", f"therapist {user_id!r} does not exist")


def build_offered_condition(now: datetime) -> ColumnElement[bool]:
    is_in_window = (Slot.start_at > now) & (Slot.start_at <= now + BOOKING_WINDOW)
    return Slot.is_scheduled & ~Slot.is_withdrawn & is_in_window


def build_taken_condition(now: datetime, *conditions: ColumnElement[bool]) -> ColumnElement[bool]:
    """Match a slot that is booked, or has an unexpired hold, by a booking with `conditions`."""
    return exists().where(
        Booking.slot_id == Slot.id,
        Booking.status != "cancelled",
        (Booking.status != "pending_payment") | (Booking.hold_expires_at > now),
        *conditions,
    )


def find_cards(
    session: Session, now: datetime, *conditions: ColumnElement[bool]
) -> list[TherapistCard]:
    next_slot_at = (
        select(Slot.start_at)
        .where(Slot.therapist_id == Therapist.user_id)
        .where(build_offered_condition(now), ~build_taken_condition(now))
        .order_by(Slot.start_at)
        .limit(1)
        .label("next_slot_at")
    )
    rows = session.connection().execute(
        select(Therapist.__table__, next_slot_at)
        .where(IS_LISTED, *conditions)
        .order_by(Therapist.user_id)
        .limit(PAGE_SIZE + 1)
    )
    return fetch_models(TherapistCard, rows)


def list_therapists(
    session: Session, _actor: Actor, query: TherapistQuery, now: datetime
) -> Page[TherapistCard]:
    filters = [(Therapist.languages, query.language), (Therapist.specialties, query.specialty)]
    # The databases share no JSON containment operator. A quoted value matches a whole element.
    conditions = [
        cast(column, String).contains(f'"{value}"', autoescape=True)
        for column, value in filters
        if value
    ]
    cards = find_cards(session, now, Therapist.user_id > (query.cursor or ""), *conditions)
    return build_page(cards, PAGE_SIZE, lambda card: card.user_id)


def get_therapist(session: Session, _actor: Actor, user_id: str, now: datetime) -> TherapistCard:
    cards = find_cards(session, now, Therapist.user_id == user_id)
    if not cards:
        raise TherapistNotFoundError(user_id)
    return cards[0]


def list_slots(session: Session, actor: Actor, user_id: str, now: datetime) -> list[SlotDetail]:
    if not session.scalar(select(Therapist.user_id).where(Therapist.user_id == user_id, IS_LISTED)):
        raise TherapistNotFoundError(user_id)
    is_own_hold = build_taken_condition(
        now, Booking.student_id == actor.user_id, Booking.status == "pending_payment"
    )
    rows = session.execute(
        select(Slot.id, Slot.start_at, is_own_hold)
        .where(Slot.therapist_id == user_id, build_offered_condition(now))
        .where(is_own_hold | ~build_taken_condition(now))
        .order_by(Slot.start_at)
    )
    return [
        SlotDetail(
            id=slot_id,
            start_at=start_at,
            state="held" if is_held else "open",
            refund_deadline=get_refund_deadline(start_at),
        )
        for slot_id, start_at, is_held in rows
    ]

from datetime import datetime

from sqlalchemy import ColumnElement, select, tuple_
from sqlalchemy.orm import Session

from mudarraj.accounts.actor import Actor
from mudarraj.accounts.models import User
from mudarraj.core.errors import NotFoundError
from mudarraj.core.schemas import Page, build_page
from mudarraj.enrolments.access import IdExpression
from mudarraj.payments.models import Payment
from mudarraj.therapy import policy
from mudarraj.therapy.models import SESSION_DURATION, Booking, Therapist
from mudarraj.therapy.schemas import BookingDetail, BookingQuery, TherapistName, TherapyOverview

PAGE_SIZE = 30
SELECT_BOOKINGS = (
    select(Booking, Therapist, User.display_name, Payment)
    .outerjoin(Therapist, Therapist.user_id == Booking.therapist_id)
    .outerjoin(User, User.id == Booking.student_id)
    .outerjoin(Payment, Payment.id == Booking.payment_id)
)
EARLIEST_FIRST = SELECT_BOOKINGS.order_by(Booking.start_at, Booking.id)
LATEST_FIRST = SELECT_BOOKINGS.order_by(Booking.start_at.desc(), Booking.id.desc())


def build_visible_condition(user_id: IdExpression) -> ColumnElement[bool]:
    """A therapist does not learn who only held a slot."""
    is_therapist = (Booking.therapist_id == user_id) & Booking.confirmed_at.is_not(None)
    return (Booking.student_id == user_id) | is_therapist


def build_upcoming_condition(now: datetime) -> ColumnElement[bool]:
    return (Booking.status == "confirmed") & (Booking.start_at > now - SESSION_DURATION)


def get_visible_booking(session: Session, actor: Actor, booking_id: str) -> Booking:
    booking = session.scalar(
        select(Booking).where(Booking.id == booking_id, build_visible_condition(actor.user_id))
    )
    if booking is None:
        raise NotFoundError("booking_not_found", "the booking does not exist")
    return booking


def build_detail(
    booking: Booking,
    therapist: Therapist | None,
    student_name: str | None,
    payment: Payment | None,
    *,
    user_id: str,
    now: datetime,
) -> BookingDetail:
    status = policy.get_status(booking, now)
    return BookingDetail(
        id=booking.id,
        slot_id=booking.slot_id,
        status=status,
        start_at=booking.start_at,
        therapist=TherapistName.model_validate(therapist) if therapist else None,
        student_name=student_name,
        fee_minor=booking.fee_minor,
        currency=booking.currency,
        hold_expires_at=booking.hold_expires_at,
        payment_id=booking.payment_id,
        meeting_url=booking.meeting_url if status == "confirmed" else None,
        accepted_at=booking.accepted_at,
        cancelled_by=booking.cancelled_by,
        refund_status=payment.refund_status if payment else "none",
        refund_deadline=policy.get_refund_deadline(booking.start_at),
        is_refundable=policy.is_refundable(booking, user_id, now),
        can_cancel=policy.can_cancel(booking, user_id, now),
        can_confirm=policy.can_confirm(booking, user_id, now),
        can_mark_no_show=policy.can_mark_no_show(booking, user_id, now),
    )


def find_details(
    session: Session, user_id: str, now: datetime, *conditions: ColumnElement[bool]
) -> list[BookingDetail]:
    rows = session.execute(EARLIEST_FIRST.where(build_visible_condition(user_id), *conditions))
    return [build_detail(*row, user_id=user_id, now=now) for row in rows]


def get_booking(session: Session, actor: Actor, booking_id: str, now: datetime) -> BookingDetail:
    booking = get_visible_booking(session, actor, booking_id)
    return find_details(session, actor.user_id, now, Booking.id == booking.id)[0]


def list_bookings(
    session: Session, actor: Actor, party: ColumnElement[bool], query: BookingQuery, now: datetime
) -> Page[BookingDetail]:
    is_upcoming = query.period == "upcoming"
    if is_upcoming:
        statement = EARLIEST_FIRST.where(party, build_upcoming_condition(now))
    else:
        was_confirmed = Booking.confirmed_at.is_not(None)
        statement = LATEST_FIRST.where(party, was_confirmed, ~build_upcoming_condition(now))
    if query.cursor:
        last = get_visible_booking(session, actor, query.cursor)
        key, last_key = tuple_(Booking.start_at, Booking.id), (last.start_at, last.id)
        statement = statement.where(key > last_key if is_upcoming else key < last_key)
    rows = session.execute(statement.limit(PAGE_SIZE + 1))
    details = [build_detail(*row, user_id=actor.user_id, now=now) for row in rows]
    return build_page(details, PAGE_SIZE, lambda booking: booking.id)


def list_student_bookings(
    session: Session, actor: Actor, query: BookingQuery, now: datetime
) -> Page[BookingDetail]:
    return list_bookings(session, actor, Booking.student_id == actor.user_id, query, now)


def list_therapist_bookings(
    session: Session, actor: Actor, query: BookingQuery, now: datetime
) -> Page[BookingDetail]:
    actor.require_role("therapist")
    return list_bookings(session, actor, Booking.therapist_id == actor.user_id, query, now)


def list_future_bookings(session: Session, user_id: str, now: datetime) -> list[BookingDetail]:
    """Return the confirmed bookings, as student or therapist, that block a deletion request."""
    # Given a status condition, SQLite would read every user's confirmed bookings through its index.
    bookings = find_details(session, user_id, now, Booking.start_at > now)
    return [booking for booking in bookings if booking.status == "confirmed"]


def get_overview(
    session: Session, actor: Actor, emergency_number: str | None, now: datetime
) -> TherapyOverview:
    is_held = (Booking.status == "pending_payment") & (Booking.hold_expires_at > now)
    is_student = Booking.student_id == actor.user_id
    bookings = find_details(
        session, actor.user_id, now, is_student, is_held | build_upcoming_condition(now)
    )
    return TherapyOverview(
        emergency_number=emergency_number,
        upcoming_bookings=[booking for booking in bookings if booking.status == "confirmed"],
        hold=next((booking for booking in bookings if booking.status == "pending_payment"), None),
    )

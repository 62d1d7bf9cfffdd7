"""Records a payment, at the server's price, before any gateway is called."""

from collections.abc import Collection
from datetime import datetime

from sqlalchemy import select
from sqlalchemy.orm import Session

from mudarraj.accounts.actor import Actor
from mudarraj.catalogue.service import get_published_course
from mudarraj.checkout.schemas import PaymentRequest
from mudarraj.core.database import lock_key
from mudarraj.core.errors import ConflictError, ForbiddenError, InvalidInputError
from mudarraj.enrolments.access import has_course_access
from mudarraj.payments.models import Payment
from mudarraj.therapy.bookings import get_locked_booking
from mudarraj.therapy.holds import HoldExpiredError


def find_payment_by_key(session: Session, actor: Actor, request: PaymentRequest) -> Payment | None:
    payment = session.scalar(
        select(Payment).filter_by(user_id=actor.user_id, idempotency_key=request.idempotency_key)
    )
    parameters = (request.course_id, request.booking_id, request.method)
    if payment and (payment.course_id, payment.booking_id, payment.method) != parameters:
        raise ConflictError(
            "idempotency_key_reused", "idempotencyKey belongs to another item or method"
        )
    return payment


def find_active_payment(session: Session, actor: Actor, request: PaymentRequest) -> Payment | None:
    return session.scalar(
        select(Payment)
        .filter_by(
            user_id=actor.user_id, course_id=request.course_id, booking_id=request.booking_id
        )
        .where(Payment.status.in_(["pending", "succeeded"]), Payment.refund_requested_at.is_(None))
    )


def build_course_payment(session: Session, actor: Actor, course_id: str) -> Payment:
    course = get_published_course(session, course_id)
    if has_course_access(session, actor.user_id, course_id):
        raise ConflictError("already_enrolled", f"the caller has access to course {course_id!r}")
    return Payment(
        kind="course",
        course_id=course.id,
        amount_minor=course.price_minor,
        currency=course.currency,
    )


def build_session_payment(
    session: Session, actor: Actor, booking_id: str, now: datetime
) -> Payment:
    booking = get_locked_booking(session, actor, booking_id, now)
    if booking.student_id != actor.user_id:
        raise ForbiddenError("forbidden", "only the student pays for a booking")
    if booking.status != "pending_payment":
        raise HoldExpiredError
    return Payment(
        kind="session",
        booking_id=booking.id,
        amount_minor=booking.fee_minor,
        currency=booking.currency,
    )


def get_or_create_payment(
    session: Session, actor: Actor, request: PaymentRequest, methods: Collection[str], now: datetime
) -> Payment:
    """Return the payment with this key, else the one that covers the item, else a new one."""
    if request.method not in methods:
        raise InvalidInputError("payment_method_unknown", f"method {request.method!r} is unknown")
    lock_key(session, f"payments:{actor.user_id}")
    if existing := (
        find_payment_by_key(session, actor, request) or find_active_payment(session, actor, request)
    ):
        return existing
    if request.course_id:
        payment = build_course_payment(session, actor, request.course_id)
    else:
        assert request.booking_id
        payment = build_session_payment(session, actor, request.booking_id, now)
    if payment.amount_minor == 0:
        raise ConflictError("payment_not_required", "the item is free")
    if request.expected_amount_minor not in (None, payment.amount_minor):
        raise ConflictError("price_changed", f"the amount is {payment.amount_minor} minor units")
    payment.user_id = actor.user_id
    payment.idempotency_key = request.idempotency_key
    payment.method = request.method
    payment.created_at = now
    session.add(payment)
    return payment

"""Changes a payment and its enrolment or booking in one transaction."""

from datetime import datetime

from sqlalchemy.orm import Session

from mudarraj.core.errors import ConflictError
from mudarraj.core.payment_gateway import ChargeResult
from mudarraj.enrolments.service import create_enrolment, delete_enrolment
from mudarraj.media.licences import revoke_licences
from mudarraj.payments.models import Payment
from mudarraj.payments.service import PaymentNotFoundError, request_refund
from mudarraj.therapy.holds import cancel_holds, confirm_paid_booking
from mudarraj.therapy.locking import lock_bookings
from mudarraj.therapy.models import Booking


def deliver_item(
    session: Session, payment: Payment, meeting_base_url: str | None, now: datetime
) -> bool:
    """Return whether the payer obtained the course or the session through `payment`."""
    if payment.user_id is None:
        return False
    if payment.course_id:
        return create_enrolment(
            session, payment.user_id, payment.course_id, "paid", now, payment.id
        )
    lock_bookings(session, now)
    booking = session.get_one(Booking, payment.booking_id)
    return confirm_paid_booking(session, booking, payment.id, meeting_base_url, now)


def apply_result(
    session: Session,
    payment_id: str,
    result: ChargeResult,
    meeting_base_url: str | None,
    now: datetime,
) -> None:
    """Apply a gateway's result once. Money that was taken counts even for a failed payment."""
    payment = session.get_one(Payment, payment_id, with_for_update=True)
    if result.status == "succeeded" and payment.status in ("pending", "failed"):
        payment.status, payment.failure_code = "succeeded", None
        if not deliver_item(session, payment, meeting_base_url, now):
            request_refund(session, payment.id, now)
    elif result.status == "failed" and payment.status == "pending":
        payment.status, payment.failure_code = "failed", result.failure_code
        if payment.booking_id:
            lock_bookings(session, now)
            cancel_holds(session, "system", Booking.id == payment.booking_id)


def refund_course_payment(session: Session, payment_id: str, now: datetime) -> None:
    """Revoke the enrolment and its licences, keep the progress, and record the refund as owed."""
    payment = session.get(Payment, payment_id, with_for_update=True)
    if payment is None or payment.course_id is None:
        raise PaymentNotFoundError
    if payment.status != "succeeded" or payment.refund_requested_at:
        raise ConflictError(
            "payment_not_refundable", f"payment {payment_id!r} did not succeed or has a refund"
        )
    request_refund(session, payment.id, now)
    if payment.user_id:
        delete_enrolment(session, payment.user_id, payment.course_id)
        revoke_licences(session, payment.user_id, payment.course_id)

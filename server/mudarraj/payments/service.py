from datetime import datetime

from sqlalchemy import ColumnElement, func, select, tuple_, update
from sqlalchemy.orm import Session

from mudarraj.accounts.actor import Actor
from mudarraj.catalogue.models import Course
from mudarraj.core.errors import NotFoundError
from mudarraj.core.schemas import Page, Schema, build_page
from mudarraj.payments.models import Payment
from mudarraj.payments.schemas import PaymentDetail

PAGE_SIZE = 30
SELECT_PAYMENTS = (
    select(Payment, Course.title_ar, Course.title_en)
    .outerjoin(Course)
    .order_by(Payment.created_at.desc(), Payment.id.desc())
    .limit(PAGE_SIZE + 1)
)


class PaymentNotFoundError(NotFoundError):
    def __init__(self) -> None:
        super().__init__("payment_not_found", "the payment does not exist")


class TherapyTotal(Schema):
    currency: str
    payment_count: int
    paid_minor: int
    """Includes `refunded_minor`."""
    refunded_minor: int


def find_payments(session: Session, *conditions: ColumnElement[bool]) -> list[PaymentDetail]:
    return [
        PaymentDetail.model_validate(payment).model_copy(
            update={"course_title_ar": title_ar, "course_title_en": title_en}
        )
        for payment, title_ar, title_en in session.execute(SELECT_PAYMENTS.where(*conditions))
    ]


def get_own_payment(
    session: Session, actor: Actor, condition: ColumnElement[bool]
) -> PaymentDetail:
    payments = find_payments(session, Payment.user_id == actor.user_id, condition)
    if not payments:
        raise PaymentNotFoundError
    return payments[0]


def list_payments(session: Session, actor: Actor, cursor: str | None) -> Page[PaymentDetail]:
    conditions = [Payment.user_id == actor.user_id]
    if cursor:
        last = get_own_payment(session, actor, Payment.id == cursor)
        conditions.append(tuple_(Payment.created_at, Payment.id) < (last.created_at, last.id))
    return build_page(find_payments(session, *conditions), PAGE_SIZE, lambda payment: payment.id)


def request_refund(session: Session, payment_id: str, now: datetime) -> None:
    """Record that a refund is owed. `refunds.send_refunds` pays it after the commit."""
    session.execute(
        update(Payment)
        .where(
            Payment.id == payment_id,
            Payment.status == "succeeded",
            Payment.refund_requested_at.is_(None),
        )
        .values(refund_requested_at=now)
    )


def list_therapy_totals(session: Session) -> list[TherapyTotal]:
    """Return all that the back office may show of therapy payments."""
    refunded_minor = func.sum(Payment.amount_minor).filter(Payment.status == "refunded")
    rows = session.execute(
        select(
            Payment.currency,
            func.count().label("payment_count"),
            func.sum(Payment.amount_minor).label("paid_minor"),
            func.coalesce(refunded_minor, 0).label("refunded_minor"),
        )
        .where(Payment.kind == "session", Payment.status.in_(["succeeded", "refunded"]))
        .group_by(Payment.currency)
        .order_by(Payment.currency)
    )
    return [TherapyTotal.model_validate(row) for row in rows]

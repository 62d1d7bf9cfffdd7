from datetime import datetime

from mudarraj.core.schemas import Schema
from mudarraj.payments.models import PaymentKind, PaymentStatus, RefundStatus


class PaymentDetail(Schema):
    id: str
    kind: PaymentKind
    course_id: str | None
    course_title_ar: str | None = None
    course_title_en: str | None = None
    booking_id: str | None
    amount_minor: int
    currency: str
    method: str
    status: PaymentStatus
    failure_code: str | None
    refund_status: RefundStatus
    created_at: datetime

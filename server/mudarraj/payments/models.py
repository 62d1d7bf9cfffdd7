from datetime import datetime
from typing import Literal

from sqlalchemy import CheckConstraint, ForeignKey, Index, String, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from mudarraj.core.models import Base, PrimaryKey

PaymentKind = Literal["course", "session"]
PaymentStatus = Literal["pending", "succeeded", "failed", "refunded"]
RefundStatus = Literal["none", "pending", "refunded"]


class Payment(Base):
    __tablename__ = "payments"
    __table_args__ = (
        UniqueConstraint("user_id", "idempotency_key"),
        Index(None, "status", "refund_requested_at"),
    )

    id: Mapped[PrimaryKey]
    user_id: Mapped[str | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))
    idempotency_key: Mapped[str]
    kind: Mapped[PaymentKind] = mapped_column(String)
    course_id: Mapped[str | None] = mapped_column(ForeignKey("courses.id"), index=True)
    booking_id: Mapped[str | None]
    amount_minor: Mapped[int]
    currency: Mapped[str]
    method: Mapped[str]
    status: Mapped[PaymentStatus] = mapped_column(String, default="pending")
    failure_code: Mapped[str | None]
    refund_requested_at: Mapped[datetime | None]
    """The status stays `succeeded` until the gateway has confirmed the refund."""
    created_at: Mapped[datetime]

    @property
    def refund_status(self) -> RefundStatus:
        if self.status == "refunded":
            return "refunded"
        return "none" if self.refund_requested_at is None else "pending"


class Voucher(Base):
    __tablename__ = "vouchers"
    __table_args__ = (CheckConstraint("balance_minor >= 0", name="balance_not_negative"),)

    id: Mapped[PrimaryKey]
    code_hash: Mapped[str] = mapped_column(unique=True)
    code_suffix: Mapped[str]
    """The last group of the code, by which an administrator recognises the voucher."""
    amount_minor: Mapped[int]
    balance_minor: Mapped[int]
    currency: Mapped[str]
    created_at: Mapped[datetime]


class VoucherCharge(Base):
    """The voucher gateway's result for one payment. It succeeded if `failure_code` is null."""

    __tablename__ = "voucher_charges"

    payment_id: Mapped[str] = mapped_column(ForeignKey("payments.id"), primary_key=True)
    voucher_id: Mapped[str | None] = mapped_column(ForeignKey("vouchers.id"), index=True)
    amount_minor: Mapped[int]
    failure_code: Mapped[str | None]
    is_refunded: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime]

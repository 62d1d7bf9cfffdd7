from datetime import date, datetime, timedelta
from typing import Literal

from sqlalchemy import JSON, ColumnElement, ForeignKey, Index, String, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from mudarraj.core.models import Base, PrimaryKey

SESSION_DURATION_MIN = 50
SESSION_DURATION = timedelta(minutes=SESSION_DURATION_MIN)

Language = Literal["ar", "en", "fr"]
Specialty = Literal[
    "exam_anxiety",
    "anxiety",
    "depression",
    "stress",
    "burnout",
    "sleep",
    "relationships",
    "family",
    "grief",
    "self_esteem",
    "homesickness",
    "attention",
]
BookingStatus = Literal["pending_payment", "confirmed", "cancelled", "completed", "no_show"]
Canceller = Literal["student", "therapist", "system"]

ACTIVE_CONDITION = text("status != 'cancelled'")
HOLD_CONDITION = text("status = 'pending_payment'")


class Therapist(Base):
    __tablename__ = "therapists"

    user_id: Mapped[str] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    licence_number: Mapped[str] = mapped_column(default="")
    verified: Mapped[bool] = mapped_column(default=False)
    name_ar: Mapped[str] = mapped_column(default="")
    name_en: Mapped[str] = mapped_column(default="")
    bio_ar: Mapped[str] = mapped_column(default="")
    bio_en: Mapped[str] = mapped_column(default="")
    languages: Mapped[list[Language]] = mapped_column(JSON, default=list)
    specialties: Mapped[list[Specialty]] = mapped_column(JSON, default=list)
    fee_minor: Mapped[int]
    currency: Mapped[str]


class AvailabilityRule(Base):
    __tablename__ = "availability_rules"

    id: Mapped[PrimaryKey]
    therapist_id: Mapped[str] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
    weekday: Mapped[int]
    """ISO 8601: Monday is 1 and Sunday is 7."""
    local_time: Mapped[str]
    time_zone: Mapped[str]
    generated_until: Mapped[datetime | None]
    """The end of the period for which the rule's slots exist."""


class AvailabilityException(Base):
    __tablename__ = "availability_exceptions"

    therapist_id: Mapped[str] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    local_date: Mapped[date] = mapped_column(primary_key=True)
    """A date in the time zone of each rule."""


class Slot(Base):
    """Whether a slot is open, held or booked follows from its bookings."""

    __tablename__ = "slots"
    __table_args__ = (UniqueConstraint("therapist_id", "start_at"),)

    id: Mapped[PrimaryKey]
    therapist_id: Mapped[str] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    start_at: Mapped[datetime]
    is_scheduled: Mapped[bool] = mapped_column(default=True)
    """False when no rule generates the slot any longer and only its booking keeps it."""
    is_withdrawn: Mapped[bool] = mapped_column(default=False)
    """The therapist cancelled a booking of the slot, so it does not reopen."""


class Booking(Base):
    """Starts as a hold. It copies the slot's time and therapist, so it outlives the slot."""

    __tablename__ = "bookings"
    __table_args__ = (
        Index(
            "uq_bookings_active_slot",
            "slot_id",
            unique=True,
            sqlite_where=ACTIVE_CONDITION,
            postgresql_where=ACTIVE_CONDITION,
        ),
        Index(
            "uq_bookings_student_hold",
            "student_id",
            unique=True,
            sqlite_where=HOLD_CONDITION,
            postgresql_where=HOLD_CONDITION,
        ),
        Index(None, "student_id", "start_at"),
        Index(None, "therapist_id", "start_at"),
        Index(None, "status", "start_at"),
    )

    id: Mapped[PrimaryKey]
    slot_id: Mapped[str | None] = mapped_column(
        ForeignKey("slots.id", ondelete="SET NULL"), index=True
    )
    student_id: Mapped[str | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))
    therapist_id: Mapped[str | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))
    start_at: Mapped[datetime]
    fee_minor: Mapped[int]
    currency: Mapped[str]
    status: Mapped[BookingStatus] = mapped_column(String, default="pending_payment")
    hold_expires_at: Mapped[datetime]
    payment_id: Mapped[str | None] = mapped_column(ForeignKey("payments.id"))
    meeting_url: Mapped[str | None]
    confirmed_at: Mapped[datetime | None]
    """Null for a hold, and for a hold that ended without a booking."""
    accepted_at: Mapped[datetime | None]
    """When the therapist chose Confirm."""
    cancelled_by: Mapped[Canceller | None] = mapped_column(String)
    """Null for a hold that expired, which a late payment can still confirm."""


def build_party_condition(user_id: str) -> ColumnElement[bool]:
    """Match the bookings and holds in which the user is the student or the therapist."""
    return (Booking.student_id == user_id) | (Booking.therapist_id == user_id)

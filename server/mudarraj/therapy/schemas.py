from datetime import date, datetime
from functools import cache
from typing import Annotated, Literal, TypeVar
from zoneinfo import available_timezones

from pydantic import AfterValidator, AnyUrl, Field, UrlConstraints

from mudarraj.core.errors import InvalidInputError
from mudarraj.core.schemas import (
    Cursor,
    Id,
    LocalTime,
    NonNegativeInteger,
    Schema,
    Weekday,
    limit_text,
)
from mudarraj.payments.models import RefundStatus
from mudarraj.payments.money import Currency
from mudarraj.therapy.models import (
    SESSION_DURATION_MIN,
    BookingStatus,
    Canceller,
    Language,
    Specialty,
)
from mudarraj.therapy.policy import HOLD_DURATION_MIN, NO_SHOW_DELAY_MIN, REFUND_NOTICE_HOURS

Item = TypeVar("Item")

get_time_zones = cache(available_timezones)


def check_time_zone(name: str) -> str:
    if name not in get_time_zones():
        raise InvalidInputError("time_zone_invalid", "timeZone is not an IANA time zone")
    return name


def remove_duplicates(items: list[Item]) -> list[Item]:
    return list(dict.fromkeys(items))


Distinct = AfterValidator(remove_duplicates)
Bio = Annotated[str, limit_text(1000, min_length=0)]
MeetingUrl = Annotated[AnyUrl, UrlConstraints(allowed_schemes=["https"], max_length=500)]


class TherapistName(Schema):
    user_id: str
    name_ar: str
    name_en: str


class TherapistProfile(TherapistName):
    bio_ar: str
    bio_en: str
    languages: list[Language]
    specialties: list[Specialty]
    fee_minor: int
    currency: str


class TherapistCard(TherapistProfile):
    next_slot_at: datetime | None
    duration_min: int = SESSION_DURATION_MIN


class OwnTherapistProfile(TherapistProfile):
    licence_number: str
    verified: bool


class TherapistQuery(Schema):
    language: Language | None = None
    specialty: Specialty | None = None
    cursor: Cursor | None = None


class TherapistProfileRequest(Schema):
    bio_ar: Bio
    bio_en: Bio
    languages: Annotated[list[Language], Field(min_length=1, max_length=3), Distinct]
    specialties: Annotated[list[Specialty], Field(max_length=12), Distinct]
    fee_minor: NonNegativeInteger
    currency: Currency


class SlotDetail(Schema):
    id: str
    start_at: datetime
    duration_min: int = SESSION_DURATION_MIN
    state: Literal["open", "held"]
    """A slot is listed as held only to the student who holds it."""
    refund_deadline: datetime
    refund_notice_hours: int = REFUND_NOTICE_HOURS


class BookingDetail(Schema):
    id: str
    slot_id: str | None
    status: BookingStatus
    start_at: datetime
    duration_min: int = SESSION_DURATION_MIN
    therapist: TherapistName | None
    student_name: str | None
    fee_minor: int
    currency: str
    hold_expires_at: datetime
    hold_duration_min: int = HOLD_DURATION_MIN
    payment_id: str | None
    meeting_url: str | None
    accepted_at: datetime | None
    cancelled_by: Canceller | None
    refund_status: RefundStatus
    refund_deadline: datetime
    refund_notice_hours: int = REFUND_NOTICE_HOURS
    is_refundable: bool
    """A cancellation by the caller now would refund the fee."""
    can_cancel: bool
    can_confirm: bool
    can_mark_no_show: bool
    no_show_delay_min: int = NO_SHOW_DELAY_MIN
    """The time from the start until the therapist can mark a no-show."""


class BookingQuery(Schema):
    period: Literal["upcoming", "past"] = "upcoming"
    cursor: Cursor | None = None


class BookingRequest(Schema):
    slot_id: Id


class CancellationRequest(Schema):
    expects_refund: bool = False
    """The screen promised a refund, so the cancellation is refused if none applies any longer."""


class AcceptanceRequest(Schema):
    meeting_url: MeetingUrl | None = None


class TherapyOverview(Schema):
    emergency_number: str | None
    upcoming_bookings: list[BookingDetail]
    hold: BookingDetail | None


class RuleRequest(Schema):
    weekdays: Annotated[list[Weekday], Field(min_length=1, max_length=7), Distinct]
    local_time: LocalTime
    time_zone: Annotated[str, AfterValidator(check_time_zone)]


class RuleDetail(Schema):
    id: str
    weekday: Weekday
    local_time: str
    time_zone: str


class Schedule(Schema):
    profile: OwnTherapistProfile | None
    rules: list[RuleDetail]
    exception_dates: list[date]
    duration_min: int = SESSION_DURATION_MIN

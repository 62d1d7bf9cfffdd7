from datetime import datetime
from typing import Any, Literal

from mudarraj.accounts.schemas import UserProfile
from mudarraj.core.error_handlers import ErrorResponse
from mudarraj.core.schemas import Schema
from mudarraj.therapy.schemas import BookingDetail


class DeletionRefusal(ErrorResponse):
    bookings: list[BookingDetail]


class ExportedTitle(Schema):
    id: str
    title_ar: str
    title_en: str


class DataExport(Schema):
    format_version: Literal[1] = 1
    exported_at: datetime
    profile: UserProfile
    records: dict[str, list[dict[str, Any]]]
    """The user's rows, by table."""
    course_titles: list[ExportedTitle]
    lecture_titles: list[ExportedTitle]

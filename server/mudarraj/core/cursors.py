"""Keyset cursors for lists that are ordered by (created_at, id)."""

from datetime import datetime
from typing import Annotated, Protocol

from pydantic import AfterValidator, StringConstraints

CURSOR_TIME_FORMAT = "%Y%m%d%H%M%S%f"


class CreatedItem(Protocol):
    id: str
    created_at: datetime


def format_cursor(item: CreatedItem) -> str:
    return f"{item.created_at:{CURSOR_TIME_FORMAT}}.{item.id}"


def parse_cursor(cursor: str) -> tuple[datetime, str]:
    timestamp, _, item_id = cursor.partition(".")
    return datetime.strptime(f"{timestamp}Z", f"{CURSOR_TIME_FORMAT}%z"), item_id


def check_cursor(cursor: str) -> str:
    parse_cursor(cursor)
    return cursor


CreationCursor = Annotated[
    str,
    StringConstraints(pattern=r"^[0-9]{20}\.[A-Za-z0-9_-]{1,64}$"),
    AfterValidator(check_cursor),
]

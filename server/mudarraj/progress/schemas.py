from datetime import datetime
from typing import Annotated

from pydantic import Field

from mudarraj.core.schemas import Id, NonNegativeInteger, Page, Schema, Timestamp

MAX_BATCH_SIZE = 200


class ProgressReport(Schema):
    lecture_id: Id
    position_sec: NonNegativeInteger
    watched_sec: NonNegativeInteger
    completed: bool
    updated_at: Timestamp


class ProgressBatch(Schema):
    items: Annotated[list[ProgressReport], Field(max_length=MAX_BATCH_SIZE)]


class ProgressRecord(Schema):
    lecture_id: str
    course_id: str
    position_sec: int
    watched_sec: int
    completed: bool
    updated_at: datetime


class ProgressPage(Page[ProgressRecord]):
    next_received_since: datetime
    """On the first page, the `receivedSince` for the next pull. Some rows then come again."""


class ProgressBatchResult(Schema):
    items: list[ProgressRecord]
    rejected_lecture_ids: list[str]
    """Lectures that do not exist or that the caller may not play."""

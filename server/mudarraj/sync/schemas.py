from typing import Annotated, Generic, TypeVar

from pydantic import Field

from mudarraj.core.schemas import Id, Page, Schema, Timestamp

MAX_BATCH_SIZE = 200


class SyncedItem(Schema):
    id: Id
    updated_at: Timestamp
    deleted: bool


Item = TypeVar("Item", bound=SyncedItem)


class SyncBatch(Schema, Generic[Item]):
    items: Annotated[list[Item], Field(max_length=MAX_BATCH_SIZE)]


class SyncPage(Page[Item], Generic[Item]):
    sync_cursor: str
    """The `cursor` that returns only later changes."""

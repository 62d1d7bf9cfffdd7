from typing import Annotated, Generic, TypeVar

from pydantic import Field

from mudarraj.core.schemas import Id, Page, Schema, Timestamp

MAX_BATCH_SIZE = 200


class SyncedItem(Schema):
    id: Id
    updated_at: Timestamp
    deleted: bool


Item = TypeVar("Item", bound=SyncedItem)


class Change(SyncedItem, Generic[Item]):
    """The fields that an uploaded item has in addition. A subclass also inherits from `Item`."""

    change_id: Id | None = None
    """Chosen by the app, so that a change repeated after a lost response is applied once."""
    base: Item | None = None
    """The version that the device edited. Without it, the later `updatedAt` wins."""


class SyncBatch(Schema, Generic[Item]):
    items: Annotated[list[Item], Field(max_length=MAX_BATCH_SIZE)]


class SyncPage(Page[Item], Generic[Item]):
    sync_cursor: str
    """The `cursor` that returns only later changes."""

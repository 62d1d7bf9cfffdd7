from collections.abc import Iterable, Mapping, Sequence
from dataclasses import dataclass, field
from datetime import datetime
from functools import cached_property
from typing import Annotated, Any, Generic

from pydantic import StringConstraints, ValidationError
from sqlalchemy import ColumnElement, Select, bindparam, func, select
from sqlalchemy.orm import Session

from mudarraj.accounts.actor import Actor
from mudarraj.core.database import lock_key
from mudarraj.core.errors import ConflictError
from mudarraj.core.models import generate_id
from mudarraj.core.rows import fetch_dicts
from mudarraj.core.schemas import Page
from mudarraj.sync.merge import Content, FieldMerger, MergeConflictError, merge_content
from mudarraj.sync.models import SyncedRecord
from mudarraj.sync.schemas import Change, Item, SyncedItem, SyncPage

PAGE_SIZE = 200
MAX_ROW_COUNT = 100_000
"""Per user and collection, with tombstones."""
MAX_CHANGE_ID_COUNT = 100

RevisionCursor = Annotated[str, StringConstraints(pattern=r"^[0-9]{0,18}$")]


def dump_content(item: SyncedItem) -> dict[str, Any]:
    return item.model_dump(exclude={"id", "updated_at", "change_id", "base"})


def count_undeleted(records: Iterable[SyncedRecord]) -> int:
    return sum(not record.deleted for record in records)


@dataclass(frozen=True)
class SyncedCollection(Generic[Item]):
    """Stores the fields of `schema` in the columns of `model` that have the same names."""

    model: type[SyncedRecord]
    schema: type[Item]
    max_record_count: int
    """Per user, without tombstones."""
    tombstone_values: Mapping[str, object] = field(default_factory=dict)
    """Values that replace a deleted record's content. They must be valid for `schema`."""
    field_mergers: Mapping[str, FieldMerger] = field(default_factory=dict)

    def save_changes(
        self, session: Session, actor: Actor, changes: Sequence[Change[Item]], now: datetime
    ) -> Page[Item]:
        """Apply `changes` in order, and return their records and the conflict copies."""
        model = self.model
        lock_key(session, f"{model.__tablename__}:{actor.user_id}")
        is_own = model.user_id == actor.user_id
        last_revision = session.scalar(select(func.max(model.revision)).where(is_own)) or 0
        # Following the clock keeps revisions above the devices' cursors after a backup is restored.
        revision = max(last_revision, int(now.timestamp() * 1000))
        query = select(model).where(is_own, model.id.in_(change.id for change in changes))
        records = {record.id: record for record in session.scalars(query)}
        stored_row_count, stored_record_count = len(records), count_undeleted(records.values())

        for change in changes:
            for values in self._resolve_change(change, records.get(change.id), now):
                if values["id"] not in records:
                    records[values["id"]] = model(user_id=actor.user_id)
                    session.add(records[values["id"]])
                revision += 1
                erased_values = self.tombstone_values if values["deleted"] else {}
                for name, value in {**values, **erased_values, "revision": revision}.items():
                    setattr(records[values["id"]], name, value)

        if len(records) > stored_row_count:
            self._check_count(session, MAX_ROW_COUNT, is_own)
        if count_undeleted(records.values()) > stored_record_count:
            self._check_count(session, self.max_record_count, is_own & ~model.deleted)
        return Page(items=[self.schema.model_validate(record) for record in records.values()])

    def _resolve_change(
        self, change: Change[Item], record: SyncedRecord | None, now: datetime
    ) -> list[Content]:
        """Return the column values of each row to write."""
        applied_ids = record.change_ids if record else []
        if change.change_id in applied_ids:
            return []
        change_ids = [*applied_ids, change.change_id] if change.change_id else applied_ids
        updated_at = min(change.updated_at, now)
        incoming = dump_content(change)
        metadata = {
            "id": change.id,
            "updated_at": max(updated_at, record.updated_at) if record else updated_at,
            "change_ids": change_ids[-MAX_CHANGE_ID_COUNT:],
        }
        if record is None:
            return [incoming | metadata]
        is_later = updated_at >= record.updated_at
        if change.base is None:
            return [incoming | metadata] if is_later else []

        base, stored = dump_content(change.base), dump_content(self.schema.model_validate(record))
        try:
            merged = merge_content(
                base, stored, incoming, self.field_mergers, is_incoming_later=is_later
            )
            # Two valid edits can exceed a limit together.
            self.schema.model_validate({**merged, **metadata})
        except (MergeConflictError, ValidationError):
            # `incoming` keeps the id, because the device's next change is based on it.
            copy_metadata = {"id": generate_id(), "updated_at": record.updated_at, "change_ids": []}
            return [incoming | metadata, stored | copy_metadata]
        return [{**merged, **metadata}]

    def _check_count(self, session: Session, limit: int, condition: ColumnElement[bool]) -> None:
        if session.scalars(select(func.count()).where(condition)).one() > limit:
            raise ConflictError(
                "record_limit_reached", f"a user has at most {limit} {self.model.__tablename__}"
            )

    @cached_property
    def _select_changes(self) -> Select[*tuple[Any, ...]]:
        model = self.model
        columns = (model.__table__.columns[name] for name in self.schema.model_fields)
        return (
            select(*columns, model.revision)
            .where(model.user_id == bindparam("user_id"), model.revision > bindparam("revision"))
            .order_by(model.revision)
            .limit(PAGE_SIZE + 1)
        )

    def list_changes(self, session: Session, actor: Actor, cursor: str) -> SyncPage[Item]:
        parameters = {"user_id": actor.user_id, "revision": int(cursor or 0)}
        rows = fetch_dicts(session.connection().execute(self._select_changes, parameters))
        page_rows = rows[:PAGE_SIZE]
        sync_cursor = str(page_rows[-1]["revision"]) if page_rows else cursor
        return SyncPage(
            items=[self.schema.model_validate(values) for values in page_rows],
            next_cursor=sync_cursor if len(rows) > PAGE_SIZE else None,
            sync_cursor=sync_cursor,
        )

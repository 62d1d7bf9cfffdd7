from collections.abc import Mapping
from dataclasses import dataclass, field
from datetime import datetime
from functools import cached_property
from typing import Annotated, Any, Generic

from pydantic import StringConstraints
from sqlalchemy import Select, bindparam, func, select
from sqlalchemy.orm import Session

from mudarraj.accounts.actor import Actor
from mudarraj.core.database import lock_key
from mudarraj.core.rows import fetch_dicts
from mudarraj.sync.models import SyncedRecord
from mudarraj.sync.schemas import Item, SyncBatch, SyncPage

PAGE_SIZE = 200

RevisionCursor = Annotated[str, StringConstraints(pattern=r"^[0-9]{0,9}$")]


@dataclass(frozen=True)
class SyncedCollection(Generic[Item]):
    """Stores the fields of `schema` in the columns of `model` that have the same names."""

    model: type[SyncedRecord]
    schema: type[Item]
    tombstone_values: Mapping[str, object] = field(default_factory=dict)
    """Values that replace a deleted record's content. They must be valid for `schema`."""

    def save_items(
        self, session: Session, actor: Actor, items: list[Item], now: datetime
    ) -> SyncBatch[Item]:
        """Apply each item unless the stored record is later, and return the resulting records."""
        model = self.model
        lock_key(session, f"{model.__tablename__}:{actor.user_id}")
        is_own = model.user_id == actor.user_id
        revision = session.scalar(select(func.max(model.revision)).where(is_own)) or 0
        stored = session.scalars(
            select(model).where(is_own, model.id.in_(item.id for item in items))
        )
        records = {record.id: record for record in stored}
        for item in items:
            updated_at = min(item.updated_at, now)
            record = records.get(item.id)
            if record is None:
                record = records[item.id] = model(user_id=actor.user_id)
                session.add(record)
            elif record.updated_at > updated_at:
                continue
            revision += 1
            values = {
                **item.model_dump(),
                **(self.tombstone_values if item.deleted else {}),
                "updated_at": updated_at,
                "revision": revision,
            }
            for name, value in values.items():
                setattr(record, name, value)
        return SyncBatch(items=[self.schema.model_validate(record) for record in records.values()])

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

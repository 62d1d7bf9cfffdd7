"""Exports the rows of every table that has a foreign key to `users`."""

from datetime import datetime
from functools import cache, partial
from typing import Any

from pydantic import TypeAdapter
from pydantic.alias_generators import to_camel
from sqlalchemy import Column, ColumnElement, Select, Table, bindparam, or_, select, union
from sqlalchemy.orm import Session

from mudarraj.accounts.actor import Actor
from mudarraj.catalogue.models import Course, Lecture
from mudarraj.core.models import Base
from mudarraj.core.rows import fetch_dicts, fetch_models
from mudarraj.enrolments.access import IdExpression
from mudarraj.privacy.schemas import DataExport, ExportedTitle
from mudarraj.profiles.service import get_profile
from mudarraj.therapy.booking_queries import build_visible_condition

EXPORT_ADAPTER = TypeAdapter(DataExport)

# Credentials, internal state, and values that belong to another person.
WITHHELD_COLUMNS = {
    "audit_entries": {"administrator_id", "reference"},
    "availability_rules": {"generated_until"},
    "bookings": {"meeting_url", "payment_id"},
    "courses": {"search_text"},
    "devices": {"refresh_generation"},
    # The text names and quotes the sender.
    "notifications": {"title_ar", "title_en", "body_ar", "body_en", "idempotency_key"},
    "passkeys": {"credential_id", "public_key", "sign_count"},
    "payments": {"idempotency_key"},
}
# The bookkeeping that every synced table has.
SYNC_COLUMNS = {"revision", "change_ids"}


def list_user_columns(table: Table) -> list[Column[Any]]:
    return [key.parent for key in table.foreign_keys if key.column.table.name == "users"]


def build_owner_condition(table: Table, user_id: IdExpression) -> ColumnElement[bool]:
    if table.name == "bookings":
        return build_visible_condition(user_id)
    if table.name == "notifications":
        # A notification belongs to its recipient, not to its sender.
        return table.c.user_id == user_id
    return or_(*(column == user_id for column in list_user_columns(table)))


def build_record_query(table: Table) -> Select[*tuple[Any, ...]]:
    # A user id is either the caller's, which the profile has, or another person's.
    omitted_names = {column.name for column in list_user_columns(table)}
    omitted_names |= WITHHELD_COLUMNS.get(table.name, set()) | SYNC_COLUMNS
    columns = [
        column.label(to_camel(column.name))
        for column in table.columns
        if column.name not in omitted_names
    ]
    is_own = build_owner_condition(table, bindparam("owner_id"))
    return select(*columns).where(is_own).order_by(*table.primary_key)


@cache
def build_section_queries() -> dict[str, Select[*tuple[Any, ...]]]:
    """Built on first use, when every package has added its tables to the metadata."""
    return {
        to_camel(name): build_record_query(table)
        for name, table in sorted(Base.metadata.tables.items())
        if list_user_columns(table)
    }


@cache
def build_title_query(model: type[Course | Lecture], field: str) -> Select[*tuple[Any, ...]]:
    """Select the titles of the rows that a record names in `field`."""
    id_queries = [
        query.with_only_columns(query.selected_columns[field]).order_by(None)
        for query in build_section_queries().values()
        if field in query.selected_columns
    ]
    return select(model.id, model.title_ar, model.title_en).where(model.id.in_(union(*id_queries)))


def export_user_data(session: Session, actor: Actor, now: datetime) -> bytes:
    """Return the export as JSON, so that serialising it also stays off the event loop."""
    execute = partial(session.connection().execute, parameters={"owner_id": actor.user_id})
    # Validation would only copy every record.
    export = DataExport.model_construct(
        exported_at=now,
        profile=get_profile(session, actor),
        records={
            name: fetch_dicts(execute(query)) for name, query in build_section_queries().items()
        },
        course_titles=fetch_models(ExportedTitle, execute(build_title_query(Course, "courseId"))),
        lecture_titles=fetch_models(
            ExportedTitle, execute(build_title_query(Lecture, "lectureId"))
        ),
    )
    return EXPORT_ADAPTER.dump_json(export, by_alias=True, indent=2)

"""Exports the rows of every table that has a foreign key to `users`."""

from collections.abc import Iterable
from datetime import datetime
from typing import Any

from pydantic.alias_generators import to_camel
from sqlalchemy import Column, ColumnElement, Table, or_, select
from sqlalchemy.orm import Session

from mudarraj.auth.devices import load_actor
from mudarraj.catalogue.models import Course, Lecture
from mudarraj.core.models import Base
from mudarraj.privacy.schemas import DataExport, ExportedTitle
from mudarraj.profiles.service import get_profile
from mudarraj.therapy.booking_queries import build_visible_condition

Record = dict[str, Any]

# Credentials, internal state, and values that belong to another person.
WITHHELD_COLUMNS = {
    "audit_entries": {"administrator_id", "reference"},
    "bookings": {"meeting_url", "payment_id"},
    "courses": {"search_text"},
    "devices": {"refresh_generation"},
    # The text names and quotes the sender.
    "notifications": {"title_ar", "title_en", "body_ar", "body_en", "idempotency_key"},
    "passkeys": {"credential_id", "public_key", "sign_count"},
    "payments": {"idempotency_key"},
}


def list_user_columns(table: Table) -> list[Column[Any]]:
    return [key.parent for key in table.foreign_keys if key.column.table.name == "users"]


def build_owner_condition(table: Table, user_id: str) -> ColumnElement[bool]:
    if table.name == "bookings":
        return build_visible_condition(user_id)
    if table.name == "notifications":
        # A notification belongs to its recipient, not to its sender.
        return table.c.user_id == user_id
    return or_(*(column == user_id for column in list_user_columns(table)))


def list_records(session: Session, table: Table, user_id: str) -> list[Record]:
    # A user id is either the caller's, which the profile has, or another person's.
    omitted_names = {column.name for column in list_user_columns(table)}
    omitted_names |= WITHHELD_COLUMNS.get(table.name, set())
    columns = [
        column.label(to_camel(column.name))
        for column in table.columns
        if column.name not in omitted_names
    ]
    statement = select(*columns).where(build_owner_condition(table, user_id))
    return [row._asdict() for row in session.execute(statement.order_by(*table.primary_key))]


def list_titles(
    session: Session, model: type[Course | Lecture], sections: Iterable[list[Record]], field: str
) -> list[ExportedTitle]:
    ids = {record[field] for records in sections for record in records if record.get(field)}
    statement = select(model.id, model.title_ar, model.title_en).where(model.id.in_(ids))
    return [ExportedTitle.model_validate(row) for row in session.execute(statement)]


def export_user_data(session: Session, device_id: str, now: datetime) -> str:
    """Return the export as JSON, so that serialising it also stays off the event loop."""
    actor = load_actor(session, device_id)
    records = {
        to_camel(name): list_records(session, table, actor.user_id)
        for name, table in sorted(Base.metadata.tables.items())
        if list_user_columns(table)
    }
    export = DataExport(
        exported_at=now,
        profile=get_profile(session, actor),
        records=records,
        course_titles=list_titles(session, Course, records.values(), "courseId"),
        lecture_titles=list_titles(session, Lecture, records.values(), "lectureId"),
    )
    return export.model_dump_json(by_alias=True, indent=2)

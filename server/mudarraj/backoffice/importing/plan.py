"""Compares rows with the database, by code, and decides what to insert and update."""

from collections import defaultdict
from collections.abc import Mapping, Sequence
from dataclasses import dataclass, field
from typing import Any

from sqlalchemy import select
from sqlalchemy.orm import Session

from mudarraj.backoffice.importing.layout import LEVELS, Level
from mudarraj.backoffice.importing.rows import Problems, Row
from mudarraj.backoffice.prices import NO_CURRENCY
from mudarraj.backoffice.values import InvalidValueError
from mudarraj.core.models import generate_id

Values = dict[str, Any]


@dataclass
class LevelPlan:
    inserts: list[Values] = field(default_factory=list)
    updates: list[Values] = field(default_factory=list)
    unchanged_count: int = 0


def plan_import(
    session: Session, rows: Mapping[str, Sequence[Row]], problems: Problems
) -> dict[str, LevelPlan]:
    plans = {}
    parent_ids: Mapping[str, str] = {}
    for kind, level in LEVELS.items():
        planner = LevelPlanner(kind, load_stored_entries(session, level), parent_ids, problems)
        for row in rows.get(kind, ()):
            planner.add_row(row)
        plans[kind], parent_ids = planner.plan, planner.ids
    return plans


def load_stored_entries(session: Session, level: Level) -> dict[str, Any]:
    names = {"id", "code", "price_minor", "currency", f"{level.parent_kind}_id"}
    names.update(level.attributes.values())
    columns = [column for column in level.model.__table__.columns if column.name in names]
    return {entry.code.lower(): entry for entry in session.connection().execute(select(*columns))}


class LevelPlanner:
    def __init__(
        self,
        kind: str,
        stored_entries: Mapping[str, Any],
        parent_ids: Mapping[str, str],
        problems: Problems,
    ) -> None:
        self.plan = LevelPlan()
        self.ids = {code: entry.id for code, entry in stored_entries.items()}
        self._kind = kind
        self._level = LEVELS[kind]
        self._stored_entries = stored_entries
        self._parent_ids = parent_ids
        self._problems = problems
        self._row_numbers: dict[str, int] = {}
        self._last_orders: dict[str, int] = defaultdict(int)
        if kind == "lecture":
            for lecture in stored_entries.values():
                self._record_order(lecture.course_id, lecture.order)

    def add_row(self, row: Row) -> None:
        key = row.code.lower()
        first_row_number = self._row_numbers.setdefault(key, row.number)
        if first_row_number != row.number:
            self._refuse_row(row, "code", "code_repeated", value=row.code, row=first_row_number)
            return
        # An invalid row still gets an id, so that its children are not reported as orphans.
        entry_id = self.ids.setdefault(key, generate_id())
        if row.parent_code:
            parent_id = self._parent_ids.get(row.parent_code.lower())
            if parent_id is None:
                kind = self._level.parent_kind
                self._refuse_row(
                    row, "parent_code", "parent_unknown", value=row.parent_code, kind=kind
                )
            row.values[f"{self._level.parent_kind}_id"] = parent_id
        if not row.is_valid:
            return
        if key in self._stored_entries:
            self._plan_update(row, self._stored_entries[key])
        else:
            self._plan_insert(row, entry_id)

    def _plan_update(self, row: Row, stored: Any) -> None:
        if all(getattr(stored, name) == value for name, value in row.values.items()):
            self.plan.unchanged_count += 1
        elif self._kind == "lecture" and stored.course_id != row.values.get(
            "course_id", stored.course_id
        ):
            self._refuse_row(row, "parent_code", "lecture_in_other_course", value=row.code)
        else:
            self.plan.updates.append(row.values | {"id": stored.id})

    def _plan_insert(self, row: Row, entry_id: str) -> None:
        values: Values = row.values
        if self._level.parent_kind and not row.parent_code:
            self._refuse_row(row, "parent_code", "value_required")
        name_attributes = (self._level.attributes[column] for column in ("name_ar", "name_en"))
        if not any(attribute in values for attribute in name_attributes):
            self._refuse_row(row, "name_ar", "name_required")
        if self._kind == "course":
            if "language" not in values:
                self._refuse_row(row, "language", "value_required")
            if "price_minor" not in values:
                self._refuse_row(row, "price", "price_required")
            values.setdefault("currency", NO_CURRENCY)
        if self._kind == "lecture" and row.is_valid:
            course_id = values["course_id"]
            self._record_order(
                course_id, values.setdefault("order", self._last_orders[course_id] + 1)
            )
        values.update(id=entry_id, code=row.code)
        self.plan.inserts.append(values)

    def _record_order(self, course_id: str, order: int) -> None:
        self._last_orders[course_id] = max(self._last_orders[course_id], order)

    def _refuse_row(self, invalid_row: Row, column: str, code: str, **parameters: object) -> None:
        invalid_row.is_valid = False
        self._problems.add(invalid_row.number, column, InvalidValueError(code, **parameters))

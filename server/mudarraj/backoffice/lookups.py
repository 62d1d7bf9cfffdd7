"""Finds rows for the forms' searchable fields, which never load a whole table."""

from collections.abc import Callable
from dataclasses import dataclass
from functools import partial
from operator import attrgetter
from typing import Any

from sqlalchemy import ColumnElement, and_, or_, select, true
from sqlalchemy.orm import InstrumentedAttribute, Session

from mudarraj.backoffice.records import College, Course, Major, University, User
from mudarraj.core.text import split_search_terms

MAX_RESULT_COUNT = 20


def build_search_condition(term: str, *columns: InstrumentedAttribute[Any]) -> ColumnElement[bool]:
    return or_(*(column.icontains(term.strip(), autoescape=True) for column in columns))


def build_node_condition(
    model: type[University | College | Major], term: str
) -> ColumnElement[bool]:
    return build_search_condition(term, model.code, model.name_ar, model.name_en)


def build_course_condition(term: str) -> ColumnElement[bool]:
    words = split_search_terms(term)
    return and_(true(), *(Course.search_text.contains(word, autoescape=True) for word in words))


@dataclass(frozen=True)
class Lookup:
    model: type[University | College | Major | Course | User]
    sort_column: InstrumentedAttribute[str]
    build_condition: Callable[[str], ColumnElement[bool]]
    get_qualifier: Callable[[Any], str]
    """Text that tells apart rows with the same label."""

    def search_options(self, session: Session, term: str) -> list[dict[str, str]]:
        query = select(self.model).where(self.build_condition(term)).order_by(self.sort_column)
        rows: Any = session.scalars(query.limit(MAX_RESULT_COUNT))
        return [{"id": row.id, "text": self._describe_row(row)} for row in rows]

    def get_option_text(self, session: Session, row_id: str) -> str | None:
        row = session.get(self.model, row_id)
        return self._describe_row(row) if row else None

    def _describe_row(self, row: Any) -> str:
        qualifier = self.get_qualifier(row)
        return row.label if qualifier == row.label else f"{row.label} — {qualifier}"


LOOKUPS = {
    "university_id": Lookup(
        University, University.code, partial(build_node_condition, University), attrgetter("code")
    ),
    "college_id": Lookup(
        College,
        College.code,
        partial(build_node_condition, College),
        attrgetter("university.label"),
    ),
    "major_id": Lookup(
        Major, Major.code, partial(build_node_condition, Major), attrgetter("university.label")
    ),
    "course_id": Lookup(Course, Course.code, build_course_condition, attrgetter("code")),
    "user_id": Lookup(
        User,
        User.email,
        lambda term: build_search_condition(term, User.email, User.display_name),
        attrgetter("email"),
    ),
}

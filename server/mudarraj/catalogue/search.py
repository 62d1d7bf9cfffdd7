from functools import lru_cache
from typing import Any

from sqlalchemy import ColumnElement, Select, bindparam, select, update
from sqlalchemy.orm import Session

from mudarraj.accounts.actor import Actor
from mudarraj.catalogue.models import Course, Major
from mudarraj.catalogue.queries import SELECT_COURSE_CARDS
from mudarraj.catalogue.schemas import CourseCard, CourseFilter
from mudarraj.core.rows import fetch_models
from mudarraj.core.schemas import Page, build_page
from mudarraj.core.text import normalize_search_text, split_search_terms

PAGE_SIZE = 20
LIKE_ESCAPES = str.maketrans({"/": "//", "%": "/%", "_": "/_"})

SELECT_PUBLISHED_COURSES = (
    SELECT_COURSE_CARDS.where(Course.published).order_by(Course.code).limit(PAGE_SIZE + 1)
)
FILTER_CONDITIONS = {
    "major_id": Course.major_id == bindparam("major_id"),
    "language": Course.language == bindparam("language"),
    "free": Course.price_minor == 0,
    "cursor": Course.code > bindparam("cursor"),
}
SELECT_SEARCHABLE_FIELDS = select(
    Course.id,
    Course.code,
    Course.title_ar,
    Course.title_en,
    Course.lecturer_name_ar,
    Course.lecturer_name_en,
    Major.name_ar,
    Major.name_en,
).join_from(Course, Major)


@lru_cache(maxsize=128)
def build_course_query(filter_names: tuple[str, ...], term_count: int) -> Select[*tuple[Any, ...]]:
    """Building a statement and its cache key costs about as much as running it."""
    return SELECT_PUBLISHED_COURSES.where(
        *(FILTER_CONDITIONS[name] for name in filter_names),
        *(
            Course.search_text.contains(bindparam(f"term_{index}"), escape="/")
            for index in range(term_count)
        ),
    )


def list_courses(session: Session, _actor: Actor, filters: CourseFilter) -> Page[CourseCard]:
    terms = split_search_terms(filters.query or "")
    if filters.query and not terms:
        return Page(items=[])
    values = {name: value for name in FILTER_CONDITIONS if (value := getattr(filters, name))}
    patterns = {f"term_{index}": term.translate(LIKE_ESCAPES) for index, term in enumerate(terms)}
    query = build_course_query(tuple(values), len(terms))
    cards = fetch_models(CourseCard, session.connection().execute(query, values | patterns))
    return build_page(cards, PAGE_SIZE, lambda card: card.code)


def refresh_search_text(session: Session, *conditions: ColumnElement[bool]) -> None:
    """Rebuild `search_text` where `conditions` hold, after a course or its major changes."""
    changes = [
        {"id": course_id, "search_text": normalize_search_text(" ".join(fields))}
        for course_id, *fields in session.execute(SELECT_SEARCHABLE_FIELDS.where(*conditions))
    ]
    if changes:
        session.execute(update(Course), changes)

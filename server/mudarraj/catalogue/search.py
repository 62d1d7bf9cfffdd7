from sqlalchemy import ColumnElement, select, update
from sqlalchemy.orm import Session

from mudarraj.accounts.actor import Actor
from mudarraj.catalogue.models import Course, Major
from mudarraj.catalogue.queries import SELECT_COURSE_CARDS
from mudarraj.catalogue.schemas import CourseCard, CourseFilter
from mudarraj.core.rows import fetch_models
from mudarraj.core.schemas import Page, build_page
from mudarraj.core.text import normalize_search_text, split_search_terms

PAGE_SIZE = 20

SELECT_PUBLISHED_COURSES = (
    SELECT_COURSE_CARDS.where(Course.published).order_by(Course.code).limit(PAGE_SIZE + 1)
)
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


def list_courses(session: Session, _actor: Actor, filters: CourseFilter) -> Page[CourseCard]:
    conditions: list[ColumnElement[bool]] = []
    if filters.query:
        terms = split_search_terms(filters.query)
        if not terms:
            return Page(items=[])
        conditions += [Course.search_text.contains(term, autoescape=True) for term in terms]
    if filters.major_id:
        conditions.append(Course.major_id == filters.major_id)
    if filters.language:
        conditions.append(Course.language == filters.language)
    if filters.free:
        conditions.append(Course.price_minor == 0)
    if filters.cursor:
        conditions.append(Course.code > filters.cursor)
    rows = session.connection().execute(SELECT_PUBLISHED_COURSES.where(*conditions))
    return build_page(fetch_models(CourseCard, rows), PAGE_SIZE, lambda card: card.code)


def refresh_search_text(session: Session, *conditions: ColumnElement[bool]) -> None:
    """Rebuild `search_text` where `conditions` hold, after a course or its major changes."""
    changes = [
        {"id": course_id, "search_text": normalize_search_text(" ".join(fields))}
        for course_id, *fields in session.execute(SELECT_SEARCHABLE_FIELDS.where(*conditions))
    ]
    if changes:
        session.execute(update(Course), changes)

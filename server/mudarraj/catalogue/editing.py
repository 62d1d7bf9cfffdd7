"""Writes to the catalogue, one row at a time."""

from collections.abc import Mapping, Sequence
from typing import TypeVar

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from mudarraj.catalogue.models import College, Course, Lecture, Major, University
from mudarraj.catalogue.search import refresh_search_text
from mudarraj.core.errors import ConflictError

Entry = University | College | Major | Course | Lecture
EntryType = TypeVar("EntryType", bound=Entry)


def save_entry(session: Session, entry: EntryType, values: Mapping[str, object]) -> EntryType:
    """Insert or update `entry`. Codes are unique without regard to case, as in an import."""
    model = type(entry)
    if "code" in values and values["code"] != entry.code:
        has_code = func.lower(model.code) == func.lower(values["code"])
        if session.scalar(select(model.id).where(has_code, model.id != entry.id).limit(1)):
            raise ConflictError("code_taken", f"code {values['code']!r} is already in use")
    for name, value in values.items():
        setattr(entry, name, value)
    session.add(entry)
    session.flush()
    if isinstance(entry, Course):
        refresh_search_text(session, Course.id == entry.id)
    elif isinstance(entry, Major):
        refresh_search_text(session, Course.major_id == entry.id)
    return entry


def list_course_lectures(session: Session, course_id: str) -> Sequence[Lecture]:
    return session.scalars(
        select(Lecture).where(Lecture.course_id == course_id).order_by(Lecture.order, Lecture.code)
    ).all()


def move_lecture(session: Session, lecture: Lecture, position: int | None) -> None:
    """Put `lecture` at the 1-based `position`, or last, and renumber its course from 1."""
    lectures = [row for row in list_course_lectures(session, lecture.course_id) if row != lecture]
    lectures.insert(len(lectures) if position is None else max(position - 1, 0), lecture)
    renumber_lectures(lectures)


def renumber_lectures(lectures: Sequence[Lecture]) -> None:
    for order, lecture in enumerate(lectures, start=1):
        lecture.order = order

"""Deletes a catalogue entry unless students or other entries depend on it."""

from datetime import datetime

from sqlalchemy import Exists, exists, select
from sqlalchemy.orm import Session

from mudarraj.accounts.models import User
from mudarraj.catalogue.editing import Entry, list_course_lectures, renumber_lectures
from mudarraj.catalogue.models import College, Course, Lecture, Major, University
from mudarraj.core.errors import ConflictError
from mudarraj.enrolments.access import build_staff_condition
from mudarraj.enrolments.models import Enrolment
from mudarraj.media.assets import retire_assets
from mudarraj.media.models import DownloadLicence
from mudarraj.payments.models import Payment
from mudarraj.progress.models import LectureProgress
from mudarraj.questions.models import Question


def list_dependants(entry: Entry) -> list[tuple[str, Exists]]:
    """Return each condition that prevents the deletion, with its error code."""
    match entry:
        case University():
            return [
                ("has_colleges", exists().where(College.university_id == entry.id)),
                ("chosen_by_students", exists().where(User.university_id == entry.id)),
            ]
        case College():
            return [("has_majors", exists().where(Major.college_id == entry.id))]
        case Major():
            return [
                ("has_courses", exists().where(Course.major_id == entry.id)),
                ("chosen_by_students", exists().where(User.major_id == entry.id)),
            ]
        case Course():
            return [
                ("course_in_use", exists().where(model.course_id == entry.id))
                for model in (Enrolment, Payment, Question)
            ]
        case Lecture():
            return [
                (
                    "lecture_in_use",
                    exists().where(
                        model.lecture_id == entry.id,
                        ~build_staff_condition(model.user_id, entry.course_id),
                    ),
                )
                for model in (LectureProgress, DownloadLicence)
            ]


def lock_media_ids(session: Session, entry: Entry) -> list[str]:
    """Return the videos of the lectures that go with `entry`, and block their replacement."""
    if not isinstance(entry, Course | Lecture):
        return []
    column = Lecture.course_id if isinstance(entry, Course) else Lecture.id
    query = select(Lecture.media_id).where(column == entry.id).with_for_update()
    return [media_id for media_id in session.scalars(query) if media_id]


def delete_entry(session: Session, entry: Entry, now: datetime) -> None:
    for code, condition in list_dependants(entry):
        if session.scalar(select(condition)):
            raise ConflictError(code, f"{entry.code} has dependants")
    media_ids = lock_media_ids(session, entry)
    session.delete(entry)
    retire_assets(session, media_ids, now)
    if isinstance(entry, Lecture):
        renumber_lectures(list_course_lectures(session, entry.course_id))

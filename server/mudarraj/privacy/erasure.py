"""Deletes a user. Foreign keys remove or detach their rows; this module covers the rest."""

from datetime import datetime, timedelta

from sqlalchemy import ColumnElement, delete, select, update
from sqlalchemy.orm import Session

from mudarraj.accounts.models import ERASURE_DELAY_DAYS, User
from mudarraj.auth.models import SignInCode
from mudarraj.catalogue.models import Course, CourseStaff
from mudarraj.catalogue.search import refresh_search_text
from mudarraj.therapy.administration import close_user_bookings
from mudarraj.therapy.locking import lock_bookings
from mudarraj.therapy.models import Booking, build_party_condition

ERASURE_DELAY = timedelta(days=ERASURE_DELAY_DAYS)


def build_due_condition(now: datetime) -> ColumnElement[bool]:
    return User.deletion_requested_at <= now - ERASURE_DELAY


def list_due_user_ids(session: Session, now: datetime) -> list[str]:
    return list(session.scalars(select(User.id).where(build_due_condition(now))))


def erase_user_if_due(session: Session, user_id: str, now: datetime) -> None:
    lock_bookings(session, now)
    # Since the list was read, the user may have withdrawn or another process may have run.
    email = session.scalar(
        select(User.email).where(User.id == user_id, build_due_condition(now)).with_for_update()
    )
    if email is None:
        return
    close_user_bookings(session, user_id, now)
    clear_meeting_urls(session, user_id)
    clear_lecturer_names(session, user_id)
    session.execute(delete(SignInCode).where(SignInCode.email == email))
    session.execute(delete(User).where(User.id == user_id))


def clear_meeting_urls(session: Session, user_id: str) -> None:
    """A link that a therapist typed can contain the name of either party."""
    session.execute(update(Booking).where(build_party_condition(user_id)).values(meeting_url=None))


def clear_lecturer_names(session: Session, user_id: str) -> None:
    """The names are free text, so a course with several lecturers loses all of them."""
    course_ids = select(CourseStaff.course_id).filter_by(user_id=user_id, role="lecturer")
    is_lecturer = (Course.lecturer_id == user_id) | Course.id.in_(course_ids)
    session.execute(
        update(Course).where(is_lecturer).values(lecturer_name_ar="", lecturer_name_en="")
    )
    refresh_search_text(session, is_lecturer)

from datetime import datetime

from sqlalchemy import bindparam, delete
from sqlalchemy.orm import Session

from mudarraj.accounts.actor import Actor
from mudarraj.catalogue.models import Course
from mudarraj.catalogue.queries import SELECT_COURSE_CARDS, SELECT_COURSE_LECTURES
from mudarraj.catalogue.service import CourseNotFoundError, get_published_course
from mudarraj.core.database import build_insert
from mudarraj.core.errors import ForbiddenError
from mudarraj.core.rows import fetch_dicts, fetch_models
from mudarraj.enrolments.access import build_enrolled_condition, build_staff_condition
from mudarraj.enrolments.models import Enrolment, EnrolmentSource
from mudarraj.enrolments.schemas import CourseDetail, EnrolledCourse

SELECT_ENROLLED_COURSES = (
    SELECT_COURSE_CARDS.add_columns(Enrolment.created_at.label("enrolled_at"))
    .join_from(Enrolment, Course)
    .where(Enrolment.user_id == bindparam("user_id"))
    .order_by(Enrolment.created_at.desc())
)
SELECT_ENROLLED_COURSE = SELECT_ENROLLED_COURSES.where(Course.id == bindparam("course_id"))
SELECT_COURSE_DETAIL = SELECT_COURSE_CARDS.add_columns(
    Course.description_ar,
    Course.description_en,
    Course.published,
    build_enrolled_condition(bindparam("user_id"), Course.id).label("is_enrolled"),
    build_staff_condition(bindparam("user_id"), Course.id).label("is_staff"),
).where(Course.id == bindparam("course_id"))


def list_enrolled_courses(session: Session, actor: Actor) -> list[EnrolledCourse]:
    rows = session.connection().execute(SELECT_ENROLLED_COURSES, {"user_id": actor.user_id})
    return fetch_models(EnrolledCourse, rows)


def get_course_detail(session: Session, actor: Actor, course_id: str) -> CourseDetail:
    connection = session.connection()
    parameters = {"user_id": actor.user_id, "course_id": course_id}
    course = connection.execute(SELECT_COURSE_DETAIL, parameters).first()
    if course is None or not (course.published or course.is_enrolled or course.is_staff):
        raise CourseNotFoundError(course_id)
    lectures = fetch_dicts(connection.execute(SELECT_COURSE_LECTURES, parameters))
    return CourseDetail.model_validate({**course._asdict(), "lectures": lectures})


def enrol_in_free_course(
    session: Session, actor: Actor, course_id: str, now: datetime
) -> EnrolledCourse:
    """Enrol `actor`. Repeating the call returns the existing enrolment, whatever the price."""
    parameters = {"user_id": actor.user_id, "course_id": course_id}
    if session.execute(SELECT_ENROLLED_COURSE, parameters).first() is None:
        if get_published_course(session, course_id).price_minor > 0:
            raise ForbiddenError("payment_required", f"course {course_id!r} is not free")
        create_enrolment(session, actor.user_id, course_id, "free", now)
    row = session.execute(SELECT_ENROLLED_COURSE, parameters).one()
    return EnrolledCourse.model_validate(row._asdict())


def create_enrolment(
    session: Session,
    user_id: str,
    course_id: str,
    source: EnrolmentSource,
    now: datetime,
    payment_id: str | None = None,
) -> bool:
    """Return whether the enrolment is new. The unique index settles concurrent calls."""
    enrolment_id = session.scalar(
        build_insert(session, Enrolment)
        .values(
            user_id=user_id,
            course_id=course_id,
            source=source,
            payment_id=payment_id,
            created_at=now,
        )
        .on_conflict_do_nothing(index_elements=["user_id", "course_id"])
        .returning(Enrolment.id)
    )
    return enrolment_id is not None


def delete_enrolment(session: Session, user_id: str, course_id: str) -> None:
    session.execute(
        delete(Enrolment).where(Enrolment.user_id == user_id, Enrolment.course_id == course_id)
    )

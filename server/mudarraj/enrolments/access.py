"""Who may use a course: its enrolled students and its staff."""

from sqlalchemy import ColumnElement, ColumnExpressionArgument, bindparam, exists, select
from sqlalchemy.orm import Session

from mudarraj.catalogue.models import CourseStaff
from mudarraj.core.errors import ForbiddenError
from mudarraj.enrolments.models import Enrolment

IdExpression = ColumnExpressionArgument[str] | str


def build_enrolled_condition(user_id: IdExpression, course_id: IdExpression) -> ColumnElement[bool]:
    return exists().where(Enrolment.user_id == user_id, Enrolment.course_id == course_id)


def build_staff_condition(user_id: IdExpression, course_id: IdExpression) -> ColumnElement[bool]:
    return exists().where(CourseStaff.user_id == user_id, CourseStaff.course_id == course_id)


def build_access_condition(user_id: IdExpression, course_id: IdExpression) -> ColumnElement[bool]:
    return build_enrolled_condition(user_id, course_id) | build_staff_condition(user_id, course_id)


SELECT_HAS_ACCESS = select(build_access_condition(bindparam("user_id"), bindparam("course_id")))


def has_course_access(session: Session, user_id: str, course_id: str) -> bool:
    parameters = {"user_id": user_id, "course_id": course_id}
    return bool(session.connection().scalar(SELECT_HAS_ACCESS, parameters))


class EnrolmentRequiredError(ForbiddenError):
    def __init__(self, course_id: str) -> None:
        super().__init__("enrolment_required", f"course {course_id!r} requires an enrolment")


def require_course_access(session: Session, user_id: str, course_id: str) -> None:
    if not has_course_access(session, user_id, course_id):
        raise EnrolmentRequiredError(course_id)

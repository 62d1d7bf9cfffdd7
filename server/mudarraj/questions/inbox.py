"""The questions of all the courses that a staff member teaches."""

from sqlalchemy import bindparam, func, select
from sqlalchemy.orm import Session

from mudarraj.accounts.actor import Actor
from mudarraj.catalogue.models import Course, CourseStaff
from mudarraj.core.rows import fetch_models
from mudarraj.core.schemas import Page
from mudarraj.questions.image_urls import ImageUrlSigner
from mudarraj.questions.models import Question
from mudarraj.questions.queries import load_page
from mudarraj.questions.schemas import (
    InboxCourse,
    InboxFilter,
    InboxSummary,
    QuestionSummary,
)

OPEN_COUNT = (
    select(func.count())
    .where(Question.course_id == Course.id, Question.status == "open")
    .scalar_subquery()
)
SELECT_INBOX_COURSES = (
    select(Course.id, Course.title_ar, Course.title_en, OPEN_COUNT.label("open_count"))
    .join(CourseStaff)
    .where(CourseStaff.user_id == bindparam("user_id"))
    .order_by(Course.code)
)


def list_questions(
    session: Session, actor: Actor, filters: InboxFilter, signer: ImageUrlSigner
) -> Page[QuestionSummary]:
    actor.require_role("staff")
    course_ids = select(CourseStaff.course_id).where(CourseStaff.user_id == actor.user_id)
    conditions = [Question.course_id.in_(course_ids), Question.status == filters.status]
    if filters.course_id:
        conditions.append(Question.course_id == filters.course_id)
    is_open = filters.status == "open"
    return load_page(session, conditions, filters.cursor, signer, is_oldest_first=is_open)


def get_summary(session: Session, actor: Actor) -> InboxSummary:
    actor.require_role("staff")
    rows = session.execute(SELECT_INBOX_COURSES, {"user_id": actor.user_id})
    courses = fetch_models(InboxCourse, rows)
    return InboxSummary(open_count=sum(course.open_count for course in courses), courses=courses)

from collections.abc import Sequence
from typing import Any

from sqlalchemy import ColumnElement, bindparam, func, select, tuple_
from sqlalchemy.orm import Session, aliased

from mudarraj.accounts.actor import Actor
from mudarraj.accounts.models import User
from mudarraj.catalogue.models import Course, CourseStaff, Lecture, StaffRole
from mudarraj.core.cursors import format_cursor, parse_cursor
from mudarraj.core.errors import NotFoundError
from mudarraj.core.rows import fetch_dicts, fetch_models
from mudarraj.core.schemas import Page, build_page
from mudarraj.enrolments.access import build_access_condition, require_course_access
from mudarraj.questions.image_urls import ImageUrlSigner
from mudarraj.questions.models import Question, Reply, Upload
from mudarraj.questions.schemas import (
    QuestionCourse,
    QuestionFilter,
    QuestionPage,
    QuestionSummary,
    QuestionThread,
    ReplyItem,
)

PAGE_SIZE = 20

SIBLING_LECTURE = aliased(Lecture)
LECTURE_NUMBER = (
    select(func.count())
    .where(
        SIBLING_LECTURE.course_id == Lecture.course_id,
        SIBLING_LECTURE.media_id.is_not(None),
        SIBLING_LECTURE.order <= Lecture.order,
    )
    .scalar_subquery()
)
SELECT_SUMMARIES = (
    select(
        Question.__table__,
        User.display_name.label("author_name"),
        LECTURE_NUMBER.label("number"),
        Lecture.title_ar,
        Lecture.title_en,
        Upload.width,
        Upload.height,
    )
    .join(User, User.id == Question.author_id)
    .outerjoin(Lecture, Lecture.id == Question.lecture_id)
    .outerjoin(Upload, Upload.id == Question.upload_id)
    .where(Question.id.in_(bindparam("question_ids", expanding=True)))
)
SELECT_VISIBLE_QUESTION = select(Question).where(
    Question.id == bindparam("question_id"),
    build_access_condition(bindparam("user_id"), Question.course_id),
)
SELECT_STAFF_ROLE = select(CourseStaff.role).filter_by(
    course_id=bindparam("course_id"), user_id=bindparam("user_id")
)
SELECT_REPLIES = (
    select(Reply.__table__, User.display_name.label("author_name"))
    .outerjoin(User, User.id == Reply.author_id)
    .where(Reply.question_id == bindparam("question_id"))
    .order_by(Reply.order)
)


def build_summary(row: dict[str, Any], signer: ImageUrlSigner) -> QuestionSummary:
    """Nest the columns of SELECT_SUMMARIES. Each schema takes those that it has fields for."""
    lecture_id, upload_id = row["lecture_id"], row["upload_id"]
    return QuestionSummary.model_validate(
        {
            **row,
            "lecture": {**row, "id": lecture_id} if lecture_id else None,
            "position_sec": row["position_sec"] if lecture_id else None,
            "author_name": row["author_name"] or "",
            "image": {**row, "id": upload_id} if upload_id else None,
            "image_url": signer.sign_url(upload_id) if upload_id else None,
        }
    )


def load_summaries(
    session: Session, question_ids: Sequence[str], signer: ImageUrlSigner
) -> list[QuestionSummary]:
    """Return the questions that still exist, in the order of `question_ids`."""
    rows = fetch_dicts(session.execute(SELECT_SUMMARIES, {"question_ids": question_ids}))
    rows.sort(key=lambda row: question_ids.index(row["id"]))
    return [build_summary(row, signer) for row in rows]


def load_page(
    session: Session,
    conditions: list[ColumnElement[bool]],
    cursor: str | None,
    signer: ImageUrlSigner,
    *,
    is_oldest_first: bool = False,
) -> Page[QuestionSummary]:
    columns = [Question.created_at, Question.id]
    ordering = [column.asc() if is_oldest_first else column.desc() for column in columns]
    # Selecting the ids first keeps the joins to one page when the order spans several courses.
    page_ids = select(Question.id).where(*conditions).order_by(*ordering).limit(PAGE_SIZE + 1)
    if cursor:
        key, boundary = tuple_(*columns), parse_cursor(cursor)
        page_ids = page_ids.where(key > boundary if is_oldest_first else key < boundary)
    summaries = load_summaries(session, session.scalars(page_ids).all(), signer)
    return build_page(summaries, PAGE_SIZE, format_cursor)


def list_questions(
    session: Session, actor: Actor, filters: QuestionFilter, signer: ImageUrlSigner
) -> QuestionPage:
    require_course_access(session, actor.user_id, filters.course_id)
    conditions = [Question.course_id == filters.course_id]
    if filters.lecture_id:
        conditions.append(Question.lecture_id == filters.lecture_id)
    if filters.mine:
        conditions.append(Question.author_id == actor.user_id)
    page = load_page(session, conditions, filters.cursor, signer)
    total_count = session.scalars(select(func.count()).where(*conditions)).one()
    return QuestionPage(items=page.items, next_cursor=page.next_cursor, total_count=total_count)


def get_visible_question(
    session: Session, actor: Actor, question_id: str, *, for_update: bool = False
) -> Question:
    query = SELECT_VISIBLE_QUESTION
    question = session.scalar(
        query.with_for_update(of=Question) if for_update else query,
        {"question_id": question_id, "user_id": actor.user_id},
    )
    if question is None:
        raise NotFoundError("question_not_found", f"question {question_id!r} does not exist")
    return question


def get_staff_role(session: Session, actor: Actor, course_id: str) -> StaffRole | None:
    return session.scalar(SELECT_STAFF_ROLE, {"course_id": course_id, "user_id": actor.user_id})


def list_replies(session: Session, question_id: str) -> list[ReplyItem]:
    return fetch_models(ReplyItem, session.execute(SELECT_REPLIES, {"question_id": question_id}))


def get_thread(
    session: Session, actor: Actor, question_id: str, signer: ImageUrlSigner
) -> QuestionThread:
    question = get_visible_question(session, actor, question_id)
    [summary] = load_summaries(session, [question_id], signer)
    is_staff = get_staff_role(session, actor, question.course_id) is not None
    is_author = question.author_id == actor.user_id
    is_closed = question.status == "closed"
    return QuestionThread(
        **summary.model_dump(),
        course=QuestionCourse.model_validate(session.get_one(Course, question.course_id)),
        replies=list_replies(session, question_id),
        can_reply=(is_staff or is_author) and not is_closed,
        can_close=is_author and not is_closed,
        can_remove=is_staff,
    )

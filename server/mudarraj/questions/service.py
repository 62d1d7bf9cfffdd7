from datetime import datetime, timedelta
from typing import TypeVar

from sqlalchemy import delete, func, select
from sqlalchemy.orm import Session

from mudarraj.accounts.actor import Actor
from mudarraj.catalogue.service import get_ready_lecture
from mudarraj.core.database import lock_key
from mudarraj.core.errors import ConflictError, ForbiddenError, InvalidInputError, RateLimitError
from mudarraj.core.models import generate_id
from mudarraj.enrolments.access import require_course_access
from mudarraj.notifications.models import Notification
from mudarraj.questions.alerts import notify_answer, notify_follow_up, notify_new_question
from mudarraj.questions.image_urls import ImageUrlSigner
from mudarraj.questions.models import Question, Reply, Upload
from mudarraj.questions.queries import get_staff_role, get_thread, get_visible_question
from mudarraj.questions.schemas import NewMessage, NewQuestion, QuestionThread
from mudarraj.questions.uploads import require_unused_upload

MAX_REPLY_COUNT = 200
RATE_WINDOW = timedelta(hours=1)

Post = TypeVar("Post", Question, Reply)


def is_repeated_request(
    session: Session, actor: Actor, model: type[Post], post_id: str, **content: object
) -> bool:
    """Refuse an existing `post_id` unless the post's attributes equal `content`."""
    # Also serialises the rate limit, and two questions of one user that claim the same upload.
    lock_key(session, f"posts:{actor.user_id}")
    post = session.get(model, post_id)
    if post is None:
        return False
    if post.author_id != actor.user_id:
        raise ConflictError("id_taken", f"id {post_id!r} belongs to another user's post")
    if any(getattr(post, name) != value for name, value in content.items()):
        raise ConflictError("already_posted", f"post {post_id!r} exists with other content")
    return True


def check_post_rate(
    session: Session, actor: Actor, model: type[Post], max_posts_per_hour: int, now: datetime
) -> None:
    """Count questions and replies separately. The former also limits stored images."""
    query = select(func.count()).where(
        model.author_id == actor.user_id, model.created_at > now - RATE_WINDOW
    )
    if session.scalars(query).one() >= max_posts_per_hour:
        raise RateLimitError(
            "rate_limited",
            f"the user posted {max_posts_per_hour} {model.__tablename__} in an hour",
        )


def resolve_position(session: Session, request: NewQuestion) -> int | None:
    if request.lecture_id is None:
        return None
    lecture = get_ready_lecture(session, request.lecture_id)
    if lecture.course_id != request.course_id:
        raise InvalidInputError(
            "invalid_input", f"lecture {lecture.id!r} is not in course {request.course_id!r}"
        )
    return None if request.position_sec is None else min(request.position_sec, lecture.duration_sec)


def create_question(
    session: Session,
    actor: Actor,
    request: NewQuestion,
    signer: ImageUrlSigner,
    max_posts_per_hour: int,
    now: datetime,
) -> QuestionThread:
    require_course_access(session, actor.user_id, request.course_id)
    question_id = request.id or generate_id()
    if not is_repeated_request(
        session, actor, Question, question_id, body=request.body, upload_id=request.upload_id
    ):
        check_post_rate(session, actor, Question, max_posts_per_hour, now)
        if request.upload_id:
            require_unused_upload(session, actor, request.upload_id)
        question = Question(
            id=question_id,
            course_id=request.course_id,
            lecture_id=request.lecture_id,
            position_sec=resolve_position(session, request),
            author_id=actor.user_id,
            body=request.body,
            upload_id=request.upload_id,
            created_at=now,
        )
        session.add(question)
        notify_new_question(session, question, now)
    return get_thread(session, actor, question_id, signer)


def create_reply(
    session: Session,
    actor: Actor,
    question_id: str,
    request: NewMessage,
    signer: ImageUrlSigner,
    max_posts_per_hour: int,
    now: datetime,
) -> QuestionThread:
    reply_id = request.id or generate_id()
    if not is_repeated_request(session, actor, Reply, reply_id, body=request.body):
        question = get_visible_question(session, actor, question_id, for_update=True)
        if actor.role != "staff":
            check_post_rate(session, actor, Reply, max_posts_per_hour, now)
        append_reply(session, actor, question, reply_id, request.body, now)
    return get_thread(session, actor, question_id, signer)


def append_reply(
    session: Session, actor: Actor, question: Question, reply_id: str, body: str, now: datetime
) -> None:
    staff_role = get_staff_role(session, actor, question.course_id)
    if staff_role is None and question.author_id != actor.user_id:
        raise ForbiddenError("forbidden", "only the author and the course's staff may reply")
    if question.status == "closed":
        raise ConflictError("question_closed", f"question {question.id!r} is closed")
    if question.reply_count >= MAX_REPLY_COUNT:
        raise ConflictError("thread_full", f"a question has at most {MAX_REPLY_COUNT} replies")

    question.reply_count += 1
    question.status = "answered" if staff_role else "open"
    reply = Reply(
        id=reply_id,
        question_id=question.id,
        order=question.reply_count,
        author_id=actor.user_id,
        staff_role=staff_role,
        body=body,
        created_at=now,
    )
    session.add(reply)
    notify = notify_answer if staff_role else notify_follow_up
    notify(session, question, reply, now)


def close_question(
    session: Session, actor: Actor, question_id: str, signer: ImageUrlSigner
) -> QuestionThread:
    question = get_visible_question(session, actor, question_id, for_update=True)
    if question.author_id != actor.user_id:
        raise ForbiddenError("forbidden", "only the author may close a question")
    question.status = "closed"
    return get_thread(session, actor, question_id, signer)


def remove_question(session: Session, actor: Actor, question_id: str) -> None:
    """Delete the thread and the notifications that quote it. A job deletes its image file."""
    question = get_visible_question(session, actor, question_id, for_update=True)
    if get_staff_role(session, actor, question.course_id) is None:
        raise ForbiddenError("forbidden", "only the course's staff may remove a question")
    session.execute(delete(Notification).where(Notification.question_id == question_id))
    session.execute(delete(Upload).where(Upload.id == question.upload_id))
    session.delete(question)

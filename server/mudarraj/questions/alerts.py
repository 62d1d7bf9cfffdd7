"""The notifications that questions and replies raise."""

from datetime import datetime, timedelta

from sqlalchemy import select, update
from sqlalchemy.orm import Session

from mudarraj.accounts.models import User
from mudarraj.catalogue.models import Course, CourseStaff
from mudarraj.core.database import lock_key
from mudarraj.enrolments.access import has_course_access
from mudarraj.notifications.messages import Message, Text, build_excerpt, format_title
from mudarraj.notifications.models import Notification, NotificationKind
from mudarraj.notifications.sending import create_notifications
from mudarraj.questions.models import Question, Reply

STAFF_ALERT_INTERVAL = timedelta(minutes=15)

NEW_QUESTION_TITLE = Text(ar="سؤال جديد في {}", en="New question in {}")
ANSWER_TITLE = Text(ar="رد من {} على سؤالك", en="{} answered your question")
FOLLOW_UP_TITLE = Text(ar="تعقيب من {}", en="Follow-up from {}")


def build_message(
    kind: NotificationKind, title: Text, question: Question, post: Question | Reply
) -> Message:
    return Message(
        kind=kind,
        title=title,
        body=build_excerpt(post.body),
        link=f"/questions/{question.id}",
        sender_id=post.author_id,
        question_id=question.id,
    )


def format_author_title(session: Session, template: Text, reply: Reply) -> Text:
    name = session.get_one(User, reply.author_id).display_name or ""
    return format_title(template, Text(ar=name, en=name))


def list_staff_ids(session: Session, question: Question) -> set[str]:
    staff_ids = session.scalars(select(CourseStaff.user_id).filter_by(course_id=question.course_id))
    return set(staff_ids) - {question.author_id}


def notify_new_question(session: Session, question: Question, now: datetime) -> None:
    lock_key(session, f"question-alert:{question.course_id}")
    staff_ids = list_staff_ids(session, question)
    recently_alerted_ids = session.scalars(
        select(Notification.user_id)
        .join(Question, Question.id == Notification.question_id)
        .where(
            Notification.user_id.in_(staff_ids),
            Notification.created_at > now - STAFF_ALERT_INTERVAL,
            Notification.kind == "new_question",
            ~Notification.is_silent,
            Question.course_id == question.course_id,
        )
    ).all()
    course = session.get_one(Course, question.course_id)
    title = format_title(NEW_QUESTION_TITLE, Text(ar=course.title_ar, en=course.title_en))
    message = build_message("new_question", title, question, question)
    create_notifications(session, staff_ids, message, now, silent_user_ids=recently_alerted_ids)


def notify_answer(session: Session, question: Question, reply: Reply, now: datetime) -> None:
    # The question no longer needs any staff member's attention.
    session.execute(
        update(Notification)
        .where(
            Notification.question_id == question.id,
            Notification.user_id != question.author_id,
            Notification.read_at.is_(None),
        )
        .values(read_at=now)
    )
    is_own_question = reply.author_id == question.author_id
    if not is_own_question and has_course_access(session, question.author_id, question.course_id):
        title = format_author_title(session, ANSWER_TITLE, reply)
        message = build_message("reply", title, question, reply)
        create_notifications(session, [question.author_id], message, now)


def notify_follow_up(session: Session, question: Question, reply: Reply, now: datetime) -> None:
    """Alert the staff who replied. The others receive it silently, which updates their inbox."""
    staff_ids = list_staff_ids(session, question)
    replier_ids = set(session.scalars(select(Reply.author_id).filter_by(question_id=question.id)))
    title = format_author_title(session, FOLLOW_UP_TITLE, reply)
    message = build_message("reply", title, question, reply)
    create_notifications(session, staff_ids, message, now, silent_user_ids=staff_ids - replier_ids)

from datetime import datetime, timedelta

from sqlalchemy import Select, delete, func, or_, select, tuple_, update
from sqlalchemy.orm import Session

from mudarraj.accounts.actor import Actor
from mudarraj.auth.models import Device
from mudarraj.core.cursors import format_cursor, parse_cursor
from mudarraj.core.database import build_insert, lock_key
from mudarraj.core.schemas import Locale, Page, build_page
from mudarraj.notifications.models import (
    MutedNotificationKind,
    Notification,
    NotificationKind,
    PushRegistration,
)
from mudarraj.notifications.schemas import (
    NotificationItem,
    NotificationPreferences,
    ReadRequest,
    UnreadCount,
)

PAGE_SIZE = 30
MAX_ALERT_COUNT = 20
RETENTION_PERIOD = timedelta(days=90)


def build_item(notification: Notification, locale: Locale) -> NotificationItem:
    is_arabic = locale == "ar"
    return NotificationItem(
        id=notification.id,
        kind=notification.kind,
        title=notification.title_ar if is_arabic else notification.title_en,
        body=notification.body_ar if is_arabic else notification.body_en,
        link=notification.link,
        question_id=notification.question_id,
        is_silent=notification.is_silent,
        is_read=notification.read_at is not None,
        created_at=notification.created_at,
    )


def select_newest_first(actor: Actor) -> Select[Notification]:
    return (
        select(Notification)
        .where(Notification.user_id == actor.user_id)
        .order_by(Notification.created_at.desc(), Notification.id.desc())
    )


def list_notifications(
    session: Session, actor: Actor, cursor: str | None
) -> Page[NotificationItem]:
    query = select_newest_first(actor).limit(PAGE_SIZE + 1)
    if cursor:
        query = query.where(tuple_(Notification.created_at, Notification.id) < parse_cursor(cursor))
    items = [build_item(row, actor.locale) for row in session.scalars(query)]
    return build_page(items, PAGE_SIZE, format_cursor)


def list_alerts(session: Session, actor: Actor) -> Page[NotificationItem]:
    """Return the unread alerts since the device signed in, oldest first.

    The limit applies before the unread filter, so an old alert never re-enters the result and
    the app needs to remember only the newest ids that it has shown.
    """
    signed_in_at = select(Device.created_at).where(Device.id == actor.device_id).scalar_subquery()
    rows = session.scalars(
        select_newest_first(actor)
        .where(~Notification.is_silent, Notification.created_at >= signed_in_at)
        .limit(MAX_ALERT_COUNT)
    ).all()
    return Page(items=[build_item(row, actor.locale) for row in reversed(rows) if not row.read_at])


def count_unread(session: Session, actor: Actor) -> UnreadCount:
    query = select(func.count()).where(
        Notification.user_id == actor.user_id, Notification.read_at.is_(None)
    )
    return UnreadCount(count=session.scalars(query).one())


def mark_read(session: Session, actor: Actor, request: ReadRequest, now: datetime) -> UnreadCount:
    statement = update(Notification).where(
        Notification.user_id == actor.user_id, Notification.read_at.is_(None)
    )
    if request.id:
        statement = statement.where(Notification.id == request.id)
    if request.question_id:
        statement = statement.where(Notification.question_id == request.question_id)
    session.execute(statement.values(read_at=now))
    return count_unread(session, actor)


def get_preferences(session: Session, actor: Actor) -> NotificationPreferences:
    kinds = session.scalars(
        select(MutedNotificationKind.kind)
        .where(MutedNotificationKind.user_id == actor.user_id)
        .order_by(MutedNotificationKind.kind)
    )
    return NotificationPreferences(muted_kinds=list(kinds))


def set_preference(
    session: Session, actor: Actor, kind: NotificationKind, is_muted: bool
) -> NotificationPreferences:
    key = {"user_id": actor.user_id, "kind": kind}
    session.execute(
        build_insert(session, MutedNotificationKind).values(key).on_conflict_do_nothing()
        if is_muted
        else delete(MutedNotificationKind).filter_by(**key)
    )
    return get_preferences(session, actor)


def save_push_token(session: Session, actor: Actor, token: str) -> None:
    """A token belongs to the newest sign-in, so a shared phone alerts only its current user."""
    lock_key(session, f"push-token:{token}")
    session.execute(
        delete(PushRegistration).where(
            or_(PushRegistration.token == token, PushRegistration.device_id == actor.device_id)
        )
    )
    session.add(PushRegistration(device_id=actor.device_id, token=token))


def delete_old_notifications(session: Session, now: datetime) -> None:
    session.execute(delete(Notification).where(Notification.created_at < now - RETENTION_PERIOD))

from collections.abc import Collection
from datetime import datetime

from sqlalchemy import Boolean, bindparam, exists
from sqlalchemy.orm import Session

from mudarraj.core.database import build_insert
from mudarraj.notifications.messages import Message
from mudarraj.notifications.models import MutedNotificationKind, Notification


def create_notifications(
    session: Session,
    user_ids: Collection[str],
    message: Message,
    now: datetime,
    silent_user_ids: Collection[str] = (),
) -> None:
    """Store `message` for each user. Delivery starts after the caller's transaction commits."""
    if not user_ids:
        return
    is_muted = exists().where(
        MutedNotificationKind.user_id == bindparam("recipient_id"),
        MutedNotificationKind.kind == message.kind,
    )
    values = {
        "kind": message.kind,
        "title_ar": message.title.ar,
        "title_en": message.title.en,
        "body_ar": message.body.ar,
        "body_en": message.body.en,
        "link": message.link,
        "sender_id": message.sender_id,
        "question_id": message.question_id,
        "idempotency_key": message.idempotency_key,
        "created_at": now,
    }
    session.flush()
    session.connection().execute(
        build_insert(session, Notification)
        .values(is_silent=bindparam("is_silenced", type_=Boolean) | is_muted)
        .on_conflict_do_nothing(),
        [
            {
                **values,
                "user_id": user_id,
                "recipient_id": user_id,
                "is_silenced": user_id in silent_user_ids,
            }
            for user_id in sorted(user_ids)
        ],
    )

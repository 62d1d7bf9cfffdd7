from datetime import datetime
from typing import Annotated, Literal

from pydantic import Field

from mudarraj.core.schemas import Id, Schema, limit_text
from mudarraj.notifications.models import NotificationKind


class NotificationItem(Schema):
    id: str
    kind: NotificationKind
    title: str
    body: str
    link: str
    question_id: str | None
    is_silent: bool
    is_read: bool
    created_at: datetime


class UnreadCount(Schema):
    count: int


class ReadRequest(Schema):
    """Selects notifications by either field. Without one, it selects all of them."""

    id: Id | None = None
    question_id: Id | None = None


class NotificationPreferences(Schema):
    muted_kinds: list[NotificationKind]


class NotificationPreference(Schema):
    is_muted: bool


class PushToken(Schema):
    token: Annotated[str, limit_text(512)]


class SocketAuthentication(Schema):
    access_token: Annotated[str, Field(max_length=1024)]


class SocketMessage(Schema):
    type: Literal["ready", "notification"]
    notification: NotificationItem | None = None

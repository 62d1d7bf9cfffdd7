from datetime import datetime
from typing import Literal

from sqlalchemy import BigInteger, ForeignKey, Index, String, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from mudarraj.core.models import Base, PrimaryKey

NotificationKind = Literal[
    "reply", "new_question", "new_lecture", "booking_change", "booking_reminder"
]


class Notification(Base):
    """Holds its text in both languages, so the list follows a change of the user's locale."""

    __tablename__ = "notifications"
    __table_args__ = (
        Index(None, "user_id", "created_at", "id"),
        UniqueConstraint("user_id", "idempotency_key"),
    )

    id: Mapped[PrimaryKey]
    user_id: Mapped[str] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    kind: Mapped[NotificationKind] = mapped_column(String)
    title_ar: Mapped[str]
    title_en: Mapped[str]
    body_ar: Mapped[str]
    body_en: Mapped[str]
    link: Mapped[str]
    """A path in the app, such as /questions/{id}."""
    sender_id: Mapped[str | None] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
    """The user whom the text names or quotes. Their erasure deletes the row."""
    question_id: Mapped[str | None] = mapped_column(index=True)
    idempotency_key: Mapped[str | None]
    is_silent: Mapped[bool]
    """A silent notification is listed and updates open screens, but raises no alert."""
    batch_number: Mapped[int | None] = mapped_column(BigInteger, index=True)
    """Null until `outbox.publish_batch` finds the committed row."""
    created_at: Mapped[datetime] = mapped_column(index=True)
    read_at: Mapped[datetime | None]


class NotificationBatchCounter(Base):
    """One row. Its lock makes batches commit in the order of their numbers."""

    __tablename__ = "notification_batch_counter"

    id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    value: Mapped[int] = mapped_column(BigInteger)


class MutedNotificationKind(Base):
    __tablename__ = "muted_notification_kinds"

    user_id: Mapped[str] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    kind: Mapped[NotificationKind] = mapped_column(String, primary_key=True)


class PushRegistration(Base):
    """Where a push gateway finds a user's tokens. Revoking the device deletes the row."""

    __tablename__ = "push_registrations"

    device_id: Mapped[str] = mapped_column(
        ForeignKey("devices.id", ondelete="CASCADE"), primary_key=True
    )
    token: Mapped[str] = mapped_column(unique=True)

from datetime import datetime
from typing import Literal

from sqlalchemy import ForeignKey, Index, String, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from mudarraj.catalogue.models import StaffRole
from mudarraj.core.models import Base, PrimaryKey

QuestionStatus = Literal["open", "answered", "closed"]


class Upload(Base):
    """An image. Its file is at `images.get_image_path`."""

    __tablename__ = "uploads"

    id: Mapped[PrimaryKey]
    user_id: Mapped[str] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    width: Mapped[int]
    height: Mapped[int]
    created_at: Mapped[datetime]


class Question(Base):
    __tablename__ = "questions"
    __table_args__ = (
        Index(None, "course_id", "created_at", "id"),
        Index(None, "course_id", "status", "created_at", "id"),
        Index(None, "lecture_id", "course_id", "created_at", "id"),
        Index(None, "author_id", "course_id", "created_at", "id"),
    )

    id: Mapped[PrimaryKey]
    course_id: Mapped[str] = mapped_column(ForeignKey("courses.id", ondelete="CASCADE"))
    lecture_id: Mapped[str | None] = mapped_column(ForeignKey("lectures.id", ondelete="SET NULL"))
    position_sec: Mapped[int | None]
    author_id: Mapped[str] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    body: Mapped[str]
    upload_id: Mapped[str | None] = mapped_column(
        ForeignKey("uploads.id", ondelete="SET NULL"), unique=True
    )
    status: Mapped[QuestionStatus] = mapped_column(String, default="open")
    reply_count: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[datetime]


class Reply(Base):
    __tablename__ = "replies"
    __table_args__ = (UniqueConstraint("question_id", "order"),)

    id: Mapped[PrimaryKey]
    question_id: Mapped[str] = mapped_column(ForeignKey("questions.id", ondelete="CASCADE"))
    order: Mapped[int]
    author_id: Mapped[str | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    """Null after a staff member's erasure. A student's replies are deleted with the question."""
    staff_role: Mapped[StaffRole | None] = mapped_column(String)
    """The author's role in the course when they replied."""
    body: Mapped[str]
    created_at: Mapped[datetime]

from datetime import datetime

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from mudarraj.core.models import Base


class LectureProgress(Base):
    __tablename__ = "lecture_progress"
    # Clusters a user's rows in the primary key's B-tree, so a write updates one page.
    __table_args__ = ({"sqlite_with_rowid": False},)

    user_id: Mapped[str] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    lecture_id: Mapped[str] = mapped_column(
        ForeignKey("lectures.id", ondelete="CASCADE"), primary_key=True
    )
    position_sec: Mapped[int]
    watched_sec: Mapped[int]
    completed: Mapped[bool]
    updated_at: Mapped[datetime]
    received_at: Mapped[datetime]
    """When a report last arrived. An offline report's `updated_at` can be days earlier."""

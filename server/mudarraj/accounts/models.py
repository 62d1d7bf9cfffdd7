from datetime import datetime
from typing import Literal

from sqlalchemy import ForeignKey, String
from sqlalchemy.orm import Mapped, mapped_column

from mudarraj.core.models import Base, PrimaryKey
from mudarraj.core.schemas import Locale

Role = Literal["student", "staff", "therapist"]

# With backups kept for at most 14 days, no copy of a user outlives the 30-day limit.
ERASURE_DELAY_DAYS = 14


class User(Base):
    __tablename__ = "users"

    id: Mapped[PrimaryKey]
    email: Mapped[str] = mapped_column(unique=True)
    role: Mapped[Role] = mapped_column(String, default="student")
    display_name: Mapped[str | None]
    locale: Mapped[Locale] = mapped_column(String)
    university_id: Mapped[str | None] = mapped_column(
        ForeignKey("universities.id", ondelete="SET NULL")
    )
    major_id: Mapped[str | None] = mapped_column(ForeignKey("majors.id", ondelete="SET NULL"))
    deletion_requested_at: Mapped[datetime | None] = mapped_column(index=True)
    created_at: Mapped[datetime]

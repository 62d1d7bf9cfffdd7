from datetime import datetime
from typing import Literal

from sqlalchemy import ForeignKey, Index, String
from sqlalchemy.orm import Mapped, mapped_column

from mudarraj.core.models import Base, PrimaryKey

CodePurpose = Literal["app", "backoffice"]


class SignInCode(Base):
    __tablename__ = "sign_in_codes"
    __table_args__ = (
        Index(None, "email", "created_at"),
        Index(None, "client_address", "created_at"),
    )

    id: Mapped[PrimaryKey]
    email: Mapped[str]
    purpose: Mapped[CodePurpose] = mapped_column(String)
    client_address: Mapped[str]
    code_hash: Mapped[str]
    attempt_count: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[datetime]
    used_at: Mapped[datetime | None]


class Device(Base):
    """One sign-in. Deleting the row revokes its access and refresh tokens."""

    __tablename__ = "devices"

    id: Mapped[PrimaryKey]
    user_id: Mapped[str] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    name: Mapped[str]
    refresh_generation: Mapped[int] = mapped_column(default=0)
    """The newest refresh token generation that the device has presented."""
    created_at: Mapped[datetime]
    last_used_at: Mapped[datetime] = mapped_column(index=True)

from datetime import datetime

from sqlalchemy import JSON, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from mudarraj.core.models import Base, PrimaryKey


class Administrator(Base):
    """A back-office account, unrelated to any app account with the same address."""

    __tablename__ = "administrators"

    id: Mapped[PrimaryKey]
    email: Mapped[str] = mapped_column(unique=True)
    is_active: Mapped[bool] = mapped_column(default=True)
    """The row outlives the access, so that the audit log keeps its authors."""
    created_at: Mapped[datetime]


class AdministratorSession(Base):
    __tablename__ = "administrator_sessions"

    id: Mapped[PrimaryKey]
    administrator_id: Mapped[str] = mapped_column(ForeignKey("administrators.id"), index=True)
    expires_at: Mapped[datetime]


class AuditEntry(Base):
    __tablename__ = "audit_entries"

    id: Mapped[int] = mapped_column(primary_key=True)
    administrator_id: Mapped[str | None] = mapped_column(ForeignKey("administrators.id"))
    """Null for a change made on the command line."""
    action: Mapped[str]
    kind: Mapped[str]
    reference: Mapped[str]
    """A code, an amount or an administrator's address. Never a user's name or address."""
    user_id: Mapped[str | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    changed_fields: Mapped[list[str]] = mapped_column(JSON)
    """Names only, because the values can identify a user."""
    created_at: Mapped[datetime]

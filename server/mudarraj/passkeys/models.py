from datetime import datetime

from sqlalchemy import BigInteger, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from mudarraj.core.models import Base, PrimaryKey


class Passkey(Base):
    __tablename__ = "passkeys"

    id: Mapped[PrimaryKey]
    user_id: Mapped[str] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    name: Mapped[str]
    credential_id: Mapped[bytes] = mapped_column(unique=True)
    public_key: Mapped[bytes]
    sign_count: Mapped[int] = mapped_column(BigInteger)
    created_at: Mapped[datetime]
    last_used_at: Mapped[datetime | None]


class UsedChallenge(Base):
    """Refuses a replay, which the sign count cannot: synced passkeys always report 0."""

    __tablename__ = "used_passkey_challenges"

    challenge: Mapped[bytes] = mapped_column(primary_key=True)
    used_at: Mapped[datetime]

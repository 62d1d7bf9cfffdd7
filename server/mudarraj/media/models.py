from datetime import datetime
from typing import Literal

from sqlalchemy import JSON, BigInteger, ForeignKey, String
from sqlalchemy.orm import Mapped, mapped_column

from mudarraj.core.models import Base, PrimaryKey

EncodingStatus = Literal["queued", "running", "succeeded", "failed"]


class MediaAsset(Base):
    """One encoded video. Its files are in the media directory, under its id."""

    __tablename__ = "media_assets"

    id: Mapped[PrimaryKey]
    retired_at: Mapped[datetime | None] = mapped_column(index=True)
    """When no lecture used it any more. Its files remain until their signed URLs expire."""


class DownloadFile(Base):
    __tablename__ = "download_files"

    media_id: Mapped[str] = mapped_column(
        ForeignKey("media_assets.id", ondelete="CASCADE"), primary_key=True
    )
    quality: Mapped[str] = mapped_column(primary_key=True)
    key: Mapped[bytes]
    size_bytes: Mapped[int] = mapped_column(BigInteger)
    sha256: Mapped[str]


class DownloadLicence(Base):
    __tablename__ = "download_licences"

    user_id: Mapped[str] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    lecture_id: Mapped[str] = mapped_column(
        ForeignKey("lectures.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    expires_at: Mapped[datetime] = mapped_column(index=True)


class EncodingJob(Base):
    """The latest upload for a lecture. A new upload supersedes it."""

    __tablename__ = "encoding_jobs"

    lecture_id: Mapped[str] = mapped_column(
        ForeignKey("lectures.id", ondelete="CASCADE"), primary_key=True
    )
    upload_id: Mapped[str]
    file_name: Mapped[str]
    """The name on the administrator's computer, for display only."""
    status: Mapped[EncodingStatus] = mapped_column(String, index=True)
    error_code: Mapped[str | None]
    error_parameters: Mapped[dict[str, object]] = mapped_column(JSON)
    """The values in the back office's message for `error_code`."""
    attempt_count: Mapped[int]
    claim_id: Mapped[str | None]
    """Identifies the running attempt, and becomes the media id when that attempt succeeds."""
    lease_expires_at: Mapped[datetime | None]
    created_at: Mapped[datetime]

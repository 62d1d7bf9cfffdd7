"""The life of an encoded video: attached to a lecture, retired, then deleted."""

from collections.abc import Sequence
from datetime import datetime

from sqlalchemy import delete, select, update
from sqlalchemy.orm import Session

from mudarraj.catalogue.models import Lecture
from mudarraj.catalogue.service import attach_media
from mudarraj.media.models import DownloadFile, MediaAsset
from mudarraj.media.packaging import MediaPackage
from mudarraj.media.renditions import DownloadQuality
from mudarraj.media.tokens import URL_LIFETIME


def create_asset(session: Session, media_id: str, package: MediaPackage) -> None:
    session.add(MediaAsset(id=media_id))
    session.flush()
    session.add_all(
        DownloadFile(
            media_id=media_id,
            quality=quality.value,
            key=file.key,
            size_bytes=file.size_bytes,
            sha256=file.sha256,
        )
        for quality, file in package.downloads.items()
    )


def attach_package(lecture: Lecture, media_id: str, package: MediaPackage) -> None:
    attach_media(
        lecture,
        media_id=media_id,
        duration_sec=package.duration_sec,
        size_sd_bytes=package.downloads[DownloadQuality.SD].size_bytes,
        size_hd_bytes=package.downloads[DownloadQuality.HD].size_bytes,
        size_audio_bytes=package.downloads[DownloadQuality.AUDIO].size_bytes,
    )


def list_unused_asset_ids(session: Session) -> Sequence[str]:
    """Return the assets that no lecture uses and that are not retired yet."""
    return session.scalars(
        select(MediaAsset.id)
        .where(MediaAsset.retired_at.is_(None))
        .except_(select(Lecture.media_id))
    ).all()


def retire_asset(session: Session, media_id: str, now: datetime) -> None:
    session.execute(update(MediaAsset).where(MediaAsset.id == media_id).values(retired_at=now))


def list_deletable_asset_ids(session: Session, now: datetime) -> Sequence[str]:
    return session.scalars(
        select(MediaAsset.id).where(MediaAsset.retired_at <= now - URL_LIFETIME)
    ).all()


def delete_asset(session: Session, media_id: str) -> None:
    session.execute(delete(MediaAsset).where(MediaAsset.id == media_id))

"""The life of an encoded video: attached to a lecture, retired, then deleted."""

from collections.abc import Collection, Sequence
from datetime import datetime

from sqlalchemy import delete, exists, select, update
from sqlalchemy.orm import Session

from mudarraj.catalogue.models import Course, Lecture
from mudarraj.catalogue.service import attach_media
from mudarraj.enrolments.models import Enrolment
from mudarraj.media.models import DownloadFile, MediaAsset
from mudarraj.media.packaging import MediaPackage
from mudarraj.media.renditions import DownloadQuality
from mudarraj.media.tokens import URL_LIFETIME
from mudarraj.notifications.messages import Text, build_new_lecture_message
from mudarraj.notifications.sending import create_notifications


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


def publish_media(
    session: Session, lecture_id: str, media_id: str, package: MediaPackage, now: datetime
) -> None:
    """Give a lecture its first video and notify its students, or replace its video."""
    lecture = session.get_one(Lecture, lecture_id, with_for_update=True)
    previous_media_id = lecture.media_id
    create_asset(session, media_id, package)
    attach_package(lecture, media_id, package)
    if previous_media_id is None:
        _notify_students(session, lecture, now)
    else:
        retire_assets(session, [previous_media_id], now)


def _notify_students(session: Session, lecture: Lecture, now: datetime) -> None:
    course = session.get_one(Course, lecture.course_id)
    student_ids = session.scalars(select(Enrolment.user_id).where(Enrolment.course_id == course.id))
    message = build_new_lecture_message(
        course.id,
        Text(course.title_ar, course.title_en),
        lecture.id,
        Text(lecture.title_ar, lecture.title_en),
    )
    create_notifications(session, student_ids.all(), message, now)


def retire_assets(session: Session, media_ids: Collection[str], now: datetime) -> None:
    """Start the wait before deletion, except for an asset that a lecture still uses.

    Call after deleting a lecture or replacing its video: no job searches for unused assets.
    """
    session.flush()
    is_used = exists().where(Lecture.media_id == MediaAsset.id)
    session.execute(
        update(MediaAsset).where(MediaAsset.id.in_(media_ids), ~is_used).values(retired_at=now)
    )


def list_deletable_asset_ids(session: Session, now: datetime) -> Sequence[str]:
    return session.scalars(
        select(MediaAsset.id).where(MediaAsset.retired_at <= now - URL_LIFETIME)
    ).all()


def delete_asset(session: Session, media_id: str) -> None:
    session.execute(delete(MediaAsset).where(MediaAsset.id == media_id))

"""Download licences. The enrolment decides entitlement, so an expired licence can be renewed."""

from base64 import b64encode
from collections.abc import Collection, Sequence
from datetime import datetime, timedelta

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from mudarraj.accounts.actor import Actor
from mudarraj.catalogue.models import Lecture
from mudarraj.core.database import build_insert
from mudarraj.enrolments.access import build_access_condition
from mudarraj.media.models import DownloadFile, DownloadLicence
from mudarraj.media.playback import authorize_playback
from mudarraj.media.renditions import DownloadQuality, get_download_name
from mudarraj.media.schemas import Licence, Renewal, SavedLecture
from mudarraj.media.tokens import UrlSigner

LICENCE_LIFETIME = timedelta(days=30)


def issue_licence(
    session: Session, actor: Actor, lecture_id: str, quality: DownloadQuality, signer: UrlSigner
) -> Licence:
    media_id = authorize_playback(session, actor, lecture_id, signer.now)
    file = session.get_one(DownloadFile, (media_id, quality.value))
    expires_at = signer.now + LICENCE_LIFETIME
    _save_licences(session, actor.user_id, [lecture_id], expires_at)
    file_url = signer.sign_url(media_id, get_download_name(quality))
    return Licence(
        lecture_id=lecture_id,
        media_id=media_id,
        quality=quality,
        url=file_url.url,
        url_expires_at=file_url.expires_at,
        key=b64encode(file.key).decode(),
        size_bytes=file.size_bytes,
        sha256=file.sha256,
        expires_at=expires_at,
    )


def renew_licences(
    session: Session, actor: Actor, saved_lectures: Sequence[SavedLecture], now: datetime
) -> list[Renewal]:
    rows = session.execute(
        select(Lecture.id, Lecture.media_id).where(
            Lecture.id.in_([saved.lecture_id for saved in saved_lectures]),
            build_access_condition(actor.user_id, Lecture.course_id),
        )
    )
    current_media_ids = {row.id: row.media_id for row in rows}
    expires_at = now + LICENCE_LIFETIME
    renewals = [
        _decide_renewal(saved, current_media_ids.get(saved.lecture_id), expires_at)
        for saved in saved_lectures
    ]
    renewed_ids = {renewal.lecture_id for renewal in renewals if renewal.status == "renewed"}
    _save_licences(session, actor.user_id, renewed_ids, expires_at)
    return renewals


def revoke_licences(session: Session, user_id: str, course_id: str) -> None:
    """Call with `delete_enrolment`. A device drops its saved copies at its next renewal."""
    lecture_ids = select(Lecture.id).where(Lecture.course_id == course_id)
    session.execute(
        delete(DownloadLicence).where(
            DownloadLicence.user_id == user_id, DownloadLicence.lecture_id.in_(lecture_ids)
        )
    )


def delete_expired_licences(session: Session, now: datetime) -> None:
    session.execute(delete(DownloadLicence).where(DownloadLicence.expires_at <= now))


def _decide_renewal(saved: SavedLecture, media_id: str | None, expires_at: datetime) -> Renewal:
    if media_id is None:
        return Renewal(lecture_id=saved.lecture_id, status="not_entitled")
    if media_id != saved.media_id:
        return Renewal(lecture_id=saved.lecture_id, status="replaced", media_id=media_id)
    return Renewal(
        lecture_id=saved.lecture_id, status="renewed", media_id=media_id, expires_at=expires_at
    )


def _save_licences(
    session: Session, user_id: str, lecture_ids: Collection[str], expires_at: datetime
) -> None:
    if not lecture_ids:
        return
    statement = build_insert(session, DownloadLicence).on_conflict_do_update(
        index_elements=["user_id", "lecture_id"], set_={"expires_at": expires_at}
    )
    # One order for every transaction prevents deadlocks on PostgreSQL.
    rows = [
        {"user_id": user_id, "lecture_id": lecture_id, "expires_at": expires_at}
        for lecture_id in sorted(lecture_ids)
    ]
    session.execute(statement, rows)

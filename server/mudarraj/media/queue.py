"""The encoding queue. A worker holds a job under a lease, which lapses if its process dies."""

from collections.abc import Set
from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import select, update
from sqlalchemy.orm import Session

from mudarraj.core.database import build_insert
from mudarraj.core.models import generate_id
from mudarraj.media.assets import publish_media
from mudarraj.media.ffmpeg import EncodingError
from mudarraj.media.models import EncodingJob
from mudarraj.media.packaging import MediaPackage

LEASE_DURATION = timedelta(minutes=2)


@dataclass(frozen=True)
class Claim:
    id: str
    lecture_id: str
    upload_id: str
    attempt_count: int
    previous_claim_id: str | None


def enqueue_video(
    session: Session, lecture_id: str, upload_id: str, file_name: str, now: datetime
) -> None:
    """`upload_id` is the name of the video's file in the incoming directory."""
    values: dict[str, object] = {
        "upload_id": upload_id,
        "file_name": file_name,
        "status": "queued",
        "error_code": None,
        "error_parameters": {},
        "attempt_count": 0,
        "claim_id": None,
        "lease_expires_at": None,
        "created_at": now,
    }
    session.execute(
        build_insert(session, EncodingJob)
        .values(lecture_id=lecture_id, **values)
        .on_conflict_do_update(index_elements=["lecture_id"], set_=values)
    )


def claim_next_job(session: Session, now: datetime) -> Claim | None:
    is_abandoned = (EncodingJob.status == "running") & (EncodingJob.lease_expires_at <= now)
    job = session.scalar(
        select(EncodingJob)
        .where((EncodingJob.status == "queued") | is_abandoned)
        .order_by(EncodingJob.created_at)
        .limit(1)
        .with_for_update(skip_locked=True)
    )
    if job is None:
        return None
    claim = Claim(generate_id(), job.lecture_id, job.upload_id, job.attempt_count + 1, job.claim_id)
    job.status = "running"
    job.claim_id = claim.id
    job.attempt_count = claim.attempt_count
    job.lease_expires_at = now + LEASE_DURATION
    return claim


def extend_lease(session: Session, claim: Claim, now: datetime) -> None:
    _update_claimed_job(session, claim, lease_expires_at=now + LEASE_DURATION)


def complete_job(session: Session, claim: Claim, package: MediaPackage, now: datetime) -> bool:
    """Publish the result. Return False if the job was superseded, deleted or claimed again."""
    is_held = _update_claimed_job(session, claim, status="succeeded")
    if is_held:
        publish_media(session, claim.lecture_id, claim.id, package, now)
    return is_held


def fail_job(session: Session, claim: Claim, error: EncodingError) -> bool:
    return _update_claimed_job(
        session, claim, status="failed", error_code=error.code, error_parameters=error.parameters
    )


def list_pending_upload_ids(session: Session) -> Set[str]:
    is_pending = EncodingJob.status.in_(["queued", "running"])
    return set(session.scalars(select(EncodingJob.upload_id).where(is_pending)))


def _update_claimed_job(session: Session, claim: Claim, **values: object) -> bool:
    lecture_id = session.scalar(
        update(EncodingJob)
        .where(EncodingJob.lecture_id == claim.lecture_id, EncodingJob.claim_id == claim.id)
        .values(values)
        .returning(EncodingJob.lecture_id)
    )
    return lecture_id is not None

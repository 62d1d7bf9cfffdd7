from collections.abc import Sequence
from datetime import datetime, timedelta

from sqlalchemy import delete, exists, func, select
from sqlalchemy.orm import Session

from mudarraj.accounts.actor import Actor
from mudarraj.auth.models import Device
from mudarraj.core.database import lock_key
from mudarraj.core.errors import InvalidInputError, NotFoundError, RateLimitError
from mudarraj.core.images import EncodedImage
from mudarraj.enrolments.access import build_access_condition
from mudarraj.questions.models import Question, Upload
from mudarraj.questions.schemas import UploadSummary

MAX_UPLOAD_BYTES = 5 * 1024 * 1024
MAX_UNUSED_COUNT = 20
UNUSED_LIFETIME = timedelta(hours=1)

IS_UNUSED = ~exists().where(Question.upload_id == Upload.id)


def check_upload_quota(session: Session, actor: Actor) -> None:
    query = select(func.count()).where(Upload.user_id == actor.user_id, IS_UNUSED)
    if session.scalars(query).one() >= MAX_UNUSED_COUNT:
        raise RateLimitError("rate_limited", f"the user has {MAX_UNUSED_COUNT} unused uploads")


def create_upload(
    session: Session, actor: Actor, image: EncodedImage, now: datetime
) -> UploadSummary:
    lock_key(session, f"uploads:{actor.user_id}")
    check_upload_quota(session, actor)
    upload = Upload(user_id=actor.user_id, width=image.width, height=image.height, created_at=now)
    session.add(upload)
    session.flush()
    return UploadSummary.model_validate(upload)


def require_unused_upload(session: Session, actor: Actor, upload_id: str) -> None:
    query = select(Upload.id).where(
        Upload.id == upload_id, Upload.user_id == actor.user_id, IS_UNUSED
    )
    if session.scalar(query) is None:
        raise InvalidInputError(
            "upload_not_found", f"upload {upload_id!r} does not exist or is already used"
        )


def require_image_access(session: Session, upload_id: str, device_id: str) -> None:
    query = (
        select(Question.id)
        .join(Device, Device.id == device_id)
        .where(
            Question.upload_id == upload_id,
            build_access_condition(Device.user_id, Question.course_id),
        )
    )
    if session.scalar(query) is None:
        raise NotFoundError("image_not_found", f"image {upload_id!r} does not exist")


def list_unused_ids(session: Session, now: datetime) -> Sequence[str]:
    is_expired = Upload.created_at <= now - UNUSED_LIFETIME
    return session.scalars(select(Upload.id).where(is_expired, IS_UNUSED)).all()


def delete_if_unused(session: Session, upload_id: str) -> None:
    session.execute(delete(Upload).where(Upload.id == upload_id, IS_UNUSED))


def list_upload_ids(session: Session) -> set[str]:
    return set(session.scalars(select(Upload.id)))

"""Encodes a local file for a lecture at once, without the queue."""

from pathlib import Path

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from mudarraj.catalogue.models import Lecture
from mudarraj.core.context import Context
from mudarraj.core.errors import NotFoundError
from mudarraj.core.models import generate_id
from mudarraj.media.assets import publish_media
from mudarraj.media.models import EncodingJob
from mudarraj.media.packaging import MediaPackage
from mudarraj.media.storage import delete_media_files, store_video


def get_lecture_by_code(session: Session, code: str) -> Lecture:
    lecture = session.scalar(select(Lecture).where(Lecture.code == code))
    if lecture is None:
        raise NotFoundError("lecture_not_found", f"No lecture has the code {code!r}.")
    return lecture


def ingest_video(context: Context, lecture_id: str, source_path: Path) -> MediaPackage:
    media_id = generate_id()
    package = store_video(context.settings, source_path, media_id)

    def supersede_upload(session: Session) -> None:
        session.execute(delete(EncodingJob).where(EncodingJob.lecture_id == lecture_id))
        publish_media(session, lecture_id, media_id, package, context.clock.now())

    try:
        context.database.write(supersede_upload)
    except Exception:
        delete_media_files(context.settings, media_id)
        raise
    return package

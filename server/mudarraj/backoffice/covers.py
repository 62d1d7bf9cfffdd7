from typing import BinaryIO

from sqlalchemy.orm import Session

from mudarraj.backoffice.audit import Editor, record_change
from mudarraj.catalogue.covers import get_cover_path
from mudarraj.catalogue.models import Course
from mudarraj.core.context import Context
from mudarraj.core.images import reencode_image
from mudarraj.core.models import generate_id
from mudarraj.core.settings import StorageSettings

MAX_COVER_SIZE = 10 * 1024**2


def store_cover(settings: StorageSettings, source: BinaryIO) -> str:
    """Return a new id for each image, because clients cache a cover's URL as immutable."""
    image, cover_id = reencode_image(source), generate_id()
    settings.cover_directory.mkdir(parents=True, exist_ok=True)
    get_cover_path(settings, cover_id).write_bytes(image.content)
    return cover_id


def delete_cover_file(settings: StorageSettings, cover_id: str | None) -> None:
    if cover_id:
        get_cover_path(settings, cover_id).unlink(missing_ok=True)


def replace_cover(
    context: Context, editor: Editor, course_id: str, source: BinaryIO | None
) -> None:
    """Set the course's cover from `source`, or remove it."""
    cover_id = store_cover(context.settings, source) if source else None
    unused_cover_id = cover_id
    try:
        unused_cover_id = context.database.write(swap_cover, editor, course_id, cover_id)
    finally:
        delete_cover_file(context.settings, unused_cover_id)


def swap_cover(
    session: Session, editor: Editor, course_id: str, cover_id: str | None
) -> str | None:
    course = session.get_one(Course, course_id, with_for_update=True)
    previous_cover_id, course.cover_id = course.cover_id, cover_id
    record_change(session, editor, "updated", "course", course.code, changed_fields=["cover"])
    return previous_cover_id

"""Receives a lecture's video. An interrupted upload continues from the bytes that arrived."""

import hashlib
from collections.abc import AsyncIterator
from dataclasses import dataclass

import anyio
from pydantic import BaseModel, Field, ValidationError
from sqlalchemy.orm import Session
from starlette.exceptions import HTTPException
from starlette.requests import Request

from mudarraj.backoffice.audit import Editor, record_change
from mudarraj.backoffice.records import Lecture
from mudarraj.backoffice.values import MAX_NAME_LENGTH, InvalidValueError
from mudarraj.backoffice.web import get_context, run_change
from mudarraj.core.models import generate_id
from mudarraj.media.queue import enqueue_video
from mudarraj.media.storage import get_incoming_directory

MAX_VIDEO_SIZE = 20 * 1024**3


class UploadQuery(BaseModel):
    """`name`, `size` and `modified` identify the file. The request's body starts at `offset`."""

    name: str
    size: int = Field(ge=0, le=MAX_VIDEO_SIZE)
    modified: int
    offset: int = Field(default=0, ge=0)


@dataclass(frozen=True)
class Upload:
    lecture: Lecture
    query: UploadQuery
    partial_path: anyio.Path


def parse_upload(request: Request, lecture: Lecture) -> Upload:
    try:
        query = UploadQuery.model_validate(dict(request.query_params))
    except ValidationError:
        raise HTTPException(400) from None
    fingerprint = f"{lecture.id}/{query.size}/{query.modified}/{query.name}"
    file_name = f"{hashlib.sha256(fingerprint.encode()).hexdigest()}.partial"
    directory = get_incoming_directory(get_context(request).settings)
    return Upload(lecture, query, anyio.Path(directory, file_name))


async def get_received_size(upload: Upload) -> int:
    path = upload.partial_path
    return (await path.stat()).st_size if await path.exists() else 0


async def receive_video(request: Request, upload: Upload) -> None:
    """Stream the request's body to disk, and queue the completed file."""
    if upload.query.size == 0:
        raise InvalidValueError("file_empty")
    if upload.query.offset > await get_received_size(upload):
        raise InvalidValueError("upload_mismatch")
    try:
        await _write_chunks(upload, request.stream())
    except (OSError, InvalidValueError):
        # The partial file would keep a full disk full, or is not the declared file.
        await upload.partial_path.unlink(missing_ok=True)
        raise
    path = await upload.partial_path.rename(upload.partial_path.with_name(generate_id()))
    try:
        await run_change(request, _queue_video, upload, path.name)
    except Exception:
        await path.rename(upload.partial_path)
        raise


async def _write_chunks(upload: Upload, chunks: AsyncIterator[bytes]) -> None:
    await upload.partial_path.parent.mkdir(parents=True, exist_ok=True)
    await upload.partial_path.touch()
    # Not appending: the interrupted request may still be writing the same bytes.
    async with await upload.partial_path.open("r+b") as file:
        position = await file.seek(upload.query.offset)
        async for chunk in chunks:
            position += await file.write(chunk)
            if position > upload.query.size:
                break
    if position != upload.query.size:
        raise InvalidValueError("upload_mismatch")


def _queue_video(session: Session, editor: Editor, upload: Upload, upload_id: str) -> None:
    lecture, file_name = upload.lecture, upload.query.name[:MAX_NAME_LENGTH]
    enqueue_video(session, lecture.id, upload_id, file_name, editor.now)
    record_change(session, editor, "updated", "lecture", lecture.code, changed_fields=["video"])

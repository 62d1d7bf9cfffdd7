"""Serves the files of a media directory, without touching the database."""

import re

from fastapi import Response
from fastapi.responses import FileResponse

from mudarraj.core.errors import NotFoundError
from mudarraj.core.settings import Settings

FILE_NAME_PATTERN = re.compile(r"[a-z0-9-]{1,32}(\.m3u8|\.mp4|\.m4s|\.enc)")
CONTENT_TYPES = {
    ".m3u8": "application/vnd.apple.mpegurl",
    ".mp4": "video/mp4",
    ".m4s": "video/mp4",
    ".enc": "application/octet-stream",
}
# Keeps lectures out of HTTP caches, and spares Chromium a revalidation of each partial entry.
HEADERS = {"Cache-Control": "no-store"}


class MediaFileResponse(FileResponse):
    chunk_size = 256 * 1024


def build_file_response(
    settings: Settings, media_id: str, file_name: str, accepts_gzip: bool
) -> Response:
    path = settings.media_directory / media_id / file_name
    if not FILE_NAME_PATTERN.fullmatch(file_name) or not path.is_file():
        raise NotFoundError("media_not_found", f"media {media_id!r} has no such file")
    content_type = CONTENT_TYPES[path.suffix]

    if path.suffix == ".m3u8":
        headers = HEADERS | {"Vary": "Accept-Encoding"}
        if accepts_gzip:
            path = path.with_name(f"{file_name}.gz")
            headers["Content-Encoding"] = "gzip"
        return Response(path.read_bytes(), media_type=content_type, headers=headers)

    if settings.media_accel_prefix:
        location = f"{settings.media_accel_prefix.rstrip('/')}/{media_id}/{file_name}"
        return Response(media_type=content_type, headers=HEADERS | {"X-Accel-Redirect": location})
    return MediaFileResponse(path, media_type=content_type, headers=HEADERS)

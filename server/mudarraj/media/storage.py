"""Where media files are: `incoming/` holds uploads and unfinished output, `media/` the rest."""

import shutil
from collections.abc import Set
from contextlib import suppress
from datetime import datetime, timedelta
from pathlib import Path

from mudarraj.core.settings import StorageSettings
from mudarraj.media.packaging import MediaPackage, package_video

# Longer than ffmpeg's timeout, so that the output of a running encode is never stale.
INCOMING_LIFETIME = timedelta(days=2)


def get_incoming_directory(settings: StorageSettings) -> Path:
    return settings.data_directory / "incoming"


def store_video(settings: StorageSettings, source_path: Path, media_id: str) -> MediaPackage:
    """Encode `source_path`. Its media directory appears only when it is complete."""
    output_directory = get_incoming_directory(settings) / media_id
    package = package_video(source_path, output_directory)
    settings.media_directory.mkdir(exist_ok=True)
    shutil.move(output_directory, settings.media_directory / media_id)
    return package


def delete_media_files(settings: StorageSettings, media_id: str) -> None:
    _delete_path(settings.media_directory / media_id)


def delete_incoming_files(settings: StorageSettings, name: str) -> None:
    _delete_path(get_incoming_directory(settings) / name)


def delete_stale_incoming_files(
    settings: StorageSettings, pending_names: Set[str], now: datetime
) -> None:
    """Delete what aborted uploads, superseded jobs and killed encodes left."""
    cutoff = (now - INCOMING_LIFETIME).timestamp()
    for path in get_incoming_directory(settings).glob("*"):
        with suppress(FileNotFoundError):
            if path.name not in pending_names and path.stat().st_mtime < cutoff:
                _delete_path(path)


def _delete_path(path: Path) -> None:
    # Every server process runs the clean-up job, so another one may delete it first.
    with suppress(FileNotFoundError):
        if path.is_dir():
            shutil.rmtree(path)
        else:
            path.unlink()

from pathlib import Path

from mudarraj.core.settings import StorageSettings


def get_cover_path(settings: StorageSettings, cover_id: str) -> Path:
    return settings.cover_directory / f"{cover_id}.jpg"

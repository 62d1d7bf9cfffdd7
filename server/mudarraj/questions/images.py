"""The files of question images."""

from pathlib import Path

from mudarraj.core.settings import StorageSettings


def get_image_directory(settings: StorageSettings) -> Path:
    return settings.upload_directory / "questions"


def get_image_path(settings: StorageSettings, upload_id: str) -> Path:
    return get_image_directory(settings) / f"{upload_id}.jpg"


def write_image(settings: StorageSettings, upload_id: str, content: bytes) -> None:
    get_image_directory(settings).mkdir(parents=True, exist_ok=True)
    get_image_path(settings, upload_id).write_bytes(content)

from datetime import datetime
from typing import Annotated, Literal

from pydantic import Field

from mudarraj.core.schemas import Id, Schema
from mudarraj.media.renditions import DownloadQuality

MAX_RENEWAL_COUNT = 500


class MediaUrl(Schema):
    url: str
    expires_at: datetime


class LicenceRequest(Schema):
    quality: DownloadQuality


class Licence(Schema):
    lecture_id: str
    media_id: str
    quality: DownloadQuality
    url: str
    url_expires_at: datetime
    key: Annotated[str, Field(description="The AES-256 key, in base64.")]
    size_bytes: int
    sha256: Annotated[str, Field(description="The digest of the encrypted file, in hexadecimal.")]
    expires_at: datetime


class SavedLecture(Schema):
    lecture_id: Id
    media_id: Id


class RenewalBatch(Schema):
    items: Annotated[list[SavedLecture], Field(max_length=MAX_RENEWAL_COUNT)]


class Renewal(Schema):
    lecture_id: str
    status: Literal["renewed", "not_entitled", "replaced"]
    media_id: str | None = None
    expires_at: datetime | None = None


class RenewalBatchResult(Schema):
    items: list[Renewal]

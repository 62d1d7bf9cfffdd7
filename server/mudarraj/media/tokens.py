"""Signed media URLs. The token is a path segment, so relative URIs in a playlist inherit it."""

from base64 import urlsafe_b64encode
from dataclasses import dataclass
from datetime import datetime, timedelta

from cryptography.hazmat.primitives import constant_time, hashes, hmac
from pydantic import SecretStr

from mudarraj.core.errors import ForbiddenError
from mudarraj.core.keys import derive_key
from mudarraj.media.schemas import MediaUrl

URL_LIFETIME = timedelta(hours=1)


@dataclass(frozen=True)
class UrlSigner:
    secret_key: SecretStr
    base_url: str
    now: datetime

    def sign_url(self, media_id: str, file_name: str) -> MediaUrl:
        expires_at = (self.now + URL_LIFETIME).replace(microsecond=0)
        payload = f"{media_id}.{expires_at.timestamp():.0f}"
        token = f"{payload}.{_sign_payload(self.secret_key, payload)}"
        return MediaUrl(url=f"{self.base_url}media/{token}/{file_name}", expires_at=expires_at)


def verify_media_token(secret_key: SecretStr, token: str, now: datetime) -> str:
    """Return the media id in `token`, or raise ForbiddenError."""
    payload, _, signature = token.rpartition(".")
    if not constant_time.bytes_eq(signature.encode(), _sign_payload(secret_key, payload).encode()):
        raise ForbiddenError("media_token_invalid", "the media token has an invalid signature")
    media_id, _, expiry_timestamp = payload.rpartition(".")
    if now.timestamp() >= int(expiry_timestamp):
        raise ForbiddenError("media_token_expired", "the media token has expired")
    return media_id


def _sign_payload(secret_key: SecretStr, payload: str) -> str:
    signer = hmac.HMAC(derive_key(secret_key, "media-url"), hashes.SHA256())
    signer.update(payload.encode())
    return urlsafe_b64encode(signer.finalize()).rstrip(b"=").decode()

"""Signed image URLs. A token names its device, so it stops working when access ends."""

from dataclasses import dataclass
from datetime import datetime
from functools import cache

from itsdangerous import BadData, URLSafeSerializer
from pydantic import SecretStr

from mudarraj.core.errors import ForbiddenError
from mudarraj.core.keys import derive_key

# A URL stays the same for one period, so a refreshed thread does not load its image again.
RENEWAL_PERIOD_SEC = 30 * 60


@cache
def load_serializer(secret_key: SecretStr) -> URLSafeSerializer:
    return URLSafeSerializer(derive_key(secret_key, "question-image-url"))


@dataclass(frozen=True)
class ImageUrlSigner:
    secret_key: SecretStr
    base_url: str
    device_id: str
    now: datetime

    def sign_url(self, upload_id: str) -> str:
        expiry_timestamp = (
            int(self.now.timestamp()) // RENEWAL_PERIOD_SEC + 2
        ) * RENEWAL_PERIOD_SEC
        token = load_serializer(self.secret_key).dumps(
            [upload_id, self.device_id, expiry_timestamp]
        )
        return f"{self.base_url}question-images/{token}"


def verify_image_token(secret_key: SecretStr, token: str, now: datetime) -> tuple[str, str]:
    """Return the (upload id, device id) in `token`, or raise ForbiddenError."""
    try:
        upload_id, device_id, expiry_timestamp = load_serializer(secret_key).loads(token)
    except BadData:
        raise ForbiddenError("image_token_invalid", "the image token is invalid") from None
    if now.timestamp() >= expiry_timestamp:
        raise ForbiddenError("image_token_expired", "the image token has expired")
    return upload_id, device_id

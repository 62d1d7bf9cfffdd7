from dataclasses import dataclass
from datetime import datetime, timedelta
from functools import cache, lru_cache
from typing import Literal

import jwt
from pydantic import SecretStr

from mudarraj.auth.schemas import TokenPair
from mudarraj.core.errors import UnauthorizedError
from mudarraj.core.keys import derive_key

ALGORITHM = "HS256"
ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)
REFRESH_TOKEN_LIFETIME = timedelta(days=180)
VERIFIED_TOKEN_CACHE_SIZE = 16_384

TokenKind = Literal["access", "refresh"]


@dataclass(frozen=True, slots=True)
class TokenClaims:
    device_id: str
    generation: int


@cache
def load_signing_key(secret_key: SecretStr, kind: TokenKind) -> jwt.Key:
    return jwt.Key.from_secret(derive_key(secret_key, f"{kind}-token"), ALGORITHM)


def issue_tokens(secret_key: SecretStr, claims: TokenClaims, now: datetime) -> TokenPair:
    def encode_token(kind: TokenKind, lifetime: timedelta) -> str:
        payload = {"sub": claims.device_id, "gen": claims.generation, "exp": now + lifetime}
        return jwt.encode(payload, load_signing_key(secret_key, kind), ALGORITHM)

    return TokenPair(
        access_token=encode_token("access", ACCESS_TOKEN_LIFETIME),
        refresh_token=encode_token("refresh", REFRESH_TOKEN_LIFETIME),
    )


@lru_cache(maxsize=VERIFIED_TOKEN_CACHE_SIZE)
def verify_signature(secret_key: SecretStr, kind: TokenKind, token: str) -> tuple[TokenClaims, int]:
    """Return the claims and the expiry timestamp. A viewer sends one token about 60 times."""
    try:
        # PyJWT would compare `exp` with the system time instead of the injected clock.
        payload = jwt.decode(
            token, load_signing_key(secret_key, kind), [ALGORITHM], options={"verify_exp": False}
        )
    except jwt.InvalidTokenError:
        raise UnauthorizedError("token_invalid", f"the {kind} token is invalid") from None
    return TokenClaims(device_id=payload["sub"], generation=payload["gen"]), payload["exp"]


def decode_token(secret_key: SecretStr, kind: TokenKind, token: str, now: datetime) -> TokenClaims:
    claims, expiry_timestamp = verify_signature(secret_key, kind, token)
    if expiry_timestamp <= now.timestamp():
        raise UnauthorizedError("token_expired", f"the {kind} token has expired")
    return claims

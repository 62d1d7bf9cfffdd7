from datetime import datetime

from pydantic import SecretStr
from sqlalchemy.orm import Session

from mudarraj.accounts.service import get_or_create_user
from mudarraj.auth import codes, devices
from mudarraj.auth.schemas import SignInResponse, TokenPair, VerifyRequest
from mudarraj.auth.tokens import TokenClaims, decode_token, issue_tokens
from mudarraj.core.context import Context


async def sign_in_with_code(context: Context, request: VerifyRequest) -> SignInResponse:
    await codes.verify_code(context, request.email, "app", request.code)
    return await context.database.run_write(
        sign_in_user, context.settings.secret_key, request, context.clock.now()
    )


def sign_in_user(
    session: Session, secret_key: SecretStr, request: VerifyRequest, now: datetime
) -> SignInResponse:
    user = get_or_create_user(session, request.email, request.locale, now)
    return devices.sign_in_device(session, secret_key, user, request.device_name, now)


async def refresh_tokens(context: Context, refresh_token: str) -> TokenPair:
    secret_key, now = context.settings.secret_key, context.clock.now()
    claims = decode_token(secret_key, "refresh", refresh_token, now)
    # Raised after the transaction, so that a revocation for token reuse is committed.
    if not await context.database.run_write(devices.accept_refresh_token, claims, now):
        raise devices.DeviceRevokedError
    return issue_tokens(secret_key, TokenClaims(claims.device_id, claims.generation + 1), now)

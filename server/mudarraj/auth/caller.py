from collections.abc import Callable
from dataclasses import dataclass
from datetime import datetime
from typing import Annotated, Concatenate, ParamSpec, TypeVar

from fastapi import Depends, Request
from fastapi.openapi.models import HTTPBearer
from fastapi.security.base import SecurityBase
from sqlalchemy.orm import Session

from mudarraj.accounts.actor import Actor
from mudarraj.auth.devices import load_actor
from mudarraj.auth.tokens import decode_token, verify_signature
from mudarraj.core.context import Context, get_context
from mudarraj.core.errors import UnauthorizedError

Parameters = ParamSpec("Parameters")
Result = TypeVar("Result")
ActorOperation = Callable[Concatenate[Session, Actor, Parameters], Result]


@dataclass(frozen=True, slots=True)
class Caller:
    """A request with a valid access token.

    Its `run_*` methods check that its device is not revoked, in the operation's own
    transaction, so every authenticated handler calls one of them before any other work.
    """

    context: Context
    device_id: str
    now: datetime

    async def run_read(
        self,
        operation: ActorOperation[Parameters, Result],
        *args: Parameters.args,
        **kwargs: Parameters.kwargs,
    ) -> Result:
        return await self.context.database.run_read(
            lambda session: operation(session, load_actor(session, self.device_id), *args, **kwargs)
        )

    async def run_slow_read(
        self,
        operation: ActorOperation[Parameters, Result],
        *args: Parameters.args,
        **kwargs: Parameters.kwargs,
    ) -> Result:
        return await self.context.database.run_slow_read(
            lambda session: operation(session, load_actor(session, self.device_id), *args, **kwargs)
        )

    async def run_write(
        self,
        operation: ActorOperation[Parameters, Result],
        *args: Parameters.args,
        **kwargs: Parameters.kwargs,
    ) -> Result:
        return await self.context.database.run_write(
            lambda session: operation(session, load_actor(session, self.device_id), *args, **kwargs)
        )


def authenticate_token(context: Context, access_token: str) -> Caller:
    now = context.clock.now()
    claims = decode_token(context.settings.secret_key, "access", access_token, now)
    return Caller(context, claims.device_id, now)


def get_bearer_token(request: Request) -> str:
    scheme, _, token = request.headers.get("authorization", "").partition(" ")
    if scheme.lower() != "bearer":
        raise UnauthorizedError("token_missing", "the Authorization header has no bearer token")
    return token


class BearerAuthentication(SecurityBase):
    """The security scheme and the dependency in one, because each nested dependency costs CPU."""

    model = HTTPBearer(bearerFormat="JWT")
    scheme_name = "AccessToken"

    async def __call__(self, request: Request) -> Caller:
        return authenticate_token(await get_context(request), get_bearer_token(request))


class SignOutAuthentication(BearerAuthentication):
    """Accepts an expired token, which is all that the app keeps after an offline sign-out."""

    async def __call__(self, request: Request) -> Caller:
        context, token = await get_context(request), get_bearer_token(request)
        claims, _expiry = verify_signature(context.settings.secret_key, "access", token)
        return Caller(context, claims.device_id, context.clock.now())


CallerDependency = Annotated[Caller, Depends(BearerAuthentication())]
SignOutCallerDependency = Annotated[Caller, Depends(SignOutAuthentication())]

from collections.abc import Awaitable, Callable, Mapping
from dataclasses import dataclass
from datetime import timedelta
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection

from mudarraj.core.clock import Clock
from mudarraj.core.database import Database
from mudarraj.core.mailer import Mailer
from mudarraj.core.payment_gateway import PaymentGateway
from mudarraj.core.push_gateway import PushGateway
from mudarraj.core.settings import Settings


@dataclass(frozen=True)
class Context:
    """The settings and everything that reaches outside the process. An entry point builds it."""

    settings: Settings
    database: Database
    clock: Clock
    mailer: Mailer
    push_gateway: PushGateway | None
    payment_gateways: Mapping[str, PaymentGateway]
    """Gateways by payment method name."""


@dataclass(frozen=True)
class Job:
    """Periodic work. It is idempotent, because every server process runs it."""

    run: Callable[[Context], Awaitable[object]]
    interval: timedelta


async def get_context(connection: HTTPConnection) -> Context:
    context: Context = connection.app.state.context
    return context


ContextDependency = Annotated[Context, Depends(get_context)]


def get_client_address(connection: HTTPConnection) -> str:
    return connection.client.host if connection.client else ""

import logging
from collections.abc import Awaitable, Callable
from typing import TypeVar

import anyio

from mudarraj.core.clock import Clock
from mudarraj.core.context import Context
from mudarraj.core.database import Database
from mudarraj.core.payment_gateway import GatewayError, PaymentGateway
from mudarraj.core.settings import Settings
from mudarraj.payments.voucher_gateway import VoucherGateway

logger = logging.getLogger(__name__)

# Below the app's request timeout of 15 s.
GATEWAY_TIMEOUT_SEC = 10

Result = TypeVar("Result")


def create_payment_gateways(
    settings: Settings, database: Database, clock: Clock
) -> dict[str, PaymentGateway]:
    return {"voucher": VoucherGateway(settings.secret_key, database, clock)}


async def call_gateway(
    context: Context, method: str, operation: Callable[[PaymentGateway], Awaitable[Result]]
) -> Result:
    """Run `operation` under a timeout. Raises `GatewayError` when its outcome is unknown."""
    try:
        if method not in context.payment_gateways:
            raise GatewayError("the gateway is not configured")
        with anyio.fail_after(GATEWAY_TIMEOUT_SEC):
            return await operation(context.payment_gateways[method])
    except (GatewayError, TimeoutError) as error:
        logger.warning("payment gateway %r failed: %r", method, error)
        raise GatewayError(f"payment gateway {method!r} did not answer") from error

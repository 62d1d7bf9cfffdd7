"""Gateway calls, each between two transactions.

A payment is committed as pending first, so after a crash or a timeout the gateway is asked again.
"""

from contextlib import suppress
from datetime import timedelta

from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import Session

from mudarraj.checkout.fulfilment import apply_result
from mudarraj.core.context import Context
from mudarraj.core.errors import UnavailableError
from mudarraj.core.logs import log_and_continue
from mudarraj.core.payment_gateway import ChargeRequest, ChargeResult, GatewayError
from mudarraj.payments.gateways import call_gateway
from mudarraj.payments.models import Payment
from mudarraj.payments.refunds import send_refunds

# Well above the gateway timeout, so that no charge request can still be in flight.
UNRECEIVED_CHARGE_TIMEOUT = timedelta(minutes=1)


def list_pending_payments(session: Session, *conditions: ColumnElement[bool]) -> list[Payment]:
    return list(session.scalars(select(Payment).where(Payment.status == "pending", *conditions)))


async def record_result(context: Context, payment: Payment, result: ChargeResult) -> None:
    if result.status == "pending":
        return
    meeting_base_url, now = context.settings.meeting_base_url, context.clock.now()
    await context.database.run_write(apply_result, payment.id, result, meeting_base_url, now)
    await send_refunds(context, Payment.id == payment.id)


async def charge_payment(context: Context, payment: Payment, token: str) -> None:
    assert payment.user_id
    request = ChargeRequest(
        payment.id, payment.user_id, payment.amount_minor, payment.currency, token
    )
    try:
        result = await call_gateway(
            context, payment.method, lambda gateway: gateway.create_charge(request)
        )
    except GatewayError as error:
        raise UnavailableError("payment_outcome_unknown", str(error)) from error
    await record_result(context, payment, result)


async def settle_payment(context: Context, payment: Payment) -> None:
    is_overdue = context.clock.now() - payment.created_at >= UNRECEIVED_CHARGE_TIMEOUT
    result = await call_gateway(
        context, payment.method, lambda gateway: gateway.find_charge(payment.id)
    )
    if result:
        await record_result(context, payment, result)
    elif is_overdue:
        await record_result(context, payment, ChargeResult("failed", "charge_not_received"))


async def settle_payments(context: Context, *conditions: ColumnElement[bool]) -> None:
    """Ask the gateways about the pending payments that match `conditions`."""
    for payment in await context.database.run_read(list_pending_payments, *conditions):
        with log_and_continue("settling a payment"), suppress(GatewayError):
            await settle_payment(context, payment)

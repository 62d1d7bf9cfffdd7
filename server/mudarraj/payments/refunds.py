from contextlib import suppress

from sqlalchemy import ColumnElement, select, update
from sqlalchemy.orm import Session

from mudarraj.core.context import Context
from mudarraj.core.logs import log_and_continue
from mudarraj.core.payment_gateway import GatewayError
from mudarraj.payments.gateways import call_gateway
from mudarraj.payments.models import Payment


def list_owed_refunds(session: Session, *conditions: ColumnElement[bool]) -> list[Payment]:
    is_owed = (Payment.status == "succeeded") & Payment.refund_requested_at.is_not(None)
    return list(session.scalars(select(Payment).where(is_owed, *conditions)))


def mark_refunded(session: Session, payment_id: str) -> None:
    session.execute(update(Payment).where(Payment.id == payment_id).values(status="refunded"))


async def send_refund(context: Context, payment: Payment) -> None:
    await call_gateway(context, payment.method, lambda gateway: gateway.refund_charge(payment.id))
    await context.database.run_write(mark_refunded, payment.id)


async def send_refunds(context: Context, *conditions: ColumnElement[bool]) -> None:
    """Pay the owed refunds that match `conditions`. One that fails stays owed."""
    for payment in await context.database.run_read(list_owed_refunds, *conditions):
        with log_and_continue("sending a refund"), suppress(GatewayError):
            await send_refund(context, payment)

from fastapi import APIRouter
from sqlalchemy import ColumnElement

from mudarraj.auth.caller import Caller, CallerDependency
from mudarraj.checkout.orders import get_or_create_payment
from mudarraj.checkout.schemas import PaymentRequest
from mudarraj.checkout.settlement import charge_payment, settle_payments
from mudarraj.core.schemas import Id
from mudarraj.payments.models import Payment
from mudarraj.payments.schemas import PaymentDetail
from mudarraj.payments.service import get_own_payment

router = APIRouter(tags=["checkout"])


async def get_current_payment(caller: Caller, condition: ColumnElement[bool]) -> PaymentDetail:
    payment = await caller.run_read(get_own_payment, condition)
    if payment.status != "pending":
        return payment
    await settle_payments(caller.context, Payment.id == payment.id)
    return await caller.run_read(get_own_payment, condition)


@router.post("/payments")
async def create_payment(body: PaymentRequest, caller: CallerDependency) -> PaymentDetail:
    methods = caller.context.payment_gateways
    payment = await caller.run_write(get_or_create_payment, body, methods, caller.now)
    if payment.idempotency_key != body.idempotency_key:
        return await get_current_payment(caller, Payment.id == payment.id)
    if payment.status == "pending":
        await charge_payment(caller.context, payment, body.token)
    return await caller.run_read(get_own_payment, Payment.id == payment.id)


@router.get("/payments/{id}")
async def get_payment(id: Id, caller: CallerDependency) -> PaymentDetail:
    return await get_current_payment(caller, Payment.id == id)


@router.get("/payments/by-key/{key}")
async def get_payment_by_key(key: Id, caller: CallerDependency) -> PaymentDetail:
    return await get_current_payment(caller, Payment.idempotency_key == key)

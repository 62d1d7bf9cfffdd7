from datetime import datetime, timedelta

from pydantic import SecretStr
from sqlalchemy import func, select, update
from sqlalchemy.orm import Session

from mudarraj.core.clock import Clock
from mudarraj.core.database import Database, lock_key
from mudarraj.core.payment_gateway import ChargeRequest, ChargeResult
from mudarraj.payments.models import Payment, Voucher, VoucherCharge
from mudarraj.payments.vouchers import hash_code

MAX_INVALID_CODE_COUNT = 5
ATTEMPT_WINDOW = timedelta(hours=1)


class VoucherGateway:
    """Pays from the balance of a prepaid voucher. The token is the voucher's code."""

    def __init__(self, secret_key: SecretStr, database: Database, clock: Clock) -> None:
        self._secret_key = secret_key
        self._database = database
        self._clock = clock

    async def create_charge(self, request: ChargeRequest) -> ChargeResult:
        code_hash = hash_code(self._secret_key, request.token)
        return await self._database.run_write(charge_voucher, request, code_hash, self._clock.now())

    async def find_charge(self, payment_id: str) -> ChargeResult | None:
        return await self._database.run_read(find_result, payment_id)

    async def refund_charge(self, payment_id: str) -> None:
        await self._database.run_write(restore_balance, payment_id)


def build_result(charge: VoucherCharge) -> ChargeResult:
    return ChargeResult("failed" if charge.failure_code else "succeeded", charge.failure_code)


def find_result(session: Session, payment_id: str) -> ChargeResult | None:
    charge = session.get(VoucherCharge, payment_id)
    return None if charge is None else build_result(charge)


def count_invalid_codes(session: Session, user_id: str, now: datetime) -> int:
    return session.scalars(
        select(func.count())
        .select_from(Payment)
        .join(VoucherCharge)
        .where(
            Payment.user_id == user_id,
            VoucherCharge.failure_code == "voucher_invalid",
            VoucherCharge.created_at > now - ATTEMPT_WINDOW,
        )
    ).one()


def debit_balance(session: Session, voucher_id: str, amount_minor: int) -> bool:
    """Return whether the balance covered the amount. The condition settles concurrent debits."""
    debited_id = session.scalar(
        update(Voucher)
        .where(Voucher.id == voucher_id, Voucher.balance_minor >= amount_minor)
        .values(balance_minor=Voucher.balance_minor - amount_minor)
        .returning(Voucher.id)
    )
    return debited_id is not None


def charge_voucher(
    session: Session, request: ChargeRequest, code_hash: str, now: datetime
) -> ChargeResult:
    lock_key(session, f"voucher-charges:{request.user_id}")
    if result := find_result(session, request.payment_id):
        return result
    charge = VoucherCharge(
        payment_id=request.payment_id, amount_minor=request.amount_minor, created_at=now
    )
    voucher = session.scalar(select(Voucher).where(Voucher.code_hash == code_hash))
    if count_invalid_codes(session, request.user_id, now) >= MAX_INVALID_CODE_COUNT:
        charge.failure_code = "voucher_attempts_exceeded"
    elif voucher is None:
        charge.failure_code = "voucher_invalid"
    elif voucher.currency != request.currency:
        charge.failure_code = "voucher_currency_mismatch"
    elif debit_balance(session, voucher.id, request.amount_minor):
        charge.voucher_id = voucher.id
    else:
        charge.failure_code = "voucher_balance_insufficient"
    session.add(charge)
    return build_result(charge)


def restore_balance(session: Session, payment_id: str) -> None:
    charge = session.get_one(VoucherCharge, payment_id, with_for_update=True)
    if charge.is_refunded:
        return
    charge.is_refunded = True
    session.execute(
        update(Voucher)
        .where(Voucher.id == charge.voucher_id)
        .values(balance_minor=Voucher.balance_minor + charge.amount_minor)
    )

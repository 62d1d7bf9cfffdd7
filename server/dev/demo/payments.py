from sqlalchemy.orm import Session

from mudarraj.core.context import Context
from mudarraj.payments.vouchers import build_voucher

VOUCHERS = [
    ("DEMO-2027-0000-0500", 500_000, "JOD"),
    ("DEMO-2027-0000-0005", 5_000, "JOD"),
    ("DEMO-2027-0000-0SAR", 50_000, "SAR"),
]


def load_payments(session: Session, context: Context) -> None:
    session.add_all(
        build_voucher(context.settings.secret_key, code, amount, currency, context.clock.now())
        for code, amount, currency in VOUCHERS
    )

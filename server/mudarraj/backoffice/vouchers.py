from pydantic import SecretStr
from sqlalchemy.orm import Session

from mudarraj.backoffice.audit import Editor, record_change
from mudarraj.backoffice.prices import format_price
from mudarraj.payments.vouchers import issue_vouchers


def issue_audited_vouchers(
    session: Session,
    editor: Editor,
    secret_key: SecretStr,
    amount_minor: int,
    currency: str,
    count: int,
) -> list[str]:
    codes = issue_vouchers(session, secret_key, amount_minor, currency, count, editor.now)
    reference = f"{count} × {format_price(amount_minor, currency)}"
    record_change(session, editor, "created", "voucher", reference)
    return codes

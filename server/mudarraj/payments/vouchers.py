import hmac
import secrets
from datetime import datetime

from pydantic import SecretStr
from sqlalchemy.orm import Session

from mudarraj.core.errors import InvalidInputError
from mudarraj.core.keys import derive_key
from mudarraj.core.schemas import MAX_INTEGER
from mudarraj.core.text import normalize_digits
from mudarraj.payments.models import Voucher
from mudarraj.payments.money import check_currency

# Crockford's Base32 omits I, L and O, which readers confuse with 1 and 0.
CODE_ALPHABET = "0123456789ABCDEFGHJKMNPQRSTVWXYZ"
CONFUSABLE_TABLE = str.maketrans("ILO", "110")
GROUP_COUNT = 4
GROUP_LENGTH = 4
MAX_VOUCHER_COUNT = 10_000


def generate_code() -> str:
    return "-".join(
        "".join(secrets.choice(CODE_ALPHABET) for _ in range(GROUP_LENGTH))
        for _ in range(GROUP_COUNT)
    )


def hash_code(secret_key: SecretStr, code: str) -> str:
    """Return a keyed hash that ignores case, digit script, spaces and punctuation."""
    characters = filter(str.isalnum, normalize_digits(code).upper().translate(CONFUSABLE_TABLE))
    key = derive_key(secret_key, "voucher")
    return hmac.new(key, "".join(characters).encode(), "sha256").hexdigest()


def build_voucher(
    secret_key: SecretStr, code: str, amount_minor: int, currency: str, now: datetime
) -> Voucher:
    return Voucher(
        code_hash=hash_code(secret_key, code),
        code_suffix=code[-GROUP_LENGTH:],
        amount_minor=amount_minor,
        balance_minor=amount_minor,
        currency=currency,
        created_at=now,
    )


def issue_vouchers(
    session: Session,
    secret_key: SecretStr,
    amount_minor: int,
    currency: str,
    count: int,
    now: datetime,
) -> list[str]:
    """Return the codes of `count` new vouchers. They cannot be read again."""
    check_currency(currency)
    if not 1 <= amount_minor <= MAX_INTEGER:
        raise InvalidInputError(
            "amount_invalid", f"amount_minor {amount_minor} is outside 1 to {MAX_INTEGER}"
        )
    if not 1 <= count <= MAX_VOUCHER_COUNT:
        raise InvalidInputError(
            "voucher_count_invalid", f"count {count} is outside 1 to {MAX_VOUCHER_COUNT}"
        )
    codes = [generate_code() for _ in range(count)]
    session.add_all(build_voucher(secret_key, code, amount_minor, currency, now) for code in codes)
    return codes

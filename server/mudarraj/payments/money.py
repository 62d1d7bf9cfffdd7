"""Amounts in ISO 4217 minor units. CLDR, and so Babel and Intl, differ for IQD among others."""

import re
from decimal import Decimal
from typing import Annotated

from babel.numbers import is_currency
from pydantic import AfterValidator

from mudarraj.core.errors import InvalidInputError
from mudarraj.core.schemas import MAX_INTEGER
from mudarraj.core.text import normalize_digits

THREE_DECIMAL_CURRENCIES = {"BHD", "IQD", "JOD", "KWD", "LYD", "OMR", "TND"}
ZERO_DECIMAL_CURRENCIES = {
    *("BIF", "CLP", "DJF", "GNF", "ISK", "JPY", "KMF", "KRW"),
    *("PYG", "RWF", "UGX", "VND", "VUV", "XAF", "XOF", "XPF"),
}
DECIMAL_SEPARATOR_TABLE = str.maketrans(",٫", "..")
# A comma before three digits can be a thousands separator, so it is refused.
AMOUNT_PATTERN = re.compile(r"[0-9]{1,10}([.٫][0-9]{1,10}|,[0-9]{1,2})?")


def check_currency(currency: str) -> str:
    if not is_currency(currency):
        raise InvalidInputError("currency_invalid", "currency is not an ISO 4217 code")
    return currency


Currency = Annotated[str, AfterValidator(check_currency)]


def get_decimal_count(currency: str) -> int:
    if currency in THREE_DECIMAL_CURRENCIES:
        return 3
    return 0 if currency in ZERO_DECIMAL_CURRENCIES else 2


def format_amount(amount_minor: int, currency: str) -> str:
    return str(Decimal(amount_minor).scaleb(-get_decimal_count(currency)))


def parse_amount(text: str, currency: str) -> int:
    """Convert major units, in any digits and with a decimal point or comma, to minor units."""
    decimal_count = get_decimal_count(check_currency(currency))
    number = normalize_digits(text).strip()
    if AMOUNT_PATTERN.fullmatch(number):
        amount_minor = Decimal(number.translate(DECIMAL_SEPARATOR_TABLE)).scaleb(decimal_count)
        if amount_minor == int(amount_minor) and amount_minor <= MAX_INTEGER:
            return int(amount_minor)
    raise InvalidInputError(
        "amount_invalid",
        f"amount {text!r} is not a number from 0 to {format_amount(MAX_INTEGER, currency)} "
        f"with at most {decimal_count} decimals and no thousands separator",
    )

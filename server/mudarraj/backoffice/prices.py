"""Reads prices without guessing: 12,500 is twelve and a half in Amman, but not in Baghdad."""

import re
from decimal import Decimal
from typing import Literal

from mudarraj.backoffice.values import InvalidValueError, normalize_token
from mudarraj.core.errors import InvalidInputError
from mudarraj.payments.money import check_currency, format_amount, get_decimal_count, parse_amount

DecimalSeparator = Literal["point", "comma"]

NO_CURRENCY = "XXX"
"""ISO 4217's code for no currency, stored for a free course that names none."""

AMBIGUOUS_PATTERN = re.compile(r"[1-9][0-9]{0,2}[.,][0-9]{3}")
SCIENTIFIC_PATTERN = re.compile(r"[0-9](\.[0-9]+)?[eE][+-][0-9]{2}")
NUMBER_PATTERNS: dict[DecimalSeparator, re.Pattern[str]] = {
    "point": re.compile(r"(\d+|[1-9]\d{0,2}(?:[, ٬]\d{3})+)(?:[.٫](\d+))?", re.ASCII),
    "comma": re.compile(r"(\d+|[1-9]\d{0,2}(?:[. ٬]\d{3})+)(?:[,٫](\d+))?", re.ASCII),
}


def parse_currency(text: str) -> str:
    try:
        return check_currency(normalize_token(text).upper())
    except InvalidInputError:
        raise InvalidValueError("currency_unknown", value=text) from None


def parse_price(text: str, currency: str, separator: DecimalSeparator | None = None) -> int:
    """Return minor units. Without `separator`, refuse a number that has two readings."""
    number = normalize_token(text)
    if SCIENTIFIC_PATTERN.fullmatch(number):
        number, separator = f"{Decimal(number):f}", "point"
    if separator is None and AMBIGUOUS_PATTERN.fullmatch(number):
        whole, fraction = re.split("[.,]", number)
        decimal = format_unambiguously(f"{whole}.{fraction}")
        raise InvalidValueError(
            "price_ambiguous", value=text, decimal=decimal, integer=whole + fraction
        )
    patterns = [NUMBER_PATTERNS[separator]] if separator else NUMBER_PATTERNS.values()
    match = next(filter(None, (pattern.fullmatch(number) for pattern in patterns)), None)
    plain_number = f"{re.sub('[^0-9]', '', match[1])}.{match[2] or 0}" if match else ""
    try:
        return parse_amount(plain_number, currency)
    except InvalidInputError:
        decimals = get_decimal_count(currency)
        raise InvalidValueError("price_invalid", value=text, decimals=decimals) from None


def format_unambiguously(number: str) -> str:
    shortest = number.rstrip("0").removesuffix(".") if "." in number else number
    return f"{shortest}0" if AMBIGUOUS_PATTERN.fullmatch(shortest) else shortest


def format_price_input(amount_minor: int, currency: str) -> str:
    """Return text that `parse_price` reads as `amount_minor`."""
    return format_unambiguously(format_amount(amount_minor, currency))


def format_price(amount_minor: int, currency: str) -> str:
    return f"{format_amount(amount_minor, currency)} {currency}"

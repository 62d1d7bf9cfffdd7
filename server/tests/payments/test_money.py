import pytest

from mudarraj.core.errors import InvalidInputError
from mudarraj.payments.money import format_amount, parse_amount


@pytest.mark.parametrize(
    ("currency", "expected"),
    [("JOD", "12.500"), ("IQD", "12.500"), ("SAR", "125.00"), ("JPY", "12500")],
)
def test_format_amount_uses_iso_4217_minor_units(currency, expected):
    assert format_amount(12_500, currency) == expected


@pytest.mark.parametrize("text", ["12.5", "12.500", "12,5", "١٢٫٥", " ۱۲.۵ "])
def test_parse_amount_accepts_any_digits_and_decimal_separator(text):
    assert parse_amount(text, "JOD") == 12_500


@pytest.mark.parametrize("text", ["", "-1", "1.2345", "1e3", "NaN", "1,000.5", "9999999"])
def test_parse_amount_refuses_text_that_is_not_a_storable_amount(text):
    with pytest.raises(InvalidInputError, match="amount"):
        parse_amount(text, "JOD")


def test_parse_amount_refuses_an_unknown_currency():
    with pytest.raises(InvalidInputError, match="ISO 4217"):
        parse_amount("1", "JD")


@pytest.mark.parametrize("currency", ["IQD", "SAR"])
def test_parse_amount_does_not_read_a_thousands_separator_as_decimal(currency):
    with pytest.raises(InvalidInputError, match="thousands separator"):
        parse_amount("25,000", currency)

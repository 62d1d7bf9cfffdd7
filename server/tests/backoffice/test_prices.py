import pytest
from hypothesis import given
from hypothesis import strategies as st

from mudarraj.backoffice.prices import format_price_input, parse_price
from mudarraj.backoffice.values import InvalidValueError
from mudarraj.core.schemas import MAX_INTEGER


@pytest.mark.parametrize(
    ("text", "currency", "separator", "expected_minor"),
    [
        ("12.5", "JOD", None, 12_500),
        ("12,5", "JOD", None, 12_500),
        ("١٢٫٥٠٠", "JOD", None, 12_500),
        ("١٢٬٥٠٠", "IQD", None, 12_500_000),
        ("1.25E+01", "JOD", None, 12_500),
        ("0,500", "JOD", None, 500),
        ("1,250.50", "EGP", None, 125_050),
        ("1.250,50", "EGP", None, 125_050),
        ("1\u202f250,50", "EGP", None, 125_050),
        ("12.500", "JOD", "point", 12_500),
        ("12,500", "JOD", "comma", 12_500),
        ("12,500", "IQD", "point", 12_500_000),
        ("12.500", "IQD", "comma", 12_500_000),
    ],
)
def test_price_with_one_reading_is_parsed(text, currency, separator, expected_minor):
    assert parse_price(text, currency, separator) == expected_minor


@pytest.mark.parametrize("text", ["12,500", "12.500", "١٢,٥٠٠"])
@pytest.mark.parametrize("currency", ["JOD", "SAR"])
def test_price_with_two_readings_is_refused(text, currency):
    with pytest.raises(InvalidValueError, match="price_ambiguous"):
        parse_price(text, currency)


@pytest.mark.parametrize(
    ("text", "separator"),
    [
        ("12,5", "point"),
        ("-5", None),
        ("1e3", None),
        ("0.125", None),
        ("99999999999", None),
        ("1२", None),
    ],
)
def test_invalid_price_is_refused(text, separator):
    with pytest.raises(InvalidValueError, match="price_invalid"):
        parse_price(text, "SAR", separator)


@given(
    st.integers(0, 999_999) | st.integers(0, MAX_INTEGER), st.sampled_from(["JOD", "SAR", "JPY"])
)
def test_price_in_a_form_reads_back_unchanged(amount_minor, currency):
    assert parse_price(format_price_input(amount_minor, currency), currency) == amount_minor

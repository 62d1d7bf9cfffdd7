"""Parsers for typed values. Forms and imports share them, so both accept the same input."""

import re
import unicodedata
from collections.abc import Mapping
from typing import TypeVar, get_args

from pydantic import TypeAdapter, ValidationError

from mudarraj.catalogue.models import Subject
from mudarraj.core.errors import InvalidInputError
from mudarraj.core.schemas import Email
from mudarraj.core.text import normalize_digits, normalize_search_text

Choice = TypeVar("Choice")

MAX_NAME_LENGTH = 200
MAX_DESCRIPTION_LENGTH = 5000
MAX_EXCERPT_LENGTH = 200
MAX_POSITIVE_INTEGER = 10_000
CODE_PATTERN = re.compile(r"\w[\w .-]{0,63}")
# A zero fraction is what a spreadsheet writes for a whole number in a decimal format.
INTEGER_PATTERN = re.compile(r"([0-9]{1,5})([.,٫]0{1,2})?")
# Control characters, and what remains of Arabic text that was saved in a Western encoding.
GARBLED_PATTERN = re.compile(r"[\x00-\x08\x0b\x0c\x0e-\x1f\ufffd-\uffff]|(?<!\S)\?{3}")
EMAIL_ADAPTER: TypeAdapter[str] = TypeAdapter(Email)

BOOLEANS = {
    **dict.fromkeys(["yes", "y", "true", "1", "نعم"], True),
    **dict.fromkeys(["no", "n", "false", "0", "لا"], False),
}
LANGUAGES = {
    **dict.fromkeys(["ar", "arabic", "عربي", "العربيه"], "ar"),
    **dict.fromkeys(["en", "english", "انجليزي", "الانجليزيه"], "en"),
}
SUBJECTS = {subject: subject for subject in get_args(Subject)}


class InvalidValueError(InvalidInputError):
    """`code` names a message under [errors], and `parameters` fill it."""

    def __init__(self, code: str, **parameters: object) -> None:
        excerpts = {name: str(value)[:MAX_EXCERPT_LENGTH] for name, value in parameters.items()}
        super().__init__(code, f"{code}: {excerpts}", **excerpts)


def normalize_token(text: str) -> str:
    """Remove bidi marks and surrounding space from a code or a number, and fold its digits."""
    if not text.isascii():
        visible = "".join(char for char in text if unicodedata.category(char) != "Cf")
        text = normalize_digits(unicodedata.normalize("NFKC", visible))
    return text.strip()


def parse_code(text: str) -> str:
    code = normalize_token(text)
    if not CODE_PATTERN.fullmatch(code):
        raise InvalidValueError("code_malformed", value=text)
    return code


def parse_description(text: str, max_length: int = MAX_DESCRIPTION_LENGTH) -> str:
    if len(text) > max_length:
        raise InvalidValueError("text_too_long", limit=max_length)
    if GARBLED_PATTERN.search(text):
        raise InvalidValueError("text_garbled")
    return unicodedata.normalize("NFC", "\n".join(text.strip().splitlines()))


def parse_name(text: str) -> str:
    return parse_description(" ".join(text.split()), MAX_NAME_LENGTH)


def parse_positive_integer(text: str) -> int:
    match = INTEGER_PATTERN.fullmatch(normalize_token(text))
    if not match or not 1 <= int(match[1]) <= MAX_POSITIVE_INTEGER:
        raise InvalidValueError("integer_invalid", value=text, limit=MAX_POSITIVE_INTEGER)
    return int(match[1])


def parse_choice(choices: Mapping[str, Choice], error_code: str, text: str) -> Choice:
    key = text if text in choices else normalize_search_text(text)
    if key not in choices:
        accepted = ", ".join(dict.fromkeys(map(str, choices.values())))
        raise InvalidValueError(error_code, value=text, choices=accepted)
    return choices[key]


def parse_email(text: str) -> str:
    try:
        return EMAIL_ADAPTER.validate_python(text.strip())
    except ValidationError:
        raise InvalidValueError("email_invalid", value=text) from None

"""The back office's text. SQLAdmin's middleware selects the language of each request."""

import tomllib
from functools import cache
from importlib.resources import files

from sqladmin.i18n import get_locale

from mudarraj.core.errors import DomainError
from mudarraj.core.schemas import Locale

FIRST_STRONG_ISOLATE, POP_DIRECTIONAL_ISOLATE = "\u2068", "\u2069"


@cache
def load_messages(language: Locale) -> dict[str, str]:
    sections = tomllib.loads((files(__package__) / f"locales/{language}.toml").read_text("utf-8"))
    return {
        f"{section}.{name}": text
        for section, messages in sections.items()
        for name, text in messages.items()
    }


def get_language() -> Locale:
    return "ar" if get_locale() == "ar" else "en"


def has_message(key: str) -> bool:
    return key in load_messages("en")


def translate(key: str, **parameters: object) -> str:
    language = get_language()
    if language == "ar":
        parameters = {
            name: f"{FIRST_STRONG_ISOLATE}{value}{POP_DIRECTIONAL_ISOLATE}"
            for name, value in parameters.items()
        }
    return load_messages(language)[key].format(**parameters)


def select_text(arabic: str, english: str) -> str:
    return (arabic or english) if get_language() == "ar" else (english or arabic)


def describe_error(error: DomainError) -> str:
    key = f"errors.{error.code}"
    if has_message(key):
        return translate(key, **error.parameters)
    return translate("errors.refused", detail=error.detail)

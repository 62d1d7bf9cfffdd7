from collections.abc import Callable, Sequence
from datetime import UTC, datetime
from typing import Annotated, Generic, Literal, TypeVar

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    EmailStr,
    Field,
    StringConstraints,
)
from pydantic.alias_generators import to_camel

from mudarraj.core.text import normalize_digits

MAX_INTEGER = 2**31 - 1
# PostgreSQL cannot store NUL. A pattern also makes Pydantic refuse lone surrogates.
TEXT_PATTERN = r"^[^\x00]*$"

Item = TypeVar("Item")


class Schema(BaseModel):
    """Base of request and response bodies: snake_case in Python, camelCase in JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        from_attributes=True,
        allow_inf_nan=False,
        json_schema_serialization_defaults_required=True,
    )


class Page(Schema, Generic[Item]):
    items: list[Item]
    next_cursor: str | None = None


def build_page(
    items: Sequence[Item], page_size: int, get_cursor: Callable[[Item], str]
) -> Page[Item]:
    """Build a page from the result of a query with `LIMIT page_size + 1`."""
    next_cursor = get_cursor(items[page_size - 1]) if len(items) > page_size else None
    return Page(items=list(items[:page_size]), next_cursor=next_cursor)


def limit_text(max_length: int, min_length: int = 1) -> StringConstraints:
    """Constrain user-written text. Lengths are in code points, after trimming."""
    return StringConstraints(
        strip_whitespace=True, min_length=min_length, max_length=max_length, pattern=TEXT_PATTERN
    )


def normalize_text_digits(value: object) -> object:
    return normalize_digits(value) if isinstance(value, str) else value


def check_timestamp_range(value: datetime) -> datetime:
    if not 2000 <= value.year <= 2200:
        raise ValueError(f"year {value.year} is outside 2000 to 2200")
    return value.astimezone(UTC)


AnyDigits = BeforeValidator(normalize_text_digits)

Locale = Literal["ar", "en"]
Id = Annotated[str, StringConstraints(pattern=r"^[A-Za-z0-9_-]{1,64}$")]
Cursor = Annotated[str, StringConstraints(max_length=200, pattern=TEXT_PATTERN)]
Email = Annotated[EmailStr, AfterValidator(str.lower)]
NonNegativeInteger = Annotated[int, Field(ge=0, le=MAX_INTEGER), AnyDigits]
Timestamp = Annotated[AwareDatetime, AfterValidator(check_timestamp_range)]
Weekday = Annotated[int, Field(ge=1, le=7, description="ISO 8601: Monday is 1 and Sunday is 7.")]
LocalTime = Annotated[str, StringConstraints(pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$"), AnyDigits]

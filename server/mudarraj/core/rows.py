"""Converts whole results. `Row._asdict` and validation by attribute cost 5 to 20 times as much."""

from typing import Any, TypeVar

from pydantic import BaseModel
from sqlalchemy import Result

Model = TypeVar("Model", bound=BaseModel)


def fetch_dicts(result: Result[*tuple[Any, ...]]) -> list[dict[str, Any]]:
    names = list(result.keys())
    return [dict(zip(names, row, strict=True)) for row in result.all()]


def fetch_models(schema: type[Model], result: Result[*tuple[Any, ...]]) -> list[Model]:
    """Validate each row as `schema`, whose fields have the names of the selected columns."""
    return [schema.model_validate(values) for values in fetch_dicts(result)]

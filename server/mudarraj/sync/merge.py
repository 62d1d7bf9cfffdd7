"""Three-way merges. `base` is the version from which the device made `incoming`."""

from collections.abc import Callable, Mapping
from typing import Any, NoReturn

Content = Mapping[str, Any]
FieldMerger = Callable[[Any, Any, Any], object]
"""Receives the base, stored and incoming values of a field, which all differ."""


class MergeConflictError(Exception):
    """No single record can hold both edits."""


def raise_conflict(*_values: object) -> NoReturn:
    raise MergeConflictError


def merge_content(
    base: Content,
    stored: Content,
    incoming: Content,
    field_mergers: Mapping[str, FieldMerger],
    *,
    is_incoming_later: bool,
) -> Content:
    """Keep each side's changes. A field that both changed, without a merger, takes the later."""
    if incoming == base:
        return stored
    if stored == base or stored["deleted"]:
        return incoming
    if incoming["deleted"]:
        # The deleting device had not seen the stored edit.
        return stored

    def merge_field(name: str) -> object:
        if incoming[name] in (base[name], stored[name]):
            return stored[name]
        if stored[name] == base[name]:
            return incoming[name]
        if name in field_mergers:
            return field_mergers[name](base[name], stored[name], incoming[name])
        return incoming[name] if is_incoming_later else stored[name]

    return {name: merge_field(name) for name in stored}

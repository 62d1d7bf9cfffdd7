from urllib.parse import urlencode

from sqladmin.helpers import get_object_identifier, slugify_class_name

BASE_PATH = "/admin"


def build_url(*segments: object, **query: object) -> str:
    """Return a path without a host, which stays correct behind any proxy."""
    path = f"{BASE_PATH}/{'/'.join(map(str, segments))}"
    return f"{path}?{urlencode(query)}" if query else path


def build_row_url(row: object, page: str = "details", **query: object) -> str:
    identity = slugify_class_name(type(row).__name__)
    return build_url(identity, page, get_object_identifier(row), **query)

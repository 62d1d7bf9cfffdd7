from importlib import import_module
from pathlib import Path

from sqlalchemy import MetaData

from mudarraj.core.models import Base

PACKAGE_DIRECTORY = Path(__file__).parent.parent


def load_metadata() -> MetaData:
    """Import the `models` module of every package, so that the metadata holds every table."""
    for path in sorted(PACKAGE_DIRECTORY.glob("*/models.py")):
        import_module(f"mudarraj.{path.parent.name}.models")
    return Base.metadata

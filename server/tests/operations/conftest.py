import pytest

from mudarraj.core.settings import StorageSettings
from mudarraj.migrations.runner import migrate_database


@pytest.fixture(scope="module")
def template_storage(tmp_path_factory):
    """These tests cover the single-host deployment, which is always on SQLite."""
    storage = StorageSettings(data_directory=tmp_path_factory.mktemp("template"), database_url=None)
    migrate_database(storage)
    return storage

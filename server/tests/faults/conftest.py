"""These tests run the production entry point in a child process, on the system clock."""

import os

import httpx2
import pytest

from dev.clock import AdjustableClock
from mudarraj.core.settings import StorageSettings
from mudarraj.migrations.runner import migrate_database
from tests.support.postgresql import POSTGRESQL_URL, create_temporary_database
from tests.support.processes import find_free_port, run_server

REQUEST_TIMEOUT_SEC = 60


def requires_postgresql(item):
    parameters = item.callspec.params if hasattr(item, "callspec") else {}
    return parameters.get("template_storage") == "postgresql"


def pytest_collection_modifyitems(config, items):
    """PostgreSQL is optional on a developer's machine, but not in CI."""
    if POSTGRESQL_URL:
        return
    if os.environ.get("CI"):
        raise pytest.UsageError("the fault tests need MUDARRAJ_TEST_DATABASE_URL when CI is set")
    config.hook.pytest_deselected(items=[item for item in items if requires_postgresql(item)])
    items[:] = [item for item in items if not requires_postgresql(item)]


@pytest.fixture(scope="session", autouse=True)
def _cache_bytecode(tmp_path_factory):
    """Without a bytecode cache, each of the many server starts compiles every library."""
    with pytest.MonkeyPatch.context() as patch:
        if os.environ.get("PYTHONDONTWRITEBYTECODE"):
            patch.delenv("PYTHONDONTWRITEBYTECODE")
            patch.setenv("PYTHONPYCACHEPREFIX", str(tmp_path_factory.mktemp("bytecode")))
        yield


@pytest.fixture(scope="session", params=["sqlite", "postgresql"])
def template_storage(request, tmp_path_factory):
    server_url = POSTGRESQL_URL if request.param == "postgresql" else None
    with create_temporary_database(server_url) as database_url:
        storage = StorageSettings(
            data_directory=tmp_path_factory.mktemp("template"), database_url=database_url
        )
        migrate_database(storage)
        yield storage


@pytest.fixture
def settings(settings):
    return settings.model_copy(update={"port": find_free_port(), "smtp_port": find_free_port()})


@pytest.fixture
def clock():
    return AdjustableClock()


@pytest.fixture
def client(settings):
    base_url = f"http://127.0.0.1:{settings.port}"
    with httpx2.Client(base_url=base_url, timeout=REQUEST_TIMEOUT_SEC) as client:
        yield client


@pytest.fixture
def server(settings, tmp_path):
    with (
        (tmp_path / "server.log").open("w") as log_file,
        run_server(settings, log_file, port=settings.port) as server,
    ):
        yield server

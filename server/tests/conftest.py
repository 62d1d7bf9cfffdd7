import shutil
from datetime import UTC, datetime

import pytest
from fastapi.testclient import TestClient
from hypothesis import HealthCheck
from hypothesis import settings as hypothesis_settings

from dev.clock import AdjustableClock
from dev.context import create_dev_context
from dev.mailer import CapturingMailer
from mudarraj.app import create_app
from mudarraj.core.settings import Settings, StorageSettings
from mudarraj.jobs import run_jobs
from mudarraj.migrations.runner import migrate_database
from tests.support.factory import Factory
from tests.support.postgresql import POSTGRESQL_URL, create_temporary_database
from tests.support.therapy import create_slot, create_therapist

START_TIME = datetime(2027, 3, 1, 9, tzinfo=UTC)

hypothesis_settings.register_profile(
    "seeded", derandomize=True, deadline=None, suppress_health_check=list(HealthCheck)
)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(scope="session")
def template_storage(tmp_path_factory):
    """A migrated, empty database that each test copies."""
    with create_temporary_database(POSTGRESQL_URL) as database_url:
        storage = StorageSettings(
            data_directory=tmp_path_factory.mktemp("template"), database_url=database_url
        )
        migrate_database(storage)
        yield storage


@pytest.fixture
def settings(template_storage, tmp_path):
    data_directory = tmp_path / "data"
    shutil.copytree(template_storage.data_directory, data_directory)
    template_url = template_storage.database_url
    with create_temporary_database(template_url and POSTGRESQL_URL, template_url) as database_url:
        yield Settings(
            data_directory=data_directory,
            database_url=database_url,
            secret_key="a-secret-key-that-only-the-tests-use",
            smtp_host="127.0.0.1",
            smtp_sender="Mudarraj <no-reply@mudarraj.example>",
            smtp_security="none",
            # Each process imports the whole app, so only tests of the default start several.
            process_count=1,
        )


@pytest.fixture
def clock():
    return AdjustableClock(START_TIME)


@pytest.fixture
def mailer():
    return CapturingMailer()


@pytest.fixture
def context(settings, clock, mailer):
    context = create_dev_context(settings, clock, mailer)
    yield context
    context.database.close()


@pytest.fixture
def client(context):
    """An anonymous HTTP client."""
    with TestClient(create_app(context)) as client:
        yield client


@pytest.fixture
def factory(context, client):
    return Factory(context, client)


@pytest.fixture
def student(factory):
    return factory.create_user()


@pytest.fixture
def therapist(factory):
    return create_therapist(factory)


@pytest.fixture
def slot(therapist, clock):
    """Starts in 48 hours."""
    return create_slot(therapist, clock)


@pytest.fixture
def run_due_jobs(context, client):
    return lambda: client.portal.call(run_jobs, context)

import os

import pytest

from mudarraj.core import engines
from mudarraj.core.database import Database
from mudarraj.core.settings import ConfigurationError, StorageSettings, load_settings
from mudarraj.main import create_production_context


@pytest.fixture(autouse=True)
def environment(monkeypatch, tmp_path):
    variables = {"MUDARRAJ_DATA_DIRECTORY": str(tmp_path)}
    monkeypatch.setattr(os, "environ", variables)
    return variables


@pytest.fixture
def complete_environment(environment):
    environment["MUDARRAJ_SECRET_KEY"] = "k" * 32
    environment["MUDARRAJ_SMTP_HOST"] = "127.0.0.1"
    environment["MUDARRAJ_SMTP_SENDER"] = "no-reply@mudarraj.example"
    return environment


def test_production_entry_names_each_missing_variable():
    pattern = r"(?s)MUDARRAJ_SECRET_KEY.*MUDARRAJ_SMTP_HOST.*MUDARRAJ_SMTP_SENDER"
    with pytest.raises(ConfigurationError, match=pattern):
        create_production_context()


@pytest.mark.usefixtures("complete_environment")
def test_default_process_count_is_two():
    assert load_settings().process_count == 2


def test_short_secret_key_is_refused(complete_environment):
    complete_environment["MUDARRAJ_SECRET_KEY"] = "secret"
    with pytest.raises(ConfigurationError, match="MUDARRAJ_SECRET_KEY"):
        load_settings()


def test_smtp_credentials_require_tls(complete_environment):
    complete_environment |= {"MUDARRAJ_SMTP_USERNAME": "mailer", "MUDARRAJ_SMTP_SECURITY": "none"}
    with pytest.raises(ConfigurationError, match="requires MUDARRAJ_SMTP_SECURITY"):
        load_settings()


@pytest.mark.usefixtures("complete_environment")
def test_production_entry_refuses_an_unmigrated_database():
    with pytest.raises(ConfigurationError, match="mudarraj migrate"):
        create_production_context()


def test_sqlite_that_can_lose_commits_is_refused(monkeypatch):
    monkeypatch.setattr(engines.dbapi2, "sqlite_version_info", (3, 51, 2))
    with pytest.raises(ConfigurationError, match="PostgreSQL"):
        Database(StorageSettings())

from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime, timedelta

import pytest
from sqlalchemy import select
from typer.testing import CliRunner

from mudarraj.accounts.models import User
from mudarraj.cli import app
from mudarraj.core.database import Database
from mudarraj.core.errors import InvalidInputError
from mudarraj.core.settings import ConfigurationError, StorageSettings
from mudarraj.operations.backup import create_backup, delete_expired_backups, restore_backup
from tests.support.processes import wait_until

VIDEO_PATH = "media/lecture/sd-0.m4s"


@pytest.fixture
def output_directory(tmp_path):
    return tmp_path / "backups"


@pytest.fixture
def target(tmp_path):
    return StorageSettings(data_directory=tmp_path / "restored", database_url=None)


@pytest.fixture
def backup_path(settings, output_directory, clock):
    video_path = settings.data_directory / VIDEO_PATH
    video_path.parent.mkdir(parents=True)
    video_path.write_bytes(b"video")
    return create_backup(settings, output_directory, clock.now())


@pytest.fixture
def run_failing_backup(settings, output_directory):
    def run_command():
        # A file in its place makes the directory unreadable, even for root.
        settings.upload_directory.touch()
        environment = {"MUDARRAJ_DATA_DIRECTORY": str(settings.data_directory)}
        return CliRunner().invoke(app, ["backup", str(output_directory)], env=environment)

    return run_command


def test_backup_under_write_load_holds_every_earlier_commit(
    factory, settings, output_directory, target, clock
):
    committed_ids = []

    def create_users():
        for _ in range(300):
            committed_ids.append(factory.create_user().id)

    with ThreadPoolExecutor(1) as pool:
        writes = pool.submit(create_users)
        wait_until(lambda: len(committed_ids) >= 20)
        expected_ids = set(committed_ids)
        restore_backup(target, create_backup(settings, output_directory, clock.now()))
        writes.result()

    assert (
        Database(target).read(lambda session: set(session.scalars(select(User.id)))) >= expected_ids
    )


def test_restore_returns_the_media(backup_path, target):
    restore_backup(target, backup_path)
    assert (target.data_directory / VIDEO_PATH).read_bytes() == b"video"


def test_later_backup_shares_unchanged_files(settings, output_directory, backup_path, clock):
    later_path = create_backup(settings, output_directory, clock.now() + timedelta(days=1))
    assert (later_path / VIDEO_PATH).samefile(backup_path / VIDEO_PATH)


@pytest.mark.parametrize(
    ("age", "is_kept"), [(timedelta(days=14, seconds=-1), True), (timedelta(days=14), False)]
)
def test_backup_is_kept_for_14_days(output_directory, backup_path, clock, age, is_kept):
    delete_expired_backups(output_directory, clock.now() + age)
    assert backup_path.exists() is is_kept


def test_expired_backup_is_deleted_when_the_new_one_fails(output_directory, run_failing_backup):
    (output_directory / "mudarraj-20200101T000000Z").mkdir(parents=True)

    run_failing_backup()

    assert list(output_directory.iterdir()) == []


def test_failure_sets_the_exit_status_and_names_the_cause(run_failing_backup):
    result = run_failing_backup()

    assert result.exit_code == 1
    assert "the backup failed: [Errno 20] Not a directory" in result.stderr


def test_failure_reports_that_no_backup_remains(run_failing_backup):
    assert "No backup remains." in run_failing_backup().stderr


def test_failure_keeps_and_names_the_newest_backup(settings, output_directory, run_failing_backup):
    newest_path = create_backup(settings, output_directory, datetime.now(UTC) - timedelta(days=13))

    result = run_failing_backup()

    assert f"The newest backup is {newest_path}." in result.stderr
    assert list(output_directory.iterdir()) == [newest_path]


def test_retention_ignores_other_directories(output_directory, clock):
    other_path = output_directory / "mudarraj-documents"
    other_path.mkdir(parents=True)
    delete_expired_backups(output_directory, clock.now())
    assert other_path.exists()


def test_restore_does_not_overwrite_data(settings, backup_path):
    with pytest.raises(ConfigurationError, match="not empty"):
        restore_backup(settings, backup_path)


def test_truncated_backup_is_refused(backup_path, target):
    database_path = backup_path / "mudarraj.sqlite3"
    database_path.write_bytes(database_path.read_bytes()[:20000])
    with pytest.raises(InvalidInputError, match="not a complete"):
        restore_backup(target, backup_path)


def test_backup_of_a_missing_database_is_refused(target, output_directory, clock):
    with pytest.raises(ConfigurationError, match="does not exist"):
        create_backup(target, output_directory, clock.now())


def test_backup_names_pg_dump_for_postgresql(output_directory, clock):
    settings = StorageSettings(database_url="postgresql+psycopg://127.0.0.1/mudarraj")
    with pytest.raises(ConfigurationError, match="pg_dump"):
        create_backup(settings, output_directory, clock.now())

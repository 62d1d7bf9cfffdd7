"""Online backup and restore of the SQLite database and the files that it refers to."""

import os
import shutil
from contextlib import closing, suppress
from datetime import UTC, datetime, timedelta
from pathlib import Path

from pysqlite3 import dbapi2

from mudarraj.core.errors import InvalidInputError
from mudarraj.core.settings import ConfigurationError, StorageSettings

# Erasure runs 14 days after the request, so the last copy is gone within the 30-day limit.
RETENTION = timedelta(days=14)
NAME_PREFIX = "mudarraj-"
NAME_FORMAT = f"{NAME_PREFIX}%Y%m%dT%H%M%SZ"
INCOMPLETE_SUFFIX = ".incomplete"


def create_backup(settings: StorageSettings, output_directory: Path, now: datetime) -> Path:
    """Write a directory with the layout of the data directory, while the server keeps running."""
    require_sqlite(settings)
    if not settings.sqlite_path.exists():
        raise ConfigurationError(f"the database {settings.sqlite_path} does not exist")
    previous_path = find_newest_backup(output_directory)
    backup_path = output_directory / now.strftime(NAME_FORMAT)
    incomplete_path = backup_path.with_suffix(INCOMPLETE_SUFFIX)
    incomplete_path.mkdir(mode=0o700, parents=True)
    try:
        write_snapshot(settings, incomplete_path, previous_path)
    except BaseException:
        # Otherwise each failure would keep its space for 14 days, and the disk would stay full.
        shutil.rmtree(incomplete_path)
        raise
    return incomplete_path.rename(backup_path)


def write_snapshot(
    settings: StorageSettings, backup_path: Path, previous_path: Path | None
) -> None:
    # The first pass keeps files that are deleted after the snapshot, and the second adds those
    # that were created before it.
    copy_files(settings, backup_path, previous_path)
    with closing(dbapi2.connect(settings.sqlite_path)) as connection:
        connection.execute("VACUUM INTO ?", [str(backup_path / settings.sqlite_path.name)])
    copy_files(settings, backup_path, previous_path)
    os.sync()


def delete_expired_backups(output_directory: Path, now: datetime) -> None:
    for path in list_backups(output_directory):
        if now - datetime.strptime(path.stem, NAME_FORMAT).replace(tzinfo=UTC) >= RETENTION:
            shutil.rmtree(path)


def restore_backup(settings: StorageSettings, backup_path: Path) -> None:
    require_sqlite(settings)
    data_directory = settings.data_directory
    if data_directory.exists() and any(data_directory.iterdir()):
        raise ConfigurationError(f"the data directory {data_directory} is not empty: move it away")
    database_path = backup_path / settings.sqlite_path.name
    if backup_path.suffix == INCOMPLETE_SUFFIX or not is_database_intact(database_path):
        raise InvalidInputError("backup_invalid", f"{backup_path} is not a complete, intact backup")
    shutil.copytree(backup_path, data_directory, dirs_exist_ok=True)


def require_sqlite(settings: StorageSettings) -> None:
    if settings.database_url:
        raise ConfigurationError("MUDARRAJ_DATABASE_URL is set: use pg_dump and pg_restore")


def list_backups(output_directory: Path) -> list[Path]:
    pattern = f"{NAME_PREFIX}????????T??????Z"
    return [*output_directory.glob(pattern), *output_directory.glob(pattern + INCOMPLETE_SUFFIX)]


def find_newest_backup(output_directory: Path) -> Path | None:
    return max((path for path in list_backups(output_directory) if not path.suffix), default=None)


def raise_unless_deleted(error: OSError) -> None:
    """The server may delete a directory during the walk. Any other error would lose its files."""
    if not isinstance(error, FileNotFoundError):
        raise error


def copy_files(settings: StorageSettings, backup_path: Path, previous_path: Path | None) -> None:
    """Stored files never change, so those in the previous backup become hard links to it."""
    for directory in (
        settings.media_directory,
        settings.cover_directory,
        settings.upload_directory,
    ):
        for parent, _, file_names in os.walk(directory, onerror=raise_unless_deleted):
            for source in (Path(parent, name) for name in file_names):
                relative_path = source.relative_to(settings.data_directory)
                target = backup_path / relative_path
                if target.exists() and is_same_size(source, target):
                    continue
                target.unlink(missing_ok=True)
                target.parent.mkdir(parents=True, exist_ok=True)
                if previous_path and is_same_size(source, previous_path / relative_path):
                    target.hardlink_to(previous_path / relative_path)
                else:
                    with suppress(FileNotFoundError):
                        shutil.copy2(source, target)


def is_same_size(source: Path, copy: Path) -> bool:
    """A copy is shorter when it was taken while the server was still writing the file."""
    with suppress(FileNotFoundError):
        return source.stat().st_size == copy.stat().st_size
    return False


def is_database_intact(path: Path) -> bool:
    with (
        suppress(dbapi2.DatabaseError),
        closing(dbapi2.connect(f"{path.resolve().as_uri()}?immutable=1", uri=True)) as connection,
    ):
        connection.execute("SELECT version_num FROM alembic_version")
        return bool(connection.execute("PRAGMA integrity_check").fetchall() == [("ok",)])
    return False

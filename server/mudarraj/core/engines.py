from typing import Any

from pysqlite3 import dbapi2
from sqlalchemy import Connection, Engine, NullPool, create_engine, event

from mudarraj.core.settings import ConfigurationError, StorageSettings

# Earlier versions can lose commits in WAL mode when a second process writes.
MINIMUM_SQLITE_VERSION = (3, 51, 3)
BUSY_TIMEOUT_SEC = 10
CONNECT_TIMEOUT_SEC = 5


def create_read_engine(settings: StorageSettings, pool_size: int) -> Engine:
    if settings.database_url:
        engine = create_postgresql_engine(settings.database_url, pool_size=pool_size)
        return engine.execution_options(postgresql_readonly=True)
    return create_sqlite_engine(settings, "BEGIN", ["query_only=ON"], pool_size=pool_size)


def create_write_engine(settings: StorageSettings, pool_size: int) -> Engine:
    if settings.database_url:
        return create_postgresql_engine(settings.database_url, pool_size=pool_size)
    # A deferred transaction that upgrades to a write fails at once instead of waiting.
    return create_sqlite_engine(
        settings, "BEGIN IMMEDIATE", ["foreign_keys=ON"], pool_size=pool_size
    )


def create_migration_engine(settings: StorageSettings) -> Engine:
    if settings.database_url:
        return create_postgresql_engine(settings.database_url, poolclass=NullPool)
    # With foreign keys on, a batch migration deletes the ON DELETE CASCADE children of a table.
    return create_sqlite_engine(
        settings, "BEGIN IMMEDIATE", ["foreign_keys=OFF"], poolclass=NullPool
    )


def create_postgresql_engine(url: str, **pool_options: Any) -> Engine:
    if not url.startswith("postgresql"):
        raise ConfigurationError("MUDARRAJ_DATABASE_URL must start with postgresql+psycopg://")
    return create_engine(
        url,
        hide_parameters=True,
        pool_pre_ping=True,
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SEC},
        **pool_options,
    )


def create_sqlite_engine(
    settings: StorageSettings, begin_statement: str, pragmas: list[str], **pool_options: Any
) -> Engine:
    if dbapi2.sqlite_version_info < MINIMUM_SQLITE_VERSION:
        raise ConfigurationError(
            f"SQLite {dbapi2.sqlite_version} can lose commits: build pysqlite3 against 3.51.3 "
            "or later, or set MUDARRAJ_DATABASE_URL to use PostgreSQL"
        )
    settings.data_directory.mkdir(parents=True, exist_ok=True)
    engine = create_engine(
        f"sqlite:///{settings.sqlite_path}",
        module=dbapi2,
        hide_parameters=True,
        connect_args={"timeout": BUSY_TIMEOUT_SEC, "isolation_level": None},
        **pool_options,
    )

    @event.listens_for(engine, "connect")
    def apply_pragmas(connection: Any, _record: Any) -> None:
        for pragma in ["journal_mode=WAL", "synchronous=FULL", "secure_delete=ON", *pragmas]:
            connection.execute(f"PRAGMA {pragma}")

    @event.listens_for(engine, "begin")
    def begin_transaction(connection: Connection) -> None:
        connection.connection.cursor().execute(begin_statement)

    return engine

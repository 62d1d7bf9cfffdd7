from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from functools import partial
from typing import Concatenate, ParamSpec, TypeVar

from sqlalchemy import func, select
from sqlalchemy.dialects import postgresql, sqlite
from sqlalchemy.orm import Session, sessionmaker

from mudarraj.core.engines import create_read_engine, create_write_engine
from mudarraj.core.models import Base
from mudarraj.core.settings import StorageSettings
from mudarraj.core.threads import run_in_pool

Parameters = ParamSpec("Parameters")
Result = TypeVar("Result")
Operation = Callable[Concatenate[Session, Parameters], Result]


class Database:
    """Runs each operation in one transaction, which commits before the result is returned.

    Request handlers await `run_read` and `run_write`. Commands and worker threads call `read`
    and `write`.
    """

    def __init__(self, settings: StorageSettings) -> None:
        # Threads contend for the GIL, so SQLite is fastest with one reader and one writer.
        thread_count = settings.database_pool_size if settings.database_url else 1
        self.read_engine = create_read_engine(settings, thread_count + 1)
        self.write_engine = create_write_engine(settings, thread_count)
        self._read_sessions = sessionmaker(self.read_engine, autoflush=False)
        self._write_sessions = sessionmaker(self.write_engine, expire_on_commit=False)
        self._read_pool = ThreadPoolExecutor(thread_count)
        self._slow_read_pool = ThreadPoolExecutor(1)
        self._write_pool = ThreadPoolExecutor(thread_count)

    def read(
        self,
        operation: Operation[Parameters, Result],
        *args: Parameters.args,
        **kwargs: Parameters.kwargs,
    ) -> Result:
        with self._read_sessions() as session:
            return operation(session, *args, **kwargs)

    def write(
        self,
        operation: Operation[Parameters, Result],
        *args: Parameters.args,
        **kwargs: Parameters.kwargs,
    ) -> Result:
        with self._write_sessions.begin() as session:
            return operation(session, *args, **kwargs)

    async def run_read(
        self,
        operation: Operation[Parameters, Result],
        *args: Parameters.args,
        **kwargs: Parameters.kwargs,
    ) -> Result:
        return await run_in_pool(self._read_pool, partial(self.read, operation, *args, **kwargs))

    async def run_slow_read(
        self,
        operation: Operation[Parameters, Result],
        *args: Parameters.args,
        **kwargs: Parameters.kwargs,
    ) -> Result:
        """Run a read that scans many rows on its own thread, so that no `run_read` waits for it."""
        return await run_in_pool(
            self._slow_read_pool, partial(self.read, operation, *args, **kwargs)
        )

    async def run_write(
        self,
        operation: Operation[Parameters, Result],
        *args: Parameters.args,
        **kwargs: Parameters.kwargs,
    ) -> Result:
        return await run_in_pool(self._write_pool, partial(self.write, operation, *args, **kwargs))

    def close(self) -> None:
        self.read_engine.dispose()
        self.write_engine.dispose()


def is_postgresql(session: Session) -> bool:
    return session.get_bind().dialect.name == "postgresql"


def build_insert(session: Session, model: type[Base]) -> postgresql.Insert | sqlite.Insert:
    """Return an INSERT that has the `on_conflict_*` methods of the session's dialect."""
    return postgresql.insert(model) if is_postgresql(session) else sqlite.insert(model)


def lock_key(session: Session, key: str) -> None:
    """Serialise write transactions on `key`. On SQLite they already hold the only write lock."""
    if is_postgresql(session):
        session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(key, 0))))

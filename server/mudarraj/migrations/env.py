from typing import Any, Literal

from alembic import context

from mudarraj.core.engines import create_migration_engine
from mudarraj.core.models import UtcDateTime
from mudarraj.core.settings import StorageSettings
from mudarraj.migrations.metadata import load_metadata


def render_item(kind: str, item: Any, _context: Any) -> str | Literal[False]:
    """Keep generated revisions free of imports from the application, which changes."""
    return "sa.DateTime()" if kind == "type" and isinstance(item, UtcDateTime) else False


def run_migrations(settings: StorageSettings) -> None:
    with create_migration_engine(settings).begin() as connection:
        context.configure(
            connection=connection,
            target_metadata=load_metadata(),
            render_as_batch=True,
            render_item=render_item,
        )
        context.run_migrations()
        if connection.dialect.name == "sqlite":
            violation = connection.exec_driver_sql("PRAGMA foreign_key_check").first()
            if violation:
                raise RuntimeError(
                    f"the migration violates a foreign key in table {violation[0]!r}"
                )


run_migrations(context.config.attributes.get("settings") or StorageSettings())

from alembic import command
from alembic.config import Config
from alembic.runtime.migration import MigrationContext
from alembic.script import ScriptDirectory
from sqlalchemy.orm import Session

from mudarraj.core.settings import ConfigurationError, StorageSettings


def create_alembic_config(settings: StorageSettings) -> Config:
    config = Config(attributes={"settings": settings})
    config.set_main_option("script_location", "mudarraj:migrations")
    return config


def migrate_database(settings: StorageSettings) -> None:
    command.upgrade(create_alembic_config(settings), "head")


def require_current_schema(session: Session, settings: StorageSettings) -> None:
    expected = ScriptDirectory.from_config(create_alembic_config(settings)).get_current_head()
    actual = MigrationContext.configure(session.connection()).get_current_revision()
    if actual != expected:
        raise ConfigurationError(
            f"the database is at revision {actual}, not {expected}: run `mudarraj migrate`"
        )

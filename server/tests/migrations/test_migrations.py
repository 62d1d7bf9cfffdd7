from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from alembic.operations import Operations
from sqlalchemy import Column, String

from mudarraj.core.engines import create_migration_engine
from mudarraj.migrations.metadata import load_metadata
from mudarraj.migrations.runner import migrate_database


def test_migrations_match_the_models(settings):
    with create_migration_engine(settings).connect() as connection:
        assert compare_metadata(MigrationContext.configure(connection), load_metadata()) == []


def test_repeated_migration_keeps_the_data(settings, student):
    migrate_database(settings)
    assert student.get("/me").status_code == 200


def test_batch_migration_keeps_cascading_children(settings, student):
    with create_migration_engine(settings).begin() as connection:
        operations = Operations(MigrationContext.configure(connection))
        with operations.batch_alter_table("users") as batch:
            batch.add_column(Column("nickname", String))
            batch.alter_column("locale", nullable=True)
    assert student.get("/me/devices").json()["items"][0]["id"] == student.device_id

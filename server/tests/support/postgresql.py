import os
from contextlib import contextmanager

from sqlalchemy import NullPool, create_engine, make_url

from mudarraj.core.models import generate_id

POSTGRESQL_URL = os.environ.get("MUDARRAJ_TEST_DATABASE_URL")


@contextmanager
def create_temporary_database(server_url, template_url=None):
    """Yield the URL of a new PostgreSQL database, or None, which selects SQLite."""
    if server_url is None:
        yield None
        return
    name = f"mudarraj_test_{generate_id()}"
    template = make_url(template_url).database if template_url else "template0"
    engine = create_engine(server_url, isolation_level="AUTOCOMMIT", poolclass=NullPool)
    with engine.connect() as connection:
        connection.exec_driver_sql(f"CREATE DATABASE {name} TEMPLATE {template}")
    try:
        yield make_url(server_url).set(database=name).render_as_string(hide_password=False)
    finally:
        with engine.connect() as connection:
            connection.exec_driver_sql(f"DROP DATABASE {name} WITH (FORCE)")

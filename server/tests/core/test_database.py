from datetime import UTC, datetime
from zoneinfo import ZoneInfo

import pytest
from sqlalchemy.exc import StatementError

from mudarraj.core.engines import create_write_engine
from mudarraj.core.settings import StorageSettings


@pytest.mark.parametrize(
    ("pragma", "expected"), [("journal_mode", "wal"), ("synchronous", 2), ("foreign_keys", 1)]
)
def test_sqlite_writer_replaces_an_unsafe_default(tmp_path, pragma, expected):
    engine = create_write_engine(StorageSettings(data_directory=tmp_path, database_url=None), 1)

    with engine.connect() as connection:
        assert connection.exec_driver_sql(f"PRAGMA {pragma}").scalar() == expected


def test_time_with_an_offset_is_stored_as_utc(factory):
    user = factory.create_user(created_at=datetime(2027, 3, 1, 12, tzinfo=ZoneInfo("Asia/Amman")))

    assert user.get("/me").json()["createdAt"] == "2027-03-01T09:00:00Z"


def test_time_without_a_zone_is_refused(factory):
    with pytest.raises(StatementError, match="has no time zone"):
        factory.create_user(created_at=datetime.now(UTC).replace(tzinfo=None))

"""Fails when a change of the schema needs a decision about export or erasure."""

import re

from sqlalchemy import LargeBinary

from mudarraj.core.models import Base
from mudarraj.privacy.export import WITHHELD_COLUMNS, list_user_columns
from tests.support.personal_data import find_columns_containing

TABLES = Base.metadata.tables
# Before adding a table here, confirm that it cannot identify a user, or erase its rows.
TABLES_WITHOUT_USER_COLUMN = {
    *("universities", "colleges", "majors", "lectures", "catalogue_version"),
    *("transcripts", "transcript_cues"),
    *("media_assets", "download_files", "encoding_jobs", "notification_batch_counter"),
    *("vouchers", "voucher_charges", "used_passkey_challenges"),
    *("administrators", "administrator_sessions"),
    # These are erased: the row itself, by address, and with the device.
    *("users", "sign_in_codes", "push_registrations"),
}


def list_all_user_columns():
    return [column for table in TABLES.values() for column in list_user_columns(table)]


def test_table_without_a_user_column_was_reviewed():
    names = {name for name, table in TABLES.items() if not list_user_columns(table)}
    assert names == TABLES_WITHOUT_USER_COLUMN


def test_scenario_fills_every_user_column(context, people):
    user_ids = [person.user.id for person in people.values()]
    expected = {str(column) for column in list_all_user_columns()}
    assert expected - find_columns_containing(context, user_ids) == set()


def test_credential_columns_are_withheld_from_the_export():
    leaked = [
        str(column)
        for table in {column.table for column in list_all_user_columns()}
        for column in table.columns
        if isinstance(column.type, LargeBinary) or re.search("hash|key|secret|token", column.name)
        if column.name not in WITHHELD_COLUMNS.get(table.name, ())
    ]
    assert leaked == []


def test_withheld_columns_exist():
    for table_name, names in WITHHELD_COLUMNS.items():
        assert names <= set(TABLES[table_name].columns.keys())

import pytest

from mudarraj.plans.router import groups
from mudarraj.sync import collection
from tests.support.assertions import assert_error
from tests.support.sync import SYNC_FIELDS, build_change, save_changes

PATH = "/plan-groups"


def build_group(index, **values):
    return SYNC_FIELDS | {"id": f"group-{index}", "name": "Finals"} | values


def put_groups(user, *items):
    return user.put(PATH, json={"items": items})


@pytest.fixture
def student_at_limit(student):
    put_groups(student, *map(build_group, range(groups.max_record_count))).raise_for_status()
    return student


def test_record_beyond_the_limit_is_refused(student_at_limit):
    assert_error(put_groups(student_at_limit, build_group("new")), 409, "record_limit_reached")


def test_refused_record_is_not_stored(student_at_limit):
    put_groups(student_at_limit, build_group("new"))
    assert student_at_limit.get(PATH).json()["nextCursor"] is None


def test_edit_at_the_limit_is_accepted(student_at_limit):
    change = build_change(build_group(0), name="Renamed")
    assert put_groups(student_at_limit, change).status_code == 200


def test_deletion_allows_another_record(student_at_limit):
    put_groups(student_at_limit, build_change(build_group(0), deleted=True))
    assert put_groups(student_at_limit, build_group("new")).status_code == 200


def test_limit_is_per_user(factory, student_at_limit):
    assert put_groups(factory.create_user(), build_group("new")).status_code == 200


def test_tombstones_count_towards_the_row_limit(monkeypatch, student):
    monkeypatch.setattr(collection, "MAX_ROW_COUNT", 2)
    save_changes(student, PATH, build_group(0, deleted=True), build_group(1, deleted=True))
    assert_error(put_groups(student, build_group(2, deleted=True)), 409, "record_limit_reached")

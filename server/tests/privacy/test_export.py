import pytest
from pydantic.alias_generators import to_camel

from mudarraj.core.models import Base
from mudarraj.privacy.export import list_user_columns
from tests.support.assertions import assert_error
from tests.support.personal_data import ROLES, SECRET, add_sign_in_code
from tests.support.therapy import hold_slot


def get_export(user):
    return user.get("/me/export").raise_for_status()


def test_every_table_with_a_user_column_is_exported(people):
    exports = [get_export(person.user).json()["records"] for person in people.values()]
    exported = {name for records in exports for name, rows in records.items() if rows}
    tables = Base.metadata.sorted_tables
    assert exported == {to_camel(table.name) for table in tables if list_user_columns(table)}


def test_export_has_the_profile(student):
    assert get_export(student).json()["profile"] == student.get("/me").json()


def test_export_names_the_lecture_of_a_note(people):
    export = get_export(people["student"].user).json()
    [note], [lecture] = export["records"]["notes"], export["lectureTitles"]
    assert (note["text"], note["lectureId"]) == ("Note of zubaida", lecture["id"])
    assert lecture["titleEn"] == "The heart"


@pytest.mark.parametrize("role", ROLES)
def test_export_identifies_no_other_person(people, role):
    text = get_export(people.pop(role).user).text
    identifiers = [value for person in people.values() for value in person.identifiers]
    assert [value for value in identifiers if value in text] == []


def test_export_omits_sync_bookkeeping(people):
    [note] = get_export(people["student"].user).json()["records"]["notes"]
    assert {"revision", "changeIds"}.isdisjoint(note)


def test_export_has_no_credential(factory, people):
    add_sign_in_code(factory, people["student"])
    assert SECRET not in get_export(people["student"].user).text


def test_export_omits_notifications_that_the_user_caused(people):
    notifications = get_export(people["staff"].user).json()["records"]["notifications"]
    recipient_items = people["staff"].user.get("/notifications").json()["items"]
    assert {row["id"] for row in notifications} == {item["id"] for item in recipient_items}


def test_therapists_export_omits_a_students_hold(student, therapist, slot):
    hold_slot(student, slot)
    assert get_export(therapist).json()["records"]["bookings"] == []


def test_export_is_not_cached(student):
    assert get_export(student).headers["cache-control"] == "no-store"


def test_revoked_device_cannot_export(student):
    student.post("/auth/sign-out")
    assert_error(student.get("/me/export"), 401, "device_revoked")


def test_export_does_not_use_the_request_threads(context, student, monkeypatch):
    monkeypatch.setattr(context.database, "run_read", None)
    monkeypatch.setattr(context.database, "run_write", None)
    assert student.get("/me/export").is_success

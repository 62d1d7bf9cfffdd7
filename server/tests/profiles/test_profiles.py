import pytest

from tests.support.assertions import assert_error


def test_display_name_is_trimmed(student):
    student.patch("/me", json={"displayName": "  ليلى ناصر "})
    assert student.get("/me").json()["displayName"] == "ليلى ناصر"


@pytest.mark.parametrize("display_name", ["", "   ", "a" * 81, "a\x00"])
def test_invalid_display_name_is_refused(student, display_name):
    assert_error(student.patch("/me", json={"displayName": display_name}), 422, "invalid_input")


def test_omitted_fields_are_unchanged(factory, student):
    before = student.patch("/me", json={"majorId": factory.create_major().id}).json()
    assert student.patch("/me", json={"locale": "ar"}).json() == before | {"locale": "ar"}


def test_role_cannot_be_changed(student):
    assert student.patch("/me", json={"role": "staff"}).json()["role"] == "student"


def test_major_of_another_university_is_refused(factory, student):
    changes = {"universityId": factory.create_university().id, "majorId": factory.create_major().id}
    assert_error(student.patch("/me", json=changes), 422, "major_not_found")


def test_unknown_university_is_refused(student):
    assert_error(
        student.patch("/me", json={"universityId": "unknown"}), 422, "university_not_found"
    )


def test_changing_university_clears_the_major(factory, student):
    student.patch("/me", json={"majorId": factory.create_major().id})
    profile = student.patch("/me", json={"universityId": factory.create_university().id}).json()
    assert profile["majorId"] is None


def test_profile_states_the_erasure_delay(student):
    assert student.get("/me").json()["erasureDelayDays"] == 14

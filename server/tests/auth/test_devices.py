from datetime import timedelta

from tests.support.assertions import assert_error


def test_list_marks_the_current_device(factory, student):
    other_device = factory.create_device(student)
    items = student.get("/me/devices").json()["items"]
    assert {item["id"]: item["isCurrent"] for item in items} == {
        student.device_id: True,
        other_device.device_id: False,
    }


def test_remote_sign_out_revokes_the_other_device(factory, student):
    other_device = factory.create_device(student)
    student.delete(f"/me/devices/{other_device.device_id}")
    assert_error(other_device.get("/me"), 401, "device_revoked")


def test_device_of_another_user_cannot_be_revoked(factory, student):
    response = student.delete(f"/me/devices/{factory.create_user().device_id}")
    assert_error(response, 404, "device_not_found")


def test_job_removes_a_device_whose_refresh_token_expired(student, clock, run_due_jobs):
    clock.advance(timedelta(days=180))
    run_due_jobs()
    assert_error(student.get("/me"), 401, "device_revoked")

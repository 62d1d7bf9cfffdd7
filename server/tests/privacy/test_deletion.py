from datetime import timedelta

import pytest

from mudarraj.accounts.models import User
from tests.support.assertions import assert_error
from tests.support.payments import list_rows, pay_for_booking
from tests.support.therapy import (
    book_slot,
    cancel_booking,
    create_slot,
    create_therapist,
    hold_slot,
)


def get_request_time(context, user):
    [row] = [row for row in list_rows(context, User) if row.id == user.id]
    return row.deletion_requested_at


def test_request_records_its_time(context, student, clock):
    assert student.delete("/me").status_code == 204
    assert get_request_time(context, student) == clock.now()


def test_request_revokes_every_device(factory, student):
    second_device = factory.create_device(student)
    student.delete("/me")
    for device in (student, second_device):
        assert_error(device.get("/me"), 401, "device_revoked")


def test_repeated_request_does_not_postpone_erasure(context, factory, student, clock):
    first_time = clock.now()
    student.delete("/me")
    clock.advance(timedelta(days=5))
    factory.create_device(student).delete("/me")
    assert get_request_time(context, student) == first_time


@pytest.mark.parametrize("party", ["student", "therapist"])
def test_future_booking_refuses_the_request_and_is_listed(request, student, slot, party):
    booking = book_slot(student, slot)
    response = request.getfixturevalue(party).delete("/me")
    assert_error(response, 409, "deletion_blocked")
    assert [item["id"] for item in response.json()["bookings"]] == [booking["id"]]


def test_refused_request_changes_nothing(student, slot):
    book_slot(student, slot)
    student.delete("/me")
    assert student.get("/me").json()["deletionRequestedAt"] is None


def test_blocking_bookings_are_listed_before_a_request(student, slot):
    booking = book_slot(student, slot)
    items = student.get("/me/deletion/blocking-bookings").json()["items"]
    assert [item["id"] for item in items] == [booking["id"]]


def test_cancelled_booking_does_not_block(student, slot):
    cancel_booking(student, book_slot(student, slot))
    assert student.delete("/me").status_code == 204


def test_request_releases_the_held_slot(factory, student, slot):
    hold_slot(student, slot)
    student.delete("/me")
    assert hold_slot(factory.create_user(), slot).is_success


def test_therapist_awaiting_erasure_is_not_listed(student, therapist):
    therapist.delete("/me")
    assert student.get("/therapists").json()["items"] == []


def test_slot_of_a_therapist_awaiting_erasure_cannot_be_held(student, therapist, slot):
    therapist.delete("/me")
    assert hold_slot(student, slot).status_code == 404


def test_earlier_hold_cannot_be_paid_after_the_therapists_request(student, therapist, slot):
    hold = hold_slot(student, slot).json()
    therapist.delete("/me")
    assert_error(pay_for_booking(student, hold), 409, "hold_expired")


def test_earlier_free_hold_cannot_be_booked_after_the_therapists_request(factory, student, clock):
    therapist = create_therapist(factory, fee_minor=0)
    slot = create_slot(therapist, clock)
    hold_slot(student, slot)
    therapist.delete("/me")
    assert_error(student.post("/bookings", json={"slotId": slot["id"]}), 409, "hold_expired")


def test_withdrawn_request_is_not_acted_on(factory, student, clock, run_due_jobs):
    student.delete("/me")
    device = factory.create_device(student)
    device.delete("/me/deletion").raise_for_status()
    clock.advance(timedelta(days=15))
    run_due_jobs()
    assert device.get("/me").json()["deletionRequestedAt"] is None


def test_withdrawal_lists_the_therapist_again(factory, student, therapist):
    therapist.delete("/me")
    factory.create_device(therapist).delete("/me/deletion")
    assert len(student.get("/therapists").json()["items"]) == 1

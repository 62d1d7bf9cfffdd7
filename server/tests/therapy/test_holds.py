from datetime import timedelta

import pytest

from mudarraj.accounts.models import User
from mudarraj.therapy.models import Booking, Therapist
from mudarraj.therapy.policy import MAX_FUTURE_BOOKING_COUNT
from tests.support.assertions import assert_error
from tests.support.card_gateway import DECLINED_CARD, LATE_SUCCESS_CARD, PENDING_SUCCESS_CARD
from tests.support.payments import get_payment, list_rows, pay_for_booking
from tests.support.therapy import (
    book_slot,
    cancel_booking,
    create_slot,
    create_therapist,
    get_booking,
    hold_slot,
    list_slots,
)


@pytest.fixture
def other_student(factory):
    return factory.create_user()


@pytest.fixture
def hold(student, slot):
    return hold_slot(student, slot).json()


@pytest.fixture
def max_bookings(student, therapist, slot, clock):
    """The student has reached the limit. The first booking starts in an hour."""
    return [
        book_slot(student, create_slot(therapist, clock, timedelta(hours=index + 1)))
        for index in range(MAX_FUTURE_BOOKING_COUNT)
    ]


def test_hold_returns_its_expiry_and_the_refund_terms(hold):
    assert hold["holdExpiresAt"] == "2027-03-01T09:10:00Z"
    assert (hold["refundDeadline"], hold["isRefundable"]) == ("2027-03-02T09:00:00Z", True)


def test_hold_within_24_hours_is_not_refundable(student, therapist, clock):
    slot = create_slot(therapist, clock, timedelta(hours=23))
    assert not hold_slot(student, slot).json()["isRefundable"]


def test_hold_returns_409_until_the_other_hold_expires(hold, other_student, slot, clock):
    clock.advance(timedelta(minutes=9, seconds=59))
    assert_error(hold_slot(other_student, slot), 409, "slot_taken")
    clock.advance(timedelta(seconds=1))
    assert hold_slot(other_student, slot).status_code == 200


def test_abandoned_slot_is_open_after_ten_minutes(hold, other_student, therapist, slot, clock):
    assert slot not in list_slots(other_student, therapist)
    clock.advance(timedelta(minutes=10))
    assert slot in list_slots(other_student, therapist)


def test_holder_sees_the_slot_as_held(hold, student, therapist, slot):
    assert slot | {"state": "held"} in list_slots(student, therapist)


def test_job_stores_the_expiry(context, hold, clock, run_due_jobs):
    clock.advance(timedelta(minutes=10))
    run_due_jobs()
    assert list_rows(context, Booking)[0].status == "cancelled"


def test_expired_hold_is_in_no_list(hold, student, clock):
    clock.advance(timedelta(minutes=10))
    assert student.get("/therapy").json()["hold"] is None
    assert student.get("/bookings?period=past").json()["items"] == []


def test_repeated_hold_does_not_extend_it(hold, student, slot, clock):
    clock.advance(timedelta(minutes=5))
    assert hold_slot(student, slot).json() == hold


def test_new_hold_releases_the_previous_one(hold, student, therapist, slot):
    hold_slot(student, list_slots(student, therapist)[1])
    assert slot in list_slots(student, therapist)


def test_release_reopens_the_slot(hold, student, therapist, slot):
    student.delete(f"/slots/{slot['id']}/hold")
    assert slot in list_slots(student, therapist)


def test_other_student_cannot_release_a_hold(hold, student, other_student, slot):
    other_student.delete(f"/slots/{slot['id']}/hold")
    assert student.get("/therapy").json()["hold"] == hold


def test_started_slot_cannot_be_held(student, slot, clock):
    clock.advance(timedelta(hours=48))
    assert_error(hold_slot(student, slot), 404, "slot_not_found")


def test_therapist_cannot_hold_their_own_slot(therapist, slot):
    assert_error(hold_slot(therapist, slot), 409, "own_slot")


def test_student_cannot_book_two_sessions_at_one_time(factory, booking, student, clock):
    slot = create_slot(create_therapist(factory), clock, timedelta(hours=48, minutes=30))
    assert_error(hold_slot(student, slot), 409, "booking_overlap")


def test_hold_is_refused_at_the_booking_limit(max_bookings, student, slot):
    assert_error(hold_slot(student, slot), 409, "booking_limit_reached")


def test_cancelled_booking_does_not_count_towards_the_limit(max_bookings, student, slot):
    cancel_booking(student, max_bookings[0])
    assert hold_slot(student, slot).status_code == 200


def test_started_booking_does_not_count_towards_the_limit(max_bookings, student, slot, clock):
    clock.advance(timedelta(hours=1))
    assert hold_slot(student, slot).status_code == 200


def test_payment_confirms_the_booking(booking, other_student, slot, clock):
    clock.advance(timedelta(minutes=10))
    assert booking["status"] == "confirmed"
    assert_error(hold_slot(other_student, slot), 409, "slot_taken")


def test_hold_keeps_the_fee_that_it_showed(factory, hold, student, therapist):
    factory.save(Therapist(user_id=therapist.id, fee_minor=99_000))
    assert pay_for_booking(student, hold).json()["amountMinor"] == 20_000


def test_second_key_for_one_booking_returns_the_first_payment(booking, student):
    assert pay_for_booking(student, booking).json()["id"] == booking["paymentId"]


def test_failed_payment_reopens_the_slot(hold, student, therapist, slot):
    pay_for_booking(student, hold, DECLINED_CARD)
    assert slot in list_slots(student, therapist)


def test_expired_hold_cannot_be_paid(hold, student, clock):
    clock.advance(timedelta(minutes=10))
    assert_error(pay_for_booking(student, hold), 409, "hold_expired")


def test_late_payment_confirms_a_slot_that_is_still_free(hold, student, clock, run_due_jobs):
    pay_for_booking(student, hold, LATE_SUCCESS_CARD)
    clock.advance(timedelta(minutes=11))
    run_due_jobs()
    assert get_booking(student, hold)["status"] == "confirmed"


def test_late_payment_is_refunded_when_another_student_holds_the_slot(
    hold, student, other_student, slot, clock
):
    payment = pay_for_booking(student, hold, LATE_SUCCESS_CARD).json()
    clock.advance(timedelta(minutes=11))
    other_hold = hold_slot(other_student, slot).json()
    assert get_payment(student, payment["id"])["status"] == "refunded"
    assert get_booking(other_student, other_hold)["status"] == "pending_payment"


def test_late_payment_ends_the_students_overlapping_hold(factory, hold, student, clock):
    other_slot = create_slot(create_therapist(factory), clock, timedelta(hours=48, minutes=30))
    payment = pay_for_booking(student, hold, LATE_SUCCESS_CARD).json()
    clock.advance(timedelta(minutes=11))
    other_hold = hold_slot(student, other_slot).json()

    get_payment(student, payment["id"])

    assert_error(pay_for_booking(student, other_hold), 409, "hold_expired")


def test_holding_again_with_a_pending_payment_does_not_charge_again(hold, student, slot, clock):
    payment = pay_for_booking(student, hold, LATE_SUCCESS_CARD).json()
    clock.advance(timedelta(minutes=10))
    renewed = hold_slot(student, slot).json()
    assert renewed["status"] == "pending_payment"
    assert pay_for_booking(student, renewed).json() == payment


def test_payment_for_a_released_hold_is_refunded(hold, student, slot, clock):
    payment = pay_for_booking(student, hold, PENDING_SUCCESS_CARD).json()
    student.delete(f"/slots/{slot['id']}/hold")
    clock.advance(timedelta(minutes=1))
    assert get_payment(student, payment["id"])["status"] == "refunded"


def test_payment_is_refunded_after_a_deletion_request(factory, hold, student, therapist, clock):
    payment = pay_for_booking(student, hold, PENDING_SUCCESS_CARD).json()
    factory.save(User(id=therapist.id, deletion_requested_at=clock.now()))
    clock.advance(timedelta(minutes=1))
    assert get_payment(student, payment["id"])["status"] == "refunded"


def test_zero_fee_needs_no_payment(factory, student, clock):
    slot = create_slot(create_therapist(factory, fee_minor=0), clock)
    hold_slot(student, slot)
    booking = student.post("/bookings", json={"slotId": slot["id"]}).json()
    assert (booking["status"], booking["paymentId"]) == ("confirmed", None)


def test_fee_cannot_be_skipped(hold, student, slot):
    assert_error(student.post("/bookings", json={"slotId": slot["id"]}), 403, "payment_required")


def test_booking_needs_a_hold(student, slot):
    assert_error(student.post("/bookings", json={"slotId": slot["id"]}), 409, "hold_expired")

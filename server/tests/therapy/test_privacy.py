import logging
import re
from datetime import timedelta

import pytest
from sqlalchemy import delete

from mudarraj.accounts.models import User
from mudarraj.checkout.fulfilment import refund_course_payment
from mudarraj.notifications.models import Notification
from mudarraj.payments.models import Payment
from mudarraj.payments.service import PaymentNotFoundError, list_therapy_totals
from mudarraj.therapy.administration import close_user_bookings
from mudarraj.therapy.booking_queries import list_future_bookings
from tests.support.assertions import assert_error
from tests.support.payments import list_rows, pay_for_booking
from tests.support.therapy import book_slot, cancel_booking, get_booking, hold_slot


def erase_user(session, user_id, now):
    close_user_bookings(session, user_id, now)
    session.execute(delete(User).filter_by(id=user_id))


@pytest.mark.parametrize("role", ["student", "staff", "therapist"])
def test_other_user_gets_404_for_a_booking(factory, booking, role):
    other, path = factory.create_user(role=role), f"/bookings/{booking['id']}"
    responses = [other.post(f"{path}/{action}") for action in ("cancel", "confirm", "no-show")]
    for response in [other.get(path), pay_for_booking(other, booking), *responses]:
        assert_error(response, 404, "booking_not_found")


def test_other_user_lists_no_booking(factory, booking):
    other = factory.create_user(role="therapist")
    assert other.get("/bookings").json()["items"] == []
    assert other.get("/schedule/bookings").json()["items"] == []
    assert other.get("/therapy").json()["upcomingBookings"] == []


def test_therapist_cannot_read_a_hold(student, therapist, slot):
    hold = hold_slot(student, slot).json()
    assert_error(therapist.get(f"/bookings/{hold['id']}"), 404, "booking_not_found")


def test_access_log_omits_therapy_routes(student, slot, caplog):
    with caplog.at_level(logging.INFO, "mudarraj.access"):
        book_slot(student, slot)
    routes = [record.fields["route"] for record in caplog.records if hasattr(record, "fields")]
    assert routes == ["/payments"]


def test_notification_text_does_not_reveal_therapy(context, booking, clock, run_due_jobs):
    clock.advance(timedelta(hours=47))
    run_due_jobs()
    rows = list_rows(context, Notification)
    text = " ".join(row.title_ar + row.title_en + row.body_ar + row.body_en for row in rows)
    assert {row.kind for row in rows} == {"booking_change", "booking_reminder"}
    assert not re.search("therap|session|Rana|https|معالج|نفس|جلسة|رنا", text, re.IGNORECASE)


def test_therapy_totals_sum_payments_and_refunds(context, booking, student, slot):
    cancel_booking(student, booking)
    book_slot(student, slot)
    [total] = context.database.read(list_therapy_totals)
    assert (total.payment_count, total.paid_minor, total.refunded_minor) == (2, 40_000, 20_000)


def test_course_refund_cannot_reach_a_therapy_payment(context, booking, clock):
    with pytest.raises(PaymentNotFoundError):
        context.database.write(refund_course_payment, booking["paymentId"], clock.now())


def test_future_bookings_are_listed_for_both_parties(context, booking, student, therapist, clock):
    for user in (student, therapist):
        bookings = context.database.read(list_future_bookings, user.id, clock.now())
        assert [item.id for item in bookings] == [booking["id"]]


def test_student_erasure_keeps_anonymous_history(context, booking, student, therapist, clock):
    clock.advance(timedelta(days=3))
    context.database.write(erase_user, student.id, clock.now())
    kept = get_booking(therapist, booking)
    assert (kept["status"], kept["studentName"]) == ("completed", None)
    assert [payment.user_id for payment in list_rows(context, Payment)] == [None]


def test_therapist_erasure_refunds_a_future_booking(
    context, booking, student, therapist, clock, run_due_jobs
):
    context.database.write(erase_user, therapist.id, clock.now())
    run_due_jobs()
    kept = get_booking(student, booking)
    assert (kept["therapist"], kept["refundStatus"]) == (None, "refunded")

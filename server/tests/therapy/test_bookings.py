import re
from datetime import timedelta

import pytest

from mudarraj.notifications.models import Notification
from mudarraj.therapy.models import Booking
from tests.support.assertions import assert_error
from tests.support.messaging import list_notifications
from tests.support.payments import get_payment, list_rows
from tests.support.therapy import book_slot, cancel_booking, create_slot, get_booking, list_slots

SECOND = timedelta(seconds=1)
LEAD_TIME = timedelta(hours=48)


def confirm_booking(user, booking, **body):
    return user.post(f"/bookings/{booking['id']}/confirm", json=body)


def list_recipient_ids(context, kind):
    return sorted(row.user_id for row in list_rows(context, Notification) if row.kind == kind)


def test_cancellation_48_hours_ahead_refunds_the_payment(booking, student):
    cancelled = cancel_booking(student, booking).json()
    assert (cancelled["status"], cancelled["refundStatus"]) == ("cancelled", "refunded")
    assert get_payment(student, booking["paymentId"])["status"] == "refunded"


@pytest.mark.parametrize(
    ("notice", "is_refundable", "refund_status"),
    [(timedelta(hours=24), True, "refunded"), (timedelta(hours=24) - SECOND, False, "none")],
)
def test_refund_needs_24_hours_of_notice(
    booking, student, clock, notice, is_refundable, refund_status
):
    clock.advance(LEAD_TIME - notice)
    assert get_booking(student, booking)["isRefundable"] is is_refundable
    assert cancel_booking(student, booking).json()["refundStatus"] == refund_status


def test_cancellation_is_refused_when_the_promised_refund_has_lapsed(booking, student, clock):
    clock.advance(timedelta(hours=24) + SECOND)
    response = cancel_booking(student, booking, expectsRefund=True)
    assert_error(response, 409, "refund_deadline_passed")


def test_student_cannot_cancel_from_the_start(booking, student, clock):
    clock.advance(LEAD_TIME)
    assert_error(cancel_booking(student, booking), 409, "cancellation_not_allowed")


def test_repeated_cancellation_returns_the_same_booking(booking, student):
    assert cancel_booking(student, booking).json() == cancel_booking(student, booking).json()


def test_cancellation_stands_when_the_refund_fails(context, booking, student):
    context.payment_gateways["test_card"].is_reachable = False
    cancelled = cancel_booking(student, booking).json()
    assert (cancelled["status"], cancelled["refundStatus"]) == ("cancelled", "pending")


def test_slot_cancelled_by_the_student_reopens(booking, student, therapist, slot):
    cancel_booking(student, booking)
    assert slot in list_slots(student, therapist)


def test_slot_cancelled_by_the_therapist_stays_closed(booking, therapist, slot, clock):
    cancel_booking(therapist, booking)
    # A new rule generates all of the therapist's slots again.
    create_slot(therapist, clock, timedelta(days=5))
    assert slot["startAt"] not in [item["startAt"] for item in list_slots(therapist, therapist)]


def test_late_cancellation_by_the_therapist_refunds(booking, therapist, clock):
    clock.advance(LEAD_TIME - SECOND)
    cancelled = cancel_booking(therapist, booking).json()
    assert (cancelled["cancelledBy"], cancelled["refundStatus"]) == ("therapist", "refunded")


def test_each_booking_has_its_own_room(booking, student, therapist):
    other = book_slot(student, list_slots(student, therapist)[0])
    assert re.fullmatch(r"https://meet\.example/[0-9a-f]{32}", booking["meetingUrl"])
    assert other["meetingUrl"] != booking["meetingUrl"]


def test_cancelled_booking_has_no_link(booking, student):
    assert cancel_booking(student, booking).json()["meetingUrl"] is None


def test_confirm_records_the_acceptance(booking, student, therapist):
    confirm_booking(therapist, booking)
    assert get_booking(student, booking) == booking | {"acceptedAt": "2027-03-01T09:00:00Z"}


def test_confirm_sets_the_link(booking, student, therapist):
    confirm_booking(therapist, booking, meetingUrl="https://clinic.example/room")
    assert get_booking(student, booking)["meetingUrl"] == "https://clinic.example/room"


@pytest.mark.parametrize("url", ["http://clinic.example", "javascript:alert(1)", "https://"])
def test_link_must_be_https(booking, therapist, url):
    assert_error(confirm_booking(therapist, booking, meetingUrl=url), 422, "invalid_input")


def test_confirm_requires_a_link_without_a_meeting_base_url(settings, student, therapist, slot):
    settings.meeting_base_url = None
    booking = book_slot(student, slot)
    assert booking["meetingUrl"] is None
    assert_error(confirm_booking(therapist, booking), 422, "meeting_url_required")


def test_student_cannot_confirm(booking, student):
    assert_error(confirm_booking(student, booking), 409, "confirmation_not_allowed")


@pytest.mark.parametrize(
    ("elapsed", "status"),
    [
        (timedelta(minutes=15) - SECOND, "confirmed"),
        (timedelta(minutes=15), "no_show"),
        (timedelta(hours=48), "no_show"),
        (timedelta(hours=48) + SECOND, "completed"),
    ],
)
def test_no_show_is_allowed_from_15_minutes_to_48_hours(
    booking, therapist, clock, run_due_jobs, elapsed, status
):
    clock.advance(LEAD_TIME + elapsed)
    run_due_jobs()
    therapist.post(f"/bookings/{booking['id']}/no-show")
    assert get_booking(therapist, booking)["status"] == status


def test_student_cannot_mark_a_no_show(booking, student, clock):
    clock.advance(LEAD_TIME + timedelta(minutes=20))
    assert_error(student.post(f"/bookings/{booking['id']}/no-show"), 409, "no_show_not_allowed")


def test_job_completes_a_past_booking(context, booking, clock, run_due_jobs):
    clock.advance(LEAD_TIME + timedelta(minutes=50))
    run_due_jobs()
    assert list_rows(context, Booking)[0].status == "completed"


def test_overview_has_the_emergency_number_and_upcoming_bookings(booking, student):
    expected = {"emergencyNumber": "112", "upcomingBookings": [booking], "hold": None}
    assert student.get("/therapy").json() == expected


def test_therapist_lists_the_booking_with_the_student_name(booking, therapist):
    [item] = therapist.get("/schedule/bookings").json()["items"]
    assert (item["id"], item["studentName"]) == (booking["id"], "User 1")


@pytest.mark.parametrize(("period", "day_count", "step"), [("upcoming", 0, 1), ("past", 7, -1)])
def test_bookings_are_paged_from_the_nearest(
    student, therapist, clock, monkeypatch, period, day_count, step
):
    monkeypatch.setattr("mudarraj.therapy.booking_queries.PAGE_SIZE", 2)
    slots = [create_slot(therapist, clock, timedelta(days=days)) for days in (1, 2, 3)]
    booking_ids = [book_slot(student, slot)["id"] for slot in slots]
    clock.advance(timedelta(days=day_count))
    first = student.get(f"/bookings?period={period}").json()
    second = student.get(f"/bookings?period={period}&cursor={first['nextCursor']}").json()
    assert [item["id"] for item in first["items"] + second["items"]] == booking_ids[::step]


def test_new_booking_notifies_only_the_therapist(context, booking, therapist):
    assert list_recipient_ids(context, "booking_change") == [therapist.id]


def test_cancellation_by_the_therapist_notifies_the_student(booking, student, therapist):
    cancel_booking(therapist, booking)

    assert [item["kind"] for item in list_notifications(student)] == ["booking_change"]


def test_no_reminder_is_sent_more_than_an_hour_ahead(context, booking, clock, run_due_jobs):
    clock.advance(LEAD_TIME - timedelta(hours=1) - SECOND)

    run_due_jobs()

    assert list_recipient_ids(context, "booking_reminder") == []


def test_both_parties_get_one_reminder(context, booking, student, therapist, clock, run_due_jobs):
    clock.advance(LEAD_TIME - timedelta(hours=1))

    run_due_jobs()
    run_due_jobs()

    assert list_recipient_ids(context, "booking_reminder") == sorted([therapist.id, student.id])


def test_booking_states_its_time_limits(booking):
    names = ["durationMin", "holdDurationMin", "noShowDelayMin", "refundNoticeHours"]
    assert [booking[name] for name in names] == [50, 10, 15, 24]

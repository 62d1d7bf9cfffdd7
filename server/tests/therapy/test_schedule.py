from datetime import UTC, datetime, timedelta

import pytest

from mudarraj.therapy.slot_generation import list_due_therapist_ids
from tests.support.assertions import assert_error
from tests.support.therapy import add_rule, cancel_booking, get_booking, list_slots

MONDAY, WEDNESDAY, THURSDAY, FRIDAY, SUNDAY = 1, 3, 4, 5, 7
PROFILE = {
    "bioAr": "نبذة",
    "bioEn": "About me",
    "languages": ["ar"],
    "specialties": ["grief"],
    "feeMinor": 15_000,
    "currency": "JOD",
}


def list_start_times(therapist):
    return [slot["startAt"] for slot in list_slots(therapist, therapist)]


def advance_to_date(clock, month, day):
    clock.advance(datetime(2027, month, day, tzinfo=UTC) - clock.now())


def delete_first_rule(user, therapist):
    rule = therapist.get("/schedule").json()["rules"][0]
    return user.delete(f"/schedule/rules/{rule['id']}")


def test_rule_keeps_its_local_time_across_a_clock_change(therapist, clock):
    advance_to_date(clock, 4, 25)
    add_rule(therapist, MONDAY, "10:00", "Africa/Cairo")
    assert list_start_times(therapist) == ["2027-04-26T08:00:00Z", "2027-05-03T07:00:00Z"]


def test_skipped_local_time_has_no_slot(therapist, clock):
    advance_to_date(clock, 4, 25)
    add_rule(therapist, FRIDAY, "00:30", "Africa/Cairo")
    assert list_start_times(therapist) == ["2027-05-06T21:30:00Z"]


def test_repeated_local_time_has_one_slot(therapist, clock):
    advance_to_date(clock, 10, 25)
    add_rule(therapist, THURSDAY, "23:00", "Africa/Cairo")
    assert list_start_times(therapist) == ["2027-10-28T20:00:00Z", "2027-11-04T21:00:00Z"]


def test_job_keeps_14_days_of_slots(therapist, slot, clock, run_due_jobs):
    advance_to_date(clock, 3, 17)
    run_due_jobs()
    assert list_start_times(therapist) == ["2027-03-17T09:00:00Z", "2027-03-24T09:00:00Z"]


def test_job_keeps_existing_slots(therapist, slot, clock, run_due_jobs):
    later_slot = list_slots(therapist, therapist)[1]
    clock.advance(timedelta(days=7))
    run_due_jobs()
    assert list_slots(therapist, therapist)[0] == later_slot


@pytest.mark.parametrize(("elapsed_hours", "is_due"), [(6 * 24, False), (6 * 24 + 1, True)])
def test_therapist_is_due_a_day_before_slots_would_be_missing(
    context, therapist, slot, clock, elapsed_hours, is_due
):
    now = clock.now() + timedelta(hours=elapsed_hours)
    assert (therapist.id in context.database.read(list_due_therapist_ids, now)) is is_due


def test_job_leaves_no_therapist_due(context, slot, clock, run_due_jobs):
    clock.advance(timedelta(days=7))
    run_due_jobs()
    assert context.database.read(list_due_therapist_ids, clock.now()) == []


def test_rule_accepts_arabic_digits(therapist):
    assert add_rule(therapist, MONDAY, "١٨:٣٠").json()["rules"][0]["localTime"] == "18:30"


@pytest.mark.parametrize(
    ("first", "second"),
    [
        ((MONDAY, "10:00"), (MONDAY, "10:00")),
        ((MONDAY, "10:00"), (MONDAY, "10:49")),
        ((SUNDAY, "23:30"), (MONDAY, "00:00")),
        ((MONDAY, "10:00", "Asia/Riyadh"), (MONDAY, "10:00", "Africa/Cairo")),
    ],
)
def test_overlapping_rule_is_refused(therapist, first, second):
    add_rule(therapist, *first)
    assert_error(add_rule(therapist, *second), 409, "rule_overlap")


def test_adjacent_rule_is_accepted(therapist):
    add_rule(therapist, MONDAY, "10:00")
    assert len(add_rule(therapist, MONDAY, "10:50").json()["rules"]) == 2


def test_unknown_time_zone_is_refused(therapist):
    assert_error(add_rule(therapist, MONDAY, "10:00", "../Amman"), 422, "time_zone_invalid")


def test_removing_a_rule_removes_only_its_open_slots(booking, student, therapist):
    delete_first_rule(therapist, therapist)
    assert list_start_times(therapist) == []
    assert get_booking(student, booking) == booking


def test_slot_of_a_removed_rule_does_not_reopen(booking, student, therapist):
    delete_first_rule(therapist, therapist)
    cancel_booking(student, booking)
    assert list_start_times(therapist) == []


def test_new_rule_does_not_overlap_a_booked_slot(booking, therapist):
    delete_first_rule(therapist, therapist)
    add_rule(therapist, WEDNESDAY, "09:30")
    assert list_start_times(therapist) == ["2027-03-10T09:30:00Z"]


def test_job_adds_the_slot_that_a_cancelled_booking_overlapped(
    booking, student, therapist, run_due_jobs
):
    delete_first_rule(therapist, therapist)
    add_rule(therapist, WEDNESDAY, "09:30")
    cancel_booking(student, booking)
    run_due_jobs()
    assert list_start_times(therapist) == ["2027-03-03T09:30:00Z", "2027-03-10T09:30:00Z"]


def test_other_therapist_cannot_remove_a_rule(factory, therapist, slot):
    delete_first_rule(factory.create_user(role="therapist"), therapist)
    assert slot in list_slots(therapist, therapist)


def test_exception_removes_one_local_date(therapist):
    add_rule(therapist, WEDNESDAY, "01:00", "Asia/Amman")
    assert therapist.put("/schedule/exceptions/2027-03-03").json()["exceptionDates"] == [
        "2027-03-03"
    ]
    assert list_start_times(therapist) == ["2027-03-09T22:00:00Z"]


def test_removing_an_exception_restores_its_slots(therapist, slot):
    therapist.put("/schedule/exceptions/2027-03-03")
    therapist.delete("/schedule/exceptions/2027-03-03")
    assert slot["startAt"] in list_start_times(therapist)


def test_past_exception_is_refused(therapist, clock):
    past_date = (clock.now() - timedelta(days=2)).date()
    assert_error(therapist.put(f"/schedule/exceptions/{past_date}"), 422, "date_out_of_range")


def test_students_see_the_saved_profile(student, therapist):
    therapist.put("/schedule/profile", json=PROFILE)
    card = student.get(f"/therapists/{therapist.id}").json()
    assert card.items() >= (PROFILE | {"nameAr": "رنا خليل"}).items()


def test_therapist_cannot_verify_their_own_profile(factory):
    therapist = factory.create_user(role="therapist")
    schedule = therapist.put("/schedule/profile", json=PROFILE | {"verified": True}).json()
    assert schedule["profile"]["verified"] is False


def test_schedule_requires_the_therapist_role(student):
    for response in [
        student.get("/schedule"),
        student.get("/schedule/bookings"),
        student.put("/schedule/profile", json=PROFILE),
        student.put("/schedule/exceptions/2027-03-03"),
        add_rule(student, MONDAY, "10:00"),
    ]:
        assert_error(response, 403, "role_required")

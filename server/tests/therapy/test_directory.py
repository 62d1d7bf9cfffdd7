from datetime import timedelta

import pytest

from mudarraj.accounts.models import User
from mudarraj.core.errors import ConflictError
from mudarraj.therapy.administration import verify_therapist, withdraw_verification
from tests.support.assertions import assert_error
from tests.support.therapy import create_therapist, get_booking, hold_slot


def list_therapist_ids(user, **params):
    return [item["userId"] for item in user.get("/therapists", params=params).json()["items"]]


def test_therapist_is_listed_only_after_verification(factory, student):
    therapist = create_therapist(factory, verified=False)
    assert list_therapist_ids(student) == []
    factory.context.database.write(verify_therapist, therapist.id)
    assert list_therapist_ids(student) == [therapist.id]


def test_verification_requires_a_licence_number(factory):
    therapist = create_therapist(factory, verified=False, licence_number="")
    with pytest.raises(ConflictError, match="licence_number"):
        factory.context.database.write(verify_therapist, therapist.id)


def test_deletion_request_delists_a_therapist(factory, student, therapist, clock):
    factory.save(User(id=therapist.id, deletion_requested_at=clock.now()))
    assert list_therapist_ids(student) == []


def test_language_filter_selects_its_speakers(factory, student, therapist):
    speaker = create_therapist(factory, languages=["fr"])
    assert list_therapist_ids(student, language="fr") == [speaker.id]


def test_specialty_filter_matches_whole_values(factory, student):
    create_therapist(factory, specialties=["exam_anxiety"])
    specialist = create_therapist(factory, specialties=["sleep", "anxiety"])
    assert list_therapist_ids(student, specialty="anxiety") == [specialist.id]


def test_list_is_paged(factory, student, monkeypatch):
    monkeypatch.setattr("mudarraj.therapy.directory.PAGE_SIZE", 2)
    user_ids = sorted(create_therapist(factory).id for _ in range(3))
    cursor = student.get("/therapists").json()["nextCursor"]
    assert list_therapist_ids(student) + list_therapist_ids(student, cursor=cursor) == user_ids


def test_card_has_the_next_open_slot(booking, student, therapist):
    assert student.get(f"/therapists/{therapist.id}").json()["nextSlotAt"] == "2027-03-10T09:00:00Z"


def test_withdrawal_hides_the_therapist_and_the_slots(context, student, therapist, slot, clock):
    context.database.write(withdraw_verification, therapist.id, clock.now())
    assert_error(student.get(f"/therapists/{therapist.id}"), 404, "therapist_not_found")
    assert_error(student.get(f"/therapists/{therapist.id}/slots"), 404, "therapist_not_found")
    assert_error(hold_slot(student, slot), 404, "slot_not_found")


def test_withdrawal_cancels_and_refunds_future_bookings(
    context, booking, student, therapist, clock, run_due_jobs
):
    clock.advance(timedelta(hours=47))
    context.database.write(withdraw_verification, therapist.id, clock.now())
    run_due_jobs()
    cancelled = get_booking(student, booking)
    assert (cancelled["status"], cancelled["refundStatus"]) == ("cancelled", "refunded")


def test_card_states_the_session_duration(student, therapist):
    assert student.get(f"/therapists/{therapist.id}").json()["durationMin"] == 50


def test_slot_states_the_refund_notice(slot):
    assert slot["refundNoticeHours"] == 24

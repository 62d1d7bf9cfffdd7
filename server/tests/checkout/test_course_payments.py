from datetime import timedelta

import anyio
import pytest

from mudarraj.enrolments.models import Enrolment
from mudarraj.payments.models import Payment
from tests.support.assertions import assert_error
from tests.support.card_gateway import (
    DECLINED_CARD,
    PENDING_DECLINED_CARD,
    PENDING_SUCCESS_CARD,
    TIMEOUT_CARD,
)
from tests.support.payments import (
    build_payment_body,
    get_payment,
    is_enrolled,
    list_rows,
    pay_for_course,
)


def test_payment_unlocks_the_lectures(factory, student, course):
    path = f"/lectures/{factory.create_lecture(course).id}/media"
    assert student.get(path).status_code == 403
    assert pay_for_course(student, course).json()["status"] == "succeeded"
    assert student.get(path).status_code == 200


def test_server_fixes_the_amount(student, course, gateway):
    payment = pay_for_course(student, course, amountMinor=1).json()
    assert gateway.charges[payment["id"]].amount_minor == 12_500


def test_changed_price_is_refused(student, course):
    assert_error(pay_for_course(student, course, expectedAmountMinor=10_000), 409, "price_changed")


def test_declined_card_does_not_enrol(student, course):
    payment = pay_for_course(student, course, DECLINED_CARD).json()
    assert (payment["status"], payment["failureCode"]) == ("failed", "card_declined")
    assert not is_enrolled(student, course)


def test_new_key_pays_after_a_failure(student, course):
    pay_for_course(student, course, DECLINED_CARD)
    assert pay_for_course(student, course).json()["status"] == "succeeded"


@pytest.mark.parametrize("second_key", ["first", "second"])
def test_buying_again_makes_one_payment_and_enrolment(context, student, course, second_key):
    first = pay_for_course(student, course, idempotencyKey="first").json()
    assert pay_for_course(student, course, idempotencyKey=second_key).json() == first
    assert len(list_rows(context, Payment)) == len(list_rows(context, Enrolment)) == 1


def test_second_key_does_not_charge_while_a_payment_is_pending(student, course, gateway):
    first = pay_for_course(student, course, PENDING_SUCCESS_CARD).json()
    assert pay_for_course(student, course).json() == first
    assert len(gateway.charges) == 1


def test_key_cannot_be_reused_for_another_course(factory, student, course):
    pay_for_course(student, course, idempotencyKey="key")
    response = pay_for_course(student, factory.create_course(price_minor=1), idempotencyKey="key")
    assert_error(response, 409, "idempotency_key_reused")


@pytest.mark.parametrize(
    ("values", "status_code", "code"),
    [
        ({"price_minor": 0}, 409, "payment_not_required"),
        ({"price_minor": 1, "published": False}, 404, "course_not_found"),
    ],
)
def test_course_that_is_not_for_sale_is_refused(factory, student, values, status_code, code):
    assert_error(pay_for_course(student, factory.create_course(**values)), status_code, code)


def test_enrolled_student_is_not_charged(factory, course):
    response = pay_for_course(factory.create_enrolled_student(course), course)
    assert_error(response, 409, "already_enrolled")


def test_unknown_method_is_refused(student, course):
    assert_error(pay_for_course(student, course, method="cash"), 422, "payment_method_unknown")


@pytest.mark.parametrize("items", [{}, {"courseId": "a", "bookingId": "b"}])
def test_payment_needs_exactly_one_item(student, items):
    assert_error(student.post("/payments", json=build_payment_body(**items)), 422, "invalid_input")


def test_job_enrols_when_a_pending_payment_succeeds(student, course, clock, run_due_jobs):
    pay_for_course(student, course, PENDING_SUCCESS_CARD)
    assert not is_enrolled(student, course)
    clock.advance(timedelta(minutes=1))
    run_due_jobs()
    assert is_enrolled(student, course)


def test_status_lookup_settles_a_pending_payment(student, course, clock):
    payment = pay_for_course(student, course, PENDING_DECLINED_CARD).json()
    clock.advance(timedelta(minutes=1))
    assert get_payment(student, payment["id"])["status"] == "failed"


def test_payment_is_refunded_when_an_enrolment_was_granted_first(factory, student, course, clock):
    payment = pay_for_course(student, course, PENDING_SUCCESS_CARD).json()
    factory.enrol(student, course)
    clock.advance(timedelta(minutes=1))
    assert get_payment(student, payment["id"])["status"] == "refunded"


def test_gateway_that_does_not_answer_gives_a_clear_error(student, course, gateway, monkeypatch):
    monkeypatch.setattr("mudarraj.payments.gateways.GATEWAY_TIMEOUT_SEC", 0)
    monkeypatch.setattr(gateway, "create_charge", lambda _request: anyio.sleep_forever())
    assert_error(pay_for_course(student, course), 503, "payment_outcome_unknown")


def test_lookup_by_key_finds_the_outcome_after_a_timeout(student, course):
    pay_for_course(student, course, TIMEOUT_CARD, idempotencyKey="key")
    assert student.get("/payments/by-key/key").json()["status"] == "succeeded"
    assert is_enrolled(student, course)


def test_charge_that_never_arrived_fails(student, course, gateway, clock):
    gateway.is_reachable = False
    pay_for_course(student, course, idempotencyKey="key")
    gateway.is_reachable = True
    assert student.get("/payments/by-key/key").json()["status"] == "pending"
    clock.advance(timedelta(minutes=1))
    assert student.get("/payments/by-key/key").json()["failureCode"] == "charge_not_received"


def test_same_key_sends_a_charge_that_never_arrived(student, course, gateway):
    gateway.is_reachable = False
    pay_for_course(student, course, idempotencyKey="key")
    gateway.is_reachable = True
    assert pay_for_course(student, course, idempotencyKey="key").json()["status"] == "succeeded"


def test_job_enrols_after_a_crash_that_follows_the_charge(student, course, run_due_jobs):
    def raise_crash(*_args):
        raise RuntimeError("crash")

    with pytest.MonkeyPatch.context() as patch:
        patch.setattr("mudarraj.checkout.fulfilment.create_enrolment", raise_crash)
        with pytest.raises(RuntimeError, match="crash"):
            pay_for_course(student, course)
    run_due_jobs()
    assert is_enrolled(student, course)


def test_no_transaction_is_open_during_a_charge(context, student, course, gateway, monkeypatch):
    engines = [context.database.read_engine, context.database.write_engine]
    create_charge, connection_counts = gateway.create_charge, []

    def count_connections(request):
        connection_counts.append(sum(engine.pool.checkedout() for engine in engines))
        return create_charge(request)

    monkeypatch.setattr(gateway, "create_charge", count_connections)
    pay_for_course(student, course)
    assert connection_counts == [0]


def test_other_user_cannot_read_a_payment(factory, student, course):
    payment = pay_for_course(student, course, idempotencyKey="key").json()
    other = factory.create_user()
    assert_error(other.get(f"/payments/{payment['id']}"), 404, "payment_not_found")
    assert_error(other.get("/payments/by-key/key"), 404, "payment_not_found")
    assert other.get("/payments").json()["items"] == []


def test_history_names_the_course(student, course):
    pay_for_course(student, course)
    assert student.get("/payments").json()["items"][0]["courseTitleEn"] == "Anatomy"


def test_history_is_paged_newest_first(student, course, clock, monkeypatch):
    monkeypatch.setattr("mudarraj.payments.service.PAGE_SIZE", 2)
    payment_ids = []
    for _ in range(3):
        payment_ids.insert(0, pay_for_course(student, course, DECLINED_CARD).json()["id"])
        clock.advance(timedelta(seconds=1))
    first = student.get("/payments").json()
    second = student.get("/payments", params={"cursor": first["nextCursor"]}).json()
    assert [item["id"] for item in first["items"] + second["items"]] == payment_ids

from datetime import timedelta
from threading import Event

import pytest
from fastapi.testclient import TestClient

from mudarraj.accounts.models import User
from mudarraj.app import create_app
from mudarraj.checkout.fulfilment import refund_course_payment
from mudarraj.core.context import Job
from mudarraj.jobs import create_scheduler
from mudarraj.payments.models import Payment
from mudarraj.privacy import jobs as privacy_jobs
from mudarraj.privacy.erasure import ERASURE_DELAY
from mudarraj.therapy import jobs as therapy_jobs
from tests.support.card_gateway import PENDING_SUCCESS_CARD
from tests.support.payments import list_rows, pay_for_course
from tests.support.therapy import create_slot, create_therapist, list_slots


@pytest.fixture
def fail_first_call(monkeypatch):
    def patch_function(owner, name):
        function = getattr(owner, name)

        def raise_once(*_arguments):
            setattr(owner, name, function)
            raise RuntimeError(f"{name} failed")

        monkeypatch.setattr(owner, name, raise_once)

    return patch_function


@pytest.fixture
def course(factory):
    return factory.create_course(price_minor=12_500)


def list_payment_statuses(context):
    return sorted(payment.status for payment in list_rows(context, Payment))


def test_job_runs_when_the_server_starts(context):
    has_run = Event()

    async def record_run(_context):
        has_run.set()

    with TestClient(create_app(context, [Job(record_run, timedelta(days=1))])):
        assert has_run.wait(timeout=60)


def test_late_run_is_not_skipped(context, client):
    def get_grace_time():
        scheduler = create_scheduler(context, privacy_jobs.JOBS)
        scheduler.start(paused=True)
        [job] = scheduler.get_jobs()
        scheduler.shutdown()
        return job.misfire_grace_time

    assert client.portal.call(get_grace_time) is None


def test_failed_erasure_does_not_block_the_next(
    context, factory, clock, fail_first_call, run_due_jobs
):
    for _ in range(2):
        factory.create_user(deletion_requested_at=clock.now() - ERASURE_DELAY)
    fail_first_call(privacy_jobs, "erase_user_if_due")

    run_due_jobs()

    assert len(list_rows(context, User)) == 1


def test_failed_settlement_does_not_block_the_next(
    context, factory, course, clock, fail_first_call, run_due_jobs
):
    for _ in range(2):
        pay_for_course(factory.create_user(), course, PENDING_SUCCESS_CARD)
    clock.advance(timedelta(minutes=1))
    fail_first_call(context.payment_gateways["test_card"], "find_charge")

    run_due_jobs()

    assert list_payment_statuses(context) == ["pending", "succeeded"]


def test_failed_refund_does_not_block_the_next(
    context, factory, course, clock, fail_first_call, run_due_jobs
):
    for _ in range(2):
        payment = pay_for_course(factory.create_user(), course).json()
        context.database.write(refund_course_payment, payment["id"], clock.now())
    fail_first_call(context.payment_gateways["test_card"], "refund_charge")

    run_due_jobs()

    assert list_payment_statuses(context) == ["refunded", "succeeded"]


def test_failed_slot_generation_does_not_block_the_next(
    factory, student, clock, fail_first_call, run_due_jobs
):
    therapists = [create_therapist(factory) for _ in range(2)]
    for therapist in therapists:
        create_slot(therapist, clock)
    clock.advance(timedelta(days=30))
    fail_first_call(therapy_jobs, "generate_slots")

    run_due_jobs()

    assert sorted(len(list_slots(student, therapist)) for therapist in therapists) == [0, 2]

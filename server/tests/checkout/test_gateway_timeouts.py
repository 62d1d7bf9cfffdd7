"""A gateway that accepts each call and never answers."""

from contextlib import contextmanager

import anyio
import pytest

from mudarraj.checkout.settlement import UNRECEIVED_CHARGE_TIMEOUT
from mudarraj.payments import gateways
from tests.support.assertions import assert_error
from tests.support.payments import get_payment, is_enrolled, pay_for_course
from tests.support.therapy import book_slot, cancel_booking


@pytest.fixture
def block_gateway(gateway):
    @contextmanager
    def block_gateway(*, applies_calls):
        def wrap_method(method):
            async def call_without_response(argument):
                if applies_calls:
                    await method(argument)
                await anyio.sleep_forever()

            return call_without_response

        with pytest.MonkeyPatch.context() as patch:
            patch.setattr(gateways, "GATEWAY_TIMEOUT_SEC", 0)
            for name in ["create_charge", "find_charge", "refund_charge"]:
                patch.setattr(gateway, name, wrap_method(getattr(gateway, name)))
            yield

    return block_gateway


def test_job_delivers_the_course_of_an_unanswered_charge(
    block_gateway, student, course, run_due_jobs
):
    with block_gateway(applies_calls=True):
        assert_error(pay_for_course(student, course), 503, "payment_outcome_unknown")
        run_due_jobs()

    run_due_jobs()

    assert is_enrolled(student, course)


def test_charge_that_never_arrived_can_be_repeated(
    block_gateway, gateway, student, course, clock, run_due_jobs
):
    with block_gateway(applies_calls=False):
        assert_error(pay_for_course(student, course), 503, "payment_outcome_unknown")
    clock.advance(UNRECEIVED_CHARGE_TIMEOUT)
    run_due_jobs()

    payment = pay_for_course(student, course).json()

    assert (payment["status"], list(gateway.charges)) == ("succeeded", [payment["id"]])


def test_job_pays_an_unanswered_refund(block_gateway, student, slot, run_due_jobs):
    booking = book_slot(student, slot)
    with block_gateway(applies_calls=False):
        assert cancel_booking(student, booking).json()["refundStatus"] == "pending"

    run_due_jobs()

    assert get_payment(student, booking["paymentId"])["status"] == "refunded"

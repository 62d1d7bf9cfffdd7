"""Parallel requests to two production processes that share one database."""

from collections import Counter
from concurrent.futures import ThreadPoolExecutor
from itertools import cycle
from threading import Barrier

import httpx2
import pytest

from dev.clock import AdjustableClock
from mudarraj.enrolments.models import Enrolment
from mudarraj.payments.models import Payment, Voucher
from mudarraj.therapy.models import Booking
from tests.support.payments import build_payment_body, issue_voucher, list_rows
from tests.support.processes import run_server
from tests.support.therapy import create_slot, create_therapist


@pytest.fixture
def clock():
    return AdjustableClock()


@pytest.fixture
def post_in_parallel(settings):
    def post_in_parallel(path, users_and_bodies):
        barrier = Barrier(len(users_and_bodies))

        def send_request(server, user_and_body):
            user, body = user_and_body
            headers = user.headers
            barrier.wait()
            return http.post(server.url + path, json=body, headers=headers)

        with ThreadPoolExecutor(len(users_and_bodies)) as executor:
            return list(executor.map(send_request, cycle([first, second]), users_and_bodies))

    with (
        run_server(settings) as first,
        run_server(settings) as second,
        httpx2.Client(timeout=120, limits=httpx2.Limits(max_connections=None)) as http,
    ):
        yield post_in_parallel


def test_200_parallel_holds_have_one_winner(context, factory, clock, post_in_parallel):
    slot = create_slot(create_therapist(factory), clock)
    requests = [(factory.create_user(), None) for _ in range(200)]
    responses = post_in_parallel(f"/slots/{slot['id']}/hold", requests)
    assert Counter(response.status_code for response in responses) == {200: 1, 409: 199}
    assert len(list_rows(context, Booking)) == 1


def test_voucher_spent_in_parallel_never_goes_below_zero(context, factory, post_in_parallel):
    course = factory.create_course(price_minor=3_000)
    body = build_payment_body(issue_voucher(context, 10_000), method="voucher", courseId=course.id)
    responses = post_in_parallel("/payments", [(factory.create_user(), body) for _ in range(30)])
    statuses = Counter(response.json()["status"] for response in responses)
    assert statuses == {"succeeded": 3, "failed": 27}
    assert list_rows(context, Voucher)[0].balance_minor == 1_000


def test_parallel_requests_for_one_course_charge_once(context, factory, student, post_in_parallel):
    course, code = factory.create_course(price_minor=3_000), issue_voucher(context, 100_000)
    bodies = [build_payment_body(code, method="voucher", courseId=course.id) for _ in range(5)]
    responses = post_in_parallel("/payments", [(student, body) for body in bodies * 4])
    assert {response.status_code for response in responses} == {200}
    assert len(list_rows(context, Payment)) == len(list_rows(context, Enrolment)) == 1
    assert list_rows(context, Voucher)[0].balance_minor == 97_000

from datetime import timedelta

import pytest

from mudarraj.checkout.fulfilment import refund_course_payment
from mudarraj.core.payment_gateway import ChargeRequest
from mudarraj.payments.gateways import create_payment_gateways
from mudarraj.payments.models import Voucher
from mudarraj.payments.vouchers import build_voucher
from tests.support.payments import issue_voucher, list_rows, pay_for_course


@pytest.fixture
def course(factory):
    return factory.create_course(price_minor=12_500)


@pytest.fixture
def code(context):
    return issue_voucher(context, 50_000)


def pay_with_voucher(user, course, code):
    return pay_for_course(user, course, code, method="voucher").json()


def get_balance(context):
    return list_rows(context, Voucher)[0].balance_minor


def exhaust_attempts(user, course):
    for _ in range(5):
        pay_with_voucher(user, course, "WRONG")


def test_production_has_only_the_voucher_gateway(context):
    gateways = create_payment_gateways(context.settings, context.database, context.clock)
    assert list(gateways) == ["voucher"]


def test_payment_debits_the_balance(context, student, course, code):
    assert pay_with_voucher(student, course, code)["status"] == "succeeded"
    assert get_balance(context) == 37_500


@pytest.mark.parametrize(
    "typed",
    ["ab10cd23ef45gh67", " AB10 CD23 EF45 GH67", "\u200fAB١٠-CD۲۳-EF45-GH67", "ABlO-CD23EF45GH67"],
)
def test_code_is_accepted_in_any_case_digits_and_spacing(factory, settings, student, course, typed):
    now = factory.context.clock.now()
    factory.save(build_voucher(settings.secret_key, "AB10-CD23-EF45-GH67", 50_000, "JOD", now))
    assert pay_with_voucher(student, course, typed)["status"] == "succeeded"


def test_code_is_not_stored(context, code):
    stored = str(vars(list_rows(context, Voucher)[0]))
    assert code not in stored
    assert code.replace("-", "") not in stored


def test_unknown_code_fails(student, course):
    assert pay_with_voucher(student, course, "WRONG")["failureCode"] == "voucher_invalid"


def test_balance_equal_to_the_price_pays(context, student, course):
    payment = pay_with_voucher(student, course, issue_voucher(context, 12_500))

    assert payment["status"] == "succeeded"


def test_insufficient_balance_fails_and_is_kept(context, student, course):
    payment = pay_with_voucher(student, course, issue_voucher(context, 12_499))
    assert payment["failureCode"] == "voucher_balance_insufficient"
    assert get_balance(context) == 12_499


def test_other_currency_fails(context, student, course):
    payment = pay_with_voucher(student, course, issue_voucher(context, 50_000, "SAR"))
    assert payment["failureCode"] == "voucher_currency_mismatch"


def test_valid_code_fails_after_five_invalid_codes(student, course, code):
    exhaust_attempts(student, course)
    assert pay_with_voucher(student, course, code)["failureCode"] == "voucher_attempts_exceeded"


def test_attempt_limit_ends_after_an_hour(student, course, code, clock):
    exhaust_attempts(student, course)
    clock.advance(timedelta(hours=1))
    assert pay_with_voucher(student, course, code)["status"] == "succeeded"


def test_attempt_limit_is_per_user(factory, student, course, code):
    exhaust_attempts(factory.create_user(), course)
    assert pay_with_voucher(student, course, code)["status"] == "succeeded"


def test_refund_restores_the_balance(context, student, course, code, clock, run_due_jobs):
    payment = pay_with_voucher(student, course, code)
    context.database.write(refund_course_payment, payment["id"], clock.now())
    run_due_jobs()
    assert get_balance(context) == 50_000


def test_repeated_charge_debits_once(context, client, student, course, code):
    payment = pay_with_voucher(student, course, code)
    request = ChargeRequest(payment["id"], student.id, 12_500, "JOD", code)
    client.portal.call(context.payment_gateways["voucher"].create_charge, request)
    assert get_balance(context) == 37_500


def test_repeated_refund_credits_once(context, client, student, course, code):
    payment = pay_with_voucher(student, course, code)
    for _ in range(2):
        client.portal.call(context.payment_gateways["voucher"].refund_charge, payment["id"])
    assert get_balance(context) == 50_000

import re

import pytest
from typer.testing import CliRunner

from mudarraj.backoffice.models import AuditEntry
from mudarraj.cli import app
from mudarraj.payments.models import Payment, Voucher
from tests.support.backoffice import find_row, read_text
from tests.support.payments import (
    get_payment,
    is_enrolled,
    issue_voucher,
    pay_for_booking,
    pay_for_course,
)
from tests.support.therapy import book_slot, create_slot, create_therapist, hold_slot

CODE_PATTERN = re.compile(r"\b[0-9A-Z]{4}(?:-[0-9A-Z]{4}){3}\b")


@pytest.fixture
def course(factory):
    return factory.create_course(price_minor=12_500)


def issue_vouchers(admin, **values):
    data = {"amount_minor": "20", "currency": "JOD", "count": "1"} | values
    return admin.post("/voucher/create", data=data)


def test_issued_voucher_pays_for_a_course(admin, course, student):
    code = CODE_PATTERN.search(read_text(issue_vouchers(admin)))[0]

    assert pay_for_course(student, course, code, method="voucher").json()["status"] == "succeeded"


def test_count_is_accepted_in_arabic_digits(admin):
    assert len(CODE_PATTERN.findall(read_text(issue_vouchers(admin, count="١٢")))) == 12


def test_voucher_without_value_is_refused(admin):
    assert "must be more than 0" in read_text(issue_vouchers(admin, amount_minor="0"))


def run_voucher_command(context):
    arguments = ["issue-vouchers", "١٢٫٥", "jod", "--count", "2"]
    return CliRunner().invoke(app, arguments, obj=lambda: context).stdout.split()


def test_command_prints_codes_that_pay(context, student, course):
    _, code = run_voucher_command(context)

    assert pay_for_course(student, course, code, method="voucher").json()["status"] == "succeeded"


def test_vouchers_from_the_command_line_are_audited(context):
    run_voucher_command(context)

    assert find_row(context, AuditEntry, kind="voucher").reference == "2 × 12.500 JOD"


def test_refund_returns_the_money_and_ends_the_enrolment(admin, course, student):
    payment = pay_for_course(student, course).json()

    admin.post(f"/payment/refund/{payment['id']}")

    assert get_payment(student, payment["id"])["status"] == "refunded"
    assert not is_enrolled(student, course)


def test_second_refund_is_refused(admin, course, student):
    url = f"/payment/refund/{pay_for_course(student, course).json()['id']}"
    admin.post(url)

    assert "already been refunded" in read_text(admin.post(url))


def test_paying_a_therapist_changes_no_page_but_the_overview(
    admin, context, factory, course, student, clock
):
    therapist = create_therapist(factory)
    slot, code = create_slot(therapist, clock), issue_voucher(context, 25_000)
    paths = [
        *("/payment/list", "/voucher/list", "/user/list", "/therapist/list", "/audit-entry/list"),
        f"/user/details/{student.id}",
        f"/therapist/details/{therapist.id}",
        f"/voucher/details/{find_row(context, Voucher).id}",
    ]
    expected_pages = [admin.get(path).text for path in paths]

    pay_for_booking(student, hold_slot(student, slot).json(), code, method="voucher")
    refused_payment = pay_for_course(student, course, code, method="voucher").json()

    assert refused_payment["failureCode"] == "voucher_balance_insufficient"
    assert [admin.get(path).text for path in paths] == expected_pages


@pytest.mark.parametrize(("method", "page"), [("GET", "details"), ("POST", "refund")])
def test_therapy_payment_cannot_be_reached_by_id(admin, context, student, slot, method, page):
    book_slot(student, slot)

    response = admin.request(method, f"/payment/{page}/{find_row(context, Payment).id}")

    assert response.status_code == 404


def test_overview_shows_therapy_payments_as_a_total(admin, student, slot):
    book_slot(student, slot)

    assert "Therapy payments Paid 20.000 JOD" in read_text(admin.get("/"))

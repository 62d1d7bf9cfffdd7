"""What must hold in the database after an interruption, once the jobs have run."""

from collections import Counter

from mudarraj.enrolments.models import Enrolment
from mudarraj.payments.models import Payment, Voucher, VoucherCharge
from mudarraj.progress.models import LectureProgress
from mudarraj.questions.models import Question
from mudarraj.therapy.models import Booking
from tests.support.payments import list_rows


def find_lost_writes(context, loads):
    """Return (user id, step) for each acknowledged write that the database lacks."""
    payments = [row for row in list_rows(context, Payment) if row.status != "failed"]
    bookings = list_rows(context, Booking)
    user_ids_by_step = {
        "course_payment": {row.user_id for row in payments if row.kind == "course"},
        "progress": {row.user_id for row in list_rows(context, LectureProgress)},
        "hold": {row.student_id for row in bookings},
        "session_payment": {row.student_id for row in bookings if row.confirmed_at},
        "cancellation": {row.student_id for row in bookings if row.cancelled_by == "student"},
        "question": {row.author_id for row in list_rows(context, Question)},
    }
    return [
        (load.user.id, step)
        for load in loads
        for step in load.responses
        if load.user.id not in user_ids_by_step[step]
    ]


def list_payment_ids(context, *statuses):
    return sorted(row.id for row in list_rows(context, Payment) if row.status in statuses)


def list_delivered_payment_ids(context):
    bookings = [row for row in list_rows(context, Booking) if row.status == "confirmed"]
    return sorted(row.payment_id for row in [*list_rows(context, Enrolment), *bookings])


def list_debits(context):
    charges = list_rows(context, VoucherCharge)
    return [row for row in charges if row.failure_code is None and not row.is_refunded]


def assert_consistent_payments(context):
    succeeded_ids = list_payment_ids(context, "succeeded")
    debits = list_debits(context)
    debited_amounts = Counter()
    for charge in debits:
        debited_amounts[charge.voucher_id] += charge.amount_minor
    spent_amounts = Counter(
        {row.id: row.amount_minor - row.balance_minor for row in list_rows(context, Voucher)}
    )
    holds = [row.id for row in list_rows(context, Booking) if row.status == "pending_payment"]

    assert list_payment_ids(context, "pending") == [], "a payment is unsettled"
    assert holds == [], "a hold has not ended"
    assert list_delivered_payment_ids(context) == succeeded_ids, "items differ from payments"
    assert sorted(row.payment_id for row in debits) == succeeded_ids, "debits differ from payments"
    assert spent_amounts == debited_amounts, "balances differ from debits"

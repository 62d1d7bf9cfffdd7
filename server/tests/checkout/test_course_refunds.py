from datetime import timedelta

import pytest
from sqlalchemy import delete

from mudarraj.accounts.models import User
from mudarraj.checkout.fulfilment import refund_course_payment
from mudarraj.core.errors import ConflictError
from mudarraj.media.models import DownloadLicence
from mudarraj.payments.models import Payment
from mudarraj.progress.models import LectureProgress
from tests.support.card_gateway import PENDING_SUCCESS_CARD
from tests.support.payments import get_payment, is_enrolled, list_rows, pay_for_course


@pytest.fixture
def refund_payment(context, clock, run_due_jobs):
    def refund_payment(payment):
        context.database.write(refund_course_payment, payment["id"], clock.now())
        run_due_jobs()

    return refund_payment


def test_refund_revokes_enrolment_and_licences(factory, student, course, clock, refund_payment):
    payment = pay_for_course(student, course).json()
    lecture = factory.create_lecture(course)
    expires_at = clock.now() + timedelta(days=30)
    factory.save(DownloadLicence(user_id=student.id, lecture_id=lecture.id, expires_at=expires_at))
    refund_payment(payment)
    assert not is_enrolled(student, course)
    assert list_rows(factory.context, DownloadLicence) == []


def test_refund_keeps_the_progress(factory, student, course, clock, refund_payment):
    payment = pay_for_course(student, course).json()
    report = {"positionSec": 60, "watchedSec": 60, "completed": False}
    report |= {"lectureId": factory.create_lecture(course).id, "updatedAt": clock.now().isoformat()}
    student.put("/progress", json={"items": [report]})
    refund_payment(payment)
    assert len(list_rows(factory.context, LectureProgress)) == 1


def test_failed_refund_is_retried(student, course, gateway, refund_payment, run_due_jobs):
    payment = pay_for_course(student, course).json()
    gateway.is_reachable = False
    refund_payment(payment)
    assert get_payment(student, payment["id"])["refundStatus"] == "pending"
    gateway.is_reachable = True
    run_due_jobs()
    assert get_payment(student, payment["id"])["status"] == "refunded"


def test_course_can_be_bought_again_after_a_refund(student, course, refund_payment):
    refund_payment(pay_for_course(student, course).json())
    pay_for_course(student, course)
    assert is_enrolled(student, course)


def test_second_refund_is_refused(student, course, refund_payment):
    payment = pay_for_course(student, course).json()
    refund_payment(payment)
    with pytest.raises(ConflictError):
        refund_payment(payment)


def test_payment_that_succeeds_after_erasure_is_refunded(
    context, student, course, clock, run_due_jobs
):
    pay_for_course(student, course, PENDING_SUCCESS_CARD)
    context.database.write(lambda session: session.execute(delete(User).filter_by(id=student.id)))
    clock.advance(timedelta(minutes=1))
    run_due_jobs()
    assert [(row.user_id, row.status) for row in list_rows(context, Payment)] == [
        (None, "refunded")
    ]

from sqlalchemy import select

from mudarraj.core.models import generate_id
from mudarraj.payments.vouchers import issue_vouchers
from tests.support.card_gateway import SUCCESS_CARD


def build_payment_body(token=SUCCESS_CARD, **values):
    return {"idempotencyKey": generate_id(), "method": "test_card", "token": token, **values}


def pay_for_course(user, course, token=SUCCESS_CARD, **values):
    return user.post("/payments", json=build_payment_body(token, courseId=course.id, **values))


def pay_for_booking(user, booking, token=SUCCESS_CARD, **values):
    return user.post("/payments", json=build_payment_body(token, bookingId=booking["id"], **values))


def get_payment(user, payment_id):
    return user.get(f"/payments/{payment_id}").json()


def issue_voucher(context, amount_minor, currency="JOD"):
    secret_key, now = context.settings.secret_key, context.clock.now()
    return context.database.write(issue_vouchers, secret_key, amount_minor, currency, 1, now)[0]


def list_rows(context, model):
    return context.database.read(lambda session: session.scalars(select(model)).all())


def is_enrolled(user, course):
    return user.get(f"/courses/{course.id}").json()["isEnrolled"]

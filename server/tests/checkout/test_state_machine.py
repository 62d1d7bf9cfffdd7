from collections import Counter
from datetime import timedelta

from hypothesis import settings as hypothesis_settings
from hypothesis import strategies as st
from hypothesis.stateful import (
    RuleBasedStateMachine,
    invariant,
    precondition,
    rule,
    run_state_machine_as_test,
)
from sqlalchemy import delete

from mudarraj.checkout.fulfilment import refund_course_payment
from mudarraj.checkout.jobs import JOBS
from mudarraj.enrolments.models import Enrolment
from mudarraj.payments.models import Payment
from mudarraj.therapy.models import Booking
from tests.support import card_gateway as cards
from tests.support.payments import list_rows, pay_for_booking, pay_for_course
from tests.support.therapy import cancel_booking, create_slot, create_therapist, hold_slot

STUDENT_COUNT = 2
student_indexes = st.integers(0, STUDENT_COUNT - 1)
card_numbers = st.sampled_from(list(cards.RESULTS_AND_DELAYS))


class CheckoutMachine(RuleBasedStateMachine):
    """Two students compete for a slot on each side of the refund deadline, and buy a course."""

    def __init__(self, factory, client, course, students):
        super().__init__()
        self.context, self.client = factory.context, client
        self.course, self.students = course, students
        self.clock = self.context.clock
        self.gateway = self.context.payment_gateways["test_card"]
        self.gateway.is_reachable = True
        for model in (Booking, Enrolment, Payment):
            self.context.database.write(
                lambda session, model: session.execute(delete(model)), model
            )
        self.therapist = create_therapist(factory)
        self.slots = [create_slot(self.therapist, self.clock, timedelta(hours=h)) for h in (20, 48)]
        self.bookings = {}
        self.late_cancellation_ids = set()

    @rule(index=student_indexes, slot_index=st.integers(0, 1), card=st.none() | card_numbers)
    def hold_slot(self, index, slot_index, card):
        response = hold_slot(self.students[index], self.slots[slot_index])
        if response.is_success:
            self.bookings[index] = response.json()
            if card:
                self.pay_for_booking(index, card)

    @rule(index=student_indexes, card=card_numbers)
    def pay_for_booking(self, index, card):
        if index in self.bookings:
            pay_for_booking(self.students[index], self.bookings[index], card)

    @precondition(lambda self: self.bookings)
    @rule(data=st.data(), is_therapist=st.booleans())
    def cancel_booking(self, data, is_therapist):
        index, booking = data.draw(st.sampled_from(sorted(self.bookings.items())))
        response = cancel_booking(self.therapist if is_therapist else self.students[index], booking)
        is_late = booking["slotId"] == self.slots[0]["id"]
        if response.is_success and is_late and response.json()["cancelledBy"] == "student":
            self.late_cancellation_ids.add(booking["id"])

    @rule(index=student_indexes, card=card_numbers)
    def buy_course(self, index, card):
        pay_for_course(self.students[index], self.course, card)

    @precondition(lambda self: list_rows(self.context, Enrolment))
    @rule()
    def refund_course(self):
        payment_id = min(list_rows(self.context, Enrolment), key=lambda row: row.user_id).payment_id
        self.context.database.write(refund_course_payment, payment_id, self.clock.now())

    @rule(minutes=st.sampled_from([1, 11]))
    def advance_clock(self, minutes):
        self.clock.advance(timedelta(minutes=minutes))

    @rule(is_reachable=st.booleans())
    def run_jobs(self, is_reachable):
        self.gateway.is_reachable = is_reachable
        for job in JOBS:
            self.client.portal.call(job.run, self.context)

    @invariant()
    def check_one_active_booking_per_slot(self):
        bookings = list_rows(self.context, Booking)
        counts = Counter(booking.slot_id for booking in bookings if booking.status != "cancelled")
        assert max(counts.values(), default=0) <= 1

    @invariant()
    def check_each_succeeded_payment_has_one_outcome(self):
        enrolments, bookings = list_rows(self.context, Enrolment), list_rows(self.context, Booking)
        delivered_ids = {row.payment_id for row in enrolments} | {
            row.payment_id
            for row in bookings
            if row.status != "cancelled" or row.id in self.late_cancellation_ids
        }
        for payment in list_rows(self.context, Payment):
            if payment.status in ("succeeded", "refunded"):
                assert (payment.id in delivered_ids) != (payment.refund_status != "none")

    def teardown(self):
        self.advance_clock(11)
        self.run_jobs(is_reachable=True)
        self.check_each_succeeded_payment_has_one_outcome()
        for payment in list_rows(self.context, Payment):
            charge = self.gateway.charges.get(payment.id)
            is_charged = charge is not None and charge.result == cards.SUCCEEDED
            is_refunded = payment.id in self.gateway.refunded_payment_ids
            expected = "refunded" if is_refunded else "succeeded" if is_charged else "failed"
            assert (payment.status, payment.refund_status != "none") == (expected, is_refunded)


def test_invariants_hold_for_any_order_of_operations(factory, client):
    course = factory.create_course(price_minor=12_500)
    students = [factory.create_user() for _ in range(STUDENT_COUNT)]
    run_state_machine_as_test(
        lambda: CheckoutMachine(factory, client, course, students),
        settings=hypothesis_settings(max_examples=30, stateful_step_count=25),
    )

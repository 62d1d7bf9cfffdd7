"""Students who each make one sequence of writes, and the record of what was acknowledged."""

from dataclasses import dataclass, field
from datetime import UTC, datetime, timedelta

import httpx2

from mudarraj.therapy.models import Slot
from tests.support.payments import build_payment_body, issue_voucher, list_rows
from tests.support.therapy import create_therapist
from tests.support.user_client import UserClient

SLOT_HOURS = range(8, 20)
# Twelve hours a day on ten whole days, after the two days within which no refund is certain.
MIN_SLOTS_PER_THERAPIST = 120
VOUCHER_COUNT = 2
MIN_WRITES_PER_STUDENT = 5


@dataclass
class StudentLoad:
    user: UserClient
    course_id: str
    lecture_id: str
    slot_id: str
    voucher_code: str
    cancels_booking: bool
    responses: dict = field(default_factory=dict)
    """The bodies of the acknowledged writes, by step name."""

    def run_writes(self, acknowledgements):
        """Stop at the first request that gets no response, and return whether one did."""
        try:
            for step, method, path, body in self._generate_requests():
                response = self.user.request(method, path, json=body)
                assert response.is_success, f"{step}: {response.text}"
                self.responses[step] = response.json()
                acknowledgements.put(step)
        except httpx2.TransportError:
            return True
        return False

    def _generate_requests(self):
        report = {
            "lectureId": self.lecture_id,
            "positionSec": 60,
            "watchedSec": 60,
            "completed": False,
            "updatedAt": datetime.now(UTC).isoformat(),
        }
        yield "course_payment", "POST", "/payments", self._build_payment(courseId=self.course_id)
        yield "progress", "PUT", "/progress", {"items": [report]}
        yield "hold", "POST", f"/slots/{self.slot_id}/hold", None
        booking_id = self.responses["hold"]["id"]
        yield "session_payment", "POST", "/payments", self._build_payment(bookingId=booking_id)
        if self.cancels_booking:
            yield "cancellation", "POST", f"/bookings/{booking_id}/cancel", {"expectsRefund": True}
        yield "question", "POST", "/questions", {"courseId": self.course_id, "body": "Why?"}

    def _build_payment(self, **item):
        return build_payment_body(self.voucher_code, method="voucher", **item)


def create_slot_ids(factory, slot_count):
    """Add weekly rules through the running server."""
    for _ in range(slot_count // MIN_SLOTS_PER_THERAPIST + 1):
        therapist = create_therapist(factory)
        for hour in SLOT_HOURS:
            rule = {"weekdays": list(range(1, 8)), "localTime": f"{hour:02d}:00", "timeZone": "UTC"}
            therapist.post("/schedule/rules", json=rule).raise_for_status()
    now = factory.context.clock.now()
    return [
        slot.id
        for slot in list_rows(factory.context, Slot)
        if timedelta(days=2) < slot.start_at - now < timedelta(days=13)
    ]


def create_student_loads(factory, student_count):
    course = factory.create_course(price_minor=5000)
    lecture = factory.create_lecture(course)
    factory.create_staff(course)
    slot_ids = create_slot_ids(factory, student_count)
    voucher_codes = [issue_voucher(factory.context, 10**8) for _ in range(VOUCHER_COUNT)]
    return [
        StudentLoad(
            factory.create_user(),
            course.id,
            lecture.id,
            slot_ids[index],
            voucher_codes[index % VOUCHER_COUNT],
            cancels_booking=index % 3 > 0,
        )
        for index in range(student_count)
    ]

"""One of each resource that a route can name, created through the API where a route exists."""

from datetime import timedelta

from dev.demo.catalogue_media import copy_deck_media
from dev.demo.decks import read_decks
from mudarraj.core.models import generate_id
from mudarraj.focus.models import PomodoroSession, PomodoroSettings
from mudarraj.media.assets import publish_media
from tests.support.authenticator import SoftwareAuthenticator
from tests.support.messaging import ask_question, post_reply, upload_image
from tests.support.payments import issue_voucher, pay_for_booking, pay_for_course
from tests.support.personal_data import Person, add_study_records, update_row
from tests.support.therapy import create_slot, create_therapist, hold_slot

PASSKEY_RP_ID = "learn.university.example"
PRIVATE_TEXT = "private-text"


class Scenario:
    """A student who bought a course and booked sessions, with the lecturer and the therapist.

    It requires `passkey_rp_id` to be PASSKEY_RP_ID.
    """

    def __init__(self, factory, client):
        self.factory, self.context, self.client = factory, factory.context, client
        self.voucher_code = issue_voucher(self.context, 10**6)
        self.student = factory.create_user(display_name=PRIVATE_TEXT)
        self._create_course()
        self._create_question()
        self._create_bookings()
        self._create_passkey()
        self._create_study_records()

    @property
    def private_values(self):
        """Values that no user outside the scenario may receive."""
        resources = [self.payment, self.question, self.booking, self.hold, self.passkey, self.rule]
        identifiers = [self.student.id, self.student.email, self.student.device_id]
        return [PRIVATE_TEXT, *identifiers, *(resource["id"] for resource in resources)]

    def create_free_hold(self):
        therapist = create_therapist(self.factory, fee_minor=0)
        slot = create_slot(therapist, self.context.clock, timedelta(days=6))
        return hold_slot(self.student, slot).raise_for_status().json()

    def create_started_booking(self):
        booking = self._book_slot(timedelta(days=5))
        start_at = self.context.clock.now() - timedelta(minutes=20)
        update_row(self.factory, "bookings", {"id": booking["id"]}, start_at=start_at)
        return booking

    def _create_course(self):
        self.course = self.factory.create_course(price_minor=5000)
        self.lecture = self.factory.create_lecture(self.course, media_id=None)
        self.staff = self.factory.create_staff(self.course)
        self.media_id = generate_id()
        directory = self.context.settings.media_directory / self.media_id
        package = copy_deck_media("medicine", read_decks()["medicine"], directory)
        now = self.context.clock.now()
        self.context.database.write(publish_media, self.lecture.id, self.media_id, package, now)
        self.payment_key = generate_id()
        self.payment = pay_for_course(
            self.student,
            self.course,
            self.voucher_code,
            method="voucher",
            idempotencyKey=self.payment_key,
        ).json()

    def _create_question(self):
        upload_id = upload_image(self.student).json()["id"]
        self.question = ask_question(self.student, self.course, PRIVATE_TEXT, uploadId=upload_id)
        post_reply(self.staff, self.question, PRIVATE_TEXT).raise_for_status()
        post_reply(self.student, self.question, PRIVATE_TEXT).raise_for_status()

    def _create_bookings(self):
        clock = self.context.clock
        self.therapist = create_therapist(self.factory, licence_number=PRIVATE_TEXT)
        self.booking = self._book_slot(timedelta(days=2))
        slot = create_slot(self.therapist, clock, timedelta(days=3))
        self.hold = hold_slot(self.student, slot).raise_for_status().json()
        self.exception_date = f"{clock.now() + timedelta(days=30):%F}"
        schedule = self.therapist.put(f"/schedule/exceptions/{self.exception_date}").json()
        self.rule = schedule["rules"][0]

    def _book_slot(self, lead_time):
        slot = create_slot(self.therapist, self.context.clock, lead_time)
        hold = hold_slot(self.student, slot).json()
        pay_for_booking(self.student, hold, self.voucher_code, method="voucher").raise_for_status()
        return hold

    def _create_study_records(self):
        add_study_records(self.factory, Person(self.student, PRIVATE_TEXT), self.lecture)
        owner = {"user_id": self.student.id}
        update_row(self.factory, PomodoroSettings.__tablename__, owner, id="default")
        update_row(self.factory, PomodoroSession.__tablename__, owner, duration_sec=0)

    def _create_passkey(self):
        self.authenticator = SoftwareAuthenticator(f"https://{PASSKEY_RP_ID}")
        options = self.student.post("/auth/passkey/registration-options").json()
        body = {"credential": self.authenticator.create_credential(options)}
        self.passkey = self.student.post("/auth/passkey/register", json=body).json()

"""A student, a lecturer and a therapist who have dealt with each other and used every feature."""

from dataclasses import dataclass
from datetime import timedelta

from mudarraj.auth.models import SignInCode
from mudarraj.backoffice.audit import Editor
from mudarraj.backoffice.people import assign_staff
from mudarraj.catalogue.models import Course
from mudarraj.catalogue.search import refresh_search_text
from mudarraj.core.models import Base
from mudarraj.focus.models import PomodoroSession, PomodoroSettings, Reminder
from mudarraj.media.models import DownloadLicence
from mudarraj.notes.models import Note
from mudarraj.notifications.models import MutedNotificationKind, PushRegistration
from mudarraj.passkeys.models import Passkey
from mudarraj.plans.models import PlanGroup, StudyPlan
from mudarraj.progress.models import LectureProgress
from tests.support.messaging import ask_question, post_reply, upload_image
from tests.support.payments import pay_for_course
from tests.support.therapy import book_slot, create_slot, create_therapist
from tests.support.user_client import UserClient

ROLES = ["student", "staff", "therapist"]
SECRET = "secret-value"


@dataclass
class Person:
    user: UserClient
    name: str
    """Part of the user's address, of their names and of every private text that they wrote."""

    @property
    def identifiers(self):
        return [self.user.id, self.name]


def create_people(factory, clock):
    """Return the people by role. Their session is over, so it blocks no deletion request."""
    course = factory.create_course(price_minor=5000)
    lecture = factory.create_lecture(course)
    people = {
        "student": Person(factory.create_user(), "zubaida"),
        "staff": Person(factory.create_user(), "qasimi"),
        "therapist": Person(create_therapist(factory), "yaqoub"),
    }
    for person in people.values():
        add_identity(factory, person)
        add_study_records(factory, person, lecture)
    student, staff, therapist = people.values()
    add_lecturer(factory, staff, course)
    pay_for_course(student.user, course).raise_for_status()
    add_question(student, staff, course)
    add_session(factory, student, therapist, clock)
    clock.advance(timedelta(days=3))
    return people


def update_row(factory, table_name, condition, **values):
    table = Base.metadata.tables[table_name]
    statement = table.update().filter_by(**condition).values(values)
    factory.context.database.write(lambda session: session.execute(statement))


def add_identity(factory, person):
    user, name, now = person.user, person.name, factory.context.clock.now()
    user.email = f"{name}@university.example"
    update_row(factory, "users", {"id": user.id}, email=user.email, display_name=name)
    update_row(factory, "devices", {"user_id": user.id}, name=f"Phone of {name}")
    factory.save(PushRegistration(device_id=user.device_id, token=f"{SECRET}-{name}"))
    factory.save(MutedNotificationKind(user_id=user.id, kind="new_lecture"))
    factory.save(
        Passkey(
            user_id=user.id,
            name=f"Phone of {name}",
            credential_id=f"{SECRET}-{name}".encode(),
            public_key=SECRET.encode(),
            sign_count=0,
            created_at=now,
        )
    )


def add_sign_in_code(factory, person):
    factory.save(
        SignInCode(
            email=person.user.email,
            purpose="app",
            client_address="192.0.2.1",
            code_hash=SECRET,
            created_at=factory.context.clock.now(),
        )
    )


def add_study_records(factory, person, lecture):
    user_id, name, now = person.user.id, person.name, factory.context.clock.now()
    synced = {"user_id": user_id, "id": "1", "updated_at": now, "deleted": False, "revision": 1}
    position = {"lecture_id": lecture.id, "position_sec": 60}
    focus_period = {
        "started_at": now,
        "ended_at": now,
        "duration_sec": 60,
        "local_date": now.date(),
    }
    rows = [
        LectureProgress(
            user_id=user_id,
            **position,
            watched_sec=60,
            completed=False,
            updated_at=now,
            received_at=now,
        ),
        DownloadLicence(user_id=user_id, lecture_id=lecture.id, expires_at=now + timedelta(30)),
        Note(**synced, **position, course_id=lecture.course_id, text=f"Note of {name}"),
        PlanGroup(**synced, name=f"Plans of {name}"),
        StudyPlan(**synced, name=f"Plan of {name}", items=[], study_weekdays=[1]),
        PomodoroSettings(**synced, focus_min=25, short_min=5, long_min=15, cycles_before_long=4),
        PomodoroSession(**synced, **focus_period, phase="focus", completed=True),
        Reminder(**synced, time_of_day="18:30", weekdays=[1], enabled=True),
    ]
    for row in rows:
        factory.save(row)


def add_lecturer(factory, staff, course):
    names = {"lecturer_name_ar": f"د. {staff.name}", "lecturer_name_en": f"Dr {staff.name}"}
    update_row(factory, "courses", {"id": course.id}, **names)
    database, editor = factory.context.database, Editor(None, factory.context.clock.now())
    database.write(assign_staff, editor, course.id, staff.user.id, "lecturer")
    database.write(refresh_search_text, Course.id == course.id)


def add_question(student, staff, course):
    upload_id = upload_image(student.user).json()["id"]
    question = ask_question(student.user, course, f"Question of {student.name}", uploadId=upload_id)
    post_reply(staff.user, question).raise_for_status()
    post_reply(student.user, question, f"Follow-up of {student.name}").raise_for_status()


def add_session(factory, student, therapist, clock):
    user, name = therapist.user, therapist.name
    profile = dict.fromkeys(["name_ar", "name_en", "bio_ar", "bio_en", "licence_number"], name)
    update_row(factory, "therapists", {"user_id": user.id}, **profile)
    user.put(f"/schedule/exceptions/{clock.now() + timedelta(days=30):%F}").raise_for_status()
    booking = book_slot(student.user, create_slot(user, clock))
    body = {"meetingUrl": f"https://meet.example/{name}/{student.name}"}
    user.post(f"/bookings/{booking['id']}/confirm", json=body).raise_for_status()


def find_columns_containing(context, values):
    """Scan every table of the database, and return `table.column` for each match."""

    def scan_tables(session):
        return {
            f"{table.name}.{column}"
            for table in Base.metadata.sorted_tables
            for row in session.execute(table.select()).mappings()
            for column, cell in row.items()
            if any(value in str(cell).lower() for value in values)
        }

    return context.database.read(scan_tables)

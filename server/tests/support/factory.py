from itertools import count

from mudarraj.accounts.models import User
from mudarraj.auth.models import Device
from mudarraj.catalogue.models import College, Course, CourseStaff, Lecture, Major, University
from mudarraj.catalogue.search import refresh_search_text
from mudarraj.core.models import generate_id
from mudarraj.enrolments.service import create_enrolment
from tests.support.user_client import UserClient


class Factory:
    """Creates valid rows. Keyword arguments override the defaults."""

    def __init__(self, context, client):
        self.context = context
        self._client = client
        self._numbers = count(1)

    def save(self, row):
        return self.context.database.write(lambda session: session.merge(row))

    def create_user(self, **values):
        number = next(self._numbers)
        defaults = {
            "email": f"user{number}@university.example",
            "display_name": f"User {number}",
            "locale": "en",
            "created_at": self.context.clock.now(),
        }
        return self.create_device(self.save(User(**defaults | values)))

    def create_device(self, user):
        now = self.context.clock.now()
        device = self.save(Device(user_id=user.id, name="Phone", created_at=now, last_used_at=now))
        return UserClient(self.context, self._client, user, device.id)

    def create_staff(self, course, role="lecturer", **values):
        user = self.create_user(role="staff", **values)
        self.save(CourseStaff(course_id=course.id, user_id=user.id, role=role))
        return user

    def create_enrolled_student(self, course, **values):
        user = self.create_user(**values)
        self.enrol(user, course)
        return user

    def enrol(self, user, course):
        now = self.context.clock.now()
        self.context.database.write(create_enrolment, user.id, course.id, "granted", now)

    def create_university(self, **values):
        return self.save(University(**self._build_node("University") | values))

    def create_major(self, university=None, **values):
        university = university or self.create_university()
        college = self.save(College(**self._build_node("College"), university_id=university.id))
        return self.save(Major(**self._build_node("Major") | values, college_id=college.id))

    def create_course(self, major=None, **values):
        defaults = {
            "code": f"C{next(self._numbers):04d}",
            "title_ar": "علم التشريح",
            "title_en": "Anatomy",
            "language": "en",
            "currency": "JOD",
            "published": True,
        }
        course = self.save(Course(**defaults | values, major_id=(major or self.create_major()).id))
        self.context.database.write(refresh_search_text, Course.id == course.id)
        return course

    def create_lecture(self, course, **values):
        number = next(self._numbers)
        defaults = {
            "code": f"L{number:04d}",
            "order": number,
            "title_ar": "القلب",
            "title_en": "The heart",
            "media_id": generate_id(),
            "duration_sec": 600,
        }
        return self.save(Lecture(**defaults | values, course_id=course.id))

    def _build_node(self, name):
        return {"code": f"{name[0]}{next(self._numbers):04d}", "name_en": name}

"""The models, extended with what the pages show beside their own columns.

Each class shares its model's table. None has a relationship that leads to a booking.
"""

from typing import Any, TypeVar

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.orm import Mapped, column_property, relationship

from mudarraj.accounts import models as accounts
from mudarraj.backoffice import models as backoffice
from mudarraj.backoffice.i18n import select_text
from mudarraj.backoffice.prices import format_price
from mudarraj.catalogue import models as catalogue
from mudarraj.catalogue.queries import IS_LECTURE_READY
from mudarraj.enrolments import models as enrolments
from mudarraj.media.models import EncodingJob
from mudarraj.payments import models as payments
from mudarraj.therapy import models as therapy

Target = TypeVar("Target")


def build_relationship(target: type[Target], **options: Any) -> Mapped[Target]:
    """Load the related row with one query for the whole page."""
    return relationship(target, viewonly=True, lazy="selectin", **options)


def build_lecture_count(*conditions: ColumnElement[bool]) -> Mapped[int]:
    return column_property(
        select(func.count())
        .where(catalogue.Lecture.course_id == catalogue.Course.id, *conditions)
        .correlate_except(catalogue.Lecture)
        .scalar_subquery()
    )


class University(catalogue.University):
    @property
    def label(self) -> str:
        return select_text(self.name_ar, self.name_en)


class College(catalogue.College):
    university = build_relationship(University)

    @property
    def label(self) -> str:
        return select_text(self.name_ar, self.name_en)


class Major(catalogue.Major):
    college = build_relationship(College)

    @property
    def label(self) -> str:
        return select_text(self.name_ar, self.name_en)

    @property
    def university(self) -> University:
        return self.college.university


class Course(catalogue.Course):
    major = build_relationship(Major)
    lecture_count = build_lecture_count()
    video_count = build_lecture_count(IS_LECTURE_READY)

    @property
    def label(self) -> str:
        return select_text(self.title_ar, self.title_en)

    @property
    def university(self) -> University:
        return self.major.university


class Lecture(catalogue.Lecture):
    course = build_relationship(Course)
    job: Mapped[EncodingJob | None] = relationship(viewonly=True, lazy="selectin")

    @property
    def label(self) -> str:
        return select_text(self.title_ar, self.title_en)

    @property
    def video_status(self) -> str:
        if self.job and self.job.status != "succeeded":
            return self.job.status
        return "ready" if self.media_id else "missing"


class User(accounts.User):
    @property
    def label(self) -> str:
        return self.display_name or self.email


class CourseStaff(catalogue.CourseStaff):
    course = build_relationship(Course)
    user = build_relationship(User)


class Enrolment(enrolments.Enrolment):
    course = build_relationship(Course)
    user = build_relationship(User)


class Therapist(therapy.Therapist):
    user = build_relationship(User)

    @property
    def label(self) -> str:
        return select_text(self.name_ar, self.name_en) or self.user.label


class Voucher(payments.Voucher):
    @property
    def label(self) -> str:
        return f"••••-{self.code_suffix}"


class Payment(payments.Payment):
    course = build_relationship(Course)
    user = build_relationship(User)

    @property
    def label(self) -> str:
        return format_price(self.amount_minor, self.currency)


class AuditEntry(backoffice.AuditEntry):
    administrator = build_relationship(backoffice.Administrator)
    user = build_relationship(User)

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


def refer_to(target: type[Target], **options: Any) -> Mapped[Target]:
    """Load the related row with one query for the whole page."""
    return relationship(target, viewonly=True, lazy="selectin", **options)


def count_lectures(*conditions: ColumnElement[bool]) -> Mapped[int]:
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
    university = refer_to(University)

    @property
    def label(self) -> str:
        return select_text(self.name_ar, self.name_en)


class Major(catalogue.Major):
    college = refer_to(College)

    @property
    def label(self) -> str:
        return select_text(self.name_ar, self.name_en)

    @property
    def university(self) -> University:
        return self.college.university


class Course(catalogue.Course):
    major = refer_to(Major)
    lecture_count = count_lectures()
    video_count = count_lectures(IS_LECTURE_READY)

    @property
    def label(self) -> str:
        return select_text(self.title_ar, self.title_en)

    @property
    def university(self) -> University:
        return self.major.university


class Lecture(catalogue.Lecture):
    course = refer_to(Course)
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
    course = refer_to(Course)
    user = refer_to(User)


class Enrolment(enrolments.Enrolment):
    course = refer_to(Course)
    user = refer_to(User)


class Therapist(therapy.Therapist):
    user = refer_to(User)

    @property
    def label(self) -> str:
        return select_text(self.name_ar, self.name_en) or self.user.label


class Voucher(payments.Voucher):
    @property
    def label(self) -> str:
        return f"••••-{self.code_suffix}"


class Payment(payments.Payment):
    course = refer_to(Course)
    user = refer_to(User)

    @property
    def label(self) -> str:
        return format_price(self.amount_minor, self.currency)


class AuditEntry(backoffice.AuditEntry):
    administrator = refer_to(backoffice.Administrator)
    user = refer_to(User)

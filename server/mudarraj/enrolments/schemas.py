from datetime import datetime

from mudarraj.catalogue.schemas import CourseCard, LectureSummary
from mudarraj.core.schemas import Id, Schema


class EnrolmentRequest(Schema):
    course_id: Id


class EnrolledCourse(CourseCard):
    enrolled_at: datetime


class CourseDetail(CourseCard):
    description_ar: str
    description_en: str
    is_enrolled: bool
    is_staff: bool
    """The caller teaches the course, which gives access without an enrolment."""
    lectures: list[LectureSummary]

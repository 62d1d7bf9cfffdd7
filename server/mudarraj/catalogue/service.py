from sqlalchemy.orm import Session

from mudarraj.catalogue.models import Course, Lecture
from mudarraj.core.errors import NotFoundError


class CourseNotFoundError(NotFoundError):
    def __init__(self, course_id: str) -> None:
        super().__init__("course_not_found", f"course {course_id!r} does not exist")


def get_published_course(session: Session, course_id: str) -> Course:
    course = session.get(Course, course_id)
    if course is None or not course.published:
        raise CourseNotFoundError(course_id)
    return course


def get_ready_lecture(session: Session, lecture_id: str) -> Lecture:
    lecture = session.get(Lecture, lecture_id)
    if lecture is None or lecture.media_id is None:
        raise NotFoundError("lecture_not_found", f"lecture {lecture_id!r} does not exist")
    return lecture


def attach_media(
    lecture: Lecture,
    *,
    media_id: str,
    duration_sec: int,
    size_sd_bytes: int,
    size_hd_bytes: int,
    size_audio_bytes: int,
) -> None:
    """Make `lecture` visible to students, or replace its video."""
    lecture.media_id = media_id
    lecture.duration_sec = duration_sec
    lecture.size_sd_bytes = size_sd_bytes
    lecture.size_hd_bytes = size_hd_bytes
    lecture.size_audio_bytes = size_audio_bytes

from datetime import datetime
from typing import cast

from sqlalchemy.orm import Session

from mudarraj.accounts.actor import Actor
from mudarraj.catalogue.models import Course
from mudarraj.catalogue.service import get_ready_lecture
from mudarraj.enrolments.access import EnrolmentRequiredError, has_course_access
from mudarraj.enrolments.service import create_enrolment


def authorize_playback(session: Session, actor: Actor, lecture_id: str, now: datetime) -> str:
    """Return the lecture's media id. A published free course enrols `actor` on first use."""
    lecture = get_ready_lecture(session, lecture_id)
    if not has_course_access(session, actor.user_id, lecture.course_id):
        course = session.get_one(Course, lecture.course_id)
        if course.price_minor > 0 or not course.published:
            raise EnrolmentRequiredError(course.id)
        create_enrolment(session, actor.user_id, course.id, "free", now)
    return cast(str, lecture.media_id)

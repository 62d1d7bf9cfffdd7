"""Column selects for the hot routes, which cost about half the CPU of loading ORM objects."""

from sqlalchemy import bindparam, func, select

from mudarraj.catalogue.models import Course, Lecture
from mudarraj.catalogue.schemas import CourseCard, LectureSummary

IS_LECTURE_READY = Lecture.media_id.is_not(None)

LECTURE_COUNT = (
    select(func.count())
    .where(Lecture.course_id == Course.id, IS_LECTURE_READY)
    .correlate(Course)
    .scalar_subquery()
    .label("lecture_count")
)

SELECT_COURSE_CARDS = select(
    *(column for column in Course.__table__.columns if column.name in CourseCard.model_fields),
    LECTURE_COUNT,
)

SELECT_COURSE_LECTURES = (
    select(*(Lecture.__table__.columns[name] for name in LectureSummary.model_fields))
    .where(Lecture.course_id == bindparam("course_id"), IS_LECTURE_READY)
    .order_by(Lecture.order, Lecture.code)
)

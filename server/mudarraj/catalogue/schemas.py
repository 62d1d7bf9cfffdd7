from typing import Annotated

from mudarraj.catalogue.models import Subject
from mudarraj.core.schemas import Cursor, Id, Locale, Schema, limit_text


class CatalogueNodeSummary(Schema):
    id: str
    name_ar: str
    name_en: str


class UniversitySummary(CatalogueNodeSummary):
    pass


class CollegeSummary(CatalogueNodeSummary):
    university_id: str


class MajorSummary(CatalogueNodeSummary):
    college_id: str
    course_count: int


class Catalogue(Schema):
    universities: list[UniversitySummary]
    colleges: list[CollegeSummary]
    majors: list[MajorSummary]


class CourseFilter(Schema):
    major_id: Id | None = None
    query: Annotated[str, limit_text(100, min_length=2)] | None = None
    language: Locale | None = None
    free: bool = False
    cursor: Cursor | None = None


class CourseCard(Schema):
    id: str
    code: str
    major_id: str
    title_ar: str
    title_en: str
    lecturer_id: str | None
    lecturer_name_ar: str
    lecturer_name_en: str
    language: Locale
    subject: Subject
    cover_id: str | None
    """The image is at /covers/{coverId}."""
    price_minor: int
    currency: str
    lecture_count: int


class LectureSummary(Schema):
    id: str
    course_id: str
    order: int
    title_ar: str
    title_en: str
    duration_sec: int
    media_id: str
    size_sd_bytes: int
    size_hd_bytes: int
    size_audio_bytes: int

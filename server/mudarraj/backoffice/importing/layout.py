"""The import file's layout: one row for each university, college, major, course or lecture."""

from collections.abc import Callable, Mapping
from dataclasses import dataclass
from functools import partial

from mudarraj.backoffice import values
from mudarraj.catalogue.editing import Entry
from mudarraj.catalogue.models import College, Course, Lecture, Major, University

COLUMNS = (
    *("type", "code", "parent_code", "name_ar", "name_en", "order", "price", "currency"),
    *("language", "published", "subject", "lecturer_ar", "lecturer_en"),
    *("description_ar", "description_en"),
)

PARSERS: dict[str, Callable[[str], object]] = {
    "name_ar": values.parse_name,
    "name_en": values.parse_name,
    "order": values.parse_positive_integer,
    "language": partial(values.parse_choice, values.LANGUAGES, "language_unknown"),
    "published": partial(values.parse_choice, values.BOOLEANS, "boolean_invalid"),
    "subject": partial(values.parse_choice, values.SUBJECTS, "subject_unknown"),
    "lecturer_ar": values.parse_name,
    "lecturer_en": values.parse_name,
    "description_ar": values.parse_description,
    "description_en": values.parse_description,
}


@dataclass(frozen=True)
class Level:
    model: type[Entry]
    parent_kind: str | None
    attributes: Mapping[str, str]
    """Model attributes by column name. Codes and prices are handled separately."""


NAMES = {"name_ar": "name_ar", "name_en": "name_en"}
TITLES = {"name_ar": "title_ar", "name_en": "title_en"}
COURSE_ATTRIBUTES = {
    **TITLES,
    **{name: name for name in ("language", "published", "subject")},
    "lecturer_ar": "lecturer_name_ar",
    "lecturer_en": "lecturer_name_en",
    "description_ar": "description_ar",
    "description_en": "description_en",
}

# Each level follows its parent.
LEVELS = {
    "university": Level(University, None, NAMES),
    "college": Level(College, "university", NAMES),
    "major": Level(Major, "college", NAMES),
    "course": Level(Course, "major", COURSE_ATTRIBUTES),
    "lecture": Level(Lecture, "course", {**TITLES, "order": "order"}),
}
KINDS = {
    **{kind: kind for kind in LEVELS},
    **dict(zip(["جامعه", "كليه", "تخصص", "مقرر", "محاضره"], LEVELS, strict=True)),
}

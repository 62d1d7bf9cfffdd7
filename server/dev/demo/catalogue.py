import tomllib
from pathlib import Path
from typing import Any

from sqlalchemy.orm import Session

from dev.demo.catalogue_media import load_lecture_media
from dev.demo.decks import BilingualText
from mudarraj.catalogue.models import College, Course, CourseStaff, Lecture, Major, University
from mudarraj.catalogue.search import refresh_search_text
from mudarraj.core.context import Context

CATALOGUE_PATH = Path(__file__).with_name("catalogue.toml")
FIRST_LECTURE_DECK = "orientation"

Table = dict[str, Any]


def load_catalogue(session: Session, context: Context) -> None:
    catalogue = tomllib.loads(CATALOGUE_PATH.read_text(encoding="utf-8"))
    for university in catalogue["universities"]:
        add_university(session, university)
    session.add_all(map(build_course, catalogue["courses"]))
    session.flush()
    refresh_search_text(session)

    lectures_by_deck: dict[str, list[Lecture]] = {FIRST_LECTURE_DECK: []}
    for course in catalogue["courses"]:
        if user_id := course.get("lecturer_id"):
            session.add(CourseStaff(course_id=course["id"], user_id=user_id, role="lecturer"))
        first_lecture, *later_lectures = build_lectures(course)
        lectures_by_deck[FIRST_LECTURE_DECK].append(first_lecture)
        lectures_by_deck.setdefault(course["deck"], []).extend(later_lectures)
    load_lecture_media(session, context.settings.media_directory, lectures_by_deck)


def add_university(session: Session, university: Table) -> None:
    session.add(University(**get_node_values(university)))
    session.flush()
    for college in university["colleges"]:
        session.add(College(**get_node_values(college), university_id=university["id"]))
        session.flush()
        session.add_all(
            Major(**get_node_values(major), college_id=college["id"]) for major in college["majors"]
        )
    session.flush()


def get_node_values(node: Table) -> dict[str, str]:
    return {"id": node["id"], "code": node["id"], **split_languages("name", node["name"])}


def split_languages(column_prefix: str, texts: list[str]) -> dict[str, str]:
    text = BilingualText(*texts)
    return {f"{column_prefix}_en": text.en, f"{column_prefix}_ar": text.ar}


def build_course(course: Table) -> Course:
    columns = ["id", "code", "major_id", "language", "subject", "price_minor", "currency"]
    return Course(
        **{column: course[column] for column in columns},
        **split_languages("title", course["title"]),
        **split_languages("description", course["description"]),
        **split_languages("lecturer_name", course["lecturer"]),
        lecturer_id=course.get("lecturer_id"),
        published=True,
    )


def build_lectures(course: Table) -> list[Lecture]:
    return [
        Lecture(
            id=f"{course['id']}-{order:02d}",
            code=f"{course['code']}-{order:02d}",
            course_id=course["id"],
            order=order,
            **split_languages("title", title),
        )
        for order, title in enumerate(course["lectures"], start=1)
    ]

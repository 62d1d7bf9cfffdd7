"""The body of GET /catalogue. It is the same for every user, so it is built once per version."""

import hashlib
from dataclasses import dataclass

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from mudarraj.accounts.actor import Actor
from mudarraj.catalogue.models import College, Course, Major, University
from mudarraj.catalogue.schemas import Catalogue
from mudarraj.catalogue.version import get_version
from mudarraj.core.rows import fetch_dicts

COURSE_COUNTS = (
    select(Course.major_id, func.count().label("course_count"))
    .where(Course.published)
    .group_by(Course.major_id)
    .subquery()
)
SELECT_UNIVERSITIES = select(University.__table__).order_by(University.code)
SELECT_COLLEGES = select(College.__table__).order_by(College.code)
SELECT_MAJORS = (
    select(Major.__table__, func.coalesce(COURSE_COUNTS.c.course_count, 0).label("course_count"))
    .outerjoin(COURSE_COUNTS, COURSE_COUNTS.c.major_id == Major.id)
    .order_by(Major.code)
)


@dataclass(frozen=True)
class CatalogueDocument:
    version: str | None
    body: bytes
    etag: str


class CatalogueCache:
    def __init__(self) -> None:
        self._document: CatalogueDocument | None = None

    def get_document(self, session: Session, _actor: Actor) -> CatalogueDocument:
        # Read before the rows, so that a concurrent write can only cause an extra rebuild.
        version = get_version(session)
        document = self._document
        if document is None or document.version != version:
            document = self._document = build_document(session, version)
        return document


def build_document(session: Session, version: str | None) -> CatalogueDocument:
    catalogue = Catalogue.model_validate(
        {
            "universities": fetch_dicts(session.execute(SELECT_UNIVERSITIES)),
            "colleges": fetch_dicts(session.execute(SELECT_COLLEGES)),
            "majors": fetch_dicts(session.execute(SELECT_MAJORS)),
        }
    )
    body = catalogue.model_dump_json(by_alias=True).encode()
    return CatalogueDocument(version, body, f'W/"{hashlib.sha256(body).hexdigest()[:32]}"')

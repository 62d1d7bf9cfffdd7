"""A value that changes with every write to the tables of GET /catalogue, in any process.

The listeners see what a Session flushes or executes, but not what runs on its Connection.
"""

from itertools import chain

from sqlalchemy import UpdateBase, event, select
from sqlalchemy.orm import ORMExecuteState, Session

from mudarraj.catalogue.models import CatalogueVersion, College, Course, Major, University
from mudarraj.core.database import build_insert
from mudarraj.core.models import generate_id

VERSIONED_MODELS = (University, College, Major, Course)
VERSIONED_TABLES = [model.__table__ for model in VERSIONED_MODELS]
SELECT_VERSION = select(CatalogueVersion.value)


def get_version(session: Session) -> str | None:
    return session.connection().scalar(SELECT_VERSION)


def change_version(session: Session) -> None:
    value = generate_id()
    session.connection().execute(
        build_insert(session, CatalogueVersion)
        .values(id=1, value=value)
        .on_conflict_do_update(index_elements=["id"], set_={"value": value})
    )


@event.listens_for(Session, "before_flush")
def track_flush(session: Session, *_arguments: object) -> None:
    rows = chain(session.new, session.dirty, session.deleted)
    if any(isinstance(row, VERSIONED_MODELS) for row in rows):
        change_version(session)


@event.listens_for(Session, "do_orm_execute")
def track_statement(state: ORMExecuteState) -> None:
    statement = state.statement
    if (
        isinstance(statement, UpdateBase)
        and statement.entity_description["table"] in VERSIONED_TABLES
    ):
        change_version(state.session)

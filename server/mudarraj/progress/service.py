from collections.abc import Sequence
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from functools import cache
from typing import Any

from sqlalchemy import BindParameter, Insert, bindparam, case, select
from sqlalchemy.dialects import postgresql, sqlite
from sqlalchemy.orm import Session

from mudarraj.accounts.actor import Actor
from mudarraj.accounts.models import User
from mudarraj.auth.devices import load_actors
from mudarraj.catalogue.models import Lecture
from mudarraj.catalogue.queries import IS_LECTURE_READY
from mudarraj.core.database import is_postgresql
from mudarraj.core.rows import fetch_dicts, fetch_models
from mudarraj.core.schemas import build_page
from mudarraj.enrolments.access import build_access_condition
from mudarraj.progress.models import LectureProgress
from mudarraj.progress.schemas import (
    ProgressBatchResult,
    ProgressPage,
    ProgressRecord,
    ProgressReport,
)

PAGE_SIZE = 500
COMPLETION_PERCENT = 90
# Covers a report that commits after a pull which began later, and clock skew between hosts.
PULL_OVERLAP = timedelta(minutes=5)
EPOCH = datetime.fromtimestamp(0, UTC)

USER_IDS: BindParameter[list[str]] = bindparam("user_ids", expanding=True)
LECTURE_IDS: BindParameter[list[str]] = bindparam("lecture_ids", expanding=True)

SELECT_RECORDS = select(LectureProgress.__table__, Lecture.course_id).join_from(
    LectureProgress, Lecture
)
SELECT_PAGE = (
    SELECT_RECORDS.where(
        LectureProgress.user_id == bindparam("user_id"),
        LectureProgress.lecture_id > bindparam("cursor"),
        LectureProgress.received_at >= bindparam("received_since"),
    )
    .order_by(LectureProgress.lecture_id)
    .limit(PAGE_SIZE + 1)
)
SELECT_MERGED_RECORDS = SELECT_RECORDS.where(
    LectureProgress.user_id.in_(USER_IDS), LectureProgress.lecture_id.in_(LECTURE_IDS)
)
SELECT_PLAYABLE_DURATIONS = (
    select(User.id, Lecture.id, Lecture.duration_sec)
    .join_from(User, Lecture, build_access_condition(User.id, Lecture.course_id))
    .where(User.id.in_(USER_IDS), Lecture.id.in_(LECTURE_IDS), IS_LECTURE_READY)
)


@dataclass(frozen=True, slots=True)
class Submission:
    """The reports of one request."""

    device_id: str
    reports: list[ProgressReport]
    received_at: datetime


def list_progress(
    session: Session, actor: Actor, cursor: str, received_since: datetime | None, now: datetime
) -> ProgressPage:
    parameters = {
        "user_id": actor.user_id,
        "cursor": cursor,
        "received_since": received_since or EPOCH,
    }
    records = fetch_models(ProgressRecord, session.connection().execute(SELECT_PAGE, parameters))
    page = build_page(records, PAGE_SIZE, lambda record: record.lecture_id)
    return ProgressPage(
        items=page.items, next_cursor=page.next_cursor, next_received_since=now - PULL_OVERLAP
    )


def save_submissions(
    session: Session, submissions: Sequence[Submission]
) -> list[ProgressBatchResult | None]:
    """Merge all reports with one upsert. A revoked device's result is None."""
    connection = session.connection()
    actors = load_actors(session, {submission.device_id for submission in submissions})
    reports = [
        (actors[submission.device_id].user_id, report, submission.received_at)
        for submission in submissions
        if submission.device_id in actors
        for report in submission.reports
    ]
    parameters = {
        "user_ids": list({user_id for user_id, _, _ in reports}),
        "lecture_ids": list({report.lecture_id for _, report, _ in reports}),
    }
    durations = {
        (user_id, lecture_id): duration_sec
        for user_id, lecture_id, duration_sec in connection.execute(
            SELECT_PLAYABLE_DURATIONS, parameters
        )
    }
    rows = [
        build_row(user_id, report, durations[user_id, report.lecture_id], received_at)
        for user_id, report, received_at in reports
        if (user_id, report.lecture_id) in durations
    ]
    if rows:
        # A fixed order keeps concurrent PostgreSQL transactions from deadlocking.
        rows.sort(key=lambda row: (row["user_id"], row["lecture_id"]))
        connection.execute(build_upsert(is_postgresql(session)), rows)
    records = {
        key: ProgressRecord.model_validate(values)
        for values in fetch_dicts(connection.execute(SELECT_MERGED_RECORDS, parameters))
        if (key := (values["user_id"], values["lecture_id"])) in durations
    }
    return [
        build_result(actors[submission.device_id].user_id, submission.reports, records)
        if submission.device_id in actors
        else None
        for submission in submissions
    ]


def build_row(
    user_id: str, report: ProgressReport, duration_sec: int, received_at: datetime
) -> dict[str, Any]:
    position_sec = min(report.position_sec, duration_sec)
    return {
        "user_id": user_id,
        "lecture_id": report.lecture_id,
        "position_sec": position_sec,
        "watched_sec": report.watched_sec,
        "completed": report.completed or position_sec * 100 >= duration_sec * COMPLETION_PERCENT,
        "updated_at": min(report.updated_at, received_at),
        "received_at": received_at,
    }


def build_result(
    user_id: str, reports: list[ProgressReport], records: dict[tuple[str, str], ProgressRecord]
) -> ProgressBatchResult:
    keys = dict.fromkeys((user_id, report.lecture_id) for report in reports)
    return ProgressBatchResult(
        items=[records[key] for key in keys if key in records],
        rejected_lecture_ids=[key[1] for key in keys if key not in records],
    )


@cache
def build_upsert(for_postgresql: bool) -> Insert:
    """The later report sets the position, and the greater position breaks a tie.

    Every rule is commutative and idempotent, so reports can arrive in any order, or twice.
    """
    insert = (postgresql.insert if for_postgresql else sqlite.insert)(LectureProgress)
    stored, new = LectureProgress, insert.excluded
    is_newer = (new.updated_at > stored.updated_at) | (
        (new.updated_at == stored.updated_at) & (new.position_sec > stored.position_sec)
    )
    return insert.on_conflict_do_update(
        index_elements=["user_id", "lecture_id"],
        set_={
            "position_sec": case((is_newer, new.position_sec), else_=stored.position_sec),
            "updated_at": case((is_newer, new.updated_at), else_=stored.updated_at),
            "watched_sec": case(
                (new.watched_sec > stored.watched_sec, new.watched_sec), else_=stored.watched_sec
            ),
            "completed": stored.completed | new.completed,
            "received_at": new.received_at,
        },
    )

"""The counts and totals on the index page."""

from collections.abc import Mapping
from dataclasses import dataclass

from sqlalchemy import func
from sqlalchemy.orm import Session

from mudarraj.backoffice.views.base import RecordView
from mudarraj.payments.service import TherapyTotal, list_therapy_totals

TOTALS = [("course", "published"), ("lecture", ""), ("user", "student"), ("therapist", "verified")]
TASKS = [
    ("lecture", "failed"),
    ("therapist", "unverified"),
    ("lecture", "missing"),
    ("lecture", "running"),
    ("course", "draft"),
]


@dataclass(frozen=True)
class ListCount:
    view: RecordView
    filter_name: str
    count: int


@dataclass(frozen=True)
class Overview:
    totals: list[ListCount]
    tasks: list[ListCount]
    therapy_totals: list[TherapyTotal]


def load_overview(session: Session, views: Mapping[str, RecordView]) -> Overview:
    def count_rows(identity: str, filter_name: str) -> ListCount:
        view = views[identity]
        query = view.select_rows({"filter": filter_name}).with_only_columns(
            func.count(), maintain_column_froms=True
        )
        return ListCount(view, filter_name, session.execute(query).scalar_one())

    tasks = [count_rows(*task) for task in TASKS]
    return Overview(
        totals=[count_rows(*total) for total in TOTALS],
        tasks=[task for task in tasks if task.count],
        therapy_totals=list_therapy_totals(session),
    )

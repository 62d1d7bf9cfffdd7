from datetime import date

from sqlalchemy import JSON
from sqlalchemy.orm import Mapped, mapped_column

from mudarraj.sync.models import SyncedRecord


class PlanGroup(SyncedRecord):
    __tablename__ = "plan_groups"

    name: Mapped[str]


class StudyPlan(SyncedRecord):
    __tablename__ = "study_plans"

    name: Mapped[str]
    # No foreign keys: a plan may arrive before its group, and outlives its group and lectures.
    group_id: Mapped[str | None]
    items: Mapped[list[dict[str, str | int]]] = mapped_column(JSON)
    exam_date: Mapped[date | None]
    study_weekdays: Mapped[list[int]] = mapped_column(JSON)

from datetime import date, datetime
from typing import Literal

from sqlalchemy import JSON
from sqlalchemy.orm import Mapped, mapped_column

from mudarraj.sync.models import SyncedRecord

Phase = Literal["focus", "short", "long"]


class PomodoroSettings(SyncedRecord):
    __tablename__ = "pomodoro_settings"

    focus_min: Mapped[int]
    short_min: Mapped[int]
    long_min: Mapped[int]
    cycles_before_long: Mapped[int]


class PomodoroSession(SyncedRecord):
    __tablename__ = "pomodoro_sessions"

    # Not a foreign key: a session recorded offline may arrive after its course's removal.
    course_id: Mapped[str | None]
    phase: Mapped[Phase]
    started_at: Mapped[datetime]
    ended_at: Mapped[datetime]
    duration_sec: Mapped[int]
    local_date: Mapped[date]
    completed: Mapped[bool]


class Reminder(SyncedRecord):
    __tablename__ = "reminders"

    time_of_day: Mapped[str]
    weekdays: Mapped[list[int]] = mapped_column(JSON)
    enabled: Mapped[bool]

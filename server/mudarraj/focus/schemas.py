from datetime import date
from typing import Annotated, Self

from pydantic import AfterValidator, Field, StringConstraints, model_validator

from mudarraj.core.schemas import AnyDigits, Id, LocalTime, Timestamp, Weekday
from mudarraj.focus.models import Phase
from mudarraj.sync.schemas import Change, SyncedItem

MAX_FOCUS_MIN = 90


def sort_distinct(weekdays: list[int]) -> list[int]:
    return sorted(set(weekdays))


class PomodoroSettingsItem(SyncedItem):
    # A user has one record, so every device writes the same id.
    id: Annotated[str, StringConstraints(pattern=r"^default$")]
    focus_min: Annotated[int, Field(ge=5, le=MAX_FOCUS_MIN), AnyDigits]
    short_min: Annotated[int, Field(ge=1, le=30), AnyDigits]
    long_min: Annotated[int, Field(ge=5, le=60), AnyDigits]
    cycles_before_long: Annotated[int, Field(ge=2, le=8), AnyDigits]


class PomodoroSessionItem(SyncedItem):
    course_id: Id | None
    phase: Phase
    started_at: Timestamp
    ended_at: Timestamp
    duration_sec: Annotated[
        int, Field(ge=0, le=MAX_FOCUS_MIN * 60, description="The time run, without pauses")
    ]
    local_date: Annotated[
        date, Field(description="The date of endedAt in the device's time zone at that time")
    ]
    completed: bool

    @model_validator(mode="after")
    def check_times(self) -> Self:
        if self.duration_sec > (self.ended_at - self.started_at).total_seconds():
            raise ValueError("durationSec must not exceed the time from startedAt to endedAt")
        if abs((self.local_date - self.ended_at.date()).days) > 1:
            raise ValueError("localDate must be within one day of the UTC date of endedAt")
        return self


class ReminderItem(SyncedItem):
    time_of_day: LocalTime
    weekdays: Annotated[
        list[Weekday], Field(min_length=1, max_length=7), AfterValidator(sort_distinct)
    ]
    enabled: bool


class PomodoroSettingsChange(PomodoroSettingsItem, Change[PomodoroSettingsItem]):
    pass


class PomodoroSessionChange(PomodoroSessionItem, Change[PomodoroSessionItem]):
    pass


class ReminderChange(ReminderItem, Change[ReminderItem]):
    pass

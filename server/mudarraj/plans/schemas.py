from datetime import date
from typing import Annotated, Self

from pydantic import ConfigDict, Field, field_validator, model_validator

from mudarraj.core.schemas import Id, NonNegativeInteger, Schema, Weekday, limit_text
from mudarraj.sync.schemas import Change, SyncedItem

MAX_NAME_LENGTH = 80
MAX_LECTURE_COUNT = 300

ExamDate = Annotated[date, Field(ge=date(2000, 1, 1), le=date(2200, 12, 31))]


class NamedItem(SyncedItem):
    name: Annotated[str, limit_text(MAX_NAME_LENGTH, min_length=0)]

    @model_validator(mode="after")
    def require_name(self) -> Self:
        if not self.name and not self.deleted:
            raise ValueError("name must not be empty unless deleted is true")
        return self


class PlanGroupItem(NamedItem):
    pass


class PlanLecture(Schema):
    # The data export copies the JSON column as stored, so its keys are camelCase there too.
    model_config = ConfigDict(serialize_by_alias=True)

    lecture_id: Id
    course_id: Id
    order: NonNegativeInteger


class StudyPlanItem(NamedItem):
    group_id: Id | None
    items: Annotated[list[PlanLecture], Field(max_length=MAX_LECTURE_COUNT)]
    exam_date: ExamDate | None
    study_weekdays: Annotated[list[Weekday], Field(max_length=7)]

    @field_validator("items")
    @classmethod
    def sort_unique_lectures(cls, items: list[PlanLecture]) -> list[PlanLecture]:
        if len({item.lecture_id for item in items}) < len(items):
            raise ValueError("items must not repeat a lectureId")
        return sorted(items, key=lambda item: item.order)


class PlanGroupChange(PlanGroupItem, Change[PlanGroupItem]):
    pass


class StudyPlanChange(StudyPlanItem, Change[StudyPlanItem]):
    pass

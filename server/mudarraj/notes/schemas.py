from typing import Annotated, Self

from pydantic import model_validator

from mudarraj.core.schemas import Id, NonNegativeInteger, limit_text
from mudarraj.sync.schemas import Change, SyncedItem

MAX_TEXT_LENGTH = 2000


class NoteItem(SyncedItem):
    course_id: Id
    lecture_id: Id
    position_sec: NonNegativeInteger
    text: Annotated[str, limit_text(MAX_TEXT_LENGTH, min_length=0)]

    @model_validator(mode="after")
    def require_text(self) -> Self:
        if not self.text and not self.deleted:
            raise ValueError("text must not be empty unless deleted is true")
        return self


class NoteChange(NoteItem, Change[NoteItem]):
    pass

from dataclasses import dataclass
from typing import Annotated

from pydantic import StringConstraints

from mudarraj.core.schemas import Locale, Schema, limit_text


# Not a Schema, whose construction would be most of the cost of reading a transcript.
@dataclass(slots=True)
class Cue:
    start_ms: int
    end_ms: int
    text: str


class Transcript(Schema):
    language: Locale
    cues: list[Cue]


class TranscriptQuery(Schema):
    query: Annotated[str, limit_text(100, min_length=2)]
    cursor: Annotated[str, StringConstraints(pattern=r"^[0-9]{1,6}$")] | None = None


class TranscriptMatch(Schema):
    lecture_id: str
    language: Locale
    start_ms: int
    text: str

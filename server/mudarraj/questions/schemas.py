from datetime import datetime
from typing import Annotated, Literal, Self

from pydantic import model_validator

from mudarraj.catalogue.models import StaffRole
from mudarraj.core.cursors import CreationCursor
from mudarraj.core.schemas import Id, NonNegativeInteger, Page, Schema, limit_text
from mudarraj.questions.models import QuestionStatus

MAX_BODY_LENGTH = 2000


class NewMessage(Schema):
    id: Id | None = None
    """Chosen by the app, so that a request repeated after a lost response posts once."""
    body: Annotated[str, limit_text(MAX_BODY_LENGTH)]


class NewQuestion(NewMessage):
    course_id: Id
    lecture_id: Id | None = None
    position_sec: NonNegativeInteger | None = None
    upload_id: Id | None = None

    @model_validator(mode="after")
    def require_lecture_for_position(self) -> Self:
        if self.position_sec is not None and self.lecture_id is None:
            raise ValueError("positionSec requires lectureId")
        return self


class QuestionFilter(Schema):
    course_id: Id
    lecture_id: Id | None = None
    mine: bool = False
    cursor: CreationCursor | None = None


class InboxFilter(Schema):
    status: Literal["open", "answered"] = "open"
    course_id: Id | None = None
    cursor: CreationCursor | None = None


class UploadSummary(Schema):
    id: str
    width: int
    height: int


class QuestionLecture(Schema):
    id: str
    number: int
    """Counted from 1 among the lectures that students see."""
    title_ar: str
    title_en: str


class QuestionCourse(Schema):
    id: str
    title_ar: str
    title_en: str


class QuestionSummary(Schema):
    id: str
    course_id: str
    lecture_id: str | None
    lecture: QuestionLecture | None
    position_sec: int | None
    author_id: str
    author_name: str
    body: str
    image: UploadSummary | None
    image_url: str | None
    """Signed for the requesting device, and valid for at least 30 minutes."""
    status: QuestionStatus
    reply_count: int
    created_at: datetime


class QuestionPage(Page[QuestionSummary]):
    total_count: int


class ReplyItem(Schema):
    id: str
    question_id: str
    author_id: str | None
    """Null for former staff."""
    author_name: str | None
    staff_role: StaffRole | None
    body: str
    created_at: datetime


class QuestionThread(QuestionSummary):
    course: QuestionCourse
    replies: list[ReplyItem]
    can_reply: bool
    can_close: bool
    can_remove: bool


class InboxCourse(QuestionCourse):
    open_count: int


class InboxSummary(Schema):
    open_count: int
    courses: list[InboxCourse]

from sqlalchemy.orm import Mapped

from mudarraj.sync.models import SyncedRecord


class Note(SyncedRecord):
    __tablename__ = "notes"

    # Not foreign keys: a note outlives its lecture, and may arrive after the lecture's removal.
    course_id: Mapped[str]
    lecture_id: Mapped[str]
    position_sec: Mapped[int]
    text: Mapped[str]

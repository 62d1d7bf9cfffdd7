from sqlalchemy import ForeignKey, String
from sqlalchemy.orm import Mapped, mapped_column

from mudarraj.core.models import Base
from mudarraj.core.schemas import Locale


class TranscriptCue(Base):
    __tablename__ = "transcript_cues"
    # Stores a lecture's cues together, so that a search reads them in one pass.
    __table_args__ = ({"sqlite_with_rowid": False},)

    lecture_id: Mapped[str] = mapped_column(
        ForeignKey("lectures.id", ondelete="CASCADE"), primary_key=True
    )
    language: Mapped[Locale] = mapped_column(String, primary_key=True)
    cue_index: Mapped[int] = mapped_column(primary_key=True)
    search_text: Mapped[str]
    start_ms: Mapped[int]
    end_ms: Mapped[int]
    text: Mapped[str]

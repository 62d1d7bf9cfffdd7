from sqlalchemy import ForeignKey, ForeignKeyConstraint, String
from sqlalchemy.orm import Mapped, mapped_column

from mudarraj.core.models import Base
from mudarraj.core.schemas import Locale


class StoredTranscript(Base):
    __tablename__ = "transcripts"

    lecture_id: Mapped[str] = mapped_column(
        ForeignKey("lectures.id", ondelete="CASCADE"), primary_key=True
    )
    language: Mapped[Locale] = mapped_column(String, primary_key=True)
    vocabulary: Mapped[str]
    """The distinct words of `search_text`. A search reads on only if they contain every term."""
    search_text: Mapped[str]
    """The normalised text of each cue, on the line with the cue's index."""


class TranscriptCue(Base):
    __tablename__ = "transcript_cues"
    __table_args__ = (
        ForeignKeyConstraint(
            ["lecture_id", "language"],
            ["transcripts.lecture_id", "transcripts.language"],
            ondelete="CASCADE",
        ),
        # Stores a lecture's cues together, so that its transcripts are read in one pass.
        {"sqlite_with_rowid": False},
    )

    lecture_id: Mapped[str] = mapped_column(primary_key=True)
    language: Mapped[Locale] = mapped_column(String, primary_key=True)
    cue_index: Mapped[int] = mapped_column(primary_key=True)
    start_ms: Mapped[int]
    end_ms: Mapped[int]
    text: Mapped[str]

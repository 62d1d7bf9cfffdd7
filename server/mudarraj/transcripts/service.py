from collections.abc import Sequence
from dataclasses import asdict
from itertools import groupby
from operator import itemgetter

from sqlalchemy import bindparam, delete, insert, select
from sqlalchemy.orm import Session

from mudarraj.accounts.actor import Actor
from mudarraj.catalogue.service import get_ready_lecture
from mudarraj.core.database import lock_key
from mudarraj.core.schemas import Locale
from mudarraj.core.text import normalize_search_text
from mudarraj.enrolments.access import require_course_access
from mudarraj.transcripts.models import StoredTranscript, TranscriptCue
from mudarraj.transcripts.schemas import Cue, Transcript

SELECT_CUES = (
    select(TranscriptCue.language, TranscriptCue.start_ms, TranscriptCue.end_ms, TranscriptCue.text)
    .where(TranscriptCue.lecture_id == bindparam("lecture_id"))
    .order_by(TranscriptCue.language, TranscriptCue.cue_index)
)


def save_transcript(
    session: Session, lecture_id: str, language: Locale, cues: Sequence[Cue]
) -> None:
    """Replace the lecture's transcript in `language` with the result of `parse_subtitles`."""
    delete_transcript(session, lecture_id, language)
    transcript_row, cue_rows = build_rows(lecture_id, language, cues)
    session.connection().execute(insert(StoredTranscript), transcript_row)
    session.connection().execute(insert(TranscriptCue), cue_rows)


def build_rows(
    lecture_id: str, language: Locale, cues: Sequence[Cue]
) -> tuple[dict[str, object], list[dict[str, object]]]:
    """Return the values of a StoredTranscript and of its TranscriptCue rows."""
    key = {"lecture_id": lecture_id, "language": language}
    search_text = "\n".join(normalize_search_text(cue.text) for cue in cues)
    vocabulary = " ".join(dict.fromkeys(search_text.split()))
    cue_rows = [{**key, **asdict(cue), "cue_index": index} for index, cue in enumerate(cues)]
    return {**key, "vocabulary": vocabulary, "search_text": search_text}, cue_rows


def delete_transcript(session: Session, lecture_id: str, language: Locale) -> None:
    lock_key(session, f"transcript:{lecture_id}")
    session.execute(delete(StoredTranscript).filter_by(lecture_id=lecture_id, language=language))


def list_transcript_languages(session: Session, lecture_id: str) -> Sequence[Locale]:
    return session.scalars(
        select(StoredTranscript.language)
        .where(StoredTranscript.lecture_id == lecture_id)
        .order_by(StoredTranscript.language)
    ).all()


def list_transcripts(session: Session, actor: Actor, lecture_id: str) -> list[Transcript]:
    require_course_access(session, actor.user_id, get_ready_lecture(session, lecture_id).course_id)
    rows = session.connection().execute(SELECT_CUES, {"lecture_id": lecture_id}).all()
    return [
        Transcript(
            language=language,
            cues=[Cue(start_ms, end_ms, text) for _, start_ms, end_ms, text in language_rows],
        )
        for language, language_rows in groupby(rows, key=itemgetter(0))
    ]

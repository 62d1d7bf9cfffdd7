from collections.abc import Sequence
from itertools import groupby
from operator import itemgetter

from sqlalchemy import bindparam, delete, insert, select
from sqlalchemy.orm import Session

from mudarraj.accounts.actor import Actor
from mudarraj.catalogue.models import Lecture
from mudarraj.catalogue.queries import IS_LECTURE_READY
from mudarraj.catalogue.service import get_ready_lecture
from mudarraj.core.database import lock_key
from mudarraj.core.rows import fetch_dicts, fetch_models
from mudarraj.core.schemas import Locale, Page, build_page
from mudarraj.core.text import normalize_search_text, split_search_terms
from mudarraj.enrolments.access import require_course_access
from mudarraj.transcripts.models import TranscriptCue
from mudarraj.transcripts.schemas import Cue, Transcript, TranscriptMatch, TranscriptQuery

PAGE_SIZE = 50

SELECT_CUES = (
    select(TranscriptCue.language, TranscriptCue.start_ms, TranscriptCue.end_ms, TranscriptCue.text)
    .where(TranscriptCue.lecture_id == bindparam("lecture_id"))
    .order_by(TranscriptCue.language, TranscriptCue.cue_index)
)
SELECT_MATCHES = (
    select(
        TranscriptCue.lecture_id, TranscriptCue.language, TranscriptCue.start_ms, TranscriptCue.text
    )
    .join_from(Lecture, TranscriptCue)
    .where(Lecture.course_id == bindparam("course_id"), IS_LECTURE_READY)
    .order_by(
        Lecture.order,
        Lecture.id,
        TranscriptCue.start_ms,
        TranscriptCue.language,
        TranscriptCue.cue_index,
    )
    .limit(PAGE_SIZE + 1)
)


def save_transcript(
    session: Session, lecture_id: str, language: Locale, cues: Sequence[Cue]
) -> None:
    """Replace the lecture's transcript in `language` with the result of `parse_subtitles`."""
    delete_transcript(session, lecture_id, language)
    key = {"lecture_id": lecture_id, "language": language}
    session.execute(insert(TranscriptCue), [row | key for row in build_cue_rows(cues)])


def build_cue_rows(cues: Sequence[Cue]) -> list[dict[str, object]]:
    return [
        {**cue.model_dump(), "cue_index": index, "search_text": normalize_search_text(cue.text)}
        for index, cue in enumerate(cues)
    ]


def delete_transcript(session: Session, lecture_id: str, language: Locale) -> None:
    lock_key(session, f"transcript:{lecture_id}")
    session.execute(
        delete(TranscriptCue).where(
            TranscriptCue.lecture_id == lecture_id, TranscriptCue.language == language
        )
    )


def list_transcript_languages(session: Session, lecture_id: str) -> Sequence[Locale]:
    return session.scalars(
        select(TranscriptCue.language)
        .where(TranscriptCue.lecture_id == lecture_id, TranscriptCue.cue_index == 0)
        .order_by(TranscriptCue.language)
    ).all()


def list_transcripts(session: Session, actor: Actor, lecture_id: str) -> list[Transcript]:
    require_course_access(session, actor.user_id, get_ready_lecture(session, lecture_id).course_id)
    rows = fetch_dicts(session.connection().execute(SELECT_CUES, {"lecture_id": lecture_id}))
    return [
        Transcript.model_validate({"language": language, "cues": list(cues)})
        for language, cues in groupby(rows, key=itemgetter("language"))
    ]


def search_transcripts(
    session: Session, actor: Actor, course_id: str, request: TranscriptQuery
) -> Page[TranscriptMatch]:
    """Return the cues that contain every term, in lecture order and then by time."""
    require_course_access(session, actor.user_id, course_id)
    terms = split_search_terms(request.query)
    if not terms:
        return Page(items=[])
    # The cursor is an offset: every page sorts the course's matches, so a key would save nothing.
    offset = int(request.cursor or 0)
    conditions = [TranscriptCue.search_text.contains(term, autoescape=True) for term in terms]
    rows = session.connection().execute(
        SELECT_MATCHES.where(*conditions).offset(offset), {"course_id": course_id}
    )
    matches = fetch_models(TranscriptMatch, rows)
    return build_page(matches, PAGE_SIZE, lambda _match: str(offset + PAGE_SIZE))

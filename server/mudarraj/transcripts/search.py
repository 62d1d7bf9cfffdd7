"""Selects transcripts by their vocabulary, scans their text, and reads only the matching cues."""

from collections.abc import Iterator, Sequence
from itertools import islice

from sqlalchemy import bindparam, select, tuple_
from sqlalchemy.orm import Session

from mudarraj.accounts.actor import Actor
from mudarraj.catalogue.models import Lecture
from mudarraj.catalogue.queries import IS_LECTURE_READY
from mudarraj.core.schemas import Locale, Page, build_page
from mudarraj.core.text import split_search_terms
from mudarraj.enrolments.access import require_course_access
from mudarraj.transcripts.models import StoredTranscript, TranscriptCue
from mudarraj.transcripts.schemas import TranscriptMatch, TranscriptQuery

PAGE_SIZE = 50

SELECT_SEARCH_TEXTS = (
    select(StoredTranscript.lecture_id, StoredTranscript.language, StoredTranscript.search_text)
    .join_from(Lecture, StoredTranscript)
    .where(Lecture.course_id == bindparam("course_id"), IS_LECTURE_READY)
    .order_by(Lecture.order, Lecture.id, StoredTranscript.language)
    # A full page leaves the later transcripts unread.
    .execution_options(yield_per=4)
)
SELECT_CUES = select(TranscriptCue.__table__).where(
    tuple_(*TranscriptCue.__table__.primary_key).in_(bindparam("keys", expanding=True))
)

CueKey = tuple[str, Locale, int]
"""The primary key of a TranscriptCue."""


def find_cue_indexes(search_text: str, terms: Sequence[str]) -> Iterator[list[int]]:
    """Yield each cue that contains every term, and each adjacent pair that does only jointly."""
    lines = [*search_text.split("\n"), ""]
    indexes: Sequence[int] = range(len(lines) - 1)
    # The longest term tends to be the rarest, which leaves few cues for the others.
    for term in sorted(terms, key=len, reverse=True):
        indexes = [index for index in indexes if term in lines[index] or term in lines[index + 1]]
    for index in indexes:
        if all(term in lines[index] for term in terms):
            yield [index]
        elif not all(term in lines[index + 1] for term in terms):
            yield [index, index + 1]


def find_cue_keys(
    session: Session, course_id: str, terms: Sequence[str], offset: int
) -> list[list[CueKey]]:
    """Return the cues of each match on the page at `offset`, and of the match after it."""
    conditions = [StoredTranscript.vocabulary.contains(term, autoescape=True) for term in terms]
    statement = SELECT_SEARCH_TEXTS.where(*conditions)
    with session.connection().execute(statement, {"course_id": course_id}) as rows:
        matches = (
            [(lecture_id, language, index) for index in indexes]
            for lecture_id, language, search_text in rows
            for indexes in find_cue_indexes(search_text, terms)
        )
        return list(islice(matches, offset, offset + PAGE_SIZE + 1))


def load_matches(session: Session, keys_by_match: list[list[CueKey]]) -> list[TranscriptMatch]:
    parameters = {"keys": [key for keys in keys_by_match for key in keys]}
    rows = session.connection().execute(SELECT_CUES, parameters)
    cues = {(row.lecture_id, row.language, row.cue_index): row for row in rows}
    return [
        TranscriptMatch(
            lecture_id=keys[0][0],
            language=keys[0][1],
            start_ms=cues[keys[0]].start_ms,
            text=" ".join(cues[key].text for key in keys),
        )
        for keys in keys_by_match
        # On PostgreSQL a shorter transcript can have replaced the one that was searched.
        if all(key in cues for key in keys)
    ]


def search_transcripts(
    session: Session, actor: Actor, course_id: str, request: TranscriptQuery
) -> Page[TranscriptMatch]:
    """Return the matches by lecture, then by language and time."""
    require_course_access(session, actor.user_id, course_id)
    terms = split_search_terms(request.query)
    if not terms:
        return Page(items=[])
    offset = int(request.cursor or 0)
    matches = load_matches(session, find_cue_keys(session, course_id, terms, offset))
    return build_page(matches, PAGE_SIZE, lambda _match: str(offset + PAGE_SIZE))

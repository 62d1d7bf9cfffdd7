"""Gives the demo lectures the committed videos and their transcripts."""

import shutil
from collections.abc import Mapping, Sequence
from pathlib import Path

from sqlalchemy.orm import Session

from dev.demo.decks import LECTURES_DIRECTORY, Deck, read_decks
from mudarraj.catalogue.models import Lecture
from mudarraj.core.schemas import Locale
from mudarraj.media.assets import attach_package, create_asset
from mudarraj.media.packaging import MediaPackage, write_downloads
from mudarraj.transcripts.schemas import Cue
from mudarraj.transcripts.service import save_transcript

LANGUAGES: list[Locale] = ["ar", "en"]


def load_lecture_media(
    session: Session, media_directory: Path, lectures_by_deck: Mapping[str, Sequence[Lecture]]
) -> None:
    decks = read_decks()
    for name, lectures in lectures_by_deck.items():
        media_id = f"demo-{name}"
        package = copy_deck_media(name, decks[name], media_directory / media_id)
        create_asset(session, media_id, package)
        for lecture in lectures:
            attach_package(lecture, media_id, package)
        session.add_all(lectures)
        session.flush()
        save_transcripts(session, decks[name], lectures)


def copy_deck_media(name: str, deck: Deck, output_directory: Path) -> MediaPackage:
    shutil.unpack_archive(LECTURES_DIRECTORY / name / "streams.zip", output_directory)
    downloads = write_downloads(LECTURES_DIRECTORY / name / "renditions", output_directory)
    return MediaPackage(deck.duration_sec, downloads)


def save_transcripts(session: Session, deck: Deck, lectures: Sequence[Lecture]) -> None:
    for language in LANGUAGES:
        cues = build_cues(deck, language)
        for lecture in lectures:
            save_transcript(session, lecture.id, language, cues)


def build_cues(deck: Deck, language: Locale) -> list[Cue]:
    """Spread each slide's narration evenly over the time that the slide is shown."""
    cues = []
    slide_ms = deck.slide_sec * 1000
    for slide_index, slide in enumerate(deck.slides):
        cue_ms = slide_ms // len(slide.narration)
        for cue_index, text in enumerate(slide.narration):
            start_ms = slide_index * slide_ms + cue_index * cue_ms
            cues.append(
                Cue(start_ms=start_ms, end_ms=start_ms + cue_ms, text=getattr(text, language))
            )
    return cues

"""The slide decks behind the demo lectures."""

import tomllib
from pathlib import Path
from typing import NamedTuple

from pydantic import BaseModel

LECTURES_DIRECTORY = Path(__file__).parent / "lectures"


class BilingualText(NamedTuple):
    en: str
    ar: str


class Slide(BaseModel):
    icon: str
    title: BilingualText
    summary: BilingualText
    narration: list[BilingualText]


class Deck(BaseModel):
    accent: str
    slide_sec: int
    slides: list[Slide]

    @property
    def duration_sec(self) -> int:
        return self.slide_sec * len(self.slides)


def read_decks() -> dict[str, Deck]:
    tables = tomllib.loads((LECTURES_DIRECTORY / "decks.toml").read_text(encoding="utf-8"))
    return {name: Deck.model_validate(table) for name, table in tables.items()}

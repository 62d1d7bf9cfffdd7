from pathlib import Path
from typing import Annotated

import typer

from mudarraj.core.commands import open_context
from mudarraj.core.schemas import Locale
from mudarraj.media.ingestion import get_lecture_by_code
from mudarraj.transcripts.service import save_transcript
from mudarraj.transcripts.subtitles import MAX_FILE_SIZE, parse_subtitles

app = typer.Typer()


@app.command("import-transcript")
def import_transcript(
    invocation: typer.Context,
    lecture_code: str,
    language: Locale,
    path: Annotated[Path, typer.Argument(exists=True, dir_okay=False)],
) -> None:
    """Replace a lecture's transcript in one language with a WebVTT or SRT file."""
    database = open_context(invocation).database
    lecture = database.read(get_lecture_by_code, lecture_code)
    with path.open("rb") as file:
        cues = parse_subtitles(file.read(MAX_FILE_SIZE + 1), path.name)
    database.write(save_transcript, lecture.id, language, cues)
    typer.echo(f"{lecture_code}: imported {len(cues)} cues in {language}")

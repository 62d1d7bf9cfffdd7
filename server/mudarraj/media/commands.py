from collections import Counter
from pathlib import Path
from typing import Annotated

import typer

from mudarraj.core.commands import open_context
from mudarraj.core.context import Context
from mudarraj.core.errors import DomainError, InvalidInputError
from mudarraj.media.ingestion import get_lecture_by_code, ingest_video

VIDEO_SUFFIXES = frozenset(
    [
        *(".mp4", ".m4v", ".mov", ".3gp", ".mkv", ".webm", ".avi", ".wmv", ".flv"),
        *(".ts", ".mts", ".m2ts", ".mpg", ".mpeg", ".ogv", ".mxf"),
    ]
)

app = typer.Typer()


@app.command("ingest-video")
def ingest_video_file(
    invocation: typer.Context,
    lecture_code: str,
    path: Annotated[Path, typer.Argument(exists=True, dir_okay=False)],
) -> None:
    """Encode a video for a lecture, replacing its current one."""
    context = open_context(invocation)
    lecture = context.database.read(get_lecture_by_code, lecture_code)
    package = ingest_video(context, lecture.id, path)
    sizes = ", ".join(
        f"{quality} {file.size_bytes / 1e6:.1f} MB" for quality, file in package.downloads.items()
    )
    typer.echo(f"{lecture_code}: {package.duration_sec} s, {sizes}")


@app.command("ingest-directory")
def ingest_video_directory(
    invocation: typer.Context,
    directory: Annotated[Path, typer.Argument(exists=True, file_okay=False)],
    replace: Annotated[bool, typer.Option(help="Also encode lectures that have a video.")] = False,
) -> None:
    """Encode every video under a directory. Each is named by lecture code, as in MED101-01.mp4.

    A failed file does not stop the others, and a second run continues where the first stopped.
    """
    context = open_context(invocation)
    paths = list_video_paths(directory)
    failures, encoded_count = [], 0
    with typer.progressbar(
        paths,
        label="Encoding",
        show_pos=True,
        item_show_func=lambda path: path.name if path else None,
    ) as progress:
        for path in progress:
            try:
                encoded_count += ingest_named_video(context, path, replace)
            except DomainError as error:
                failures.append(f"{path}: {error.detail}")

    for failure in failures:
        typer.echo(failure, err=True)
    skipped_count = len(paths) - encoded_count - len(failures)
    typer.echo(
        f"Encoded: {encoded_count}. Already had a video: {skipped_count}. Failed: {len(failures)}."
    )
    raise typer.Exit(1 if failures else 0)


def list_video_paths(directory: Path) -> list[Path]:
    paths = sorted(
        path
        for path in directory.rglob("*")
        # macOS copies a file's metadata to a hidden file with the same suffix.
        if path.suffix.lower() in VIDEO_SUFFIXES and not path.name.startswith(".")
    )
    if not paths:
        raise InvalidInputError("no_videos", f"{directory} contains no video files.")
    repeated_codes = [
        code for code, count in Counter(path.stem for path in paths).items() if count > 1
    ]
    if repeated_codes:
        raise InvalidInputError(
            "duplicate_videos", f"Several files are named after: {', '.join(repeated_codes)}."
        )
    return paths


def ingest_named_video(context: Context, path: Path, replace: bool) -> bool:
    """Return whether `path` was encoded."""
    lecture = context.database.read(get_lecture_by_code, path.stem)
    if lecture.media_id and not replace:
        return False
    ingest_video(context, lecture.id, path)
    return True

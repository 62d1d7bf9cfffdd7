"""Reads WebVTT and SRT files into plain-text cues."""

import html
import io
import re
from collections.abc import Iterator
from datetime import timedelta
from pathlib import PurePath

import srt
import webvtt

from mudarraj.core.errors import InvalidInputError
from mudarraj.core.schemas import MAX_INTEGER
from mudarraj.transcripts.schemas import Cue

MAX_FILE_SIZE = 2 * 1024 * 1024
MAX_CUE_LENGTH = 2000
MAX_EXCERPT_LENGTH = 120
MILLISECOND = timedelta(milliseconds=1)

# Only the formats' own styling, speaker and karaoke tags. Anything else in angle brackets, such
# as `a < b and c > d` or `<script>`, is what the lecturer said.
STYLE_TAG_PATTERN = re.compile(
    r"</?(?:[biuc]|ruby|rt)(?:\.[\w.-]+)?>|</(?:v|lang|font)>"
    r"|<(?:v|lang)(?:\.[\w.-]+)? [^<>\n]+>|<font [^<>\n]+>"
    r"|<(?:\d+:)?\d\d:\d\d\.\d{3}>|\{\\an\d\}",
    re.IGNORECASE,
)
# WebVTT reads a line of spaces as cue text, even where it separates two cues.
PADDED_SEPARATOR_PATTERN = re.compile(r"^[ \t]+(?=\n(?:.*\n)?.*-->)", re.MULTILINE)
# The SRT parser appends a block with a damaged timing line to the previous cue's text.
MERGED_BLOCK_PATTERN = re.compile(r"^\d+:\d+:\d+.*>.*|(?<=\n\n)\d+\n.+", re.MULTILINE)
# Its pattern takes quadratic time on a long run of whitespace or digits.
LONG_RUN_PATTERN = re.compile(r"\s{200}|\d{200}")


class SubtitleError(InvalidInputError):
    """A caption file is refused. The back office has a message for each `code`."""


def parse_subtitles(content: bytes, file_name: str) -> list[Cue]:
    """Return the cues that have text, ordered by start time, or raise SubtitleError."""
    readers = {".vtt": _read_webvtt, ".srt": _read_srt}
    suffix = PurePath(file_name).suffix.lower()
    if suffix not in readers:
        raise SubtitleError(
            "subtitles_type_unknown",
            f"The file name must end in .vtt or .srt, but is {file_name!r}.",
        )
    cues = list(readers[suffix](_decode_text(content)))
    for number, cue in enumerate(cues, start=1):
        _check_cue(cue, number)
    if not any(cue.text for cue in cues):
        raise SubtitleError("subtitles_empty", "The file has no cues.")
    return sorted((cue for cue in cues if cue.text), key=lambda cue: cue.start_ms)


def _decode_text(content: bytes) -> str:
    if len(content) > MAX_FILE_SIZE:
        limit = MAX_FILE_SIZE // 1024**2
        raise SubtitleError("file_too_large", f"The file is larger than {limit} MiB.", limit=limit)
    try:
        text = io.TextIOWrapper(io.BytesIO(content), encoding="utf-8-sig").read()
    except UnicodeDecodeError as error:
        raise SubtitleError(
            "subtitles_not_utf8", "The file is not UTF-8 text. Save it as UTF-8."
        ) from error
    if "\0" in text:
        raise SubtitleError(
            "subtitles_not_utf8", "The file contains NUL characters. Save it as UTF-8."
        )
    return text


def _read_webvtt(text: str) -> Iterator[Cue]:
    try:
        document = webvtt.from_string(PADDED_SEPARATOR_PATTERN.sub("", text), strict=True)
    except webvtt.MalformedFileError as error:
        raise SubtitleError(
            "subtitles_header_missing", "The first line of a .vtt file must be WEBVTT."
        ) from error
    except webvtt.WebVTTError as error:
        cause = str(error)[:MAX_EXCERPT_LENGTH]
        # The library's errors have no attribute for the line.
        [line_number] = re.findall(r"^line (\d+)", cause) or ["?"]
        raise SubtitleError(
            "subtitles_malformed", f"Malformed WebVTT: {cause}", line=line_number
        ) from error
    for caption in document.captions:
        yield Cue(
            start_ms=caption.start_time.in_milliseconds(),
            end_ms=caption.end_time.in_milliseconds(),
            text=html.unescape(_remove_style_tags(caption.raw_text)),
        )


def _read_srt(text: str) -> Iterator[Cue]:
    text = _strip_line_ends(text)
    if long_run := LONG_RUN_PATTERN.search(text):
        raise _build_srt_error(text, long_run.start())
    try:
        subtitles = list(srt.parse(text))
    except srt.SRTParseError as error:
        raise _build_srt_error(text, error.expected_start) from error
    except OverflowError as error:
        raise SubtitleError(
            "subtitles_time_invalid", "Malformed SRT: a timestamp is out of range."
        ) from error
    for subtitle in subtitles:
        if block := MERGED_BLOCK_PATTERN.search(subtitle.content):
            raise _build_srt_error(text, text.find(subtitle.content) + block.start())
        yield Cue(
            start_ms=subtitle.start // MILLISECOND,
            end_ms=subtitle.end // MILLISECOND,
            text=_remove_style_tags(subtitle.content),
        )


def _build_srt_error(text: str, offset: int) -> SubtitleError:
    line_number = text.count("\n", 0, offset) + 1
    excerpt = text[offset : offset + MAX_EXCERPT_LENGTH].split("\n\n")[0]
    return SubtitleError(
        "subtitles_malformed",
        f"Malformed SRT: line {line_number}: expected a cue with a timing line such as "
        f"'00:00:01,000 --> 00:00:04,000', but found {excerpt!r}.",
        line=line_number,
    )


def _remove_style_tags(text: str) -> str:
    return _strip_line_ends(STYLE_TAG_PATTERN.sub("", text)).lstrip()


def _strip_line_ends(text: str) -> str:
    return "\n".join(line.rstrip() for line in text.split("\n")).rstrip()


def _check_cue(cue: Cue, number: int) -> None:
    if cue.end_ms < cue.start_ms:
        raise SubtitleError(
            "subtitles_cue_reversed",
            f"Cue {number} ends at {cue.end_ms} ms, before its start at {cue.start_ms} ms.",
            number=number,
        )
    if cue.end_ms > MAX_INTEGER:
        raise SubtitleError(
            "subtitles_time_invalid", f"Cue {number} has a timestamp that is out of range."
        )
    if len(cue.text) > MAX_CUE_LENGTH:
        raise SubtitleError(
            "subtitles_cue_too_long",
            f"Cue {number} is longer than {MAX_CUE_LENGTH} characters.",
            number=number,
            limit=MAX_CUE_LENGTH,
        )

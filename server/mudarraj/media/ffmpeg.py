"""Runs ffmpeg and ffprobe on untrusted files."""

import json
import re
import subprocess
from collections.abc import Sequence
from dataclasses import dataclass
from pathlib import Path
from typing import Any

from mudarraj.core.errors import InvalidInputError

# Playlist demuxers (hls, concat, dash, imf) open other files and URLs, so they are not listed.
CONTAINER_FORMATS = "mov,matroska,avi,asf,flv,mpegts,mpeg,ogg,mxf"
MAX_DURATION_SEC = 12 * 3600
TIMEOUT_SEC = 24 * 3600
SIGNAL_EXIT_STATUS = 255
QUIET_ARGUMENTS = ("-hide_banner", "-loglevel", "error")


class EncodingError(InvalidInputError):
    """A video cannot be encoded. `detail` is shown to administrators."""

    def __init__(self, detail: str) -> None:
        super().__init__("encoding_failed", detail)


class EncodingInterruptedError(EncodingError):
    """A signal stopped ffmpeg, as in a server restart. The video may be valid."""


@dataclass(frozen=True)
class SourceVideo:
    path: Path
    width: int
    height: int
    duration_sec: float
    has_audio: bool


def build_input_arguments(path: Path) -> list[str]:
    return [
        *("-protocol_whitelist", "file"),
        *("-format_whitelist", CONTAINER_FORMATS),
        *("-i", f"file:{path.resolve()}"),
    ]


def run_ffmpeg(arguments: Sequence[str], working_directory: Path | None = None) -> str:
    return _run_program("ffmpeg", ["-nostdin", "-y", *arguments], working_directory)


def probe_video(path: Path) -> SourceVideo:
    """Return the display size and duration of `path`, or raise `EncodingError`."""
    arguments = [*build_input_arguments(path), "-show_streams", "-show_format", "-of", "json"]
    report = json.loads(_run_program("ffprobe", arguments))
    videos = [stream for stream in report["streams"] if _is_video_stream(stream)]
    if not videos:
        raise EncodingError("The file has no video stream.")

    duration_sec = _measure_duration(path)
    _check_duration(duration_sec, declared_sec=float(report["format"].get("duration", 0)))
    width, height = _get_display_size(videos[0])
    has_audio = any(stream.get("codec_type") == "audio" for stream in report["streams"])
    return SourceVideo(path, width, height, duration_sec, has_audio)


def _run_program(
    program: str, arguments: Sequence[str], working_directory: Path | None = None
) -> str:
    try:
        result = subprocess.run(
            [program, *QUIET_ARGUMENTS, *arguments],
            cwd=working_directory,
            capture_output=True,
            encoding="utf-8",
            errors="replace",
            timeout=TIMEOUT_SEC,
            check=False,
        )
    except FileNotFoundError as error:
        raise EncodingError(f"{program} is not installed or not on PATH.") from error
    except subprocess.TimeoutExpired as error:
        raise EncodingError(f"{program} exceeded the timeout of {TIMEOUT_SEC} s.") from error
    if result.returncode < 0 or result.returncode == SIGNAL_EXIT_STATUS:
        raise EncodingInterruptedError(f"{program} was stopped by a signal.")
    if result.returncode != 0:
        raise EncodingError(_describe_failure(program, result))
    return result.stdout


def _describe_failure(program: str, result: subprocess.CompletedProcess[str]) -> str:
    lines = result.stderr.strip().splitlines() or [f"exit status {result.returncode}"]
    # ffmpeg prefixes a cause with its component or a server path.
    cause = re.sub(r"^(\[.*?\] |file:.*: )", "", lines[-1])
    if program == "ffprobe":
        return (
            "The file is damaged or is not a video in a supported container, such as MP4, MOV, "
            f"MKV, WebM, AVI or WMV (ffprobe: {cause})."
        )
    return f"The video could not be encoded (ffmpeg: {cause})."


def _is_video_stream(stream: dict[str, Any]) -> bool:
    is_cover_image = stream["disposition"]["attached_pic"]
    return stream.get("codec_type") == "video" and stream["width"] > 0 and not is_cover_image


def _get_display_size(stream: dict[str, Any]) -> tuple[int, int]:
    width, height = stream["width"], stream["height"]
    pixel_width, pixel_height = map(int, stream.get("sample_aspect_ratio", "1:1").split(":"))
    if pixel_width > 0:
        width = round(width * pixel_width / pixel_height)
    rotation = sum(entry.get("rotation", 0) for entry in stream.get("side_data_list", []))
    return (height, width) if rotation % 180 == 90 else (width, height)


def _measure_duration(path: Path) -> float:
    """Read every packet: browser recordings declare no duration, and cut files a wrong one."""
    progress = run_ffmpeg(
        [
            *build_input_arguments(path),
            *("-map", "0:V:0", "-map", "0:a:0?", "-c", "copy"),
            *("-progress", "pipe:1", "-f", "null", "-"),
        ]
    )
    times_us = re.findall(r"^out_time_us=(\d+)$", progress, re.MULTILINE)
    return max(map(int, times_us), default=0) / 1_000_000


def _check_duration(duration_sec: float, declared_sec: float) -> None:
    if declared_sec - duration_sec > max(2, declared_sec * 0.02):
        raise EncodingError(
            f"The file is truncated: it declares {declared_sec:.0f} s "
            f"but its data ends at {duration_sec:.0f} s."
        )
    if not 1 <= duration_sec <= MAX_DURATION_SEC:
        raise EncodingError(
            f"The duration must be 1 to {MAX_DURATION_SEC} s, but is {duration_sec:.1f} s."
        )

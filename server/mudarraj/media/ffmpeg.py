"""Runs ffmpeg and ffprobe on untrusted files."""

import errno
import json
import os
import re
import subprocess
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import timedelta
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
    """A video cannot be encoded. The back office has a message for each `code`."""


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
        raise EncodingError("video_stream_missing", "The file has no video stream.")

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
        detail = f"{program} is not installed or not on PATH."
        raise EncodingError("ffmpeg_missing", detail) from error
    except subprocess.TimeoutExpired as error:
        detail = f"{program} exceeded the timeout of {TIMEOUT_SEC} s."
        raise EncodingError("encoding_timeout", detail, hours=TIMEOUT_SEC // 3600) from error
    if result.returncode < 0 or result.returncode == SIGNAL_EXIT_STATUS:
        raise EncodingInterruptedError(
            "encoding_interrupted", f"{program} was stopped by a signal."
        )
    if result.returncode != 0:
        raise _build_program_error(program, result)
    return result.stdout


def _build_program_error(program: str, result: subprocess.CompletedProcess[str]) -> EncodingError:
    lines = result.stderr.strip().splitlines() or [f"exit status {result.returncode}"]
    # ffmpeg prefixes a cause with its component or a server path.
    cause = re.sub(r"^(\[.*?\] |file:.*: )", "", lines[-1])
    if program == "ffprobe":
        return EncodingError(
            "video_unreadable",
            "The file is damaged or is not a video in a supported container, such as MP4, MOV, "
            f"MKV, WebM, AVI or WMV (ffprobe: {cause}).",
        )
    if os.strerror(errno.ENOSPC) in result.stderr:
        return EncodingError("media_not_stored", f"The disk is full (ffmpeg: {cause}).")
    return EncodingError("video_undecodable", f"The video could not be encoded (ffmpeg: {cause}).")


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
            "video_truncated",
            f"The file is truncated: it declares {declared_sec:.0f} s "
            f"but its data ends at {duration_sec:.0f} s.",
            declared=str(timedelta(seconds=round(declared_sec))),
            actual=str(timedelta(seconds=round(duration_sec))),
        )
    if not 1 <= duration_sec <= MAX_DURATION_SEC:
        raise EncodingError(
            "video_duration_invalid",
            f"The duration must be 1 to {MAX_DURATION_SEC} s, but is {duration_sec:.1f} s.",
            hours=MAX_DURATION_SEC // 3600,
        )

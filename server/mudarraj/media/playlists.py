"""The master playlist of a lecture's HLS streams."""

import re
from collections.abc import Sequence
from dataclasses import dataclass
from pathlib import Path

# H.264 Main profile at level 3.1, and AAC-LC.
CODECS = "avc1.4d401f,mp4a.40.2"
SEGMENT_PATTERN = re.compile(r"#EXTINF:([\d.]+),\n(.+)")


@dataclass(frozen=True)
class Variant:
    playlist_path: Path
    width: int
    height: int


def build_master_playlist(variants: Sequence[Variant]) -> str:
    lines = ["#EXTM3U", "#EXT-X-VERSION:7", "#EXT-X-INDEPENDENT-SEGMENTS"]
    for variant in variants:
        peak_bps, average_bps = _measure_bandwidth(variant.playlist_path)
        lines.append(
            f"#EXT-X-STREAM-INF:BANDWIDTH={peak_bps},AVERAGE-BANDWIDTH={average_bps},"
            f'RESOLUTION={variant.width}x{variant.height},CODECS="{CODECS}"'
        )
        lines.append(variant.playlist_path.name)
    return "\n".join(lines) + "\n"


def _measure_bandwidth(playlist_path: Path) -> tuple[int, int]:
    segments = [
        (float(sec), playlist_path.with_name(file_name).stat().st_size * 8)
        for sec, file_name in SEGMENT_PATTERN.findall(playlist_path.read_text("ascii"))
    ]
    # RFC 8216 measures the peak over at least half of the target duration.
    minimum_sec = max(sec for sec, _ in segments) / 2
    peak_bps = max(bits / sec for sec, bits in segments if sec >= minimum_sec)
    average_bps = sum(bits for _, bits in segments) / sum(sec for sec, _ in segments)
    return round(max(peak_bps, average_bps)), round(average_bps)

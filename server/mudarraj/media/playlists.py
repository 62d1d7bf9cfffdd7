"""HLS playlists for single-file fMP4 renditions."""

import re
from collections.abc import Sequence
from dataclasses import dataclass

# H.264 Main profile at level 3.1, and AAC-LC.
CODECS = "avc1.4d401f,mp4a.40.2"
MAP_PATTERN = re.compile(r'#EXT-X-MAP:URI="[^"]+",BYTERANGE="(\d+)@0"')
SEGMENT_PATTERN = re.compile(r"#EXTINF:([\d.]+),\n#EXT-X-BYTERANGE:(\d+)(?:@\d+)?\n")


@dataclass(frozen=True)
class Variant:
    uri: str
    width: int
    height: int
    playlist: str


def detach_init_section(playlist: str, init_uri: str) -> tuple[str, int]:
    """Point EXT-X-MAP at `init_uri`, and return the playlist and the size of that section.

    A player that reads ahead from byte 0 of the large file wastes a slow link on each seek.
    """
    [size] = MAP_PATTERN.findall(playlist)
    return MAP_PATTERN.sub(f'#EXT-X-MAP:URI="{init_uri}"', playlist), int(size)


def compact_media_playlist(playlist: str) -> str:
    """Drop trailing zeros and the byte offsets that RFC 8216 lets a player derive.

    A player reads the whole playlist before the first frame, and not every player accepts gzip.
    """
    first_segment = SEGMENT_PATTERN.search(playlist)
    start = first_segment.end() if first_segment else 0
    return playlist[:start] + SEGMENT_PATTERN.sub(_format_segment, playlist[start:])


def build_master_playlist(variants: Sequence[Variant]) -> str:
    lines = ["#EXTM3U", "#EXT-X-VERSION:7", "#EXT-X-INDEPENDENT-SEGMENTS"]
    for variant in variants:
        peak_bps, average_bps = _measure_bandwidth(variant.playlist)
        lines.append(
            f"#EXT-X-STREAM-INF:BANDWIDTH={peak_bps},AVERAGE-BANDWIDTH={average_bps},"
            f'RESOLUTION={variant.width}x{variant.height},CODECS="{CODECS}"'
        )
        lines.append(variant.uri)
    return "\n".join(lines) + "\n"


def _format_segment(segment: re.Match[str]) -> str:
    return f"#EXTINF:{float(segment[1]):g},\n#EXT-X-BYTERANGE:{segment[2]}\n"


def _measure_bandwidth(playlist: str) -> tuple[int, int]:
    segments = [(float(sec), int(size) * 8) for sec, size in SEGMENT_PATTERN.findall(playlist)]
    # RFC 8216 measures the peak over at least half of the target duration.
    minimum_sec = max(sec for sec, _ in segments) / 2
    peak_bps = max(bits / sec for sec, bits in segments if sec >= minimum_sec)
    average_bps = sum(bits for _, bits in segments) / sum(sec for sec, _ in segments)
    return round(max(peak_bps, average_bps)), round(average_bps)

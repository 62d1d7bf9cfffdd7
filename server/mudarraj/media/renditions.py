"""The qualities that a lecture is encoded in, and the names of their files."""

from dataclasses import dataclass
from enum import StrEnum


class DownloadQuality(StrEnum):
    SD = "sd"
    HD = "hd"
    AUDIO = "audio"


class StreamQuality(StrEnum):
    AUTO = "auto"
    LOW = "low"
    SD = "sd"
    HD = "hd"
    AUDIO = "audio"


@dataclass(frozen=True)
class VideoRendition:
    name: str
    short_side: int
    crf: int
    max_video_kbps: int
    audio_kbps: int

    def fit_size(self, width: int, height: int) -> tuple[int, int]:
        """Return the largest even size within a 16:9 or 9:16 frame, without upscaling."""
        long_side = self.short_side * 16 / 9
        scale = min(1, self.short_side / min(width, height), long_side / max(width, height))
        return max(2, round(width * scale) // 2 * 2), max(2, round(height * scale) // 2 * 2)


@dataclass(frozen=True)
class EncodingProfile:
    frame_rate: int
    segment_sec: int
    # Where the first segment is split. A player loads the opening before it shows or seeks.
    opening_cuts_sec: tuple[int, ...]
    audio_only_kbps: int
    # In the order of the master playlist: players start with the first.
    videos: tuple[VideoRendition, ...]


DEFAULT_PROFILE = EncodingProfile(
    frame_rate=15,
    segment_sec=6,
    opening_cuts_sec=(1, 2),
    audio_only_kbps=36,
    videos=(
        VideoRendition("low", short_side=240, crf=32, max_video_kbps=40, audio_kbps=24),
        VideoRendition("sd", short_side=480, crf=28, max_video_kbps=500, audio_kbps=40),
        VideoRendition("hd", short_side=720, crf=26, max_video_kbps=1500, audio_kbps=48),
    ),
)

MASTER_PLAYLIST = "master.m3u8"


def get_playlist_name(quality: StreamQuality) -> str:
    return MASTER_PLAYLIST if quality is StreamQuality.AUTO else f"{quality}.m3u8"


def get_download_name(quality: DownloadQuality) -> str:
    return f"{quality}.enc"

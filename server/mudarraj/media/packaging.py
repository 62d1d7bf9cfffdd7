"""Turns a video into the files of one media directory: HLS to stream, encrypted MP4 to save."""

import gzip
import shutil
import tempfile
from dataclasses import dataclass
from pathlib import Path

from mudarraj.media.encoding import encode_renditions
from mudarraj.media.encryption import EncryptedFile, encrypt_file
from mudarraj.media.ffmpeg import SourceVideo, build_input_arguments, probe_video, run_ffmpeg
from mudarraj.media.playlists import Variant, build_master_playlist
from mudarraj.media.renditions import (
    DEFAULT_PROFILE,
    MASTER_PLAYLIST,
    DownloadQuality,
    EncodingProfile,
    get_download_name,
)


@dataclass(frozen=True)
class MediaPackage:
    duration_sec: int
    downloads: dict[DownloadQuality, EncryptedFile]


def package_video(source_path: Path, output_directory: Path) -> MediaPackage:
    """Create `output_directory` from the video at `source_path`; remove it on any failure."""
    source = probe_video(source_path)
    output_directory.mkdir(parents=True)
    try:
        # On the media volume, because the system's temporary directory is often in memory.
        with tempfile.TemporaryDirectory(dir=output_directory) as temporary_directory:
            rendition_directory = Path(temporary_directory)
            encode_renditions(source, rendition_directory, DEFAULT_PROFILE)
            write_streams(source, rendition_directory, output_directory, DEFAULT_PROFILE)
            downloads = write_downloads(rendition_directory, output_directory)
    except BaseException:
        shutil.rmtree(output_directory)
        raise
    return MediaPackage(duration_sec=round(source.duration_sec), downloads=downloads)


def write_streams(
    source: SourceVideo, rendition_directory: Path, output_directory: Path, profile: EncodingProfile
) -> None:
    variants = []
    for rendition in profile.videos:
        rendition_path = rendition_directory / f"{rendition.name}.mp4"
        # The shortest target duration makes ffmpeg start a segment at every keyframe.
        playlist_path = _write_stream(rendition_path, output_directory, segment_sec=0.5)
        variants.append(Variant(playlist_path, *rendition.fit_size(source.width, source.height)))
    audio_path = rendition_directory / f"{DownloadQuality.AUDIO}.mp4"
    _write_stream(audio_path, output_directory, profile.segment_sec)
    (output_directory / MASTER_PLAYLIST).write_bytes(build_master_playlist(variants).encode())
    for path in output_directory.glob("*.m3u8"):
        path.with_name(f"{path.name}.gz").write_bytes(gzip.compress(path.read_bytes(), mtime=0))


def write_downloads(
    rendition_directory: Path, output_directory: Path
) -> dict[DownloadQuality, EncryptedFile]:
    return {
        quality: encrypt_file(
            rendition_directory / f"{quality}.mp4", output_directory / get_download_name(quality)
        )
        for quality in DownloadQuality
    }


def _write_stream(rendition_path: Path, output_directory: Path, segment_sec: float) -> Path:
    """Write one file per segment, and return the path of their playlist.

    With byte ranges of a single file, a player that reads ahead wastes a slow link on each seek.
    """
    name = rendition_path.stem
    playlist_path = output_directory / f"{name}.m3u8"
    run_ffmpeg(
        [
            *build_input_arguments(rendition_path),
            *("-c", "copy", "-f", "hls", "-hls_time", str(segment_sec)),
            *("-hls_playlist_type", "vod", "-hls_flags", "independent_segments"),
            *("-hls_segment_type", "fmp4", "-hls_fmp4_init_filename", f"{name}-init.mp4"),
            *("-hls_segment_filename", f"{name}-%d.m4s", playlist_path.name),
        ],
        working_directory=output_directory,
    )
    return playlist_path

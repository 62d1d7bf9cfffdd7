"""Encodes a video into one `+faststart` MP4 per rendition."""

from pathlib import Path

from mudarraj.media.ffmpeg import SourceVideo, build_input_arguments, run_ffmpeg
from mudarraj.media.renditions import DownloadQuality, EncodingProfile, VideoRendition

# One rate for every rendition, so that a quality switch does not reconfigure the audio decoder.
SAMPLE_RATE = 32_000
MAX_DECODE_ERROR_RATE = 0.1


def encode_renditions(source: SourceVideo, directory: Path, profile: EncodingProfile) -> None:
    """Write `<rendition>.mp4` files into `directory`, decoding `source` once."""
    arguments = [
        *("-max_error_rate", str(MAX_DECODE_ERROR_RATE)),
        *build_input_arguments(source.path),
        *("-filter_complex", _build_filter_graph(source, profile)),
    ]
    for rendition in profile.videos:
        arguments += _build_video_arguments(rendition, profile)
        arguments += _build_output_arguments(rendition.name, rendition.audio_kbps)
    arguments += _build_output_arguments(DownloadQuality.AUDIO, profile.audio_only_kbps)
    run_ffmpeg(arguments, working_directory=directory)


def _build_filter_graph(source: SourceVideo, profile: EncodingProfile) -> str:
    """Pad both streams to one duration. A silent source gets a silent track for audio only."""
    names = [rendition.name for rendition in profile.videos]
    duration = f"{source.duration_sec:.3f}"
    video_labels = "".join(f"[{name}_source]" for name in names)
    audio_labels = "".join(f"[{name}_audio]" for name in [*names, DownloadQuality.AUDIO])
    audio_source = "[0:a:0]" if source.has_audio else "anullsrc,"
    chains = [
        f"[0:V:0]yadif=deint=interlaced,fps={profile.frame_rate}:start_time=0,"
        f"tpad=stop=-1:stop_mode=clone,trim=duration={duration},split={len(names)}{video_labels}",
        f"{audio_source}aresample={SAMPLE_RATE}:async=1:first_pts=0,aformat=channel_layouts=mono,"
        f"apad,atrim=duration={duration},asplit={len(names) + 1}{audio_labels}",
    ]
    for rendition in profile.videos:
        width, height = rendition.fit_size(source.width, source.height)
        chains.append(
            f"[{rendition.name}_source]scale={width}:{height}:out_range=tv,setsar=1,"
            f"format=yuv420p[{rendition.name}_video]"
        )
    return ";".join(chains)


def _build_video_arguments(rendition: VideoRendition, profile: EncodingProfile) -> list[str]:
    keyframe_times = [*profile.opening_cuts_sec, profile.segment_sec]
    return [
        *("-map", f"[{rendition.name}_video]"),
        *("-c:v", "libx264", "-preset", "veryfast", "-profile:v", "main", "-level:v", "3.1"),
        *("-crf", str(rendition.crf)),
        *("-maxrate", f"{rendition.max_video_kbps}k"),
        *("-bufsize", f"{rendition.max_video_kbps * 3}k"),
        # Keyframes at the same times in every rendition let a player switch between segments.
        *("-g", str(profile.frame_rate * profile.segment_sec), "-sc_threshold", "0"),
        *("-force_key_frames", ",".join(map(str, keyframe_times))),
    ]


def _build_output_arguments(name: str, audio_kbps: int) -> list[str]:
    return [
        *("-map", f"[{name}_audio]", "-c:a", "aac", "-b:a", f"{audio_kbps}k"),
        *("-map_metadata", "-1", "-map_chapters", "-1", "-movflags", "+faststart"),
        f"{name}.mp4",
    ]

"""Rebuilds the committed demo lectures from `lectures/decks.toml`. Needs ffmpeg and `npm ci`.

Each deck gets its HLS files in `streams.zip` and its download sources in `renditions/`. The
latter are encrypted when the demo data loads, so that no content key is committed.
"""

import shutil
import tempfile
from pathlib import Path

from dev.demo.decks import LECTURES_DIRECTORY, Deck, read_decks
from dev.demo.slides import draw_slide
from mudarraj.media.encoding import encode_renditions
from mudarraj.media.ffmpeg import probe_video, run_ffmpeg
from mudarraj.media.packaging import write_streams
from mudarraj.media.renditions import EncodingProfile, VideoRendition

# Fewer frames and keyframes than in production keep the repository small.
DEMO_PROFILE = EncodingProfile(
    frame_rate=5,
    segment_sec=12,
    opening_cuts_sec=(),
    audio_only_kbps=16,
    videos=(
        VideoRendition("low", short_side=240, crf=32, max_video_kbps=40, audio_kbps=16),
        VideoRendition("sd", short_side=480, crf=33, max_video_kbps=500, audio_kbps=16),
        VideoRendition("hd", short_side=720, crf=34, max_video_kbps=1500, audio_kbps=16),
    ),
)


def render_deck(deck: Deck, directory: Path) -> Path:
    """Write a video of `deck` with a soft chime at the start of each slide."""
    for index in range(len(deck.slides)):
        draw_slide(deck, index).save(directory / f"{index}.png")
    time = f"mod(t,{deck.slide_sec})"
    envelope = f"lt({time},2)*min({time}*40,1)*exp(-3*{time})"
    chime = f"0.06*{envelope}*(sin(2*PI*440*t)+sin(2*PI*660*t)/2)"
    run_ffmpeg(
        [
            *("-framerate", f"1/{deck.slide_sec}", "-i", "%d.png"),
            *("-f", "lavfi", "-i", f"aevalsrc='{chime}':s=8000:d={deck.duration_sec}"),
            *("-c:v", "copy", "-c:a", "pcm_s16le", "deck.mov"),
        ],
        working_directory=directory,
    )
    return directory / "deck.mov"


def build_lecture(deck: Deck, output_directory: Path) -> None:
    shutil.rmtree(output_directory, ignore_errors=True)
    rendition_directory = output_directory / "renditions"
    rendition_directory.mkdir(parents=True)
    with tempfile.TemporaryDirectory() as slide_directory:
        source = probe_video(render_deck(deck, Path(slide_directory)))
        encode_renditions(source, rendition_directory, DEMO_PROFILE)
    with tempfile.TemporaryDirectory() as stream_directory:
        write_streams(source, rendition_directory, Path(stream_directory), DEMO_PROFILE)
        shutil.make_archive(str(output_directory / "streams"), "zip", stream_directory)
    (rendition_directory / "low.mp4").unlink()


if __name__ == "__main__":
    for name, deck in read_decks().items():
        build_lecture(deck, LECTURES_DIRECTORY / name)

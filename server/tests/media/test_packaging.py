import re

import pytest

from mudarraj.media.delivery import FILE_NAME_PATTERN
from mudarraj.media.ffmpeg import EncodingError, run_ffmpeg
from mudarraj.media.packaging import package_video
from mudarraj.media.renditions import DEFAULT_PROFILE
from tests.support.videos import create_video, probe_file

LOW, SD, HD = DEFAULT_PROFILE.videos


@pytest.fixture
def output_directory(tmp_path):
    return tmp_path / "output"


@pytest.fixture(scope="module")
def noisy_directory(tmp_path_factory):
    """Three segments of the audio that is hardest to compress."""
    directory = tmp_path_factory.mktemp("noisy")
    source = create_video(directory / "source.mp4", duration_sec=18, audio="anoisesrc=seed=1")
    package_video(source, directory / "output")
    return directory / "output"


def get_frame_size(path):
    video = probe_file(path)["streams"][0]
    return video["width"], video["height"]


def list_uris(playlist_path):
    return [line for line in playlist_path.read_text().splitlines() if line[0] != "#"]


def list_codecs(path):
    return [stream["codec_name"] for stream in probe_file(path)["streams"]]


@pytest.mark.parametrize(
    ("rendition", "source_size", "expected_size"),
    [
        (HD, (1920, 1080), (1280, 720)),
        (SD, (1920, 1080), (852, 480)),
        (HD, (1080, 1920), (720, 1280)),
        (HD, (640, 360), (640, 360)),
        (HD, (321, 241), (320, 240)),
        (HD, (3840, 1080), (1280, 360)),
        (LOW, (1024, 768), (320, 240)),
    ],
)
def test_frame_fits_the_rendition_without_upscaling(rendition, source_size, expected_size):
    assert rendition.fit_size(*source_size) == expected_size


def test_package_holds_only_files_that_are_served(noisy_directory):
    names = [path.name.removesuffix(".gz") for path in noisy_directory.iterdir()]

    assert [name for name in names if not FILE_NAME_PATTERN.fullmatch(name)] == []


def test_each_segment_has_its_own_file(noisy_directory):
    assert list_uris(noisy_directory / "sd.m3u8") == [f"sd-{index}.m4s" for index in range(5)]


def test_bandwidth_is_the_peak_of_the_full_segments(noisy_directory):
    sizes = [(noisy_directory / f"low-{index}.m4s").stat().st_size for index in (2, 3, 4)]
    peak_bps = max(size * 8 / sec for size, sec in zip(sizes, (4, 6, 6), strict=True))

    declared_bps = re.search(r":BANDWIDTH=(\d+)", (noisy_directory / "master.m3u8").read_text())[1]

    assert int(declared_bps) == pytest.approx(peak_bps, rel=0.1)


@pytest.mark.parametrize("name", ["low", "sd", "hd", "audio"])
def test_playlist_covers_the_whole_video(noisy_directory, name):
    decoded_path = noisy_directory.parent / f"{name}.wav"

    run_ffmpeg(["-i", str(noisy_directory / f"{name}.m3u8"), str(decoded_path)])

    assert float(probe_file(decoded_path)["format"]["duration"]) == pytest.approx(18, abs=0.3)


@pytest.mark.parametrize("name", ["low", "sd", "hd"])
def test_video_renditions_open_with_short_aligned_segments(noisy_directory, name):
    playlist = (noisy_directory / f"{name}.m3u8").read_text()

    assert list(map(float, re.findall(r"#EXTINF:(.+),", playlist))) == [1, 1, 4, 6, 6]


def test_master_playlist_starts_with_the_lowest_rendition(noisy_directory):
    assert list_uris(noisy_directory / "master.m3u8") == ["low.m3u8", "sd.m3u8", "hd.m3u8"]


@pytest.mark.parametrize("pattern", ["audio-*", "audio.enc"])
def test_audio_only_costs_at_most_20_mb_an_hour(noisy_directory, pattern):
    size = sum(path.stat().st_size for path in noisy_directory.glob(pattern))

    assert 0 < size / 18 * 3600 <= 20_000_000


def test_odd_sized_portrait_video_gets_even_dimensions(tmp_path, output_directory):
    source = create_video(tmp_path / "source.mkv", "-c:v", "ffv1", size="91x161")

    package_video(source, output_directory)

    assert get_frame_size(output_directory / "hd.m3u8") == (90, 160)


def test_rotated_video_is_encoded_upright(video_path, tmp_path, output_directory):
    source = tmp_path / "rotated.mov"
    run_ffmpeg(["-i", str(video_path), "-c", "copy", str(source)])
    content = source.read_bytes()
    # The options that set a rotation differ between ffmpeg versions, so the matrix is patched.
    matrix_offset = content.index(b"tkhd") + 44
    quarter_turn = bytes.fromhex("00000000 00010000 00000000 ffff0000 00000000")
    source.write_bytes(content[:matrix_offset] + quarter_turn + content[matrix_offset + 20 :])

    package_video(source, output_directory)

    assert get_frame_size(output_directory / "hd.m3u8") == (90, 160)


def test_anamorphic_video_gets_square_pixels(tmp_path, output_directory):
    source = create_video(tmp_path / "source.mp4", "-aspect", "16:9", size="120x90")

    package_video(source, output_directory)

    assert get_frame_size(output_directory / "hd.m3u8") == (160, 90)


def test_silent_video_gets_an_audio_rendition(tmp_path, output_directory):
    package_video(create_video(tmp_path / "source.mp4", audio=None), output_directory)

    assert list_codecs(output_directory / "audio.m3u8") == ["aac"]


def test_variable_frame_rate_video_keeps_its_last_frame_until_the_audio_ends(
    tmp_path, output_directory
):
    sparse_frames = ["-vf", "select='eq(n,0)+eq(n,3)+eq(n,20)'", "-fps_mode", "vfr"]
    source = create_video(tmp_path / "source.mkv", *sparse_frames, duration_sec=5)

    package_video(source, output_directory)

    playlist = (output_directory / "sd.m3u8").read_text()
    assert sum(map(float, re.findall(r"#EXTINF:(.+),", playlist))) == pytest.approx(5, abs=0.3)


@pytest.mark.parametrize(
    ("name", "arguments"),
    [
        ("source.avi", []),
        ("source.wmv", []),
        ("source.ts", ["-r", "25"]),
        ("browser-recording.webm", ["-c:v", "libvpx", "-live", "1"]),
    ],
)
def test_duration_is_derived_from_common_containers(tmp_path, output_directory, name, arguments):
    source = create_video(tmp_path / name, *arguments, duration_sec=3)

    assert package_video(source, output_directory).duration_sec == 3


def test_corrupt_file_is_refused_without_naming_a_server_path(tmp_path, output_directory):
    source = tmp_path / "source.mp4"
    source.write_bytes(b"not a video" * 100)

    with pytest.raises(EncodingError, match="damaged or is not a video") as error:
        package_video(source, output_directory)

    assert str(tmp_path) not in error.value.detail


def test_truncated_file_is_refused(tmp_path, output_directory):
    source = create_video(tmp_path / "source.mp4", "-movflags", "+faststart", duration_sec=12)
    source.write_bytes(source.read_bytes()[: source.stat().st_size // 2])

    with pytest.raises(EncodingError, match="truncated: it declares 12 s"):
        package_video(source, output_directory)


def test_undecodable_frames_leave_no_output(tmp_path, output_directory):
    source = create_video(tmp_path / "source.mp4", "-bsf:v", "noise=amount=1")

    with pytest.raises(EncodingError):
        package_video(source, output_directory)

    assert not output_directory.exists()


def test_file_without_a_video_stream_is_refused(tmp_path, output_directory):
    with pytest.raises(EncodingError, match="no video stream"):
        package_video(create_video(tmp_path / "source.m4a", "-vn"), output_directory)


@pytest.mark.parametrize(
    ("name", "playlist"),
    [
        ("upload.mp4", "ffconcat version 1.0\nfile private.ts\n"),
        (
            "upload.m3u8",
            "#EXTM3U\n#EXT-X-TARGETDURATION:2\n#EXTINF:2,\nprivate.ts\n#EXT-X-ENDLIST\n",
        ),
    ],
)
def test_playlist_cannot_make_ffmpeg_read_another_file(tmp_path, output_directory, name, playlist):
    create_video(tmp_path / "private.ts", "-r", "25")
    (tmp_path / name).write_text(playlist)

    with pytest.raises(EncodingError, match="not a video in a supported container"):
        package_video(tmp_path / name, output_directory)


def test_missing_ffmpeg_is_named(video_path, output_directory, monkeypatch):
    monkeypatch.setenv("PATH", "")

    with pytest.raises(EncodingError, match="ffprobe is not installed"):
        package_video(video_path, output_directory)


def test_full_disk_is_not_reported_as_a_damaged_video(tmp_path, monkeypatch):
    program = tmp_path / "ffmpeg"
    program.write_text("#!/bin/sh\necho 'sd.mp4: No space left on device' >&2\nexit 1\n")
    program.chmod(0o755)
    monkeypatch.setenv("PATH", str(tmp_path))

    with pytest.raises(EncodingError) as error:
        run_ffmpeg([])

    assert error.value.code == "media_not_stored"

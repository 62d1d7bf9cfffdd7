import shutil

import pytest
from typer.testing import CliRunner

from mudarraj.catalogue.models import Lecture
from mudarraj.cli import app


@pytest.fixture
def run_command(context):
    return lambda *arguments: CliRunner().invoke(
        app, list(map(str, arguments)), obj=lambda: context
    )


@pytest.fixture
def directory(tmp_path):
    (tmp_path / "videos").mkdir()
    return tmp_path / "videos"


def reload_lecture(context, lecture):
    return context.database.read(lambda session: session.get(Lecture, lecture.id))


def test_ingest_video_derives_duration_and_sizes(context, run_command, hidden_lecture, video_path):
    run_command("ingest-video", hidden_lecture.code, video_path)

    lecture = reload_lecture(context, hidden_lecture)
    file = context.settings.media_directory / lecture.media_id / "sd.enc"
    assert (lecture.duration_sec, lecture.size_sd_bytes) == (2, file.stat().st_size)


def test_ingest_video_names_an_unknown_code(run_command, video_path):
    result = run_command("ingest-video", "MED999-01", video_path)

    assert str(result.exception) == "No lecture has the code 'MED999-01'."


def test_ingest_directory_continues_after_a_failed_file(
    context, run_command, directory, hidden_lecture, video_path
):
    shutil.copy(video_path, directory / "A-unknown.mp4")
    shutil.copy(video_path, directory / f"{hidden_lecture.code}.MP4")

    result = run_command("ingest-directory", directory)

    assert result.exit_code == 1
    assert "A-unknown.mp4: No lecture has the code 'A-unknown'." in result.stderr
    assert reload_lecture(context, hidden_lecture).media_id is not None


@pytest.mark.parametrize(("options", "is_replaced"), [([], False), (["--replace"], True)])
def test_ingest_directory_replaces_a_video_only_on_request(
    context, run_command, directory, lecture, video_path, options, is_replaced
):
    shutil.copy(video_path, directory / f"{lecture.code}.mp4")

    result = run_command("ingest-directory", directory, *options)

    assert result.exit_code == 0
    assert (reload_lecture(context, lecture).media_id != lecture.media_id) == is_replaced


def test_ingest_directory_refuses_two_files_for_one_lecture(run_command, directory):
    (directory / "MED101-01.mp4").touch()
    (directory / "MED101-01.mov").touch()

    result = run_command("ingest-directory", directory)

    assert str(result.exception) == "Several files are named after: MED101-01."

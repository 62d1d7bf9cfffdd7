import pytest

from mudarraj.media.storage import get_incoming_directory
from tests.support.backoffice import read_text
from tests.support.videos import create_video

CAPTIONS = "WEBVTT\n\n00:00:01.000 --> 00:00:02.000\nمرحبًا\n".encode()


@pytest.fixture
def course(factory):
    return factory.create_course()


def upload_video(admin, lecture, content):
    return admin.put(f"/lecture/video/{lecture.id}", params={"name": "week 1.mp4"}, content=content)


def read_video_status(admin, lecture):
    return read_text(admin.get(f"/lecture/video-status/{lecture.id}"))


def upload_captions(admin, lecture, content):
    url = f"/lecture/captions/{lecture.id}?language=ar"
    return admin.post(url, files={"file": ("captions.vtt", content)})


def list_transcripts(factory, course, lecture):
    student = factory.create_enrolled_student(course)
    return student.get(f"/lectures/{lecture.id}/transcripts").json()["items"]


def test_lecture_appears_once_its_upload_is_encoded(
    admin, factory, course, student, tmp_path, run_due_jobs
):
    lecture = factory.create_lecture(course, media_id=None)
    upload_video(admin, lecture, create_video(tmp_path / "video.mp4").read_bytes())
    assert student.get(f"/courses/{course.id}").json()["lectures"] == []

    run_due_jobs()

    assert len(student.get(f"/courses/{course.id}").json()["lectures"]) == 1


def test_video_larger_than_the_api_body_limit_is_queued(admin, factory, course):
    lecture = factory.create_lecture(course, media_id=None)

    upload_video(admin, lecture, bytes(3 * 1024**2))

    assert read_video_status(admin, lecture).startswith("Queued week 1.mp4")


def test_corrupt_video_shows_that_encoding_failed(admin, factory, course, run_due_jobs):
    lecture = factory.create_lecture(course, media_id=None)
    upload_video(admin, lecture, b"not a video")

    run_due_jobs()

    assert "could not be encoded" in read_video_status(admin, lecture)


def test_empty_upload_is_refused_and_leaves_no_file(admin, factory, course, settings):
    response = upload_video(admin, factory.create_lecture(course), b"")

    assert response.text == "The file is empty."
    assert list(get_incoming_directory(settings).iterdir()) == []


def test_uploaded_captions_reach_students(admin, factory, course):
    lecture = factory.create_lecture(course)

    upload_captions(admin, lecture, CAPTIONS)

    assert list_transcripts(factory, course, lecture) == [
        {"language": "ar", "cues": [{"startMs": 1000, "endMs": 2000, "text": "مرحبًا"}]}
    ]


def test_malformed_captions_are_refused_with_the_cause(admin, factory, course):
    response = upload_captions(admin, factory.create_lecture(course), b"plain text")

    assert "must be WEBVTT" in read_text(response)


def test_removed_captions_are_gone_for_students(admin, factory, course):
    lecture = factory.create_lecture(course)
    upload_captions(admin, lecture, CAPTIONS)

    admin.post(f"/lecture/remove-captions/{lecture.id}?language=ar")

    assert list_transcripts(factory, course, lecture) == []

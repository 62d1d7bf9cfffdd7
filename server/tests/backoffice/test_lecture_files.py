import pytest
from sqlalchemy import event
from sqlalchemy.exc import OperationalError
from starlette.requests import ClientDisconnect, Request

from mudarraj.backoffice.i18n import load_messages
from mudarraj.media.storage import get_incoming_directory
from tests.support.backoffice import read_text
from tests.support.videos import create_video

VIDEO = b"0123456789"
CAPTIONS = "WEBVTT\n\n00:00:01.000 --> 00:00:02.000\nمرحبًا\n".encode()


@pytest.fixture
def course(factory):
    return factory.create_course()


def build_upload_query(size, **values):
    return {"name": "week 1.mp4", "size": size, "modified": 1} | values


def upload_video(admin, lecture, content, **values):
    query = build_upload_query(len(content)) | values
    return admin.put(f"/lecture/video/{lecture.id}", params=query, content=content)


def get_upload_offset(admin, lecture, **values):
    query = build_upload_query(len(VIDEO), **values)
    return admin.get(f"/lecture/video-offset/{lecture.id}", params=query).json()["offset"]


def list_incoming_contents(settings):
    return [path.read_bytes() for path in get_incoming_directory(settings).glob("*")]


@pytest.fixture
def interrupted_lecture(admin, factory, course, monkeypatch):
    """A lecture whose upload lost its connection after the first 4 bytes of VIDEO."""

    async def stream_until_disconnect(_request):
        yield VIDEO[:4]
        raise ClientDisconnect

    lecture = factory.create_lecture(course, media_id=None)
    with monkeypatch.context() as patch:
        patch.setattr(Request, "stream", stream_until_disconnect)
        upload_video(admin, lecture, VIDEO)
    return lecture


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


@pytest.mark.parametrize("language", ["ar", "en"])
def test_encoding_failure_is_explained_in_the_page_language(
    admin, factory, course, run_due_jobs, language
):
    lecture = factory.create_lecture(course, media_id=None)
    upload_video(admin, lecture, b"not a video")
    run_due_jobs()

    admin.get("/", params={"lang": language})

    assert load_messages(language)["errors.video_unreadable"] in read_video_status(admin, lecture)


def test_truncated_video_shows_its_declared_duration(
    admin, factory, course, tmp_path, run_due_jobs
):
    lecture = factory.create_lecture(course, media_id=None)
    video = create_video(
        tmp_path / "a.mp4", "-movflags", "+faststart", duration_sec=12
    ).read_bytes()
    upload_video(admin, lecture, video[: len(video) // 2])

    run_due_jobs()

    assert "it should last 0:00:12" in read_video_status(admin, lecture)


def test_empty_upload_is_refused(admin, factory, course):
    assert upload_video(admin, factory.create_lecture(course), b"").text == "The file is empty."


def test_interrupted_upload_is_not_queued(admin, interrupted_lecture):
    assert read_video_status(admin, interrupted_lecture).startswith("No video")


def test_interrupted_upload_continues_at_its_offset(admin, interrupted_lecture, settings):
    offset = get_upload_offset(admin, interrupted_lecture)

    response = upload_video(admin, interrupted_lecture, VIDEO[offset:], size=10, offset=offset)

    assert (offset, response.status_code, list_incoming_contents(settings)) == (4, 204, [VIDEO])


@pytest.mark.parametrize("difference", [{"name": "week 2.mp4"}, {"modified": 2}])
def test_another_file_starts_at_zero(admin, interrupted_lecture, difference):
    assert get_upload_offset(admin, interrupted_lecture, **difference) == 0


def test_offset_past_the_received_bytes_is_refused(admin, interrupted_lecture, settings):
    response = upload_video(admin, interrupted_lecture, VIDEO[5:], size=10, offset=5)

    assert (response.status_code, list_incoming_contents(settings)) == (422, [VIDEO[:4]])


@pytest.mark.parametrize("size", [9, 11])
def test_body_of_another_size_than_declared_is_discarded(admin, factory, course, settings, size):
    response = upload_video(admin, factory.create_lecture(course), VIDEO, size=size)

    assert (response.status_code, list_incoming_contents(settings)) == (422, [])


@pytest.mark.parametrize("values", [{"size": "ten"}, {"size": 21 * 1024**3}, {"offset": -1}])
def test_malformed_upload_query_is_refused(admin, factory, course, values):
    assert upload_video(admin, factory.create_lecture(course), VIDEO, **values).status_code == 400


def test_database_failure_keeps_the_uploaded_bytes(admin, context, factory, course):
    def fail_statement(_connection, _cursor, statement, *_):
        raise OperationalError(statement, None, Exception("database is locked"))

    lecture = factory.create_lecture(course)
    event.listen(context.database.write_engine, "before_cursor_execute", fail_statement)

    upload_video(admin, lecture, VIDEO)

    assert get_upload_offset(admin, lecture) == len(VIDEO)


def test_uploaded_captions_reach_students(admin, factory, course):
    lecture = factory.create_lecture(course)

    upload_captions(admin, lecture, CAPTIONS)

    assert list_transcripts(factory, course, lecture) == [
        {"language": "ar", "cues": [{"startMs": 1000, "endMs": 2000, "text": "مرحبًا"}]}
    ]


def test_malformed_captions_are_refused_with_the_cause(admin, factory, course):
    response = upload_captions(admin, factory.create_lecture(course), b"plain text")

    assert "must be WEBVTT" in read_text(response)


def test_malformed_caption_line_is_named_in_arabic(admin, factory, course):
    admin.get("/", params={"lang": "ar"})

    response = upload_captions(admin, factory.create_lecture(course), b"WEBVTT\n\n00:5 --> x\na\n")

    assert "المقطع عند السطر \u20683\u2069" in read_text(response)


def test_removed_captions_are_gone_for_students(admin, factory, course):
    lecture = factory.create_lecture(course)
    upload_captions(admin, lecture, CAPTIONS)

    admin.post(f"/lecture/remove-captions/{lecture.id}?language=ar")

    assert list_transcripts(factory, course, lecture) == []

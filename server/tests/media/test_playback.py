from datetime import timedelta
from urllib.parse import urljoin

import pytest
from sqlalchemy import event

from tests.support.assertions import assert_error


@pytest.fixture
def master_url(enrolled_student, lecture):
    return enrolled_student.get(f"/lectures/{lecture.id}/media").json()["url"]


@pytest.mark.parametrize(
    ("quality", "expected_uri"),
    [
        ("auto", "low.m3u8"),
        ("low", "low-0.m4s"),
        ("sd", "sd-0.m4s"),
        ("hd", "hd-0.m4s"),
        ("audio", "audio-0.m4s"),
    ],
)
def test_url_serves_the_playlist_of_the_quality(
    client, enrolled_student, lecture, quality, expected_uri
):
    url = enrolled_student.get(f"/lectures/{lecture.id}/media?quality={quality}").json()["url"]

    assert expected_uri in client.get(url).text.splitlines()


def test_url_expires_in_one_hour(enrolled_student, lecture):
    response = enrolled_student.get(f"/lectures/{lecture.id}/media")

    assert response.json()["expiresAt"] == "2027-03-01T10:00:00Z"


def test_paid_lecture_requires_an_enrolment(student, lecture):
    assert_error(student.get(f"/lectures/{lecture.id}/media"), 403, "enrolment_required")


def test_playing_a_free_course_enrols(factory, student):
    lecture = factory.create_lecture(factory.create_course())

    student.get(f"/lectures/{lecture.id}/media")

    assert [item["id"] for item in student.get("/enrolments").json()["items"]] == [
        lecture.course_id
    ]


def test_unpublished_free_course_does_not_enrol(factory, student):
    lecture = factory.create_lecture(factory.create_course(published=False))

    assert_error(student.get(f"/lectures/{lecture.id}/media"), 403, "enrolment_required")


def test_enrolled_student_keeps_an_unpublished_course(factory):
    course = factory.create_course(published=False, price_minor=1000)
    lecture = factory.create_lecture(course)

    response = factory.create_enrolled_student(course).get(f"/lectures/{lecture.id}/media")

    assert response.status_code == 200


def test_course_staff_play_without_an_enrolment(factory, course, lecture):
    assert factory.create_staff(course).get(f"/lectures/{lecture.id}/media").status_code == 200


def test_lecture_without_media_is_not_found(enrolled_student, hidden_lecture):
    response = enrolled_student.get(f"/lectures/{hidden_lecture.id}/media")

    assert_error(response, 404, "lecture_not_found")


def test_range_request_returns_those_bytes(client, settings, lecture, master_url):
    content = (settings.media_directory / lecture.media_id / "sd-0.m4s").read_bytes()

    response = client.get(urljoin(master_url, "sd-0.m4s"), headers={"Range": "bytes=100-199"})

    assert (response.status_code, response.content) == (206, content[100:200])


def test_playlist_is_compressed_only_for_a_player_that_accepts_gzip(client, master_url):
    compressed = client.get(master_url, headers={"Accept-Encoding": "gzip"})
    plain = client.get(master_url, headers={"Accept-Encoding": "identity"})

    assert compressed.headers["Content-Encoding"] == "gzip"
    assert "Content-Encoding" not in plain.headers
    assert compressed.text == plain.text


def test_segment_request_opens_no_database_connection(client, context, master_url):
    checkouts = []
    for engine in [context.database.read_engine, context.database.write_engine]:
        event.listen(engine, "checkout", lambda *arguments: checkouts.append(arguments))

    client.get(urljoin(master_url, "sd-0.m4s")).raise_for_status()

    assert checkouts == []


def test_accel_prefix_hands_the_file_to_the_proxy(client, settings, lecture, master_url):
    settings.media_accel_prefix = "/protected-media/"

    response = client.get(urljoin(master_url, "sd-0.m4s"))

    assert response.headers["X-Accel-Redirect"] == f"/protected-media/{lecture.media_id}/sd-0.m4s"
    assert response.content == b""


def test_url_works_until_it_expires(client, clock, master_url):
    clock.advance(timedelta(minutes=59, seconds=59))

    assert client.get(master_url).status_code == 200


def test_expired_url_is_refused(client, clock, master_url):
    clock.advance(timedelta(hours=1))

    assert_error(client.get(master_url), 403, "media_token_expired")


@pytest.mark.parametrize(
    "template",
    [
        "other-media.{expiry}.{signature}",
        "{media_id}.9{expiry}.{signature}",
        "{media_id}.{expiry}.A{signature}",
        "{media_id}.{expiry}",
        "رمز",
    ],
)
def test_tampered_token_is_refused(client, master_url, template):
    media_id, expiry, signature = master_url.split("/")[-2].split(".")
    token = template.format(media_id=media_id, expiry=expiry, signature=signature)

    assert_error(client.get(f"/media/{token}/master.m3u8"), 403, "media_token_invalid")


@pytest.mark.parametrize(
    "file_name", ["..%2F..%2Fmudarraj.sqlite3", "%2E%2E", "sd-0.m4s%00", "master.m3u8.gz"]
)
def test_only_known_file_names_are_served(client, master_url, file_name):
    assert client.get(master_url.replace("master.m3u8", file_name)).status_code == 404


def test_missing_file_is_not_found(client, settings, lecture, master_url):
    (settings.media_directory / lecture.media_id / "sd-0.m4s").unlink()

    assert_error(client.get(urljoin(master_url, "sd-0.m4s")), 404, "media_not_found")

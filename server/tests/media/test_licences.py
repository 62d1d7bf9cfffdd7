import hashlib
import struct
from base64 import b64decode
from datetime import timedelta

import pytest
from cryptography.hazmat.primitives.ciphers.aead import AESGCM
from sqlalchemy import select

from dev.demo.decks import LECTURES_DIRECTORY
from mudarraj.enrolments.service import delete_enrolment
from mudarraj.media.encryption import CHUNK_SIZE, encrypt_file
from mudarraj.media.licences import revoke_licences
from mudarraj.media.models import DownloadLicence
from tests.support.assertions import assert_error


def decrypt_content(content, key):
    """Follows the documented format and shares no code with the server."""
    header = content[:32]
    magic, chunk_size, plaintext_size = struct.unpack(">4sIQ", header[:16])
    record_size = 12 + chunk_size + 16
    plaintext = b""
    for index, offset in enumerate(range(32, len(content), record_size)):
        record = content[offset : offset + record_size]
        plaintext += AESGCM(key).decrypt(record[:12], record[12:], header + index.to_bytes(4))
    assert (magic, len(plaintext)) == (b"MDR1", plaintext_size)
    return plaintext


def request_licence(user, lecture, quality="sd"):
    return user.post(f"/downloads/{lecture.id}/licence", json={"quality": quality})


def request_renewals(user, *lectures):
    items = [{"lectureId": lecture.id, "mediaId": lecture.media_id} for lecture in lectures]
    return user.post("/downloads/renewals", json={"items": items})


def list_licensed_lecture_ids(context):
    statement = select(DownloadLicence.lecture_id)
    return context.database.read(lambda session: session.scalars(statement).all())


@pytest.mark.parametrize("size", [1, CHUNK_SIZE, CHUNK_SIZE * 2 + 1])
def test_encryption_round_trips_at_chunk_boundaries(tmp_path, size):
    plaintext = hashlib.shake_128(b"seed").digest(size)
    (tmp_path / "source").write_bytes(plaintext)

    file = encrypt_file(tmp_path / "source", tmp_path / "target")

    assert decrypt_content((tmp_path / "target").read_bytes(), file.key) == plaintext


@pytest.mark.parametrize("quality", ["sd", "hd", "audio"])
def test_licence_key_decrypts_the_file(client, enrolled_student, lecture, quality):
    licence = request_licence(enrolled_student, lecture, quality).json()

    plaintext = decrypt_content(client.get(licence["url"]).content, b64decode(licence["key"]))

    assert plaintext == (LECTURES_DIRECTORY / f"medicine/renditions/{quality}.mp4").read_bytes()


def test_licence_states_the_size_and_digest_of_the_file(client, enrolled_student, lecture):
    licence = request_licence(enrolled_student, lecture).json()

    content = client.get(licence["url"]).content

    assert licence["sizeBytes"] == len(content)
    assert licence["sha256"] == hashlib.sha256(content).hexdigest()


def test_course_detail_states_the_download_size(enrolled_student, course, lecture):
    licence = request_licence(enrolled_student, lecture, "hd").json()

    [summary] = enrolled_student.get(f"/courses/{course.id}").json()["lectures"]

    assert summary["sizeHdBytes"] == licence["sizeBytes"]


def test_licence_lasts_30_days(enrolled_student, lecture):
    assert request_licence(enrolled_student, lecture).json()["expiresAt"] == "2027-03-31T09:00:00Z"


def test_second_licence_has_a_fresh_url_for_the_same_key(client, clock, enrolled_student, lecture):
    first = request_licence(enrolled_student, lecture).json()
    clock.advance(timedelta(hours=2))

    second = request_licence(enrolled_student, lecture).json()

    assert (second["key"], client.get(second["url"]).status_code) == (first["key"], 200)


def test_licence_requires_an_enrolment(student, lecture):
    assert_error(request_licence(student, lecture), 403, "enrolment_required")


def test_expiry_job_deletes_expired_licences(context, enrolled_student, lecture, run_due_jobs):
    request_licence(enrolled_student, lecture)
    context.clock.advance(timedelta(days=30))

    run_due_jobs()

    assert list_licensed_lecture_ids(context) == []


def test_expired_licence_is_renewed(clock, enrolled_student, lecture, run_due_jobs):
    request_licence(enrolled_student, lecture)
    clock.advance(timedelta(days=31))
    run_due_jobs()

    [renewal] = request_renewals(enrolled_student, lecture).json()["items"]

    assert (renewal["status"], renewal["expiresAt"]) == ("renewed", "2027-05-01T09:00:00Z")


def test_renewal_names_the_replacement_video(enrolled_student, lecture, publish_demo_video):
    new_media_id = publish_demo_video(lecture)

    [renewal] = request_renewals(enrolled_student, lecture).json()["items"]

    assert (renewal["status"], renewal["mediaId"]) == ("replaced", new_media_id)


def test_renewal_is_refused_after_the_enrolment_ends(context, enrolled_student, course, lecture):
    request_licence(enrolled_student, lecture)
    context.database.write(delete_enrolment, enrolled_student.id, course.id)

    [renewal] = request_renewals(enrolled_student, lecture).json()["items"]

    assert (renewal["status"], renewal["expiresAt"]) == ("not_entitled", None)


def test_inaccessible_lecture_does_not_block_other_renewals(factory, enrolled_student, lecture):
    other_lecture = factory.create_lecture(factory.create_course())

    items = request_renewals(enrolled_student, other_lecture, lecture, lecture).json()["items"]

    assert [item["status"] for item in items] == ["not_entitled", "renewed", "renewed"]


def test_oversized_renewal_batch_is_refused(enrolled_student, lecture):
    assert_error(request_renewals(enrolled_student, *[lecture] * 501), 422, "invalid_input")


def test_revocation_affects_only_that_course(factory, context, enrolled_student, course, lecture):
    other_course = factory.create_course()
    other_lecture = factory.create_lecture(other_course)
    factory.enrol(enrolled_student, other_course)
    request_renewals(enrolled_student, lecture, other_lecture)

    context.database.write(revoke_licences, enrolled_student.id, course.id)

    assert list_licensed_lecture_ids(context) == [other_lecture.id]

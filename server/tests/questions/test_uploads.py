import asyncio
import struct
from datetime import timedelta
from io import BytesIO

import pytest
from PIL import ExifTags, Image, TiffTags
from sqlalchemy import delete

from mudarraj.accounts.models import User
from mudarraj.enrolments.models import Enrolment
from mudarraj.questions.image_urls import ImageUrlSigner
from mudarraj.questions.images import get_image_directory
from mudarraj.questions.uploads import MAX_UNUSED_COUNT, MAX_UPLOAD_BYTES
from tests.support.assertions import assert_error
from tests.support.messaging import ask_question, encode_image, upload_image


@pytest.fixture
def attach_image(author, course):
    def attach_image(content=None):
        return ask_question(author, course, uploadId=upload_image(author, content).json()["id"])

    return attach_image


@pytest.fixture
def load_stored_image(client, attach_image):
    return lambda content: client.get(attach_image(content)["imageUrl"]).content


def count_files(settings):
    return len(list(get_image_directory(settings).iterdir()))


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
def test_image_is_served_as_jpeg(load_stored_image, image_format):
    image = Image.open(BytesIO(load_stored_image(encode_image(image_format=image_format))))
    assert (image.format, image.size) == ("JPEG", (40, 30))


def test_metadata_and_trailing_bytes_are_stripped(load_stored_image):
    exif = Image.Exif()
    exif.get_ifd(ExifTags.IFD.GPSInfo)[ExifTags.GPS.GPSMapDatum] = "private"
    content = encode_image(exif=exif, comment="private", xmp=b"private") + b"private"
    assert content.count(b"private") == 4
    assert b"private" not in load_stored_image(content)


def test_orientation_is_applied_to_the_pixels(load_stored_image):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    assert Image.open(BytesIO(load_stored_image(encode_image(exif=exif)))).size == (30, 40)


def test_rotated_photo_with_a_mistyped_exif_tag_is_accepted(load_stored_image):
    header = b"Exif\0\0II*\0" + struct.pack("<IH", 8, 2)
    orientation = struct.pack("<HHII", ExifTags.Base.Orientation, TiffTags.SHORT, 1, 6)
    resolution = struct.pack("<HHI4s", ExifTags.Base.XResolution, TiffTags.ASCII, 3, b"72")
    content = encode_image(exif=header + orientation + resolution + bytes(4))

    assert Image.open(BytesIO(load_stored_image(content))).size == (30, 40)


def test_16_bit_greyscale_keeps_its_brightness(load_stored_image):
    content = encode_image(image_format="PNG", mode="I;16", color=0x8000)

    assert Image.open(BytesIO(load_stored_image(content))).getpixel((0, 0)) == (128, 128, 128)


def test_transparency_becomes_white(load_stored_image):
    content = encode_image(image_format="PNG", mode="RGBA", color=(0, 0, 0, 0))
    assert Image.open(BytesIO(load_stored_image(content))).getpixel((0, 0)) == (255, 255, 255)


def test_large_image_is_scaled_down(author):
    upload = upload_image(author, encode_image((4096, 64))).json()
    assert (upload["width"], upload["height"]) == (2048, 32)


@pytest.mark.parametrize(
    "content",
    [b"", b"<svg/>", b"%PDF-1.7", encode_image(image_format="GIF"), encode_image()[:-20]],
    ids=["empty", "svg", "pdf", "gif", "truncated"],
)
def test_non_image_is_refused(author, content):
    assert_error(upload_image(author, content), 422, "image_invalid")


@pytest.mark.parametrize("size", [(8193, 1), (5001, 5000), (14000, 14000)])
def test_oversized_dimensions_are_refused(author, size):
    content = encode_image(size, "PNG", mode="1", color=0)
    assert_error(upload_image(author, content), 422, "image_dimensions_exceeded")


@pytest.mark.parametrize(("excess_bytes", "status_code"), [(0, 200), (1, 413)])
def test_size_limit_is_5_mb(author, excess_bytes, status_code):
    content = encode_image().ljust(MAX_UPLOAD_BYTES + excess_bytes, b"\0")
    assert upload_image(author, content).status_code == status_code


def test_server_stops_reading_a_body_past_the_limit(client, author):
    chunk_size = 64 * 1024
    header = b'--x\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\n'
    chunks, responses = [], []

    async def receive_chunk():
        chunks.append(bytes(chunk_size) if chunks else header)
        await asyncio.sleep(0)
        return {"type": "http.request", "body": chunks[-1], "more_body": len(chunks) < 1000}

    async def send_message(message):
        responses.append(message)

    headers = [
        (b"content-type", b"multipart/form-data; boundary=x"),
        (b"authorization", author.headers["Authorization"].encode()),
    ]
    scope = {"type": "http", "method": "POST", "path": "/uploads", "query_string": b""}
    client.portal.call(client.app, scope | {"headers": headers}, receive_chunk, send_message)

    assert responses[0]["status"] == 413
    assert sum(map(len, chunks)) < MAX_UPLOAD_BYTES + 2 * chunk_size


def test_unused_uploads_are_limited(author):
    for _ in range(MAX_UNUSED_COUNT):
        upload_image(author)
    assert_error(upload_image(author), 429, "rate_limited")


def test_another_users_upload_cannot_be_attached(author, staff, course):
    body = {"courseId": course.id, "body": "Why?", "uploadId": upload_image(staff).json()["id"]}
    assert_error(author.post("/questions", json=body), 422, "upload_not_found")


def test_upload_is_attached_once(author, course, attach_image):
    body = {"courseId": course.id, "body": "Why?", "uploadId": attach_image()["image"]["id"]}
    assert_error(author.post("/questions", json=body), 422, "upload_not_found")


def test_non_member_cannot_read_the_image_even_with_a_signed_url(
    client, settings, clock, non_member, attach_image
):
    signer = ImageUrlSigner(settings.secret_key, "/", non_member.device_id, clock.now())
    response = client.get(signer.sign_url(attach_image()["image"]["id"]))
    assert_error(response, 404, "image_not_found")


def test_altered_image_url_is_refused(client, attach_image):
    url = attach_image()["imageUrl"].replace("/question-images/", "/question-images/A")
    assert_error(client.get(url), 403, "image_token_invalid")


def test_image_url_expires_within_an_hour(client, clock, attach_image):
    url = attach_image()["imageUrl"]
    clock.advance(timedelta(hours=1))
    assert_error(client.get(url), 403, "image_token_expired")


def test_image_url_ends_with_the_enrolment(client, context, attach_image):
    url = attach_image()["imageUrl"]
    context.database.write(lambda session: session.execute(delete(Enrolment)))
    assert_error(client.get(url), 404, "image_not_found")


@pytest.mark.parametrize(("elapsed_min", "file_count"), [(59, 2), (60, 1)])
def test_unused_upload_is_deleted_after_an_hour(
    settings, clock, author, attach_image, run_due_jobs, elapsed_min, file_count
):
    attach_image()
    upload_image(author)
    clock.advance(timedelta(minutes=elapsed_min))
    run_due_jobs()
    assert count_files(settings) == file_count


def test_removed_questions_image_is_deleted(settings, staff, attach_image, run_due_jobs):
    staff.delete(f"/questions/{attach_image()['id']}")
    run_due_jobs()
    assert count_files(settings) == 0


def test_erased_students_image_is_deleted(context, settings, author, attach_image, run_due_jobs):
    attach_image()
    context.database.write(lambda session: session.execute(delete(User).filter_by(id=author.id)))
    run_due_jobs()
    assert count_files(settings) == 0

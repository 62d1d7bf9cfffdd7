"""RLIMIT_FSIZE makes the server's writes fail as on a full disk, with EFBIG for ENOSPC."""

import asyncio
import resource
from contextlib import contextmanager
from io import BytesIO
from random import Random

import pytest
from PIL import Image

from mudarraj.jobs import run_jobs
from mudarraj.questions.images import get_image_directory
from mudarraj.questions.models import Upload
from tests.faults.invariants import assert_consistent_payments
from tests.support.assertions import assert_error
from tests.support.messaging import ask_question, upload_image
from tests.support.payments import issue_voucher, list_rows, pay_for_course

pytestmark = pytest.mark.parametrize("template_storage", ["sqlite"], indirect=True)

MEBIBYTE = 2**20
WAL_FRAME_SIZE = 4096 + 24


@contextmanager
def limit_file_size(server, max_size):
    pid = server.process.pid
    original_limits = resource.prlimit(pid, resource.RLIMIT_FSIZE)
    resource.prlimit(pid, resource.RLIMIT_FSIZE, (max_size, original_limits[1]))
    try:
        yield
    finally:
        resource.prlimit(pid, resource.RLIMIT_FSIZE, original_limits)


def encode_noise(quality):
    output = BytesIO()
    image = Image.frombytes("L", (1600, 1600), Random(1).randbytes(1600 * 1600))
    image.save(output, "JPEG", quality=quality)
    return output.getvalue()


@pytest.fixture
def course(factory):
    return factory.create_course(price_minor=5000)


def test_write_is_refused_and_succeeds_when_space_returns(server, factory, course):
    student = factory.create_enrolled_student(course)
    ask_question(student, course, "Before")

    with limit_file_size(server, 0):
        response = student.post("/questions", json={"courseId": course.id, "body": "During"})
    ask_question(student, course, "After")

    assert_error(response, 503, "service_unavailable")
    questions = student.get("/questions", params={"courseId": course.id}).json()["items"]
    assert [question["body"] for question in questions] == ["After", "Before"]


def test_reads_continue_on_a_full_disk(server, student, course):
    with limit_file_size(server, 0):
        assert student.get(f"/courses/{course.id}").status_code == 200


def test_payment_is_charged_once_wherever_the_disk_fills(
    server, settings, context, factory, course
):
    """Each attempt has room for two more pages, until all three of its transactions fit."""
    wal_path = settings.sqlite_path.with_name(f"{settings.sqlite_path.name}-wal")
    voucher_code, status_codes = issue_voucher(context, 10**6), []

    for frame_count in range(0, 30, 2):
        student = factory.create_user()
        options = {"method": "voucher", "idempotencyKey": "1"}
        with limit_file_size(server, wal_path.stat().st_size + frame_count * WAL_FRAME_SIZE):
            status_codes.append(
                pay_for_course(student, course, voucher_code, **options).status_code
            )
        repeated = pay_for_course(student, course, voucher_code, **options)
        assert repeated.json()["status"] == "succeeded"
    asyncio.run(run_jobs(context))

    assert set(status_codes) == {503, 200}
    assert_consistent_payments(context)


def test_upload_that_cannot_be_spooled_is_refused_as_unavailable(server, student):
    content = encode_noise(quality=90)
    assert len(content) > MEBIBYTE

    with limit_file_size(server, 0):
        response = upload_image(student, content)

    assert_error(response, 503, "service_unavailable")
    assert upload_image(student, content).status_code == 200


def test_image_that_cannot_be_stored_leaves_no_row_and_no_file(server, settings, context, student):
    # It stays in memory as received, and exceeds the limit once it is encoded again.
    content = encode_noise(quality=30)
    assert len(content) < MEBIBYTE

    with limit_file_size(server, MEBIBYTE):
        response = upload_image(student, content)

    assert_error(response, 503, "service_unavailable")
    assert list_rows(context, Upload) == []
    assert list(get_image_directory(settings).iterdir()) == []

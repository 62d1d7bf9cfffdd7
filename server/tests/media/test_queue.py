import os
from concurrent.futures import ThreadPoolExecutor
from contextlib import closing
from datetime import timedelta

import pytest
from sqlalchemy import select

from mudarraj.backoffice.deletion import delete_entry
from mudarraj.catalogue.models import Course, Lecture
from mudarraj.core.database import Database
from mudarraj.media import queue
from mudarraj.media.models import EncodingJob
from mudarraj.media.packaging import MediaPackage
from mudarraj.media.storage import get_incoming_directory
from mudarraj.media.worker import MAX_ATTEMPT_COUNT
from mudarraj.notifications.models import Notification


@pytest.fixture
def corrupt_path(tmp_path):
    path = tmp_path / "corrupt.mp4"
    path.write_bytes(b"not a video" * 100)
    return path


def get_row(context, model, lecture):
    return context.database.read(lambda session: session.get(model, lecture.id))


def claim_job(context):
    return context.database.write(queue.claim_next_job, context.clock.now())


def list_incoming_paths(settings):
    return list(get_incoming_directory(settings).glob("*"))


def list_media_ids(settings):
    return {path.name for path in settings.media_directory.glob("*")}


def list_notified_user_ids(context):
    statement = select(Notification.user_id)
    return context.database.read(lambda session: session.scalars(statement).all())


def test_lecture_appears_only_after_encoding(
    enrolled_student, course, hidden_lecture, upload_video, video_path, run_due_jobs
):
    upload_video(hidden_lecture, video_path)
    before = enrolled_student.get(f"/courses/{course.id}").json()["lectures"]

    run_due_jobs()

    after = enrolled_student.get(f"/courses/{course.id}").json()["lectures"]
    assert (before, [lecture["durationSec"] for lecture in after]) == ([], [2])


def test_successful_job_deletes_the_upload(
    settings, hidden_lecture, upload_video, video_path, run_due_jobs
):
    upload_video(hidden_lecture, video_path)

    run_due_jobs()

    assert list_incoming_paths(settings) == []


def test_corrupt_upload_fails_with_its_cause(
    context, hidden_lecture, upload_video, corrupt_path, run_due_jobs
):
    upload_video(hidden_lecture, corrupt_path)

    run_due_jobs()

    job = get_row(context, EncodingJob, hidden_lecture)
    assert (job.status, job.error_code) == ("failed", "video_unreadable")


def test_failed_replacement_keeps_the_video_and_leaves_no_files(
    context, lecture, upload_video, corrupt_path, run_due_jobs
):
    upload_video(lecture, corrupt_path)

    run_due_jobs()

    assert get_row(context, Lecture, lecture).media_id == lecture.media_id
    assert list_media_ids(context.settings) == {lecture.media_id}
    assert list_incoming_paths(context.settings) == []


def test_one_of_several_processes_claims_a_job(context, hidden_lecture, upload_video, video_path):
    upload_video(hidden_lecture, video_path)

    def claim_on_own_connection(_index):
        with closing(Database(context.settings)) as database:
            return database.write(queue.claim_next_job, context.clock.now())

    with ThreadPoolExecutor(8) as executor:
        claims = list(executor.map(claim_on_own_connection, range(8)))

    assert claims.count(None) == 7


def test_job_of_a_dead_process_runs_after_its_lease(
    context, hidden_lecture, upload_video, video_path, run_due_jobs
):
    upload_video(hidden_lecture, video_path)
    (get_incoming_directory(context.settings) / claim_job(context).id).mkdir()
    context.clock.advance(queue.LEASE_DURATION)

    run_due_jobs()

    assert get_row(context, EncodingJob, hidden_lecture).status == "succeeded"
    assert list_incoming_paths(context.settings) == []


def test_extended_lease_keeps_the_claim(context, clock, hidden_lecture, upload_video, video_path):
    upload_video(hidden_lecture, video_path)
    claim = claim_job(context)
    clock.advance(queue.LEASE_DURATION / 2)
    context.database.write(queue.extend_lease, claim, clock.now())

    clock.advance(queue.LEASE_DURATION / 2)

    assert claim_job(context) is None


def test_terminated_ffmpeg_keeps_the_upload_for_another_attempt(
    context, hidden_lecture, upload_video, video_path, run_due_jobs, tmp_path, monkeypatch
):
    program = tmp_path / "ffprobe"
    program.write_text("#!/bin/sh\nkill -TERM $$\n")
    program.chmod(0o755)
    upload_video(hidden_lecture, video_path)
    with monkeypatch.context() as patch:
        patch.setenv("PATH", str(tmp_path))
        run_due_jobs()
    context.clock.advance(queue.LEASE_DURATION)

    run_due_jobs()

    job = get_row(context, EncodingJob, hidden_lecture)
    assert (job.status, job.attempt_count) == ("succeeded", 2)


def test_job_fails_after_repeated_interruptions(
    context, hidden_lecture, upload_video, video_path, run_due_jobs
):
    upload_video(hidden_lecture, video_path)
    for _ in range(MAX_ATTEMPT_COUNT):
        claim_job(context)
        context.clock.advance(queue.LEASE_DURATION)

    run_due_jobs()

    assert get_row(context, EncodingJob, hidden_lecture).error_code == "encoding_attempts_exceeded"


def test_superseded_job_is_not_published(context, hidden_lecture, upload_video, video_path):
    upload_video(hidden_lecture, video_path)
    claim = claim_job(context)
    upload_video(hidden_lecture, video_path)

    context.database.write(queue.complete_job, claim, MediaPackage(2, {}), context.clock.now())

    assert get_row(context, Lecture, hidden_lecture).media_id is None


def test_first_video_notifies_enrolled_students(
    context, enrolled_student, student, hidden_lecture, publish_demo_video
):
    publish_demo_video(hidden_lecture)

    assert list_notified_user_ids(context) == [enrolled_student.id]


def test_replacement_notifies_nobody(context, factory, course, lecture, publish_demo_video):
    factory.create_enrolled_student(course)

    publish_demo_video(lecture)

    assert list_notified_user_ids(context) == []


def test_replaced_video_plays_until_its_url_expires(
    client, clock, enrolled_student, lecture, publish_demo_video, run_due_jobs
):
    url = enrolled_student.get(f"/lectures/{lecture.id}/media").json()["url"]
    publish_demo_video(lecture)
    clock.advance(timedelta(minutes=59))

    run_due_jobs()

    assert client.get(url).status_code == 200


def test_replaced_video_is_deleted_after_its_urls_expire(
    settings, clock, lecture, publish_demo_video, run_due_jobs
):
    new_media_id = publish_demo_video(lecture)
    clock.advance(timedelta(hours=1))

    run_due_jobs()

    assert list_media_ids(settings) == {new_media_id}


def test_replaced_video_is_kept_while_another_lecture_uses_it(
    context, factory, course, lecture, publish_demo_video, run_due_jobs
):
    factory.create_lecture(course, media_id=lecture.media_id)
    publish_demo_video(lecture)
    context.clock.advance(timedelta(hours=1))

    run_due_jobs()

    assert lecture.media_id in list_media_ids(context.settings)


@pytest.mark.parametrize("model", [Lecture, Course])
def test_video_is_deleted_with_its_lecture_or_course(context, lecture, run_due_jobs, model):
    def delete_only_entry(session):
        delete_entry(session, session.scalars(select(model)).one(), context.clock.now())

    context.database.write(delete_only_entry)
    context.clock.advance(timedelta(hours=1))

    run_due_jobs()

    assert list_media_ids(context.settings) == set()


@pytest.mark.parametrize(("age_days", "is_kept"), [(1, True), (3, False)])
def test_abandoned_upload_is_kept_for_two_days(
    incoming_directory, clock, run_due_jobs, age_days, is_kept
):
    path = incoming_directory / "upload.partial"
    path.touch()
    modified_at = (clock.now() - timedelta(days=age_days)).timestamp()
    os.utime(path, (modified_at, modified_at))

    run_due_jobs()

    assert path.exists() == is_kept

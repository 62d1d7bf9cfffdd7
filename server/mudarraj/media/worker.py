"""Encodes queued uploads, one at a time in each server process."""

import logging
from contextlib import suppress

import anyio
from anyio import to_thread
from sqlalchemy.exc import OperationalError

from mudarraj.core.context import Context
from mudarraj.media import queue, storage
from mudarraj.media.ffmpeg import EncodingError, EncodingInterruptedError

logger = logging.getLogger(__name__)

MAX_ATTEMPT_COUNT = 5
LEASE_EXTENSION_INTERVAL_SEC = queue.LEASE_DURATION.total_seconds() / 4


async def process_encoding_queue(context: Context) -> None:
    while claim := await context.database.run_write(queue.claim_next_job, context.clock.now()):
        async with anyio.create_task_group() as tasks:
            tasks.start_soon(_maintain_lease, context, claim)
            # Shutdown does not wait for ffmpeg: the lease lapses and the job runs again.
            await to_thread.run_sync(_run_job, context, claim, abandon_on_cancel=True)
            tasks.cancel_scope.cancel()


async def _maintain_lease(context: Context, claim: queue.Claim) -> None:
    while True:
        await anyio.sleep(LEASE_EXTENSION_INTERVAL_SEC)
        # The lease outlasts several failed extensions, such as during a database restart.
        with suppress(OperationalError):
            await context.database.run_write(queue.extend_lease, claim, context.clock.now())


def _run_job(context: Context, claim: queue.Claim) -> None:
    if claim.previous_claim_id:
        storage.delete_incoming_files(context.settings, claim.previous_claim_id)
        storage.delete_media_files(context.settings, claim.previous_claim_id)
    try:
        is_finished = _encode_upload(context, claim)
    except EncodingInterruptedError:
        logger.warning("encoding of lecture %s was interrupted", claim.lecture_id)
        return
    except EncodingError as error:
        is_finished = _record_failure(context, claim, error)
    except OSError as error:
        detail = f"The encoded files could not be written: {error.strerror}."
        is_finished = _record_failure(context, claim, EncodingError("media_not_stored", detail))
    if is_finished:
        storage.delete_incoming_files(context.settings, claim.upload_id)


def _record_failure(context: Context, claim: queue.Claim, error: EncodingError) -> bool:
    logger.warning("encoding of lecture %s failed: %s", claim.lecture_id, error.detail)
    return context.database.write(queue.fail_job, claim, error)


def _encode_upload(context: Context, claim: queue.Claim) -> bool:
    if claim.attempt_count > MAX_ATTEMPT_COUNT:
        raise EncodingError(
            "encoding_attempts_exceeded",
            f"Encoding was interrupted {MAX_ATTEMPT_COUNT} times.",
        )
    upload_path = storage.get_incoming_directory(context.settings) / claim.upload_id
    package = storage.store_video(context.settings, upload_path, claim.id)
    is_published = context.database.write(queue.complete_job, claim, package, context.clock.now())
    if not is_published:
        storage.delete_media_files(context.settings, claim.id)
    return is_published

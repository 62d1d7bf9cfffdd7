from datetime import timedelta

from anyio import to_thread

from mudarraj.core.context import Context, Job
from mudarraj.media import assets, storage
from mudarraj.media.licences import delete_expired_licences
from mudarraj.media.queue import list_pending_upload_ids
from mudarraj.media.worker import process_encoding_queue


async def expire_licences(context: Context) -> None:
    await context.database.run_write(delete_expired_licences, context.clock.now())


async def delete_unused_media(context: Context) -> None:
    database, settings, now = context.database, context.settings, context.clock.now()
    for media_id in await database.run_read(assets.list_deletable_asset_ids, now):
        await to_thread.run_sync(storage.delete_media_files, settings, media_id)
        await database.run_write(assets.delete_asset, media_id)
    pending_ids = await database.run_read(list_pending_upload_ids)
    await to_thread.run_sync(storage.delete_stale_incoming_files, settings, pending_ids, now)


JOBS = [
    Job(process_encoding_queue, timedelta(seconds=5)),
    Job(expire_licences, timedelta(hours=1)),
    Job(delete_unused_media, timedelta(hours=1)),
]

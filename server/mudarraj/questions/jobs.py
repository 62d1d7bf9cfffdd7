from datetime import timedelta

from anyio import Path

from mudarraj.core.context import Context, Job
from mudarraj.questions import uploads
from mudarraj.questions.images import get_image_directory


async def delete_unused_uploads(context: Context) -> None:
    """Delete uploads that no question uses, and every image file whose row is gone."""
    # A row commits before its file is written, so a file listed first cannot precede its row.
    paths = [path async for path in Path(get_image_directory(context.settings)).glob("*.jpg")]
    database = context.database
    for upload_id in await database.run_slow_read(uploads.list_unused_ids, context.clock.now()):
        await database.run_write(uploads.delete_if_unused, upload_id)
    upload_ids = await database.run_slow_read(uploads.list_upload_ids)
    for path in paths:
        if path.stem not in upload_ids:
            await path.unlink(missing_ok=True)


JOBS = [Job(delete_unused_uploads, timedelta(hours=1))]

from datetime import timedelta

from anyio import Path

from mudarraj.core.context import Context, Job
from mudarraj.questions.images import get_image_directory
from mudarraj.questions.uploads import delete_unused_rows


async def delete_unused_uploads(context: Context) -> None:
    """Delete uploads that no question uses, and every image file whose row is gone."""
    # A row commits before its file is written, so a file listed first cannot precede its row.
    paths = [path async for path in Path(get_image_directory(context.settings)).glob("*.jpg")]
    upload_ids = await context.database.run_write(delete_unused_rows, context.clock.now())
    for path in paths:
        if path.stem not in upload_ids:
            await path.unlink(missing_ok=True)


JOBS = [Job(delete_unused_uploads, timedelta(hours=1))]

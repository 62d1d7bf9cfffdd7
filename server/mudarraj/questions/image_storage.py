from anyio import Path, to_thread

from mudarraj.auth.caller import Caller
from mudarraj.core.images import EncodedImage
from mudarraj.questions.images import get_image_path, write_image
from mudarraj.questions.schemas import UploadSummary
from mudarraj.questions.uploads import create_upload, delete_if_unused


async def store_image(caller: Caller, image: EncodedImage) -> UploadSummary:
    settings = caller.context.settings
    upload = await caller.run_write(create_upload, image, caller.now)
    try:
        await to_thread.run_sync(write_image, settings, upload.id, image.content)
    except OSError:
        # The partial file would keep a full disk full, and the row would count against the quota.
        await Path(get_image_path(settings, upload.id)).unlink(missing_ok=True)
        await caller.context.database.run_write(delete_if_unused, upload.id)
        raise
    return upload

from anyio import Path, to_thread
from sqlalchemy import delete
from sqlalchemy.orm import Session

from mudarraj.auth.caller import Caller
from mudarraj.questions.images import EncodedImage, get_image_path, write_image
from mudarraj.questions.models import Upload
from mudarraj.questions.schemas import UploadSummary
from mudarraj.questions.uploads import create_upload


def delete_upload(session: Session, upload_id: str) -> None:
    session.execute(delete(Upload).where(Upload.id == upload_id))


async def store_image(caller: Caller, image: EncodedImage) -> UploadSummary:
    settings = caller.context.settings
    upload = await caller.run_write(create_upload, image, caller.now)
    try:
        await to_thread.run_sync(write_image, settings, upload.id, image.content)
    except OSError:
        # The partial file would keep a full disk full, and the row would count against the quota.
        await Path(get_image_path(settings, upload.id)).unlink(missing_ok=True)
        await caller.context.database.run_write(delete_upload, upload.id)
        raise
    return upload

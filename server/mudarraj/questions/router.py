from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Annotated

from anyio import CapacityLimiter, to_thread
from fastapi import APIRouter, FastAPI, Query, Request, UploadFile
from fastapi.responses import FileResponse

from mudarraj.auth.caller import Caller, CallerDependency
from mudarraj.core.context import ContextDependency
from mudarraj.core.errors import PayloadTooLargeError
from mudarraj.core.images import reencode_image
from mudarraj.core.schemas import Id, Page
from mudarraj.questions import inbox, queries, service, uploads
from mudarraj.questions.image_storage import store_image
from mudarraj.questions.image_urls import RENEWAL_PERIOD_SEC, ImageUrlSigner, verify_image_token
from mudarraj.questions.images import get_image_path
from mudarraj.questions.schemas import (
    InboxFilter,
    InboxSummary,
    NewMessage,
    NewQuestion,
    QuestionFilter,
    QuestionPage,
    QuestionSummary,
    QuestionThread,
    UploadSummary,
)

MULTIPART_OVERHEAD_BYTES = 4096
# Decoding the largest accepted image takes about 300 MB.
MAX_CONCURRENT_DECODES = 2


@asynccontextmanager
async def provide_decode_limiter(app: FastAPI) -> AsyncIterator[None]:
    app.state.decode_limiter = CapacityLimiter(MAX_CONCURRENT_DECODES)
    yield


router = APIRouter(tags=["questions"], lifespan=provide_decode_limiter)


def create_image_signer(request: Request, caller: Caller) -> ImageUrlSigner:
    secret_key = caller.context.settings.secret_key
    return ImageUrlSigner(secret_key, str(request.base_url), caller.device_id, caller.now)


@router.get("/questions")
async def list_questions(
    filters: Annotated[QuestionFilter, Query()], request: Request, caller: CallerDependency
) -> QuestionPage:
    signer = create_image_signer(request, caller)
    return await caller.run_read(queries.list_questions, filters, signer)


@router.post("/questions")
async def create_question(
    body: NewQuestion, request: Request, caller: CallerDependency
) -> QuestionThread:
    signer = create_image_signer(request, caller)
    post_limit = caller.context.settings.max_posts_per_hour
    return await caller.run_write(service.create_question, body, signer, post_limit, caller.now)


@router.get("/questions/{id}")
async def get_question(id: Id, request: Request, caller: CallerDependency) -> QuestionThread:
    return await caller.run_read(queries.get_thread, id, create_image_signer(request, caller))


@router.delete("/questions/{id}", status_code=204)
async def remove_question(id: Id, caller: CallerDependency) -> None:
    await caller.run_write(service.remove_question, id)


@router.post("/questions/{id}/replies")
async def create_reply(
    id: Id, body: NewMessage, request: Request, caller: CallerDependency
) -> QuestionThread:
    signer = create_image_signer(request, caller)
    post_limit = caller.context.settings.max_posts_per_hour
    return await caller.run_write(service.create_reply, id, body, signer, post_limit, caller.now)


@router.post("/questions/{id}/close")
async def close_question(id: Id, request: Request, caller: CallerDependency) -> QuestionThread:
    return await caller.run_write(service.close_question, id, create_image_signer(request, caller))


@router.get("/inbox")
async def list_inbox(
    filters: Annotated[InboxFilter, Query()], request: Request, caller: CallerDependency
) -> Page[QuestionSummary]:
    return await caller.run_read(
        inbox.list_questions, filters, create_image_signer(request, caller)
    )


@router.get("/inbox/summary")
async def get_inbox_summary(caller: CallerDependency) -> InboxSummary:
    return await caller.run_read(inbox.get_summary)


@router.post("/uploads", max_body_size=uploads.MAX_UPLOAD_BYTES + MULTIPART_OVERHEAD_BYTES)
async def upload_image(
    file: UploadFile, request: Request, caller: CallerDependency
) -> UploadSummary:
    await caller.run_read(uploads.check_upload_quota)
    if (file.size or 0) > uploads.MAX_UPLOAD_BYTES:
        raise PayloadTooLargeError(
            "payload_too_large", f"the file exceeds {uploads.MAX_UPLOAD_BYTES} bytes"
        )
    limiter = request.app.state.decode_limiter
    image = await to_thread.run_sync(reencode_image, file.file, limiter=limiter)
    return await store_image(caller, image)


@router.get("/question-images/{token}", include_in_schema=False)
async def get_question_image(token: str, context: ContextDependency) -> FileResponse:
    upload_id, device_id = verify_image_token(
        context.settings.secret_key, token, context.clock.now()
    )
    await context.database.run_read(uploads.require_image_access, upload_id, device_id)
    return FileResponse(
        get_image_path(context.settings, upload_id),
        media_type="image/jpeg",
        headers={"Cache-Control": f"private, max-age={RENEWAL_PERIOD_SEC}"},
    )

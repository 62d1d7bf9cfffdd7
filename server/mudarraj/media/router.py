from typing import Annotated

from anyio import to_thread
from fastapi import APIRouter, Path, Request, Response

from mudarraj.auth.caller import Caller, CallerDependency
from mudarraj.core.context import ContextDependency
from mudarraj.core.schemas import Id
from mudarraj.media.delivery import build_file_response
from mudarraj.media.licences import issue_licence, renew_licences
from mudarraj.media.playback import authorize_playback
from mudarraj.media.renditions import StreamQuality, get_playlist_name
from mudarraj.media.schemas import (
    Licence,
    LicenceRequest,
    MediaUrl,
    RenewalBatch,
    RenewalBatchResult,
)
from mudarraj.media.tokens import UrlSigner, verify_media_token

router = APIRouter(tags=["media"])


def create_signer(request: Request, caller: Caller) -> UrlSigner:
    return UrlSigner(caller.context.settings.secret_key, str(request.base_url), caller.now)


@router.get("/media/{token}/{file_name}", include_in_schema=False)
async def get_media_file(
    token: str, file_name: str, request: Request, context: ContextDependency
) -> Response:
    media_id = verify_media_token(context.settings.secret_key, token, context.clock.now())
    accepts_gzip = "gzip" in request.headers.get("accept-encoding", "")
    return await to_thread.run_sync(
        build_file_response, context.settings, media_id, file_name, accepts_gzip
    )


@router.get("/lectures/{id}/media")
async def get_lecture_media(
    id: Id, request: Request, caller: CallerDependency, quality: StreamQuality = StreamQuality.AUTO
) -> MediaUrl:
    media_id = await caller.run_write(authorize_playback, id, caller.now)
    return create_signer(request, caller).sign_url(media_id, get_playlist_name(quality))


@router.post("/downloads/{lectureId}/licence")
async def issue_download_licence(
    lecture_id: Annotated[Id, Path(alias="lectureId")],
    body: LicenceRequest,
    request: Request,
    caller: CallerDependency,
) -> Licence:
    signer = create_signer(request, caller)
    return await caller.run_write(issue_licence, lecture_id, body.quality, signer)


@router.post("/downloads/renewals")
async def renew_download_licences(
    body: RenewalBatch, caller: CallerDependency
) -> RenewalBatchResult:
    return RenewalBatchResult(items=await caller.run_write(renew_licences, body.items, caller.now))

from fastapi import APIRouter, Response
from fastapi.responses import JSONResponse

from mudarraj.accounts.schemas import UserProfile
from mudarraj.auth.caller import CallerDependency
from mudarraj.core.middleware import PRIVATE_TAG
from mudarraj.core.schemas import Page
from mudarraj.privacy import deletion
from mudarraj.privacy.export import export_user_data
from mudarraj.privacy.schemas import DataExport, DeletionRefusal
from mudarraj.therapy.schemas import BookingDetail

router = APIRouter(tags=["privacy"])


@router.delete("/me", status_code=204, responses={409: {"model": DeletionRefusal}})
async def request_deletion(caller: CallerDependency) -> Response:
    bookings = await caller.run_write(deletion.request_deletion, caller.now)
    if not bookings:
        return Response(status_code=204)
    refusal = DeletionRefusal(
        code="deletion_blocked",
        detail="the confirmed future bookings must be cancelled first",
        bookings=bookings,
    )
    return JSONResponse(refusal.model_dump(mode="json", by_alias=True), 409)


@router.get("/me/deletion/blocking-bookings", tags=[PRIVATE_TAG])
async def list_blocking_bookings(caller: CallerDependency) -> Page[BookingDetail]:
    return Page(items=await caller.run_read(deletion.list_blocking_bookings, caller.now))


@router.delete("/me/deletion")
async def withdraw_deletion(caller: CallerDependency) -> UserProfile:
    return await caller.run_write(deletion.withdraw_deletion)


@router.get("/me/export", response_model=DataExport)
async def export_data(caller: CallerDependency) -> Response:
    content = await caller.run_slow_read(export_user_data, caller.now)
    # Without no-store, the phone's HTTP cache would keep a plaintext copy.
    return Response(content, media_type="application/json", headers={"Cache-Control": "no-store"})

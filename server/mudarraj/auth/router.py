from fastapi import APIRouter, Request

from mudarraj.auth import codes, devices, service
from mudarraj.auth.caller import CallerDependency, SignOutCallerDependency
from mudarraj.auth.schemas import (
    CodeRequest,
    DeviceSummary,
    RefreshRequest,
    SignInResponse,
    TokenPair,
    VerifyRequest,
)
from mudarraj.core.context import ContextDependency, get_client_address
from mudarraj.core.schemas import Id, Page

router = APIRouter(tags=["auth"])


@router.post("/auth/code", status_code=204)
async def send_code(body: CodeRequest, request: Request, context: ContextDependency) -> None:
    await codes.send_code(context, body.email, "app", body.locale, get_client_address(request))


@router.post("/auth/verify")
async def verify_code(body: VerifyRequest, context: ContextDependency) -> SignInResponse:
    return await service.sign_in_with_code(context, body)


@router.post("/auth/refresh")
async def refresh_tokens(body: RefreshRequest, context: ContextDependency) -> TokenPair:
    return await service.refresh_tokens(context, body.refresh_token)


@router.post("/auth/sign-out", status_code=204)
async def sign_out(caller: SignOutCallerDependency) -> None:
    await caller.run_write(devices.revoke_device, caller.device_id)


@router.get("/me/devices")
async def list_devices(caller: CallerDependency) -> Page[DeviceSummary]:
    return Page(items=await caller.run_read(devices.list_devices))


@router.delete("/me/devices/{id}", status_code=204)
async def revoke_device(id: Id, caller: CallerDependency) -> None:
    await caller.run_write(devices.revoke_device, id)

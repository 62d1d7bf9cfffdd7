from fastapi import APIRouter

from mudarraj.auth.caller import CallerDependency
from mudarraj.auth.schemas import SignInResponse
from mudarraj.core.context import ContextDependency
from mudarraj.core.schemas import Id, Page
from mudarraj.passkeys import relying_party, service
from mudarraj.passkeys.schemas import (
    AuthenticationOptions,
    CredentialRequest,
    PasskeyAvailability,
    PasskeySummary,
    RegistrationOptions,
)

router = APIRouter(tags=["passkeys"])


@router.get("/auth/passkey/availability")
async def get_passkey_availability(context: ContextDependency) -> PasskeyAvailability:
    return PasskeyAvailability(is_available=context.settings.passkey_rp_id is not None)


@router.post("/auth/passkey/registration-options")
async def create_registration_options(caller: CallerDependency) -> RegistrationOptions:
    settings = caller.context.settings
    return await caller.run_read(service.create_registration_options, settings, caller.now)


@router.post("/auth/passkey/register")
async def register_passkey(body: CredentialRequest, caller: CallerDependency) -> PasskeySummary:
    settings = caller.context.settings
    return await caller.run_write(service.register_passkey, settings, body, caller.now)


@router.post("/auth/passkey/authentication-options")
async def create_authentication_options(context: ContextDependency) -> AuthenticationOptions:
    return service.create_authentication_options(context.settings, context.clock.now())


@router.post("/auth/passkey/verify")
async def verify_passkey(body: CredentialRequest, context: ContextDependency) -> SignInResponse:
    return await context.database.run_write(
        service.sign_in_with_passkey, context.settings, body, context.clock.now()
    )


@router.get("/me/passkeys")
async def list_passkeys(caller: CallerDependency) -> Page[PasskeySummary]:
    return Page(items=await caller.run_read(service.list_passkeys))


@router.delete("/me/passkeys/{id}", status_code=204)
async def delete_passkey(id: Id, caller: CallerDependency) -> None:
    await caller.run_write(service.delete_passkey, id)


@router.get("/.well-known/apple-app-site-association", include_in_schema=False)
async def get_apple_association(context: ContextDependency) -> dict[str, dict[str, list[str]]]:
    return relying_party.build_apple_association(context.settings)


@router.get("/.well-known/assetlinks.json", include_in_schema=False)
async def get_android_association(context: ContextDependency) -> list[dict[str, object]]:
    return relying_party.build_android_association(context.settings)

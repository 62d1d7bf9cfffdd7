from datetime import datetime
from typing import Any, Literal

from mudarraj.auth.schemas import DeviceName
from mudarraj.core.schemas import Schema


class RelyingParty(Schema):
    id: str
    name: str


class PasskeyUser(Schema):
    id: str
    name: str
    display_name: str


class CredentialParameters(Schema):
    type: Literal["public-key"]
    alg: int


class CredentialDescriptor(Schema):
    type: Literal["public-key"]
    id: str


class AuthenticatorSelection(Schema):
    resident_key: Literal["required"]
    require_resident_key: bool
    user_verification: Literal["required"]


class RegistrationOptions(Schema):
    """WebAuthn's PublicKeyCredentialCreationOptionsJSON."""

    challenge: str
    rp: RelyingParty
    user: PasskeyUser
    pub_key_cred_params: list[CredentialParameters]
    timeout: int
    exclude_credentials: list[CredentialDescriptor]
    authenticator_selection: AuthenticatorSelection


class AuthenticationOptions(Schema):
    """WebAuthn's PublicKeyCredentialRequestOptionsJSON."""

    challenge: str
    rp_id: str
    timeout: int
    user_verification: Literal["required"]


class CredentialRequest(Schema):
    credential: dict[str, Any]
    """WebAuthn's RegistrationResponseJSON or AuthenticationResponseJSON."""
    device_name: DeviceName = ""


class PasskeySummary(Schema):
    id: str
    name: str
    created_at: datetime
    last_used_at: datetime | None


class PasskeyAvailability(Schema):
    is_available: bool

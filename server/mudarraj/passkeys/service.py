from collections.abc import Iterator
from contextlib import contextmanager
from datetime import datetime

import webauthn
from sqlalchemy import delete, func, select
from sqlalchemy.orm import Session
from webauthn import helpers
from webauthn.helpers.exceptions import WebAuthnException
from webauthn.helpers.structs import (
    AuthenticatorSelectionCriteria,
    PublicKeyCredentialDescriptor,
    ResidentKeyRequirement,
    UserVerificationRequirement,
)

from mudarraj.accounts.actor import Actor
from mudarraj.accounts.models import User
from mudarraj.auth.devices import sign_in_device
from mudarraj.auth.schemas import SignInResponse
from mudarraj.core.database import lock_key
from mudarraj.core.errors import ConflictError, DomainError, NotFoundError
from mudarraj.core.settings import Settings
from mudarraj.passkeys.challenges import InvalidPasskeyError, consume_challenge, issue_challenge
from mudarraj.passkeys.models import Passkey
from mudarraj.passkeys.relying_party import get_rp_id, list_origins
from mudarraj.passkeys.schemas import (
    AuthenticationOptions,
    CredentialRequest,
    PasskeySummary,
    RegistrationOptions,
)

SIGN_IN_SCOPE = "sign-in"
MAX_PASSKEY_COUNT = 20


def get_registration_scope(actor: Actor) -> str:
    return f"register:{actor.user_id}"


@contextmanager
def translate_webauthn_errors() -> Iterator[None]:
    try:
        yield
    # Malformed base64 raises binascii.Error, a ValueError, instead of the library's exception.
    except (WebAuthnException, ValueError) as error:
        raise InvalidPasskeyError(f"credential was refused: {type(error).__name__}") from None


def check_passkey_limit(session: Session, actor: Actor) -> None:
    count = session.scalars(select(func.count()).where(Passkey.user_id == actor.user_id)).one()
    if count >= MAX_PASSKEY_COUNT:
        raise ConflictError("passkey_limit_reached", f"the limit is {MAX_PASSKEY_COUNT} passkeys")


def create_registration_options(
    session: Session, actor: Actor, settings: Settings, now: datetime
) -> RegistrationOptions:
    # Also checked here, before the device creates a credential that could not be registered.
    check_passkey_limit(session, actor)
    user = session.get_one(User, actor.user_id)
    credential_ids = session.scalars(
        select(Passkey.credential_id).where(Passkey.user_id == user.id)
    )
    options = webauthn.generate_registration_options(
        rp_id=get_rp_id(settings),
        rp_name="Mudarraj",
        user_id=user.id.encode(),
        user_name=user.email,
        user_display_name=user.display_name,
        challenge=issue_challenge(settings.secret_key, get_registration_scope(actor), now),
        # Sign-in without an address finds only discoverable credentials.
        authenticator_selection=AuthenticatorSelectionCriteria(
            resident_key=ResidentKeyRequirement.REQUIRED,
            user_verification=UserVerificationRequirement.REQUIRED,
        ),
        exclude_credentials=[PublicKeyCredentialDescriptor(id=value) for value in credential_ids],
    )
    return RegistrationOptions.model_validate(helpers.options_to_json_dict(options))


def register_passkey(
    session: Session, actor: Actor, settings: Settings, request: CredentialRequest, now: datetime
) -> PasskeySummary:
    lock_key(session, f"passkeys:{actor.user_id}")
    check_passkey_limit(session, actor)
    with translate_webauthn_errors():
        credential = helpers.parse_registration_credential_json(request.credential)
        challenge = helpers.parse_client_data_json(credential.response.client_data_json).challenge
        consume_challenge(
            session, settings.secret_key, get_registration_scope(actor), challenge, now
        )
        verified = webauthn.verify_registration_response(
            credential=credential,
            expected_challenge=challenge,
            expected_rp_id=get_rp_id(settings),
            expected_origin=list_origins(settings),
            require_user_verification=True,
        )
    if find_passkey(session, verified.credential_id):
        raise ConflictError("passkey_exists", "credential is already registered")
    passkey = Passkey(
        user_id=actor.user_id,
        name=request.device_name,
        credential_id=verified.credential_id,
        public_key=verified.credential_public_key,
        sign_count=verified.sign_count,
        created_at=now,
    )
    session.add(passkey)
    session.flush()
    return PasskeySummary.model_validate(passkey)


def create_authentication_options(settings: Settings, now: datetime) -> AuthenticationOptions:
    options = webauthn.generate_authentication_options(
        rp_id=get_rp_id(settings),
        challenge=issue_challenge(settings.secret_key, SIGN_IN_SCOPE, now),
        user_verification=UserVerificationRequirement.REQUIRED,
    )
    return AuthenticationOptions.model_validate(helpers.options_to_json_dict(options))


def sign_in_with_passkey(
    session: Session, settings: Settings, request: CredentialRequest, now: datetime
) -> SignInResponse:
    with translate_webauthn_errors():
        credential = helpers.parse_authentication_credential_json(request.credential)
        challenge = helpers.parse_client_data_json(credential.response.client_data_json).challenge
        consume_challenge(session, settings.secret_key, SIGN_IN_SCOPE, challenge, now)
        passkey = find_passkey(session, credential.raw_id)
        if passkey is None:
            raise DomainError("passkey_unknown", "credential is not registered")
        verified = webauthn.verify_authentication_response(
            credential=credential,
            expected_challenge=challenge,
            expected_rp_id=get_rp_id(settings),
            expected_origin=list_origins(settings),
            credential_public_key=passkey.public_key,
            credential_current_sign_count=passkey.sign_count,
            require_user_verification=True,
        )
    passkey.sign_count = verified.new_sign_count
    passkey.last_used_at = now
    user = session.get_one(User, passkey.user_id)
    return sign_in_device(session, settings.secret_key, user, request.device_name, now)


def find_passkey(session: Session, credential_id: bytes) -> Passkey | None:
    return session.scalar(select(Passkey).where(Passkey.credential_id == credential_id))


def list_passkeys(session: Session, actor: Actor) -> list[PasskeySummary]:
    passkeys = session.scalars(
        select(Passkey).where(Passkey.user_id == actor.user_id).order_by(Passkey.created_at)
    )
    return [PasskeySummary.model_validate(passkey) for passkey in passkeys]


def delete_passkey(session: Session, actor: Actor, passkey_id: str) -> None:
    deleted_id = session.scalar(
        delete(Passkey)
        .where(Passkey.id == passkey_id, Passkey.user_id == actor.user_id)
        .returning(Passkey.id)
    )
    if deleted_id is None:
        raise NotFoundError("passkey_not_found", f"passkey {passkey_id!r} does not exist")

from webauthn.helpers import bytes_to_base64url

from mudarraj.core.errors import NotFoundError
from mudarraj.core.settings import Settings


def get_rp_id(settings: Settings) -> str:
    if settings.passkey_rp_id is None:
        raise NotFoundError("passkeys_unavailable", "MUDARRAJ_PASSKEY_RP_ID is not set")
    return settings.passkey_rp_id


def list_origins(settings: Settings) -> list[str]:
    """iOS reports the relying party's HTTPS origin; Android, its signing certificate's hash."""
    android_origins = [
        f"android:apk-key-hash:{bytes_to_base64url(bytes.fromhex(fingerprint.replace(':', '')))}"
        for fingerprint in settings.android_certificate_fingerprints
    ]
    return [f"https://{get_rp_id(settings)}", *android_origins, *settings.passkey_extra_origins]


def build_apple_association(settings: Settings) -> dict[str, dict[str, list[str]]]:
    return {"webcredentials": {"apps": [settings.apple_app_id] if settings.apple_app_id else []}}


def build_android_association(settings: Settings) -> list[dict[str, object]]:
    if settings.android_package_name is None:
        return []
    return [
        {
            "relation": [
                "delegate_permission/common.get_login_creds",
                "delegate_permission/common.handle_all_urls",
            ],
            "target": {
                "namespace": "android_app",
                "package_name": settings.android_package_name,
                "sha256_cert_fingerprints": settings.android_certificate_fingerprints,
            },
        }
    ]

from datetime import timedelta

import pytest
from webauthn.helpers import bytes_to_base64url

from tests.support.assertions import assert_error
from tests.support.authenticator import USER_PRESENT, SoftwareAuthenticator

CERTIFICATE_HASH = bytes(range(32))


@pytest.fixture
def settings(settings):
    return settings.model_copy(
        update={
            "passkey_rp_id": "learn.university.example",
            "apple_app_id": "TEAM123456.example.university.mudarraj",
            "android_package_name": "example.university.mudarraj",
            "android_certificate_fingerprints": [CERTIFICATE_HASH.hex(":").upper()],
        }
    )


@pytest.fixture
def authenticator():
    return SoftwareAuthenticator("https://learn.university.example")


@pytest.fixture
def passkey(student, authenticator):
    options = student.post("/auth/passkey/registration-options").json()
    body = {"credential": authenticator.create_credential(options), "deviceName": "Pixel"}
    return student.post("/auth/passkey/register", json=body).raise_for_status().json()


@pytest.fixture
def create_assertion(client, authenticator, passkey):
    return lambda: authenticator.create_assertion(
        client.post("/auth/passkey/authentication-options").json()
    )


def sign_in(client, assertion):
    return client.post("/auth/passkey/verify", json={"credential": assertion})


def test_passkey_signs_in_without_an_address(client, student, create_assertion):
    assert sign_in(client, create_assertion()).json()["user"]["id"] == student.id


def test_registration_requires_a_discoverable_credential(student):
    options = student.post("/auth/passkey/registration-options").json()

    assert options["authenticatorSelection"]["residentKey"] == "required"


def test_android_origin_is_accepted(client, authenticator, create_assertion):
    authenticator.origin = f"android:apk-key-hash:{bytes_to_base64url(CERTIFICATE_HASH)}"
    assert sign_in(client, create_assertion()).status_code == 200


def test_replayed_challenge_is_refused(client, create_assertion):
    assertion = create_assertion()
    sign_in(client, assertion)
    assert_error(sign_in(client, assertion), 400, "passkey_invalid")


def test_expired_challenge_is_refused(client, clock, create_assertion):
    assertion = create_assertion()
    clock.advance(timedelta(minutes=5))
    assert_error(sign_in(client, assertion), 400, "passkey_invalid")


def test_wrong_origin_is_refused(client, authenticator, create_assertion):
    authenticator.origin = "https://other.example"
    assert_error(sign_in(client, create_assertion()), 400, "passkey_invalid")


def test_unverified_user_is_refused(client, authenticator, create_assertion):
    authenticator.flags = USER_PRESENT
    assert_error(sign_in(client, create_assertion()), 400, "passkey_invalid")


def test_removed_passkey_is_refused(client, student, passkey, create_assertion):
    student.delete(f"/me/passkeys/{passkey['id']}")
    assert_error(sign_in(client, create_assertion()), 400, "passkey_unknown")


def test_malformed_user_handle_is_refused(client, create_assertion):
    assertion = create_assertion()
    assertion["response"]["userHandle"] = "a"
    assert_error(sign_in(client, assertion), 400, "passkey_invalid")


def test_registration_challenge_of_another_user_is_refused(factory, student, authenticator):
    options = factory.create_user().post("/auth/passkey/registration-options").json()
    body = {"credential": authenticator.create_credential(options)}
    assert_error(student.post("/auth/passkey/register", json=body), 400, "passkey_invalid")


def test_options_are_refused_at_the_passkey_limit(student, passkey, monkeypatch):
    monkeypatch.setattr("mudarraj.passkeys.service.MAX_PASSKEY_COUNT", 1)
    assert_error(student.post("/auth/passkey/registration-options"), 409, "passkey_limit_reached")


def test_earlier_options_do_not_exceed_the_passkey_limit(
    student, passkey, authenticator, monkeypatch
):
    options = student.post("/auth/passkey/registration-options").json()
    body = {"credential": SoftwareAuthenticator(authenticator.origin).create_credential(options)}
    monkeypatch.setattr("mudarraj.passkeys.service.MAX_PASSKEY_COUNT", 1)
    assert_error(student.post("/auth/passkey/register", json=body), 409, "passkey_limit_reached")


def test_list_has_the_registered_passkey(student, passkey):
    assert student.get("/me/passkeys").json()["items"] == [passkey]


def test_passkey_of_another_user_cannot_be_removed(factory, passkey):
    response = factory.create_user().delete(f"/me/passkeys/{passkey['id']}")
    assert_error(response, 404, "passkey_not_found")


def test_apple_association_names_the_app(client, settings):
    association = client.get("/.well-known/apple-app-site-association").json()
    assert association["webcredentials"]["apps"] == [settings.apple_app_id]


def test_android_association_names_the_certificate(client, settings):
    [statement] = client.get("/.well-known/assetlinks.json").json()
    fingerprints = statement["target"]["sha256_cert_fingerprints"]
    assert fingerprints == settings.android_certificate_fingerprints

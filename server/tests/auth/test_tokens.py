from datetime import timedelta

import pytest

from tests.support.assertions import assert_error


@pytest.fixture
def tokens(request_code, verify_code):
    return verify_code(request_code()).json()


def get_profile(client, access_token):
    return client.get("/me", headers={"Authorization": f"Bearer {access_token}"})


def sign_out(client, access_token):
    return client.post("/auth/sign-out", headers={"Authorization": f"Bearer {access_token}"})


def refresh_tokens(client, tokens):
    return client.post("/auth/refresh", json={"refreshToken": tokens["refreshToken"]})


def test_request_without_a_token_is_refused(client):
    assert_error(client.get("/me"), 401, "token_missing")


def test_access_token_expires_after_15_minutes(client, tokens, clock):
    clock.advance(timedelta(minutes=15))
    assert_error(get_profile(client, tokens["accessToken"]), 401, "token_expired")


def test_refresh_token_is_not_an_access_token(client, tokens):
    assert_error(get_profile(client, tokens["refreshToken"]), 401, "token_invalid")


def test_refresh_returns_a_valid_access_token(client, tokens, clock):
    clock.advance(timedelta(days=30))
    access_token = refresh_tokens(client, tokens).json()["accessToken"]
    assert get_profile(client, access_token).status_code == 200


def test_refresh_can_be_repeated_after_a_lost_response(client, tokens):
    refresh_tokens(client, tokens)
    assert refresh_tokens(client, tokens).status_code == 200


def test_reuse_after_the_successor_revokes_the_device(client, tokens):
    successor = refresh_tokens(client, tokens).json()
    newest = refresh_tokens(client, successor).json()
    refresh_tokens(client, tokens)
    assert_error(get_profile(client, newest["accessToken"]), 401, "device_revoked")


def test_sign_out_revokes_the_refresh_token(client, tokens):
    sign_out(client, tokens["accessToken"])
    assert_error(refresh_tokens(client, tokens), 401, "device_revoked")


def test_expired_access_token_can_sign_out(client, tokens, clock):
    clock.advance(timedelta(days=30))
    sign_out(client, tokens["accessToken"])
    assert_error(refresh_tokens(client, tokens), 401, "device_revoked")


def test_sign_out_requires_an_access_tokens_signature(client, tokens):
    assert_error(sign_out(client, tokens["refreshToken"]), 401, "token_invalid")

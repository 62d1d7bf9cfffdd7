from dataclasses import replace
from datetime import timedelta

import pytest

from mudarraj.auth import codes
from tests.support.assertions import assert_error

EMAIL = "layla@university.example"


def build_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06d}"


def test_code_signs_in_a_new_student(request_code, verify_code):
    user = verify_code(request_code()).json()["user"]
    assert (user["email"], user["role"], user["displayName"]) == (EMAIL, "student", None)


def test_address_is_trimmed_and_case_insensitive(factory, request_code, verify_code):
    existing = factory.create_user(email=EMAIL)
    response = verify_code(request_code(" Layla@University.Example "), EMAIL.upper())
    assert response.json()["user"]["id"] == existing.id


@pytest.mark.parametrize("typed_code", ["048213", "٠٤٨٢١٣", "۰۴۸۲۱۳"])
def test_code_is_accepted_in_any_digits(request_code, verify_code, monkeypatch, typed_code):
    monkeypatch.setattr(codes.secrets, "randbelow", lambda _limit: 48213)
    request_code()
    assert verify_code(typed_code).status_code == 200


def test_known_and_unknown_addresses_receive_the_same_response(client, student):
    known = client.post("/auth/code", json={"email": student.email})
    unknown = client.post("/auth/code", json={"email": EMAIL})
    assert (known.status_code, known.content) == (unknown.status_code, unknown.content)


def test_wrong_code_is_refused(request_code, verify_code):
    assert_error(verify_code(build_wrong_code(request_code())), 400, "code_invalid")


def test_code_expires_after_10_minutes(request_code, verify_code, clock):
    code = request_code()
    clock.advance(timedelta(minutes=10))
    assert_error(verify_code(code), 400, "code_expired")


def test_code_cannot_be_reused(request_code, verify_code):
    code = request_code()
    verify_code(code)
    assert_error(verify_code(code), 400, "code_invalid")


def test_new_code_replaces_the_previous_one(request_code, verify_code, clock):
    previous_code = request_code()
    clock.advance(timedelta(seconds=30))
    request_code()
    assert_error(verify_code(previous_code), 400, "code_invalid")


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 400)])
def test_code_allows_five_attempts(request_code, verify_code, failure_count, expected_status):
    code = request_code()
    for _ in range(failure_count):
        verify_code(build_wrong_code(code))
    assert verify_code(code).status_code == expected_status


def test_second_code_within_30_seconds_is_refused(client, request_code, clock):
    request_code()
    clock.advance(timedelta(seconds=29))
    assert_error(client.post("/auth/code", json={"email": EMAIL}), 429, "code_too_soon")


def test_sixth_code_within_an_hour_is_refused(client, request_code, clock):
    for _ in range(5):
        request_code()
        clock.advance(timedelta(minutes=11))
    assert_error(client.post("/auth/code", json={"email": EMAIL}), 429, "code_rate_limited")


def test_client_address_has_its_own_limit(client, context, request_code):
    settings = context.settings.model_copy(update={"max_codes_per_client_address": 1})
    client.app.state.context = replace(context, settings=settings)
    request_code("first@university.example")
    assert_error(client.post("/auth/code", json={"email": EMAIL}), 429, "code_rate_limited")


def test_address_with_a_header_break_is_refused(client):
    response = client.post("/auth/code", json={"email": f"{EMAIL}\r\nBcc: a@university.example"})
    assert_error(response, 422, "invalid_input")

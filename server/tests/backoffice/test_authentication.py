from datetime import timedelta

import pytest
from starlette.routing import Route

from mudarraj.backoffice.models import AdministratorSession
from mudarraj.core.errors import UnavailableError
from tests.support.backoffice import (
    ADMINISTRATOR_EMAIL,
    AdminBrowser,
    create_administrator,
    read_text,
)
from tests.support.payments import list_rows

UNKNOWN_EMAIL = "nobody@university.example"


def is_signed_in(browser):
    return browser.get("/", follow_redirects=False).status_code == 200


def test_mailed_code_signs_an_administrator_in(browser):
    browser.sign_in(ADMINISTRATOR_EMAIL.upper())

    assert is_signed_in(browser)


def test_code_is_accepted_in_arabic_digits(browser):
    browser.request_code(ADMINISTRATOR_EMAIL)
    code = browser.read_code().translate(str.maketrans("0123456789", "٠١٢٣٤٥٦٧٨٩"))

    browser.post("/login", data={"email": ADMINISTRATOR_EMAIL, "code": code})

    assert is_signed_in(browser)


def test_unknown_address_gets_no_mail(browser, mailer):
    browser.request_code(UNKNOWN_EMAIL)

    assert mailer.messages == []


def test_unknown_address_gets_the_same_responses_as_an_administrator(browser):
    def collect_responses(email):
        responses = [
            browser.request_code(email),
            browser.request_code(email),
            browser.post("/login", data={"email": email, "code": "wrong"}),
        ]
        return [(item.status_code, item.text.replace(email, "")) for item in responses]

    assert collect_responses(UNKNOWN_EMAIL) == collect_responses(ADMINISTRATOR_EMAIL)


def test_smtp_failure_does_not_identify_an_administrator(browser, mailer):
    async def refuse_mail(_mail):
        raise UnavailableError("mail_unavailable", "the SMTP server is down")

    mailer.send = refuse_mail

    assert browser.request_code(ADMINISTRATOR_EMAIL).status_code == 200


def test_app_code_does_not_open_the_back_office(browser, client):
    client.post("/auth/code", json={"email": ADMINISTRATOR_EMAIL}).raise_for_status()

    browser.post("/login", data={"email": ADMINISTRATOR_EMAIL, "code": browser.read_code()})

    assert not is_signed_in(browser)


def test_session_cookie_is_secure_and_limited_to_the_back_office(browser):
    cookie = browser.sign_in(ADMINISTRATOR_EMAIL).history[0].headers["set-cookie"]

    assert {"path=/admin", "httponly", "secure", "samesite=lax"} <= set(cookie.split("; "))


def test_sign_out_revokes_a_copy_of_the_cookie(admin, client, mailer):
    other_browser = AdminBrowser(client, mailer)
    other_browser.cookies.update(admin.cookies)
    assert is_signed_in(other_browser)

    admin.post("/logout")

    assert not is_signed_in(other_browser)


def test_link_cannot_sign_out(admin):
    admin.get("/logout")

    assert is_signed_in(admin)


def test_session_ends_after_12_hours(admin, clock):
    clock.advance(timedelta(hours=12))

    assert not is_signed_in(admin)


def test_job_deletes_expired_sessions(admin, clock, context, run_due_jobs):
    clock.advance(timedelta(hours=12))

    run_due_jobs()

    assert list_rows(context, AdministratorSession) == []


def test_removed_administrator_is_signed_out(admin, context, client, mailer):
    colleague = create_administrator(context, "colleague@university.example")
    other_browser = AdminBrowser(client, mailer)
    other_browser.sign_in(colleague.email)
    assert is_signed_in(other_browser)

    admin.post(f"/administrator/remove/{colleague.id}")

    assert not is_signed_in(other_browser)


def test_administrator_cannot_remove_their_own_access(admin, context):
    response = admin.post(f"/administrator/remove/{create_administrator(context).id}")

    assert "You cannot remove your own access" in read_text(response)


def test_every_route_redirects_a_visitor_to_sign_in(browser, client):
    mount = next(route for route in client.app.routes if getattr(route, "name", "") == "admin")
    routes = [route for route in mount.routes if isinstance(route, Route)]

    public_paths = {
        route.path
        for route in routes
        for method in route.methods
        if not browser.request(
            method,
            route.path_format.format(identity="user", pk="1", name="user_id"),
            follow_redirects=False,
        )
        .headers.get("location", "")
        .endswith("/admin/login")
    }

    assert public_paths == {"/login", "/logout"}


@pytest.mark.parametrize("origin", ["https://other.example", "https://testserver:8443", "null", ""])
def test_change_from_another_origin_is_refused(admin, origin):
    response = admin.post("/logout", headers={"Origin": origin})

    assert response.status_code == 403


def test_pages_are_neither_framed_nor_cached(admin):
    headers = admin.get("/").headers

    assert "frame-ancestors 'none'" in headers["content-security-policy"]
    assert headers["cache-control"] == "no-store"

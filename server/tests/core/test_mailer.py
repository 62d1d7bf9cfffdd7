import socket
from dataclasses import replace

import pytest

from mudarraj.core.mailer import SmtpMailer
from tests.support.assertions import assert_error
from tests.support.processes import find_free_port
from tests.support.smtp import run_smtp_server

EMAIL = "layla@university.example"


@pytest.fixture
def inbox():
    with run_smtp_server() as inbox:
        yield inbox


@pytest.fixture
def request_code(client, context):
    def request_code(locale="en", **smtp_settings):
        mailer = SmtpMailer(context.settings.model_copy(update=smtp_settings))
        client.app.state.context = replace(context, mailer=mailer)
        return client.post("/auth/code", json={"email": EMAIL, "locale": locale})

    return request_code


@pytest.mark.parametrize(("locale", "expected"), [("en", "sign-in code"), ("ar", "رمز التحقق")])
def test_code_arrives_in_the_requested_language(request_code, inbox, locale, expected):
    request_code(locale, smtp_port=inbox.port)
    assert expected in inbox.messages[0].get_content()


def test_message_has_the_headers_that_spam_filters_require(request_code, inbox):
    request_code(smtp_port=inbox.port)
    assert {"From", "To", "Date", "Message-ID"} <= set(inbox.messages[0].keys())


def test_server_without_starttls_is_refused(request_code, inbox):
    response = request_code(smtp_port=inbox.port, smtp_security="starttls")
    assert_error(response, 503, "mail_unavailable")


def test_unreachable_server_gives_a_clear_error(request_code):
    assert_error(request_code(smtp_port=find_free_port()), 503, "mail_unavailable")


def test_server_that_never_answers_times_out(request_code, monkeypatch):
    monkeypatch.setattr("mudarraj.core.mailer.SMTP_TIMEOUT_SEC", 0.01)

    with socket.create_server(("127.0.0.1", 0)) as listener:
        response = request_code(smtp_port=listener.getsockname()[1])

    assert_error(response, 503, "mail_unavailable")


def test_failed_delivery_does_not_delay_the_next_code(request_code, inbox):
    request_code(smtp_port=find_free_port())
    assert request_code(smtp_port=inbox.port).status_code == 204

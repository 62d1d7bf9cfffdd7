import re
import socket

import pytest

from mudarraj.auth.code_store import MAX_CODES_PER_EMAIL
from tests.support.assertions import assert_error
from tests.support.smtp import run_smtp_server

pytestmark = [
    pytest.mark.parametrize("template_storage", ["sqlite"], indirect=True),
    pytest.mark.usefixtures("server"),
]

EMAIL = "layla@university.example"


def request_code(client):
    return client.post("/auth/code", json={"email": EMAIL})


def test_sign_in_resumes_after_more_failures_than_the_rate_limit(client, settings):
    for _ in range(MAX_CODES_PER_EMAIL + 1):
        assert_error(request_code(client), 503, "mail_unavailable")

    with run_smtp_server(settings.smtp_port) as inbox:
        request_code(client).raise_for_status()

    code = re.search(r"\d{6}", inbox.messages[0].get_content())[0]
    assert client.post("/auth/verify", json={"email": EMAIL, "code": code}).status_code == 200


def test_smtp_server_that_never_answers_times_out(client, settings):
    with socket.create_server(("127.0.0.1", settings.smtp_port)):
        assert_error(request_code(client), 503, "mail_unavailable")

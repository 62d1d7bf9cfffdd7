import re

import pytest

EMAIL = "layla@university.example"


@pytest.fixture
def request_code(client, mailer):
    def request_code(email=EMAIL):
        client.post("/auth/code", json={"email": email}).raise_for_status()
        return re.search(r"\d{6}", mailer.messages[-1].body).group()

    return request_code


@pytest.fixture
def verify_code(client):
    return lambda code, email=EMAIL: client.post(
        "/auth/verify", json={"email": email, "code": code}
    )

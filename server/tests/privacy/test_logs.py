import json
import re
from datetime import UTC, datetime

import httpx2
import pytest

from dev.clock import AdjustableClock
from tests.support.messaging import ask_question, post_reply, upload_image
from tests.support.processes import run_server
from tests.support.smtp import run_smtp_server
from tests.support.therapy import hold_slot

EMAIL = "zubaida@university.example"
MESSAGE = "a private message"
SEARCH_TEXT = "insomnia"


@pytest.fixture
def clock():
    """The production entry uses the system clock."""
    return AdjustableClock(datetime.now(UTC))


def sign_in(client, inbox):
    """Return the code and the tokens."""
    client.post("/auth/code", json={"email": EMAIL}).raise_for_status()
    code = re.search(r"\d{6}", inbox.messages[-1].get_content()).group()
    tokens = client.post("/auth/verify", json={"email": EMAIL, "code": code}).json()
    client.post("/auth/refresh", json={"refreshToken": tokens["refreshToken"]}).raise_for_status()
    client.headers["Authorization"] = f"Bearer {tokens['accessToken']}"
    return [f'"{code}"', tokens["accessToken"], tokens["refreshToken"]]


def use_course(client, course, lecture):
    """Return the tokens of the signed URLs."""
    client.get("/courses", params={"query": SEARCH_TEXT}).raise_for_status()
    media_url = client.get(f"/lectures/{lecture.id}/media").json()["url"]
    question = ask_question(client, course, MESSAGE, uploadId=upload_image(client).json()["id"])
    post_reply(client, question, f"{MESSAGE}\x00")
    for url in (media_url, f"{media_url}/unknown/path", question["imageUrl"]):
        client.get(url)
    return [media_url.split("/")[-2], question["imageUrl"].split("/")[-1]]


def use_therapy(client, therapist, slot):
    hold = hold_slot(client, slot).raise_for_status().json()
    paths = ["/therapy", f"/therapists/{therapist.id}/slots", f"/bookings/{hold['id']}"]
    for path in [*paths, "/me/deletion/blocking-bookings"]:
        client.get(path).raise_for_status()
    client.get("/bookings/unknown")


def test_production_log_has_no_private_value(settings, factory, therapist, slot, tmp_path):
    course = factory.create_course()
    lecture = factory.create_lecture(course)
    log_path = tmp_path / "server.log"
    with (
        log_path.open("w") as log_file,
        run_smtp_server() as inbox,
        run_server(settings, stderr=log_file, smtp_port=inbox.port) as server,
        httpx2.Client(base_url=server.url, timeout=60) as client,
    ):
        tokens = sign_in(client, inbox) + use_course(client, course, lecture)
        use_therapy(client, therapist, slot)
        client.get("/me/export").raise_for_status()
        client.delete("/me").raise_for_status()

    log = log_path.read_text()
    routes = {json.loads(line).get("route") for line in log.splitlines()}
    private_values = [EMAIL, *tokens, MESSAGE, SEARCH_TEXT, "therap", "slot", "booking"]
    assert {"/auth/verify", "/questions", "/question-images/{token}"} <= routes
    assert [value for value in private_values if value in log] == []

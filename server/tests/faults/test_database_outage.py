import json
from contextlib import contextmanager

import pytest
from sqlalchemy import make_url
from websockets import ConnectionClosed
from websockets.sync.client import connect

from mudarraj.notifications.hub import CloseCode
from mudarraj.notifications.messages import build_booking_change_message
from mudarraj.notifications.sending import create_notifications
from tests.faults.tcp_relay import run_relay
from tests.support.assertions import assert_error
from tests.support.processes import run_server, wait_until

on_sqlite = pytest.mark.parametrize("template_storage", ["sqlite"], indirect=True)
on_postgresql = pytest.mark.parametrize("template_storage", ["postgresql"], indirect=True)

MESSAGE_TIMEOUT_SEC = 60


@pytest.fixture
def log_path(tmp_path):
    return tmp_path / "relayed-server.log"


@pytest.fixture
def relay(settings, log_path):
    """A server that reaches its database through the relay. The test connects directly."""
    url = make_url(settings.database_url)
    with run_relay((url.host, url.port or 5432)) as relay, log_path.open("w") as log_file:
        relayed_url = url.set(host="127.0.0.1", port=relay.port).render_as_string(False)
        with run_server(settings, log_file, port=settings.port, database_url=relayed_url):
            yield relay


@contextmanager
def open_socket(settings, user):
    with connect(f"ws://127.0.0.1:{settings.port}/notifications/socket") as socket:
        socket.send(json.dumps({"accessToken": user.access_token}))
        yield socket


def send_requests(client, student):
    """Readiness, a read, a write and a write through the group commit."""
    return [
        client.get("/ready"),
        student.get("/me"),
        student.patch("/me", json={"displayName": "Layla"}),
        student.put("/progress", json={"items": []}),
    ]


@on_postgresql
def test_requests_during_a_restart_are_refused_as_unavailable(relay, client, student):
    send_requests(client, student)

    with relay.simulate_outage():
        responses = send_requests(client, student)

    for response in responses:
        assert_error(response, 503, "service_unavailable")


@on_postgresql
def test_first_requests_after_a_restart_succeed(relay, client, student):
    send_requests(client, student)

    with relay.simulate_outage():
        assert client.get("/health").is_success

    assert [response.status_code for response in send_requests(client, student)] == [200] * 4


@on_postgresql
def test_job_and_poller_deliver_a_notification_after_a_restart(
    relay, settings, context, student, log_path
):
    def has_logged_failures():
        log = log_path.read_text()
        return "polling for notifications failed" in log and "publish_notifications" in log

    with open_socket(settings, student) as socket:
        assert json.loads(socket.recv(MESSAGE_TIMEOUT_SEC))["type"] == "ready"

        with relay.simulate_outage():
            message = build_booking_change_message("/bookings")
            context.database.write(create_notifications, [student.id], message, context.clock.now())
            wait_until(has_logged_failures)

        assert json.loads(socket.recv(MESSAGE_TIMEOUT_SEC))["notification"]["link"] == "/bookings"


@on_postgresql
def test_socket_opened_during_a_restart_is_told_to_try_again(relay, settings, student):
    with (
        relay.simulate_outage(),
        open_socket(settings, student) as socket,
        pytest.raises(ConnectionClosed) as error,
    ):
        socket.recv(MESSAGE_TIMEOUT_SEC)

    assert error.value.rcvd.code == CloseCode.TRY_AGAIN_LATER


@on_sqlite
def test_write_is_unavailable_only_while_another_process_holds_the_lock(server, context, student):
    def rename_student():
        return student.patch("/me", json={"displayName": "Layla"})

    with context.database.write_engine.begin():
        assert_error(rename_student(), 503, "service_unavailable")

    assert rename_student().status_code == 200

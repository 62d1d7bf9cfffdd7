import json
from datetime import UTC, datetime, timedelta

import httpx2
import pytest
from fastapi import WebSocketDisconnect
from sqlalchemy import delete
from sqlalchemy.orm import Session
from websockets.sync.client import connect

from mudarraj.core.database import is_postgresql
from mudarraj.notifications import hub, websocket
from mudarraj.notifications.messages import build_booking_change_message
from mudarraj.notifications.models import Notification
from mudarraj.notifications.sending import create_notifications
from tests.support.messaging import ask_question, open_socket
from tests.support.processes import run_server


def receive_link(socket):
    return socket.receive_json()["notification"]["link"]


def receive_close_code(socket):
    with pytest.raises(WebSocketDisconnect) as error:
        socket.receive_json()
    return error.value.code


def send_first_message(client, text):
    with client.websocket_connect("/notifications/socket") as socket:
        socket.send_text(text)
        return receive_close_code(socket)


def test_socket_receives_only_its_users_notifications(
    client, factory, student, send_notification, deliver_notifications
):
    classmate = factory.create_user()
    with open_socket(client, student) as socket, open_socket(client, classmate):
        send_notification(classmate, link="/theirs")
        deliver_notifications()
        send_notification(student, link="/mine")
        deliver_notifications()
        assert receive_link(socket) == "/mine"


def test_socket_receives_a_notification_once(
    client, student, send_notification, deliver_notifications
):
    with open_socket(client, student) as socket:
        for link in ["/first", "/second"]:
            send_notification(student, link=link)
            deliver_notifications()
            deliver_notifications()
        assert [receive_link(socket), receive_link(socket)] == ["/first", "/second"]


def test_each_device_of_a_user_receives_it(
    client, factory, student, send_notification, deliver_notifications
):
    tablet = factory.create_device(student)
    with open_socket(client, student) as first, open_socket(client, tablet) as second:
        send_notification(student)
        deliver_notifications()
        assert receive_link(first) == receive_link(second) == "/bookings"


def test_row_that_commits_after_a_newer_one_is_delivered(
    client, context, clock, student, send_notification, deliver_notifications
):
    created_at = clock.now()
    with open_socket(client, student) as socket, Session(context.database.write_engine) as late:

        def insert_late_row():
            message = build_booking_change_message("/late")
            create_notifications(late, [student.id], message, created_at)

        # SQLite has one writer, so there only the row's time can be out of order.
        has_concurrent_writers = is_postgresql(late)
        if has_concurrent_writers:
            insert_late_row()
        clock.advance(timedelta(minutes=5))
        send_notification(student, link="/early")
        deliver_notifications()
        if not has_concurrent_writers:
            insert_late_row()
        late.commit()
        deliver_notifications()
        assert [receive_link(socket), receive_link(socket)] == ["/early", "/late"]


def test_delivery_continues_after_the_newest_row_is_deleted(
    client, context, student, send_notification, deliver_notifications
):
    with open_socket(client, student) as socket:
        send_notification(student, link="/first")
        deliver_notifications()
        context.database.write(lambda session: session.execute(delete(Notification)))
        send_notification(student, link="/second")
        deliver_notifications()
        assert [receive_link(socket), receive_link(socket)] == ["/first", "/second"]


def test_revoked_devices_socket_closes(client, factory, student, deliver_notifications):
    with open_socket(client, student) as socket:
        factory.create_device(student).delete(f"/me/devices/{student.device_id}")
        deliver_notifications()
        assert receive_close_code(socket) == 4401


def test_revoked_device_cannot_connect(client, student):
    student.delete(f"/me/devices/{student.device_id}")
    assert send_first_message(client, json.dumps({"accessToken": student.access_token})) == 4401


def test_expired_token_cannot_connect(client, clock, student):
    text = json.dumps({"accessToken": student.access_token})
    clock.advance(timedelta(minutes=15))
    assert send_first_message(client, text) == 4401


@pytest.mark.parametrize("text", ["", "token", "{}", '{"accessToken": 1}'])
def test_malformed_first_message_closes_the_socket(client, text):
    assert send_first_message(client, text) == 1008


def test_socket_without_a_first_message_times_out(monkeypatch, client):
    monkeypatch.setattr(websocket, "AUTHENTICATION_TIMEOUT_SEC", 0)
    with client.websocket_connect("/notifications/socket") as socket:
        assert receive_close_code(socket) == 1008


def test_second_socket_of_a_device_replaces_the_first(
    client, student, send_notification, deliver_notifications
):
    with open_socket(client, student) as first, open_socket(client, student) as second:
        assert receive_close_code(first) == 4409
        send_notification(student)
        deliver_notifications()
        assert receive_link(second) == "/bookings"


def test_socket_with_a_full_queue_closes(
    monkeypatch, client, student, send_notification, deliver_notifications
):
    monkeypatch.setattr(hub, "MAX_QUEUED_COUNT", 0)
    with open_socket(client, student) as socket:
        send_notification(student)
        deliver_notifications()
        receive_link(socket)
        assert receive_close_code(socket) == 1013


def test_reply_through_one_process_reaches_a_socket_on_another(settings, factory, clock):
    course = factory.create_course()
    author, staff = factory.create_enrolled_student(course), factory.create_staff(course)
    question = ask_question(author, course)
    # The child processes use the system clock, by which the tokens must not have expired.
    clock.advance(max(datetime.now(UTC) - clock.now(), timedelta()))

    with (
        run_server(settings) as first,
        run_server(settings) as second,
        connect(f"{second.url.replace('http', 'ws')}/notifications/socket", proxy=None) as socket,
    ):
        socket.send(json.dumps({"accessToken": author.access_token}))
        assert json.loads(socket.recv(timeout=60))["type"] == "ready"
        url = f"{first.url}/questions/{question['id']}/replies"
        httpx2.post(url, json={"body": "Pressure."}, headers=staff.headers, timeout=60)

        assert json.loads(socket.recv(timeout=60))["notification"]["body"] == "Pressure."

from datetime import timedelta

import pytest
from sqlalchemy import select

from dev.push_gateway import PushMessage
from mudarraj.notifications.messages import (
    Text,
    build_booking_change_message,
    build_booking_reminder_message,
    build_excerpt,
    build_new_lecture_message,
)
from mudarraj.notifications.models import PushRegistration
from mudarraj.notifications.sending import create_notifications
from tests.support.messaging import list_alerts, list_notifications


def count_unread(user):
    return user.get("/notifications/unread").json()["count"]


def set_muted(user, kind, is_muted):
    return user.put(f"/notifications/preferences/{kind}", json={"isMuted": is_muted})


def list_registered_devices(context):
    query = select(PushRegistration.device_id)
    return context.database.read(lambda session: session.scalars(query).all())


def test_text_is_in_each_recipients_language(factory, send_notification):
    users = [factory.create_user(locale="ar"), factory.create_user(locale="en")]
    lecture_title = Text(ar="القلب", en="The heart")
    send_notification(
        *users, message=build_new_lecture_message("c", Text("م", "C"), "l", lecture_title)
    )
    assert [list_notifications(user)[0]["body"] for user in users] == ["القلب", "The heart"]


def test_empty_title_falls_back_to_the_other_language(student, send_notification):
    title = Text(ar="القلب", en="")
    send_notification(student, message=build_new_lecture_message("c", title, "l", title))
    [item] = list_notifications(student)
    assert (item["title"], item["body"]) == ("New lecture in \u2068القلب\u2069", "القلب")


def test_long_excerpt_is_shortened():
    assert build_excerpt("a" * 2000).en == "a" * 139 + "…"


def test_reminder_with_the_same_key_is_stored_once(student, send_notification):
    for _ in range(2):
        send_notification(student, message=build_booking_reminder_message("/bookings", "booking-1"))
    assert count_unread(student) == 1


def test_pages_are_newest_first(clock, student, send_notification):
    links = [f"/{index}" for index in range(32)]
    for link in links:
        clock.advance(timedelta(seconds=1))
        send_notification(student, link=link)
    first = student.get("/notifications").json()
    second = list_notifications(student, f"/notifications?cursor={first['nextCursor']}")
    assert [item["link"] for item in first["items"] + second] == links[::-1]


def test_marking_one_read_leaves_the_others(student, send_notification):
    send_notification(student)
    send_notification(student)
    body = {"id": list_notifications(student)[0]["id"]}
    assert student.post("/notifications/read", json=body).json() == {"count": 1}


def test_marking_all_read_affects_only_the_caller(factory, student, send_notification):
    classmate = factory.create_user()
    send_notification(student, classmate)
    student.post("/notifications/read", json={})
    assert (count_unread(student), count_unread(classmate)) == (0, 1)


def test_read_notification_raises_no_alert(student, send_notification):
    send_notification(student)
    student.post("/notifications/read", json={})
    assert list_alerts(student) == []


def test_new_device_gets_no_alert_from_before_its_sign_in(
    factory, clock, student, send_notification
):
    send_notification(student)
    clock.advance(timedelta(seconds=1))
    assert (len(list_alerts(student)), list_alerts(factory.create_device(student))) == (1, [])


def test_muted_kind_is_listed_without_an_alert(
    context, student, send_notification, deliver_notifications
):
    set_muted(student, "booking_change", True)
    send_notification(student)
    deliver_notifications()
    assert (count_unread(student), list_alerts(student)) == (1, [])
    assert context.push_gateway.messages == []


def test_muting_one_kind_keeps_other_alerts(student, send_notification):
    set_muted(student, "reply", True)
    send_notification(student)
    assert len(list_alerts(student)) == 1


def test_muting_affects_no_other_recipient(factory, student, send_notification):
    classmate = factory.create_user()
    set_muted(student, "booking_change", True)
    send_notification(student, classmate)
    assert (len(list_alerts(student)), len(list_alerts(classmate))) == (0, 1)


def test_kind_can_be_unmuted(student):
    for kind in ["reply", "new_lecture"]:
        set_muted(student, kind, True)
    assert set_muted(student, "reply", False).json() == {"mutedKinds": ["new_lecture"]}


def test_gateway_receives_each_alert_once(
    context, student, send_notification, deliver_notifications
):
    send_notification(student)
    deliver_notifications()
    deliver_notifications()
    expected_message = PushMessage(student.id, "Appointment update", "The details are in Mudarraj.")
    assert context.push_gateway.messages == [expected_message]


def test_rolled_back_transaction_sends_nothing(context, clock, student, deliver_notifications):
    def notify_then_fail(session):
        create_notifications(session, [student.id], build_booking_change_message("/"), clock.now())
        raise RuntimeError

    with pytest.raises(RuntimeError):
        context.database.write(notify_then_fail)
    deliver_notifications()
    assert context.push_gateway.messages == []


def test_gateway_failure_loses_no_alert(
    monkeypatch, context, student, send_notification, deliver_notifications
):
    async def fail_to_send(*_arguments):
        raise ConnectionError

    monkeypatch.setattr(context.push_gateway, "send", fail_to_send)
    send_notification(student)
    deliver_notifications()
    assert len(list_alerts(student)) == 1


def test_push_token_reaches_the_gateway(context, student):
    student.put("/me/push-token", json={"token": "token-1"})
    assert context.push_gateway.tokens == ["token-1"]


def test_push_token_moves_to_the_newest_sign_in(context, factory, student):
    next_user = factory.create_user()
    for user in [student, next_user]:
        user.put("/me/push-token", json={"token": "token-1"})
    assert list_registered_devices(context) == [next_user.device_id]


def test_revoking_a_device_removes_its_push_token(context, student):
    student.put("/me/push-token", json={"token": "token-1"})
    student.delete(f"/me/devices/{student.device_id}")
    assert list_registered_devices(context) == []


def test_notification_is_deleted_after_90_days(clock, student, send_notification, run_due_jobs):
    send_notification(student)
    clock.advance(timedelta(days=90, seconds=1))
    run_due_jobs()
    assert list_notifications(student) == []

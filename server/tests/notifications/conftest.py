import pytest

from mudarraj.notifications.jobs import publish_notifications
from mudarraj.notifications.messages import build_booking_change_message
from mudarraj.notifications.sending import create_notifications


@pytest.fixture
def send_notification(context, clock):
    def send_notification(*users, message=None, link="/bookings"):
        message = message or build_booking_change_message(link)
        user_ids = [user.id for user in users]
        context.database.write(create_notifications, user_ids, message, clock.now())

    return send_notification


@pytest.fixture
def deliver_notifications(client, context):
    """Run the publishing job and one poll, instead of waiting for their intervals."""

    def deliver_notifications():
        client.portal.call(publish_notifications, context)
        client.portal.call(client.app.state.notification_hub.poll_database)

    return deliver_notifications

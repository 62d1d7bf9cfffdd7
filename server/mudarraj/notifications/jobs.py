import asyncio
import logging
from datetime import timedelta

from mudarraj.core.context import Context, Job
from mudarraj.core.push_gateway import PushGateway
from mudarraj.notifications import outbox, service
from mudarraj.notifications.schemas import NotificationItem

logger = logging.getLogger(__name__)

SEND_TIMEOUT_SEC = 5


async def send_alert(gateway: PushGateway, user_id: str, item: NotificationItem) -> None:
    try:
        await asyncio.wait_for(gateway.send(user_id, item.title, item.body), SEND_TIMEOUT_SEC)
    except Exception:
        # The row is stored, so the socket or the next poll still delivers it.
        logger.exception("the push gateway failed to send notification %s", item.id)


async def publish_notifications(context: Context) -> None:
    if not await context.database.run_read(outbox.has_unpublished_rows):
        return
    batch_number = await context.database.run_write(outbox.publish_batch)
    if gateway := context.push_gateway:
        alerts = await context.database.run_read(outbox.list_batch_alerts, batch_number)
        await asyncio.gather(*(send_alert(gateway, user_id, item) for user_id, item in alerts))


async def delete_old_notifications(context: Context) -> None:
    await context.database.run_write(service.delete_old_notifications, context.clock.now())


JOBS = [
    Job(publish_notifications, timedelta(seconds=1)),
    Job(delete_old_notifications, timedelta(hours=6)),
]

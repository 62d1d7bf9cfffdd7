import asyncio
import logging
from collections import defaultdict
from collections.abc import Collection, Iterator
from contextlib import contextmanager
from dataclasses import dataclass, field
from enum import IntEnum

from sqlalchemy.orm import Session

from mudarraj.accounts.actor import Actor
from mudarraj.auth.devices import load_actors
from mudarraj.core.database import Database
from mudarraj.notifications import outbox
from mudarraj.notifications.models import Notification
from mudarraj.notifications.schemas import NotificationItem
from mudarraj.notifications.service import build_item

logger = logging.getLogger(__name__)

POLL_INTERVAL_SEC = 1
MAX_QUEUED_COUNT = 200


class CloseCode(IntEnum):
    INVALID_MESSAGE = 1008
    TRY_AGAIN_LATER = 1013
    UNAUTHORIZED = 4401
    REPLACED = 4409


@dataclass(eq=False)
class Subscription:
    device_id: str
    batch_number: int
    """The last batch that was queued for the device."""
    queue: asyncio.Queue[NotificationItem | CloseCode] = field(default_factory=asyncio.Queue)


@dataclass(frozen=True)
class PollResult:
    actors_by_device: dict[str, Actor]
    batch_number: int
    rows_by_user: defaultdict[str, list[Notification]]


def read_changes(session: Session, device_ids: Collection[str], after_batch: int) -> PollResult:
    result = PollResult(
        load_actors(session, device_ids), outbox.get_batch_number(session), defaultdict(list)
    )
    if result.batch_number > after_batch:
        user_ids = {actor.user_id for actor in result.actors_by_device.values()}
        for row in outbox.list_published_rows(session, user_ids, after_batch, result.batch_number):
            result.rows_by_user[row.user_id].append(row)
    return result


class NotificationHub:
    """Feeds this process's sockets from the database, with at most three queries a poll."""

    def __init__(self, database: Database) -> None:
        self._database = database
        self._subscriptions: dict[str, Subscription] = {}

    @contextmanager
    def subscribe(self, device_id: str, batch_number: int) -> Iterator[Subscription]:
        if previous := self._subscriptions.get(device_id):
            self._close_subscription(previous, CloseCode.REPLACED)
        subscription = self._subscriptions[device_id] = Subscription(device_id, batch_number)
        try:
            yield subscription
        finally:
            self._remove_subscription(subscription)

    async def run_polling(self) -> None:
        while True:
            await asyncio.sleep(POLL_INTERVAL_SEC)
            try:
                await self.poll_database()
            except Exception:
                # Subscriptions keep their batch numbers, so the next poll reads the same rows.
                logger.exception("polling for notifications failed")

    async def poll_database(self) -> None:
        subscriptions = list(self._subscriptions.values())
        if not subscriptions:
            return
        result = await self._database.run_read(
            read_changes,
            [subscription.device_id for subscription in subscriptions],
            min(subscription.batch_number for subscription in subscriptions),
        )
        for subscription in subscriptions:
            self._queue_notifications(subscription, result)

    def _queue_notifications(self, subscription: Subscription, result: PollResult) -> None:
        actor = result.actors_by_device.get(subscription.device_id)
        if actor is None:
            self._close_subscription(subscription, CloseCode.UNAUTHORIZED)
            return
        for row in result.rows_by_user.get(actor.user_id, ()):
            if (row.batch_number or 0) > subscription.batch_number:
                subscription.queue.put_nowait(build_item(row, actor.locale))
        subscription.batch_number = max(subscription.batch_number, result.batch_number)
        if subscription.queue.qsize() > MAX_QUEUED_COUNT:
            self._close_subscription(subscription, CloseCode.TRY_AGAIN_LATER)

    def _close_subscription(self, subscription: Subscription, code: CloseCode) -> None:
        subscription.queue.put_nowait(code)
        self._remove_subscription(subscription)

    def _remove_subscription(self, subscription: Subscription) -> None:
        if self._subscriptions.get(subscription.device_id) is subscription:
            del self._subscriptions[subscription.device_id]

"""Orders notifications by commit, which neither their ids nor their times do on PostgreSQL.

A row is inserted without a batch number and receives one after its commit. Batches commit in
the order of their numbers, so a reader that remembers the last number misses no row.
"""

from collections.abc import Collection

from sqlalchemy import exists, select, update
from sqlalchemy.orm import Session

from mudarraj.accounts.models import User
from mudarraj.core.database import build_insert
from mudarraj.notifications.models import Notification, NotificationBatchCounter
from mudarraj.notifications.schemas import NotificationItem
from mudarraj.notifications.service import build_item

MAX_BATCH_SIZE = 2000

IS_UNPUBLISHED = Notification.batch_number.is_(None)
SELECT_HAS_UNPUBLISHED = select(exists().where(IS_UNPUBLISHED))
SELECT_BATCH_NUMBER = select(NotificationBatchCounter.value)


def has_unpublished_rows(session: Session) -> bool:
    return bool(session.scalar(SELECT_HAS_UNPUBLISHED))


def get_batch_number(session: Session) -> int:
    return session.scalar(SELECT_BATCH_NUMBER) or 0


def publish_batch(session: Session) -> int:
    """Give the next batch number to the unpublished rows, and return it."""
    batch_number = session.scalars(
        build_insert(session, NotificationBatchCounter)
        .values(id=1, value=1)
        .on_conflict_do_update(
            index_elements=["id"], set_={"value": NotificationBatchCounter.value + 1}
        )
        .returning(NotificationBatchCounter.value)
    ).one()
    unpublished_ids = (
        select(Notification.id)
        .where(IS_UNPUBLISHED)
        .limit(MAX_BATCH_SIZE)
        # Waiting for a row that is being marked read could deadlock. The next batch takes it.
        .with_for_update(skip_locked=True)
    )
    session.execute(
        update(Notification)
        .where(Notification.id.in_(unpublished_ids))
        .values(batch_number=batch_number)
        .execution_options(synchronize_session=False)
    )
    return batch_number


def list_batch_alerts(session: Session, batch_number: int) -> list[tuple[str, NotificationItem]]:
    """Return (user id, item) for each alert in the batch."""
    rows = session.execute(
        select(Notification, User.locale)
        .join(User, User.id == Notification.user_id)
        .where(Notification.batch_number == batch_number, ~Notification.is_silent)
    )
    return [(row.user_id, build_item(row, locale)) for row, locale in rows]


def list_published_rows(
    session: Session, user_ids: Collection[str], after_batch: int, last_batch: int
) -> list[Notification]:
    # Filtering by user in SQL makes the planner scan each user's history instead of the batches.
    rows = session.scalars(
        select(Notification)
        .where(Notification.batch_number > after_batch, Notification.batch_number <= last_batch)
        .order_by(Notification.batch_number, Notification.created_at)
    )
    return [row for row in rows if row.user_id in user_ids]

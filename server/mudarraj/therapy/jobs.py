from datetime import timedelta

from mudarraj.core.context import Context, Job
from mudarraj.core.logs import log_and_continue
from mudarraj.therapy.alerts import create_reminders
from mudarraj.therapy.bookings import close_due_bookings
from mudarraj.therapy.slot_generation import (
    delete_past_slots,
    generate_slots,
    list_due_therapist_ids,
)


async def close_bookings(context: Context) -> None:
    await context.database.run_write(close_due_bookings, context.clock.now())


async def send_reminders(context: Context) -> None:
    await context.database.run_write(create_reminders, context.clock.now())


async def refresh_slots(context: Context) -> None:
    now = context.clock.now()
    await context.database.run_write(delete_past_slots, now)
    # One transaction a therapist, so that other writes do not wait for the whole run.
    for therapist_id in await context.database.run_read(list_due_therapist_ids, now):
        with log_and_continue("generating slots"):
            await context.database.run_write(generate_slots, therapist_id, context.clock.now())


JOBS = [
    Job(close_bookings, timedelta(minutes=1)),
    Job(send_reminders, timedelta(minutes=1)),
    Job(refresh_slots, timedelta(hours=6)),
]

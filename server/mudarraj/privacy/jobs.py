from datetime import timedelta

from mudarraj.core.context import Context, Job
from mudarraj.core.logs import log_and_continue
from mudarraj.privacy.erasure import erase_user_if_due, list_due_user_ids
from mudarraj.questions.jobs import delete_unused_uploads


async def erase_due_users(context: Context) -> None:
    now = context.clock.now()
    user_ids = await context.database.run_read(list_due_user_ids, now)
    # One transaction per user, so that requests can write in between.
    for user_id in user_ids:
        with log_and_continue("erasing a user"):
            await context.database.run_write(erase_user_if_due, user_id, now)
    if user_ids:
        await delete_unused_uploads(context)


JOBS = [Job(erase_due_users, timedelta(hours=1))]

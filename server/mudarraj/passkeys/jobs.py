from datetime import timedelta

from mudarraj.core.context import Context, Job
from mudarraj.passkeys.challenges import delete_expired_challenges


async def delete_used_challenges(context: Context) -> None:
    await context.database.run_write(delete_expired_challenges, context.clock.now())


JOBS = [Job(delete_used_challenges, timedelta(hours=1))]

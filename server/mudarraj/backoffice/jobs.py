from datetime import timedelta

from mudarraj.backoffice.administrators import delete_expired_sessions
from mudarraj.core.context import Context, Job


async def delete_expired_admin_sessions(context: Context) -> None:
    await context.database.run_write(delete_expired_sessions, context.clock.now())


JOBS = [Job(delete_expired_admin_sessions, timedelta(days=1))]

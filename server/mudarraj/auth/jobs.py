from datetime import timedelta

from mudarraj.auth.code_store import delete_old_codes
from mudarraj.auth.devices import delete_expired_devices
from mudarraj.core.context import Context, Job


async def delete_expired_credentials(context: Context) -> None:
    now = context.clock.now()
    await context.database.run_write(delete_old_codes, now)
    await context.database.run_write(delete_expired_devices, now)


JOBS = [Job(delete_expired_credentials, timedelta(hours=1))]

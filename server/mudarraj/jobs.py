from collections.abc import Sequence
from datetime import UTC, datetime

from apscheduler.schedulers.asyncio import AsyncIOScheduler

from mudarraj.auth.jobs import JOBS as AUTH_JOBS
from mudarraj.backoffice.jobs import JOBS as BACKOFFICE_JOBS
from mudarraj.checkout.jobs import JOBS as CHECKOUT_JOBS
from mudarraj.core.context import Context, Job
from mudarraj.media.jobs import JOBS as MEDIA_JOBS
from mudarraj.notifications.jobs import JOBS as NOTIFICATION_JOBS
from mudarraj.passkeys.jobs import JOBS as PASSKEY_JOBS
from mudarraj.privacy.jobs import JOBS as PRIVACY_JOBS
from mudarraj.questions.jobs import JOBS as QUESTION_JOBS
from mudarraj.therapy.jobs import JOBS as THERAPY_JOBS

JOBS = [
    *AUTH_JOBS,
    *PASSKEY_JOBS,
    *MEDIA_JOBS,
    *QUESTION_JOBS,
    *THERAPY_JOBS,
    *CHECKOUT_JOBS,
    *NOTIFICATION_JOBS,
    *PRIVACY_JOBS,
    *BACKOFFICE_JOBS,
]


def create_scheduler(context: Context, jobs: Sequence[Job]) -> AsyncIOScheduler:
    # By default APScheduler skips a run that is one second late.
    scheduler = AsyncIOScheduler(timezone=UTC, job_defaults={"misfire_grace_time": None})
    for job in jobs:
        scheduler.add_job(
            job.run,
            "interval",
            args=[context],
            seconds=job.interval.total_seconds(),
            # Without a run at start, a process that restarts often would never run a daily job.
            next_run_time=datetime.now(UTC),
        )
    return scheduler


async def run_jobs(context: Context) -> None:
    """Run every job once. Each acts only on what is due by the context's clock."""
    for job in JOBS:
        await job.run(context)

import asyncio

from mudarraj.auth.devices import DeviceRevokedError
from mudarraj.core.database import Database
from mudarraj.progress.schemas import ProgressBatchResult
from mudarraj.progress.service import Submission, save_submissions

COMMIT_WINDOW_SEC = 0.02
# The access check and the read of the merged rows grow with users times lectures.
MAX_GROUP_REPORT_COUNT = 100


class GroupCommit:
    """Saves the submissions that arrive within a short window in one transaction.

    A durable commit costs far more than a row, and every viewer reports every 15 seconds. A group
    stays open until the previous one has committed, so a slow disk enlarges groups, not a queue.
    """

    def __init__(self, database: Database) -> None:
        self._database = database
        self._commit_lock = asyncio.Lock()
        self._group: list[Submission] = []
        self._report_count = 0
        self._commit: asyncio.Task[list[ProgressBatchResult | None]] | None = None

    async def submit(self, submission: Submission) -> ProgressBatchResult:
        """Return once the transaction that holds `submission` has committed."""
        if self._commit is None or self._report_count >= MAX_GROUP_REPORT_COUNT:
            self._group, self._report_count = [], 0
            self._commit = asyncio.create_task(self._commit_group(self._group))
        index = len(self._group)
        self._group.append(submission)
        self._report_count += max(len(submission.reports), 1)
        # A cancelled request must not cancel the commit that it shares with others.
        result = (await asyncio.shield(self._commit))[index]
        if result is None:
            raise DeviceRevokedError
        return result

    async def _commit_group(self, group: list[Submission]) -> list[ProgressBatchResult | None]:
        await asyncio.sleep(COMMIT_WINDOW_SEC)
        async with self._commit_lock:
            if self._group is group:
                self._commit = None
            return await self._database.run_write(save_submissions, group)

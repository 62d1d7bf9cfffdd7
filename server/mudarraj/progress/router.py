from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Annotated

from fastapi import APIRouter, FastAPI, Query, Request

from mudarraj.auth.caller import CallerDependency
from mudarraj.core.schemas import Cursor, Timestamp
from mudarraj.progress import service
from mudarraj.progress.group_commit import GroupCommit
from mudarraj.progress.schemas import ProgressBatch, ProgressBatchResult, ProgressPage


@asynccontextmanager
async def provide_group_commit(app: FastAPI) -> AsyncIterator[None]:
    app.state.group_commit = GroupCommit(app.state.context.database)
    yield


router = APIRouter(tags=["progress"], lifespan=provide_group_commit)


@router.put("/progress")
async def save_progress(
    body: ProgressBatch, request: Request, caller: CallerDependency
) -> ProgressBatchResult:
    group_commit: GroupCommit = request.app.state.group_commit
    return await group_commit.submit(service.Submission(caller.device_id, body.items, caller.now))


@router.get("/progress")
async def list_progress(
    caller: CallerDependency,
    cursor: Cursor = "",
    received_since: Annotated[Timestamp | None, Query(alias="receivedSince")] = None,
) -> ProgressPage:
    return await caller.run_read(service.list_progress, cursor, received_since, caller.now)

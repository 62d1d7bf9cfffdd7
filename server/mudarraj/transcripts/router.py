from typing import Annotated

from fastapi import APIRouter, Query

from mudarraj.auth.caller import CallerDependency
from mudarraj.core.schemas import Id, Page
from mudarraj.transcripts import search, service
from mudarraj.transcripts.schemas import Transcript, TranscriptMatch, TranscriptQuery

router = APIRouter(tags=["transcripts"])


@router.get("/lectures/{id}/transcripts")
async def list_transcripts(id: Id, caller: CallerDependency) -> Page[Transcript]:
    return Page(items=await caller.run_read(service.list_transcripts, id))


@router.get("/courses/{id}/transcripts/search")
async def search_transcripts(
    id: Id, query: Annotated[TranscriptQuery, Query()], caller: CallerDependency
) -> Page[TranscriptMatch]:
    return await caller.run_slow_read(search.search_transcripts, id, query)

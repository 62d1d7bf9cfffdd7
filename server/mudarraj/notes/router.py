from fastapi import APIRouter

from mudarraj.auth.caller import CallerDependency
from mudarraj.core.schemas import Page
from mudarraj.notes.models import Note
from mudarraj.notes.schemas import NoteChange, NoteItem
from mudarraj.sync.collection import RevisionCursor, SyncedCollection
from mudarraj.sync.merge import raise_conflict
from mudarraj.sync.schemas import SyncBatch, SyncPage

router = APIRouter(tags=["notes"])

notes = SyncedCollection(
    Note,
    NoteItem,
    max_record_count=10_000,
    tombstone_values={"text": ""},
    field_mergers={"text": raise_conflict},
)


@router.put("/notes")
async def save_notes(body: SyncBatch[NoteChange], caller: CallerDependency) -> Page[NoteItem]:
    return await caller.run_write(notes.save_changes, body.items, caller.now)


@router.get("/notes")
async def list_note_changes(
    caller: CallerDependency, cursor: RevisionCursor = ""
) -> SyncPage[NoteItem]:
    return await caller.run_read(notes.list_changes, cursor)

from fastapi import APIRouter

from mudarraj.auth.caller import CallerDependency
from mudarraj.notes.models import Note
from mudarraj.notes.schemas import NoteItem
from mudarraj.sync.collection import RevisionCursor, SyncedCollection
from mudarraj.sync.schemas import SyncBatch, SyncPage

router = APIRouter(tags=["notes"])

notes = SyncedCollection(Note, NoteItem, tombstone_values={"text": ""})


@router.put("/notes")
async def save_notes(body: SyncBatch[NoteItem], caller: CallerDependency) -> SyncBatch[NoteItem]:
    return await caller.run_write(notes.save_items, body.items, caller.now)


@router.get("/notes")
async def list_note_changes(
    caller: CallerDependency, cursor: RevisionCursor = ""
) -> SyncPage[NoteItem]:
    return await caller.run_read(notes.list_changes, cursor)

from fastapi import APIRouter

from mudarraj.auth.caller import CallerDependency
from mudarraj.core.schemas import Page
from mudarraj.focus.models import PomodoroSession, PomodoroSettings, Reminder
from mudarraj.focus.schemas import (
    PomodoroSessionChange,
    PomodoroSessionItem,
    PomodoroSettingsChange,
    PomodoroSettingsItem,
    ReminderChange,
    ReminderItem,
)
from mudarraj.sync.collection import MAX_ROW_COUNT, RevisionCursor, SyncedCollection
from mudarraj.sync.schemas import SyncBatch, SyncPage

router = APIRouter(prefix="/focus", tags=["focus"])

settings = SyncedCollection(PomodoroSettings, PomodoroSettingsItem, max_record_count=1)
sessions = SyncedCollection(PomodoroSession, PomodoroSessionItem, max_record_count=MAX_ROW_COUNT)
reminders = SyncedCollection(Reminder, ReminderItem, max_record_count=100)


@router.put("/settings")
async def save_pomodoro_settings(
    body: SyncBatch[PomodoroSettingsChange], caller: CallerDependency
) -> Page[PomodoroSettingsItem]:
    return await caller.run_write(settings.save_changes, body.items, caller.now)


@router.get("/settings")
async def list_pomodoro_settings_changes(
    caller: CallerDependency, cursor: RevisionCursor = ""
) -> SyncPage[PomodoroSettingsItem]:
    return await caller.run_read(settings.list_changes, cursor)


@router.put("/sessions")
async def save_pomodoro_sessions(
    body: SyncBatch[PomodoroSessionChange], caller: CallerDependency
) -> Page[PomodoroSessionItem]:
    return await caller.run_write(sessions.save_changes, body.items, caller.now)


@router.get("/sessions")
async def list_pomodoro_session_changes(
    caller: CallerDependency, cursor: RevisionCursor = ""
) -> SyncPage[PomodoroSessionItem]:
    return await caller.run_read(sessions.list_changes, cursor)


@router.put("/reminders")
async def save_reminders(
    body: SyncBatch[ReminderChange], caller: CallerDependency
) -> Page[ReminderItem]:
    return await caller.run_write(reminders.save_changes, body.items, caller.now)


@router.get("/reminders")
async def list_reminder_changes(
    caller: CallerDependency, cursor: RevisionCursor = ""
) -> SyncPage[ReminderItem]:
    return await caller.run_read(reminders.list_changes, cursor)

from fastapi import APIRouter

from mudarraj.auth.caller import CallerDependency
from mudarraj.focus.models import PomodoroSession, PomodoroSettings, Reminder
from mudarraj.focus.schemas import PomodoroSessionItem, PomodoroSettingsItem, ReminderItem
from mudarraj.sync.collection import RevisionCursor, SyncedCollection
from mudarraj.sync.schemas import SyncBatch, SyncPage

router = APIRouter(prefix="/focus", tags=["focus"])

settings = SyncedCollection(PomodoroSettings, PomodoroSettingsItem)
sessions = SyncedCollection(PomodoroSession, PomodoroSessionItem)
reminders = SyncedCollection(Reminder, ReminderItem)


@router.put("/settings")
async def save_pomodoro_settings(
    body: SyncBatch[PomodoroSettingsItem], caller: CallerDependency
) -> SyncBatch[PomodoroSettingsItem]:
    return await caller.run_write(settings.save_items, body.items, caller.now)


@router.get("/settings")
async def list_pomodoro_settings_changes(
    caller: CallerDependency, cursor: RevisionCursor = ""
) -> SyncPage[PomodoroSettingsItem]:
    return await caller.run_read(settings.list_changes, cursor)


@router.put("/sessions")
async def save_pomodoro_sessions(
    body: SyncBatch[PomodoroSessionItem], caller: CallerDependency
) -> SyncBatch[PomodoroSessionItem]:
    return await caller.run_write(sessions.save_items, body.items, caller.now)


@router.get("/sessions")
async def list_pomodoro_session_changes(
    caller: CallerDependency, cursor: RevisionCursor = ""
) -> SyncPage[PomodoroSessionItem]:
    return await caller.run_read(sessions.list_changes, cursor)


@router.put("/reminders")
async def save_reminders(
    body: SyncBatch[ReminderItem], caller: CallerDependency
) -> SyncBatch[ReminderItem]:
    return await caller.run_write(reminders.save_items, body.items, caller.now)


@router.get("/reminders")
async def list_reminder_changes(
    caller: CallerDependency, cursor: RevisionCursor = ""
) -> SyncPage[ReminderItem]:
    return await caller.run_read(reminders.list_changes, cursor)

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import APIRouter, FastAPI, WebSocket

from mudarraj.auth.caller import CallerDependency
from mudarraj.core.context import ContextDependency
from mudarraj.core.cursors import CreationCursor
from mudarraj.core.error_handlers import DATABASE_ERRORS
from mudarraj.core.schemas import Page
from mudarraj.notifications import service
from mudarraj.notifications.hub import CloseCode, NotificationHub
from mudarraj.notifications.models import NotificationKind
from mudarraj.notifications.schemas import (
    NotificationItem,
    NotificationPreference,
    NotificationPreferences,
    PushToken,
    ReadRequest,
    UnreadCount,
)
from mudarraj.notifications.websocket import serve_socket


@asynccontextmanager
async def run_hub(app: FastAPI) -> AsyncIterator[None]:
    hub = app.state.notification_hub = NotificationHub(app.state.context.database)
    polling = asyncio.create_task(hub.run_polling())
    yield
    polling.cancel()


router = APIRouter(tags=["notifications"], lifespan=run_hub)


@router.websocket("/notifications/socket")
async def open_notification_socket(socket: WebSocket, context: ContextDependency) -> None:
    try:
        await serve_socket(socket, context, socket.app.state.notification_hub)
    except DATABASE_ERRORS:
        await socket.close(CloseCode.TRY_AGAIN_LATER)


@router.get("/notifications")
async def list_notifications(
    caller: CallerDependency, cursor: CreationCursor | None = None
) -> Page[NotificationItem]:
    return await caller.run_read(service.list_notifications, cursor)


@router.get("/notifications/alerts")
async def list_notification_alerts(caller: CallerDependency) -> Page[NotificationItem]:
    return await caller.run_read(service.list_alerts)


@router.get("/notifications/unread")
async def count_unread_notifications(caller: CallerDependency) -> UnreadCount:
    return await caller.run_read(service.count_unread)


@router.post("/notifications/read")
async def mark_notifications_read(body: ReadRequest, caller: CallerDependency) -> UnreadCount:
    return await caller.run_write(service.mark_read, body, caller.now)


@router.get("/notifications/preferences")
async def get_notification_preferences(caller: CallerDependency) -> NotificationPreferences:
    return await caller.run_read(service.get_preferences)


@router.put("/notifications/preferences/{kind}")
async def set_notification_preference(
    kind: NotificationKind, body: NotificationPreference, caller: CallerDependency
) -> NotificationPreferences:
    return await caller.run_write(service.set_preference, kind, body.is_muted)


@router.put("/me/push-token", status_code=204)
async def register_push_token(body: PushToken, caller: CallerDependency) -> None:
    await caller.run_write(service.save_push_token, body.token)
    if gateway := caller.context.push_gateway:
        await gateway.register(body.token)

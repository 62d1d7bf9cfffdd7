import asyncio
from contextlib import suppress

from anyio import create_task_group
from fastapi import WebSocket, WebSocketDisconnect
from pydantic import ValidationError

from mudarraj.auth.caller import authenticate_token
from mudarraj.core.context import Context
from mudarraj.core.errors import UnauthorizedError
from mudarraj.notifications.hub import CloseCode, NotificationHub, Subscription
from mudarraj.notifications.outbox import get_batch_number
from mudarraj.notifications.schemas import SocketAuthentication, SocketMessage

AUTHENTICATION_TIMEOUT_SEC = 10


async def serve_socket(socket: WebSocket, context: Context, hub: NotificationHub) -> None:
    """The token arrives in the first message, because proxies log URLs."""
    await socket.accept()
    with suppress(WebSocketDisconnect):
        try:
            caller = authenticate_token(context, await receive_access_token(socket))
            batch_number = await caller.run_read(lambda session, _: get_batch_number(session))
        except (TimeoutError, ValidationError):
            await socket.close(CloseCode.INVALID_MESSAGE)
        except UnauthorizedError:
            await socket.close(CloseCode.UNAUTHORIZED)
        else:
            with hub.subscribe(caller.device_id, batch_number) as subscription:
                await stream_notifications(socket, subscription)


async def receive_access_token(socket: WebSocket) -> str:
    message = await asyncio.wait_for(socket.receive(), AUTHENTICATION_TIMEOUT_SEC)
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect(message["code"])
    return SocketAuthentication.model_validate_json(message.get("text") or "").access_token


async def stream_notifications(socket: WebSocket, subscription: Subscription) -> None:
    async with create_task_group() as tasks:
        tasks.start_soon(send_queued_items, socket, subscription)
        while (await socket.receive())["type"] != "websocket.disconnect":
            pass
        tasks.cancel_scope.cancel()


async def send_queued_items(socket: WebSocket, subscription: Subscription) -> None:
    with suppress(WebSocketDisconnect):
        await send_message(socket, SocketMessage(type="ready"))
        while not isinstance(item := await subscription.queue.get(), CloseCode):
            await send_message(socket, SocketMessage(type="notification", notification=item))
        await socket.close(item)


async def send_message(socket: WebSocket, message: SocketMessage) -> None:
    await socket.send_text(message.model_dump_json(by_alias=True))

import logging
import time
from email.utils import format_datetime

from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from mudarraj.core.clock import Clock
from mudarraj.core.logs import request_id
from mudarraj.core.models import generate_id

logger = logging.getLogger("mudarraj.access")

PRIVATE_TAG = "private"
"""A route with this tag is absent from the access log, because its use reveals health data."""


class RequestMiddleware:
    """Adds the request id and the clock's Date, and logs the route template instead of the path.

    Paths carry media tokens and search text. The app derives its clock offset from Date.
    """

    def __init__(self, app: ASGIApp, clock: Clock) -> None:
        self._app = app
        self._clock = clock

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return

        # uvicorn keeps its scope while the connection is idle. FastAPI's additions go in a copy.
        scope = dict(scope)
        current_id = generate_id()
        request_id.set(current_id)
        started_at = time.perf_counter()
        status_code = 500

        async def send_with_headers(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
                message["headers"] = [
                    *message.get("headers", []),
                    (b"date", format_datetime(self._clock.now(), usegmt=True).encode()),
                    (b"x-request-id", current_id.encode()),
                    (b"x-content-type-options", b"nosniff"),
                ]
                # A phone's HTTP cache is unencrypted and outlives sign-out.
                MutableHeaders(scope=message).setdefault("cache-control", "no-store")
            await send(message)

        try:
            await self._app(scope, receive, send_with_headers)
        finally:
            log_request(scope, status_code, time.perf_counter() - started_at)


def log_request(scope: Scope, status_code: int, duration_sec: float) -> None:
    route = scope.get("route")
    if PRIVATE_TAG in getattr(route, "tags", ()):
        return
    fields = {
        "method": scope["method"],
        "route": getattr(route, "path", None),
        "status": status_code,
        "durationMs": round(duration_sec * 1000, 1),
    }
    logger.info("request", extra={"fields": fields})

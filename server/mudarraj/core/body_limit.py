from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.types import ASGIApp, Receive, Scope, Send


class BodyLimitMiddleware:
    """Raises a 413 HTTPException when the app reads an oversized body.

    A route can set its own limit. Starlette's middleware would replace the app's error response
    with plain text, so its `send` is not used.
    """

    def __init__(self, app: ASGIApp, max_body_size: int) -> None:
        self._app = app
        self._max_body_size = max_body_size

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def call_app(scope: Scope, limited_receive: Receive, _send: Send) -> None:
            await self._app(scope, limited_receive, send)

        await RequestBodyLimitMiddleware(call_app, self._max_body_size)(scope, receive, send)

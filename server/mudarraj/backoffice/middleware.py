from starlette.datastructures import Headers, MutableHeaders
from starlette.responses import PlainTextResponse
from starlette.types import ASGIApp, Message, Receive, Scope, Send

SAFE_METHODS = {"GET", "HEAD"}
RESPONSE_HEADERS = {
    "Content-Security-Policy": "default-src 'self'; img-src 'self' data:; base-uri 'none'; "
    "form-action 'self'; frame-ancestors 'none'",
    # Under no-referrer, a browser sends "Origin: null" with the site's own forms.
    "Referrer-Policy": "same-origin",
}


class SecurityMiddleware:
    """Refuses cross-site changes, and keeps pages out of frames and caches."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_with_headers(message: Message) -> None:
            if message["type"] == "http.response.start":
                headers = MutableHeaders(scope=message)
                headers.update(RESPONSE_HEADERS)
                # Only static files have an ETag.
                headers["Cache-Control"] = "no-cache" if "etag" in headers else "no-store"
            await send(message)

        app = self._app
        if scope["type"] == "http":
            if scope["method"] not in SAFE_METHODS and not is_same_origin(Headers(scope=scope)):
                app = PlainTextResponse("The Origin header does not match the Host header.", 403)
            elif "\0" in scope["path"] or b"%00" in scope["query_string"]:
                # PostgreSQL refuses NUL even in a lookup.
                app = PlainTextResponse("The URL contains a NUL character.", 400)
        await app(scope, receive, send_with_headers)


def is_same_origin(headers: Headers) -> bool:
    return headers.get("origin", "").partition("://")[2] == headers.get("host")

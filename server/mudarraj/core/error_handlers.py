import errno
import logging
from http import HTTPStatus

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from pysqlite3 import dbapi2
from sqlalchemy.exc import OperationalError
from starlette.exceptions import HTTPException

from mudarraj.core.errors import DomainError
from mudarraj.core.logs import request_id
from mudarraj.core.schemas import Schema

logger = logging.getLogger(__name__)

MAX_REPORTED_FIELDS = 10
# SQLAlchemy does not wrap the error of SQLite's BEGIN, which an event listener executes.
DATABASE_ERRORS = (OperationalError, dbapi2.OperationalError)
STORAGE_ERROR_NUMBERS = {errno.ENOSPC, errno.EDQUOT, errno.EFBIG, errno.EROFS}


class ErrorResponse(Schema):
    code: str
    detail: str


def render_error(status_code: int, code: str, detail: str) -> JSONResponse:
    return JSONResponse({"code": code, "detail": detail}, status_code)


def report_storage_error() -> JSONResponse:
    logger.error("a file write failed: the disk is full or read-only")
    return render_error(503, "service_unavailable", "the server's disk is full or read-only")


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(DomainError)
    async def handle_domain_error(_request: Request, error: DomainError) -> JSONResponse:
        return render_error(error.status_code, error.code, error.detail)

    @app.exception_handler(RequestValidationError)
    async def handle_invalid_input(
        _request: Request, error: RequestValidationError
    ) -> JSONResponse:
        # The input is not echoed: it can hold secrets, NaN or text that UTF-8 cannot encode.
        problems = [
            f"{'.'.join(map(str, item['loc']))}: {item['type']}"
            for item in error.errors()[:MAX_REPORTED_FIELDS]
        ]
        return render_error(422, "invalid_input", "; ".join(problems))

    @app.exception_handler(HTTPException)
    async def handle_http_error(_request: Request, error: HTTPException) -> JSONResponse:
        # FastAPI reports an upload that it cannot spool to disk as a malformed body.
        if isinstance(error.__cause__, OSError):
            return report_storage_error()
        # The name of this status differs between Python versions.
        if error.status_code == 413:
            return render_error(413, "payload_too_large", "the body exceeds the route's size limit")
        code = HTTPStatus(error.status_code).name.lower()
        response = render_error(error.status_code, code, error.detail)
        response.headers.update(error.headers or {})
        return response

    @app.exception_handler(OSError)
    async def handle_os_error(_request: Request, error: OSError) -> JSONResponse:
        if error.errno not in STORAGE_ERROR_NUMBERS:
            raise error
        return report_storage_error()

    async def handle_database_error(_request: Request, error: Exception) -> JSONResponse:
        logger.error("database operation failed: %s", getattr(error, "orig", error))
        return render_error(503, "service_unavailable", "the database is unavailable or full")

    for error_type in DATABASE_ERRORS:
        app.add_exception_handler(error_type, handle_database_error)

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_request: Request, _error: Exception) -> JSONResponse:
        """Runs outside RequestMiddleware. uvicorn then logs the error and closes the connection."""
        response = render_error(500, "internal_error", f"request {request_id.get()} failed")
        response.headers.update({"X-Request-Id": request_id.get() or "", "Connection": "close"})
        return response

import logging
from http import HTTPStatus

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import OperationalError
from starlette.exceptions import HTTPException

from mudarraj.core.errors import DomainError
from mudarraj.core.schemas import Schema

logger = logging.getLogger(__name__)

MAX_REPORTED_FIELDS = 10


class ErrorResponse(Schema):
    code: str
    detail: str


def render_error(status_code: int, code: str, detail: str) -> JSONResponse:
    return JSONResponse({"code": code, "detail": detail}, status_code)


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
        code = HTTPStatus(error.status_code).name.lower()
        response = render_error(error.status_code, code, error.detail)
        response.headers.update(error.headers or {})
        return response

    @app.exception_handler(OperationalError)
    async def handle_database_error(_request: Request, error: OperationalError) -> JSONResponse:
        logger.error("database operation failed: %s", error.orig)
        return render_error(503, "service_unavailable", "the database is unavailable or full")

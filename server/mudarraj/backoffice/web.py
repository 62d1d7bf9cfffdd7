"""What every page handler needs: the context, the editor and a way to report the outcome."""

import logging
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from typing import Concatenate, ParamSpec, TypeVar

from anyio import to_thread
from sqladmin import Flash
from sqlalchemy.exc import NoResultFound, SQLAlchemyError
from sqlalchemy.orm import Session
from starlette.datastructures import FormData, UploadFile
from starlette.requests import Request
from starlette.responses import RedirectResponse

from mudarraj.backoffice.audit import Editor
from mudarraj.backoffice.i18n import describe_error, translate
from mudarraj.backoffice.values import InvalidValueError
from mudarraj.core.context import Context
from mudarraj.core.database import Operation
from mudarraj.core.errors import DomainError, NotFoundError, UnavailableError

logger = logging.getLogger(__name__)

Parameters = ParamSpec("Parameters")
Result = TypeVar("Result")


def get_context(request: Request) -> Context:
    context: Context = request.app.state.context
    return context


def get_editor(request: Request) -> Editor:
    return Editor(request.state.administrator.id, get_context(request).clock.now())


@contextmanager
def convert_failures() -> Iterator[None]:
    """Replace database and disk errors, whose text holds SQL and paths, with domain errors."""
    try:
        yield
    except NoResultFound:
        raise NotFoundError("record_missing", "the record does not exist") from None
    except (SQLAlchemyError, OSError):
        logger.exception("back-office change failed")
        raise UnavailableError("save_failed", "the change could not be stored") from None


async def run_read(
    request: Request,
    operation: Operation[Parameters, Result],
    *args: Parameters.args,
    **kwargs: Parameters.kwargs,
) -> Result:
    """Read outside the API's reader thread, so that a slow page delays no API request."""
    database = get_context(request).database
    return await to_thread.run_sync(lambda: database.read(operation, *args, **kwargs))


async def run_change(
    request: Request,
    operation: Callable[Concatenate[Session, Editor, Parameters], Result],
    *args: Parameters.args,
    **kwargs: Parameters.kwargs,
) -> Result:
    editor = get_editor(request)
    with convert_failures():
        return await get_context(request).database.run_write(
            lambda session: operation(session, editor, *args, **kwargs)
        )


@contextmanager
def flash_outcome(request: Request, success_key: str) -> Iterator[None]:
    """Show the next page either a confirmation or the reason for a refusal."""
    try:
        with convert_failures():
            yield
    except DomainError as error:
        Flash.error(request, describe_error(error))
    else:
        Flash.success(request, translate(success_key))


def redirect_to(url: str) -> RedirectResponse:
    return RedirectResponse(url, status_code=303)


def get_uploaded_file(form: FormData) -> UploadFile:
    file = form.get("file")
    if not isinstance(file, UploadFile) or not file.filename:
        raise InvalidValueError("file_required")
    return file

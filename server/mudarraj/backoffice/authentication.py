from contextlib import suppress
from dataclasses import dataclass, replace

from pydantic import SecretStr
from sqladmin.authentication import AuthenticationBackend
from starlette.background import BackgroundTasks
from starlette.requests import Request

from mudarraj.auth import codes
from mudarraj.backoffice import administrators
from mudarraj.backoffice.i18n import get_language
from mudarraj.backoffice.urls import BASE_PATH
from mudarraj.backoffice.values import normalize_token
from mudarraj.backoffice.web import get_context, run_read
from mudarraj.core.context import get_client_address
from mudarraj.core.errors import UnavailableError
from mudarraj.core.keys import derive_key
from mudarraj.core.mailer import Mail, Mailer

SESSION_KEY = "session_id"


class SessionAuthentication(AuthenticationBackend):
    """The signed cookie names a row in the database, so that signing out revokes every copy."""

    def __init__(self, secret_key: SecretStr) -> None:
        super().__init__(
            derive_key(secret_key, "backoffice-session").hex(),
            session_cookie="mudarraj_admin",
            path=BASE_PATH,
            https_only=True,
            max_age=int(administrators.SESSION_LIFETIME.total_seconds()),
        )

    async def authenticate(self, request: Request) -> bool:
        session_id, now = request.session.get(SESSION_KEY, ""), get_context(request).clock.now()
        administrator = await run_read(request, administrators.find_session_owner, session_id, now)
        request.state.administrator = administrator
        return administrator is not None

    async def logout(self, request: Request) -> bool:
        database = get_context(request).database
        await database.run_write(
            administrators.delete_session, request.session.get(SESSION_KEY, "")
        )
        request.session.clear()
        return True


@dataclass(frozen=True)
class DeferredMailer:
    """Sends after the response, whose delay or SMTP error would identify an administrator."""

    mailer: Mailer
    tasks: BackgroundTasks

    async def send(self, mail: Mail) -> None:
        self.tasks.add_task(self._deliver_mail, mail)

    async def _deliver_mail(self, mail: Mail) -> None:
        # The mailer has logged the failure.
        with suppress(UnavailableError):
            await self.mailer.send(mail)


async def request_code(request: Request, email: str) -> BackgroundTasks | None:
    """Store a code for any address, so that limits apply alike. Return an administrator's mail."""
    context, tasks = get_context(request), BackgroundTasks()
    deferred_context = replace(context, mailer=DeferredMailer(context.mailer, tasks))
    await codes.send_code(
        deferred_context, email, "backoffice", get_language(), get_client_address(request)
    )
    return tasks if await run_read(request, administrators.find_administrator, email) else None


async def sign_in(request: Request, email: str, code: str) -> None:
    context = get_context(request)
    await codes.verify_code(context, email, "backoffice", "".join(normalize_token(code).split()))
    session_id = await context.database.run_write(
        administrators.create_session, email, context.clock.now()
    )
    request.session.clear()
    request.session[SESSION_KEY] = session_id

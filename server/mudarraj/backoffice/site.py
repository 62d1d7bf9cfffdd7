"""SQLAdmin's application, with the pages that belong to no model."""

from pathlib import Path
from typing import Any, cast

from sqladmin import Admin, I18nConfig, ModelView
from sqladmin.authentication import login_required
from sqlalchemy.orm import sessionmaker
from starlette.applications import Starlette
from starlette.datastructures import FormData
from starlette.exceptions import HTTPException
from starlette.middleware import Middleware
from starlette.requests import Request
from starlette.responses import JSONResponse, Response
from starlette.staticfiles import StaticFiles

from mudarraj.backoffice import authentication
from mudarraj.backoffice.i18n import describe_error
from mudarraj.backoffice.lookups import LOOKUPS
from mudarraj.backoffice.middleware import SecurityMiddleware
from mudarraj.backoffice.overview import load_overview
from mudarraj.backoffice.urls import BASE_PATH, build_url
from mudarraj.backoffice.values import parse_email
from mudarraj.backoffice.views.base import RecordView, get_record_views
from mudarraj.backoffice.web import redirect_to, run_read
from mudarraj.core.context import Context
from mudarraj.core.errors import DomainError

PACKAGE_DIRECTORY = Path(__file__).parent
# The library's other routes serve files by column name, export, import, delete and sign out by GET.
LIBRARY_ROUTES = {"statics", "index", "list", "details", "create", "edit", "login"}


class Site(Admin):
    def __init__(self, app: Starlette, context: Context) -> None:
        super().__init__(
            app,
            session_maker=sessionmaker(context.database.read_engine),
            base_url=BASE_PATH,
            templates_dir=str(PACKAGE_DIRECTORY / "templates"),
            middlewares=[Middleware(SecurityMiddleware)],
            authentication_backend=authentication.SessionAuthentication(
                context.settings.secret_key
            ),
            i18n_config=I18nConfig(language_switcher=["ar", "en"]),
        )
        self.admin.state.context = context
        routes = self.admin.router.routes
        routes[:] = [route for route in routes if getattr(route, "name", "") in LIBRARY_ROUTES]
        self.admin.add_route("/logout", self.logout, methods=["POST"])
        self.admin.add_route("/lookup/{name}", self.search_options)
        self.admin.mount("/assets", StaticFiles(directory=PACKAGE_DIRECTORY / "static"))

    @login_required
    async def index(self, request: Request) -> Response:
        views = get_record_views(self)
        context = {
            "overview": await run_read(request, load_overview, views),
            "activity": await views["audit-entry"].load_related_list(request, {}),
        }
        return await self.templates.TemplateResponse(request, "overview.html", context)

    async def login(self, request: Request) -> Response:
        """Ask for the address, then for the code that was mailed to it."""
        form = await request.form()
        email, code = str(form.get("email", "")), form.get("code")
        context = {"email": email, "is_code_step": code is not None}
        mail_task, status_code = None, 200
        try:
            if code is not None:
                await authentication.sign_in(request, parse_email(email), str(code))
                return redirect_to(build_url())
            if request.method == "POST":
                mail_task = await authentication.request_code(request, parse_email(email))
                context["is_code_step"] = True
        except DomainError as error:
            context["error"], status_code = describe_error(error), error.status_code
            # The code that was sent a moment ago still works.
            context["is_code_step"] = code is not None or error.code == "code_too_soon"
        response = await self.templates.TemplateResponse(
            request, "login.html", context, status_code
        )
        response.background = mail_task
        return response

    @login_required
    async def search_options(self, request: Request) -> Response:
        lookup = LOOKUPS.get(request.path_params["name"])
        if lookup is None:
            raise HTTPException(404)
        term = request.query_params.get("term", "")
        return JSONResponse({"results": await run_read(request, lookup.search_options, term)})

    @staticmethod
    def get_save_redirect_url(
        request: Request, form: FormData, model_view: ModelView, obj: Any
    ) -> str:
        return cast(RecordView, model_view).get_return_url(obj)

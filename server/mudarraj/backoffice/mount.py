from fastapi import FastAPI
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.requests import Request
from starlette.routing import Route

from mudarraj.backoffice import formatters, i18n
from mudarraj.backoffice.covers import MAX_COVER_SIZE
from mudarraj.backoffice.importing.table import MAX_FILE_SIZE as MAX_IMPORT_SIZE
from mudarraj.backoffice.lookups import LOOKUPS
from mudarraj.backoffice.site import Site
from mudarraj.backoffice.urls import build_row_url, build_url
from mudarraj.backoffice.video_uploads import MAX_VIDEO_SIZE
from mudarraj.backoffice.views import catalogue, finance, imports, lectures, people, system
from mudarraj.backoffice.web import run_read
from mudarraj.core.context import Context
from mudarraj.transcripts.subtitles import MAX_FILE_SIZE as MAX_CAPTIONS_SIZE

# In the order of the menu.
VIEWS = [
    catalogue.CourseView,
    lectures.LectureView,
    catalogue.UniversityView,
    catalogue.CollegeView,
    catalogue.MajorView,
    imports.ImportView,
    people.UserView,
    people.EnrolmentView,
    people.CourseStaffView,
    people.TherapistView,
    finance.VoucherView,
    finance.PaymentView,
    system.AdministratorView,
    system.AuditView,
]
UPLOAD_LIMITS = {
    "/course/cover/{pk}": MAX_COVER_SIZE,
    "/lecture/video/{pk}": MAX_VIDEO_SIZE,
    "/lecture/captions/{pk}": MAX_CAPTIONS_SIZE,
    "/import": MAX_IMPORT_SIZE,
}
MULTIPART_OVERHEAD = 16 * 1024


async def get_option_text(request: Request, name: str, row_id: str | None) -> str | None:
    if not row_id or name not in LOOKUPS or "\0" in row_id:
        return None
    return await run_read(request, LOOKUPS[name].get_option_text, row_id)


TEMPLATE_GLOBALS = {
    "t": i18n.translate,
    "has_message": i18n.has_message,
    "get_language": i18n.get_language,
    "describe_error": i18n.describe_error,
    "build_url": build_url,
    "build_row_url": build_row_url,
    "format_cell": formatters.format_cell,
    "render_price": formatters.render_price,
    "get_option_text": get_option_text,
    "upload_limits": UPLOAD_LIMITS,
}


def mount_backoffice(app: FastAPI, context: Context) -> None:
    site = Site(app, context)
    site.templates.env.globals.update(TEMPLATE_GLOBALS)
    for view in VIEWS:
        site.add_view(view)
    for route in site.admin.routes:
        if isinstance(route, Route) and route.path in UPLOAD_LIMITS:
            max_body_size = UPLOAD_LIMITS[route.path] + MULTIPART_OVERHEAD
            route.app = RequestBodyLimitMiddleware(route.app, max_body_size)

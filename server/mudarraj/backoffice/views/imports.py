from functools import partial
from typing import cast, get_args

from anyio import CapacityLimiter, to_thread
from sqladmin import BaseView, expose
from starlette.requests import Request
from starlette.responses import Response

from mudarraj.backoffice.importing.service import ImportReport, import_catalogue
from mudarraj.backoffice.importing.workbook import XLSX_MEDIA_TYPE, build_template, export_catalogue
from mudarraj.backoffice.prices import DecimalSeparator
from mudarraj.backoffice.web import (
    convert_failures,
    get_context,
    get_editor,
    get_uploaded_file,
    run_read,
)
from mudarraj.core.errors import DomainError

# An import holds the whole file in memory, and plans against what the previous one wrote.
IMPORT_LIMITER = CapacityLimiter(1)


class ImportView(BaseView):
    category = "catalogue"
    icon = "file-import"

    @expose("/import", methods=["GET", "POST"], identity="import")
    async def import_file(self, request: Request) -> Response:
        if request.method != "POST":
            return await self.templates.TemplateResponse(request, "import.html")
        try:
            with convert_failures():
                report = await run_import(request)
        except DomainError as error:
            report = ImportReport()
            report.problems.add(None, None, error)
        return await self.templates.TemplateResponse(
            request, "import-report.html", {"report": report}
        )

    @expose("/import/template.xlsx")
    async def download_template(self, request: Request) -> Response:
        return build_download(await to_thread.run_sync(build_template), "mudarraj-template.xlsx")

    @expose("/import/catalogue.xlsx")
    async def download_catalogue(self, request: Request) -> Response:
        return build_download(await run_read(request, export_catalogue), "mudarraj-catalogue.xlsx")


async def run_import(request: Request) -> ImportReport:
    async with request.form() as form:
        file, separator = get_uploaded_file(form), form.get("separator")
        call = partial(
            import_catalogue,
            get_context(request).database,
            get_editor(request),
            await file.read(),
            file.filename or "",
            is_dry_run=form.get("mode") != "import",
            separator=cast(DecimalSeparator, separator)
            if separator in get_args(DecimalSeparator)
            else None,
        )
    return await to_thread.run_sync(call, limiter=IMPORT_LIMITER)


def build_download(content: bytes, file_name: str) -> Response:
    headers = {"Content-Disposition": f'attachment; filename="{file_name}"'}
    return Response(content, media_type=XLSX_MEDIA_TYPE, headers=headers)

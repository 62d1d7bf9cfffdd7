from typing import Annotated

from fastapi import APIRouter, Query, Request, Response
from fastapi.responses import FileResponse

from mudarraj.auth.caller import CallerDependency
from mudarraj.catalogue import search
from mudarraj.catalogue.covers import get_cover_path
from mudarraj.catalogue.document import CatalogueCache
from mudarraj.catalogue.schemas import Catalogue, CourseCard, CourseFilter
from mudarraj.core.context import ContextDependency
from mudarraj.core.errors import NotFoundError
from mudarraj.core.schemas import Id, Page

router = APIRouter(tags=["catalogue"])
catalogue_cache = CatalogueCache()


@router.get("/catalogue", response_model=Catalogue, responses={304: {"description": "Unchanged"}})
async def get_catalogue(request: Request, caller: CallerDependency) -> Response:
    document = await caller.run_read(catalogue_cache.get_document)
    headers = {"ETag": document.etag, "Cache-Control": "private, no-cache"}
    if request.headers.get("if-none-match") == document.etag:
        return Response(status_code=304, headers=headers)
    return Response(document.body, media_type="application/json", headers=headers)


@router.get("/courses")
async def list_courses(
    filters: Annotated[CourseFilter, Query()], caller: CallerDependency
) -> Page[CourseCard]:
    return await caller.run_read(search.list_courses, filters)


@router.get(
    "/covers/{id}", response_class=Response, responses={200: {"content": {"image/jpeg": {}}}}
)
def get_cover(id: Id, context: ContextDependency) -> FileResponse:
    path = get_cover_path(context.settings, id)
    if not path.is_file():
        raise NotFoundError("cover_not_found", f"cover {id!r} does not exist")
    return FileResponse(path, headers={"Cache-Control": "public, max-age=31536000, immutable"})

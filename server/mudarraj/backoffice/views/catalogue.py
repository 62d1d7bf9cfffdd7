from typing import Any, ClassVar

from anyio import to_thread
from sqladmin import expose
from sqlalchemy import Select
from sqlalchemy.orm import Session
from starlette.requests import Request
from starlette.responses import Response

from mudarraj.backoffice import forms
from mudarraj.backoffice.audit import Editor, list_changed_fields, record_change
from mudarraj.backoffice.covers import delete_cover_file, replace_cover
from mudarraj.backoffice.deletion import delete_entry
from mudarraj.backoffice.importing.layout import LEVELS
from mudarraj.backoffice.lookups import build_course_condition
from mudarraj.backoffice.records import College, Course, Major, University
from mudarraj.backoffice.urls import build_row_url
from mudarraj.backoffice.views.base import DeletableView
from mudarraj.backoffice.web import (
    flash_outcome,
    get_context,
    get_editor,
    get_uploaded_file,
    redirect_to,
    run_change,
)
from mudarraj.catalogue.editing import Entry, save_entry


class EntryView(DeletableView):
    category = "catalogue"
    can_create = can_edit = True
    column_default_sort: ClassVar[Any] = "code"
    column_sortable_list: ClassVar[Any] = ("code",)
    column_searchable_list: ClassVar[Any] = ("code", "name_ar", "name_en")

    def save_row(self, session: Session, editor: Editor, pk: str | None, data: Any) -> Any:
        level = LEVELS[self.identity]
        if level.parent_kind and (parent_id := data.get(f"{level.parent_kind}_id")):
            session.get_one(LEVELS[level.parent_kind].model, parent_id)
        entry: Any = session.get_one(level.model, pk) if pk else level.model()
        changed_fields = list_changed_fields(entry, data) if pk else []
        self.write_entry(session, entry, data)
        if changed_fields or not pk:
            action = "updated" if pk else "created"
            record_change(
                session, editor, action, self.identity, entry.code, changed_fields=changed_fields
            )
        return entry

    def write_entry(self, session: Session, entry: Any, data: dict[str, Any]) -> None:
        save_entry(session, entry, data)

    def delete_row(self, session: Session, editor: Editor, row: Entry) -> None:
        delete_entry(session, row, editor.now)
        record_change(session, editor, "deleted", self.identity, row.code)


class UniversityView(EntryView, model=University):
    icon = "building-bank"
    form = forms.UniversityForm
    column_list = ("name", "code")
    column_details_list = ("name_ar", "name_en", "code")
    related_views = ("college",)


class CollegeView(EntryView, model=College):
    icon = "building"
    form = forms.CollegeForm
    column_list = ("name", "code", "university")
    column_details_list = ("name_ar", "name_en", "code", "university")
    scopes = ("university_id",)
    related_views = ("major",)


class MajorView(EntryView, model=Major):
    icon = "school"
    form = forms.MajorForm
    column_list = ("name", "code", "college", "university")
    column_details_list = ("name_ar", "name_en", "code", "college", "university")
    scopes = ("college_id",)
    related_views = ("course",)


class CourseView(EntryView, model=Course):
    icon = "book-2"
    form = forms.CourseForm
    details_template = "course.html"
    column_list = ("title", "code", "major", "price_minor", "videos", "published")
    column_sortable_list = ("code", "price_minor")
    column_searchable_list = ("search_text",)
    column_details_list = (
        *("title_ar", "title_en", "code", "university", "major", "lecturer", "language"),
        *("subject", "price_minor", "description_ar", "description_en"),
    )
    filters: ClassVar = {"published": Course.published.is_(True), "draft": ~Course.published}
    scopes = ("major_id",)
    related_views = ("lecture", "course-staff", "enrolment")

    def search_query(self, stmt: Select[Any], term: str) -> Select[Any]:
        return stmt.where(build_course_condition(term))

    async def delete_model(self, request: Request, pk: Any) -> None:
        course = await self.require_row(request)
        await super().delete_model(request, pk)
        await to_thread.run_sync(delete_cover_file, get_context(request).settings, course.cover_id)

    @expose("/publish/{pk}", methods=["POST"])
    async def publish_course(self, request: Request) -> Response:
        return await self._set_published(request, "published")

    @expose("/unpublish/{pk}", methods=["POST"])
    async def unpublish_course(self, request: Request) -> Response:
        return await self._set_published(request, "unpublished")

    @expose("/cover/{pk}", methods=["POST"])
    async def upload_cover(self, request: Request) -> Response:
        course, context = await self.require_row(request), get_context(request)
        with flash_outcome(request, "common.saved"):
            async with request.form() as form:
                source = get_uploaded_file(form).file
                await to_thread.run_sync(
                    replace_cover, context, get_editor(request), course.id, source
                )
        return redirect_to(build_row_url(course))

    @expose("/remove-cover/{pk}", methods=["POST"])
    async def remove_cover(self, request: Request) -> Response:
        course, context = await self.require_row(request), get_context(request)
        with flash_outcome(request, "common.saved"):
            await to_thread.run_sync(replace_cover, context, get_editor(request), course.id, None)
        return redirect_to(build_row_url(course))

    async def _set_published(self, request: Request, action: str) -> Response:
        course = await self.require_row(request)

        def write_status(session: Session, editor: Editor) -> None:
            stored_course = session.get_one(Course, course.id)
            save_entry(session, stored_course, {"published": action == "published"})
            record_change(session, editor, action, "course", course.code)

        with flash_outcome(request, f"course.{action}"):
            await run_change(request, write_status)
        return redirect_to(build_row_url(course))

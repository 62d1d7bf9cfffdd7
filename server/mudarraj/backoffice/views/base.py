from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from typing import Any, ClassVar

from sqladmin import Flash, ModelView, expose
from sqladmin.application import BaseAdmin
from sqladmin.exceptions import ModelValidationError
from sqladmin.helpers import object_identifier_values
from sqlalchemy import ColumnElement, Select, select
from sqlalchemy.orm import Session
from starlette.exceptions import HTTPException
from starlette.requests import Request
from starlette.responses import Response

from mudarraj.backoffice.audit import Editor
from mudarraj.backoffice.fields import PriceField
from mudarraj.backoffice.i18n import describe_error, translate
from mudarraj.backoffice.lookups import build_search_condition
from mudarraj.backoffice.prices import format_price_input
from mudarraj.backoffice.urls import build_row_url, build_url
from mudarraj.backoffice.web import flash_outcome, redirect_to, run_change
from mudarraj.core.errors import DomainError

RELATED_ROW_COUNT = 8
FIELDS_BY_ERROR_CODE = {
    "code_taken": "code",
    "email_taken": "email",
    "amount_invalid": "amount_minor",
    **dict.fromkeys(["role_conflict", "therapist_exists", "already_enrolled"], "user_id"),
}


@dataclass(frozen=True)
class RelatedList:
    view: "RecordView"
    rows: Sequence[Any]
    scope: Mapping[str, str]
    has_more: bool


class RecordView(ModelView):
    """Reads through SQLAdmin's read-only sessions, and writes only through `save_row`."""

    can_create = can_edit = can_delete = can_export = False
    page_size = 25
    list_template = "list.html"
    details_template = "details.html"
    create_template = edit_template = "form.html"

    filters: ClassVar[Mapping[str, ColumnElement[bool]]] = {}
    """The list's tabs, by the name of their message."""
    scopes: ClassVar[Sequence[str]] = ()
    """Columns by which a query parameter narrows the list to one parent."""
    related_views: ClassVar[Sequence[str]] = ()
    """Identities of the lists that the detail page shows, narrowed to its row."""
    related_row_limit: ClassVar[int | None] = RELATED_ROW_COUNT

    def save_row(self, session: Session, editor: Editor, pk: str | None, data: Any) -> Any:
        """Create the row, or update the row `pk`, and record the change."""
        raise NotImplementedError

    def get_return_url(self, row: Any) -> str:
        return build_row_url(row)

    def is_deletable(self, row: Any) -> bool:
        return False

    def select_rows(self, parameters: Mapping[str, str]) -> Select[Any]:
        scope = {name: parameters[name] for name in self.scopes if name in parameters}
        query: Select[Any] = select(self.model).filter_by(**scope)
        condition = self.filters.get(parameters.get("filter", ""))
        return query if condition is None else query.where(condition)

    def list_query(self, request: Request) -> Select[Any]:
        return self.select_rows(request.query_params)

    def search_expression(self, field: Any, term: str) -> ColumnElement[bool]:
        return build_search_condition(term, field)

    async def require_row(self, request: Request) -> Any:
        row = await self.get_object_for_details(request)
        if row is None:
            raise HTTPException(404)
        return row

    async def load_related_list(self, request: Request, scope: Mapping[str, str]) -> RelatedList:
        limit = self.related_row_limit
        query = self.sort_query(self.select_rows(scope), request).limit(limit and limit + 1)
        rows = await self._run_query(query)
        return RelatedList(self, rows[:limit], scope, has_more=len(rows) > len(rows[:limit]))

    async def details_context(self, request: Request) -> dict[str, Any]:
        scope = {f"{self.identity}_id": request.path_params["pk"]}
        views = get_record_views(self._admin_ref)
        lists = [await views[name].load_related_list(request, scope) for name in self.related_views]
        return {"related_lists": lists}

    async def get_form_data_for_edit(self, obj: Any) -> dict[str, Any]:
        form = (await self.scaffold_form())()
        return {
            field.name: format_price_input(getattr(obj, field.name), obj.currency)
            if isinstance(field, PriceField)
            else getattr(obj, field.name)
            for field in form
        }

    async def insert_model(self, request: Request, data: dict[str, Any]) -> Any:
        return await self._save_form(request, None, data)

    async def update_model(self, request: Request, pk: str, data: dict[str, Any]) -> Any:
        return await self._save_form(request, pk, data)

    async def _save_form(self, request: Request, pk: str | None, data: dict[str, Any]) -> Any:
        try:
            row = await run_change(request, self.save_row, pk, data)
        except DomainError as error:
            message, field = describe_error(error), FIELDS_BY_ERROR_CODE.get(error.code)
            if field in data:
                raise ModelValidationError(**{field: message}) from error
            raise ModelValidationError(message) from error
        self.confirm_save(request, row)
        return row

    def confirm_save(self, request: Request, row: Any) -> None:
        Flash.success(request, translate("common.saved"))


class DeletableView(RecordView):
    """Deletes through a form. SQLAdmin's own route shows any exception's text verbatim."""

    def delete_row(self, session: Session, editor: Editor, row: Any) -> None:
        raise NotImplementedError

    def is_deletable(self, row: Any) -> bool:
        return True

    def get_parent_url(self, row: Any) -> str:
        return build_url(self.identity, "list")

    async def delete_model(self, request: Request, pk: Any) -> None:
        def delete_stored_row(session: Session, editor: Editor) -> None:
            key = object_identifier_values(pk, self.model)
            self.delete_row(session, editor, session.get_one(self.model, key, with_for_update=True))

        await run_change(request, delete_stored_row)

    @expose("/remove/{pk}", methods=["POST"])
    async def remove_row(self, request: Request) -> Response:
        row = await self.require_row(request)
        url = self.get_return_url(row)
        with flash_outcome(request, f"{self.identity}.deleted"):
            await self.delete_model(request, request.path_params["pk"])
            url = self.get_parent_url(row)
        return redirect_to(url)


def get_record_views(admin: BaseAdmin) -> dict[str, RecordView]:
    return {view.identity: view for view in admin.views if isinstance(view, RecordView)}

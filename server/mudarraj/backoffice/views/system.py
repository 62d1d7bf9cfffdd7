from collections.abc import Mapping
from typing import Any

from sqlalchemy import Select
from sqlalchemy.orm import Session

from mudarraj.backoffice import forms
from mudarraj.backoffice.administrators import add_administrator, remove_administrator
from mudarraj.backoffice.audit import Editor
from mudarraj.backoffice.models import Administrator
from mudarraj.backoffice.records import AuditEntry
from mudarraj.backoffice.views.base import DeletableView, RecordView


class AdministratorView(DeletableView, model=Administrator):
    category = "system"
    icon = "shield-lock"
    can_create = True
    can_view_details = False
    form = forms.AdministratorForm
    column_list = column_details_list = ("email", "created_at")
    column_default_sort = "email"

    def select_rows(self, parameters: Mapping[str, str]) -> Select[Any]:
        return super().select_rows(parameters).where(Administrator.is_active)

    def get_return_url(self, row: Administrator) -> str:
        return self.get_parent_url(row)

    def save_row(self, session: Session, editor: Editor, pk: str | None, data: Any) -> Any:
        return add_administrator(session, editor, data["email"])

    def delete_row(self, session: Session, editor: Editor, row: Administrator) -> None:
        remove_administrator(session, editor, row.email)


class AuditView(RecordView, model=AuditEntry):
    category = "system"
    icon = "history"
    can_view_details = False
    column_list = ("created_at", "administrator", "item", "change", "affected_user")
    column_details_list = column_list
    column_default_sort = ("id", True)
    column_searchable_list = ("reference", "administrator.email", "user.email")

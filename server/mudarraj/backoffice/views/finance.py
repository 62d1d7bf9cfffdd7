from collections.abc import Mapping
from typing import Any, ClassVar

from sqladmin import Secret, expose
from sqlalchemy import Select, select
from sqlalchemy.orm import Session
from starlette.requests import Request
from starlette.responses import Response

from mudarraj.backoffice import forms
from mudarraj.backoffice.audit import Editor, record_change
from mudarraj.backoffice.records import Payment, Voucher
from mudarraj.backoffice.urls import build_row_url
from mudarraj.backoffice.views.base import RecordView
from mudarraj.backoffice.vouchers import issue_audited_vouchers
from mudarraj.backoffice.web import flash_outcome, get_context, redirect_to, run_change
from mudarraj.checkout.fulfilment import refund_course_payment
from mudarraj.payments.models import VoucherCharge
from mudarraj.payments.refunds import send_refunds

# A course payment that failed for lack of balance would show that the voucher paid for therapy.
IS_VISIBLE_PAYMENT = (Payment.kind == "course") & Payment.status.in_(["succeeded", "refunded"])


class VoucherView(RecordView, model=Voucher):
    """Omits the balance: with the course payments, it would reveal the therapy payments."""

    category = "finance"
    icon = "ticket"
    can_create = True
    form = forms.VoucherForm
    column_list = ("voucher", "amount_minor", "created_at")
    column_details_list = ("amount_minor", "created_at")
    column_default_sort: ClassVar = [("created_at", True), ("id", False)]
    column_searchable_list = ("code_suffix",)
    related_views = ("payment",)

    async def insert_model(self, request: Request, data: dict[str, Any]) -> Any:
        secret_key = get_context(request).settings.secret_key
        return await super().insert_model(request, data | {"secret_key": secret_key})

    def save_row(self, session: Session, editor: Editor, pk: str | None, data: Any) -> list[str]:
        return issue_audited_vouchers(session, editor, **data)

    def confirm_save(self, request: Request, row: list[str]) -> None:
        Secret.reveal_once(request, "\n".join(row))


class PaymentView(RecordView, model=Payment):
    category = "finance"
    icon = "receipt"
    details_template = "payment.html"
    column_list = ("payment", "user", "course", "created_at", "status")
    column_details_list = ("user", "course", "amount_minor", "method", "created_at")
    column_default_sort = ("created_at", True)
    column_searchable_list = ("user.email", "user.display_name", "course.code")
    filters: ClassVar = {"refunds": Payment.refund_requested_at.is_not(None)}
    scopes = ("course_id", "user_id")

    def select_rows(self, parameters: Mapping[str, str]) -> Select[Any]:
        query = super().select_rows(parameters).where(IS_VISIBLE_PAYMENT)
        if voucher_id := parameters.get("voucher_id"):
            charged_ids = select(VoucherCharge.payment_id).filter_by(voucher_id=voucher_id)
            return query.where(Payment.id.in_(charged_ids))
        return query

    def details_query(self, request: Request) -> Select[Any]:
        return super().details_query(request).where(IS_VISIBLE_PAYMENT)

    @expose("/refund/{pk}", methods=["POST"])
    async def refund_payment(self, request: Request) -> Response:
        payment = await self.require_row(request)
        with flash_outcome(request, "payment.refunded"):
            await run_change(request, record_refund, payment)
            await send_refunds(get_context(request), Payment.id == payment.id)
        return redirect_to(build_row_url(payment))


def record_refund(session: Session, editor: Editor, payment: Payment) -> None:
    refund_course_payment(session, payment.id, editor.now)
    reference = f"{payment.course.code}, {payment.label}"
    record_change(session, editor, "refunded", "payment", reference, user_id=payment.user_id)

"""How each column appears, in lists and on detail pages. Plain strings are escaped later."""

from collections.abc import Callable
from datetime import datetime, timedelta
from typing import Any

from markupsafe import Markup

from mudarraj.backoffice import records
from mudarraj.backoffice.i18n import has_message, select_text, translate
from mudarraj.backoffice.prices import format_price
from mudarraj.backoffice.urls import build_row_url

STATUS_VARIANTS = {
    **dict.fromkeys(["published", "ready", "verified", "succeeded"], "success"),
    **dict.fromkeys(["queued", "running"], "accent"),
    **dict.fromkeys(["unverified", "refund_pending", "deletion_requested"], "warning"),
    "failed": "danger",
}
# A null user_id on one of these entries means that the user was erased.
KINDS_WITH_USER = {"user", "course-staff", "enrolment", "therapist", "payment"}


def render_link(row: Any) -> Markup:
    return Markup('<a href="{}"><bdi>{}</bdi></a>').format(build_row_url(row), row.label)


def render_status(status: str) -> Markup:
    variant, text = STATUS_VARIANTS.get(status, "muted"), translate(f"statuses.{status}")
    return Markup('<span class="pill pill-{}">{}</span>').format(variant, text)


def render_left_to_right(text: object) -> Markup:
    return Markup('<bdi dir="ltr" class="text-nowrap">{}</bdi>').format(text) if text else Markup()


def render_time(time: datetime) -> Markup:
    """The page's script rewrites the text in the browser's time zone."""
    return Markup('<time datetime="{}">{:%Y-%m-%d %H:%M} UTC</time>').format(time.isoformat(), time)


def render_price(amount_minor: int, currency: str) -> str:
    if amount_minor == 0:
        return translate("common.free")
    return render_left_to_right(format_price(amount_minor, currency))


def render_user(user: records.User | None) -> str:
    if user is None:
        return translate("common.erased_user")
    address = Markup('<small dir="ltr">{}</small>').format(user.email) if user.display_name else ""
    return render_link(user) + address


def render_payment_status(payment: records.Payment) -> Markup:
    return render_status("refund_pending" if payment.refund_status == "pending" else payment.status)


def describe_method(method: str) -> str:
    key = f"methods.{method}"
    return translate(key) if has_message(key) else method.replace("_", " ").capitalize()


def render_change(entry: records.AuditEntry) -> Markup:
    fields = translate("common.list_separator").join(
        translate(f"fields.{name.removesuffix('_id')}") for name in entry.changed_fields
    )
    return Markup("{}<small>{}</small>").format(translate(f"actions.{entry.action}"), fields)


def render_audit_item(entry: records.AuditEntry) -> Markup:
    return Markup("{} {}").format(
        translate(f"{entry.kind}.name"), render_left_to_right(entry.reference)
    )


FORMATTERS: dict[str, Callable[[Any], object]] = {
    "name": render_link,
    "title": render_link,
    "code": lambda row: render_left_to_right(row.code),
    "email": lambda row: render_left_to_right(row.email),
    "university": lambda row: render_link(row.university),
    "college": lambda row: render_link(row.college),
    "major": lambda row: render_link(row.major),
    "course": lambda row: render_link(row.course),
    "user": lambda row: render_user(row.user),
    "created_at": lambda row: render_time(row.created_at),
    "lecturer": lambda row: select_text(row.lecturer_name_ar, row.lecturer_name_en),
    "language": lambda row: translate(f"languages.{row.language}"),
    "subject": lambda row: translate(f"subjects.{row.subject}"),
    "price_minor": lambda row: render_price(row.price_minor, row.currency),
    "fee_minor": lambda row: render_price(row.fee_minor, row.currency),
    "amount_minor": lambda row: render_price(row.amount_minor, row.currency),
    "published": lambda row: render_status("published" if row.published else "draft"),
    "videos": lambda row: translate("common.ratio", part=row.video_count, total=row.lecture_count),
    "video": lambda row: render_status(row.video_status),
    "duration_sec": lambda row: render_left_to_right(timedelta(seconds=row.duration_sec)),
    "role": lambda row: translate(f"roles.{row.role}"),
    "account": lambda row: render_status(
        "deletion_requested" if row.deletion_requested_at else "active"
    ),
    "source": lambda row: translate(f"sources.{row.source}"),
    "verified": lambda row: render_status("verified" if row.verified else "unverified"),
    "voucher": render_link,
    "payment": render_link,
    "status": render_payment_status,
    "method": lambda row: describe_method(row.method),
    "administrator": lambda row: (
        render_left_to_right(row.administrator.email)
        if row.administrator
        else translate("common.command_line")
    ),
    "change": render_change,
    "item": render_audit_item,
    "affected_user": lambda row: render_user(row.user) if row.kind in KINDS_WITH_USER else "",
}


def format_cell(row: object, column: str) -> object:
    value = FORMATTERS[column](row) if column in FORMATTERS else getattr(row, column)
    return "—" if value in (None, "") else value

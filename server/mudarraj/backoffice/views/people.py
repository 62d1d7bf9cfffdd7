from typing import Any, ClassVar

from sqladmin import expose
from sqlalchemy import select
from sqlalchemy.orm import Session
from starlette.requests import Request
from starlette.responses import Response

from mudarraj.accounts.service import get_or_create_user
from mudarraj.backoffice import forms, people
from mudarraj.backoffice.audit import Editor, record_change
from mudarraj.backoffice.i18n import get_language
from mudarraj.backoffice.records import CourseStaff, Enrolment, Therapist, User
from mudarraj.backoffice.urls import build_row_url, build_url
from mudarraj.backoffice.views.base import DeletableView, RecordView
from mudarraj.backoffice.web import flash_outcome, redirect_to, run_change
from mudarraj.core.errors import ConflictError
from mudarraj.therapy.administration import verify_therapist, withdraw_verification


class UserView(RecordView, model=User):
    category = "people"
    icon = "users"
    can_create = can_edit = True
    form = forms.UserForm
    column_list = ("name", "email", "role", "created_at", "account")
    column_details_list = ("email", "role", "created_at", "account")
    column_default_sort = "email"
    column_sortable_list = ("email", "created_at")
    column_searchable_list = ("email", "display_name")
    filters: ClassVar = {role: User.role == role for role in ("student", "staff", "therapist")}
    related_views = ("enrolment", "course-staff", "payment")

    def save_row(self, session: Session, editor: Editor, pk: str | None, data: Any) -> Any:
        if pk:
            user: Any = session.get_one(User, pk)
        elif session.scalar(select(User.id).where(User.email == data["email"])):
            raise ConflictError("email_taken", "email belongs to an existing user")
        else:
            user = get_or_create_user(session, data["email"], get_language(), editor.now)
            record_change(session, editor, "created", "user", user_id=user.id)
        people.change_role(session, editor, user, data["role"])
        return user


class MembershipView(DeletableView):
    """A row that links a user to a course, and has no page of its own."""

    category = "people"
    can_create = True
    can_view_details = False
    column_details_list = ("course", "user")
    column_searchable_list = ("user.email", "user.display_name", "course.code")
    scopes = ("course_id", "user_id")

    def get_return_url(self, row: Any) -> str:
        return build_url("course", "details", row.course_id)

    def get_parent_url(self, row: Any) -> str:
        return self.get_return_url(row)


class CourseStaffView(MembershipView, model=CourseStaff):
    icon = "chalkboard-teacher"
    form = forms.CourseStaffForm
    column_list = ("user", "course", "role")

    def save_row(self, session: Session, editor: Editor, pk: str | None, data: Any) -> Any:
        course_id, user_id = data["course_id"], data["user_id"]
        return people.assign_staff(session, editor, course_id, user_id, data["staff_role"])

    def delete_row(self, session: Session, editor: Editor, row: CourseStaff) -> None:
        people.remove_staff(session, editor, row)


class EnrolmentView(MembershipView, model=Enrolment):
    icon = "user-check"
    form = forms.EnrolmentForm
    column_list = ("user", "course", "source", "created_at")
    column_default_sort = ("created_at", True)
    filters: ClassVar = {source: Enrolment.source == source for source in ("granted", "paid")}

    def save_row(self, session: Session, editor: Editor, pk: str | None, data: Any) -> Any:
        return people.grant_enrolment(session, editor, data["course_id"], data["user_id"])

    def is_deletable(self, row: Enrolment) -> bool:
        return row.source == "granted"

    def delete_row(self, session: Session, editor: Editor, row: Enrolment) -> None:
        people.revoke_enrolment(session, editor, row)


class TherapistView(RecordView, model=Therapist):
    category = "people"
    icon = "heart-handshake"
    can_create = can_edit = True
    form = forms.TherapistForm
    details_template = "therapist.html"
    column_list = ("name", "user", "licence_number", "fee_minor", "verified")
    column_details_list = (
        *("name_ar", "name_en", "user", "licence_number", "fee_minor", "bio_ar", "bio_en"),
    )
    column_default_sort = "name_en"
    column_searchable_list = ("name_ar", "name_en", "licence_number", "user.email")
    filters: ClassVar = {
        "unverified": ~Therapist.verified,
        "verified": Therapist.verified.is_(True),
    }

    def save_row(self, session: Session, editor: Editor, pk: str | None, data: Any) -> Any:
        values = {name: value for name, value in data.items() if name != "user_id"}
        therapist = session.get_one(Therapist, pk) if pk else Therapist(user_id=data["user_id"])
        people.save_therapist(session, editor, therapist, values)
        return therapist

    @expose("/verify/{pk}", methods=["POST"])
    async def verify_licence(self, request: Request) -> Response:
        therapist = await self.require_row(request)
        with flash_outcome(request, "therapist.verified"):
            await run_change(request, record_verification, therapist.user_id)
        return redirect_to(build_row_url(therapist))

    @expose("/withdraw/{pk}", methods=["POST"])
    async def withdraw_licence(self, request: Request) -> Response:
        therapist = await self.require_row(request)
        with flash_outcome(request, "therapist.withdrawn"):
            await run_change(request, record_withdrawal, therapist.user_id)
        return redirect_to(build_row_url(therapist))


def record_verification(session: Session, editor: Editor, user_id: str) -> None:
    verify_therapist(session, user_id)
    record_change(session, editor, "verified", "therapist", user_id=user_id)


def record_withdrawal(session: Session, editor: Editor, user_id: str) -> None:
    withdraw_verification(session, user_id, editor.now)
    record_change(session, editor, "withdrawn", "therapist", user_id=user_id)

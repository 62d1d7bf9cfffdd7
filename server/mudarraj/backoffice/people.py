"""Roles, course staff, therapists and granted enrolments."""

from collections.abc import Mapping

from sqlalchemy import delete, select, update
from sqlalchemy.orm import Session

from mudarraj.accounts.models import Role, User
from mudarraj.backoffice.audit import Editor, list_changed_fields, record_change
from mudarraj.catalogue.models import Course, CourseStaff, StaffRole
from mudarraj.core.errors import ConflictError
from mudarraj.enrolments.models import Enrolment
from mudarraj.enrolments.service import create_enrolment, delete_enrolment
from mudarraj.media.licences import revoke_licences
from mudarraj.therapy.administration import withdraw_verification
from mudarraj.therapy.models import Therapist


def change_role(session: Session, editor: Editor, user: User, role: Role) -> None:
    """Set the role, and end everything that the previous role allowed."""
    if user.role == role:
        return
    if user.role == "staff":
        memberships = select(CourseStaff).where(CourseStaff.user_id == user.id)
        for membership in session.scalars(memberships).all():
            remove_staff(session, editor, membership)
    if user.role == "therapist" and session.get(Therapist, user.id) is not None:
        withdraw_verification(session, user.id, editor.now)
    user.role = role
    record_change(session, editor, f"made_{role}", "user", user_id=user.id)


def promote_student(session: Session, editor: Editor, user_id: str, role: Role) -> None:
    """Refuse to replace another role as a side effect, because that removes its access."""
    user = session.get_one(User, user_id)
    if user.role not in ("student", role):
        raise ConflictError("role_conflict", f"user {user_id!r} has role {user.role!r}")
    change_role(session, editor, user, role)


def assign_staff(
    session: Session, editor: Editor, course_id: str, user_id: str, role: StaffRole
) -> CourseStaff:
    course = session.get_one(Course, course_id)
    promote_student(session, editor, user_id, "staff")
    membership = session.merge(CourseStaff(course_id=course_id, user_id=user_id, role=role))
    refresh_lecturer(session, course_id)
    record_change(session, editor, f"made_{role}", "course-staff", course.code, user_id=user_id)
    return membership


def remove_staff(session: Session, editor: Editor, membership: CourseStaff) -> None:
    course, user_id = session.get_one(Course, membership.course_id), membership.user_id
    session.execute(delete(CourseStaff).filter_by(course_id=course.id, user_id=user_id))
    refresh_lecturer(session, course.id)
    record_change(session, editor, "deleted", "course-staff", course.code, user_id=user_id)


def refresh_lecturer(session: Session, course_id: str) -> None:
    lecturer_id = session.scalar(
        select(CourseStaff.user_id)
        .filter_by(course_id=course_id, role="lecturer")
        .order_by(CourseStaff.user_id)
        .limit(1)
    )
    session.execute(update(Course).filter_by(id=course_id).values(lecturer_id=lecturer_id))


def save_therapist(
    session: Session, editor: Editor, therapist: Therapist, values: Mapping[str, object]
) -> None:
    is_new = therapist not in session
    changed_fields = [] if is_new else list_changed_fields(therapist, values)
    if is_new:
        if session.get(Therapist, therapist.user_id):
            raise ConflictError("therapist_exists", f"user {therapist.user_id!r} has a profile")
        promote_student(session, editor, therapist.user_id, "therapist")
    for name, value in values.items():
        setattr(therapist, name, value)
    session.add(therapist)
    action = "created" if is_new else "updated"
    record_change(
        session,
        editor,
        action,
        "therapist",
        user_id=therapist.user_id,
        changed_fields=changed_fields,
    )


def grant_enrolment(session: Session, editor: Editor, course_id: str, user_id: str) -> Enrolment:
    course, user = session.get_one(Course, course_id), session.get_one(User, user_id)
    if not create_enrolment(session, user.id, course.id, "granted", editor.now):
        raise ConflictError("already_enrolled", f"user {user_id!r} is enrolled in {course.code}")
    record_change(session, editor, "created", "enrolment", course.code, user_id=user_id)
    return session.scalars(select(Enrolment).filter_by(course_id=course_id, user_id=user_id)).one()


def revoke_enrolment(session: Session, editor: Editor, enrolment: Enrolment) -> None:
    if enrolment.source != "granted":
        raise ConflictError("enrolment_not_granted", f"source is {enrolment.source!r}")
    course, user_id = session.get_one(Course, enrolment.course_id), enrolment.user_id
    delete_enrolment(session, user_id, course.id)
    revoke_licences(session, user_id, course.id)
    record_change(session, editor, "deleted", "enrolment", course.code, user_id=user_id)

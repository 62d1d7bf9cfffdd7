import pytest
from sqlalchemy import delete

from mudarraj.accounts.models import User
from mudarraj.backoffice.models import AuditEntry
from mudarraj.catalogue.models import Course, CourseStaff
from mudarraj.enrolments.models import Enrolment
from mudarraj.therapy.models import Therapist
from tests.support.backoffice import find_row, read_text
from tests.support.payments import is_enrolled, list_rows, pay_for_course
from tests.support.therapy import book_slot, create_slot, create_therapist, get_booking


@pytest.fixture
def course(factory):
    return factory.create_course(price_minor=12_500)


def change_role(admin, user, role):
    return admin.post(f"/user/edit/{user.id}", data={"email": "a@university.example", "role": role})


def assign_lecturer(admin, course, user):
    values = {"course_id": course.id, "user_id": user.id, "staff_role": "lecturer"}
    return admin.post("/course-staff/create", data=values)


def grant_enrolment(admin, course, user):
    return admin.post("/enrolment/create", data={"course_id": course.id, "user_id": user.id})


def test_user_can_be_added_before_their_first_sign_in(admin, context):
    admin.post("/user/create", data={"email": "Huda@University.example", "role": "staff"})

    assert find_row(context, User, email="huda@university.example").role == "staff"


def test_adding_an_existing_address_does_not_change_its_role(admin, context, factory):
    factory.create_user(email="rana@university.example", role="therapist")

    admin.post("/user/create", data={"email": "rana@university.example", "role": "student"})

    assert find_row(context, User).role == "therapist"


def test_assigned_student_becomes_the_courses_lecturer(admin, context, course, student):
    assign_lecturer(admin, course, student)

    assert student.get("/me").json()["role"] == "staff"
    assert find_row(context, Course).lecturer_id == student.id


def test_therapist_cannot_be_assigned_to_a_course(admin, course, factory):
    response = assign_lecturer(admin, course, create_therapist(factory))

    assert "This user has another role" in read_text(response)


def test_removed_staff_member_is_no_longer_the_lecturer(admin, context, course, student):
    assign_lecturer(admin, course, student)

    admin.post(f"/course-staff/remove/{course.id};{student.id}")

    assert find_row(context, Course).lecturer_id is None


def test_leaving_the_staff_role_ends_course_assignments(admin, context, course, factory):
    change_role(admin, factory.create_staff(course), "student")

    assert list_rows(context, CourseStaff) == []


def test_leaving_the_therapist_role_cancels_future_bookings(admin, factory, student, clock):
    therapist = create_therapist(factory)
    booking = book_slot(student, create_slot(therapist, clock))

    change_role(admin, therapist, "student")

    assert get_booking(student, booking)["status"] == "cancelled"


def test_therapist_is_listed_only_after_verification(admin, factory, student):
    user = factory.create_user()
    values = {"licence_number": "PSY-7", "name_en": "Rana", "fee_minor": "20", "currency": "JOD"}
    admin.post("/therapist/create", data=values | {"user_id": user.id})
    assert student.get("/therapists").json()["items"] == []

    admin.post(f"/therapist/verify/{user.id}")

    assert student.get(f"/therapists/{user.id}").json()["feeMinor"] == 20_000


def test_withdrawn_verification_delists_the_therapist(admin, factory, student):
    admin.post(f"/therapist/withdraw/{create_therapist(factory).id}")

    assert student.get("/therapists").json()["items"] == []


def test_licence_number_can_be_corrected(admin, context, factory):
    therapist = create_therapist(factory)
    values = {"licence_number": "PSY-9", "name_en": "Rana", "fee_minor": "20", "currency": "JOD"}

    admin.post(f"/therapist/edit/{therapist.id}", data=values | {"user_id": therapist.id})

    assert find_row(context, Therapist).licence_number == "PSY-9"


def test_granted_enrolment_unlocks_a_paid_course(admin, course, student):
    grant_enrolment(admin, course, student)

    assert is_enrolled(student, course)


def test_granted_enrolment_can_be_revoked(admin, context, course, factory):
    student = factory.create_enrolled_student(course)

    admin.post(f"/enrolment/remove/{find_row(context, Enrolment).id}")

    assert not is_enrolled(student, course)


def test_paid_enrolment_cannot_be_revoked_without_a_refund(admin, context, course, student):
    pay_for_course(student, course)

    admin.post(f"/enrolment/remove/{find_row(context, Enrolment).id}")

    assert is_enrolled(student, course)


def test_refused_change_leaves_no_audit_entry(admin, context, course, factory):
    grant_enrolment(admin, course, factory.create_enrolled_student(course))

    assert find_row(context, AuditEntry, kind="enrolment") is None


def test_audit_log_keeps_nothing_of_an_erased_user(admin, context, course):
    admin.post("/user/create", data={"email": "layla@university.example", "role": "student"})
    user = find_row(context, User)
    grant_enrolment(admin, course, user)
    values = {"licence_number": "layla-1", "name_en": "layla", "fee_minor": "0", "currency": "JOD"}
    admin.post("/therapist/create", data=values | {"user_id": user.id})
    assert "layla" in read_text(admin.get("/audit-entry/list"))

    context.database.write(lambda session: session.execute(delete(User)))

    stored_values = str([vars(entry) for entry in list_rows(context, AuditEntry)])
    assert "layla" not in stored_values
    assert user.id not in stored_values
    assert "Deleted account" in read_text(admin.get("/audit-entry/list"))

from io import BytesIO

import pytest
from PIL import Image

from mudarraj.backoffice.models import AuditEntry
from mudarraj.catalogue.models import Course, Lecture, Major, University
from mudarraj.progress.models import LectureProgress
from tests.support.backoffice import find_row, read_text
from tests.support.messaging import encode_image


@pytest.fixture
def course_form(factory):
    return {
        "code": "MED101",
        "title_ar": "الإِحْصَاء",
        "major_id": factory.create_major().id,
        "language": "ar",
        "subject": "statistics",
        "price_minor": "١٢٫٥",
        "currency": "JOD",
    }


def list_lecture_ids(student, course):
    return [item["id"] for item in student.get(f"/courses/{course.id}").json()["lectures"]]


def upload_cover(admin, course, content):
    return admin.post(f"/course/cover/{course.id}", files={"file": ("cover.png", content)})


def test_price_is_accepted_in_arabic_digits(admin, context, course_form):
    admin.post("/course/create", data=course_form)

    assert find_row(context, Course, code="MED101").price_minor == 12_500


def test_students_find_a_course_only_after_it_is_published(admin, context, course_form, student):
    admin.post("/course/create", data=course_form)
    assert student.get("/courses?query=احصاء").json()["items"] == []

    admin.post(f"/course/publish/{find_row(context, Course, code='MED101').id}")

    assert len(student.get("/courses?query=احصاء").json()["items"]) == 1


@pytest.mark.parametrize(
    ("changes", "expected_message"),
    [
        ({"price_minor": "12,500"}, "Write 12.5 or 12500"),
        ({"price_minor": ""}, "A value is required"),
        ({"title_ar": " "}, "A name is required"),
        ({"title_ar": "a\0b"}, "invisible characters"),
        ({"code": "a/b"}, "is not a valid code"),
        ({"major_id": "unknown"}, "no longer exists"),
    ],
)
def test_invalid_course_is_refused_with_the_cause(admin, course_form, changes, expected_message):
    response = admin.post("/course/create", data=course_form | changes)

    assert expected_message in read_text(response)


def test_refused_form_keeps_its_input(admin, course_form):
    response = admin.post("/course/create", data=course_form | {"code": ""})

    assert 'value="١٢٫٥"' in response.text
    assert f'<option value="{course_form["major_id"]}" selected>' in response.text


def test_code_must_be_unique_in_any_case(admin, factory, course_form):
    factory.create_course(code="med101")

    assert "already in use" in read_text(admin.post("/course/create", data=course_form))


def test_edit_form_shows_the_price_in_major_units(admin, factory):
    course = factory.create_course(price_minor=12_500)

    assert 'value="12.5"' in admin.get(f"/course/edit/{course.id}").text


def test_edit_is_audited_with_the_changed_fields(admin, context, course_form):
    admin.post("/course/create", data=course_form)
    course = find_row(context, Course, code="MED101")

    admin.post(f"/course/edit/{course.id}", data=course_form | {"price_minor": "0"})

    assert find_row(context, AuditEntry, action="updated").changed_fields == ["price_minor"]


def test_renamed_major_finds_its_courses(admin, factory, student):
    major = factory.create_major()
    factory.create_course(major)
    values = {"code": major.code, "name_en": "Dentistry", "college_id": major.college_id}

    admin.post(f"/major/edit/{major.id}", data=values)

    assert len(student.get("/courses?query=dentistry").json()["items"]) == 1


def test_new_lecture_without_a_position_goes_last(admin, context, factory):
    course = factory.create_course()
    factory.create_lecture(course)

    admin.post("/lecture/create", data={"code": "NEW", "title_en": "New", "course_id": course.id})

    assert find_row(context, Lecture, code="NEW").order == 2


def test_moving_a_lecture_changes_the_order_for_students(admin, factory, student):
    course = factory.create_course()
    first, second, third = (factory.create_lecture(course).id for _ in range(3))

    admin.post(f"/lecture/move/{third}?direction=up")

    assert list_lecture_ids(student, course) == [first, third, second]


def test_renaming_a_lecture_keeps_its_position(admin, factory, student):
    course = factory.create_course()
    first, second = (factory.create_lecture(course, order=order) for order in (10, 20))
    values = {"code": first.code, "title_en": "Renamed", "course_id": course.id, "order": "10"}

    admin.post(f"/lecture/edit/{first.id}", data=values)

    assert list_lecture_ids(student, course) == [first.id, second.id]


def test_lecture_cannot_move_to_another_course(admin, context, factory):
    lecture = factory.create_lecture(factory.create_course())
    values = {"code": lecture.code, "title_en": "Moved", "course_id": factory.create_course().id}

    admin.post(f"/lecture/edit/{lecture.id}", data=values)

    assert find_row(context, Lecture, title_en="Moved").course_id == lecture.course_id


def test_unused_course_is_deleted_with_its_lectures(admin, context, factory):
    lecture = factory.create_lecture(factory.create_course())

    admin.post(f"/course/remove/{lecture.course_id}")

    assert find_row(context, Lecture, id=lecture.id) is None


def test_course_with_students_cannot_be_deleted(admin, factory):
    course = factory.create_course()
    factory.create_enrolled_student(course)

    assert "Unpublish it instead" in read_text(admin.post(f"/course/remove/{course.id}"))


@pytest.mark.parametrize(("viewer", "is_deleted"), [("student", False), ("staff", True)])
def test_only_a_students_progress_protects_a_lecture(admin, context, factory, viewer, is_deleted):
    course = factory.create_course()
    lecture = factory.create_lecture(course)
    create_viewer = factory.create_staff if viewer == "staff" else factory.create_enrolled_student
    report = {"lectureId": lecture.id, "positionSec": 9, "watchedSec": 9, "completed": False}
    items = [report | {"updatedAt": context.clock.now().isoformat()}]
    create_viewer(course).put("/progress", json={"items": items}).raise_for_status()

    admin.post(f"/lecture/remove/{lecture.id}")

    assert (find_row(context, LectureProgress, lecture_id=lecture.id) is None) == is_deleted


@pytest.mark.parametrize(("model", "child"), [(University, "colleges"), (Major, "courses")])
def test_entry_with_children_cannot_be_deleted(admin, context, factory, model, child):
    factory.create_course()

    response = admin.post(f"/{model.__name__.lower()}/remove/{find_row(context, model).id}")

    assert f"has {child}. Move or delete them first" in read_text(response)


def test_major_that_a_student_chose_cannot_be_deleted(admin, factory):
    major = factory.create_major()
    factory.create_user(major_id=major.id)

    assert "Students have chosen this" in read_text(admin.post(f"/major/remove/{major.id}"))


def test_cover_is_served_as_a_jpeg(admin, client, context, factory):
    upload_cover(admin, factory.create_course(), encode_image(image_format="PNG"))

    content = client.get(f"/covers/{find_row(context, Course).cover_id}").content

    assert Image.open(BytesIO(content)).format == "JPEG"


def test_cover_may_exceed_the_api_body_limit(admin, context, factory):
    upload_cover(admin, factory.create_course(), encode_image((900, 900), "PNG", compress_level=0))

    assert find_row(context, Course).cover_id


def test_cover_over_the_limit_is_refused(admin, factory):
    assert upload_cover(admin, factory.create_course(), bytes(11 * 1024**2)).status_code == 413


def test_replaced_cover_leaves_one_file(admin, factory, settings):
    course = factory.create_course()

    upload_cover(admin, course, encode_image(image_format="PNG"))
    upload_cover(admin, course, encode_image(image_format="PNG"))

    assert len(list(settings.cover_directory.iterdir())) == 1


def test_cover_that_is_not_an_image_is_refused(admin, factory):
    response = upload_cover(admin, factory.create_course(), b"<svg/>")

    assert "not a JPEG, PNG or WebP image" in read_text(response)

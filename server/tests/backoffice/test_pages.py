import inspect
import re
from string import Formatter

import pytest
from sqlalchemy import event, text
from sqlalchemy.exc import DBAPIError, OperationalError

from mudarraj.backoffice.i18n import load_messages
from mudarraj.backoffice.views.catalogue import CourseView
from mudarraj.media import ffmpeg, worker
from mudarraj.transcripts import subtitles
from tests.support.backoffice import read_text
from tests.support.payments import issue_voucher, pay_for_course
from tests.support.therapy import create_therapist

LINK_PATTERN = re.compile(r'(?:href|src)="/admin(/[^"#]*)"')


@pytest.fixture
def populated_catalogue(factory, context):
    course = factory.create_course(price_minor=12_500, title_en="<b>Anatomy</b>")
    factory.create_lecture(course)
    factory.create_staff(course)
    factory.create_enrolled_student(course, display_name="<b>Layla</b>")
    pay_for_course(factory.create_user(), course, issue_voucher(context, 20_000), method="voucher")
    create_therapist(factory)


def visit_linked_pages(admin):
    responses, pending_paths = {}, {"/"}
    while pending_paths:
        path = pending_paths.pop()
        response = responses[path] = admin.get(path)
        if response.headers["content-type"].startswith("text/html"):
            pending_paths |= set(LINK_PATTERN.findall(response.text)) - responses.keys()
    return responses


def list_html_pages(admin):
    responses = visit_linked_pages(admin).values()
    return [item for item in responses if item.headers["content-type"].startswith("text/html")]


@pytest.mark.usefixtures("populated_catalogue")
@pytest.mark.parametrize("language", ["ar", "en"])
def test_every_linked_page_loads(admin, language):
    admin.get("/", params={"lang": language})

    responses = visit_linked_pages(admin)

    assert len(responses) > 50
    assert [path for path, response in responses.items() if response.status_code != 200] == []


@pytest.mark.usefixtures("populated_catalogue")
def test_no_page_shows_an_id_or_a_column_name(admin):
    page_text = " ".join(map(read_text, list_html_pages(admin))).replace("parent_code", "")

    assert re.findall(r"\b[0-9a-f]{24}\b|\b[a-z]+_[a-z_]+\b|\bNone\b", page_text) == []


@pytest.mark.usefixtures("populated_catalogue")
def test_markup_in_names_stays_text(admin):
    assert [page.url for page in list_html_pages(admin) if "<b>" in page.text] == []


def test_arabic_pages_are_right_to_left(admin):
    response = admin.get("/", headers={"Accept-Language": "ar-JO"})

    assert '<html lang="ar" dir="rtl">' in response.text


def test_arabic_fields_edit_right_to_left_on_an_english_page(admin):
    assert re.search(r'<input [^>]*dir="rtl" id="title_ar"', admin.get("/course/create").text)


def test_both_languages_have_the_same_messages_and_placeholders():
    def list_placeholders(language):
        return {
            key: {name for _, name, _, _ in Formatter().parse(message) if name}
            for key, message in load_messages(language).items()
        }

    assert list_placeholders("ar") == list_placeholders("en")


def test_every_encoding_and_caption_error_has_a_message():
    source = "".join(map(inspect.getsource, [ffmpeg, worker, subtitles]))

    codes = re.findall(r'(?:Encoding|Subtitle)Error\(\s*"(\w+)"', source)

    assert codes
    assert [code for code in codes if f"errors.{code}" not in load_messages("en")] == []


@pytest.mark.parametrize("identity", ["course", "lecture", "user", "enrolment", "course-staff"])
def test_list_query_count_does_not_grow_with_the_row_count(admin, factory, context, identity):
    statements = []
    event.listen(
        context.database.read_engine, "before_cursor_execute", lambda *_: statements.append(1)
    )

    def count_queries_after_adding(course_count):
        for _ in range(course_count):
            course = factory.create_course()
            factory.create_lecture(course)
            factory.enrol(factory.create_staff(course), course)
        statements.clear()
        admin.get(f"/{identity}/list").raise_for_status()
        return len(statements)

    assert count_queries_after_adding(1) == count_queries_after_adding(4)


def test_form_does_not_load_the_rows_that_it_can_refer_to(admin, student):
    assert student.id not in admin.get("/enrolment/create").text


def test_lookup_finds_a_course_by_normalised_arabic(admin, factory):
    course = factory.create_course(title_ar="مبادئ الإِحْصَاء")
    factory.create_course()

    results = admin.get("/lookup/course_id", params={"term": "احصاء"}).json()["results"]

    assert [result["id"] for result in results] == [course.id]


def test_search_treats_a_percent_sign_as_text(admin, student):
    assert "Nothing matches" in read_text(admin.get("/user/list", params={"search": "%"}))


def test_url_with_a_nul_character_is_refused(admin):
    assert admin.get("/user/list?search=%00").status_code == 400


def test_missing_record_shows_the_not_found_page(admin):
    assert "This page does not exist" in read_text(admin.get("/course/details/unknown"))


@pytest.mark.parametrize("path", ["/user/export/csv", "/user/1/email/download/"])
def test_library_exports_and_downloads_are_off(admin, path):
    assert admin.get(path).status_code == 404


def test_library_sessions_cannot_write(admin):
    with CourseView.session_maker() as session, pytest.raises(DBAPIError, match=r"read.?only"):
        session.execute(text("DELETE FROM users"))


def test_database_error_is_shown_without_sql(admin, context):
    def fail_statement(_connection, _cursor, statement, *_):
        raise OperationalError(statement, None, Exception("disk full"))

    event.listen(context.database.write_engine, "before_cursor_execute", fail_statement)

    page_text = read_text(admin.post("/university/create", data={"code": "U", "name_en": "U"}))

    assert "The change could not be stored" in page_text
    assert "SELECT" not in page_text


def test_invalid_form_says_at_the_top_that_nothing_was_saved(admin):
    response = admin.post("/university/create", data={"code": "a/b", "name_en": "U"})

    assert "Nothing was saved" in read_text(response)


def test_sorting_returns_to_the_first_page(admin, student):
    page = admin.get("/user/list", params={"page": 1}).text

    assert 'href="?sortBy=email&amp;sort=asc"' in page

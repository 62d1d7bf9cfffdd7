import pytest

from mudarraj.catalogue.search import PAGE_SIZE
from tests.support.assertions import assert_error


def find_course_ids(user, **parameters):
    return [card["id"] for card in user.get("/courses", params=parameters).json()["items"]]


@pytest.mark.parametrize(
    ("title", "query"),
    [
        ("الإِحْصَاء", "احصاء"),
        ("إحصاء", "الاحصاء"),
        ("آداب", "ٱداب"),
        ("البرمجة", "برمجه"),
        ("مستوى", "مستوي"),
        ("كيمياء", "کیمیاء"),
        ("فيزياء", "فيـــزياء"),
        ("فيزياء", "\u200fفيزياء\u200e"),
        ("التفاضل ٢", "تفاضل 2"),
        ("التفاضل 2", "تفاضل ۲"),
        ("Data Structures", "STRUCTURES data"),
        ("مقدمة في C++ (CS101)", "c++"),
    ],
)
def test_query_matches_other_spellings(factory, student, title, query):
    course = factory.create_course(title_ar=title, title_en="")
    factory.create_course()
    assert find_course_ids(student, query=query) == [course.id]


@pytest.mark.parametrize("query", ["a%y", "a_a", "%%", "ًٌ"])
def test_wildcards_and_bare_diacritics_match_nothing(factory, student, query):
    factory.create_course(title_en="Anatomy")
    assert find_course_ids(student, query=query) == []


def test_query_matches_the_lecturer(factory, student):
    course = factory.create_course(lecturer_name_ar="د. هدى منصور")
    assert find_course_ids(student, query="هدي") == [course.id]


def test_query_matches_the_major(factory, student):
    course = factory.create_course(factory.create_major(name_en="Dentistry"))
    assert find_course_ids(student, query="dent") == [course.id]


@pytest.mark.parametrize("query", ["a", " a ", "a" * 101, "a\x00b"])
def test_invalid_query_is_refused(student, query):
    assert_error(student.get("/courses", params={"query": query}), 422, "invalid_input")


def test_unpublished_course_is_not_listed(factory, student):
    factory.create_course(published=False)
    assert find_course_ids(student) == []


def test_major_filter_lists_its_courses(factory, student):
    course = factory.create_course()
    factory.create_course()
    assert find_course_ids(student, majorId=course.major_id) == [course.id]


def test_free_filter_omits_paid_courses(factory, student):
    course = factory.create_course()
    factory.create_course(price_minor=12500)
    assert find_course_ids(student, free=True) == [course.id]


def test_language_filter_omits_the_other_language(factory, student):
    course = factory.create_course(language="ar")
    factory.create_course(language="en")
    assert find_course_ids(student, language="ar") == [course.id]


def test_cursor_continues_the_list(factory, student):
    major = factory.create_major()
    courses = [factory.create_course(major) for _ in range(PAGE_SIZE + 1)]
    cursor = student.get("/courses").json()["nextCursor"]
    assert find_course_ids(student, cursor=cursor) == [courses[-1].id]


def test_card_counts_only_lectures_with_media(factory, student):
    course = factory.create_course()
    factory.create_lecture(course)
    factory.create_lecture(course, media_id=None)
    assert student.get("/courses").json()["items"][0]["lectureCount"] == 1

import pytest
from typer.testing import CliRunner

from mudarraj.cli import app
from mudarraj.transcripts.schemas import Cue
from mudarraj.transcripts.search import PAGE_SIZE
from mudarraj.transcripts.service import list_transcript_languages, save_transcript
from tests.support.assertions import assert_error


@pytest.fixture
def course(factory):
    return factory.create_course()


@pytest.fixture
def lecture(factory, course):
    return factory.create_lecture(course)


@pytest.fixture
def enrolled_student(factory, course):
    return factory.create_enrolled_student(course)


@pytest.fixture
def save_texts(context):
    def save_texts(lecture, *texts, language="en"):
        cues = [
            Cue(start_ms=index * 1000, end_ms=index * 1000 + 900, text=text)
            for index, text in enumerate(texts)
        ]
        context.database.write(save_transcript, lecture.id, language, cues)

    return save_texts


@pytest.fixture
def search_course(enrolled_student, course):
    path = f"/courses/{course.id}/transcripts/search"
    return lambda query, **parameters: enrolled_student.get(
        path, params={"query": query, **parameters}
    )


def list_texts(response):
    return [item["text"] for item in response.json()["items"]]


def test_lecture_has_one_transcript_per_language(enrolled_student, lecture, save_texts):
    save_texts(lecture, "The heart")
    save_texts(lecture, "القلب", language="ar")

    assert enrolled_student.get(f"/lectures/{lecture.id}/transcripts").json()["items"] == [
        {"language": "ar", "cues": [{"startMs": 0, "endMs": 900, "text": "القلب"}]},
        {"language": "en", "cues": [{"startMs": 0, "endMs": 900, "text": "The heart"}]},
    ]


def test_saving_replaces_the_previous_transcript(enrolled_student, lecture, save_texts):
    save_texts(lecture, "First", "Second")

    save_texts(lecture, "Corrected")

    [transcript] = enrolled_student.get(f"/lectures/{lecture.id}/transcripts").json()["items"]
    assert [cue["text"] for cue in transcript["cues"]] == ["Corrected"]


def test_transcript_requires_an_enrolment(student, lecture):
    assert_error(student.get(f"/lectures/{lecture.id}/transcripts"), 403, "enrolment_required")


def test_search_requires_an_enrolment(student, course):
    response = student.get(f"/courses/{course.id}/transcripts/search?query=heart")

    assert_error(response, 403, "enrolment_required")


@pytest.mark.parametrize(
    ("query", "text"),
    [
        ("احصاء", "يبدأ الإِحْصَاء بالوصف"),
        ("الدوره", "دورة كريبس"),
        ("68", "نحو ٦٨٪"),
        ("SINUS coronary", "The coronary\nsinus"),
        ("5%", "About 95% of values"),
    ],
)
def test_search_uses_the_catalogue_normalisation(lecture, save_texts, search_course, query, text):
    save_texts(lecture, "About 50 coronary arteries", text)

    assert list_texts(search_course(query)) == [text]


def test_phrase_that_spans_two_cues_is_one_match(lecture, save_texts, search_course):
    save_texts(lecture, "Blood returns", "through the coronary", "sinus to the atrium")

    [match] = search_course("coronary sinus").json()["items"]

    assert (match["startMs"], match["text"]) == (1000, "through the coronary sinus to the atrium")


def test_cue_with_every_term_is_not_joined_to_its_neighbours(lecture, save_texts, search_course):
    save_texts(lecture, "coronary artery", "coronary sinus", "sinus node")

    assert list_texts(search_course("coronary sinus")) == ["coronary sinus"]


def test_terms_in_cues_that_are_not_consecutive_do_not_match(lecture, save_texts, search_course):
    save_texts(lecture, "coronary artery", "atrium", "sinus node")

    assert list_texts(search_course("coronary sinus")) == []


def test_search_finds_the_words_of_a_replaced_transcript(lecture, save_texts, search_course):
    save_texts(lecture, "atrium")
    save_texts(lecture, "ventricle")

    assert list_texts(search_course("ventricle")) == ["ventricle"]


def test_matches_are_in_lecture_order_with_their_times(factory, course, save_texts, search_course):
    second = factory.create_lecture(course, order=2)
    first = factory.create_lecture(course, order=1)
    save_texts(second, "valve")
    save_texts(first, "atrium", "valve")

    items = search_course("valve").json()["items"]

    assert [(item["lectureId"], item["startMs"]) for item in items] == [
        (first.id, 1000),
        (second.id, 0),
    ]


def test_search_omits_hidden_lectures_and_other_courses(factory, course, save_texts, search_course):
    save_texts(factory.create_lecture(course, media_id=None), "valve")
    save_texts(factory.create_lecture(factory.create_course()), "valve")

    assert list_texts(search_course("valve")) == []


def test_query_of_only_diacritics_matches_nothing(lecture, save_texts, search_course):
    save_texts(lecture, "valve")

    assert list_texts(search_course("\u064e\u0640")) == []


def test_cursor_continues_the_search(lecture, save_texts, search_course):
    texts = [f"valve {index}" for index in range(PAGE_SIZE + 1)]
    save_texts(lecture, *texts)

    first_page = search_course("valve")
    second_page = search_course("valve", cursor=first_page.json()["nextCursor"])

    assert list_texts(first_page) + list_texts(second_page) == texts


def test_command_imports_a_file(context, lecture, tmp_path):
    path = tmp_path / "lecture.srt"
    path.write_text("1\n00:00:01,000 --> 00:00:02,000\nالقلب\n", encoding="utf-8")

    CliRunner().invoke(
        app, ["import-transcript", lecture.code, "ar", str(path)], obj=lambda: context
    )

    assert context.database.read(list_transcript_languages, lecture.id) == ["ar"]

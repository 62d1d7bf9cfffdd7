from datetime import timedelta

import pytest
from sqlalchemy import delete, select

from mudarraj.notes.models import Note
from mudarraj.notes.schemas import MAX_TEXT_LENGTH
from mudarraj.sync.collection import PAGE_SIZE
from tests.support.assertions import assert_error


@pytest.fixture
def build_note(clock):
    def build_note(age_sec=0, **values):
        return {
            "id": "note-1",
            "courseId": "course-1",
            "lectureId": "lecture-1",
            "positionSec": 200,
            "text": "Revise this proof",
            "updatedAt": (clock.now() - timedelta(seconds=age_sec)).isoformat(),
            "deleted": False,
        } | values

    return build_note


def save_notes(user, *notes):
    return user.put("/notes", json={"items": notes})


def list_texts(user, **params):
    return [note["text"] for note in user.get("/notes", params=params).json()["items"]]


def test_second_device_receives_the_note(factory, student, build_note):
    save_notes(student, build_note(text="<b>الأذين</b> & C++"))
    [note] = factory.create_device(student).get("/notes").json()["items"]
    assert (note["positionSec"], note["text"]) == (200, "<b>الأذين</b> & C++")


def test_note_is_hidden_from_other_users(factory, student, build_note):
    save_notes(student, build_note())
    assert list_texts(factory.create_user()) == []


def test_other_user_cannot_overwrite_a_note_with_the_same_id(factory, student, build_note):
    save_notes(student, build_note(age_sec=10, text="mine"))
    save_notes(factory.create_user(), build_note(text="theirs"))
    assert list_texts(student) == ["mine"]


def test_repeated_upload_stores_one_note(student, build_note):
    save_notes(student, build_note())
    save_notes(student, build_note())
    assert len(list_texts(student)) == 1


def test_later_edit_wins_although_it_arrives_first(student, build_note):
    save_notes(student, build_note(text="later"))
    save_notes(student, build_note(age_sec=10, text="earlier"))
    assert list_texts(student) == ["later"]


def test_deletion_erases_the_stored_text(context, student, build_note):
    save_notes(student, build_note(age_sec=10))
    save_notes(student, build_note(deleted=True))
    assert context.database.read(lambda session: session.scalars(select(Note.text)).all()) == [""]


def test_earlier_edit_does_not_restore_a_deleted_note(student, build_note):
    save_notes(student, build_note(deleted=True))
    [note] = save_notes(student, build_note(age_sec=10)).json()["items"]
    assert (note["deleted"], note["text"]) == (True, "")


def test_sync_cursor_returns_only_later_changes(student, build_note):
    save_notes(student, build_note())
    cursor = student.get("/notes").json()["syncCursor"]
    save_notes(student, build_note(id="note-2", text="second"))
    assert list_texts(student, cursor=cursor) == ["second"]


def test_cursor_from_before_a_restore_returns_later_changes(context, clock, student, build_note):
    save_notes(student, build_note(id="not-in-the-backup"))
    cursor = student.get("/notes").json()["syncCursor"]
    context.database.write(lambda session: session.execute(delete(Note)))
    clock.advance(timedelta(minutes=5))

    save_notes(student, build_note(text="after the restore"))

    assert list_texts(student, cursor=cursor) == ["after the restore"]


def test_next_cursor_leads_to_the_notes_beyond_a_page(student, build_note):
    save_notes(student, *(build_note(id=f"note-{index}") for index in range(PAGE_SIZE)))
    save_notes(student, build_note(id="last", text="last"))
    assert list_texts(student, cursor=student.get("/notes").json()["nextCursor"]) == ["last"]


@pytest.mark.parametrize(
    "values", [{"text": " \n"}, {"text": "x" * (MAX_TEXT_LENGTH + 1)}, {"positionSec": -1}]
)
def test_invalid_note_is_refused(student, build_note, values):
    assert_error(save_notes(student, build_note(**values)), 422, "invalid_input")


def test_notes_require_a_session(client):
    assert client.get("/notes").status_code == 401

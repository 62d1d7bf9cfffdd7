import pytest

from mudarraj.sync.schemas import MAX_BATCH_SIZE
from tests.support.sync import NOTE, build_change, save_changes


@pytest.fixture
def apply_changes(student):
    """Apply changes to NOTE, and return the texts of the resulting notes."""

    def apply_changes(*changes):
        return sorted(note["text"] for note in save_changes(student, "/notes", NOTE, *changes))

    return apply_changes


def test_edit_of_the_stored_version_replaces_it(apply_changes):
    assert apply_changes(build_change(NOTE, text="edited")) == ["edited"]


def test_edit_of_the_stored_version_applies_despite_a_slow_clock(apply_changes):
    first = build_change(NOTE, minute=9, text="first")
    second = build_change(NOTE | {"text": "first"}, minute=2, text="second")
    assert apply_changes(first, second) == ["second"]


def test_two_texts_become_two_notes_at_one_position(student):
    changes = [build_change(NOTE, text=text) for text in ("phone", "tablet")]
    notes = save_changes(student, "/notes", NOTE, *changes)
    assert {(note["text"], note["lectureId"], note["positionSec"]) for note in notes} == {
        ("phone", "lecture-1", 200),
        ("tablet", "lecture-1", 200),
    }


def test_equal_edits_do_not_conflict(apply_changes):
    changes = [build_change(NOTE, text="same") for _ in range(2)]
    assert apply_changes(*changes) == ["same"]


def test_next_edit_after_a_conflict_adds_no_copy(apply_changes):
    assert apply_changes(
        build_change(NOTE, text="phone"),
        build_change(NOTE, text="tablet"),
        build_change(NOTE | {"text": "tablet"}, text="tablet again"),
    ) == ["phone", "tablet again"]


def test_repeated_change_is_ignored_after_a_later_edit(apply_changes):
    repeated = build_change(NOTE, text="first")
    later = build_change(NOTE | {"text": "first"}, text="second")
    assert apply_changes(repeated, later, repeated) == ["second"]


@pytest.mark.parametrize("step", [1, -1])
def test_edit_survives_a_concurrent_deletion(apply_changes, step):
    changes = [build_change(NOTE, text="edited"), build_change(NOTE, minute=2, deleted=True)]
    assert apply_changes(*changes[::step]) == ["edited"]


def test_save_without_a_change_does_not_restore_a_deleted_note(apply_changes):
    assert apply_changes(build_change(NOTE, deleted=True), build_change(NOTE, minute=2)) == []


def test_response_has_the_copies_of_a_full_batch_of_conflicts(student):
    notes = [NOTE | {"id": f"note-{index}"} for index in range(MAX_BATCH_SIZE)]
    student.put("/notes", json={"items": [note | {"text": "phone"} for note in notes]})
    changes = [build_change(note, text="tablet") for note in notes]
    assert len(student.put("/notes", json={"items": changes}).json()["items"]) == 2 * len(notes)

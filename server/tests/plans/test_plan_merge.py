import pytest
from hypothesis import given
from hypothesis import strategies as st

from mudarraj.plans.merge import list_lecture_ids, merge_lectures
from mudarraj.plans.schemas import MAX_LECTURE_COUNT
from tests.support.sync import SYNC_FIELDS, build_change, save_changes

LECTURE_IDS = st.lists(st.sampled_from("abcdefgh"), unique=True)


def build_lectures(ids):
    return [
        {"lectureId": id, "courseId": "course-1", "order": order} for order, id in enumerate(ids)
    ]


def merge_ids(*versions):
    return list_lecture_ids(merge_lectures(*map(build_lectures, versions)))


PLAN = SYNC_FIELDS | {
    "name": "Midterm",
    "groupId": None,
    "items": build_lectures("abcd"),
    "examDate": None,
    "studyWeekdays": [1],
}


@pytest.mark.parametrize(
    ("stored", "incoming", "expected"),
    [
        pytest.param("abcdx", "abcdy", "abcdxy", id="two additions"),
        pytest.param("abcdx", "bcdx", "bcdx", id="the same addition"),
        pytest.param("bcd", "abc", "bc", id="two removals"),
        pytest.param("dabc", "abcdx", "dabcx", id="a move and an addition"),
        pytest.param("bcda", "dabc", "dbca", id="two moves"),
        pytest.param("abc", "dabc", "abc", id="a move of a removed lecture"),
        pytest.param("dabc", "adbc", "adbc", id="two moves of one lecture"),
    ],
)
def test_lecture_edits_are_merged(student, stored, incoming, expected):
    changes = [build_change(PLAN, items=build_lectures(ids)) for ids in (stored, incoming)]
    [plan] = save_changes(student, "/plans", PLAN, *changes)
    assert plan["items"] == build_lectures(expected)


@given(LECTURE_IDS, LECTURE_IDS, LECTURE_IDS)
def test_merge_has_each_lecture_that_no_side_removed(base, stored, incoming):
    added_ids = {*stored, *incoming} - {*base}
    assert sorted(merge_ids(base, stored, incoming)) == sorted({*stored} & {*incoming} | added_ids)


@given(LECTURE_IDS, LECTURE_IDS)
def test_merge_with_an_unchanged_side_equals_the_other_side(base, edited):
    assert merge_ids(base, base, edited) == merge_ids(base, edited, base) == edited


def test_edits_of_different_fields_are_merged(student):
    first_values = {"name": "Finals", "examDate": "2027-03-15"}
    second_values = {"groupId": "group-1", "studyWeekdays": [2, 4]}
    changes = [build_change(PLAN, minute=2, **first_values), build_change(PLAN, **second_values)]
    [plan] = save_changes(student, "/plans", PLAN, *changes)
    assert plan.items() >= (first_values | second_values).items()


@pytest.mark.parametrize("step", [1, -1])
def test_later_of_two_names_wins(student, step):
    changes = [build_change(PLAN, name="Earlier"), build_change(PLAN, minute=2, name="Later")]
    [plan] = save_changes(student, "/plans", PLAN, *changes[::step])
    assert plan["name"] == "Later"


def test_additions_that_exceed_the_limit_together_become_two_plans(student):
    versions = [
        build_lectures(f"{device}-{index}" for index in range(MAX_LECTURE_COUNT))
        for device in ("phone", "tablet")
    ]
    plans = save_changes(
        student, "/plans", PLAN, *(build_change(PLAN, items=items) for items in versions)
    )
    assert [plan["items"] for plan in plans] == versions[::-1]

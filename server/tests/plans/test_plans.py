import pytest

from mudarraj.plans.schemas import MAX_LECTURE_COUNT, MAX_NAME_LENGTH
from tests.support.assertions import assert_error


def build_lectures(*orders):
    return [
        {"lectureId": f"lecture-{order}", "courseId": "course-1", "order": order}
        for order in orders
    ]


@pytest.fixture
def group(clock):
    return {
        "id": "group-1",
        "name": "Finals",
        "updatedAt": clock.now().strftime("%Y-%m-%dT%H:%M:%SZ"),
        "deleted": False,
    }


@pytest.fixture
def plan(group):
    return group | {
        "id": "plan-1",
        "name": "<b>التشريح</b> & C++",
        "groupId": "group-1",
        "items": build_lectures(0, 1),
        "examDate": "2027-03-15",
        "studyWeekdays": [1, 3, 7],
    }


def save_item(user, path, item):
    return user.put(path, json={"items": [item]})


def list_items(user, path):
    return user.get(path).json()["items"]


def test_second_device_receives_the_plan(factory, student, plan):
    save_item(student, "/plans", plan)
    assert list_items(factory.create_device(student), "/plans") == [plan]


def test_second_device_receives_the_group(factory, student, group):
    save_item(student, "/plan-groups", group)
    assert list_items(factory.create_device(student), "/plan-groups") == [group]


def test_plan_is_hidden_from_other_users(factory, student, plan):
    save_item(student, "/plans", plan)
    assert list_items(factory.create_user(), "/plans") == []


def test_lectures_are_returned_by_order(student, plan):
    save_item(student, "/plans", plan | {"items": build_lectures(7, 2, 5)})
    assert list_items(student, "/plans")[0]["items"] == build_lectures(2, 5, 7)


def test_export_lists_the_lectures_as_the_api_does(student, plan):
    save_item(student, "/plans", plan)
    [exported] = student.get("/me/export").json()["records"]["studyPlans"]
    assert exported["items"] == plan["items"]


def test_deletion_erases_the_content_of_a_plan(student, plan):
    save_item(student, "/plans", plan | {"deleted": True})
    [stored] = list_items(student, "/plans")
    assert (stored["name"], stored["items"], stored["examDate"]) == ("", [], None)


def test_deletion_erases_the_name_of_a_group(student, group):
    save_item(student, "/plan-groups", group | {"deleted": True})
    assert list_items(student, "/plan-groups")[0]["name"] == ""


def test_plan_at_the_limits_is_accepted(student, plan):
    values = {"name": "ع" * MAX_NAME_LENGTH, "items": build_lectures(*range(MAX_LECTURE_COUNT))}
    assert save_item(student, "/plans", plan | values).status_code == 200


@pytest.mark.parametrize(
    "values",
    [
        {"name": " "},
        {"name": "x" * (MAX_NAME_LENGTH + 1)},
        {"items": build_lectures(*range(MAX_LECTURE_COUNT + 1))},
        {"items": build_lectures(1, 1)},
        {"examDate": "2027-02-30"},
        {"examDate": "9999-01-01"},
        {"studyWeekdays": [0]},
        {"studyWeekdays": [8]},
    ],
)
def test_invalid_plan_is_refused(student, plan, values):
    assert_error(save_item(student, "/plans", plan | values), 422, "invalid_input")


def test_group_without_a_name_is_refused(student, group):
    assert_error(save_item(student, "/plan-groups", group | {"name": ""}), 422, "invalid_input")


@pytest.mark.parametrize("path", ["/plans", "/plan-groups"])
def test_listing_requires_a_session(client, path):
    assert client.get(path).status_code == 401

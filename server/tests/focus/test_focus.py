import pytest

from tests.support.assertions import assert_error

SYNC_FIELDS = {"id": "default", "updatedAt": "2027-03-01T08:30:00Z", "deleted": False}
ITEMS = {
    "settings": {"focusMin": 25, "shortMin": 5, "longMin": 15, "cyclesBeforeLong": 4},
    "sessions": {
        "courseId": "removed-course",
        "phase": "focus",
        "startedAt": "2027-03-01T08:00:00Z",
        "endedAt": "2027-03-01T08:30:00Z",
        "durationSec": 1500,
        "localDate": "2027-03-01",
        "completed": True,
    },
    "reminders": {"timeOfDay": "18:30", "weekdays": [2, 7], "enabled": True},
}
SETTING_RANGES = [
    ("focusMin", 5, 90),
    ("shortMin", 1, 30),
    ("longMin", 5, 60),
    ("cyclesBeforeLong", 2, 8),
]


def save_item(user, collection, **values):
    item = SYNC_FIELDS | ITEMS[collection] | values
    return user.put(f"/focus/{collection}", json={"items": [item]})


def list_items(user, collection):
    return user.get(f"/focus/{collection}").json()["items"]


@pytest.mark.parametrize("collection", ITEMS)
def test_second_device_receives_the_item(factory, student, collection):
    save_item(student, collection)
    second_device = factory.create_device(student)
    assert list_items(second_device, collection) == [SYNC_FIELDS | ITEMS[collection]]


@pytest.mark.parametrize("collection", ITEMS)
def test_item_is_hidden_from_other_users(factory, student, collection):
    save_item(student, collection)
    assert list_items(factory.create_user(), collection) == []


def test_repeated_upload_stores_one_session(student):
    save_item(student, "sessions")
    save_item(student, "sessions")
    assert len(list_items(student, "sessions")) == 1


@pytest.mark.parametrize(("name", "minimum", "maximum"), SETTING_RANGES)
def test_setting_accepts_only_its_range(student, name, minimum, maximum):
    status_codes = [
        save_item(student, "settings", **{name: value}).status_code
        for value in (minimum - 1, minimum, maximum, maximum + 1)
    ]
    assert status_codes == [422, 200, 200, 422]


@pytest.mark.parametrize(
    ("collection", "values"),
    [
        ("settings", {"id": "second"}),
        ("sessions", {"durationSec": 1801}),
        ("sessions", {"endedAt": "2027-03-01T07:00:00Z"}),
        ("sessions", {"localDate": "2027-03-03"}),
        ("sessions", {"phase": "nap"}),
        ("reminders", {"timeOfDay": "24:00"}),
        ("reminders", {"weekdays": []}),
        ("reminders", {"weekdays": [0]}),
    ],
)
def test_invalid_item_is_refused(student, collection, values):
    assert_error(save_item(student, collection, **values), 422, "invalid_input")


def test_reminder_time_in_arabic_indic_digits_is_stored_in_ascii(student):
    save_item(student, "reminders", timeOfDay="١٨:٣٠")
    assert list_items(student, "reminders")[0]["timeOfDay"] == "18:30"


def test_reminder_weekdays_are_stored_sorted_and_distinct(student):
    save_item(student, "reminders", weekdays=[4, 1, 4])
    assert list_items(student, "reminders")[0]["weekdays"] == [1, 4]

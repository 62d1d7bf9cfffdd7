from uuid import uuid4

SYNC_FIELDS = {"id": "record-1", "updatedAt": "2020-01-01T08:00:00Z", "deleted": False}
NOTE = SYNC_FIELDS | {
    "courseId": "course-1",
    "lectureId": "lecture-1",
    "positionSec": 200,
    "text": "original",
}


def build_change(base, minute=1, **values):
    """Build the upload of a device that edited `base` at `minute` past the hour."""
    updated_at = f"2020-01-01T08:{minute:02}:00Z"
    return base | {"updatedAt": updated_at, "changeId": uuid4().hex, "base": base} | values


def save_changes(user, path, *changes):
    """Send each change in a request of its own, and return the records that are not deleted."""
    for change in changes:
        response = user.put(path, json={"items": [change]})
        assert response.status_code == 200, response.text
    return [item for item in user.get(path).json()["items"] if not item["deleted"]]

from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest
from hypothesis import given
from hypothesis import settings as hypothesis_settings
from hypothesis import strategies as st

from mudarraj.progress import service
from tests.support.assertions import assert_error


@pytest.fixture
def course(factory):
    return factory.create_course()


@pytest.fixture
def lecture(factory, course):
    return factory.create_lecture(course, duration_sec=1000)


@pytest.fixture
def viewer(factory, course):
    return factory.create_enrolled_student(course)


@pytest.fixture
def build_report(lecture, clock):
    def build(age_sec=0, **values):
        updated_at = clock.now() - timedelta(seconds=age_sec)
        defaults = {"lectureId": lecture.id, "positionSec": 0, "watchedSec": 0, "completed": False}
        return defaults | {"updatedAt": updated_at.isoformat()} | values

    return build


def send_reports(user, *reports):
    return user.put("/progress", json={"items": reports})


def get_record(user):
    [record] = user.get("/progress").json()["items"]
    return record


def test_second_device_receives_the_position(factory, viewer, build_report):
    send_reports(viewer, build_report(positionSec=200))
    assert get_record(factory.create_device(viewer))["positionSec"] == 200


def test_later_report_sets_the_position(viewer, build_report):
    send_reports(viewer, build_report(age_sec=60, positionSec=600))
    send_reports(viewer, build_report(positionSec=120))
    assert get_record(viewer)["positionSec"] == 120


def test_earlier_report_returns_the_stored_position(viewer, build_report):
    send_reports(viewer, build_report(positionSec=120))
    response = send_reports(viewer, build_report(age_sec=60, positionSec=600))
    assert response.json()["items"][0]["positionSec"] == 120


def test_larger_watched_time_is_kept(viewer, build_report):
    send_reports(viewer, build_report(age_sec=60, watchedSec=300))
    send_reports(viewer, build_report(watchedSec=40))
    assert get_record(viewer)["watchedSec"] == 300


@pytest.mark.parametrize(("position_sec", "expected"), [(899, False), (900, True)])
def test_lecture_completes_at_90_percent(viewer, build_report, position_sec, expected):
    send_reports(viewer, build_report(positionSec=position_sec))
    assert get_record(viewer)["completed"] is expected


def test_completion_never_reverts(viewer, build_report):
    send_reports(viewer, build_report(age_sec=60, positionSec=950))
    send_reports(viewer, build_report(positionSec=10))
    assert get_record(viewer)["completed"] is True


def test_position_is_clamped_to_the_duration(viewer, build_report):
    send_reports(viewer, build_report(positionSec=5000))
    assert get_record(viewer)["positionSec"] == 1000


def test_future_timestamp_does_not_block_later_reports(viewer, build_report, clock):
    send_reports(viewer, build_report(age_sec=-86400, positionSec=500))
    clock.advance(timedelta(seconds=15))
    send_reports(viewer, build_report(positionSec=20))
    assert get_record(viewer)["positionSec"] == 20


def test_inaccessible_lecture_does_not_block_the_batch(factory, viewer, lecture, build_report):
    locked = factory.create_lecture(factory.create_course(price_minor=5000))
    result = send_reports(viewer, build_report(lectureId=locked.id), build_report()).json()
    assert [item["lectureId"] for item in result["items"]] == [lecture.id]
    assert result["rejectedLectureIds"] == [locked.id]


def test_progress_is_private(viewer, student, build_report):
    send_reports(viewer, build_report())
    assert student.get("/progress").json()["items"] == []


def test_revoked_device_fails_alone_in_a_shared_commit(factory, course, build_report):
    viewers = [factory.create_enrolled_student(course) for _ in range(6)]
    viewers[0].post("/auth/sign-out")
    with ThreadPoolExecutor(len(viewers)) as pool:
        responses = list(pool.map(lambda user: send_reports(user, build_report()), viewers))
    assert [response.status_code for response in responses] == [401, 200, 200, 200, 200, 200]


def test_each_request_in_a_shared_commit_receives_its_own_record(factory, course, build_report):
    viewers = [factory.create_enrolled_student(course) for _ in range(6)]

    def report_position(index):
        response = send_reports(viewers[index], build_report(positionSec=index))
        return response.json()["items"][0]["positionSec"]

    with ThreadPoolExecutor(len(viewers)) as pool:
        assert list(pool.map(report_position, range(6))) == list(range(6))


def test_batch_over_the_limit_is_refused(viewer, build_report):
    assert_error(send_reports(viewer, *[build_report()] * 201), 422, "invalid_input")


def test_cursor_continues_the_list(factory, course, viewer, build_report, monkeypatch):
    monkeypatch.setattr(service, "PAGE_SIZE", 1)
    lecture_ids = sorted(factory.create_lecture(course).id for _ in range(2))
    send_reports(viewer, *[build_report(lectureId=lecture_id) for lecture_id in lecture_ids])
    cursor = viewer.get("/progress").json()["nextCursor"]
    page = viewer.get("/progress", params={"cursor": cursor}).json()
    assert [item["lectureId"] for item in page["items"]] == lecture_ids[1:]


def pull_changes(user, previous_page):
    parameters = {"receivedSince": previous_page["nextReceivedSince"]}
    return user.get("/progress", params=parameters).json()["items"]


def test_pull_omits_rows_that_an_earlier_pull_covered(viewer, build_report, clock):
    send_reports(viewer, build_report())
    clock.advance(service.PULL_OVERLAP + timedelta(seconds=1))
    assert pull_changes(viewer, viewer.get("/progress").json()) == []


def test_pull_includes_an_old_offline_report_that_arrived_since(viewer, build_report, clock):
    send_reports(viewer, build_report(age_sec=7200))
    clock.advance(service.PULL_OVERLAP + timedelta(seconds=1))
    previous_page = viewer.get("/progress").json()
    send_reports(viewer, build_report(age_sec=3600, positionSec=600))
    assert [record["positionSec"] for record in pull_changes(viewer, previous_page)] == [600]


def test_pull_repeats_a_row_received_just_before_the_previous_pull(viewer, build_report, clock):
    send_reports(viewer, build_report())
    clock.advance(timedelta(seconds=10))
    assert len(pull_changes(viewer, viewer.get("/progress").json())) == 1


REPORT_VALUES = st.fixed_dictionaries(
    {
        "age_sec": st.integers(0, 3),
        "positionSec": st.integers(0, 1200),
        "watchedSec": st.integers(0, 5000),
        "completed": st.booleans(),
    }
)


@hypothesis_settings(max_examples=25)
@given(values=st.lists(REPORT_VALUES, min_size=2, max_size=5), data=st.data())
def test_order_and_repetition_do_not_change_the_result(factory, course, build_report, values, data):
    reports = [build_report(**item) for item in values]
    first, second = (factory.create_enrolled_student(course) for _ in range(2))
    send_reports(first, *reports)
    send_reports(second, *data.draw(st.permutations(reports * 2)))
    assert get_record(first) == get_record(second)

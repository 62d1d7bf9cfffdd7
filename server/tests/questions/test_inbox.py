from datetime import timedelta

import pytest

from mudarraj.catalogue.models import CourseStaff
from mudarraj.enrolments.service import delete_enrolment
from tests.support.assertions import assert_error
from tests.support.messaging import ask_question, list_alerts, list_notifications, post_reply


@pytest.fixture
def second_course(factory, author, staff):
    course = factory.create_course()
    factory.enrol(author, course)
    factory.save(CourseStaff(course_id=course.id, user_id=staff.id, role="assistant"))
    return course


def list_bodies(staff, **filters):
    return [item["body"] for item in staff.get("/inbox", params=filters).json()["items"]]


def test_inbox_pages_through_all_courses_oldest_first(clock, author, staff, course, second_course):
    expected_bodies = [str(index) for index in range(22)]
    for index, body in enumerate(expected_bodies):
        clock.advance(timedelta(seconds=1))
        ask_question(author, [course, second_course][index % 2], body)
    cursor = staff.get("/inbox").json()["nextCursor"]
    assert list_bodies(staff) + list_bodies(staff, cursor=cursor) == expected_bodies


def test_inbox_filters_by_course(author, staff, question, second_course):
    ask_question(author, second_course, "second")
    assert list_bodies(staff, courseId=second_course.id) == ["second"]


def test_reply_moves_a_question_to_answered(staff, question):
    post_reply(staff, question)
    assert (list_bodies(staff), list_bodies(staff, status="answered")) == ([], [question["body"]])


def test_inbox_omits_another_courses_questions(factory, course, question):
    other_staff = factory.create_staff(factory.create_course())
    assert list_bodies(other_staff) == list_bodies(other_staff, courseId=course.id) == []


def test_summary_counts_open_questions_by_course(author, staff, course, question, second_course):
    post_reply(staff, ask_question(author, second_course))
    summary = staff.get("/inbox/summary").json()
    counts = {item["id"]: item["openCount"] for item in summary["courses"]}
    assert (summary["openCount"], counts) == (1, {course.id: 1, second_course.id: 0})


@pytest.mark.parametrize("path", ["/inbox", "/inbox/summary"])
def test_student_has_no_inbox(author, path):
    assert_error(author.get(path), 403, "role_required")


@pytest.mark.parametrize(("elapsed_sec", "alert_count"), [(899, 1), (900, 2)])
def test_staff_get_one_alert_per_course_in_15_minutes(
    clock, author, staff, course, question, elapsed_sec, alert_count
):
    clock.advance(timedelta(seconds=elapsed_sec))
    ask_question(author, course)
    assert (len(list_alerts(staff)), len(list_notifications(staff))) == (alert_count, 2)


def test_each_course_has_its_own_alert_interval(author, staff, question, second_course):
    ask_question(author, second_course)
    assert len(list_alerts(staff)) == 2


def test_answer_alerts_the_author_with_a_link(author, staff, question):
    post_reply(staff, question, "Higher\npressure.")
    [alert] = list_alerts(author)
    assert (alert["title"], alert["body"], alert["link"]) == (
        "\u2068Huda Mansour\u2069 answered your question",
        "Higher pressure.",
        f"/questions/{question['id']}",
    )


def test_follow_up_alerts_only_the_staff_who_replied(factory, author, staff, course):
    assistant = factory.create_staff(course, role="assistant")
    question = ask_question(author, course)
    post_reply(staff, question)
    post_reply(author, question)
    assert ([alert["kind"] for alert in list_alerts(staff)], list_alerts(assistant)) == (
        ["reply"],
        [],
    )


def test_answer_does_not_reach_an_author_who_lost_access(context, author, staff, course, question):
    context.database.write(delete_enrolment, author.id, course.id)

    post_reply(staff, question)

    assert list_notifications(author) == []

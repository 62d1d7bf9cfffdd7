from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest
from sqlalchemy import delete

from mudarraj.accounts.models import User
from mudarraj.questions import service
from tests.support.assertions import assert_error
from tests.support.messaging import ask_question, list_notifications, post_reply

ACCEPTED_BODIES = ["a", "a" * 2000, "😀" * 2000, "<b>x</b> **y** '; --", "سطر\nثانٍ"]
REFUSED_BODIES = ["", " \n\t\u00a0\u3000", "a" * 2001, "😀" * 2001, "a\x00"]


def get_thread(user, question):
    return user.get(f"/questions/{question['id']}")


def list_bodies(user, course, **filters):
    page = user.get("/questions", params={"courseId": course.id, **filters}).json()
    return [item["body"] for item in page["items"]]


def erase_user(context, user):
    context.database.write(lambda session: session.execute(delete(User).filter_by(id=user.id)))


@pytest.mark.parametrize("body", ACCEPTED_BODIES, ids=lambda body: ascii(body[:8]))
def test_valid_body_is_stored_unchanged(author, course, body):
    question = ask_question(author, course, body)
    thread = post_reply(author, question, body).json()
    assert (thread["body"], thread["replies"][0]["body"]) == (body, body)


@pytest.mark.parametrize("body", REFUSED_BODIES, ids=lambda body: ascii(body[:8]))
def test_question_with_an_invalid_body_is_refused(author, course, body):
    response = author.post("/questions", json={"courseId": course.id, "body": body})

    assert_error(response, 422, "invalid_input")


def test_reply_with_a_blank_body_is_refused(author, question):
    assert_error(post_reply(author, question, " "), 422, "invalid_input")


def test_body_is_trimmed_before_it_is_measured(author, course):
    assert ask_question(author, course, f" {'a' * 2000}\n")["body"] == "a" * 2000


def test_question_records_lecture_number_and_position(factory, author, course):
    factory.create_lecture(course, order=10)
    factory.create_lecture(course, order=20, media_id=None)
    lecture = factory.create_lecture(course, order=30)
    question = ask_question(author, course, lectureId=lecture.id, positionSec=200)
    assert (question["lecture"]["number"], question["positionSec"]) == (2, 200)


def test_position_is_clamped_to_the_duration(factory, author, course):
    lecture = factory.create_lecture(course, duration_sec=600)
    assert ask_question(author, course, lectureId=lecture.id, positionSec=601)["positionSec"] == 600


def test_lecture_of_another_course_is_refused(factory, author, course):
    lecture = factory.create_lecture(factory.create_course())
    body = {"courseId": course.id, "body": "Why?", "lectureId": lecture.id}
    assert_error(author.post("/questions", json=body), 422, "invalid_input")


def test_repeated_question_is_posted_once(author, course):
    for _ in range(2):
        ask_question(author, course, "Why?", id="request-1")
    assert list_bodies(author, course) == ["Why?"]


def test_repeated_reply_is_posted_once(staff, question):
    post_reply(staff, question, id="request-1")
    assert post_reply(staff, question, id="request-1").json()["replyCount"] == 1


def test_question_repeated_with_another_body_is_refused(author, course, question):
    body = {"id": question["id"], "courseId": course.id, "body": "Edited"}
    assert_error(author.post("/questions", json=body), 409, "already_posted")


def test_reply_repeated_with_another_body_is_refused(staff, question):
    post_reply(staff, question, id="request-1")
    assert_error(post_reply(staff, question, "Edited", id="request-1"), 409, "already_posted")


def test_id_of_another_users_question_is_refused(staff, course, question):
    body = {"id": question["id"], "courseId": course.id, "body": "Why?"}
    assert_error(staff.post("/questions", json=body), 409, "id_taken")


def test_staff_reply_answers_the_question(staff, question):
    thread = post_reply(staff, question).json()
    assert (thread["status"], thread["replies"][0]["staffRole"]) == ("answered", "lecturer")


def test_follow_up_reopens_an_answered_question(author, staff, question):
    post_reply(staff, question)
    assert post_reply(author, question).json()["status"] == "open"


def test_simultaneous_replies_are_all_kept(factory, course, author, question):
    repliers = [factory.create_staff(course) for _ in range(4)]
    with ThreadPoolExecutor() as executor:
        list(executor.map(lambda user: post_reply(user, question), repliers))
    thread = get_thread(author, question).json()
    assert (thread["replyCount"], len(thread["replies"])) == (4, 4)


def test_full_thread_refuses_a_reply(monkeypatch, staff, question):
    monkeypatch.setattr(service, "MAX_REPLY_COUNT", 1)
    post_reply(staff, question)
    assert_error(post_reply(staff, question), 409, "thread_full")


def test_classmate_reads_a_thread_without_the_reply_action(factory, course, question):
    classmate = factory.create_enrolled_student(course)

    assert get_thread(classmate, question).json()["canReply"] is False


def test_classmate_cannot_reply(factory, course, question):
    assert_error(post_reply(factory.create_enrolled_student(course), question), 403, "forbidden")


def test_author_closes_a_question(author, question):
    assert author.post(f"/questions/{question['id']}/close").json()["status"] == "closed"


def test_closed_question_refuses_replies(author, staff, question):
    author.post(f"/questions/{question['id']}/close")

    assert_error(post_reply(staff, question), 409, "question_closed")


def test_only_the_author_closes_a_question(staff, question):
    assert_error(staff.post(f"/questions/{question['id']}/close"), 403, "forbidden")


def test_only_staff_remove_a_question(author, question):
    assert_error(author.delete(f"/questions/{question['id']}"), 403, "forbidden")


def test_removal_deletes_the_thread_and_its_notifications(author, staff, question):
    post_reply(staff, question)
    staff.delete(f"/questions/{question['id']}")
    assert_error(get_thread(author, question), 404, "question_not_found")
    assert list_notifications(author) == list_notifications(staff) == []


@pytest.mark.parametrize(
    ("method", "suffix"), [("GET", ""), ("DELETE", ""), ("POST", "/replies"), ("POST", "/close")]
)
def test_non_member_cannot_reach_a_question(non_member, question, method, suffix):
    response = non_member.request(
        method, f"/questions/{question['id']}{suffix}", json={"body": "x"}
    )
    assert_error(response, 404, "question_not_found")


def test_non_member_cannot_list_questions(non_member, course):
    response = non_member.get("/questions", params={"courseId": course.id})

    assert_error(response, 403, "enrolment_required")


def test_non_member_cannot_ask(non_member, course):
    response = non_member.post("/questions", json={"courseId": course.id, "body": "Why?"})

    assert_error(response, 403, "enrolment_required")


def test_list_is_newest_first(clock, author, course):
    for body in ["first", "second"]:
        clock.advance(timedelta(seconds=1))
        ask_question(author, course, body)
    assert list_bodies(author, course) == ["second", "first"]


def test_list_filters_by_author(factory, author, course):
    ask_question(author, course, "mine")
    ask_question(factory.create_enrolled_student(course), course, "theirs")
    assert list_bodies(author, course, mine=True) == ["mine"]


def test_list_filters_by_lecture(factory, author, course):
    lecture = factory.create_lecture(course)
    ask_question(author, course, "general")
    ask_question(author, course, "specific", lectureId=lecture.id)
    assert list_bodies(author, course, lectureId=lecture.id) == ["specific"]


def test_pages_hold_each_question_once_when_times_are_equal(author, course):
    expected_ids = {ask_question(author, course)["id"] for _ in range(23)}
    first = author.get("/questions", params={"courseId": course.id}).json()
    parameters = {"courseId": course.id, "cursor": first["nextCursor"]}
    second = author.get("/questions", params=parameters).json()
    ids = [item["id"] for item in first["items"] + second["items"]]
    assert (sorted(ids), second["totalCount"]) == (sorted(expected_ids), 23)


@pytest.mark.parametrize("cursor", ["x", "20271399000000000000.a"])
def test_malformed_cursor_is_refused(author, course, cursor):
    response = author.get("/questions", params={"courseId": course.id, "cursor": cursor})
    assert_error(response, 422, "invalid_input")


def test_erased_staff_member_leaves_an_anonymous_reply(context, author, staff, question):
    post_reply(staff, question, "Pressure.")
    erase_user(context, staff)
    [reply] = get_thread(author, question).json()["replies"]
    assert (reply["authorId"], reply["authorName"], reply["body"]) == (None, None, "Pressure.")


def test_erased_staff_member_leaves_no_notification(context, author, staff, question):
    post_reply(staff, question)
    erase_user(context, staff)
    assert list_notifications(author) == []


def test_erased_student_leaves_no_question_or_notification(
    context, course, author, staff, question
):
    post_reply(staff, question)
    post_reply(author, question)
    erase_user(context, author)
    assert list_bodies(staff, course) == list_notifications(staff) == []

import pytest

from mudarraj.questions import service
from tests.support.assertions import assert_error
from tests.support.messaging import ask_question, post_reply


@pytest.fixture
def settings(settings):
    return settings.model_copy(update={"max_posts_per_hour": 1})


def post_question(user, course, **fields):
    return user.post("/questions", json={"courseId": course.id, "body": "Why?", **fields})


def test_question_past_the_limit_is_refused(author, course):
    ask_question(author, course)

    assert_error(post_question(author, course), 429, "rate_limited")


def test_limit_ends_after_an_hour(author, course, clock):
    ask_question(author, course)
    clock.advance(service.RATE_WINDOW)

    assert post_question(author, course).is_success


def test_limit_is_per_user(factory, author, course):
    ask_question(author, course)

    assert post_question(factory.create_enrolled_student(course), course).is_success


def test_repeated_request_succeeds_at_the_limit(author, course):
    post_question(author, course, id="request-1")

    assert post_question(author, course, id="request-1").is_success


def test_follow_up_past_the_limit_is_refused(author, question):
    post_reply(author, question).raise_for_status()

    assert_error(post_reply(author, question), 429, "rate_limited")


def test_staff_replies_are_not_limited(staff, question):
    post_reply(staff, question)

    assert post_reply(staff, question).is_success

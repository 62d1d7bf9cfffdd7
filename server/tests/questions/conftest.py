import pytest

from tests.support.messaging import ask_question


@pytest.fixture
def course(factory):
    return factory.create_course()


@pytest.fixture
def author(factory, course):
    return factory.create_enrolled_student(course, display_name="Sara Odeh")


@pytest.fixture
def staff(factory, course):
    return factory.create_staff(course, display_name="Huda Mansour")


@pytest.fixture
def question(author, course, staff):
    return ask_question(author, course)


@pytest.fixture(params=["student", "staff"])
def non_member(request, factory):
    """A student or a staff member of another course."""
    create = factory.create_staff if request.param == "staff" else factory.create_enrolled_student
    return create(factory.create_course())

import pytest

from tests.support.therapy import book_slot


@pytest.fixture
def settings(settings):
    values = {"meeting_base_url": "https://meet.example/", "emergency_number": "112"}
    return settings.model_copy(update=values)


@pytest.fixture
def booking(student, slot):
    return book_slot(student, slot)

import pytest

from tests.support.therapy import book_slot, create_slot, create_therapist


@pytest.fixture
def settings(settings):
    values = {"meeting_base_url": "https://meet.example/", "emergency_number": "112"}
    return settings.model_copy(update=values)


@pytest.fixture
def therapist(factory):
    return create_therapist(factory)


@pytest.fixture
def slot(therapist, clock):
    """Starts in 48 hours."""
    return create_slot(therapist, clock)


@pytest.fixture
def booking(student, slot):
    return book_slot(student, slot)

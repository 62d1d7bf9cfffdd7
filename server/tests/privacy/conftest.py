import pytest

from tests.support.personal_data import create_people
from tests.support.therapy import create_slot, create_therapist


@pytest.fixture
def people(factory, clock):
    return create_people(factory, clock)


@pytest.fixture
def therapist(factory):
    return create_therapist(factory)


@pytest.fixture
def slot(therapist, clock):
    return create_slot(therapist, clock)

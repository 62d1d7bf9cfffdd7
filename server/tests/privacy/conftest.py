import pytest

from tests.support.personal_data import create_people


@pytest.fixture
def people(factory, clock):
    return create_people(factory, clock)

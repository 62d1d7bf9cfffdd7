import pytest

from tests.support.scenario import PASSKEY_RP_ID, Scenario
from tests.support.therapy import create_therapist


@pytest.fixture
def settings(settings):
    return settings.model_copy(
        update={
            "passkey_rp_id": PASSKEY_RP_ID,
            "apple_app_id": "TEAM123456.example.university.mudarraj",
            "android_package_name": "example.university.mudarraj",
            "android_certificate_fingerprints": [bytes(32).hex(":")],
        }
    )


@pytest.fixture
def scenario(factory, client):
    return Scenario(factory, client)


@pytest.fixture
def other_users(factory):
    """Each has their role's rights over other resources than the scenario's."""
    course = factory.create_course()
    return {
        "other_student": factory.create_enrolled_student(course),
        "other_staff": factory.create_staff(course),
        "other_therapist": create_therapist(factory),
    }


@pytest.fixture
def create_revoked_device(factory):
    def create(user):
        device = factory.create_device(user)
        device.post("/auth/sign-out").raise_for_status()
        return device

    return create

import pytest


@pytest.fixture
def course(factory):
    return factory.create_course(price_minor=12_500)


@pytest.fixture
def gateway(context):
    return context.payment_gateways["test_card"]

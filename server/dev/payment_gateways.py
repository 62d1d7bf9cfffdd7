from mudarraj.core.clock import Clock
from mudarraj.core.database import Database
from mudarraj.core.payment_gateway import PaymentGateway
from mudarraj.core.settings import Settings
from mudarraj.payments.gateways import create_payment_gateways
from tests.support.card_gateway import FakeCardGateway


def create_dev_payment_gateways(
    settings: Settings, database: Database, clock: Clock
) -> dict[str, PaymentGateway]:
    return create_payment_gateways(settings, database, clock) | {
        "test_card": FakeCardGateway(clock)
    }

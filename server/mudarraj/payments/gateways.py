from mudarraj.core.clock import Clock
from mudarraj.core.database import Database
from mudarraj.core.payment_gateway import PaymentGateway
from mudarraj.core.settings import Settings


def create_payment_gateways(
    settings: Settings, database: Database, clock: Clock
) -> dict[str, PaymentGateway]:
    return {}

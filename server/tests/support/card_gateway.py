from dataclasses import dataclass
from datetime import datetime, timedelta

from mudarraj.core.clock import Clock
from mudarraj.core.payment_gateway import ChargeRequest, ChargeResult, GatewayError
from mudarraj.core.text import normalize_digits

SUCCESS_CARD = "4242424242424242"
DECLINED_CARD = "4000000000000002"
PENDING_SUCCESS_CARD = "4000000000003220"
PENDING_DECLINED_CARD = "4000000000009995"
LATE_SUCCESS_CARD = "4000000000000259"
TIMEOUT_CARD = "4000000000000119"
"""The charge succeeds, but the response is lost."""

SUCCEEDED = ChargeResult("succeeded")
DECLINED = ChargeResult("failed", "card_declined")
RESULTS_AND_DELAYS = {
    SUCCESS_CARD: (SUCCEEDED, timedelta()),
    DECLINED_CARD: (DECLINED, timedelta()),
    PENDING_SUCCESS_CARD: (SUCCEEDED, timedelta(minutes=1)),
    PENDING_DECLINED_CARD: (DECLINED, timedelta(minutes=1)),
    LATE_SUCCESS_CARD: (SUCCEEDED, timedelta(minutes=11)),
    TIMEOUT_CARD: (SUCCEEDED, timedelta()),
}


@dataclass(frozen=True)
class CardCharge:
    amount_minor: int
    result: ChargeResult
    settles_at: datetime


class FakeCardGateway:
    """The card number selects the outcome. Any other number is declined."""

    def __init__(self, clock: Clock) -> None:
        self._clock = clock
        self.charges: dict[str, CardCharge] = {}
        self.refunded_payment_ids: set[str] = set()
        self.is_reachable = True

    async def create_charge(self, request: ChargeRequest) -> ChargeResult:
        self._require_connection()
        number = "".join(filter(str.isdigit, normalize_digits(request.token)))
        result, delay = RESULTS_AND_DELAYS.get(number, RESULTS_AND_DELAYS[DECLINED_CARD])
        charge = self.charges.setdefault(
            request.payment_id, CardCharge(request.amount_minor, result, self._clock.now() + delay)
        )
        if number == TIMEOUT_CARD:
            raise TimeoutError
        return self._get_result(charge)

    async def find_charge(self, payment_id: str) -> ChargeResult | None:
        self._require_connection()
        charge = self.charges.get(payment_id)
        return None if charge is None else self._get_result(charge)

    async def refund_charge(self, payment_id: str) -> None:
        self._require_connection()
        self.refunded_payment_ids.add(payment_id)

    def _get_result(self, charge: CardCharge) -> ChargeResult:
        return charge.result if self._clock.now() >= charge.settles_at else ChargeResult("pending")

    def _require_connection(self) -> None:
        if not self.is_reachable:
            raise GatewayError("is_reachable is false")

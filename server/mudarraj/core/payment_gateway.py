from dataclasses import dataclass, field
from typing import Literal, Protocol


class GatewayError(Exception):
    """The gateway gave no answer, so the operation may or may not have taken effect."""


@dataclass(frozen=True)
class ChargeRequest:
    payment_id: str
    user_id: str
    amount_minor: int
    currency: str
    token: str = field(repr=False)
    """What the app's payment method collected, such as a voucher code. It is never stored."""


@dataclass(frozen=True)
class ChargeResult:
    status: Literal["pending", "succeeded", "failed"]
    failure_code: str | None = None


class PaymentGateway(Protocol):
    """Charges and refunds through one payment method.

    Every method is idempotent on the payment's id, and raises `GatewayError` when the outcome is
    unknown. No database transaction is open during a call.
    """

    async def create_charge(self, request: ChargeRequest) -> ChargeResult: ...

    async def find_charge(self, payment_id: str) -> ChargeResult | None:
        """Return the current result, or None when the gateway never received the charge."""

    async def refund_charge(self, payment_id: str) -> None: ...

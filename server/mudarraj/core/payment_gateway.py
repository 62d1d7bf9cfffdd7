from typing import Protocol


class PaymentGateway(Protocol):
    """Charges and refunds through one payment method."""

from typing import Annotated, Self

from pydantic import model_validator

from mudarraj.core.schemas import Id, NonNegativeInteger, Schema, limit_text


class PaymentRequest(Schema):
    idempotency_key: Id
    course_id: Id | None = None
    booking_id: Id | None = None
    method: Id
    token: Annotated[str, limit_text(4096)]
    expected_amount_minor: NonNegativeInteger | None = None
    """The amount that the app showed. It never sets the amount; a difference is refused."""

    @model_validator(mode="after")
    def require_one_item(self) -> Self:
        if (self.course_id is None) == (self.booking_id is None):
            raise ValueError("exactly one of courseId and bookingId is required")
        return self

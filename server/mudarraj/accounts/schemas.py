from datetime import datetime
from typing import Annotated

from mudarraj.accounts.models import ERASURE_DELAY_DAYS, Role
from mudarraj.core.schemas import Locale, Schema, limit_text

DisplayName = Annotated[str, limit_text(80)]


class UserProfile(Schema):
    id: str
    email: str
    role: Role
    display_name: str | None
    locale: Locale
    university_id: str | None
    major_id: str | None
    deletion_requested_at: datetime | None
    erasure_delay_days: int = ERASURE_DELAY_DAYS
    """The time from a deletion request to the erasure."""
    created_at: datetime

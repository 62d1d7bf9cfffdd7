from mudarraj.accounts.schemas import DisplayName
from mudarraj.core.schemas import Id, Locale, Schema


class ProfileUpdate(Schema):
    """An omitted field is unchanged. Null clears universityId or majorId."""

    display_name: DisplayName | None = None
    locale: Locale | None = None
    university_id: Id | None = None
    major_id: Id | None = None

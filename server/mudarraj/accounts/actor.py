from dataclasses import dataclass

from mudarraj.accounts.models import Role
from mudarraj.core.errors import ForbiddenError
from mudarraj.core.schemas import Locale


@dataclass(frozen=True, slots=True)
class Actor:
    """The signed-in user on whose behalf a service function runs."""

    user_id: str
    device_id: str
    role: Role
    locale: Locale

    def require_role(self, role: Role) -> None:
        if self.role != role:
            raise ForbiddenError("role_required", f"role {role!r} is required, not {self.role!r}")

from typing import Protocol


class PushGateway(Protocol):
    """A channel that wakes a closed app. Sockets and polling deliver without one."""

    async def register(self, token: str) -> None:
        """Called after a device's `token` is stored in the push_registrations table."""

    async def send(self, user_id: str, title: str, body: str) -> None:
        """Called at most once for each alert, after its transaction commits."""

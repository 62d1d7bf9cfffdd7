from typing import Protocol


class PushGateway(Protocol):
    async def register(self, token: str) -> None: ...

    async def send(self, user_id: str, title: str, body: str) -> None: ...

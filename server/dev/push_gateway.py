import logging
from dataclasses import dataclass

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class PushMessage:
    user_id: str
    title: str
    body: str


class FakePushGateway:
    def __init__(self) -> None:
        self.tokens: list[str] = []
        self.messages: list[PushMessage] = []

    async def register(self, token: str) -> None:
        self.tokens.append(token)

    async def send(self, user_id: str, title: str, body: str) -> None:
        self.messages.append(PushMessage(user_id, title, body))
        logger.info("push to user %s: %s", user_id, title)

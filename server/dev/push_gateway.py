class FakePushGateway:
    async def register(self, token: str) -> None:
        pass

    async def send(self, user_id: str, title: str, body: str) -> None:
        pass

from mudarraj.core.mailer import Mail


class CapturingMailer:
    """Keeps each message in memory and prints it on one line."""

    def __init__(self) -> None:
        self.messages: list[Mail] = []

    async def send(self, mail: Mail) -> None:
        self.messages.append(mail)
        print(f"Mail to {mail.to}: {' '.join(mail.body.split())}", flush=True)

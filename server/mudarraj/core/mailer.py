import logging
from dataclasses import dataclass
from email.message import EmailMessage
from email.utils import formatdate, make_msgid, parseaddr
from typing import Protocol

import aiosmtplib
import anyio

from mudarraj.core.errors import UnavailableError
from mudarraj.core.settings import Settings

logger = logging.getLogger(__name__)

# Below the app's 15 s request timeout, so that the user receives the real cause.
SMTP_TIMEOUT_SEC = 10


@dataclass(frozen=True)
class Mail:
    to: str
    subject: str
    body: str


class Mailer(Protocol):
    async def send(self, mail: Mail) -> None:
        """Deliver `mail` or raise UnavailableError."""


class SmtpMailer:
    def __init__(self, settings: Settings) -> None:
        self._settings = settings

    async def send(self, mail: Mail) -> None:
        settings = self._settings
        password = settings.smtp_password
        try:
            with anyio.fail_after(SMTP_TIMEOUT_SEC):
                await aiosmtplib.send(
                    self._build_message(mail),
                    hostname=settings.smtp_host,
                    port=settings.smtp_port,
                    username=settings.smtp_username,
                    password=password.get_secret_value() if password else None,
                    use_tls=settings.smtp_security == "tls",
                    start_tls=settings.smtp_security == "starttls",
                )
        except (aiosmtplib.SMTPException, OSError) as error:
            # The exception's message can contain the recipient's address.
            logger.error("SMTP delivery failed: %s", type(error).__name__)
            raise UnavailableError(
                "mail_unavailable", "the SMTP server did not accept the message"
            ) from None

    def _build_message(self, mail: Mail) -> EmailMessage:
        sender = self._settings.smtp_sender
        message = EmailMessage()
        message["From"] = sender
        message["To"] = mail.to
        message["Subject"] = mail.subject
        message["Date"] = formatdate(usegmt=True)
        message["Message-ID"] = make_msgid(domain=parseaddr(sender)[1].rpartition("@")[2])
        message.set_content(mail.body)
        return message

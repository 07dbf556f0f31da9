"""Outgoing mail."""

import asyncio
from email.message import EmailMessage
from email.utils import formatdate, make_msgid, parseaddr
from typing import Protocol

import aiosmtplib

from sheaf_server.settings import Settings

SEND_TIMEOUT_SECONDS = 20


class MailError(Exception):
    """Delivery failed. The message omits the SMTP reply, which can quote the recipient."""

    def __init__(self, reason: str, *, is_permanent: bool) -> None:
        super().__init__(reason)
        self.is_permanent = is_permanent


class Mailer(Protocol):
    async def send_mail(self, recipient: str, subject: str, text: str) -> None:
        """Deliver a plain-text mail within SEND_TIMEOUT_SECONDS, or raise MailError."""


class SmtpMailer:
    def __init__(self, settings: Settings) -> None:
        self._settings = settings

    async def send_mail(self, recipient: str, subject: str, text: str) -> None:
        settings = self._settings
        password = settings.smtp_password
        try:
            async with asyncio.timeout(SEND_TIMEOUT_SECONDS):
                await aiosmtplib.send(
                    self._build_message(recipient, subject, text),
                    recipients=[recipient],
                    hostname=settings.smtp_host,
                    port=settings.smtp_port,
                    username=settings.smtp_username,
                    password=password.get_secret_value() if password else None,
                    use_tls=settings.smtp_security == "tls",
                    start_tls=settings.smtp_security == "starttls",
                )
        except aiosmtplib.SMTPRecipientsRefused as error:
            status = error.recipients[0].code
            raise MailError(f"recipient refused ({status})", is_permanent=status >= 500) from error
        except (aiosmtplib.SMTPException, OSError) as error:
            raise MailError(type(error).__name__, is_permanent=False) from error

    def _build_message(self, recipient: str, subject: str, text: str) -> EmailMessage:
        sender = self._settings.mail_sender
        message = EmailMessage()
        message["From"] = sender
        message["To"] = recipient
        message["Subject"] = subject
        message["Date"] = formatdate()
        message["Message-ID"] = make_msgid(domain=parseaddr(sender)[1].rpartition("@")[2])
        message.set_content(text)
        return message

"""A real SMTP server that keeps what it receives."""

import re
from email import message_from_bytes, policy

from aiosmtpd.smtp import SMTP, Envelope, Session

from tests.support.polling import wait_until


class Mailbox:
    """An aiosmtpd handler."""

    def __init__(self) -> None:
        self.unread_codes: dict[str, list[str]] = {}
        self.refusal: str | None = None

    async def handle_RCPT(  # noqa: N802
        self, server: SMTP, session: Session, envelope: Envelope, address: str, options: list[str]
    ) -> str:
        envelope.rcpt_tos.append(address)
        return self.refusal or "250 OK"

    async def handle_DATA(self, server: SMTP, session: Session, envelope: Envelope) -> str:  # noqa: N802
        message = message_from_bytes(envelope.original_content or b"", policy=policy.default)
        [code] = re.findall(r"\b\d{6}\b", message.get_content())
        for recipient in envelope.rcpt_tos:
            self.unread_codes.setdefault(recipient, []).append(code)
        return "250 OK"

    def read_code(self, email: str) -> str:
        wait_until(lambda: self.unread_codes.get(email))
        return self.unread_codes[email].pop(0)

"""Delivery of sign-in codes.

Each attempt generates a new code and stores only its hash, so that retrying needs no queue of
plaintext codes.
"""

import logging
import secrets
from datetime import timedelta

from sheaf_server.auth import repository
from sheaf_server.auth.tokens import hash_code
from sheaf_server.context import Context
from sheaf_server.mail.mailer import SEND_TIMEOUT_SECONDS, MailError

logger = logging.getLogger(__name__)

CODE_LIFETIME_MINUTES = 10
# Exceeds the send timeout, so that no worker retries a mail that is still being sent.
RETRY_DELAY = timedelta(seconds=SEND_TIMEOUT_SECONDS + 10)

MAIL_SUBJECT = "Your Sheaf sign-in code"
MAIL_TEXT = """\
Your sign-in code is {code}

Enter it in Sheaf to turn on cloud sync. It works once, for up to
{minutes} minutes after you asked for it. Never share it with anyone.

If you didn't ask for a code, you can ignore this email.
"""


async def deliver_next_code(context: Context, email: str | None = None) -> bool:
    """Attempt one due delivery, to `email` if given. Return whether one was due."""
    code = f"{secrets.randbelow(1_000_000):06d}"
    async with context.database.begin() as session:
        stored_code = await repository.claim_due_code(session, RETRY_DELAY, email)
        if stored_code is None:
            return False
        recipient = stored_code.email
        code_hash = stored_code.code_hash = hash_code(context.settings, recipient, code)

    text = MAIL_TEXT.format(code=code, minutes=CODE_LIFETIME_MINUTES)
    try:
        await context.mailer.send_mail(recipient, MAIL_SUBJECT, text)
    except MailError as error:
        logger.warning("Sign-in mail failed: %s (is_permanent=%s)", error, error.is_permanent)
        if not error.is_permanent:
            return True

    async with context.database.begin() as session:
        await repository.finish_delivery(session, recipient, code_hash)
    return True


async def deliver_pending_codes(context: Context) -> None:
    """Retry every mail that failed, or whose worker died before sending it."""
    while await deliver_next_code(context):
        pass

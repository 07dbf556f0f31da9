from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, BeforeValidator, EmailStr, StringConstraints

from sheaf_server.schemas import Schema


def strip_whitespace(value: object) -> object:
    return value.strip() if isinstance(value, str) else value


def normalize_email(email: str) -> str:
    # Mail libraries decode "=?...?=" in a header, which could name a different recipient.
    if "=?" in email:
        raise ValueError("email must not contain a MIME encoded-word")
    return email.lower()


Email = Annotated[EmailStr, BeforeValidator(strip_whitespace), AfterValidator(normalize_email)]


class CodeRequest(Schema):
    email: Email


class SignInRequest(Schema):
    email: Email
    code: Annotated[str, StringConstraints(pattern=r"^[0-9]{6}$")]


class SignInResult(Schema):
    token: str
    """A bearer token. Using it keeps it valid, so there is nothing to refresh."""
    account_id: UUID
    email: str
    """The normalized address."""
    sync_epoch: UUID

"""Bearer tokens and keyed hashes, both derived from the secret key."""

import hmac
from datetime import UTC, datetime, timedelta
from uuid import UUID

import jwt

from sheaf_server.errors import ApiError, ErrorCode
from sheaf_server.settings import Settings

ALGORITHM = "HS256"
# An upper bound that outlasts a phone. The session row decides revocation and idle expiry.
TOKEN_LIFETIME = timedelta(days=10 * 365)


def load_signing_key(settings: Settings) -> jwt.Key:
    return jwt.Key.from_secret(settings.secret_key.get_secret_value(), ALGORITHM)


def encode_token(settings: Settings, session_id: UUID) -> str:
    claims = {"sub": str(session_id), "exp": datetime.now(UTC) + TOKEN_LIFETIME}
    return jwt.encode(claims, load_signing_key(settings), ALGORITHM)


def decode_token(settings: Settings, token: str) -> UUID:
    """Return the id of the device session that `token` was issued for."""
    try:
        claims = jwt.decode(
            token,
            load_signing_key(settings),
            algorithms=[ALGORITHM],
            options={"require": ["exp", "sub"]},
        )
    except jwt.InvalidTokenError as error:
        raise ApiError(ErrorCode.UNAUTHORIZED, "The bearer token is invalid.") from error
    return UUID(claims["sub"])


def compute_hash(settings: Settings, purpose: str, value: str) -> str:
    """Return an HMAC of `value`. An unkeyed hash of a 6-digit code is reversed by enumeration."""
    key = settings.secret_key.get_secret_value().encode()
    return hmac.digest(key, f"{purpose}:{value}".encode(), "sha256").hex()


def hash_code(settings: Settings, email: str, code: str) -> str:
    return compute_hash(settings, "code", f"{email}:{code}")

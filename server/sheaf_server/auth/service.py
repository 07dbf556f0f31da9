"""Sign-in by mailed code, authentication and sign-out."""

import hmac
from datetime import timedelta

from sheaf_server.accounts import repository as account_repository
from sheaf_server.auth import rate_limits, repository
from sheaf_server.auth.delivery import CODE_LIFETIME_MINUTES
from sheaf_server.auth.repository import Principal
from sheaf_server.auth.schemas import SignInResult
from sheaf_server.auth.tokens import decode_token, encode_token, hash_code
from sheaf_server.context import Context
from sheaf_server.errors import ApiError, ErrorCode
from sheaf_server.sync.listener import notify_account

MAX_ATTEMPTS_PER_CODE = 5


async def queue_code(context: Context, email: str, client_host: str) -> None:
    """Replace the code of `email`. No account is looked up, so the reply cannot reveal one."""
    settings = context.settings
    for limit in (
        rate_limits.get_client_code_limit(settings, client_host),
        rate_limits.get_email_code_limit(settings, email),
    ):
        await rate_limits.consume_rate_limit(context, limit)
    async with context.database.begin() as session:
        failure_limit = rate_limits.get_email_failure_limit(settings, email)
        await rate_limits.check_rate_limit(session, failure_limit)
        await repository.replace_code(session, email, timedelta(minutes=CODE_LIFETIME_MINUTES))


async def redeem_code(context: Context, email: str, code: str, client_host: str) -> SignInResult:
    """Exchange `code` for a token, creating the account at its first sign-in."""
    settings = context.settings
    client_limit = rate_limits.get_client_sign_in_limit(settings, client_host)
    await rate_limits.consume_rate_limit(context, client_limit)

    failure_limit = rate_limits.get_email_failure_limit(settings, email)
    async with context.database.begin() as session:
        # The row lock serializes concurrent attempts, so both failure counts are exact.
        stored_code = await repository.lock_unexpired_code(session, email)
        await rate_limits.check_rate_limit(session, failure_limit)
        if stored_code is None or stored_code.failure_count >= MAX_ATTEMPTS_PER_CODE:
            raise ApiError(ErrorCode.EXPIRED_CODE, "The code is expired, used or out of attempts.")

        if hmac.compare_digest(stored_code.code_hash or "", hash_code(settings, email, code)):
            await repository.delete_code(session, email)
            account = await account_repository.get_or_create_account(session, email)
            session_id = await repository.create_device_session(session, account.id)
            return SignInResult(
                token=encode_token(settings, session_id),
                account_id=account.id,
                email=email,
                sync_epoch=account.sync_epoch,
            )

        stored_code.failure_count += 1
        await repository.increment_counter(session, failure_limit.key, failure_limit.window)
    # Raised after the commit: a rollback would discard the failure counts.
    raise ApiError(ErrorCode.INVALID_CODE, "The code is incorrect.")


async def authenticate_token(context: Context, token: str) -> Principal:
    session_id = decode_token(context.settings, token)
    async with context.database.begin() as session:
        principal = await repository.find_and_renew_principal(session, session_id)
    if principal is None:
        raise ApiError(ErrorCode.UNAUTHORIZED, "The session is revoked or expired.")
    return principal


async def revoke_session(context: Context, principal: Principal) -> None:
    async with context.database.begin() as session:
        await repository.delete_device_session(session, principal.session_id)
        await notify_account(session, principal.account.id)


async def purge_expired_rows(context: Context) -> None:
    async with context.database.begin() as session:
        await repository.delete_expired_rows(session)

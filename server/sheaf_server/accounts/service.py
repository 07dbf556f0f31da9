"""Account deletion.

It takes two transactions. The first revokes all access and marks the account; the second removes
its files and rows. A job repeats the second if a worker dies in between.
"""

from uuid import UUID

from sheaf_server.accounts import repository
from sheaf_server.auth import rate_limits
from sheaf_server.auth import repository as auth_repository
from sheaf_server.context import Context
from sheaf_server.models import Account
from sheaf_server.sync.listener import notify_account


async def delete_account(context: Context, account: Account) -> None:
    async with context.database.begin() as session:
        # Sign-in locks the code, then counters, then the account. The same order avoids deadlock.
        if account.email is not None:
            limits = (
                rate_limits.get_email_code_limit(context.settings, account.email),
                rate_limits.get_email_failure_limit(context.settings, account.email),
            )
            await auth_repository.delete_code(session, account.email)
            await auth_repository.delete_counters(session, [limit.key for limit in limits])
        locked_account = await repository.lock_account(session, account.id)
        locked_account.email = None
        await notify_account(session, account.id)
    await remove_account_data(context, account.id)


async def remove_account_data(context: Context, account_id: UUID) -> None:
    async with context.database.begin() as session:
        # The DELETE holds the row lock, and commits only after the files are gone.
        await repository.delete_account_rows(session, account_id)
        await context.storage.remove_account(account_id)


async def finish_account_deletions(context: Context) -> None:
    async with context.database.begin() as session:
        account_ids = await repository.list_deleted_account_ids(session)
    for account_id in account_ids:
        await remove_account_data(context, account_id)

"""Queries on accounts."""

from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, func, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from sheaf_server.errors import ApiError, ErrorCode
from sheaf_server.models import Account


async def get_or_create_account(session: AsyncSession, email: str) -> Account:
    statement = (
        insert(Account)
        .values(email=email)
        .on_conflict_do_update(index_elements=["email"], set_={"email": email})
        .returning(Account)
    )
    return (await session.scalars(statement)).one()


async def lock_account(session: AsyncSession, account_id: UUID) -> Account:
    """Lock the row until the transaction ends. Raise if the account has been deleted."""
    account = await session.get(Account, account_id, with_for_update=True)
    if account is None or account.email is None:
        raise ApiError(ErrorCode.UNAUTHORIZED, "The account is deleted.")
    return account


async def claim_account_for_cleanup(session: AsyncSession, interval: timedelta) -> UUID | None:
    """Take one account that no worker has cleaned within `interval`."""
    due_account_id = (
        select(Account.id)
        .where(Account.cleaned_at < func.now() - interval, Account.email.is_not(None))
        .limit(1)
        .with_for_update(skip_locked=True)
        .scalar_subquery()
    )
    return await session.scalar(
        update(Account)
        .where(Account.id == due_account_id)
        .values(cleaned_at=func.now())
        .returning(Account.id)
    )


async def list_deleted_account_ids(session: AsyncSession) -> Sequence[UUID]:
    return (await session.scalars(select(Account.id).where(Account.email.is_(None)))).all()


async def delete_account_rows(session: AsyncSession, account_id: UUID) -> None:
    """Delete the account and, by cascade, its sessions, records and parts."""
    await session.execute(delete(Account).where(Account.id == account_id))


async def replace_sync_epochs(session: AsyncSession) -> int:
    """Give every account a new random epoch, and return the number of accounts."""
    statement = update(Account).values(sync_epoch=func.gen_random_uuid()).returning(Account.id)
    return len((await session.scalars(statement)).all())

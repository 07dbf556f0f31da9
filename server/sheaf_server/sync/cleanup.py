"""Removal of uploads that no record came to reference."""

import logging
from datetime import timedelta
from uuid import UUID

from sheaf_server.accounts.repository import claim_account_for_cleanup, lock_account
from sheaf_server.context import Context
from sheaf_server.errors import ApiError
from sheaf_server.sync import repository

logger = logging.getLogger(__name__)

UPLOAD_GRACE_PERIOD = timedelta(days=1)
ACCOUNT_CLEANUP_INTERVAL = timedelta(hours=1)


async def remove_abandoned_uploads(context: Context) -> None:
    """Clean each account that is due.

    Only directories of accounts in the database are visited, so a worker that is connected to an
    empty or wrong database removes no stored part.
    """
    await context.storage.remove_interrupted_uploads(UPLOAD_GRACE_PERIOD)
    while True:
        async with context.database.begin() as session:
            account_id = await claim_account_for_cleanup(session, ACCOUNT_CLEANUP_INTERVAL)
        if account_id is None:
            return
        try:
            await clean_account(context, account_id)
        except (ApiError, OSError) as error:
            logger.warning("Cleanup of account %s failed: %s", account_id, error)


async def clean_account(context: Context, account_id: UUID) -> None:
    async with context.database.begin() as session:
        await lock_account(session, account_id)
        deleted_part_ids = await repository.delete_abandoned_parts(
            session, account_id, UPLOAD_GRACE_PERIOD
        )
        await context.storage.remove_parts(account_id, deleted_part_ids)
        known_part_ids = await repository.list_part_ids(session, account_id)
        await context.storage.remove_orphan_files(account_id, known_part_ids, UPLOAD_GRACE_PERIOD)

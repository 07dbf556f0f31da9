"""Pushing and pulling record versions. The server never merges; devices do."""

from uuid import UUID

from sheaf_server.accounts.repository import lock_account
from sheaf_server.context import Context
from sheaf_server.models import Record
from sheaf_server.sync import repository
from sheaf_server.sync.listener import notify_account
from sheaf_server.sync.parts import find_missing_part_ids, remove_released_parts
from sheaf_server.sync.schemas import (
    ChangePage,
    PushAccepted,
    PushConflict,
    PushMissingParts,
    PushResult,
    RecordVersion,
)

MAX_PAGE_BYTES = 1024 * 1024


async def push_version(context: Context, account_id: UUID, version: RecordVersion) -> PushResult:
    """Store `version` if it includes every stored edit and the server holds all its parts."""
    parts = version.content.parts if version.content else []
    async with context.database.begin() as session:
        # The lock makes pushes commit in counter order, so that a cursor never skips a change.
        account = await lock_account(session, account_id)

        stored_record = await repository.find_record(session, account_id, version.id)
        if stored_record and not set(version.edit_history).issuperset(stored_record.edit_history):
            return PushConflict(status="conflict", record=convert_to_version(stored_record))

        if missing_part_ids := await find_missing_part_ids(context, session, account_id, parts):
            return PushMissingParts(status="missing_parts", part_ids=missing_part_ids)

        account.change_sequence += 1
        await repository.upsert_record(session, account_id, version, account.change_sequence)
        released_part_ids = await repository.replace_part_references(
            session, account_id, version.id, [part.id for part in parts]
        )
        await notify_account(session, account_id)

    # Only after the commit: had it failed, the previous version would still need these files.
    if released_part_ids:
        await remove_released_parts(context, account_id, released_part_ids)
    return PushAccepted(status="accepted", change_sequence=account.change_sequence)


async def get_change_page(context: Context, account_id: UUID, since: int, limit: int) -> ChangePage:
    async with context.database.begin() as session:
        records = await repository.list_changed_records(
            session, account_id, since, limit, MAX_PAGE_BYTES
        )
        if not records:
            return ChangePage(records=[], next_since=since, remaining_count=0)
        next_since = records[-1].change_sequence
        remaining_count = await repository.count_changed_records(session, account_id, next_since)
    return ChangePage(
        records=[convert_to_version(record) for record in records],
        next_since=next_since,
        remaining_count=remaining_count,
    )


def convert_to_version(record: Record) -> RecordVersion:
    return RecordVersion.model_validate(record, from_attributes=True)

"""Upload, lookup and removal of parts.

The server holds a part when both its row and its file exist. A crash or a restore that leaves
only one of them therefore makes devices upload the part again.
"""

from collections.abc import AsyncIterable, Collection, Sequence
from dataclasses import dataclass
from pathlib import Path
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from sheaf_server.accounts.repository import lock_account
from sheaf_server.context import Context
from sheaf_server.errors import ApiError, ErrorCode
from sheaf_server.models import Part
from sheaf_server.sync import repository
from sheaf_server.sync.schemas import MAX_PART_BYTES, PartContent


@dataclass(frozen=True)
class PartUpload:
    """What the client declares about the bytes that it is about to send."""

    id: UUID
    sha256: str
    size_bytes: int


async def store_part(
    context: Context, account_id: UUID, upload: PartUpload, chunks: AsyncIterable[bytes]
) -> None:
    """Store `chunks` durably. Repeating an upload is harmless, and repairs a damaged file."""
    async with context.database.begin() as session:
        await check_upload_allowed(context, session, account_id, upload)

    async with context.storage.receive_file(account_id, chunks) as file:
        if (file.sha256, file.size_bytes) != (upload.sha256, upload.size_bytes):
            detail = f"The {file.size_bytes} bytes received differ from the declared hash or size."
            raise ApiError(ErrorCode.HASH_MISMATCH, detail)
        async with context.database.begin() as session:
            await lock_account(session, account_id)
            # Checked again under the lock: other uploads may have finished during the transfer.
            await check_upload_allowed(context, session, account_id, upload)
            await repository.upsert_part(
                session, account_id, upload.id, upload.sha256, upload.size_bytes
            )
            await context.storage.publish_file(file, account_id, upload.id)


async def check_upload_allowed(
    context: Context, session: AsyncSession, account_id: UUID, upload: PartUpload
) -> None:
    if upload.size_bytes > MAX_PART_BYTES:
        raise ApiError(ErrorCode.TOO_LARGE, f"The part exceeds {MAX_PART_BYTES} bytes.")
    stored_parts = await repository.find_parts(session, account_id, [upload.id])
    if upload.id in stored_parts:
        check_same_bytes(stored_parts[upload.id], upload)
        return
    quota_bytes = context.settings.account_quota_bytes
    if await repository.sum_part_bytes(session, account_id) + upload.size_bytes > quota_bytes:
        detail = f"The part would exceed the account's quota of {quota_bytes} bytes."
        raise ApiError(ErrorCode.QUOTA_EXCEEDED, detail)


def check_same_bytes(stored_part: Part, part: PartUpload | PartContent) -> None:
    if (stored_part.sha256, stored_part.size_bytes) != (part.sha256, part.size_bytes):
        detail = f"Part {part.id} is stored with a different sha256 or size."
        raise ApiError(ErrorCode.PART_MISMATCH, detail)


async def find_held_parts(
    context: Context, session: AsyncSession, account_id: UUID, part_ids: Collection[UUID]
) -> dict[UUID, Part]:
    stored_parts = await repository.find_parts(session, account_id, part_ids)
    intact_part_ids = await context.storage.find_intact_part_ids(
        account_id, {part.id: part.size_bytes for part in stored_parts.values()}
    )
    return {part_id: stored_parts[part_id] for part_id in intact_part_ids}


async def find_missing_part_ids(
    context: Context, session: AsyncSession, account_id: UUID, parts: Sequence[PartContent]
) -> list[UUID]:
    if not parts:
        return []
    held_parts = await find_held_parts(context, session, account_id, [part.id for part in parts])
    for part in parts:
        if part.id in held_parts:
            check_same_bytes(held_parts[part.id], part)
    return [part.id for part in parts if part.id not in held_parts]


async def get_part_path(context: Context, account_id: UUID, part_id: UUID) -> Path:
    async with context.database.begin() as session:
        if not await find_held_parts(context, session, account_id, [part_id]):
            raise ApiError(ErrorCode.NOT_FOUND, f"Part {part_id} is not stored.")
    return context.storage.get_path(account_id, part_id)


async def remove_released_parts(
    context: Context, account_id: UUID, part_ids: Collection[UUID]
) -> None:
    """Remove those of `part_ids` that no record references any more."""
    async with context.database.begin() as session:
        await lock_account(session, account_id)
        deleted_part_ids = await repository.delete_released_parts(session, account_id, part_ids)
        await context.storage.remove_parts(account_id, deleted_part_ids)

"""Queries on records and parts. Each one is scoped to `account_id`."""

from collections.abc import Collection, Sequence
from datetime import timedelta
from functools import cache
from uuid import UUID

from sqlalchemy import ColumnElement, Select, bindparam, delete, exists, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from sheaf_server.models import Part, PartReference, Record
from sheaf_server.sync.schemas import RecordVersion


async def find_record(session: AsyncSession, account_id: UUID, record_id: UUID) -> Record | None:
    return await session.get(Record, (account_id, record_id))


async def upsert_record(
    session: AsyncSession, account_id: UUID, version: RecordVersion, change_sequence: int
) -> None:
    values = {
        "edit_id": version.edit_id,
        "edit_history": list(dict.fromkeys(version.edit_history)),
        "updated_at": version.updated_at,
        "content": version.content.model_dump(mode="json") if version.content else None,
        "change_sequence": change_sequence,
        "size_bytes": len(version.model_dump_json().encode()),
    }
    statement = insert(Record).values(account_id=account_id, id=version.id, **values)
    await session.execute(
        statement.on_conflict_do_update(
            index_elements=["account_id", "id"],
            set_={column: statement.excluded[column] for column in values},
        )
    )


async def replace_part_references(
    session: AsyncSession, account_id: UUID, record_id: UUID, part_ids: Collection[UUID]
) -> set[UUID]:
    """Make the record reference exactly `part_ids`. Return the ids that it no longer does."""
    previous_part_ids = await session.scalars(
        delete(PartReference)
        .where(PartReference.account_id == account_id, PartReference.record_id == record_id)
        .returning(PartReference.part_id)
    )
    released_part_ids = set(previous_part_ids) - set(part_ids)
    session.add_all(
        PartReference(account_id=account_id, record_id=record_id, part_id=part_id)
        for part_id in part_ids
    )
    return released_part_ids


@cache  # Building the aliased subquery takes longer than running it.
def build_change_page_query() -> Select[Record]:
    preceding_bytes = (
        func.sum(Record.size_bytes).over(order_by=Record.change_sequence) - Record.size_bytes
    )
    candidates = (
        select(Record, preceding_bytes.label("preceding_bytes"))
        .where(
            Record.account_id == bindparam("account_id"),
            Record.change_sequence > bindparam("since"),
        )
        .order_by(Record.change_sequence)
        .limit(bindparam("max_count"))
        .subquery()
    )
    return (
        select(aliased(Record, candidates))
        .where(candidates.c.preceding_bytes < bindparam("max_bytes"))
        .order_by(candidates.c.change_sequence)
    )


async def list_changed_records(
    session: AsyncSession, account_id: UUID, since: int, max_count: int, max_bytes: int
) -> Sequence[Record]:
    """Return the changes after `since`, ending with the one that crosses `max_bytes`."""
    parameters = {
        "account_id": account_id,
        "since": since,
        "max_count": max_count,
        "max_bytes": max_bytes,
    }
    records = await session.scalars(build_change_page_query(), parameters)
    return records.all()


async def count_changed_records(session: AsyncSession, account_id: UUID, since: int) -> int:
    statement = select(func.count()).where(
        Record.account_id == account_id, Record.change_sequence > since
    )
    return (await session.scalars(statement)).one()


async def find_parts(
    session: AsyncSession, account_id: UUID, part_ids: Collection[UUID]
) -> dict[UUID, Part]:
    parts = await session.scalars(
        select(Part).where(Part.account_id == account_id, Part.id.in_(part_ids))
    )
    return {part.id: part for part in parts}


async def list_part_ids(session: AsyncSession, account_id: UUID) -> set[UUID]:
    return set(await session.scalars(select(Part.id).where(Part.account_id == account_id)))


async def sum_part_bytes(session: AsyncSession, account_id: UUID) -> int:
    total = await session.scalar(
        select(func.sum(Part.size_bytes)).where(Part.account_id == account_id)
    )
    return int(total or 0)


async def upsert_part(
    session: AsyncSession, account_id: UUID, part_id: UUID, sha256: str, size_bytes: int
) -> None:
    await session.execute(
        insert(Part)
        .values(account_id=account_id, id=part_id, sha256=sha256, size_bytes=size_bytes)
        .on_conflict_do_update(
            index_elements=["account_id", "id"], set_={"uploaded_at": func.now()}
        )
    )


async def delete_released_parts(
    session: AsyncSession, account_id: UUID, part_ids: Collection[UUID]
) -> Sequence[UUID]:
    """Delete those of `part_ids` that no record references, and return their ids."""
    return await _delete_unreferenced_parts(session, account_id, Part.id.in_(part_ids))


async def delete_abandoned_parts(
    session: AsyncSession, account_id: UUID, min_age: timedelta
) -> Sequence[UUID]:
    """Delete unreferenced parts that are older than `min_age`, and return their ids."""
    is_old = Part.uploaded_at < func.now() - min_age
    return await _delete_unreferenced_parts(session, account_id, is_old)


async def _delete_unreferenced_parts(
    session: AsyncSession, account_id: UUID, condition: ColumnElement[bool]
) -> Sequence[UUID]:
    is_referenced = exists().where(
        PartReference.account_id == account_id, PartReference.part_id == Part.id
    )
    part_ids = await session.scalars(
        delete(Part)
        .where(Part.account_id == account_id, condition, ~is_referenced)
        .returning(Part.id)
    )
    return part_ids.all()

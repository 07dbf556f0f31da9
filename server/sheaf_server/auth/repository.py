"""Queries on sign-in codes, device sessions and rate limit counters. Time is the database's."""

from collections.abc import Collection
from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from sqlalchemy import Interval, bindparam, case, delete, func, select, type_coerce, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from sheaf_server.models import Account, DeviceSession, RateLimitCounter, SignInCode

SESSION_IDLE_TIMEOUT = timedelta(days=180)
SESSION_RENEWAL_INTERVAL = timedelta(days=1)
COUNTER_TIME_LEFT = type_coerce(RateLimitCounter.expires_at - func.now(), Interval)
# Built once, because every request runs it.
LIVE_SESSION_QUERY = (
    select(Account, DeviceSession.last_used_at < func.now() - SESSION_RENEWAL_INTERVAL)
    .join(DeviceSession)
    .where(
        DeviceSession.id == bindparam("session_id"),
        DeviceSession.last_used_at > func.now() - SESSION_IDLE_TIMEOUT,
        Account.email.is_not(None),
    )
)


@dataclass(frozen=True)
class Principal:
    """An authenticated device, and the state of its account when it was authenticated."""

    session_id: UUID
    account: Account


async def replace_code(session: AsyncSession, email: str, lifetime: timedelta) -> None:
    values = {
        "code_hash": None,
        "expires_at": func.now() + lifetime,
        "failure_count": 0,
        "next_delivery_at": func.now(),
    }
    statement = insert(SignInCode).values(email=email, **values)
    await session.execute(statement.on_conflict_do_update(index_elements=["email"], set_=values))


async def lock_unexpired_code(session: AsyncSession, email: str) -> SignInCode | None:
    return await session.scalar(
        select(SignInCode)
        .where(SignInCode.email == email, SignInCode.expires_at > func.now())
        .with_for_update()
    )


async def delete_code(session: AsyncSession, email: str) -> None:
    await session.execute(delete(SignInCode).where(SignInCode.email == email))


async def claim_due_code(
    session: AsyncSession, retry_delay: timedelta, email: str | None
) -> SignInCode | None:
    """Take one code that awaits delivery and hide it from other workers for `retry_delay`."""
    statement = (
        select(SignInCode)
        .where(SignInCode.next_delivery_at <= func.now(), SignInCode.expires_at > func.now())
        .order_by(SignInCode.next_delivery_at)
        .limit(1)
        .with_for_update(skip_locked=True)
    )
    if email is not None:
        statement = statement.where(SignInCode.email == email)
    code = await session.scalar(statement)
    if code is not None:
        code.next_delivery_at = func.now() + retry_delay
    return code


async def finish_delivery(session: AsyncSession, email: str, code_hash: str) -> None:
    """Stop retrying, unless a newer request has replaced the code meanwhile."""
    await session.execute(
        update(SignInCode)
        .where(SignInCode.email == email, SignInCode.code_hash == code_hash)
        .values(next_delivery_at=None)
    )


async def create_device_session(session: AsyncSession, account_id: UUID) -> UUID:
    statement = insert(DeviceSession).values(account_id=account_id).returning(DeviceSession.id)
    return (await session.scalars(statement)).one()


async def find_and_renew_principal(session: AsyncSession, session_id: UUID) -> Principal | None:
    """Look up a live device session. Its idle timeout restarts, with at most one write a day."""
    result = await session.execute(LIVE_SESSION_QUERY, {"session_id": session_id})
    row = result.one_or_none()
    if row is None:
        return None
    account, is_renewal_due = row
    if is_renewal_due:
        await session.execute(
            update(DeviceSession)
            .where(DeviceSession.id == session_id)
            .values(last_used_at=func.now())
        )
    return Principal(session_id, account)


async def delete_device_session(session: AsyncSession, session_id: UUID) -> None:
    await session.execute(delete(DeviceSession).where(DeviceSession.id == session_id))


async def increment_counter(
    session: AsyncSession, key: str, window: timedelta
) -> tuple[int, timedelta]:
    """Count one hit atomically. Return the hits in the current window and its remaining time."""
    is_expired = RateLimitCounter.expires_at <= func.now()
    window_end = func.now() + window
    result = await session.execute(
        insert(RateLimitCounter)
        .values(key=key, hit_count=1, expires_at=window_end)
        .on_conflict_do_update(
            index_elements=["key"],
            set_={
                "hit_count": case((is_expired, 1), else_=RateLimitCounter.hit_count + 1),
                "expires_at": case((is_expired, window_end), else_=RateLimitCounter.expires_at),
            },
        )
        .returning(RateLimitCounter.hit_count, COUNTER_TIME_LEFT)
    )
    hit_count, time_left = result.one()
    return hit_count, time_left


async def find_counter_time_left(
    session: AsyncSession, key: str, min_hit_count: int
) -> timedelta | None:
    """Return the remaining time of the window, if it has at least `min_hit_count` hits."""
    return await session.scalar(
        select(COUNTER_TIME_LEFT).where(
            RateLimitCounter.key == key,
            RateLimitCounter.hit_count >= min_hit_count,
            RateLimitCounter.expires_at > func.now(),
        )
    )


async def delete_counters(session: AsyncSession, keys: Collection[str]) -> None:
    await session.execute(delete(RateLimitCounter).where(RateLimitCounter.key.in_(keys)))


async def delete_expired_rows(session: AsyncSession) -> None:
    """Delete expired codes, counters and sessions, skipping rows that others have locked."""
    for model, primary_key, is_expired in (
        (SignInCode, SignInCode.email, SignInCode.expires_at <= func.now()),
        (RateLimitCounter, RateLimitCounter.key, RateLimitCounter.expires_at <= func.now()),
        (
            DeviceSession,
            DeviceSession.id,
            DeviceSession.last_used_at <= func.now() - SESSION_IDLE_TIMEOUT,
        ),
    ):
        expired_keys = select(primary_key).where(is_expired).with_for_update(skip_locked=True)
        await session.execute(delete(model).where(primary_key.in_(expired_keys)))

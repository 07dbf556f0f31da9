"""Fixed-window rate limits, counted in PostgreSQL so that all workers share them."""

import ipaddress
import math
from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy.ext.asyncio import AsyncSession

from sheaf_server.auth import repository
from sheaf_server.auth.tokens import compute_hash
from sheaf_server.context import Context
from sheaf_server.errors import ApiError, ErrorCode
from sheaf_server.settings import Settings

HOUR = timedelta(hours=1)
DAY = timedelta(days=1)


@dataclass(frozen=True)
class RateLimit:
    key: str
    max_hit_count: int
    window: timedelta


def get_email_code_limit(settings: Settings, email: str) -> RateLimit:
    key = compute_hash(settings, "email-codes", email)
    return RateLimit(key, settings.hourly_codes_per_email, HOUR)


def get_email_failure_limit(settings: Settings, email: str) -> RateLimit:
    key = compute_hash(settings, "email-failures", email)
    return RateLimit(key, settings.daily_failures_per_email, DAY)


def get_client_code_limit(settings: Settings, client_host: str) -> RateLimit:
    key = compute_hash(settings, "client-codes", identify_client(client_host))
    return RateLimit(key, settings.hourly_codes_per_client, HOUR)


def get_client_sign_in_limit(settings: Settings, client_host: str) -> RateLimit:
    key = compute_hash(settings, "client-sign-ins", identify_client(client_host))
    return RateLimit(key, settings.hourly_sign_ins_per_client, HOUR)


def identify_client(client_host: str) -> str:
    """Map an IPv6 address to its /64 network, all of which one subscriber controls."""
    try:
        address = ipaddress.IPv6Address(client_host)
    except ipaddress.AddressValueError:
        return client_host
    return str(address.ipv4_mapped or ipaddress.IPv6Network((address.packed, 64), strict=False))


async def consume_rate_limit(context: Context, limit: RateLimit) -> None:
    """Count one hit in a transaction of its own, and raise if it exceeds `limit`."""
    async with context.database.begin() as session:
        hit_count, time_left = await repository.increment_counter(session, limit.key, limit.window)
    if hit_count > limit.max_hit_count:
        raise build_rate_limit_error(time_left)


async def check_rate_limit(session: AsyncSession, limit: RateLimit) -> None:
    """Raise if `limit` is used up, without counting a hit."""
    time_left = await repository.find_counter_time_left(session, limit.key, limit.max_hit_count)
    if time_left is not None:
        raise build_rate_limit_error(time_left)


def build_rate_limit_error(time_left: timedelta) -> ApiError:
    seconds = math.ceil(time_left.total_seconds())
    return ApiError(
        ErrorCode.RATE_LIMITED,
        f"Rate limit exceeded. Retry in {seconds} s.",
        retry_after_seconds=seconds,
    )

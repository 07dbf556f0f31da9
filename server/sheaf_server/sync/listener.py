"""Signals between workers, over PostgreSQL's LISTEN and NOTIFY."""

import asyncio
import logging
from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, contextmanager
from uuid import UUID

import psycopg
from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from sheaf_server.database import CONNECT_TIMEOUT_SECONDS, build_database_url
from sheaf_server.settings import DatabaseSettings

logger = logging.getLogger(__name__)

CHANNEL = "sheaf_accounts"
RECONNECT_DELAY_SECONDS = 1
# The connection only receives, so TCP keepalives are what detects a silent loss.
KEEPALIVE_IDLE_SECONDS = 30


async def notify_account(session: AsyncSession, account_id: UUID) -> None:
    """Wake the account's subscribers in all workers when the transaction commits."""
    await session.execute(select(func.pg_notify(CHANNEL, str(account_id))))


class AccountListener:
    """One LISTEN connection per worker, shared by its WebSockets."""

    def __init__(self, settings: DatabaseSettings) -> None:
        self._database_url = build_database_url(settings).set(drivername="postgresql")
        self._signals_by_account_id: dict[str, set[asyncio.Event]] = {}

    @contextmanager
    def subscribe(self, account_id: UUID) -> Iterator[asyncio.Event]:
        """Yield an event that is set whenever the account or its sessions may have changed."""
        signal = asyncio.Event()
        signals = self._signals_by_account_id.setdefault(str(account_id), set())
        signals.add(signal)
        try:
            yield signal
        finally:
            signals.remove(signal)
            if not signals:
                del self._signals_by_account_id[str(account_id)]

    @asynccontextmanager
    async def run_in_background(self) -> AsyncIterator[None]:
        task = asyncio.create_task(self._listen_with_reconnection())
        try:
            yield
        finally:
            task.cancel()
            await asyncio.wait([task])

    async def _listen_with_reconnection(self) -> None:
        while True:
            try:
                await self._listen_until_disconnected()
            except psycopg.Error as error:
                logger.warning("The LISTEN connection failed: %s", error)
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _listen_until_disconnected(self) -> None:
        async with await psycopg.AsyncConnection.connect(
            self._database_url.render_as_string(hide_password=False),
            autocommit=True,
            connect_timeout=CONNECT_TIMEOUT_SECONDS,
            keepalives_idle=KEEPALIVE_IDLE_SECONDS,
        ) as connection:
            await connection.execute(f"LISTEN {CHANNEL}")
            # Notifications sent while disconnected are not replayed.
            for account_id in self._signals_by_account_id:
                self._wake_subscribers(account_id)
            async for notification in connection.notifies():
                self._wake_subscribers(notification.payload)

    def _wake_subscribers(self, account_id: str) -> None:
        for signal in self._signals_by_account_id.get(account_id, ()):
            signal.set()

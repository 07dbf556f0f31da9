"""Connections to PostgreSQL."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from sqlalchemy import URL, make_url
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from sqlalchemy.ext.asyncio import AsyncSession, async_sessionmaker, create_async_engine

from sheaf_server.settings import DatabaseSettings

CONNECT_TIMEOUT_SECONDS = 10
POOL_TIMEOUT_SECONDS = 30


def build_database_url(settings: DatabaseSettings) -> URL:
    """Return DATABASE_URL with psycopg 3 selected as the driver."""
    return make_url(str(settings.database_url)).set(drivername="postgresql+psycopg")


class Database:
    """A connection pool that serves callers in order of arrival.

    SQLAlchemy's pool lets a new caller overtake waiting ones, which starves some under load.
    """

    def __init__(self, settings: DatabaseSettings) -> None:
        self._engine = create_async_engine(
            build_database_url(settings),
            pool_size=settings.database_pool_size,
            max_overflow=0,
            pool_pre_ping=True,
            connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS},
            # Bound parameters hold document content, which must not reach exception logs.
            hide_parameters=True,
        )
        self._session_factory = async_sessionmaker(self._engine, expire_on_commit=False)
        self._semaphore = asyncio.Semaphore(settings.database_pool_size)

    @asynccontextmanager
    async def begin(self) -> AsyncIterator[AsyncSession]:
        """Yield a session whose transaction commits on exit, or rolls back on an exception."""
        try:
            async with asyncio.timeout(POOL_TIMEOUT_SECONDS):
                await self._semaphore.acquire()
        except TimeoutError as error:
            raise PoolTimeoutError(f"No connection within {POOL_TIMEOUT_SECONDS} s.") from error
        try:
            async with self._session_factory.begin() as session:
                yield session
        finally:
            self._semaphore.release()

    async def close(self) -> None:
        await self._engine.dispose()

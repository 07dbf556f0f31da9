"""Connections to PostgreSQL."""

from sqlalchemy import URL, make_url
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine

from sheaf_server.settings import DatabaseSettings

CONNECT_TIMEOUT_SECONDS = 10


def build_database_url(settings: DatabaseSettings) -> URL:
    """Return DATABASE_URL with psycopg 3 selected as the driver."""
    return make_url(str(settings.database_url)).set(drivername="postgresql+psycopg")


def create_database_engine(settings: DatabaseSettings) -> AsyncEngine:
    return create_async_engine(
        build_database_url(settings),
        pool_size=settings.database_pool_size,
        max_overflow=0,
        pool_pre_ping=True,
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS},
        # Bound parameters hold document content, which must not reach exception logs.
        hide_parameters=True,
    )

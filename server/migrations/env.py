"""Alembic's entry point. It connects to DATABASE_URL."""

from alembic import context
from sqlalchemy import NullPool, create_engine, func, select

from sheaf_server.database import build_database_url
from sheaf_server.models import Base
from sheaf_server.settings import DatabaseSettings

MIGRATION_LOCK_ID = 1

engine = create_engine(build_database_url(DatabaseSettings()), poolclass=NullPool)
with engine.connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        # Hosts that are deployed at the same time migrate one after the other.
        connection.execute(select(func.pg_advisory_xact_lock(MIGRATION_LOCK_ID)))
        context.run_migrations()

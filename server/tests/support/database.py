"""Temporary databases on the PostgreSQL named by SHEAF_POSTGRES_URL."""

import os
from collections.abc import Iterator
from contextlib import contextmanager
from typing import Any
from uuid import uuid4

import psycopg
from sqlalchemy import make_url

POSTGRES_URL = os.environ.get("SHEAF_POSTGRES_URL", "postgresql://postgres@127.0.0.1:5432/postgres")


class Database:
    def __init__(self, name: str) -> None:
        self.name = name
        self.url = make_url(POSTGRES_URL).set(database=name).render_as_string(hide_password=False)

    def execute(self, statement: str, *parameters: object) -> list[Any]:
        """Run one statement, and return the first column of its rows."""
        with psycopg.connect(self.url, autocommit=True) as connection:
            cursor = connection.execute(statement, parameters or None)
            return [row[0] for row in cursor] if cursor.description else []

    def dump_rows(self) -> dict[str, list[str]]:
        """Return the rows of every non-empty application table, as text."""
        tables = self.execute("SELECT tablename FROM pg_tables WHERE schemaname = 'public'")
        tables.remove("alembic_version")
        rows_by_table = {table: self.execute(f"SELECT t::text FROM {table} t") for table in tables}
        return {table: rows for table, rows in rows_by_table.items() if rows}

    def drop(self) -> None:
        execute_on_cluster(f"DROP DATABASE IF EXISTS {self.name} WITH (FORCE)")


def execute_on_cluster(statement: str) -> None:
    with psycopg.connect(POSTGRES_URL, autocommit=True) as connection:
        connection.execute(statement)


@contextmanager
def create_database(template_name: str = "template0") -> Iterator[Database]:
    database = Database(f"sheaf_test_{uuid4().hex}")
    execute_on_cluster(f"CREATE DATABASE {database.name} TEMPLATE {template_name}")
    try:
        yield database
    finally:
        database.drop()

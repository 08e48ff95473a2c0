from contextlib import contextmanager
from pathlib import Path
from uuid import uuid4

import pytest
from pydantic_settings import BaseSettings, SettingsConfigDict
from sqlalchemy import NullPool, create_engine, func, make_url, select, text
from sqlalchemy.exc import DBAPIError


class DevelopmentSettings(BaseSettings):
    """Selects the same PostgreSQL server as `npm run dev`."""

    model_config = SettingsConfigDict(
        env_file=Path(__file__).parents[3] / ".env", env_ignore_empty=True, extra="ignore"
    )

    database_url: str = "postgresql://postgres@127.0.0.1:5432/wayprint"


SERVER_URL = make_url(DevelopmentSettings().database_url).set(
    drivername="postgresql+psycopg2", database="postgres"
)


def open_connection(url):
    return create_engine(url, isolation_level="AUTOCOMMIT", poolclass=NullPool).connect()


def execute_on_server(statement):
    with open_connection(SERVER_URL) as connection:
        connection.execute(text(statement))


@contextmanager
def create_temporary_database():
    """Yield the URL of an empty database, or end the test run with one line that names the fix."""
    name = f"wayprint_test_{uuid4().hex}"
    try:
        execute_on_server(f"CREATE DATABASE {name}")
    except DBAPIError as error:
        pytest.exit(
            f"Cannot create a test database ({str(error.orig).splitlines()[0]}): "
            "start PostgreSQL, and set DATABASE_URL in .env to "
            "postgresql://USER:PASSWORD@127.0.0.1:5432/wayprint for a role with CREATEDB."
        )
    try:
        yield SERVER_URL.set(database=name).render_as_string(hide_password=False)
    finally:
        execute_on_server(f"DROP DATABASE {name} WITH (FORCE)")


def count_rows(database, table):
    return database.scalar(select(func.count()).select_from(table))


def has_blocked_query(database):
    query = """SELECT count(*) > 0 FROM pg_stat_activity
        WHERE datname = current_database() AND wait_event_type = 'Lock'"""
    return database.scalar(text(query))

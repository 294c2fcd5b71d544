"""Creates, migrates and drops databases."""

from collections.abc import Iterator
from contextlib import contextmanager
from uuid import uuid4

from alembic import command
from alembic.config import Config
from sqlalchemy import URL, Connection, NullPool, create_engine, make_url, text

from dev import SERVER_DIRECTORY
from panetto_server.settings import Settings

CONNECT_TIMEOUT_SECONDS = 3
MAINTENANCE_DATABASE = "postgres"


def open_connection(database_url: str | URL) -> Connection:
    """Connect in autocommit mode, which CREATE DATABASE and DROP DATABASE require."""
    engine = create_engine(
        database_url,
        poolclass=NullPool,
        isolation_level="AUTOCOMMIT",
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS},
    )
    return engine.connect()


def create_alembic_config(database_url: str) -> Config:
    return Config(toml_file=SERVER_DIRECTORY / "pyproject.toml", attributes={"database_url": database_url})


def prepare_database(database_url: str) -> None:
    """Create the database that `database_url` names if it is missing, then apply all migrations."""
    url = make_url(database_url)
    if not url.database:
        raise ValueError("database_url has no database name")
    with open_connection(url.set(database=MAINTENANCE_DATABASE)) as connection:
        if not connection.scalar(text("SELECT 1 FROM pg_database WHERE datname = :name"), {"name": url.database}):
            quoted_name = connection.dialect.identifier_preparer.quote(url.database)
            connection.exec_driver_sql(f"CREATE DATABASE {quoted_name}")
    command.upgrade(create_alembic_config(database_url), "head")


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Yield the URL of a new, migrated database on the DATABASE_URL server, and drop the database on exit."""
    url = make_url(Settings().database_url).set(database=f"panetto_temporary_{uuid4().hex}")
    database_url = url.render_as_string(hide_password=False)
    try:
        prepare_database(database_url)
        yield database_url
    finally:
        drop_database(database_url)


def drop_database(database_url: str) -> None:
    url = make_url(database_url)
    with open_connection(url.set(database=MAINTENANCE_DATABASE)) as connection:
        connection.exec_driver_sql(f'DROP DATABASE IF EXISTS "{url.database}" WITH (FORCE)')

from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import inspect

from dev.databases import create_alembic_config, create_temporary_database, open_connection
from panetto_server.database.models import Base


def test_models_match_the_migrations(database):
    migration_context = MigrationContext.configure(database, opts={"compare_server_default": True})

    assert compare_metadata(migration_context, Base.metadata) == []


def test_usage_events_has_no_column_for_request_metadata(database):
    columns = {column["name"]: str(column["type"]) for column in inspect(database).get_columns("usage_events")}

    assert columns == {"id": "BIGINT", "install_id": "UUID", "name": "TEXT", "received_on": "DATE"}


def test_migrations_can_be_reverted():
    with create_temporary_database() as database_url, open_connection(database_url) as connection:
        command.downgrade(create_alembic_config(database_url), "base")

        assert inspect(connection).get_table_names() == ["alembic_version"]

"""Runs the migrations on the database at DATABASE_URL."""

from alembic import context
from sqlalchemy import NullPool, create_engine

from panetto_server.database.models import Base
from panetto_server.settings import Settings

# Callers of Alembic's Python API may name another database.
database_url = context.config.attributes.get("database_url") or Settings().database_url

with create_engine(database_url, poolclass=NullPool).connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()

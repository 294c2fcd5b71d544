"""Writes usage events to PostgreSQL."""

import asyncio
from collections.abc import Sequence
from datetime import UTC, datetime

from sqlalchemy import insert
from sqlalchemy.exc import DBAPIError
from sqlalchemy.ext.asyncio import create_async_engine

from panetto_server.database.models import UsageEventRow
from panetto_server.schemas.events import UsageEvent

WRITE_TIMEOUT_SECONDS = 3


class DatabaseUnavailableError(Exception):
    """PostgreSQL rejected a write or did not confirm it within `WRITE_TIMEOUT_SECONDS`."""


class EventStore:
    def __init__(self, database_url: str) -> None:
        # pool_pre_ping replaces connections that an outage closed. hide_parameters keeps install IDs out of the logs.
        self._engine = create_async_engine(
            database_url, pool_size=10, max_overflow=0, pool_pre_ping=True, hide_parameters=True
        )

    async def save_events(self, events: Sequence[UsageEvent]) -> None:
        """Store `events` in one statement, or raise `DatabaseUnavailableError`."""
        if not events:
            return
        timed_out = asyncio.Event()
        insert_task = asyncio.create_task(self._insert_events(events, timed_out))
        try:
            # Without shield, wait_for also awaits the cancellation, which takes psycopg 10 s on a hanging connection.
            await asyncio.wait_for(asyncio.shield(insert_task), WRITE_TIMEOUT_SECONDS)
        except TimeoutError as error:
            timed_out.set()
            insert_task.cancel()
            raise DatabaseUnavailableError(f"No response within {WRITE_TIMEOUT_SECONDS} s") from error
        except DBAPIError as error:
            raise DatabaseUnavailableError(str(error.orig)) from error

    async def close(self) -> None:
        await self._engine.dispose()

    async def _insert_events(self, events: Sequence[UsageEvent], timed_out: asyncio.Event) -> None:
        received_on = datetime.now(UTC).date()
        rows = [{"install_id": event.install_id, "name": event.name, "received_on": received_on} for event in events]
        async with self._engine.connect() as connection:
            await connection.execute(insert(UsageEventRow).values(rows))
            # The client sends a timed-out batch again. Cancellation alone does not prevent this commit: if a hanging
            # connection closes while the task is being cancelled, the pool reconnects and the task continues.
            if not timed_out.is_set():
                await connection.commit()

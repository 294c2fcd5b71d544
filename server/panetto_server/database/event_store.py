"""Writes usage events to PostgreSQL."""

import asyncio
import time
from collections.abc import Sequence
from datetime import UTC, datetime

from sqlalchemy import ARRAY, Insert, Text, Uuid, func, insert, literal, select
from sqlalchemy.exc import DBAPIError
from sqlalchemy.ext.asyncio import create_async_engine

from panetto_server.database.models import UsageEventRow
from panetto_server.schemas.events import UsageEvent

POOL_SIZE = 10
WRITE_TIMEOUT_SECONDS = 3.5
# The client sends a timed-out batch again, so a commit must not start unless it has time to finish.
COMMIT_RESERVE_SECONDS = 1


class DatabaseUnavailableError(Exception):
    """PostgreSQL rejected a write or did not confirm it within `WRITE_TIMEOUT_SECONDS`."""


class EventStore:
    def __init__(self, database_url: str) -> None:
        # pool_pre_ping replaces connections that an outage closed. hide_parameters keeps install IDs out of the logs.
        self._engine = create_async_engine(
            database_url, pool_size=POOL_SIZE, max_overflow=0, pool_pre_ping=True, hide_parameters=True
        )
        # Unlike the pool, a semaphore serves its waiters in order, so that no request starves under load.
        self._connection_semaphore = asyncio.Semaphore(POOL_SIZE)

    async def save_events(self, events: Sequence[UsageEvent]) -> None:
        """Store `events` in one statement, or raise `DatabaseUnavailableError`."""
        if not events:
            return
        commit_deadline = time.monotonic() + WRITE_TIMEOUT_SECONDS - COMMIT_RESERVE_SECONDS
        insert_task = asyncio.create_task(self._insert_events(events, commit_deadline))
        try:
            # Without shield, wait_for also awaits the cancellation, which takes psycopg 10 s on a hanging connection.
            await asyncio.wait_for(asyncio.shield(insert_task), WRITE_TIMEOUT_SECONDS)
        except TimeoutError as error:
            insert_task.cancel()
            raise DatabaseUnavailableError(f"No commit within {WRITE_TIMEOUT_SECONDS} s") from error
        except DBAPIError as error:
            raise DatabaseUnavailableError(str(error.orig)) from error

    async def close(self) -> None:
        await self._engine.dispose()

    async def _insert_events(self, events: Sequence[UsageEvent], commit_deadline: float) -> None:
        async with self._connection_semaphore, self._engine.connect() as connection:
            await connection.execute(_build_insert(events))
            # Cancellation alone does not prevent the commit: if a hanging connection closes while the task is being
            # cancelled, the pool reconnects and the task continues.
            if time.monotonic() > commit_deadline:
                raise TimeoutError
            await connection.commit()


def _build_insert(events: Sequence[UsageEvent]) -> Insert:
    """With array parameters the SQL is the same for any batch, so it is compiled once. A VALUES list never is."""
    rows = select(
        func.unnest(literal([event.install_id for event in events], ARRAY(Uuid))),
        func.unnest(literal([event.name for event in events], ARRAY(Text))),
        literal(datetime.now(UTC).date()),
    )
    return insert(UsageEventRow).from_select(["install_id", "name", "received_on"], rows)

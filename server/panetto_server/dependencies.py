"""Route dependencies. They are coroutines because FastAPI would run plain functions in its thread pool."""

from typing import Annotated, cast

from fastapi import Depends, Request

from panetto_server.catalog.serialization import SerializedCatalog
from panetto_server.database.event_store import EventStore


async def get_serialized_catalog(request: Request) -> SerializedCatalog:
    return cast(SerializedCatalog, request.app.state.serialized_catalog)


async def get_event_store(request: Request) -> EventStore:
    return cast(EventStore, request.app.state.event_store)


SerializedCatalogDependency = Annotated[SerializedCatalog, Depends(get_serialized_catalog)]
EventStoreDependency = Annotated[EventStore, Depends(get_event_store)]

"""The application factory."""

import logging
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from fastapi.exceptions import RequestValidationError
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.middleware.cors import CORSMiddleware
from starlette.middleware.gzip import GZipMiddleware

from panetto_server.catalog.loader import CONTENT_DIRECTORY, load_catalog
from panetto_server.catalog.serialization import serialize_catalog
from panetto_server.database.event_store import DatabaseUnavailableError, EventStore
from panetto_server.error_handlers import handle_database_unavailable, handle_validation_error
from panetto_server.routes import catalog, events, health, images
from panetto_server.settings import Settings

MAX_REQUEST_BODY_BYTES = 32 * 1024


@asynccontextmanager
async def lifespan(app: FastAPI) -> AsyncIterator[None]:
    yield
    await app.state.event_store.close()


def create_api() -> FastAPI:
    """Create the routes and error handlers, which depend on neither the settings nor the recipe files."""
    app = FastAPI(
        title="Panetto API",
        version="1.0.0",
        # Both documentation pages load scripts from a third-party CDN.
        docs_url=None,
        redoc_url=None,
        lifespan=lifespan,
        exception_handlers={
            RequestValidationError: handle_validation_error,
            DatabaseUnavailableError: handle_database_unavailable,
        },
    )
    app.include_router(catalog.router)
    app.include_router(events.router)
    app.include_router(health.router)
    app.mount("/images", images.ImageFiles(directory=CONTENT_DIRECTORY / "images"))
    return app


def create_app() -> FastAPI:
    """Create the server from the environment's settings. Raises `CatalogError` if a recipe file is invalid."""
    settings = Settings()
    # The access log contains IP addresses, so it stays off even when uvicorn runs without --no-access-log.
    logging.getLogger("uvicorn.access").disabled = True

    app = create_api()
    app.state.serialized_catalog = serialize_catalog(load_catalog())
    app.state.event_store = EventStore(settings.database_url)

    app.add_middleware(GZipMiddleware)
    app.add_middleware(RequestBodyLimitMiddleware, max_body_size=MAX_REQUEST_BODY_BYTES)
    # Added last, and so outermost: a browser can read a 413 only if it has the CORS headers.
    app.add_middleware(
        CORSMiddleware,
        allow_origins=settings.cors_origins,
        allow_methods=["GET", "POST"],
        allow_headers=["If-None-Match"],
        expose_headers=["ETag"],
    )
    return app

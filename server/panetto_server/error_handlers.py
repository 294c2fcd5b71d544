"""Converts exceptions to HTTP responses."""

import logging

from fastapi import Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse

from panetto_server.database.event_store import DatabaseUnavailableError

logger = logging.getLogger(__name__)


async def handle_validation_error(_request: Request, error: RequestValidationError) -> JSONResponse:
    # FastAPI's own handler echoes the input, and answers 500 when that holds NaN, a lone surrogate or invalid UTF-8.
    details = [{key: detail[key] for key in ("loc", "msg", "type")} for detail in error.errors()]
    return JSONResponse({"detail": details}, status_code=422)


async def handle_database_unavailable(_request: Request, error: DatabaseUnavailableError) -> JSONResponse:
    logger.warning("The database at DATABASE_URL is unavailable: %s", error)
    return JSONResponse({"detail": "The database is unavailable."}, status_code=503)

from fastapi import APIRouter

from panetto_server.schemas.health import Health

router = APIRouter()


@router.get("/health", operation_id="getHealth")
async def get_health() -> Health:
    """Report that the server is running. The database is not checked, because the catalog is served without it."""
    return Health(status="ok")

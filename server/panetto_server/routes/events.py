from fastapi import APIRouter

from panetto_server.dependencies import EventStoreDependency
from panetto_server.schemas.events import EventBatch, EventBatchReceipt

router = APIRouter()


@router.post(
    "/events",
    operation_id="postEvents",
    responses={
        413: {"description": "The body is larger than 32 KB. Nothing is stored."},
        503: {"description": "The database is unavailable. Send the batch again later."},
    },
)
async def post_events(batch: EventBatch, event_store: EventStoreDependency) -> EventBatchReceipt:
    """Store a batch of anonymous usage events atomically."""
    await event_store.save_events(batch.events)
    return EventBatchReceipt(accepted_count=len(batch.events))

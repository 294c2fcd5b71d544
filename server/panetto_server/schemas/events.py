"""The request and response of POST /events."""

from typing import Literal
from uuid import UUID

from pydantic import ConfigDict, Field

from panetto_server.schemas.base import CamelCaseModel

MAX_BATCH_SIZE = 100


class UsageEvent(CamelCaseModel):
    model_config = ConfigDict(extra="forbid")

    install_id: UUID
    name: Literal["recipe_opened", "bake_started", "bake_finished", "bake_abandoned"]


class EventBatch(CamelCaseModel):
    model_config = ConfigDict(extra="forbid")

    events: list[UsageEvent] = Field(max_length=MAX_BATCH_SIZE)


class EventBatchReceipt(CamelCaseModel):
    model_config = ConfigDict(validate_by_name=True)

    accepted_count: int

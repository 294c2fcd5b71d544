"""The response of GET /health."""

from typing import Literal

from panetto_server.schemas.base import CamelCaseModel


class Health(CamelCaseModel):
    status: Literal["ok"]

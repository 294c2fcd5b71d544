"""Serves the recipe illustrations."""

import mimetypes

from starlette.responses import Response
from starlette.staticfiles import StaticFiles
from starlette.types import Scope

# Python 3.11 knows this type only if the operating system's MIME table lists it.
mimetypes.add_type("image/webp", ".webp")


class ImageFiles(StaticFiles):
    """Static files that clients and proxies may cache for one day."""

    async def get_response(self, path: str, scope: Scope) -> Response:
        response = await super().get_response(path, scope)
        response.headers["Cache-Control"] = "public, max-age=86400"
        return response

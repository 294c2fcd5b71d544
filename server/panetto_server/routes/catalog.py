from typing import Annotated

from fastapi import APIRouter, Header, Response

from panetto_server.dependencies import SerializedCatalogDependency
from panetto_server.schemas.catalog import Catalog

router = APIRouter()


@router.head("/catalog.json", include_in_schema=False)
@router.get(
    "/catalog.json",
    operation_id="getCatalog",
    response_model=Catalog,
    responses={304: {"description": "`If-None-Match` matches the catalog's ETag."}},
)
async def get_catalog(
    catalog: SerializedCatalogDependency,
    if_none_match: Annotated[str, Header()] = "",
    accept_encoding: Annotated[str, Header(include_in_schema=False)] = "",
) -> Response:
    """Return every recipe, in English and German."""
    headers = {"ETag": catalog.etag, "Cache-Control": "no-cache"}
    # GZipMiddleware adds Vary only to the uncompressed response; it passes the other two through unchanged.
    vary_headers = {**headers, "Vary": "Accept-Encoding"}
    if _matches_etag(if_none_match, catalog.etag):
        return Response(status_code=304, headers=vary_headers)
    if "gzip" in accept_encoding:
        gzip_headers = {**vary_headers, "Content-Encoding": "gzip"}
        return Response(catalog.gzip_body, media_type="application/json", headers=gzip_headers)
    return Response(catalog.body, media_type="application/json", headers=headers)


def _matches_etag(if_none_match: str, etag: str) -> bool:
    """Apply HTTP's weak comparison, which ignores the W/ prefix, to each entry of `if_none_match`."""
    candidates = {candidate.strip().removeprefix("W/") for candidate in if_none_match.split(",")}
    return "*" in candidates or etag.removeprefix("W/") in candidates

"""The catalog's response bodies, computed once at start-up."""

import gzip
import hashlib
from dataclasses import dataclass

from panetto_server.schemas.catalog import Catalog


@dataclass(frozen=True)
class SerializedCatalog:
    body: bytes
    gzip_body: bytes
    etag: str


def serialize_catalog(catalog: Catalog) -> SerializedCatalog:
    body = catalog.model_dump_json().encode()
    # The ETag is weak because both content encodings share it.
    etag = f'W/"{hashlib.sha256(body).hexdigest()}"'
    return SerializedCatalog(body=body, gzip_body=gzip.compress(body, mtime=0), etag=etag)

"""Prints the documents from which the app's code is generated. No command needs a database."""

import argparse
import json
import sys

from panetto_server.catalog.loader import CatalogError, load_catalog
from panetto_server.catalog.serialization import serialize_catalog
from panetto_server.main import create_api


def export_openapi() -> bytes:
    return json.dumps(create_api().openapi(), indent=2).encode() + b"\n"


def export_catalog() -> bytes:
    return serialize_catalog(load_catalog()).body


COMMANDS = {"export-openapi": export_openapi, "export-catalog": export_catalog}


def main() -> None:
    parser = argparse.ArgumentParser(prog="python -m panetto_server.cli", description=__doc__)
    parser.add_argument("command", choices=COMMANDS)
    export_document = COMMANDS[parser.parse_args().command]
    try:
        sys.stdout.buffer.write(export_document())
    except CatalogError as error:
        sys.exit(str(error))


if __name__ == "__main__":
    main()

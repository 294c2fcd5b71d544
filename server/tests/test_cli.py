from dev import SERVER_DIRECTORY
from tests.processes import run_module


def test_export_openapi_matches_the_committed_document(unreachable_database_url):
    result = run_module("panetto_server.cli", "export-openapi", database_url=unreachable_database_url)

    assert result.stdout == (SERVER_DIRECTORY / "openapi.json").read_text()


def test_export_catalog_matches_the_served_catalog(client, unreachable_database_url):
    result = run_module("panetto_server.cli", "export-catalog", database_url=unreachable_database_url)

    assert result.stdout == client.get("/catalog.json").text

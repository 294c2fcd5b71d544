import json
import shutil

import httpx2
import pytest
from fastapi.testclient import TestClient

from dev import SERVER_DIRECTORY
from dev.server_process import start_server
from panetto_server.main import create_app
from tests.factories import build_batch, build_recipe
from tests.processes import run_module

PREVIEW_ORIGIN = "http://localhost:8082"
PREFLIGHT_HEADERS = {
    "Origin": PREVIEW_ORIGIN,
    "Access-Control-Request-Method": "POST",
    "Access-Control-Request-Headers": "content-type",
}
WEBSOCKET_HEADERS = {
    "Connection": "Upgrade",
    "Upgrade": "websocket",
    "Sec-WebSocket-Key": "AAAAAAAAAAAAAAAAAAAAAA==",
    "Sec-WebSocket-Version": "13",
}


def test_logs_no_client_address_or_user_agent_under_default_uvicorn_options(database_url, capfd):
    # uvicorn takes the client address from X-Forwarded-For when the request comes from the loopback interface.
    headers = {"X-Forwarded-For": "203.0.113.7", "User-Agent": "PanettoTest/1.0"}

    with start_server(database_url) as server, httpx2.Client(base_url=server.url, headers=headers) as client:
        client.get("/catalog.json").raise_for_status()
        client.post("/events", json=build_batch()).raise_for_status()
        client.post("/events", json={})
        client.get("/health", headers=WEBSOCKET_HEADERS)

    log_output = "".join(capfd.readouterr())
    assert "Application startup complete" in log_output
    assert "203.0.113.7" not in log_output
    assert "PanettoTest" not in log_output


@pytest.mark.parametrize(
    "command",
    [("uvicorn", "panetto_server.main:create_app", "--factory", "--port=0"), ("panetto_server.cli", "export-catalog")],
)
def test_exits_with_the_file_and_field_of_an_invalid_recipe(command, tmp_path, unreachable_database_url):
    package_directory = shutil.copytree(SERVER_DIRECTORY / "panetto_server", tmp_path / "panetto_server")
    (package_directory / "recipes" / "napoletana.json").write_text(json.dumps(build_recipe(defaultSalt=28)))

    result = run_module(*command, database_url=unreachable_database_url, working_directory=tmp_path)

    assert result.returncode != 0
    assert "napoletana.json: defaultSalt: Input should be less than or equal to 3.5" in result.stderr


def test_allows_no_cross_origin_request_by_default(client):
    response = client.options("/events", headers=PREFLIGHT_HEADERS)

    assert "Access-Control-Allow-Origin" not in response.headers


def test_allows_a_cross_origin_request_from_a_configured_origin(monkeypatch):
    monkeypatch.setenv("CORS_ORIGINS", json.dumps([PREVIEW_ORIGIN]))

    response = TestClient(create_app()).options("/events", headers=PREFLIGHT_HEADERS)

    assert (response.status_code, response.headers["Access-Control-Allow-Origin"]) == (200, "http://localhost:8082")

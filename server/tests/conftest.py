import pytest
from fastapi.testclient import TestClient
from hypothesis import HealthCheck, settings

from dev.databases import create_temporary_database, open_connection
from dev.server_process import find_free_port
from panetto_server.main import create_app

# The examples of one test share a client; no assertion depends on the rows that an earlier example stored.
settings.register_profile(
    "deterministic",
    derandomize=True,
    deadline=None,
    max_examples=200,
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
)
settings.load_profile("deterministic")


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database() as url:
        yield url


@pytest.fixture
def unreachable_database_url():
    return f"postgresql://panetto:secret-password@127.0.0.1:{find_free_port()}/panetto"


@pytest.fixture
def database(database_url):
    """A connection to the test database, whose usage_events table is empty."""
    with open_connection(database_url) as connection:
        connection.exec_driver_sql("TRUNCATE usage_events RESTART IDENTITY")
        yield connection


@pytest.fixture
def client(database_url, monkeypatch):
    monkeypatch.setenv("DATABASE_URL", database_url)
    monkeypatch.delenv("CORS_ORIGINS", raising=False)
    with TestClient(create_app()) as test_client:
        yield test_client

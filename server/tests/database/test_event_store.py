"""The event store's behaviour during database outages, observed through the HTTP API."""

import asyncio
import time
from concurrent.futures import ThreadPoolExecutor

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import make_url

from dev.server_process import LOOPBACK_HOST
from panetto_server.main import create_app
from tests.database.proxy import DatabaseProxy
from tests.factories import INSTALL_ID, build_batch
from tests.queries import count_events


@pytest.fixture
def proxy(database):
    connection_info = database.connection.driver_connection.info
    database_proxy = DatabaseProxy(connection_info.host, connection_info.port)
    database_proxy.start()
    yield database_proxy
    database_proxy.stop()


@pytest.fixture(params=["empty pool", "pooled connection"])
def client(request, proxy, database, database_url, monkeypatch):
    proxy_url = make_url(database_url).update_query_dict({"host": LOOPBACK_HOST, "port": str(proxy.port)})
    monkeypatch.setenv("DATABASE_URL", proxy_url.render_as_string(hide_password=False))
    with TestClient(create_app()) as test_client:
        if request.param == "pooled connection":
            post_event(test_client).raise_for_status()
            database.exec_driver_sql("DELETE FROM usage_events")
        yield test_client


def post_event(client):
    return client.post("/events", json=build_batch())


async def get_other_tasks():
    return asyncio.all_tasks() - {asyncio.current_task()}


async def wait_for_new_tasks(previous_tasks):
    new_tasks = await get_other_tasks() - previous_tasks
    await asyncio.gather(*new_tasks, return_exceptions=True)


def test_answers_503_within_5_seconds_when_connections_are_rejected(client, proxy):
    proxy.stop()

    response = post_event(client)

    assert (response.status_code, response.json()) == (503, {"detail": "The database is unavailable."})
    assert response.elapsed.total_seconds() < 5


def test_answers_503_within_5_seconds_to_concurrent_requests_when_connections_hang(client, proxy):
    proxy.is_dropping_traffic = True
    start_time = time.monotonic()

    with ThreadPoolExecutor(32) as executor:
        status_codes = {response.status_code for response in executor.map(post_event, [client] * 32)}

    assert status_codes == {503}
    assert time.monotonic() - start_time < 5


@pytest.mark.parametrize("path", ["/catalog.json", "/images/napoletana.webp", "/health"])
def test_serves_other_routes_during_an_outage(client, proxy, path):
    proxy.stop()

    assert client.get(path).status_code == 200


def test_recovers_after_connections_were_rejected(client, proxy, database):
    proxy.stop()
    post_event(client)
    proxy.start()

    assert post_event(client).status_code == 200
    assert count_events(database) == 1


def test_recovers_after_connections_hung(client, proxy, database):
    proxy.is_dropping_traffic = True
    post_event(client)
    proxy.is_dropping_traffic = False

    assert post_event(client).status_code == 200
    assert count_events(database) == 1


def test_accepts_the_first_batch_after_a_database_restart(client, proxy):
    proxy.stop()
    proxy.start()

    assert post_event(client).status_code == 200


def test_does_not_store_a_batch_that_timed_out_on_a_lock(client, database):
    database.exec_driver_sql("BEGIN; LOCK TABLE usage_events")
    blocked_response = client.post("/events", json=build_batch(5))
    database.exec_driver_sql("COMMIT")

    post_event(client)

    assert blocked_response.status_code == 503
    assert count_events(database) == 1


def test_cancels_a_timed_out_statement_in_the_database(client, database):
    idle_tasks = client.portal.call(get_other_tasks)
    database.exec_driver_sql("BEGIN; LOCK TABLE usage_events")

    post_event(client)
    client.portal.call(wait_for_new_tasks, idle_tasks)

    waiting_locks = database.exec_driver_sql(
        "SELECT pid FROM pg_locks WHERE relation = 'usage_events'::regclass AND NOT granted"
    )
    assert waiting_locks.all() == []


def test_does_not_store_a_timed_out_batch_when_its_hanging_connection_closes(client, proxy, database):
    idle_tasks = client.portal.call(get_other_tasks)
    proxy.is_dropping_traffic = True
    post_event(client)

    proxy.is_dropping_traffic = False
    proxy.close_connections()
    client.portal.call(wait_for_new_tasks, idle_tasks)

    assert count_events(database) == 0


def test_logs_an_outage_without_the_install_id(client, proxy, caplog):
    proxy.stop()

    post_event(client)

    assert "The database at DATABASE_URL is unavailable" in caplog.text
    assert INSTALL_ID not in caplog.text

import json
from datetime import UTC, datetime

import pytest
from sqlalchemy import Engine, event

from tests.factories import INSTALL_ID, build_batch, build_event
from tests.queries import count_events

JSON_HEADERS = {"Content-Type": "application/json"}


@pytest.fixture
def executed_statements():
    """The first keyword of each statement that any engine executes, and whether it ran through executemany."""
    statements = []

    def record_statement(_connection, _cursor, statement, _parameters, _context, is_executemany):
        statements.append((statement.split()[0], is_executemany))

    event.listen(Engine, "before_cursor_execute", record_statement)
    yield statements
    event.remove(Engine, "before_cursor_execute", record_statement)


def build_padded_body(byte_count):
    return json.dumps(build_batch()).encode().ljust(byte_count)


def test_stores_the_install_id_and_name_of_each_event(client, database):
    names = ["recipe_opened", "bake_started", "bake_finished", "bake_abandoned"]

    client.post("/events", json={"events": [build_event(name=name) for name in names]})

    rows = database.exec_driver_sql("SELECT install_id::text, name FROM usage_events ORDER BY id").all()
    assert rows == [(INSTALL_ID, name) for name in names]


def test_stores_the_utc_date_of_receipt(client, database):
    start_date = datetime.now(UTC).date()

    client.post("/events", json=build_batch())

    received_on = database.exec_driver_sql("SELECT received_on FROM usage_events").scalar_one()
    assert start_date <= received_on <= datetime.now(UTC).date()


@pytest.mark.parametrize("event_count", [0, 1, 100])
def test_acknowledges_every_stored_event(client, database, event_count):
    response = client.post("/events", json=build_batch(event_count))

    assert (response.status_code, response.json()) == (200, {"acceptedCount": event_count})
    assert count_events(database) == event_count


def test_stores_a_batch_in_one_statement(client, executed_statements):
    client.post("/events", json=build_batch(100))

    assert executed_statements == [("INSERT", False)]


@pytest.mark.parametrize(
    ("body", "expected_location"),
    [
        (build_batch(101), ["body", "events"]),
        ({}, ["body", "events"]),
        ({**build_batch(), "device": "phone"}, ["body", "device"]),
        ({"events": [build_event(), build_event(name="app_opened")]}, ["body", "events", 1, "name"]),
        ({"events": [build_event(), build_event(installId="42")]}, ["body", "events", 1, "installId"]),
        ({"events": [build_event(), build_event(recipeId="pan")]}, ["body", "events", 1, "recipeId"]),
    ],
)
def test_rejects_an_invalid_batch_and_names_the_field(client, database, body, expected_location):
    response = client.post("/events", json=body)

    assert response.status_code == 422
    assert [detail["loc"] for detail in response.json()["detail"]] == [expected_location]
    assert count_events(database) == 0


def test_rejects_truncated_json(client):
    assert client.post("/events", content=b'{"events": [', headers=JSON_HEADERS).status_code == 422


def test_accepts_a_body_of_exactly_32_kb(client):
    assert client.post("/events", content=build_padded_body(32768), headers=JSON_HEADERS).status_code == 200


def test_rejects_a_body_over_32_kb(client, database):
    response = client.post("/events", content=build_padded_body(32769), headers=JSON_HEADERS)

    assert response.status_code == 413
    assert count_events(database) == 0


def test_rejects_a_chunked_body_over_32_kb(client, database):
    response = client.post("/events", content=iter([build_padded_body(32769)]), headers=JSON_HEADERS)

    assert response.status_code == 413
    assert count_events(database) == 0

import pytest

from dev.databases import create_temporary_database, drop_database, open_connection
from tests.factories import build_batch
from tests.processes import run_module
from tests.queries import count_events


def test_creates_and_migrates_a_missing_database():
    with create_temporary_database() as database_url:
        drop_database(database_url)

        run_module("dev.prepare_database", database_url=database_url).check_returncode()

        with open_connection(database_url) as connection:
            assert count_events(connection) == 0


def test_keeps_the_rows_of_an_existing_database(client, database, database_url):
    client.post("/events", json=build_batch(2))

    run_module("dev.prepare_database", database_url=database_url).check_returncode()

    assert count_events(database) == 2


def test_reports_an_unreachable_database_in_one_line(unreachable_database_url):
    result = run_module("dev.prepare_database", database_url=unreachable_database_url)

    [line] = (result.stdout + result.stderr).splitlines()
    assert result.returncode == 1
    assert line.startswith("Cannot prepare the PostgreSQL database at DATABASE_URL: ")
    assert "secret-password" not in line


@pytest.mark.parametrize("malformed_url", ["panetto", "postgresql://127.0.0.1:port/panetto", "postgresql://"])
def test_reports_a_malformed_url_in_one_line(malformed_url):
    result = run_module("dev.prepare_database", database_url=malformed_url)

    assert result.returncode == 1
    assert result.stderr == "DATABASE_URL must have the form postgresql://[user[:password]@][host[:port]]/database\n"

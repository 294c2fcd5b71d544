import pytest
from pydantic import ValidationError

from panetto_server.settings import Settings


def test_defaults_to_the_local_panetto_database(monkeypatch):
    monkeypatch.delenv("DATABASE_URL", raising=False)

    assert Settings().database_url == "postgresql+psycopg:///panetto"


@pytest.mark.parametrize("scheme", ["postgres", "postgresql", "postgresql+psycopg"])
def test_selects_the_psycopg_driver(monkeypatch, scheme):
    monkeypatch.setenv("DATABASE_URL", f"{scheme}://user:p%40ss@localhost/panetto?sslmode=require")

    assert Settings().database_url == "postgresql+psycopg://user:p%40ss@localhost/panetto?sslmode=require"


def test_rejects_another_scheme_without_printing_the_password(monkeypatch):
    monkeypatch.setenv("DATABASE_URL", "mysql://u:secret@localhost")

    with pytest.raises(ValidationError, match="DATABASE_URL must start with postgresql://") as error:
        Settings()

    assert "secret" not in str(error.value)

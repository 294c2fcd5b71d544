"""Configuration, read from environment variables."""

from pydantic import field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

PSYCOPG_SCHEME = "postgresql+psycopg"


class Settings(BaseSettings):
    # DATABASE_URL may contain a password.
    model_config = SettingsConfigDict(hide_input_in_errors=True)

    database_url: str = "postgresql:///panetto"
    cors_origins: list[str] = []

    @field_validator("database_url")
    @classmethod
    def select_psycopg_driver(cls, database_url: str) -> str:
        scheme, _, location = database_url.partition("://")
        if scheme not in {"postgres", "postgresql", PSYCOPG_SCHEME}:
            raise ValueError("DATABASE_URL must start with postgresql:// or postgres://")
        return f"{PSYCOPG_SCHEME}://{location}"

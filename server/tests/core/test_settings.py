import secrets

import pytest
from pydantic import ValidationError

from shiftbell.core.settings import Settings

DATABASE_URL = "postgresql://127.0.0.1/unused"


def test_missing_secret_key_is_refused(monkeypatch):
    monkeypatch.delenv("SECRET_KEY", raising=False)

    with pytest.raises(ValidationError, match="secret_key"):
        Settings(database_url=DATABASE_URL)


@pytest.mark.parametrize("secret_key", ["changeme", "a" * 64])
def test_weak_secret_key_is_refused(secret_key):
    with pytest.raises(ValidationError, match="SECRET_KEY must be at least 32 random characters"):
        Settings(database_url=DATABASE_URL, secret_key=secret_key)


def test_cors_origins_are_comma_separated(monkeypatch):
    monkeypatch.setenv("CORS_ORIGINS", "https://a.example, https://b.example")

    settings = Settings(database_url=DATABASE_URL, secret_key=secrets.token_hex(32))

    assert settings.cors_origins == ["https://a.example", "https://b.example"]

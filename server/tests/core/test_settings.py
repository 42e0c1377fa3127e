import secrets

import pytest
from pydantic import ValidationError
from uvicorn.config import STARTUP_FAILURE

from shiftbell.core.settings import Settings, load_settings

DATABASE_URL = "postgresql://127.0.0.1/unused"


def test_missing_secret_key_is_refused(monkeypatch):
    monkeypatch.delenv("SECRET_KEY", raising=False)

    with pytest.raises(ValidationError, match="secret_key"):
        Settings(database_url=DATABASE_URL)


@pytest.mark.parametrize("secret_key", ["changeme", "a" * 64])
def test_weak_secret_key_is_refused(secret_key):
    with pytest.raises(ValidationError, match="Use at least 32 random characters"):
        Settings(database_url=DATABASE_URL, secret_key=secret_key)


def test_cors_origins_are_comma_separated(monkeypatch):
    monkeypatch.setenv("CORS_ORIGINS", "https://a.example, https://b.example")

    settings = Settings(database_url=DATABASE_URL, secret_key=secrets.token_hex(32))

    assert settings.cors_origins == ["https://a.example", "https://b.example"]


@pytest.mark.parametrize(
    ("name", "value"),
    [("public_url", "shiftbell.example.com"), ("expo_push_url", ""), ("smtp_port", 70_000)],
)
def test_unusable_address_is_refused(name, value):
    with pytest.raises(ValidationError, match=name):
        Settings(database_url=DATABASE_URL, secret_key=secrets.token_hex(32), **{name: value})


@pytest.fixture
def invalid_environment(monkeypatch):
    monkeypatch.setenv("DATABASE_URL", "mysql://user:hunter2@127.0.0.1/unused")
    monkeypatch.setenv("SECRET_KEY", secrets.token_hex(32))


def test_invalid_environment_stops_the_uvicorn_supervisor(invalid_environment):
    with pytest.raises(SystemExit) as exit_info:
        load_settings(Settings)

    assert exit_info.value.code == STARTUP_FAILURE


def test_invalid_variable_is_named_without_its_value(invalid_environment, capsys):
    with pytest.raises(SystemExit):
        load_settings(Settings)

    assert capsys.readouterr().err == (
        "Invalid environment variable DATABASE_URL: "
        "String should match pattern '^postgres(ql)?://'\n"
    )

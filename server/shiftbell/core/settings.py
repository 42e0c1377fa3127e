import sys
from pathlib import Path
from typing import Annotated, Literal, TypeVar

from pydantic import Field, ValidationError, field_validator
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

SECRET_KEY_MIN_LENGTH = 32
SECRET_KEY_MIN_DISTINCT_CHARACTERS = 8
# Uvicorn's supervisor restarts a worker that exits with any other code.
STARTUP_FAILURE_EXIT_CODE = 3

HttpUrl = Annotated[str, Field(pattern=r"^https?://[^/\s]+")]


class DatabaseSettings(BaseSettings):
    """The subset of the settings that migrations need."""

    model_config = SettingsConfigDict(hide_input_in_errors=True)

    database_url: str = Field(pattern=r"^postgres(ql)?://", repr=False)
    database_pool_size: int = Field(default=10, ge=1)


class Settings(DatabaseSettings):
    """Each field is read from the environment variable of the same name, in upper case."""

    secret_key: str = Field(repr=False)
    public_url: HttpUrl = "http://localhost:8000"
    cors_origins: Annotated[list[str], NoDecode] = []
    log_level: Literal["INFO", "WARNING", "ERROR"] = "INFO"
    password_hash_rounds: int = Field(default=12, ge=4, le=16)
    photo_directory: Path = Path("var/photos")
    celery_broker_url: str | None = Field(default=None, repr=False)

    mail_from: str = "Shiftbell <no-reply@localhost>"
    smtp_host: str = "localhost"
    smtp_port: int = Field(default=587, ge=0, le=65535)
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: str = Field(default="", repr=False)

    expo_push_url: HttpUrl = "https://exp.host/--/api/v2/push"
    expo_access_token: str | None = Field(default=None, repr=False)

    @field_validator("secret_key")
    @classmethod
    def validate_secret_key(cls, value: str) -> str:
        is_short = len(value) < SECRET_KEY_MIN_LENGTH
        if is_short or len(set(value)) < SECRET_KEY_MIN_DISTINCT_CHARACTERS:
            raise ValueError(
                f"Use at least {SECRET_KEY_MIN_LENGTH} random characters; "
                "generate one with `openssl rand -hex 32`"
            )
        return value

    @field_validator("cors_origins", mode="before")
    @classmethod
    def split_origins(cls, value: str | list[str]) -> list[str]:
        return value.replace(",", " ").split() if isinstance(value, str) else value


SettingsT = TypeVar("SettingsT", bound=DatabaseSettings)


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    """Read the environment, or exit with one line for each invalid variable, without its value."""
    try:
        return settings_class()
    except ValidationError as error:
        for detail in error.errors():
            variable_name = str(detail["loc"][0]).upper()
            reason = detail["msg"].removeprefix("Value error, ")
            print(f"Invalid environment variable {variable_name}: {reason}", file=sys.stderr)
        sys.exit(STARTUP_FAILURE_EXIT_CODE)

"""Configuration, read from environment variables."""

from pathlib import Path
from typing import Annotated, Literal

from limits import parse_many
from pydantic import (
    AfterValidator,
    Field,
    HttpUrl,
    PostgresDsn,
    RedisDsn,
    SecretStr,
    ValidationError,
)
from pydantic_settings import BaseSettings, SettingsConfigDict

MIN_SECRET_LENGTH = 32
MIN_DISTINCT_SECRET_CHARACTERS = 10
PLACEHOLDER_WORDS = ("change", "example", "placeholder", "replace", "secret")


def validate_secret(secret: SecretStr) -> SecretStr:
    value = secret.get_secret_value()
    if (
        len(value) < MIN_SECRET_LENGTH
        or len(set(value)) < MIN_DISTINCT_SECRET_CHARACTERS
        or any(word in value.lower() for word in PLACEHOLDER_WORDS)
    ):
        raise ValueError(
            f"must be at least {MIN_SECRET_LENGTH} random characters, not a placeholder; "
            "generate one with `openssl rand -hex 32`"
        )
    return secret


def validate_rate_limit(notation: str) -> str:
    parse_many(notation)
    return notation


RateLimit = Annotated[str, AfterValidator(validate_rate_limit)]


class DatabaseSettings(BaseSettings):
    """The subset of the settings that migrations need."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: PostgresDsn


class Settings(DatabaseSettings):
    database_pool_size: int = Field(default=8, ge=1)
    redis_url: RedisDsn
    redis_timeout_seconds: float = Field(default=0.5, gt=0)
    redis_key_prefix: str = "lentur"
    secret_key: Annotated[SecretStr, AfterValidator(validate_secret)]
    public_url: HttpUrl

    media_directory: Path
    transcription_url: HttpUrl | None = None
    firebase_credentials_file: Path | None = None

    mail_server: str | None = None
    mail_port: int = 587
    mail_security: Literal["starttls", "tls", "none"] = "starttls"
    mail_username: str = ""
    mail_password: SecretStr = SecretStr("")
    mail_from: str | None = None

    registration_limit_per_address: RateLimit = "200/day"
    spot_limit_per_device: RateLimit = "100/day"
    spot_limit_per_address: RateLimit = "300/day"
    message_limit_per_device: RateLimit = "30/minute;300/day"
    message_limit_per_address: RateLimit = "1000/day"
    purchase_limit_per_device: RateLimit = "20/day"
    purchase_limit_per_address: RateLimit = "100/day"
    emailed_code_limit_per_address: RateLimit = "60/hour"

    def build_public_url(self, path: str) -> str:
        return f"{str(self.public_url).rstrip('/')}{path}"


def describe_invalid_settings(error: ValidationError) -> str:
    """Return one line that names each invalid environment variable and its fault."""
    faults = [f"{str(issue['loc'][0]).upper()}: {issue['msg']}" for issue in error.errors()]
    return f"Invalid settings. {'; '.join(faults)}"

import pytest
from pydantic import PostgresDsn, ValidationError

from lentur.database import build_driver_url
from lentur.settings import Settings, describe_invalid_settings

VALID_SETTINGS = {
    "database_url": "postgresql://lentur@127.0.0.1/lentur",
    "redis_url": "redis://127.0.0.1",
    "public_url": "https://lentur.example.com",
    "media_directory": "media",
}


@pytest.mark.parametrize(
    "secret_key", ["short", "a" * 64, "please-change-this-before-going-live-123"]
)
def test_placeholder_secret_is_refused(secret_key):
    with pytest.raises(ValidationError, match="random characters"):
        Settings(**VALID_SETTINGS, secret_key=secret_key)


def test_missing_secret_is_named_in_one_line(monkeypatch):
    monkeypatch.delenv("SECRET_KEY", raising=False)

    with pytest.raises(ValidationError) as error:
        Settings(**VALID_SETTINGS)

    assert describe_invalid_settings(error.value) == "Invalid settings. SECRET_KEY: Field required"


def test_libpq_sslmode_is_passed_to_the_driver():
    url = build_driver_url(PostgresDsn("postgres://lentur@127.0.0.1/lentur?sslmode=require"))

    assert str(url) == "postgresql+asyncpg://lentur@127.0.0.1/lentur?ssl=require"

"""Settings with defaults for a developer's machine."""

from pathlib import Path

from pydantic import HttpUrl, PostgresDsn, RedisDsn, SecretStr

from lentur.settings import Settings

DATA_DIRECTORY = Path(__file__).parent.parent / ".data"


class DevSettings(Settings):
    database_url: PostgresDsn = PostgresDsn("postgresql://127.0.0.1:5432/lentur")
    redis_url: RedisDsn = RedisDsn("redis://127.0.0.1:6379/0")
    secret_key: SecretStr = SecretStr("lentur-development-key-0123456789abcdef")
    public_url: HttpUrl = HttpUrl("http://localhost:8000")
    media_directory: Path = DATA_DIRECTORY / "media"

"""Running the migrations that ship inside the package."""

from alembic import command
from alembic.config import Config
from pydantic import PostgresDsn


def build_alembic_config(database_url: PostgresDsn) -> Config:
    config = Config(attributes={"database_url": database_url})
    config.set_main_option("script_location", "lentur:migrations")
    return config


def migrate_database(database_url: PostgresDsn) -> None:
    """Upgrade to the latest schema. It runs its own event loop."""
    command.upgrade(build_alembic_config(database_url), "head")

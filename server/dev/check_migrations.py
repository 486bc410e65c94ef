"""Runs `alembic check` on a temporary database: `python -m dev.check_migrations`."""

from alembic import command

from dev.databases import open_temporary_database
from lentur.migrations.runner import build_alembic_config

if __name__ == "__main__":
    with open_temporary_database("migrations") as database_url:
        command.check(build_alembic_config(database_url))

"""The `lentur` command."""

import typer

from lentur.migrations.runner import migrate_database
from lentur.settings import DatabaseSettings

app = typer.Typer(no_args_is_help=True, pretty_exceptions_enable=False)


@app.callback()
def describe_commands() -> None:
    """Operate a Lentur server. Settings come from environment variables."""


@app.command("migrate")
def run_migrations() -> None:
    """Create or upgrade the database schema."""
    migrate_database(DatabaseSettings().database_url)


if __name__ == "__main__":
    app()

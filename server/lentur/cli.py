"""The `lentur` command.

Each command imports what it runs, so that an API process does not load the worker's libraries.
"""

import gc
import sys
from typing import Annotated

import typer
import uvicorn
from pydantic import ValidationError

from lentur.back_office.commands import create_admin
from lentur.job_queue import ALL_QUEUES
from lentur.settings import DatabaseSettings, Settings, describe_invalid_settings

MAX_WEBSOCKET_MESSAGE_BYTES = 16 * 1024
SHUTDOWN_TIMEOUT_SECONDS = 20

app = typer.Typer(
    help="Operate a Lentur server. Settings come from environment variables.",
    no_args_is_help=True,
    add_completion=False,
    pretty_exceptions_enable=False,
)
app.command("create-admin")(create_admin)


@app.command("migrate")
def run_migrations() -> None:
    """Create or upgrade the database schema."""
    from lentur.migrations.runner import migrate_database

    migrate_database(DatabaseSettings().database_url)


@app.command("serve")
def serve_api(host: str = "127.0.0.1", port: int = 8000) -> None:
    """Run one process of the API and the back office."""
    from lentur.production import create_production_app

    application = create_production_app()
    # Full collections would otherwise traverse every imported module, and stall requests.
    gc.freeze()
    uvicorn.run(
        application,
        host=host,
        port=port,
        # Paths and queries hold password links, signed URLs and searched names.
        access_log=False,
        log_level="warning",
        ws_max_size=MAX_WEBSOCKET_MESSAGE_BYTES,
        ws_per_message_deflate=False,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
    )


@app.command("worker")
def start_worker(
    queues: Annotated[list[str] | None, typer.Option("--queue", help="default or media")] = None,
    concurrency: int = 4,
) -> None:
    """Run background jobs, of every queue unless --queue is given."""
    from lentur.production_worker import run_production_worker

    if unknown_queues := set(queues or ()) - set(ALL_QUEUES):
        raise typer.BadParameter(f"no queue is named {unknown_queues.pop()}", param_hint="--queue")
    run_production_worker(Settings(), queues or ALL_QUEUES, concurrency)


@app.command("scheduler")
def start_scheduler() -> None:
    """Enqueue the periodic jobs. Run exactly one."""
    from lentur.scheduler import run_scheduler

    run_scheduler(Settings())


def main() -> None:
    try:
        app()
    except ValidationError as error:
        sys.exit(describe_invalid_settings(error))


if __name__ == "__main__":
    main()

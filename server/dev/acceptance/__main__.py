"""The API, worker and scheduler on a temporary database: `python -m dev.acceptance --port N`."""

import os
import signal
import subprocess
import sys
from collections.abc import Iterator
from contextlib import ExitStack, contextmanager
from tempfile import TemporaryDirectory

import typer
import uvicorn

from dev.acceptance import cards, inbox, records
from dev.acceptance.clock import shift_clock
from dev.api import create_dev_app
from dev.databases import get_database_name, open_temporary_database

BACKGROUND_MODULES = ("dev.worker", "dev.scheduler")


@contextmanager
def run_in_background(module_name: str) -> Iterator[None]:
    command = [sys.executable, "-m", "dev.acceptance.run_module", module_name]
    with subprocess.Popen(command) as process:
        try:
            yield
        finally:
            process.terminate()


def serve_acceptance_api(port: int = 8001) -> None:
    # uvicorn raises SIGTERM again after its shutdown; exiting normally lets the cleanup run.
    signal.signal(signal.SIGTERM, lambda *_: sys.exit())
    shift_clock()
    with ExitStack() as stack:
        database_url = stack.enter_context(open_temporary_database("acceptance"))
        os.environ.update(
            DATABASE_URL=str(database_url),
            REDIS_KEY_PREFIX=get_database_name(database_url),
            MEDIA_DIRECTORY=stack.enter_context(TemporaryDirectory()),
            PUBLIC_URL=f"http://127.0.0.1:{port}",
        )
        for module_name in BACKGROUND_MODULES:
            stack.enter_context(run_in_background(module_name))
        app = create_dev_app()
        for router in (records.router, cards.router, inbox.router):
            app.include_router(router, prefix="/acceptance")
        uvicorn.run(app, port=port, log_level="warning", timeout_graceful_shutdown=2)


if __name__ == "__main__":
    typer.run(serve_acceptance_api)

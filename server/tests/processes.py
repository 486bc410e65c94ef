"""Real processes on free loopback ports, for tests that stop or kill them."""

import asyncio
import os
import signal
import socket
import subprocess
import sys
import time
from contextlib import contextmanager, suppress
from tempfile import TemporaryDirectory

import time_machine

from dev.acceptance.clock import OFFSET_VARIABLE

WAIT_TIMEOUT_SECONDS = 90


async def wait_until(get_result):
    """Return the first truthy result of the coroutine function `get_result`."""
    async with asyncio.timeout(WAIT_TIMEOUT_SECONDS):
        while True:
            if result := await get_result():
                return result
            await asyncio.sleep(0.05)


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


async def wait_for_port(port):
    async def is_listening():
        with socket.socket() as connection:
            return connection.connect_ex(("127.0.0.1", port)) == 0

    await wait_until(is_listening)


def kill_process_group(process):
    with suppress(ProcessLookupError):
        os.killpg(process.pid, signal.SIGKILL)
    process.wait()


@contextmanager
def run_process(command, **options):
    process = subprocess.Popen(command, start_new_session=True, **options)
    try:
        yield process
    finally:
        if process.returncode is None:
            kill_process_group(process)


@contextmanager
def run_redis(port):
    command = ["redis-server", "--bind", "127.0.0.1", "--port", str(port), "--save", ""]
    with (
        TemporaryDirectory() as directory,
        run_process(command, cwd=directory, stdout=subprocess.DEVNULL) as process,
    ):
        yield process


def run_module(settings, module_name, *arguments, **variables):
    """Run a module on the test's database, Redis and clock."""
    environment = {
        **os.environ,
        OFFSET_VARIABLE: str(time.time() - time_machine.escape_hatch.time.time()),
        "DATABASE_URL": str(settings.database_url),
        "REDIS_URL": str(settings.redis_url),
        "REDIS_KEY_PREFIX": settings.redis_key_prefix,
        "MEDIA_DIRECTORY": str(settings.media_directory),
        "PUBLIC_URL": str(settings.public_url),
        "SECRET_KEY": settings.secret_key.get_secret_value(),
        **variables,
    }
    command = [sys.executable, "-m", "dev.acceptance.run_module", module_name, *arguments]
    return run_process(command, env=environment)


def use_redis_port(settings, port):
    return settings.model_copy(update={"redis_url": f"redis://127.0.0.1:{port}/0"})

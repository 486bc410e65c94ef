"""The API process and the PostgreSQL cluster that a test starts for itself."""

import os
import pwd
import shutil
import signal
import subprocess
from contextlib import AsyncExitStack, asynccontextmanager, contextmanager
from pathlib import Path
from tempfile import TemporaryDirectory

import httpx2
import time_machine

from tests.conftest import START_TIME
from tests.processes import (
    WAIT_TIMEOUT_SECONDS,
    find_free_port,
    run_module,
    run_process,
    wait_for_port,
    wait_until,
)


def create_http_client(port):
    return httpx2.AsyncClient(
        base_url=f"http://127.0.0.1:{port}", timeout=WAIT_TIMEOUT_SECONDS, trust_env=False
    )


@asynccontextmanager
async def run_api(settings, port, **variables):
    """Run `lentur serve`, with `variables` in its environment."""
    with run_module(settings, "lentur.cli", "serve", "--port", str(port), **variables) as process:
        await wait_for_port(port)
        yield process


@asynccontextmanager
async def open_api(settings, **variables):
    """Run `lentur serve` on a free port, and provide an HTTP client for it."""
    port = find_free_port()
    async with run_api(settings, port, **variables), create_http_client(port) as api:
        yield api


@asynccontextmanager
async def open_shared_api(settings, **variables):
    """Do the same for a module's fixture, which starts before the clock of its first test."""
    async with AsyncExitStack() as stack:
        with time_machine.travel(START_TIME):
            api = await stack.enter_async_context(open_api(settings, **variables))
        yield api


def find_postgresql_program(name):
    if path := shutil.which(name):
        return path
    return Path(subprocess.check_output(["pg_config", "--bindir"], text=True).strip()) / name


def get_unprivileged_user():
    """Return the `Popen` options of a user that PostgreSQL accepts; it refuses to run as root."""
    if os.geteuid() != 0:
        return {}
    user = pwd.getpwnam("nobody")
    return {"user": user.pw_uid, "group": user.pw_gid, "extra_groups": []}


class Cluster:
    def __init__(self, directory):
        self.port = find_free_port()
        self.url = f"postgresql://lentur@127.0.0.1:{self.port}/postgres"
        self.options = {"cwd": directory, "stdout": subprocess.DEVNULL, **get_unprivileged_user()}

    def run_program(self, name, *arguments, check=True):
        command = [find_postgresql_program(name), *arguments]
        return subprocess.run(command, check=check, **self.options)

    async def is_ready(self):
        result = self.run_program("pg_isready", "-h127.0.0.1", f"-p{self.port}", check=False)
        return result.returncode == 0

    @asynccontextmanager
    async def run_server(self, stop_signal=signal.SIGQUIT):
        """SIGINT stops it cleanly. After SIGQUIT, the next start recovers as from a crash."""
        arguments = ["-Ddata", "-h127.0.0.1", f"-p{self.port}", "--unix_socket_directories="]
        command = [find_postgresql_program("postgres"), *arguments]
        with run_process(command, stderr=subprocess.DEVNULL, **self.options) as process:
            try:
                await wait_until(self.is_ready)
                yield
            finally:
                process.send_signal(stop_signal)
                process.wait(WAIT_TIMEOUT_SECONDS)


@contextmanager
def create_cluster():
    with TemporaryDirectory() as directory:
        if user := get_unprivileged_user():
            os.chown(directory, user["user"], user["group"])
        cluster = Cluster(directory)
        cluster.run_program(
            "initdb", "-Ddata", "-Ulentur", "-Atrust", "-EUTF8", "--no-locale", "--no-sync"
        )
        yield cluster

"""Runs an application under uvicorn on the loopback interface."""

import os
import socket
import subprocess
import sys
import time
from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from dataclasses import dataclass

from dev import SERVER_DIRECTORY

LOOPBACK_HOST = "127.0.0.1"
STARTUP_TIMEOUT_SECONDS = 60


@dataclass(frozen=True)
class ServerProcess:
    url: str
    pid: int


def find_free_port() -> int:
    with socket.create_server((LOOPBACK_HOST, 0)) as listener:
        return int(listener.getsockname()[1])


@contextmanager
def start_server(
    database_url: str, app_factory: str = "panetto_server.main:create_app", uvicorn_options: Sequence[str] = ()
) -> Iterator[ServerProcess]:
    """Yield a single-worker server once it accepts connections, and stop it on exit."""
    port = find_free_port()
    command = [sys.executable, "-m", "uvicorn", app_factory, "--factory", f"--host={LOOPBACK_HOST}", f"--port={port}"]
    environment = {**os.environ, "DATABASE_URL": database_url}
    with subprocess.Popen([*command, *uvicorn_options], cwd=SERVER_DIRECTORY, env=environment) as process:
        try:
            _wait_until_listening(process, port)
            yield ServerProcess(url=f"http://{LOOPBACK_HOST}:{port}", pid=process.pid)
        finally:
            process.terminate()


def _wait_until_listening(process: subprocess.Popen[bytes], port: int) -> None:
    deadline = time.monotonic() + STARTUP_TIMEOUT_SECONDS
    while process.poll() is None and time.monotonic() < deadline:
        with socket.socket() as client:
            if client.connect_ex((LOOPBACK_HOST, port)) == 0:
                return
        time.sleep(0.05)
    raise RuntimeError(f"uvicorn is not listening on port {port} (exit code: {process.returncode})")

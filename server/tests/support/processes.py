"""Runs the production entry point in child processes, on loopback."""

import os
import socket
import subprocess
import sys
import time
from contextlib import contextmanager, suppress
from dataclasses import dataclass
from pathlib import Path
from urllib.parse import urlsplit

import httpx2
import psutil

SERVER_DIRECTORY = Path(__file__).parents[2]
CLI_COMMAND = [sys.executable, "-m", "mudarraj.cli"]


@dataclass
class ServerProcess:
    url: str
    process: subprocess.Popen

    def kill(self):
        """Send SIGKILL to the supervisor and its workers, and wait until the port is free."""
        children = psutil.Process(self.process.pid).children()
        for process in [self.process, *children]:
            # The resource tracker of multiprocessing exits by itself after the others.
            with suppress(psutil.NoSuchProcess):
                process.kill()
        wait_until(lambda: not is_listening(urlsplit(self.url).port))


def is_listening(port):
    with socket.socket() as connection:
        return connection.connect_ex(("127.0.0.1", port)) == 0


def find_free_port():
    with socket.socket() as listener:
        listener.bind(("127.0.0.1", 0))
        return listener.getsockname()[1]


def wait_until(condition, timeout_sec=90):
    deadline = time.monotonic() + timeout_sec
    while not (result := condition()):
        if time.monotonic() > deadline:
            raise TimeoutError(f"{condition} stayed false for {timeout_sec} s")
        time.sleep(0.05)
    return result


def build_environment(settings, **overrides):
    values = settings.model_dump(exclude_defaults=True) | overrides
    values["secret_key"] = settings.secret_key.get_secret_value()
    return os.environ | {f"MUDARRAJ_{name.upper()}": str(value) for name, value in values.items()}


@contextmanager
def run_server(
    settings, stderr=subprocess.DEVNULL, working_directory=SERVER_DIRECTORY, **overrides
):
    """Serve the database of `settings`. The child process uses the system clock."""
    overrides = {"port": find_free_port(), **overrides}
    url = f"http://127.0.0.1:{overrides['port']}"
    process = subprocess.Popen(
        [*CLI_COMMAND, "serve"],
        cwd=working_directory,
        env=build_environment(settings, **overrides),
        stdout=subprocess.DEVNULL,
        stderr=stderr,
    )

    def is_serving(client):
        assert process.poll() is None, f"the server exited with status {process.returncode}"
        try:
            return client.get("/health").is_success
        except httpx2.TransportError:
            return False

    try:
        with httpx2.Client(base_url=url) as client:
            wait_until(lambda: is_serving(client))
        yield ServerProcess(url, process)
    finally:
        process.terminate()
        process.wait()

"""The server under test, in this process or in its own."""

import os
import signal
import socket
import subprocess
import sys
from collections.abc import Awaitable, Callable, Iterable, Iterator
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager, suppress
from dataclasses import dataclass
from pathlib import Path
from typing import TypeVar

from fastapi.testclient import TestClient
from httpx2 import Client, Response, TransportError

from sheaf_server.context import Context
from tests.support.device import Device
from tests.support.polling import TIMEOUT_SECONDS, wait_until
from tests.support.smtp import Mailbox

PROJECT_DIRECTORY = Path(__file__).parents[2]
EMAIL = "owner@example.com"

Item = TypeVar("Item")
Result = TypeVar("Result")


@dataclass
class Server:
    client: Client
    mailbox: Mailbox

    def request_code(self, email: str = EMAIL) -> Response:
        return self.client.post("/auth/codes", json={"email": email})

    def obtain_code(self, email: str = EMAIL) -> str:
        self.request_code(email).raise_for_status()
        return self.mailbox.read_code(email)

    def submit_code(self, code: str, email: str = EMAIL) -> Response:
        return self.client.post("/auth/session", json={"email": email, "code": code})

    def sign_in(self, email: str = EMAIL) -> Device:
        result = self.submit_code(self.obtain_code(email), email).raise_for_status().json()
        return Device(self.client, result["token"], result["accountId"], result["syncEpoch"])


@dataclass
class InProcessServer(Server):
    client: TestClient

    def run_job(self, job: Callable[[Context], Awaitable[None]]) -> None:
        assert self.client.portal is not None
        self.client.portal.call(job, self.client.app_state["context"])


@dataclass
class ServerProcess(Server):
    process: subprocess.Popen[bytes]

    def kill(self) -> None:
        """Send SIGKILL to the supervisor and all its workers."""
        with suppress(ProcessLookupError):
            os.killpg(self.process.pid, signal.SIGKILL)
        self.process.wait()

    def check_health(self) -> bool:
        assert self.process.poll() is None, "The server exited."
        try:
            return self.client.get("/health").is_success
        except TransportError:
            return False


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return int(listener.getsockname()[1])


def run_command(command: str, environment: dict[str, str]) -> subprocess.CompletedProcess[str]:
    return subprocess.run(
        [sys.executable, "-m", "sheaf_server", command],
        cwd=PROJECT_DIRECTORY,
        env=environment,
        capture_output=True,
        text=True,
        timeout=TIMEOUT_SECONDS,
    )


@contextmanager
def launch_server(mailbox: Mailbox, worker_count: int = 1) -> Iterator[ServerProcess]:
    """Run the `serve` command, configured by the current environment."""
    port = find_free_port()
    options = [f"--port={port}", f"--workers={worker_count}", "--log-level=error"]
    command = [sys.executable, "-m", "sheaf_server", "serve", *options]
    process = subprocess.Popen(command, cwd=PROJECT_DIRECTORY, start_new_session=True)
    base_url = f"http://127.0.0.1:{port}"
    with Client(base_url=base_url, timeout=TIMEOUT_SECONDS, trust_env=False) as client:
        server = ServerProcess(client, mailbox, process)
        try:
            wait_until(server.check_health)
            yield server
        finally:
            server.kill()


def map_concurrently(function: Callable[[Item], Result], items: Iterable[Item]) -> list[Result]:
    with ThreadPoolExecutor(max_workers=20) as executor:
        return list(executor.map(function, items))


def list_files(directory: Path) -> list[Path]:
    return sorted(path for path in directory.rglob("*") if path.is_file())

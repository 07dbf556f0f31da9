"""Each test gets its own database, storage directory and SMTP server."""

import os
from collections.abc import Callable, Iterator
from contextlib import ExitStack
from pathlib import Path

import pytest
from aiosmtpd.controller import Controller
from fastapi.testclient import TestClient

from sheaf_server.main import create_app_from_environment
from tests.support.database import Database, create_database
from tests.support.device import Device
from tests.support.server import InProcessServer, find_free_port, run_command
from tests.support.smtp import Mailbox

StartServer = Callable[..., InProcessServer]

SECRET_KEY = "a-secret-key-of-at-least-32-characters"


@pytest.fixture(scope="session")
def template_database() -> Iterator[Database]:
    with create_database() as database:
        result = run_command("migrate", {**os.environ, "DATABASE_URL": database.url})
        assert result.returncode == 0, result.stderr
        yield database


@pytest.fixture
def database(template_database: Database, monkeypatch: pytest.MonkeyPatch) -> Iterator[Database]:
    with create_database(template_database.name) as database:
        monkeypatch.setenv("DATABASE_URL", database.url)
        yield database


@pytest.fixture
def storage_directory(tmp_path: Path) -> Path:
    return tmp_path / "storage"


@pytest.fixture
def mailbox(monkeypatch: pytest.MonkeyPatch) -> Iterator[Mailbox]:
    mailbox = Mailbox()
    port = find_free_port()
    controller = Controller(mailbox, "127.0.0.1", port, server_hostname="smtp", ready_timeout=60)
    controller.start()
    monkeypatch.setenv("SHEAF_SMTP_PORT", str(port))
    yield mailbox
    controller.stop()


@pytest.fixture
def environment(
    database: Database, mailbox: Mailbox, storage_directory: Path, monkeypatch: pytest.MonkeyPatch
) -> None:
    """Complete the settings in os.environ."""
    monkeypatch.setenv("SHEAF_SECRET_KEY", SECRET_KEY)
    monkeypatch.setenv("SHEAF_STORAGE_DIRECTORY", str(storage_directory))
    monkeypatch.setenv("SHEAF_MAIL_SENDER", "Sheaf <sheaf@example.com>")
    monkeypatch.setenv("SHEAF_SMTP_HOST", "127.0.0.1")
    monkeypatch.setenv("SHEAF_SMTP_SECURITY", "none")


@pytest.fixture
def start_server(
    environment: None, mailbox: Mailbox, monkeypatch: pytest.MonkeyPatch
) -> Iterator[StartServer]:
    """Start a worker with overridden settings. All workers of a test share its resources."""
    with ExitStack() as stack:

        def start_worker(client_host: str = "192.0.2.1", **settings: object) -> InProcessServer:
            for name, value in settings.items():
                monkeypatch.setenv(f"SHEAF_{name.upper()}", str(value))
            client = TestClient(create_app_from_environment(), client=(client_host, 50_000))
            return InProcessServer(stack.enter_context(client), mailbox)

        yield start_worker


@pytest.fixture
def server(start_server: StartServer) -> InProcessServer:
    return start_server()


@pytest.fixture
def device(server: InProcessServer) -> Device:
    return server.sign_in()

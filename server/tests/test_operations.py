"""Settings, health, migrations and the restore command."""

import os
from dataclasses import replace

import pytest
from alembic import command as alembic_command
from alembic.config import Config

from tests.conftest import StartServer
from tests.support.database import Database
from tests.support.device import Device, build_version, describe_part, get_error
from tests.support.server import PROJECT_DIRECTORY, Server, run_command

PREFLIGHT_HEADERS = {"Origin": "http://localhost:8081", "Access-Control-Request-Method": "PUT"}


def test_health_follows_the_database(server: Server, database: Database) -> None:
    assert server.client.get("/health").json() == {"status": "ok"}
    database.drop()
    assert get_error(server.client.get("/health")) == (503, "unavailable")


def test_server_refuses_to_start_without_secrets() -> None:
    result = run_command("serve", {"SHEAF_SECRET_KEY": "too-short"})
    assert result.returncode == 1
    assert "DATABASE_URL: Field required" in result.stderr
    assert "SHEAF_SECRET_KEY: Value should have at least 32" in result.stderr
    assert "too-short" not in result.stderr


@pytest.mark.parametrize(
    ("cors_origins", "expected_origin"),
    [("", None), ('["http://localhost:8081"]', "http://localhost:8081")],
)
def test_only_configured_origins_are_allowed(
    start_server: StartServer, cors_origins: str, expected_origin: str | None
) -> None:
    client = start_server(cors_origins=cors_origins).client
    response = client.options("/sync/changes", headers=PREFLIGHT_HEADERS)
    assert response.headers.get("Access-Control-Allow-Origin") == expected_origin


def test_migrations_are_reversible_and_match_the_models(database: Database) -> None:
    config = Config(toml_file=PROJECT_DIRECTORY / "pyproject.toml")
    alembic_command.downgrade(config, "base")
    assert database.execute("SELECT to_regclass('accounts')") == [None]
    alembic_command.upgrade(config, "head")
    alembic_command.check(config)


def test_replaced_epoch_stops_sync_until_the_device_adopts_it(device: Device) -> None:
    part = device.store_part(b"data")
    assert run_command("replace-sync-epochs", dict(os.environ)).returncode == 0

    responses = [
        device.request_changes(),
        device.push_record(build_version()),
        device.upload_part(describe_part(b"data"), b"data"),
        device.download_part(part),
    ]

    assert [get_error(response) for response in responses] == [(409, "sync_epoch_mismatch")] * 4
    assert replace(device, sync_epoch=responses[0].json()["syncEpoch"]).pull_records() == []

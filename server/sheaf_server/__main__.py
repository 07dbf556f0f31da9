"""The command line: `python -m sheaf_server COMMAND`."""

import argparse
import asyncio
import sys
from pathlib import Path

import uvicorn
from alembic import command as alembic_command
from alembic.config import Config
from pydantic import ValidationError
from uvicorn.config import LOGGING_CONFIG

from sheaf_server.accounts import repository as account_repository
from sheaf_server.api import serialize_openapi
from sheaf_server.database import Database
from sheaf_server.settings import DatabaseSettings, Settings

PROJECT_DIRECTORY = Path(__file__).resolve().parent.parent
MAX_WEBSOCKET_MESSAGE_BYTES = 4096
SHUTDOWN_TIMEOUT_SECONDS = 20
# Longer than the idle timeout of common proxies and clients, so that they close first.
KEEP_ALIVE_TIMEOUT_SECONDS = 130


def run_server(arguments: argparse.Namespace) -> None:
    Settings()  # Report invalid settings once, before any worker starts.
    uvicorn.run(
        "sheaf_server.main:create_app_from_environment",
        factory=True,
        host=arguments.host,
        port=arguments.port,
        workers=arguments.workers,
        log_level=arguments.log_level,
        log_config={**LOGGING_CONFIG, "root": {"handlers": ["default"], "level": "WARNING"}},
        ws_max_size=MAX_WEBSOCKET_MESSAGE_BYTES,
        timeout_keep_alive=KEEP_ALIVE_TIMEOUT_SECONDS,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
    )


async def replace_sync_epochs() -> None:
    database = Database(DatabaseSettings())
    async with database.begin() as session:
        account_count = await account_repository.replace_sync_epochs(session)
    await database.close()
    print(f"Replaced the syncEpoch of {account_count} account(s).")


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(prog="python -m sheaf_server")
    commands = parser.add_subparsers(dest="command", required=True)
    serve = commands.add_parser("serve", help="run the HTTP server")
    serve.add_argument("--host", default="127.0.0.1")
    serve.add_argument("--port", type=int, default=8000)
    serve.add_argument("--workers", type=int, default=1)
    serve.add_argument("--log-level", choices=["info", "warning", "error"], default="info")
    commands.add_parser("migrate", help="upgrade the database to the latest schema")
    commands.add_parser("replace-sync-epochs", help="make all devices resync after a restore")
    commands.add_parser("export-openapi", help="write openapi.json")
    return parser.parse_args()


def run_command(arguments: argparse.Namespace) -> None:
    match arguments.command:
        case "serve":
            run_server(arguments)
        case "migrate":
            alembic_command.upgrade(Config(toml_file=PROJECT_DIRECTORY / "pyproject.toml"), "head")
        case "replace-sync-epochs":
            asyncio.run(replace_sync_epochs())
        case "export-openapi":
            (PROJECT_DIRECTORY / "openapi.json").write_text(serialize_openapi())


def describe_invalid_settings(error: ValidationError) -> str:
    lines = ["Invalid settings:"]
    for item in error.errors():
        name = str(item["loc"][0])
        variable = name if name.isupper() else f"SHEAF_{name.upper()}"
        lines.append(f"  {variable}: {item['msg']}")
    return "\n".join(lines)


if __name__ == "__main__":
    try:
        run_command(parse_arguments())
    except ValidationError as settings_error:
        sys.exit(describe_invalid_settings(settings_error))

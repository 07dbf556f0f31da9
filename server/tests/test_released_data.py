"""Data written by each release must stay readable. Add a fixture per release; change none."""

import hashlib
import json
import os
import shutil
from collections.abc import Iterator
from pathlib import Path

import pytest

from tests.support.database import Database, create_database
from tests.support.device import Device, build_tombstone
from tests.support.server import list_files, run_command

FIXTURE_DIRECTORIES = sorted(path.parent for path in Path(__file__).parent.glob("fixtures/*/*.sql"))


@pytest.fixture(params=FIXTURE_DIRECTORIES, ids=lambda directory: directory.name)
def fixture_directory(request: pytest.FixtureRequest) -> Path:
    return Path(request.param)


@pytest.fixture
def database(
    fixture_directory: Path, storage_directory: Path, monkeypatch: pytest.MonkeyPatch
) -> Iterator[Database]:
    """Restore the dump and its files, then migrate."""
    with create_database() as database:
        database.execute((fixture_directory / "database.sql").read_text(encoding="utf-8"))
        shutil.copytree(fixture_directory / "storage", storage_directory)
        monkeypatch.setenv("DATABASE_URL", database.url)
        result = run_command("migrate", dict(os.environ))
        assert result.returncode == 0, result.stderr
        yield database


def test_records_are_unchanged(device: Device, fixture_directory: Path) -> None:
    expected_page = json.loads((fixture_directory / "changes.json").read_bytes())
    assert device.request_changes().json() == expected_page


def test_parts_match_their_hashes(device: Device) -> None:
    contents = [record["content"] for record in device.pull_records() if record["content"]]
    parts = [part for content in contents for part in content["parts"]]
    hashes = [hashlib.sha256(device.download_part(part).content).hexdigest() for part in parts]
    assert hashes
    assert hashes == [part["sha256"] for part in parts]


def test_restored_records_can_be_deleted(device: Device, storage_directory: Path) -> None:
    for record in device.pull_records():
        if record["content"]:
            device.store_record(build_tombstone(record))
    assert list_files(storage_directory) == []

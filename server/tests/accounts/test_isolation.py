"""Another account's ids behave like ids that do not exist."""

from dataclasses import replace
from uuid import uuid4

import pytest

from sheaf_server.api import create_api
from tests.support.device import (
    Device,
    Json,
    build_edit,
    build_tombstone,
    build_version,
    describe_part,
    get_error,
)
from tests.support.server import Server

DATA = b"the owner's passport"
PUBLIC_OPERATIONS = {("get", "/health"), ("post", "/auth/codes"), ("post", "/auth/session")}
PRIVATE_OPERATIONS = [
    (method, path)
    for path, operations in create_api().openapi()["paths"].items()
    for method in operations
    if (method, path) not in PUBLIC_OPERATIONS
]


@pytest.fixture
def part(device: Device) -> Json:
    return device.store_part(DATA)


@pytest.fixture
def record(device: Device, part: Json) -> Json:
    return device.store_record(build_version(parts=[part]))


@pytest.fixture
def other_device(server: Server, record: Json) -> Device:
    return server.sign_in("other@example.com")


def assert_owner_data_intact(device: Device, record: Json) -> None:
    assert device.pull_records() == [record]
    assert device.download_part(record["content"]["parts"][0]).content == DATA


@pytest.mark.parametrize(("method", "path"), PRIVATE_OPERATIONS)
def test_operation_requires_a_token(server: Server, method: str, path: str) -> None:
    response = server.client.request(method, path.format(id=uuid4()))
    assert get_error(response) == (401, "unauthorized")


def test_changes_omit_foreign_records(other_device: Device) -> None:
    assert other_device.request_changes().json() == {
        "records": [],
        "nextSince": 0,
        "remainingCount": 0,
    }


def test_foreign_part_cannot_be_downloaded(other_device: Device, part: Json) -> None:
    assert get_error(other_device.download_part(part)) == (404, "not_found")


def test_foreign_part_cannot_be_referenced(other_device: Device, part: Json) -> None:
    response = other_device.push_record(build_version(parts=[part]))
    assert response.json() == {"status": "missing_parts", "partIds": [part["id"]]}


def test_foreign_part_cannot_be_overwritten_or_released(
    device: Device, other_device: Device, record: Json, part: Json
) -> None:
    other_part = describe_part(b"other bytes", id=part["id"])
    other_device.upload_part(other_part, b"other bytes")
    other_record = other_device.store_record(build_edit(record, parts=[other_part]))
    other_device.store_record(build_tombstone(other_record))
    assert_owner_data_intact(device, record)


def test_foreign_record_is_not_revealed_by_a_conflict(other_device: Device, record: Json) -> None:
    response = other_device.push_record({**build_version(), "id": record["id"]})
    assert response.json() == {"status": "accepted", "changeSequence": 1}


def test_foreign_record_cannot_be_deleted(
    device: Device, other_device: Device, record: Json
) -> None:
    other_device.store_record(build_tombstone(record))
    assert_owner_data_intact(device, record)


def test_foreign_epoch_selects_no_account(device: Device, other_device: Device) -> None:
    response = replace(other_device, sync_epoch=device.sync_epoch).request_changes()
    assert get_error(response) == (409, "sync_epoch_mismatch")
    assert response.json()["syncEpoch"] == other_device.sync_epoch


@pytest.mark.parametrize("path", ["/account", "/auth/session"])
def test_deletion_leaves_other_accounts_alone(
    device: Device, other_device: Device, record: Json, path: str
) -> None:
    assert other_device.client.delete(path, headers=other_device.headers).status_code == 204
    assert_owner_data_intact(device, record)

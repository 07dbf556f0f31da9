"""Uploads over a real socket that stop halfway."""

import random
from collections.abc import Iterator
from contextlib import closing, contextmanager
from dataclasses import replace
from http.client import HTTPConnection
from pathlib import Path

import pytest

from tests.support.device import Device, Json, build_version, describe_part
from tests.support.polling import TIMEOUT_SECONDS, wait_until
from tests.support.server import ServerProcess, launch_server, list_files
from tests.support.smtp import Mailbox

DATA = random.Random(1).randbytes(2_000_000)
BODY = b'--boundary\r\nContent-Disposition: form-data; name="file"\r\n\r\n%b\r\n--boundary--' % DATA
FIRST_HALF, SECOND_HALF = BODY[:1_000_000], BODY[1_000_000:]


@pytest.fixture
def server(environment: None, mailbox: Mailbox) -> Iterator[ServerProcess]:
    with launch_server(mailbox) as server:
        yield server


@contextmanager
def send_upload_headers(device: Device, part: Json) -> Iterator[HTTPConnection]:
    url = device.client.base_url
    headers = {
        **device.build_upload_headers(part),
        "Content-Type": "multipart/form-data; boundary=boundary",
        "Content-Length": str(len(BODY)),
    }
    with closing(HTTPConnection(url.host, url.port, timeout=TIMEOUT_SECONDS)) as connection:
        connection.request("PUT", f"/sync/parts/{part['id']}", headers=headers)
        yield connection


@contextmanager
def upload_first_half(
    device: Device, part: Json, storage_directory: Path
) -> Iterator[HTTPConnection]:
    with send_upload_headers(device, part) as connection:
        connection.send(FIRST_HALF)
        incoming_directory = storage_directory / "incoming"
        wait_until(lambda: any(path.stat().st_size for path in list_files(incoming_directory)))
        yield connection


def test_kill_loses_nothing_that_was_acknowledged(
    server: ServerProcess, device: Device, storage_directory: Path
) -> None:
    referenced_part, unreferenced_part = device.store_part(DATA), device.store_part(b"just now")
    interrupted_part = describe_part(DATA)
    with upload_first_half(device, interrupted_part, storage_directory):
        version = device.store_record(build_version(parts=[referenced_part]))
        server.kill()

    with launch_server(server.mailbox) as restarted_server:
        device = replace(device, client=restarted_server.client)
        assert device.pull_records() == [version]
        assert device.download_part(referenced_part).content == DATA
        assert device.download_part(unreferenced_part).content == b"just now"
        assert device.download_part(interrupted_part).status_code == 404
        device.upload_part(interrupted_part, DATA)
        assert device.download_part(interrupted_part).content == DATA


def test_refusal_comes_before_the_body_is_read(device: Device) -> None:
    statuses = []
    for sender, part in (
        (replace(device, token="invalid"), describe_part(DATA)),
        (device, describe_part(DATA, sizeBytes=2**40)),
    ):
        with send_upload_headers(sender, part) as connection:
            statuses.append(connection.getresponse().status)
    assert statuses == [401, 413]


def test_disconnect_leaves_no_file(device: Device, storage_directory: Path) -> None:
    part = describe_part(DATA)
    with upload_first_half(device, part, storage_directory) as connection:
        connection.close()
    wait_until(lambda: not list_files(storage_directory))
    assert device.download_part(part).status_code == 404


def test_account_deletion_during_an_upload_leaves_no_file(
    device: Device, storage_directory: Path
) -> None:
    with upload_first_half(device, describe_part(DATA), storage_directory) as connection:
        device.client.delete("/account", headers=device.headers)
        connection.send(SECOND_HALF)
        assert connection.getresponse().status == 401
    assert list_files(storage_directory) == []

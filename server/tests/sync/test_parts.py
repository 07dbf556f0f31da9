import errno
import os
import random
from collections import Counter
from pathlib import Path

import pytest

from tests.conftest import StartServer
from tests.support.device import Device, build_version, describe_part, get_error
from tests.support.server import list_files, map_concurrently

DATA = b"%PDF-1.7\r\n--\r\n"


class TestUpload:
    @pytest.mark.parametrize(
        "data", [b"", DATA, random.Random(1).randbytes(3_000_000)], ids=["empty", "CRLF", "3 MB"]
    )
    def test_bytes_come_back_unchanged(self, device: Device, data: bytes) -> None:
        response = device.download_part(device.store_part(data))
        assert (response.status_code, response.content) == (200, data)

    def test_multipart_body_of_a_phone_is_accepted(self, device: Device) -> None:
        body = (
            '--A1-B2\r\nContent-Disposition: form-data; name="file"; filename="../契約 "1".pdf"\r\n'
            "Content-Type: application/pdf\r\nContent-Length: 4\r\n\r\n%PDF\r\n--A1-B2--\r\n"
        )
        part = describe_part(b"%PDF")
        device.upload_raw_body(part, body.encode(), "multipart/form-data; boundary=A1-B2")
        assert device.download_part(part).content == b"%PDF"

    @pytest.mark.parametrize("data", [DATA[:-1], DATA + b"x", DATA.lower()])
    def test_corrupted_upload_leaves_no_file(
        self, device: Device, storage_directory: Path, data: bytes
    ) -> None:
        assert get_error(device.upload_part(describe_part(DATA), data)) == (400, "hash_mismatch")
        assert list_files(storage_directory) == []

    @pytest.mark.parametrize(
        "content_type",
        ["application/pdf", "multipart/form-data", "multipart/form-data; boundary=x"],
    )
    def test_malformed_multipart_is_refused(self, device: Device, content_type: str) -> None:
        response = device.upload_raw_body(describe_part(DATA), b"--x\r\n\x00\r\n", content_type)
        assert get_error(response) == (400, "malformed_body")

    def test_stored_bytes_are_immutable(self, device: Device) -> None:
        part = device.store_part(DATA)
        response = device.upload_part(describe_part(b"other", id=part["id"]), b"other")
        assert get_error(response) == (409, "part_mismatch")
        assert device.download_part(part).content == DATA

    def test_lost_file_is_requested_again_and_repaired(
        self, device: Device, storage_directory: Path
    ) -> None:
        part = device.store_part(DATA)
        version = device.store_record(build_version(parts=[part]))
        list_files(storage_directory)[0].unlink()

        assert get_error(device.download_part(part)) == (404, "not_found")
        assert device.push_record(version).json()["partIds"] == [part["id"]]
        device.upload_part(part, DATA)
        assert device.download_part(part).content == DATA

    def test_full_disk_is_reported_and_leaves_no_file(
        self, device: Device, storage_directory: Path, monkeypatch: pytest.MonkeyPatch
    ) -> None:
        def fail_to_flush(_: int) -> None:
            raise OSError(errno.ENOSPC, "No space left on device")

        monkeypatch.setattr(os, "fsync", fail_to_flush)
        assert get_error(device.upload_part(describe_part(DATA), DATA)) == (503, "unavailable")
        assert list_files(storage_directory) == []


class TestLimits:
    def test_part_over_500_mb_is_refused(self, device: Device) -> None:
        part = describe_part(DATA, sizeBytes=500 * 1024 * 1024 + 1)
        assert get_error(device.upload_part(part, DATA)) == (413, "too_large")

    def test_chunked_body_cannot_exceed_the_declared_size(self, device: Device) -> None:
        chunks = iter([b"--x\r\n\r\n", bytes(100_000)])
        content_type = "multipart/form-data; boundary=x"
        response = device.upload_raw_body(describe_part(DATA), chunks, content_type)
        assert get_error(response) == (413, "too_large")

    def test_concurrent_uploads_respect_the_quota(self, start_server: StartServer) -> None:
        device = start_server(account_quota_bytes=3 * len(DATA)).sign_in()
        parts = [describe_part(DATA) for _ in range(10)]
        responses = map_concurrently(lambda part: device.upload_part(part, DATA), parts)
        errors = Counter(get_error(response) for response in responses if response.is_error)
        assert errors == {(413, "quota_exceeded"): 7}

    def test_repeated_upload_is_not_charged_twice(self, start_server: StartServer) -> None:
        device = start_server(account_quota_bytes=len(DATA)).sign_in()
        assert device.upload_part(device.store_part(DATA), DATA).status_code == 204

    def test_quota_is_per_account(self, start_server: StartServer) -> None:
        server = start_server(account_quota_bytes=len(DATA))
        server.sign_in().store_part(DATA)
        response = server.sign_in("other@example.com").upload_part(describe_part(DATA), DATA)
        assert response.status_code == 204


class TestDownload:
    def test_range_is_supported(self, device: Device) -> None:
        path = f"/sync/parts/{device.store_part(DATA)['id']}"
        response = device.client.get(path, headers={**device.headers, "Range": "bytes=1-3"})
        assert (response.status_code, response.content) == (206, b"PDF")

    def test_part_is_neither_cached_nor_rendered(self, device: Device) -> None:
        headers = device.download_part(device.store_part(b"<html>")).headers
        assert headers["Cache-Control"] == "no-store"
        assert headers["Content-Type"] == "application/octet-stream"

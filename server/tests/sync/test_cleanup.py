import os
from pathlib import Path
from uuid import uuid4

from sheaf_server.sync.cleanup import remove_abandoned_uploads
from tests.support.database import Database
from tests.support.device import Device, build_edit, build_tombstone, build_version
from tests.support.server import InProcessServer, list_files, map_concurrently


def advance_time(database: Database, storage_directory: Path, hour_count: int) -> None:
    age = f"{hour_count} hours"
    database.execute("UPDATE parts SET uploaded_at = uploaded_at - %s::interval", age)
    database.execute("UPDATE accounts SET cleaned_at = cleaned_at - %s::interval", age)
    for path in list_files(storage_directory):
        modification_time = path.stat().st_mtime - hour_count * 3600
        os.utime(path, (modification_time, modification_time))


def list_filenames(storage_directory: Path) -> list[str]:
    return [path.name for path in list_files(storage_directory)]


class TestReleasedParts:
    def test_edit_removes_the_bytes_of_a_dropped_part(
        self, device: Device, storage_directory: Path
    ) -> None:
        kept_part = device.store_part()
        version = device.store_record(build_version(parts=[kept_part, device.store_part()]))
        device.store_record(build_edit(version, parts=[kept_part]))
        assert list_filenames(storage_directory) == [kept_part["id"]]

    def test_shared_part_lasts_until_its_last_record_is_deleted(
        self, device: Device, storage_directory: Path
    ) -> None:
        part = device.store_part()
        original, copy = (device.store_record(build_version(parts=[part])) for _ in range(2))
        device.store_record(build_tombstone(original))
        assert device.download_part(part).status_code == 200
        device.store_record(build_tombstone(copy))
        assert list_files(storage_directory) == []

    def test_copy_that_races_a_deletion_is_never_accepted_without_bytes(
        self, device: Device
    ) -> None:
        for _ in range(20):
            part = device.store_part()
            tombstone = build_tombstone(device.store_record(build_version(parts=[part])))
            _, response = map_concurrently(
                device.push_record, [tombstone, build_version(parts=[part])]
            )
            outcome = (response.json()["status"], device.download_part(part).status_code)
            assert outcome in {("accepted", 200), ("missing_parts", 404)}


class TestAbandonedUploads:
    def test_only_unreferenced_uploads_older_than_a_day_are_removed(
        self, server: InProcessServer, device: Device, database: Database, storage_directory: Path
    ) -> None:
        device.store_part(b"abandoned")
        referenced_part = device.store_part()
        device.store_record(build_version(parts=[referenced_part]))
        advance_time(database, storage_directory, 2)
        recent_part = device.store_part()
        advance_time(database, storage_directory, 23)

        server.run_job(remove_abandoned_uploads)

        expected_ids = sorted([referenced_part["id"], recent_part["id"]])
        assert list_filenames(storage_directory) == expected_ids
        assert database.execute("SELECT id::text FROM parts ORDER BY id") == expected_ids

    def test_files_left_by_a_crash_are_removed_after_a_day(
        self, server: InProcessServer, device: Device, database: Database, storage_directory: Path
    ) -> None:
        device.store_part()
        database.execute("DELETE FROM parts")
        (storage_directory / "incoming" / f"{device.account_id}.{uuid4()}").write_bytes(b"partial")
        for hour_count, expected_file_count in ((23, 2), (2, 0)):
            advance_time(database, storage_directory, hour_count)
            server.run_job(remove_abandoned_uploads)
            assert len(list_files(storage_directory)) == expected_file_count

    def test_empty_database_causes_no_removal(
        self, server: InProcessServer, device: Device, database: Database, storage_directory: Path
    ) -> None:
        part = device.store_part()
        advance_time(database, storage_directory, 48)
        database.execute("DELETE FROM accounts")
        server.run_job(remove_abandoned_uploads)
        assert list_filenames(storage_directory) == [part["id"]]

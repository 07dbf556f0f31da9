from pathlib import Path

from sheaf_server.accounts.service import finish_account_deletions
from tests.support.database import Database
from tests.support.device import Device, build_tombstone, build_version, get_error
from tests.support.server import InProcessServer, Server, list_files


def delete_account(device: Device) -> None:
    assert device.client.delete("/account", headers=device.headers).status_code == 204


def test_deletion_removes_every_row_and_byte(
    server: Server, device: Device, database: Database, storage_directory: Path
) -> None:
    device.store_record(build_version(parts=[device.store_part()]))
    device.store_record(build_tombstone(build_version()))
    device.store_part(b"never referenced")
    (storage_directory / "incoming" / f"{device.account_id}.interrupted").write_bytes(b"partial")
    server.request_code()

    delete_account(device)

    assert sorted(path.name for path in storage_directory.rglob("*")) == ["accounts", "incoming"]
    # The two counters of the client's IP address belong to no account.
    row_counts = {table: len(rows) for table, rows in database.dump_rows().items()}
    assert row_counts == {"rate_limit_counters": 2}


def test_deletion_signs_out_every_device(server: Server, device: Device) -> None:
    delete_account(server.sign_in())
    assert get_error(device.request_changes()) == (401, "unauthorized")


def test_next_sign_in_creates_a_new_account(server: Server, device: Device) -> None:
    delete_account(device)
    new_device = server.sign_in()
    assert new_device.account_id != device.account_id
    assert new_device.sync_epoch != device.sync_epoch


def test_job_finishes_an_interrupted_deletion(
    server: InProcessServer, device: Device, database: Database, storage_directory: Path
) -> None:
    device.store_record(build_version(parts=[device.store_part()]))
    other_account_id = server.sign_in("other@example.com").account_id
    database.execute("UPDATE accounts SET email = NULL WHERE id = %s", device.account_id)
    assert device.request_changes().status_code == 401

    server.run_job(finish_account_deletions)

    assert list_files(storage_directory) == []
    assert database.execute("SELECT id::text FROM accounts") == [other_account_id]

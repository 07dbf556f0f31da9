from concurrent.futures import ThreadPoolExecutor
from dataclasses import replace

from tests.conftest import StartServer
from tests.support.device import Device, build_edit, build_version


def test_pages_follow_push_order(device: Device) -> None:
    versions = [device.store_record(build_version()) for _ in range(3)]
    pages = [device.request_changes(since, limit=2).json() for since in (0, 2, 3)]
    assert pages == [
        {"records": versions[:2], "nextSince": 2, "remainingCount": 1},
        {"records": versions[2:], "nextSince": 3, "remainingCount": 0},
        {"records": [], "nextSince": 3, "remainingCount": 0},
    ]


def test_edited_record_appears_once_at_its_latest_position(device: Device) -> None:
    first, second = device.store_record(build_version()), device.store_record(build_version())
    edit = device.store_record(build_edit(first))
    assert device.pull_records() == [second, edit]


def test_large_records_shorten_a_page(device: Device) -> None:
    for _ in range(20):
        device.store_record(build_version(note="🧾" * 20_000))
    page = device.request_changes().json()
    assert (len(page["records"]), page["nextSince"], page["remainingCount"]) == (14, 14, 6)


def test_changes_are_not_cacheable(device: Device) -> None:
    assert device.request_changes().headers["Cache-Control"] == "no-store"


def test_cursor_skips_nothing_while_several_workers_write(
    device: Device, start_server: StartServer
) -> None:
    writers = [replace(device, client=start_server().client) for _ in range(2)] * 50
    pulled_ids, since = [], 0
    with ThreadPoolExecutor(max_workers=8) as executor:
        pushes = [executor.submit(writer.store_record, build_version()) for writer in writers]
        is_finished = False
        while not is_finished:
            is_finished = all(push.done() for push in pushes)
            page = device.request_changes(since).json()
            pulled_ids += [record["id"] for record in page["records"]]
            since = page["nextSince"]
    assert sorted(pulled_ids) == sorted(push.result()["id"] for push in pushes)

import json
from collections import Counter
from uuid import uuid4

import pytest

from tests.support.device import (
    Device,
    Json,
    build_edit,
    build_reminder,
    build_tombstone,
    build_version,
    describe_part,
    get_error,
)
from tests.support.server import map_concurrently


class TestAcceptance:
    def test_largest_record_travels_whole(self, device: Device) -> None:
        parts = [{**device.store_part(b""), "filename": "名" * 255} for _ in range(200)]
        version = build_version(
            title="🧾" * 120,
            note="'; -- \\u0000 \n مرحبا".ljust(20_000, "🧾"),
            archived=True,
            isConflictCopy=True,
            category={"id": str(uuid4()), "name": "é" * 40, "color": "clay"},
            parts=parts,
            reminders=[
                build_reminder(label="x" * 60, completedThrough="2027-02-28") for _ in range(100)
            ],
        )
        device.store_record(version)
        assert device.pull_records() == [version]

    def test_descendant_is_accepted_despite_an_earlier_clock(self, device: Device) -> None:
        edit = {**build_edit(device.store_record(build_version()), title="New"), "updatedAt": 1}
        device.store_record(edit)
        assert device.pull_records() == [edit]

    def test_push_is_accepted_again_after_a_lost_reply(self, device: Device) -> None:
        version = device.store_record(build_version(parts=[device.store_part()]))
        assert device.push_record(version).json() == {"status": "accepted", "changeSequence": 2}

    def test_tombstone_keeps_history_and_no_content(self, device: Device) -> None:
        tombstone = device.store_record(build_tombstone(device.store_record(build_version())))
        assert device.pull_records() == [tombstone]

    def test_history_of_100_000_edits_still_syncs(self, device: Device) -> None:
        version = build_version()
        version["editHistory"] += [str(uuid4()) for _ in range(100_000)]
        edit = device.store_record(build_edit(device.store_record(version)))
        assert device.pull_records() == [edit]


class TestRefusal:
    def test_concurrent_edit_returns_the_stored_version(self, device: Device) -> None:
        base = device.store_record(build_version())
        stored = device.store_record(build_edit(base, title="First"))
        response = device.push_record({**build_edit(base, title="Second"), "updatedAt": 2**50})
        assert response.json() == {"status": "conflict", "record": stored}
        assert device.pull_records(since=2) == []

    def test_history_must_contain_every_stored_edit(self, device: Device) -> None:
        edit = build_edit(device.store_record(build_edit(build_version())))
        del edit["editHistory"][0]
        assert device.push_record(edit).json()["status"] == "conflict"

    def test_stale_edit_does_not_resurrect_a_record(self, device: Device) -> None:
        base = device.store_record(build_version())
        tombstone = device.store_record(build_tombstone(base))
        assert device.push_record(build_edit(base)).json()["record"] == tombstone

    def test_one_of_several_simultaneous_edits_is_accepted(self, device: Device) -> None:
        base = build_version()
        responses = map_concurrently(device.push_record, [build_edit(base) for _ in range(10)])
        statuses = Counter(response.json()["status"] for response in responses)
        assert statuses == {"accepted": 1, "conflict": 9}

    def test_missing_parts_are_listed_and_nothing_changes(self, device: Device) -> None:
        missing_part = describe_part(b"not uploaded")
        response = device.push_record(build_version(parts=[device.store_part(), missing_part]))
        assert response.json() == {"status": "missing_parts", "partIds": [missing_part["id"]]}
        assert device.pull_records() == []

    def test_part_must_describe_the_stored_bytes(self, device: Device) -> None:
        part = describe_part(b"different", id=device.store_part()["id"])
        assert get_error(device.push_record(build_version(parts=[part]))) == (409, "part_mismatch")


INVALID_VERSIONS = {
    "empty title": build_version(title=""),
    "long title": build_version(title="x" * 121),
    "long note": build_version(note="x" * 20_001),
    "NUL": build_version(note="a\x00b"),
    "lone surrogate": build_version(title="\ud83e"),
    "unknown field": build_version(starred=True),
    "coerced type": build_version(archived="yes"),
    "impossible date": build_version(reminders=[build_reminder(dueDate="2027-02-29")]),
    "duplicate part": build_version(parts=[describe_part(b"")] * 2),
    "duplicate reminder": build_version(reminders=[build_reminder()] * 2),
    "too many parts": build_version(parts=[describe_part(b"") for _ in range(201)]),
    "NaN": {**build_version(), "updatedAt": float("nan")},
    "unsafe integer": {**build_version(), "updatedAt": 2**53},
    "editId not in history": {**build_version(), "editId": str(uuid4())},
    "omitted content": {key: value for key, value in build_version().items() if key != "content"},
}


class TestValidation:
    @pytest.mark.parametrize("version", INVALID_VERSIONS.values(), ids=list(INVALID_VERSIONS))
    def test_invalid_version_is_refused(self, device: Device, version: Json) -> None:
        body = json.dumps(version)
        response = device.client.post("/sync/records", headers=device.headers, content=body)
        assert get_error(response) == (422, "invalid_request")

    def test_error_names_the_field_without_its_content(self, device: Device) -> None:
        detail = device.push_record(build_version(title="secret" * 30)).json()["detail"]
        assert detail == "content.title: String should have at most 120 characters"

    def test_oversized_body_is_refused(self, device: Device) -> None:
        response = device.push_record(build_version(note="x" * 17 * 1024 * 1024))
        assert get_error(response) == (413, "too_large")

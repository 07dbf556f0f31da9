"""A client of the HTTP API, and builders of its bodies."""

import hashlib
from dataclasses import dataclass
from typing import Any
from uuid import uuid4

from httpx2 import Client, Response

Json = dict[str, Any]


def describe_part(data: bytes, **overrides: object) -> Json:
    return {
        "id": str(uuid4()),
        "kind": "pdf",
        "filename": "lease.pdf",
        "mime": "application/pdf",
        "sizeBytes": len(data),
        "sha256": hashlib.sha256(data).hexdigest(),
        **overrides,
    }


def build_reminder(**overrides: object) -> Json:
    return {
        "id": str(uuid4()),
        "type": "renewal",
        "dueDate": "2028-02-29",
        "offsetDays": 30,
        "repeat": "yearly",
        "label": None,
        "done": False,
        "completedThrough": None,
        **overrides,
    }


def build_version(**content_overrides: object) -> Json:
    edit_id = str(uuid4())
    content = {
        "title": "Lease",
        "note": "",
        "archived": False,
        "createdAt": 1_800_000_000_000,
        "isConflictCopy": False,
        "category": None,
        "parts": [],
        "reminders": [],
        **content_overrides,
    }
    return {
        "id": str(uuid4()),
        "editId": edit_id,
        "editHistory": [edit_id],
        "updatedAt": 1_800_000_000_000,
        "content": content,
    }


def build_edit(version: Json, **content_overrides: object) -> Json:
    edit_id = str(uuid4())
    return {
        "id": version["id"],
        "editId": edit_id,
        "editHistory": [*version["editHistory"], edit_id],
        "updatedAt": version["updatedAt"] + 1,
        "content": {**version["content"], **content_overrides},
    }


def build_tombstone(version: Json) -> Json:
    return {**build_edit(version), "content": None}


def get_error(response: Response) -> tuple[int, str]:
    return response.status_code, response.json()["code"]


@dataclass
class Device:
    client: Client
    token: str
    account_id: str
    sync_epoch: str

    @property
    def headers(self) -> dict[str, str]:
        return {"Authorization": f"Bearer {self.token}", "X-Sync-Epoch": self.sync_epoch}

    def build_upload_headers(self, part: Json) -> dict[str, str]:
        return {
            **self.headers,
            "X-Part-Sha256": part["sha256"],
            "X-Part-Size": str(part["sizeBytes"]),
        }

    def upload_part(self, part: Json, data: bytes) -> Response:
        headers = self.build_upload_headers(part)
        return self.client.put(f"/sync/parts/{part['id']}", headers=headers, files={"file": data})

    def upload_raw_body(self, part: Json, body: Any, content_type: str) -> Response:
        headers = {**self.build_upload_headers(part), "Content-Type": content_type}
        return self.client.put(f"/sync/parts/{part['id']}", headers=headers, content=body)

    def download_part(self, part: Json) -> Response:
        return self.client.get(f"/sync/parts/{part['id']}", headers=self.headers)

    def push_record(self, version: Json) -> Response:
        return self.client.post("/sync/records", headers=self.headers, json=version)

    def request_changes(self, since: int = 0, limit: int = 100) -> Response:
        parameters = {"since": since, "limit": limit}
        return self.client.get("/sync/changes", headers=self.headers, params=parameters)

    def pull_records(self, since: int = 0) -> list[Json]:
        records: list[Json] = self.request_changes(since).raise_for_status().json()["records"]
        return records

    def store_part(self, data: bytes = b"%PDF-1.7") -> Json:
        """Upload a new part, which must succeed."""
        part = describe_part(data)
        self.upload_part(part, data).raise_for_status()
        return part

    def store_record(self, version: Json) -> Json:
        """Push `version`, which must be accepted."""
        assert self.push_record(version).json().get("status") == "accepted"
        return version

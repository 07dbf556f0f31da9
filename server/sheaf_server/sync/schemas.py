"""The wire format of sync."""

from datetime import date
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import Field, StringConstraints, model_validator

from sheaf_server.schemas import Schema

MAX_PART_BYTES = 500 * 1024 * 1024
MAX_SAFE_INTEGER = 2**53 - 1
SHA256_PATTERN = r"^[0-9a-f]{64}$"

# PostgreSQL stores neither NUL nor lone surrogates. A constrained string rejects the latter too.
Text = Annotated[str, StringConstraints(pattern=r"^[^\x00]*$")]
EpochMilliseconds = Annotated[int, Field(ge=0, le=MAX_SAFE_INTEGER)]


class CategoryContent(Schema):
    id: UUID
    name: Annotated[Text, Field(min_length=1, max_length=40)]
    color: Literal["teal", "blue", "sand", "violet", "rose", "green", "clay", "slate"]


class PartContent(Schema):
    id: UUID
    """Names immutable bytes. Several records of an account may reference the same part."""
    kind: Literal["image", "pdf", "audio", "video", "text", "file"]
    filename: Annotated[Text, Field(max_length=255)]
    mime: Annotated[Text, Field(max_length=255)]
    size_bytes: Annotated[int, Field(ge=0, le=MAX_PART_BYTES)]
    sha256: Annotated[str, Field(pattern=SHA256_PATTERN)]


class ReminderContent(Schema):
    id: UUID
    type: Literal["expiry", "renewal", "payment"]
    due_date: date
    offset_days: Literal[0, 1, 7, 30]
    repeat: Literal["none", "monthly", "yearly"]
    label: Annotated[Text, Field(max_length=60)] | None
    done: bool
    completed_through: date | None


class RecordContent(Schema):
    title: Annotated[Text, Field(min_length=1, max_length=120)]
    note: Annotated[Text, Field(max_length=20_000)]
    archived: bool
    created_at: EpochMilliseconds
    is_conflict_copy: bool
    category: CategoryContent | None
    parts: Annotated[list[PartContent], Field(max_length=200)]
    """In display order."""
    reminders: Annotated[list[ReminderContent], Field(max_length=100)]

    @model_validator(mode="after")
    def check_unique_ids(self) -> Self:
        for name, items in (("parts", self.parts), ("reminders", self.reminders)):
            if len({item.id for item in items}) != len(items):
                raise ValueError(f"{name} must have unique ids")
        return self


class RecordVersion(Schema):
    id: UUID
    edit_id: UUID
    edit_history: Annotated[list[UUID], Field(min_length=1, fail_fast=True)]
    """The set of edits that this version includes, `editId` among them."""
    updated_at: EpochMilliseconds
    content: RecordContent | None
    """Null for a tombstone."""

    @model_validator(mode="after")
    def check_edit_history(self) -> Self:
        if self.edit_id not in self.edit_history:
            raise ValueError("editHistory must contain editId")
        return self


class PushAccepted(Schema):
    status: Literal["accepted"]
    change_sequence: int
    """The account's counter after this push. Not a cursor: earlier changes may be unpulled."""


class PushConflict(Schema):
    """The stored history has edits that the pushed one lacks. Nothing was changed."""

    status: Literal["conflict"]
    record: RecordVersion


class PushMissingParts(Schema):
    """These parts must be uploaded before the push is repeated. Nothing was changed."""

    status: Literal["missing_parts"]
    part_ids: list[UUID]


PushResult = Annotated[
    PushAccepted | PushConflict | PushMissingParts, Field(discriminator="status")
]


class ChangePage(Schema):
    records: list[RecordVersion]
    """The latest version of each changed record, oldest change first."""
    next_since: int
    """The `since` of the next request."""
    remaining_count: int
    """The number of changed records after this page. 0 on the last page."""


class EventsAuthentication(Schema):
    """The client's first and only message on the WebSocket /sync/events."""

    token: str


class ChangeEvent(Schema):
    """Sent on /sync/events after authentication, then whenever either value changes."""

    change_sequence: int
    sync_epoch: UUID

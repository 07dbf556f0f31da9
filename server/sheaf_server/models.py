"""Database tables. Synced rows are keyed by account, so ids cannot collide across accounts."""

from datetime import datetime
from typing import Annotated, Any
from uuid import UUID

from sqlalchemy import (
    BigInteger,
    DateTime,
    ForeignKey,
    ForeignKeyConstraint,
    Index,
    MetaData,
    Text,
    Uuid,
    func,
)
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column

RandomUuid = Annotated[UUID, mapped_column(server_default=func.gen_random_uuid())]
CurrentTime = Annotated[datetime, mapped_column(server_default=func.now())]
Counter = Annotated[int, mapped_column(server_default="0")]
AccountId = Annotated[UUID, mapped_column(ForeignKey("accounts.id", ondelete="CASCADE"))]


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "%(table_name)s_pkey",
            "fk": "%(table_name)s_%(referred_table_name)s_fkey",
            "uq": "%(table_name)s_%(column_0_N_name)s_key",
            "ix": "%(table_name)s_%(column_0_N_name)s_idx",
        }
    )
    type_annotation_map = {  # noqa: RUF012
        int: BigInteger,
        str: Text,
        datetime: DateTime(timezone=True),
    }


class Account(Base):
    """The row lock on an account serializes its pushes, uploads and file removals."""

    __tablename__ = "accounts"

    id: Mapped[RandomUuid] = mapped_column(primary_key=True)
    # NULL marks a deleted account whose files are still being removed.
    email: Mapped[str | None] = mapped_column(unique=True)
    sync_epoch: Mapped[RandomUuid]
    change_sequence: Mapped[Counter]
    cleaned_at: Mapped[CurrentTime] = mapped_column(index=True)


class DeviceSession(Base):
    """One signed-in device. Deleting the row revokes its token."""

    __tablename__ = "device_sessions"

    id: Mapped[RandomUuid] = mapped_column(primary_key=True)
    account_id: Mapped[AccountId] = mapped_column(index=True)
    last_used_at: Mapped[CurrentTime]


class SignInCode(Base):
    """The current code of an email address, and the state of its delivery."""

    __tablename__ = "sign_in_codes"

    email: Mapped[str] = mapped_column(primary_key=True)
    # NULL until the first delivery attempt generates the code.
    code_hash: Mapped[str | None]
    expires_at: Mapped[datetime]
    failure_count: Mapped[Counter]
    # NULL once the SMTP server has accepted or permanently refused the mail.
    next_delivery_at: Mapped[datetime | None]


class RateLimitCounter(Base):
    """A fixed-window counter. `key` is an HMAC, so no email or IP address is stored."""

    __tablename__ = "rate_limit_counters"

    key: Mapped[str] = mapped_column(primary_key=True)
    hit_count: Mapped[int]
    expires_at: Mapped[datetime]


class Record(Base):
    """The latest accepted version of a record. A tombstone has NULL content."""

    __tablename__ = "records"
    __table_args__ = (Index(None, "account_id", "change_sequence", unique=True),)

    account_id: Mapped[AccountId] = mapped_column(primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True)
    edit_id: Mapped[UUID]
    edit_history: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))
    updated_at: Mapped[int]
    content: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))
    change_sequence: Mapped[int]
    # Length of the serialized version, which bounds the size of a page of changes.
    size_bytes: Mapped[int]


class Part(Base):
    """An uploaded file. Its bytes never change."""

    __tablename__ = "parts"

    account_id: Mapped[AccountId] = mapped_column(primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True)
    sha256: Mapped[str]
    size_bytes: Mapped[int]
    uploaded_at: Mapped[CurrentTime]


class PartReference(Base):
    """A record's use of a part. Conflict copies share parts."""

    __tablename__ = "part_references"
    __table_args__ = (
        ForeignKeyConstraint(
            ["account_id", "record_id"], ["records.account_id", "records.id"], ondelete="CASCADE"
        ),
        # Deferred, so that deleting an account may cascade to parts and records in any order.
        ForeignKeyConstraint(
            ["account_id", "part_id"],
            ["parts.account_id", "parts.id"],
            deferrable=True,
            initially="DEFERRED",
        ),
        Index(None, "account_id", "part_id"),
    )

    account_id: Mapped[UUID] = mapped_column(primary_key=True)
    record_id: Mapped[UUID] = mapped_column(primary_key=True)
    part_id: Mapped[UUID] = mapped_column(primary_key=True)

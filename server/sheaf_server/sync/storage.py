"""Part files on disk.

    accounts/<account id>/<part id>     verified and flushed
    incoming/<account id>.<random id>   uploads in progress

Paths consist of UUIDs only. Callers hold the account's row lock while they change `accounts/`.
"""

import hashlib
import os
import shutil
import time
from asyncio import to_thread
from collections.abc import AsyncIterable, AsyncIterator, Collection, Iterable
from contextlib import asynccontextmanager, suppress
from dataclasses import dataclass
from datetime import timedelta
from pathlib import Path
from uuid import UUID, uuid4

import aiofiles
import aiofiles.os

PRIVATE_DIRECTORY_MODE = 0o700


@dataclass(frozen=True)
class IncomingFile:
    path: Path
    sha256: str
    size_bytes: int


class PartStorage:
    def __init__(self, root_directory: Path) -> None:
        self._accounts_directory = root_directory / "accounts"
        self._incoming_directory = root_directory / "incoming"

    async def create_directories(self) -> None:
        for directory in (self._accounts_directory, self._incoming_directory):
            await aiofiles.os.makedirs(directory, PRIVATE_DIRECTORY_MODE, exist_ok=True)
        await to_thread(_flush_directory, self._accounts_directory.parent)

    def get_path(self, account_id: UUID, part_id: UUID) -> Path:
        return self._get_account_directory(account_id) / str(part_id)

    @asynccontextmanager
    async def receive_file(
        self, account_id: UUID, chunks: AsyncIterable[bytes]
    ) -> AsyncIterator[IncomingFile]:
        """Write, hash and flush `chunks`. The file is removed on exit unless it was published."""
        path = self._incoming_directory / f"{account_id}.{uuid4()}"
        digest = hashlib.sha256()
        size_bytes = 0
        try:
            async with aiofiles.open(path, "xb") as file:
                async for chunk in chunks:
                    digest.update(chunk)
                    size_bytes += await file.write(chunk)
                await file.flush()
                await to_thread(os.fsync, file.fileno())
            yield IncomingFile(path, digest.hexdigest(), size_bytes)
        finally:
            await to_thread(_remove_files, [path])

    async def publish_file(self, file: IncomingFile, account_id: UUID, part_id: UUID) -> None:
        await to_thread(_move_durably, file.path, self.get_path(account_id, part_id))

    async def find_intact_part_ids(
        self, account_id: UUID, size_by_part_id: dict[UUID, int]
    ) -> set[UUID]:
        """Return the ids whose file exists with the given size. A restore can lack files."""
        return await to_thread(
            lambda: {
                part_id
                for part_id, size_bytes in size_by_part_id.items()
                if _find_size(self.get_path(account_id, part_id)) == size_bytes
            }
        )

    async def remove_parts(self, account_id: UUID, part_ids: Iterable[UUID]) -> None:
        await to_thread(_remove_files, [self.get_path(account_id, part_id) for part_id in part_ids])

    async def remove_orphan_files(
        self, account_id: UUID, known_part_ids: Collection[UUID], min_age: timedelta
    ) -> None:
        """Remove the account's files that have no database row and are older than `min_age`."""
        known_names = {str(part_id) for part_id in known_part_ids}
        paths = self._get_account_directory(account_id).glob("*")
        orphan_paths = (path for path in paths if path.name not in known_names)
        await to_thread(_remove_old_files, orphan_paths, min_age)

    async def remove_interrupted_uploads(self, min_age: timedelta) -> None:
        await to_thread(_remove_old_files, self._incoming_directory.glob("*"), min_age)

    async def remove_account(self, account_id: UUID) -> None:
        await to_thread(_remove_files, self._incoming_directory.glob(f"{account_id}.*"))
        with suppress(FileNotFoundError):
            await to_thread(shutil.rmtree, self._get_account_directory(account_id))

    def _get_account_directory(self, account_id: UUID) -> Path:
        return self._accounts_directory / str(account_id)


def _move_durably(source: Path, destination: Path) -> None:
    """Rename `source`, and flush the directory entries so that it survives a power loss."""
    destination.parent.mkdir(PRIVATE_DIRECTORY_MODE, exist_ok=True)
    source.replace(destination)
    _flush_directory(destination.parent)
    _flush_directory(destination.parent.parent)


def _flush_directory(directory: Path) -> None:
    descriptor = os.open(directory, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)


def _find_size(path: Path) -> int | None:
    try:
        return path.stat().st_size
    except FileNotFoundError:
        return None


def _remove_files(paths: Iterable[Path]) -> None:
    for path in paths:
        path.unlink(missing_ok=True)


def _remove_old_files(paths: Iterable[Path], min_age: timedelta) -> None:
    cutoff = time.time() - min_age.total_seconds()
    for path in paths:
        with suppress(FileNotFoundError):  # Another worker may remove it first.
            if path.stat().st_mtime < cutoff:
                path.unlink()

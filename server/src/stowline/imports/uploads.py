"""Keeps an uploaded file between its preview and its import, where every host can read it."""

import asyncio
import shutil
import time
from contextlib import suppress
from dataclasses import dataclass
from datetime import timedelta
from pathlib import Path
from typing import BinaryIO
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from stowline.errors import UnavailableError

UPLOADS_DIRECTORY_NAME = "imports"
UPLOAD_LIFETIME = timedelta(days=1)


@dataclass(frozen=True)
class Upload:
    media_directory: Path
    organization_id: UUID
    id: UUID

    @property
    def path(self) -> Path:
        return self.media_directory / UPLOADS_DIRECTORY_NAME / f"{self.organization_id}_{self.id}"

    @property
    def problems_path(self) -> Path:
        return self.path.with_suffix(".problems")

    def write(self, source: BinaryIO) -> None:
        try:
            self.path.parent.mkdir(parents=True, exist_ok=True)
            with self.path.open("wb") as file:
                shutil.copyfileobj(source, file)
        except OSError as error:
            with suppress(OSError):
                self.delete()
            raise UnavailableError(
                "media_storage_unavailable", f"The file could not be stored: {error.strerror}"
            ) from error

    def delete(self) -> None:
        self.path.unlink(missing_ok=True)
        self.problems_path.unlink(missing_ok=True)


def delete_old_files(directory: Path) -> None:
    oldest_time = time.time() - UPLOAD_LIFETIME.total_seconds()
    for path in directory.glob("*"):
        with suppress(FileNotFoundError):
            if path.stat().st_mtime < oldest_time:
                path.unlink()


async def delete_abandoned_uploads(_session: AsyncSession, *, media_directory: Path) -> None:
    await asyncio.to_thread(delete_old_files, media_directory / UPLOADS_DIRECTORY_NAME)

"""Reads uploads, and writes, serves and deletes the files of the media directory."""

import asyncio
import logging
import os
from collections.abc import Iterable, Mapping
from contextlib import suppress
from pathlib import Path
from uuid import uuid4

import aiofiles
import aiofiles.os
from fastapi import UploadFile
from fastapi.responses import FileResponse

from stowline.body_limit import MAXIMUM_FILE_BYTE_COUNT
from stowline.errors import NotFoundError, PayloadTooLargeError, UnavailableError

logger = logging.getLogger(__name__)

# The content behind a key never changes, but only its authorized reader may cache it.
FILE_HEADERS = {
    "Cache-Control": "private, max-age=604800, immutable",
    "Vary": "Authorization, Cookie",
    "X-Content-Type-Options": "nosniff",
}


def generate_key() -> str:
    return uuid4().hex


def get_file_path(media_directory: Path, file_name: str) -> Path:
    """Files are spread over 256 subdirectories, so that no directory grows large."""
    return media_directory / file_name[:2] / file_name


async def read_upload(file: UploadFile) -> bytes:
    content = await file.read(MAXIMUM_FILE_BYTE_COUNT + 1)
    if len(content) > MAXIMUM_FILE_BYTE_COUNT:
        raise PayloadTooLargeError(
            "file_too_large",
            f"file must have at most {MAXIMUM_FILE_BYTE_COUNT} bytes, got {file.size}",
        )
    return content


async def write_file(path: Path, content: bytes) -> None:
    await aiofiles.os.makedirs(path.parent, exist_ok=True)
    async with aiofiles.open(path, "wb") as file:
        await file.write(content)
        await file.flush()
        # The client deletes its own copy once the upload is attached.
        await asyncio.to_thread(os.fsync, file.fileno())


async def delete_files(media_directory: Path, file_names: Iterable[str]) -> None:
    for file_name in file_names:
        with suppress(FileNotFoundError, NotADirectoryError):
            await aiofiles.os.remove(get_file_path(media_directory, file_name))


async def write_files(media_directory: Path, contents_by_name: Mapping[str, bytes]) -> None:
    """Write all of the files or none."""
    try:
        for file_name, content in contents_by_name.items():
            await write_file(get_file_path(media_directory, file_name), content)
    except OSError as error:
        logger.error("Cannot write to MEDIA_DIRECTORY %s: %s", media_directory, error)
        with suppress(OSError):
            await delete_files(media_directory, contents_by_name)
        raise UnavailableError(
            "media_storage_unavailable", f"The file could not be stored: {error.strerror}"
        ) from error


async def create_file_response(
    media_directory: Path, *, file_name: str, mime_type: str, download_name: str | None = None
) -> FileResponse:
    path = get_file_path(media_directory, file_name)
    if not await aiofiles.os.path.isfile(path):
        logger.error("File %s is missing from MEDIA_DIRECTORY", path)
        raise NotFoundError("file", file_name)
    return FileResponse(path, media_type=mime_type, filename=download_name, headers=FILE_HEADERS)

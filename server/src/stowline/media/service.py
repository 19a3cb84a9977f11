"""Stores images and decides who reads them. A key alone is not permission."""

import asyncio
from collections.abc import Collection
from datetime import timedelta
from pathlib import Path
from uuid import UUID

from fastapi import UploadFile
from fastapi.responses import FileResponse
from sqlalchemy import ColumnElement, delete, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from stowline.auth.actor import Actor
from stowline.errors import ConflictError, NotFoundError
from stowline.media import storage
from stowline.media.images import THUMBNAIL_MIME_TYPE, create_thumbnail, detect_image_type
from stowline.media.models import Media
from stowline.media.schemas import MissingMediaDetails

UNATTACHED_LIFETIME = timedelta(days=7)


def get_thumbnail_name(key: str) -> str:
    return f"{key}.thumbnail"


async def store_image(
    session: AsyncSession, *, actor: Actor, file: UploadFile, media_directory: Path
) -> str:
    """Return the key of the stored image, which is unattached."""
    content = await storage.read_upload(file)
    mime_type = detect_image_type(content)
    thumbnail = await asyncio.to_thread(create_thumbnail, content)

    key = storage.generate_key()
    contents_by_name = {key: content}
    if thumbnail is not None:
        contents_by_name[get_thumbnail_name(key)] = thumbnail
    await storage.write_files(media_directory, contents_by_name)
    session.add(
        Media(
            key=key, mime_type=mime_type, has_thumbnail=thumbnail is not None, created_by=actor.id
        )
    )
    return key


def is_unattached_upload_of(actor: Actor) -> ColumnElement[bool]:
    return Media.site_id.is_(None) & (Media.created_by == actor.id)


async def attach_media(
    session: AsyncSession, *, actor: Actor, site_id: UUID, keys: Collection[str]
) -> None:
    """Give the site's users access to `keys`: the actor's uploads, or images of the same site."""
    if not keys:
        return
    attached_keys = await session.scalars(
        update(Media)
        .where(Media.key.in_(keys), is_unattached_upload_of(actor) | (Media.site_id == site_id))
        .values(site_id=site_id)
        .returning(Media.key)
    )
    if missing_keys := sorted(set(keys) - set(attached_keys)):
        raise ConflictError(
            "media_not_found",
            f"imageKeys {', '.join(missing_keys)} not found",
            MissingMediaDetails(keys=missing_keys),
        )


async def get_media(session: AsyncSession, *, key: str, is_readable: ColumnElement[bool]) -> Media:
    media = await session.scalar(select(Media).where(Media.key == key, is_readable))
    if media is None:
        raise NotFoundError("media", key)
    return media


async def get_user_media(session: AsyncSession, *, actor: Actor, key: str) -> Media:
    is_readable = is_unattached_upload_of(actor) | Media.site_id.in_(actor.site_ids)
    return await get_media(session, key=key, is_readable=is_readable)


async def create_image_response(
    media: Media, *, media_directory: Path, is_thumbnail: bool
) -> FileResponse:
    """An image without a thumbnail is served at full size."""
    if is_thumbnail and media.has_thumbnail:
        file_name, mime_type = get_thumbnail_name(media.key), THUMBNAIL_MIME_TYPE
    else:
        file_name, mime_type = media.key, media.mime_type
    return await storage.create_file_response(
        media_directory, file_name=file_name, mime_type=mime_type
    )


async def delete_unattached_media(session: AsyncSession, *, media_directory: Path) -> None:
    statement = delete(Media).where(
        Media.site_id.is_(None), Media.created_at < func.now() - UNATTACHED_LIFETIME
    )
    keys = list(await session.scalars(statement.returning(Media.key)))
    await storage.delete_files(media_directory, keys + [get_thumbnail_name(key) for key in keys])

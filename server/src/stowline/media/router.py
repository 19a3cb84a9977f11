from fastapi import APIRouter, UploadFile
from fastapi.responses import FileResponse

from stowline.auth.dependencies import CurrentUser
from stowline.database import DatabaseSession, release_connection
from stowline.media import service
from stowline.media.schemas import MediaKey, UploadedMedia
from stowline.settings import AppSettings

router = APIRouter(prefix="/media", tags=["media"])


@router.post("")
async def upload_media(
    file: UploadFile, actor: CurrentUser, session: DatabaseSession, settings: AppSettings
) -> UploadedMedia:
    """Store a JPEG or PNG image of up to 10 MiB. It is deleted after 7 days unless attached."""
    await release_connection(session)
    key = await service.store_image(
        session, actor=actor, file=file, media_directory=settings.media_directory
    )
    return UploadedMedia(key=key)


@router.get("/{key}", response_class=FileResponse)
async def get_media(
    key: MediaKey,
    actor: CurrentUser,
    session: DatabaseSession,
    settings: AppSettings,
    thumbnail: bool = False,
) -> FileResponse:
    """Serve an image, or with `thumbnail` a JPEG of at most 640 pixels a side."""
    media = await service.get_user_media(session, actor=actor, key=key)
    return await service.create_image_response(
        media, media_directory=settings.media_directory, is_thumbnail=thumbnail
    )

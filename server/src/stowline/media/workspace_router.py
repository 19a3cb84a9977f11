from fastapi import APIRouter, UploadFile
from fastapi.responses import FileResponse

from stowline.auth.dependencies import HelpdeskAgent
from stowline.database import DatabaseSession, release_connection
from stowline.media import service, workspace_access
from stowline.media.schemas import MediaKey, UploadedMedia
from stowline.settings import AppSettings

router = APIRouter(prefix="/workspace/media", tags=["workspace"])


@router.post("")
async def upload_workspace_media(
    file: UploadFile, actor: HelpdeskAgent, session: DatabaseSession, settings: AppSettings
) -> UploadedMedia:
    """Store an image for a ticket reply."""
    await release_connection(session)
    key = await service.store_image(
        session, actor=actor, file=file, media_directory=settings.media_directory
    )
    return UploadedMedia(key=key)


@router.get("/{key}", response_class=FileResponse)
async def get_workspace_media(
    key: MediaKey,
    actor: HelpdeskAgent,
    session: DatabaseSession,
    settings: AppSettings,
    thumbnail: bool = False,
) -> FileResponse:
    media = await workspace_access.get_workspace_media(session, actor=actor, key=key)
    return await service.create_image_response(
        media, media_directory=settings.media_directory, is_thumbnail=thumbnail
    )

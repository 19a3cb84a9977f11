from fastapi import APIRouter, Response

from stowline.console.context import StaffContext
from stowline.media.schemas import MediaKey
from stowline.media.service import create_image_response
from stowline.media.workspace_access import get_workspace_media

router = APIRouter(prefix="/media")


@router.get("/{key}")
async def show_image(context: StaffContext, key: MediaKey, thumbnail: bool = False) -> Response:
    media = await get_workspace_media(context.session, actor=context.actor, key=key)
    return await create_image_response(
        media, media_directory=context.settings.media_directory, is_thumbnail=thumbnail
    )

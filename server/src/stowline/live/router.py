"""The `/live` socket. It holds a database connection only while it authenticates."""

import asyncio
import time
from contextlib import suppress
from enum import IntEnum
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, WebSocket, WebSocketDisconnect
from fastapi.websockets import WebSocketState
from pydantic import ValidationError

from stowline.auth.actor import Actor
from stowline.auth.sessions import authenticate_token
from stowline.database import DATABASE_OUTAGE_ERRORS, get_session_factory
from stowline.errors import NotFoundError, UnauthorizedError
from stowline.live.events import AccessChangedEvent, AuthenticateFrame, HeartbeatEvent, ReadyEvent
from stowline.live.hub import LiveHub, Subscription
from stowline.schemas import ApiModel
from stowline.settings import get_settings

router = APIRouter()

AUTHENTICATION_TIMEOUT_SECONDS = 10
HEARTBEAT_INTERVAL_SECONDS = 20
# Sign-out and deactivation close a socket at once. This interval catches session expiry.
REAUTHENTICATION_INTERVAL_SECONDS = 300


class CloseCode(IntEnum):
    TRY_AGAIN_LATER = 1013
    INVALID_FRAME = 4400
    UNAUTHORIZED = 4401
    SITE_NOT_FOUND = 4404


async def authenticate_socket(socket: WebSocket, *, token: str, site_id: UUID) -> Actor:
    async with get_session_factory(socket)() as session:
        actor = await authenticate_token(session, token=token, settings=await get_settings(socket))
    actor.require_site(site_id)
    return actor


async def receive_token(socket: WebSocket) -> str:
    async with asyncio.timeout(AUTHENTICATION_TIMEOUT_SECONDS):
        message = await socket.receive()
    return AuthenticateFrame.model_validate_json(message.get("text") or "").token


async def forward_events(socket: WebSocket, *, subscription: Subscription, token: str) -> None:
    """Return when the subscription has lost events."""
    authenticated_at = time.monotonic()
    while True:
        try:
            async with asyncio.timeout(HEARTBEAT_INTERVAL_SECONDS):
                event: ApiModel | None = await subscription.events.get()
        except TimeoutError:
            event = HeartbeatEvent()
        if event is None:
            return
        is_check_due = time.monotonic() - authenticated_at > REAUTHENTICATION_INTERVAL_SECONDS
        if is_check_due or isinstance(event, AccessChangedEvent):
            await authenticate_socket(socket, token=token, site_id=subscription.site_id)
            authenticated_at = time.monotonic()
        await socket.send_text(event.model_dump_json())


async def end_subscription_on_disconnect(socket: WebSocket, subscription: Subscription) -> None:
    while (await socket.receive())["type"] != "websocket.disconnect":
        pass
    subscription.events.put_nowait(None)


async def serve_socket(socket: WebSocket, *, site_id: UUID) -> None:
    hub: LiveHub = socket.app.state.live_hub
    token = await receive_token(socket)
    actor = await authenticate_socket(socket, token=token, site_id=site_id)
    with hub.subscribe(site_id=site_id, user_id=actor.id) as subscription:
        await socket.send_text(ReadyEvent().model_dump_json())
        receiver = asyncio.create_task(end_subscription_on_disconnect(socket, subscription))
        try:
            await forward_events(socket, subscription=subscription, token=token)
        finally:
            receiver.cancel()


@router.websocket("/live")
async def open_live_socket(
    socket: WebSocket, site_id: Annotated[UUID, Query(alias="siteId")]
) -> None:
    await socket.accept()
    close_code = CloseCode.TRY_AGAIN_LATER
    try:
        await serve_socket(socket, site_id=site_id)
    except (TimeoutError, ValidationError):
        close_code = CloseCode.INVALID_FRAME
    except UnauthorizedError:
        close_code = CloseCode.UNAUTHORIZED
    except NotFoundError:
        close_code = CloseCode.SITE_NOT_FOUND
    except (WebSocketDisconnect, *DATABASE_OUTAGE_ERRORS):
        pass
    if socket.client_state == socket.application_state == WebSocketState.CONNECTED:
        with suppress(WebSocketDisconnect):
            await socket.close(close_code)

"""Session tokens. A token names a session row, so deleting the row revokes it at once."""

from datetime import UTC, datetime, timedelta
from uuid import UUID

import jwt
from sqlalchemy import bindparam, delete, func
from sqlalchemy.ext.asyncio import AsyncSession

from stowline.auth.actor import Actor, select_active_actors
from stowline.auth.models import UserSession
from stowline.errors import UnauthorizedError
from stowline.live.events import AccessChangedEvent
from stowline.live.publish import publish_event
from stowline.settings import Settings

SESSION_LIFETIME = timedelta(days=14)
TOKEN_ALGORITHM = "HS256"

SELECT_SESSION_ACTOR = (
    select_active_actors()
    .join(UserSession)
    .where(UserSession.id == bindparam("session_id"), UserSession.expires_at > func.now())
)


async def create_session_token(session: AsyncSession, *, user_id: UUID, settings: Settings) -> str:
    user_session = UserSession(user_id=user_id, expires_at=datetime.now(UTC) + SESSION_LIFETIME)
    session.add(user_session)
    await session.flush()
    claims = {"sid": str(user_session.id), "exp": user_session.expires_at}
    return jwt.encode(claims, settings.session_secret.get_secret_value(), TOKEN_ALGORITHM)


def decode_session_id(token: str, *, settings: Settings) -> UUID:
    try:
        claims = jwt.decode(
            token,
            settings.session_secret.get_secret_value(),
            algorithms=[TOKEN_ALGORITHM],
            options={"require": ["sid", "exp"]},
        )
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError from error
    return UUID(claims["sid"])


async def authenticate_token(session: AsyncSession, *, token: str, settings: Settings) -> Actor:
    session_id = decode_session_id(token, settings=settings)
    row = (await session.execute(SELECT_SESSION_ACTOR, {"session_id": session_id})).one_or_none()
    if row is None:
        raise UnauthorizedError
    return Actor(*row)


async def revoke_session(session: AsyncSession, *, token: str, settings: Settings) -> None:
    session_id = decode_session_id(token, settings=settings)
    statement = delete(UserSession).where(UserSession.id == session_id)
    for user_id in await session.scalars(statement.returning(UserSession.user_id)):
        publish_event(session, AccessChangedEvent(user_id=user_id))

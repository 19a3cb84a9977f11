"""API keys for `/workspace`. Only a key's digest is stored."""

import hashlib
import secrets
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import Row, delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from stowline.auth.actor import Actor, select_active_actors
from stowline.auth.models import ApiKey
from stowline.errors import NotFoundError, UnauthorizedError
from stowline.schemas import ShortText
from stowline.users.models import User

API_KEY_PREFIX = "stowline_"
VISIBLE_CHARACTER_COUNT = 4


class ApiKeyFields(BaseModel):
    name: ShortText


def calculate_key_digest(key: str) -> str:
    """The hash is unkeyed, so that rotating SESSION_SECRET leaves API keys valid."""
    return hashlib.sha256(key.encode()).hexdigest()


async def authenticate_api_key(session: AsyncSession, *, key: str) -> Actor:
    statement = (
        select_active_actors().join(ApiKey).where(ApiKey.key_digest == calculate_key_digest(key))
    )
    row = (await session.execute(statement)).one_or_none()
    if row is None:
        raise UnauthorizedError
    return Actor(*row)


async def create_api_key(session: AsyncSession, *, actor: Actor, fields: ApiKeyFields) -> str:
    """Return the key, which cannot be read again."""
    key = API_KEY_PREFIX + secrets.token_hex(32)
    session.add(
        ApiKey(
            user_id=actor.id,
            name=fields.name,
            key_digest=calculate_key_digest(key),
            last_characters=key[-VISIBLE_CHARACTER_COUNT:],
        )
    )
    await session.flush()
    return key


async def list_api_keys(session: AsyncSession, *, actor: Actor) -> list[Row[ApiKey, User]]:
    """Return every key of the organization, newest first, with the user that it acts as."""
    statement = select(ApiKey, User).join(User).where(User.organization_id == actor.organization_id)
    return list(await session.execute(statement.order_by(ApiKey.created_at.desc())))


async def revoke_api_key(session: AsyncSession, *, actor: Actor, key_id: UUID) -> None:
    user_ids = select(User.id).where(User.organization_id == actor.organization_id)
    statement = delete(ApiKey).where(ApiKey.id == key_id, ApiKey.user_id.in_(user_ids))
    if await session.scalar(statement.returning(ApiKey.id)) is None:
        raise NotFoundError("api_key", key_id)

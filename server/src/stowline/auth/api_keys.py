"""API keys for `/workspace`. Only a key's digest is stored."""

import hashlib

from sqlalchemy.ext.asyncio import AsyncSession

from stowline.auth.actor import Actor, select_active_actors
from stowline.auth.models import ApiKey
from stowline.errors import UnauthorizedError

API_KEY_PREFIX = "stowline_"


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

"""Route parameters that authenticate the caller and check the role or site."""

from typing import Annotated
from uuid import UUID

from fastapi import Depends, Query
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy.ext.asyncio import AsyncSession

from stowline.auth.actor import Actor
from stowline.auth.api_keys import API_KEY_PREFIX, authenticate_api_key
from stowline.auth.sessions import authenticate_token
from stowline.database import DatabaseSession
from stowline.errors import ForbiddenError, UnauthorizedError
from stowline.settings import AppSettings, Settings
from stowline.users.models import Role

bearer_scheme = HTTPBearer(auto_error=False)


async def get_bearer_token(
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)],
) -> str:
    if credentials is None:
        raise UnauthorizedError
    return credentials.credentials


BearerToken = Annotated[str, Depends(get_bearer_token)]


async def get_current_user(
    token: BearerToken, session: DatabaseSession, settings: AppSettings
) -> Actor:
    return await authenticate_token(session, token=token, settings=settings)


CurrentUser = Annotated[Actor, Depends(get_current_user)]


async def get_query_site_id(
    actor: CurrentUser, site_id: Annotated[UUID, Query(alias="siteId")]
) -> UUID:
    actor.require_site(site_id)
    return site_id


async def get_path_site_id(actor: CurrentUser, site_id: UUID) -> UUID:
    actor.require_site(site_id)
    return site_id


# A site that the caller may use, from `?siteId=` or from `/sites/{site_id}`.
QuerySiteId = Annotated[UUID, Depends(get_query_site_id)]
PathSiteId = Annotated[UUID, Depends(get_path_site_id)]


def require_role(actor: Actor, *roles: Role) -> None:
    if actor.role not in roles:
        raise ForbiddenError(
            "role_required", f"role must be one of {', '.join(roles)}, got {actor.role}"
        )


async def authenticate_token_or_key(session: AsyncSession, token: str, settings: Settings) -> Actor:
    if token.startswith(API_KEY_PREFIX):
        return await authenticate_api_key(session, key=token)
    return await authenticate_token(session, token=token, settings=settings)


async def get_administrator(
    token: BearerToken, session: DatabaseSession, settings: AppSettings
) -> Actor:
    actor = await authenticate_token_or_key(session, token, settings)
    require_role(actor, Role.ADMIN)
    return actor


async def get_helpdesk_agent(
    token: BearerToken, session: DatabaseSession, settings: AppSettings
) -> Actor:
    actor = await authenticate_token_or_key(session, token, settings)
    require_role(actor, Role.ADMIN, Role.HELPDESK)
    return actor


# For /workspace routes, which are scoped by the actor's organization and accept API keys.
Administrator = Annotated[Actor, Depends(get_administrator)]
HelpdeskAgent = Annotated[Actor, Depends(get_helpdesk_agent)]

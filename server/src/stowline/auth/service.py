"""Turns a verified identity into a session."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from stowline.auth import schemas
from stowline.auth.actor import Actor
from stowline.auth.sessions import authenticate_token, create_session_token
from stowline.organizations.models import Organization
from stowline.settings import Settings


async def describe_user(session: AsyncSession, *, actor: Actor) -> schemas.User:
    organization = await session.get_one(Organization, actor.organization_id)
    return schemas.User(
        id=actor.id,
        email=actor.email,
        display_name=actor.display_name,
        org_id=organization.id,
        organization_name=organization.name,
        role=actor.role,
        site_ids=actor.site_ids,
    )


async def sign_in_user(
    session: AsyncSession, *, user_id: UUID, settings: Settings
) -> schemas.SignInResult:
    token = await create_session_token(session, user_id=user_id, settings=settings)
    actor = await authenticate_token(session, token=token, settings=settings)
    return schemas.SignInResult(token=token, user=await describe_user(session, actor=actor))

"""What an administrator does with accounts. Scoped to the actor's organization."""

from collections import defaultdict
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import delete, exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from stowline.auth.actor import Actor
from stowline.auth.models import SignInCode, SignOnCode, UserSession
from stowline.errors import ConflictError, NotFoundError
from stowline.live.events import AccessChangedEvent
from stowline.live.publish import publish_event
from stowline.numbered_pages import NumberedPage, read_numbered_page
from stowline.organizations.service import lock_organization
from stowline.schemas import ShortText
from stowline.sites.scope import list_organization_site_ids
from stowline.users.models import Role, SiteMembership, User
from stowline.users.schemas import EmailAddress


class UserFields(BaseModel):
    email: EmailAddress
    display_name: ShortText
    role: Role
    site_ids: set[UUID]


async def list_users(
    session: AsyncSession, *, actor: Actor, search: str, page_number: int
) -> NumberedPage[User]:
    statement = (
        select(User)
        .where(User.organization_id == actor.organization_id)
        .where(
            User.display_name.icontains(search, autoescape=True)
            | User.email.icontains(search, autoescape=True)
        )
        .order_by(func.lower(User.display_name), User.id)
    )
    return await read_numbered_page(session, statement, page_number=page_number)


async def get_site_ids_by_user(
    session: AsyncSession, *, user_ids: list[UUID]
) -> defaultdict[UUID, list[UUID]]:
    site_ids: defaultdict[UUID, list[UUID]] = defaultdict(list)
    statement = select(SiteMembership).where(SiteMembership.user_id.in_(user_ids))
    for membership in await session.scalars(statement):
        site_ids[membership.user_id].append(membership.site_id)
    return site_ids


async def get_organization_user(session: AsyncSession, *, actor: Actor, user_id: UUID) -> User:
    user = await session.get(User, user_id)
    if user is None or user.organization_id != actor.organization_id:
        raise NotFoundError("user", user_id)
    return user


async def require_remaining_administrator(session: AsyncSession, *, actor: Actor) -> None:
    has_administrator = exists().where(
        User.organization_id == actor.organization_id, User.role == Role.ADMIN, User.is_active
    )
    if not await session.scalar(select(has_administrator)):
        raise ConflictError("last_administrator", "The organization must keep an active admin")


async def revoke_sign_ins(session: AsyncSession, *, user_id: UUID) -> None:
    """End the user's sessions, and void the codes that could start one."""
    for model in (SignInCode, SignOnCode, UserSession):
        await session.execute(delete(model).filter_by(user_id=user_id))


async def save_user(
    session: AsyncSession, *, actor: Actor, user_id: UUID | None, fields: UserFields
) -> None:
    """Create a user if `user_id` is None."""
    await lock_organization(session, organization_id=actor.organization_id)
    user = User(organization_id=actor.organization_id)
    if user_id is not None:
        user = await get_organization_user(session, actor=actor, user_id=user_id)
    if await session.scalar(select(exists().where(User.email == fields.email, User.id != user_id))):
        raise ConflictError("email_taken", f"{fields.email} already has an account")
    own_site_ids = await list_organization_site_ids(session, actor=actor)
    if unknown_site_ids := fields.site_ids.difference(own_site_ids):
        raise NotFoundError("site", unknown_site_ids.pop())

    has_new_email = user.email != fields.email
    user.email, user.display_name, user.role = fields.email, fields.display_name, fields.role
    session.add(user)
    await session.flush()
    if has_new_email:
        # A mistyped address may have let someone else sign in.
        await revoke_sign_ins(session, user_id=user.id)
    await session.execute(delete(SiteMembership).where(SiteMembership.user_id == user.id))
    session.add_all(SiteMembership(user_id=user.id, site_id=site_id) for site_id in fields.site_ids)
    await require_remaining_administrator(session, actor=actor)
    publish_event(session, AccessChangedEvent(user_id=user.id))


async def set_user_active(
    session: AsyncSession, *, actor: Actor, user_id: UUID, is_active: bool
) -> None:
    await lock_organization(session, organization_id=actor.organization_id)
    user = await get_organization_user(session, actor=actor, user_id=user_id)
    user.is_active = is_active
    await session.flush()
    await require_remaining_administrator(session, actor=actor)
    if not is_active:
        # Otherwise reactivation would sign a lost phone in again.
        await revoke_sign_ins(session, user_id=user.id)
    publish_event(session, AccessChangedEvent(user_id=user.id))

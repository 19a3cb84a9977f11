from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from stowline.errors import ConflictError, InvalidInputError
from stowline.organizations.models import Organization
from stowline.organizations.schemas import NewOrganization
from stowline.users.models import Role, User


async def create_organization(session: AsyncSession, *, fields: NewOrganization) -> Organization:
    has_same_name = func.lower(Organization.name) == func.lower(fields.name)
    if await session.scalar(select(Organization.id).where(has_same_name)):
        raise ConflictError("name_taken", f"An organization named {fields.name!r} already exists")
    if await session.scalar(select(User.id).where(User.email == fields.admin_email)):
        raise ConflictError("email_taken", f"{fields.admin_email} already has an account")

    organization = Organization(name=fields.name)
    session.add(organization)
    await session.flush()
    session.add(
        User(
            organization_id=organization.id,
            email=fields.admin_email,
            display_name=fields.admin_name,
            role=Role.ADMIN,
        )
    )
    await session.flush()
    return organization


async def find_organization(session: AsyncSession, *, name: str | None) -> Organization:
    """`name` may be None if the database holds one organization."""
    organizations = list(await session.scalars(select(Organization).order_by(Organization.name)))
    if not organizations:
        raise InvalidInputError(
            "no_organization", "No organization exists. Run `stowline create-organization` first"
        )
    matches = [item for item in organizations if name is None or item.name.lower() == name.lower()]
    if len(matches) != 1:
        names = ", ".join(repr(item.name) for item in organizations)
        raise InvalidInputError("unknown_organization", f"--organization must be one of {names}")
    return matches[0]


async def lock_organization(session: AsyncSession, *, organization_id: UUID) -> None:
    """Serialize the imports and account changes of one organization until the commit."""
    statement = select(Organization.id).where(Organization.id == organization_id)
    await session.execute(statement.with_for_update(key_share=True))

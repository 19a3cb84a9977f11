"""The authenticated caller, which services use to scope their queries."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import Select, func, select

from stowline.errors import NotFoundError
from stowline.users.models import Role, SiteMembership, User


@dataclass(frozen=True)
class Actor:
    id: UUID
    organization_id: UUID
    email: str
    display_name: str
    role: Role
    site_ids: list[UUID]

    def require_site(self, site_id: UUID) -> None:
        if site_id not in self.site_ids:
            raise NotFoundError("site", site_id)


def select_active_actors() -> Select[UUID, UUID, str, str, Role, list[UUID]]:
    """Select the fields of `Actor`, in order."""
    site_ids = select(SiteMembership.site_id).where(SiteMembership.user_id == User.id)
    return select(
        User.id,
        User.organization_id,
        User.email,
        User.display_name,
        User.role,
        func.array(site_ids.scalar_subquery()),
    ).where(User.is_active)

from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from stowline.model_base import Base, Entity


class Role(StrEnum):
    MEMBER = "member"
    HELPDESK = "helpdesk"
    ADMIN = "admin"


class User(Entity):
    __tablename__ = "users"

    organization_id: Mapped[UUID] = mapped_column(ForeignKey("organizations.id"), index=True)
    # Stored in lower case. It is unique across organizations because sign-in asks for no other key.
    email: Mapped[str] = mapped_column(unique=True)
    display_name: Mapped[str]
    role: Mapped[Role] = mapped_column(default=Role.MEMBER)
    is_active: Mapped[bool] = mapped_column(default=True)


class SiteMembership(Base):
    __tablename__ = "site_memberships"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    site_id: Mapped[UUID] = mapped_column(ForeignKey("sites.id"), primary_key=True, index=True)

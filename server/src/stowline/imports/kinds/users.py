from typing import Annotated

from pydantic import BaseModel, BeforeValidator
from sqlalchemy import ARRAY, Text, Uuid, all_, any_, delete, exists, func, literal, select, update
from sqlalchemy import Column as SqlColumn
from sqlalchemy.dialects.postgresql import insert

from stowline.imports.columns import CellType, Column
from stowline.imports.kinds.base import Importer
from stowline.imports.staging import add_selected_problems, define_staging_table, select_problems
from stowline.live.events import AccessChangedEvent
from stowline.live.publish import publish_event
from stowline.schemas import ShortText
from stowline.sites.administration import SITE_CODE_SEPARATORS
from stowline.sites.models import Site
from stowline.users.models import Role, SiteMembership, User
from stowline.users.schemas import EmailAddress

COLUMNS = [
    Column("email", CellType.TEXT, "dana@example.com", ("email address", "work email")),
    Column("display_name", CellType.TEXT, "Dana Reyes", ("name", "full name")),
    Column("site_codes", CellType.TEXT, "IAD1", ("sites", "site", "site code")),
    Column("role", CellType.CHOICE, "member", is_optional=True),
]

STAGING = define_staging_table(
    "staged_users",
    SqlColumn("email", Text),
    SqlColumn("display_name", Text),
    SqlColumn("site_codes", ARRAY(Text)),
    SqlColumn("site_ids", ARRAY(Uuid)),
    SqlColumn("role", Text),
)


def split_site_codes(text: str) -> list[str]:
    return [code for code in SITE_CODE_SEPARATORS.split(text) if code]


class UserRow(BaseModel):
    email: EmailAddress
    display_name: ShortText
    site_codes: Annotated[list[ShortText], BeforeValidator(split_site_codes)] = []
    # Without one, a new user is a member and an existing user keeps their role.
    role: Role | None = None


class UserImporter(Importer[UserRow]):
    columns = COLUMNS
    row_model = UserRow
    staging = STAGING
    key_column = "email"
    key_description = "email"

    def create_staged_row(self, row: UserRow) -> dict[str, object]:
        return row.model_dump(mode="json") | {"row_key": row.email}

    async def compare_rows(self) -> None:
        await self.resolve_sites()
        is_own_user = User.organization_id == self.scope.organization_id
        role = func.coalesce(STAGING.c.role, User.role)
        site_ids = select(SiteMembership.site_id).where(SiteMembership.user_id == User.id)
        ordered_site_ids = site_ids.order_by(SiteMembership.site_id).correlate(User)
        is_unchanged = (
            (User.display_name == STAGING.c.display_name)
            & (User.role == role)
            & (func.array(ordered_site_ids.scalar_subquery()) == STAGING.c.site_ids)
        )
        await self.session.execute(
            update(STAGING)
            .where(User.email == STAGING.c.email, is_own_user)
            .values(existing_id=User.id, role=role, is_unchanged=is_unchanged)
        )
        problems = select_problems(
            STAGING.c.row_number,
            column="email",
            value=STAGING.c.email,
            cause="This address has an account in another organization.",
        )
        await add_selected_problems(
            self.session, problems.where(User.email == STAGING.c.email, ~is_own_user)
        )
        await self.check_administrator_remains()

    async def resolve_sites(self) -> None:
        is_own_site = Site.organization_id == self.scope.organization_id
        codes = func.unnest(STAGING.c.site_codes).table_valued("code").render_derived()
        is_named_site = is_own_site & (func.lower(Site.code) == func.lower(codes.c.code))
        site_ids = select(Site.id).join(codes, is_named_site).distinct().order_by(Site.id)
        await self.session.execute(
            update(STAGING).values(
                site_ids=func.array(site_ids.correlate(STAGING).scalar_subquery())
            )
        )
        problems = select_problems(
            STAGING.c.row_number,
            column="site_codes",
            value=codes.c.code,
            cause="No site has this code. Import the sites first.",
        )
        await add_selected_problems(
            self.session,
            problems.join_from(STAGING, codes, ~exists().where(is_named_site)),
        )

    async def check_administrator_remains(self) -> None:
        final_role = func.coalesce(STAGING.c.role, User.role)
        remaining_administrators = (
            select(User.id)
            .outerjoin(STAGING, STAGING.c.existing_id == User.id)
            .where(User.organization_id == self.scope.organization_id, User.is_active)
            .where(final_role == Role.ADMIN.value)
        )
        is_added = exists().where(
            STAGING.c.existing_id.is_(None), STAGING.c.role == Role.ADMIN.value
        )
        if await self.session.scalar(select(exists(remaining_administrators) | is_added)):
            return
        problems = select_problems(
            STAGING.c.row_number,
            column="role",
            value=STAGING.c.role,
            cause="The organization would be left without an administrator.",
        )
        is_administrator = (User.id == STAGING.c.existing_id) & (User.role == Role.ADMIN)
        await add_selected_problems(self.session, problems.where(is_administrator))

    async def apply_rows(self) -> None:
        needs_write = ~STAGING.c.is_unchanged
        new_users = select(
            func.gen_random_uuid(),
            literal(self.scope.organization_id),
            STAGING.c.email,
            STAGING.c.display_name,
            func.coalesce(STAGING.c.role, Role.MEMBER.value),
        ).where(STAGING.c.existing_id.is_(None))
        await self.session.execute(
            insert(User).from_select(
                ["id", "organization_id", "email", "display_name", "role"],
                new_users,
            )
        )
        changed_user_ids = await self.session.scalars(
            update(User)
            .where(User.id == STAGING.c.existing_id, needs_write)
            .values(display_name=STAGING.c.display_name, role=STAGING.c.role)
            .returning(User.id)
            .execution_options(synchronize_session=False)
        )
        for user_id in changed_user_ids:
            publish_event(self.session, AccessChangedEvent(user_id=user_id))

        await self.session.execute(
            delete(SiteMembership)
            .where(SiteMembership.user_id == STAGING.c.existing_id)
            .where(SiteMembership.site_id != all_(STAGING.c.site_ids))
            .execution_options(synchronize_session=False)
        )
        memberships = (
            select(User.id, Site.id)
            .join_from(STAGING, User, User.email == STAGING.c.email)
            .join(Site, Site.id == any_(STAGING.c.site_ids))
            .where(needs_write)
        )
        await self.session.execute(
            insert(SiteMembership)
            .from_select(["user_id", "site_id"], memberships)
            .on_conflict_do_nothing()
        )

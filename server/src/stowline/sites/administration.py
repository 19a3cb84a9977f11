"""Creates and edits sites, for the console and the import alike."""

import re
from decimal import Decimal
from typing import Annotated
from uuid import UUID

from babel.numbers import is_currency
from pydantic import AfterValidator, BaseModel, Field, StringConstraints
from sqlalchemy import Row, exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from stowline.errors import ConflictError
from stowline.live.events import SiteChangedEvent
from stowline.live.publish import publish_event
from stowline.orders.models import Order
from stowline.organizations.service import lock_organization
from stowline.schemas import LongText, MoneyInput, ShortText
from stowline.sites.blanket_po import record_blanket_po_entry
from stowline.sites.models import BlanketPoEntry, BlanketPoEntryKind, Site
from stowline.sites.service import add_site
from stowline.users.models import User

MAXIMUM_SITE_CODE_LENGTH = 40
# These separate the codes in the users import's site_codes column.
SITE_CODE_SEPARATORS = re.compile(r"[\s,;|]+")


def validate_site_code(code: str) -> str:
    if SITE_CODE_SEPARATORS.search(code):
        raise ValueError("Use a code without spaces, commas, semicolons or |, such as IAD-1.")
    return code


def normalize_currency(currency: str) -> str:
    if not is_currency(currency.upper()):
        raise ValueError("Use a three-letter currency code, such as USD or EUR.")
    return currency.upper()


class SiteDetails(BaseModel):
    code: Annotated[
        ShortText,
        StringConstraints(max_length=MAXIMUM_SITE_CODE_LENGTH),
        AfterValidator(validate_site_code),
    ]
    name: ShortText
    city: ShortText
    ship_to_address: Annotated[LongText, StringConstraints(min_length=1)]
    blanket_po_number: ShortText
    currency: Annotated[ShortText, AfterValidator(normalize_currency)]
    tax_rate: Annotated[MoneyInput, Field(le=100)] = Decimal(0)
    freight_fee: MoneyInput = Decimal(0)


class BlanketPoBalance(BaseModel):
    blanket_po_remaining: MoneyInput


class SiteFields(SiteDetails, BlanketPoBalance):
    pass


async def list_organization_sites(session: AsyncSession, *, organization_id: UUID) -> list[Site]:
    statement = select(Site).where(Site.organization_id == organization_id)
    return list(await session.scalars(statement.order_by(Site.code)))


async def require_free_code(
    session: AsyncSession, *, organization_id: UUID, code: str, site_id: UUID | None
) -> None:
    is_taken = exists().where(
        Site.organization_id == organization_id,
        func.lower(Site.code) == func.lower(code),
        Site.id != site_id,
    )
    if await session.scalar(select(is_taken)):
        raise ConflictError("site_code_taken", f"code {code!r} belongs to another site")


async def can_change_currency(session: AsyncSession, *, site: Site) -> bool:
    """The balance's history would mix two currencies once the site has an order."""
    return not await session.scalar(select(exists().where(Order.site_id == site.id)))


async def create_site(
    session: AsyncSession, *, organization_id: UUID, fields: SiteFields, user_id: UUID | None
) -> Site:
    await lock_organization(session, organization_id=organization_id)
    await require_free_code(
        session, organization_id=organization_id, code=fields.code, site_id=None
    )
    site = Site(
        organization_id=organization_id,
        blanket_po_remaining=Decimal(0),
        blanket_po_amount=Decimal(0),
        **fields.model_dump(exclude={"blanket_po_remaining"}),
    )
    await add_site(session, site=site)
    await set_balance(session, site=site, balance=fields.blanket_po_remaining, user_id=user_id)
    return site


async def update_site_details(session: AsyncSession, *, site: Site, details: SiteDetails) -> None:
    await lock_organization(session, organization_id=site.organization_id)
    await require_free_code(
        session, organization_id=site.organization_id, code=details.code, site_id=site.id
    )
    if details.currency != site.currency and not await can_change_currency(session, site=site):
        raise ConflictError("currency_in_use", f"site {site.code} has orders in {site.currency}")
    for name in SiteDetails.model_fields:
        setattr(site, name, getattr(details, name))
    publish_event(session, SiteChangedEvent(site_id=site.id))


async def set_balance(
    session: AsyncSession, *, site: Site, balance: Decimal, user_id: UUID | None
) -> None:
    # The lock keeps a concurrent approval out of the difference that is recorded.
    await session.refresh(site, ["blanket_po_remaining"], with_for_update={"key_share": True})
    await record_blanket_po_entry(
        session,
        site_id=site.id,
        kind=BlanketPoEntryKind.ADJUSTMENT,
        amount=balance - site.blanket_po_remaining,
        created_by=user_id,
    )
    site.blanket_po_amount = balance


async def list_balance_history(
    session: AsyncSession, *, site: Site, limit: int
) -> list[Row[BlanketPoEntry, str, str]]:
    """Return the latest entries, each with its order's number and its author's name, if any."""
    statement = (
        select(BlanketPoEntry, Order.number, User.display_name)
        .outerjoin(Order, Order.id == BlanketPoEntry.order_id)
        .outerjoin(User, User.id == BlanketPoEntry.created_by)
        .where(BlanketPoEntry.site_id == site.id)
        .order_by(BlanketPoEntry.created_at.desc())
        .limit(limit)
    )
    return list(await session.execute(statement))

"""Creates the sample organizations, then runs the steps that give the main one its history."""

from collections.abc import Awaitable, Callable
from dataclasses import replace
from functools import partial
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.import_rows import import_rows
from dev.seed.catalog import create_product_rows, create_unit_rows
from dev.seed.context import SeedContext
from dev.seed.invoices import seed_invoices
from dev.seed.orders import seed_orders
from dev.seed.organizations import (
    ADMINISTRATOR,
    BUYER,
    HALCYON,
    HELPDESK_AGENT,
    TEAMMATE,
    Person,
    SampleOrganization,
)
from dev.seed.shipments import seed_shipments
from dev.seed.suppliers import seed_order_emails
from dev.seed.tickets import seed_tickets
from stowline.auth.actor import Actor, select_active_actors
from stowline.imports.kinds.registry import ImportKind
from stowline.organizations.schemas import NewOrganization
from stowline.organizations.service import create_organization
from stowline.settings import Settings
from stowline.sites.models import Site
from stowline.users.models import User

# They run in this order, so a step may build on the records of an earlier one.
SEED_STEPS: list[Callable[[SeedContext], Awaitable[None]]] = [
    seed_shipments,
    seed_orders,
    seed_invoices,
    seed_tickets,
    seed_order_emails,
]

MAIN_SITE_UNIT_COUNT = 72
OTHER_SITE_UNIT_COUNT = 32
PRICE_FACTORS = {"USD": 1.0, "EUR": 0.93}


async def create_sample_organization(session: AsyncSession, sample: SampleOrganization) -> UUID:
    administrator = sample.people[0]
    fields = NewOrganization(
        name=sample.name,
        admin_email=sample.get_email(administrator),
        admin_name=administrator.display_name,
    )
    organization = await create_organization(session, fields=fields)
    add_rows = partial(import_rows, session, organization_id=organization.id)

    await add_rows(kind=ImportKind.SITES, rows=sample.sites)
    user_rows = [
        {
            "email": sample.get_email(person),
            "display_name": person.display_name,
            "site_codes": ";".join(person.site_codes),
            "role": person.role,
        }
        for person in sample.people
    ]
    await add_rows(kind=ImportKind.USERS, rows=user_rows)

    for index, site in enumerate(sample.sites):
        site_code = str(site["code"])
        product_rows = create_product_rows(price_factor=PRICE_FACTORS[str(site["currency"])])
        await add_rows(kind=ImportKind.PRODUCTS, site_code=site_code, rows=product_rows)
        unit_count = OTHER_SITE_UNIT_COUNT if index else MAIN_SITE_UNIT_COUNT
        unit_rows = create_unit_rows(site_code=site_code, unit_count=unit_count)
        await add_rows(kind=ImportKind.STORAGE_UNITS, site_code=site_code, rows=unit_rows)
    return organization.id


async def seed_organization(
    session: AsyncSession, *, settings: Settings, copy_number: int = 1
) -> SeedContext:
    """Names and emails are unique in a database, so each copy after the first has its number."""
    sample = HALCYON
    if copy_number > 1:
        sample = replace(
            sample,
            name=f"{sample.name} {copy_number}",
            subdomain=f"{sample.subdomain}{copy_number}",
        )
    organization_id = await create_sample_organization(session, sample)

    async def get_actor(person: Person) -> Actor:
        statement = select_active_actors().where(User.email == sample.get_email(person))
        return Actor(*(await session.execute(statement)).one())

    sites = select(Site).where(Site.organization_id == organization_id).order_by(Site.code)
    context = SeedContext(
        session=session,
        settings=settings,
        sites=list(await session.scalars(sites)),
        buyer=await get_actor(BUYER),
        teammate=await get_actor(TEAMMATE),
        helpdesk_agent=await get_actor(HELPDESK_AGENT),
        administrator=await get_actor(ADMINISTRATOR),
    )
    for run_step in SEED_STEPS:
        await run_step(context)
    return context

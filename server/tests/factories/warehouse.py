"""Builds a site and its records. Keyword arguments override the default column values."""

from dataclasses import dataclass
from decimal import Decimal
from uuid import UUID, uuid4

import httpx2
from fastapi import FastAPI
from sqlalchemy import update

from stowline.auth.actor import Actor
from stowline.auth.sessions import authenticate_token, create_session_token
from stowline.catalog.clock import reserve_timestamps
from stowline.catalog.models import Product, StorageUnit, StorageUnitKind, Supplier
from stowline.organizations.models import Organization
from stowline.sites.models import Site
from stowline.sites.service import add_site
from stowline.users.models import SiteMembership, User
from tests.fixtures.server import create_client


def create_unique_text(prefix):
    return f"{prefix}-{uuid4().hex[:10]}"


@dataclass
class SignedInUser:
    id: UUID
    email: str
    actor: Actor
    token: str
    client: httpx2.AsyncClient


@dataclass
class Warehouse:
    app: FastAPI
    organization: Organization
    site: Site
    supplier: Supplier

    def begin_transaction(self):
        return self.app.state.session_factory.begin()

    async def create_user(self, *, site_ids=None, **values):
        settings = self.app.state.settings
        defaults = {"email": f"{create_unique_text('user')}@example.com", "display_name": "A User"}
        user = User(organization_id=self.organization.id, **defaults | values)
        async with self.begin_transaction() as session:
            session.add(user)
            await session.flush()
            for site_id in [self.site.id] if site_ids is None else site_ids:
                session.add(SiteMembership(user_id=user.id, site_id=site_id))
            token = await create_session_token(session, user_id=user.id, settings=settings)
            actor = await authenticate_token(session, token=token, settings=settings)
        return SignedInUser(user.id, user.email, actor, token, create_client(self.app, token))

    async def create_product(self, **values):
        part_number = create_unique_text("PN")
        defaults = {
            "supplier_id": self.supplier.id,
            "import_key": part_number,
            "part_number": part_number,
            "manufacturer": "Acme",
            "name": "Patch cable",
            "unit_price": Decimal("10.00"),
        }
        return await self.add_catalog_row(Product(**defaults | values))

    async def create_unit(self, **values):
        defaults = {
            "building": "B1",
            "module": "M1",
            "unit_code": create_unique_text("U"),
            "kind": StorageUnitKind.BIN,
            "barcode": create_unique_text("BIN"),
            "restock_target": 50,
            "on_hand": 0,
            "imported_on_hand": 0,
        }
        return await self.add_catalog_row(StorageUnit(**defaults | values))

    async def add_catalog_row(self, row):
        async with self.begin_transaction() as session:
            row.site_id = self.site.id
            row.updated_at = await reserve_timestamps(session, site_id=self.site.id, row_count=1)
            session.add(row)
        return row

    async def update_catalog_row(self, row, **values):
        model = type(row)
        async with self.begin_transaction() as session:
            updated_at = await reserve_timestamps(session, site_id=self.site.id, row_count=1)
            statement = update(model).where(model.id == row.id)
            await session.execute(statement.values(updated_at=updated_at, **values))


async def create_warehouse(app, *, organization=None, **values):
    defaults = {
        "code": create_unique_text("S").upper(),
        "name": "North campus",
        "city": "Ashburn",
        "ship_to_address": "1 Dock Road, Ashburn",
        "blanket_po_number": "BPO-1",
        "blanket_po_remaining": Decimal("10000.00"),
        "blanket_po_amount": Decimal("10000.00"),
        "currency": "USD",
    }
    async with app.state.session_factory.begin() as session:
        if organization is None:
            organization = Organization(name=create_unique_text("Organization"))
            session.add(organization)
            await session.flush()
        supplier = Supplier(organization_id=organization.id, name=create_unique_text("Supplier"))
        session.add(supplier)
        site = Site(organization_id=organization.id, **defaults | values)
        await add_site(session, site=site)
    return Warehouse(app, organization, site, supplier)

from dataclasses import dataclass

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from stowline.auth.actor import Actor
from stowline.catalog.models import Product, StorageUnit
from stowline.settings import Settings
from stowline.sites.models import Site


@dataclass(frozen=True)
class SeedContext:
    """The organization that a seed step adds to. All steps share one transaction."""

    session: AsyncSession
    settings: Settings
    # The first is the main site, which every person may use.
    sites: list[Site]
    buyer: Actor
    teammate: Actor
    helpdesk_agent: Actor
    administrator: Actor

    async def list_stocked_units(self, site: Site) -> list[tuple[StorageUnit, Product]]:
        """Return the site's units with their parts, in barcode order.

        Leave the first unit out of orders and counts: it shows target 50 with 18 on hand.
        """
        statement = (
            select(StorageUnit, Product)
            .join(Product, Product.id == StorageUnit.product_id)
            .where(StorageUnit.site_id == site.id)
            .order_by(StorageUnit.barcode)
        )
        return [(unit, product) for unit, product in await self.session.execute(statement)]

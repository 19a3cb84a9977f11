from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import NullPool, create_engine

from stowline.database import get_driver_url
from stowline.models import Base
from stowline.schema_version import upgrade_schema
from tests.factories.orders import create_allocation, place_order


def test_migrations_match_the_models(database_url):
    with create_engine(get_driver_url(database_url), poolclass=NullPool).connect() as connection:
        differences = compare_metadata(MigrationContext.configure(connection), Base.metadata)

    assert differences == []


async def test_upgrade_keeps_stored_orders(database_url, warehouse, buyer, product, unit):
    order = await place_order(buyer, warehouse.site, create_allocation(product, unit, 3))
    expected = (await buyer.client.get(f"/orders/{order['id']}")).json()

    upgrade_schema(database_url)

    assert (await buyer.client.get(f"/orders/{order['id']}")).json() == expected

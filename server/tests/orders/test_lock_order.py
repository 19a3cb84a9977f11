import asyncio

import pytest
from sqlalchemy import select, update

from stowline.catalog.models import CatalogClock, Supplier
from stowline.supplier_mail.models import SupplierMessage
from tests.factories.shipments import post_order_action
from tests.fixtures.database import wait_until_blocked


@pytest.mark.usefixtures("smtp_outage")
async def test_cancellation_waits_for_the_outbox_without_locking_the_catalog(
    warehouse, administrator, create_approved_order, begin_transaction
):
    async with begin_transaction() as session:
        supplier = update(Supplier).where(Supplier.id == warehouse.supplier.id)
        await session.execute(supplier.values(order_email="orders@example.com"))
    order = await create_approved_order(5)
    messages = select(SupplierMessage.id).where(SupplierMessage.order_id == order["id"])
    catalog = select(CatalogClock.site_id).where(CatalogClock.site_id == warehouse.site.id)

    async with begin_transaction() as outbox_session:
        await outbox_session.execute(messages.with_for_update())
        cancellation = asyncio.create_task(post_order_action(administrator, order, "cancel"))
        await wait_until_blocked(outbox_session)
        unlocked_site_id = await outbox_session.scalar(catalog.with_for_update(skip_locked=True))
    await cancellation

    assert unlocked_site_id == warehouse.site.id

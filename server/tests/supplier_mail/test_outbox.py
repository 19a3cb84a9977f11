import pytest
from sqlalchemy import func, update

from stowline.catalog.models import Supplier
from stowline.supplier_mail.models import SupplierMessage
from stowline.supplier_mail.outbox import deliver_supplier_messages
from tests.factories.orders import create_allocation, place_order
from tests.factories.shipments import post_order_action
from tests.factories.warehouse import create_unique_text


async def create_supplier(warehouse):
    name = create_unique_text("supplier")
    supplier = Supplier(
        organization_id=warehouse.organization.id, name=name, order_email=f"{name}@example.com"
    )
    async with warehouse.begin_transaction() as session:
        session.add(supplier)
    return supplier


@pytest.fixture
async def supplier(warehouse):
    return await create_supplier(warehouse)


@pytest.fixture
def approve_products(warehouse, buyer, administrator, unit):
    async def approve(*products):
        allocations = [create_allocation(product, unit, 3) for product in products]
        order = await place_order(buyer, warehouse.site, *allocations)
        await post_order_action(administrator, order, "approve")
        return order

    return approve


@pytest.fixture
def deliver_messages(begin_transaction, settings):
    """Run the outbox as if every retry delay had passed."""

    async def deliver():
        async with begin_transaction() as session:
            await session.execute(update(SupplierMessage).values(next_attempt_at=func.now()))
            await deliver_supplier_messages(session, settings=settings)

    return deliver


async def test_each_supplier_gets_only_its_own_lines(
    warehouse, supplier, approve_products, deliver_messages, inbox
):
    own = await warehouse.create_product(supplier_id=supplier.id)
    other = await warehouse.create_product(supplier_id=(await create_supplier(warehouse)).id)
    await approve_products(own, other)

    await deliver_messages()

    [message] = inbox.list_messages(supplier.order_email)
    assert f"3 x Acme {own.part_number}" in message.get_content()
    assert other.part_number not in message.get_content()


async def test_markup_stays_text(warehouse, supplier, approve_products, deliver_messages, inbox):
    await approve_products(
        await warehouse.create_product(supplier_id=supplier.id, name="<b>Nut</b>")
    )

    await deliver_messages()

    [message] = inbox.list_messages(supplier.order_email)
    assert message.get_content_type() == "text/plain"
    assert "<b>Nut</b>" in message.get_content()


async def test_order_is_sent_once_after_an_outage(
    warehouse, supplier, approve_products, deliver_messages, inbox, smtp_outage
):
    await approve_products(await warehouse.create_product(supplier_id=supplier.id))
    await deliver_messages()
    inbox.is_refusing = False

    await deliver_messages()
    await deliver_messages()

    assert len(inbox.list_messages(supplier.order_email)) == 1


async def test_cancellation_follows_an_order_that_was_sent(
    warehouse, administrator, supplier, approve_products, deliver_messages, inbox
):
    order = await approve_products(await warehouse.create_product(supplier_id=supplier.id))
    await deliver_messages()

    await post_order_action(administrator, order, "cancel")
    await deliver_messages()

    subjects = [message["Subject"] for message in inbox.list_messages(supplier.order_email)]
    assert [subject.split()[0] for subject in subjects] == ["Order", "Cancelled:"]


async def test_cancellation_withdraws_an_order_that_was_not_sent(
    warehouse, administrator, supplier, approve_products, deliver_messages, inbox, smtp_outage
):
    order = await approve_products(await warehouse.create_product(supplier_id=supplier.id))

    await post_order_action(administrator, order, "cancel")
    inbox.is_refusing = False
    await deliver_messages()

    assert inbox.list_messages(supplier.order_email) == []

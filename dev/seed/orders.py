"""Orders that have not shipped, and a cart that two people have filled."""

from collections.abc import Sequence
from datetime import UTC, datetime, timedelta
from decimal import Decimal
from uuid import UUID, uuid4

from sqlalchemy import update

from dev.seed.context import SeedContext
from dev.seed.notifications import backdate_notifications
from stowline.auth.actor import Actor
from stowline.cart.allocations import lock_cart
from stowline.cart.schemas import CartChange, CartUpdate
from stowline.cart.service import update_cart
from stowline.catalog.models import Product, StorageUnit
from stowline.orders.models import Order, OrderEvent
from stowline.orders.schemas import OrderAllocationInput, OrderSubmission
from stowline.orders.submission import create_order
from stowline.orders.workspace_schemas import OrderApproval
from stowline.orders.workspace_service import approve_order, cancel_order
from stowline.sites.models import Site

StockedUnits = Sequence[tuple[StorageUnit, Product]]


def get_order_quantity(unit: StorageUnit, product: Product) -> int:
    return max(unit.restock_target - unit.on_hand, product.moq)


async def place_order(
    context: SeedContext,
    *,
    actor: Actor,
    units: StockedUnits,
    price_reduction: Decimal = Decimal(0),
) -> UUID:
    """Order each unit's shortage. No earlier order or cart line may hold one of `units`."""
    allocations = [
        OrderAllocationInput(
            product_id=product.id,
            storage_unit_id=unit.id,
            quantity=get_order_quantity(unit, product),
            base_version=0,
            unit_price=max(product.unit_price - price_reduction, Decimal(0)),
        )
        for unit, product in units
    ]
    cart = await lock_cart(context.session, site_id=units[0][0].site_id)
    submission = OrderSubmission(
        client_request_id=uuid4(), site_id=cart.site_id, allocations=allocations
    )
    site = await context.session.get_one(Site, cart.site_id)
    return await create_order(
        context.session, actor=actor, cart=cart, site=site, submission=submission
    )


async def backdate_order(context: SeedContext, *, order_id: UUID, time: datetime) -> None:
    """Move the order's records that are newer than `time` back to it."""
    for statement in (
        update(Order).where(Order.id == order_id, Order.created_at > time),
        update(OrderEvent).where(OrderEvent.order_id == order_id, OrderEvent.created_at > time),
    ):
        await context.session.execute(statement.values(created_at=time))
    await backdate_notifications(context, target_id=order_id, time=time)


async def add_to_cart(context: SeedContext, *, actor: Actor, units: StockedUnits) -> None:
    changes = [
        CartChange(
            product_id=product.id,
            storage_unit_id=unit.id,
            quantity=get_order_quantity(unit, product),
            base_version=0,
        )
        for unit, product in units
    ]
    await update_cart(
        context.session,
        actor=actor,
        site_id=units[0][0].site_id,
        update=CartUpdate(changes=changes),
        since_revision=0,
    )


async def seed_orders(context: SeedContext) -> None:
    """Uses the main site's last 16 units."""
    session, administrator = context.session, context.administrator
    units = (await context.list_stocked_units(context.sites[0]))[-16:]
    now = datetime.now(UTC)

    cancelled_id = await place_order(context, actor=context.teammate, units=units[0:2])
    await backdate_order(context, order_id=cancelled_id, time=now - timedelta(days=2, hours=3))
    reason = "Spares are being transferred from Dallas instead."
    await cancel_order(session, actor=administrator, order_id=cancelled_id, reason=reason)
    await backdate_order(context, order_id=cancelled_id, time=now - timedelta(days=2))

    # The server rejects an order that was submitted at a price below the current one.
    failed_id = await place_order(
        context, actor=context.buyer, units=units[2:3], price_reduction=Decimal("0.80")
    )
    await backdate_order(context, order_id=failed_id, time=now - timedelta(days=1, hours=4))

    approved_id = await place_order(context, actor=context.buyer, units=units[3:8])
    await backdate_order(context, order_id=approved_id, time=now - timedelta(hours=23))
    await approve_order(
        session, actor=administrator, order_id=approved_id, approval=OrderApproval()
    )
    await backdate_order(context, order_id=approved_id, time=now - timedelta(hours=3))

    pending_id = await place_order(context, actor=context.teammate, units=units[8:13])
    await backdate_order(context, order_id=pending_id, time=now - timedelta(minutes=50))

    await add_to_cart(context, actor=context.teammate, units=units[13:15])
    await add_to_cart(context, actor=context.buyer, units=units[15:])

"""Reads and writes of cart rows, shared by cart edits and orders."""

from collections.abc import Mapping, Sequence
from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, bindparam, func, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from stowline.auth.actor import Actor
from stowline.bulk_rows import create_bulk_insert, encode_rows
from stowline.cart import schemas
from stowline.cart.models import Cart, CartAllocation
from stowline.cart.schemas import AllocationKey, AllocationReference
from stowline.live.events import CartChangedEvent
from stowline.live.publish import publish_event
from stowline.notifications.models import NotificationType, TargetType
from stowline.notifications.service import NotificationContent, notify_users
from stowline.orders.models import Order
from stowline.users.models import User

StoredAllocations = Mapping[AllocationKey, schemas.CartAllocation]

LOCK_CART = select(Cart).where(Cart.site_id == bindparam("site_id")).with_for_update(key_share=True)

SELECT_ALLOCATIONS = (
    select(
        CartAllocation.product_id.label("productId"),
        CartAllocation.storage_unit_id.label("storageUnitId"),
        CartAllocation.quantity,
        CartAllocation.version,
        CartAllocation.order_id.label("orderId"),
        Order.number.label("orderNumber"),
        CartAllocation.updated_by.label("updatedBy"),
        User.display_name.label("updatedByName"),
        CartAllocation.updated_at.label("updatedAt"),
    )
    .join(User, User.id == CartAllocation.updated_by)
    .outerjoin(Order, Order.id == CartAllocation.order_id)
    .where(CartAllocation.site_id == bindparam("site_id"))
)

REQUESTED_KEYS = (
    func.unnest(
        bindparam("product_ids", type_=ARRAY(Uuid)), bindparam("unit_ids", type_=ARRAY(Uuid))
    )
    .table_valued("product_id", "storage_unit_id")
    .render_derived()
)

SELECT_REQUESTED_ALLOCATIONS = SELECT_ALLOCATIONS.where(
    tuple_(CartAllocation.product_id, CartAllocation.storage_unit_id).in_(select(REQUESTED_KEYS))
)

KEY_COLUMNS = ("site_id", "product_id", "storage_unit_id")
VALUE_COLUMNS = ("quantity", "version", "revision", "order_id", "updated_by", "updated_at")
INSERT_ALLOCATIONS = create_bulk_insert(CartAllocation, *KEY_COLUMNS, *VALUE_COLUMNS)
UPSERT_ALLOCATIONS = INSERT_ALLOCATIONS.on_conflict_do_update(
    index_elements=KEY_COLUMNS,
    set_={name: INSERT_ALLOCATIONS.excluded[name] for name in VALUE_COLUMNS},
)


async def lock_cart(session: AsyncSession, *, site_id: UUID) -> Cart:
    return (await session.scalars(LOCK_CART, {"site_id": site_id})).one()


def create_unwritten_allocation(reference: AllocationReference) -> schemas.CartAllocation:
    return schemas.CartAllocation(
        product_id=reference.product_id,
        storage_unit_id=reference.storage_unit_id,
        quantity=0,
        version=0,
    )


async def get_stored_allocations(
    session: AsyncSession, *, site_id: UUID, references: Sequence[AllocationReference]
) -> StoredAllocations:
    """Return an entry for every reference. One that was never written has version 0."""
    parameters = {
        "site_id": site_id,
        "product_ids": [reference.product_id for reference in references],
        "unit_ids": [reference.storage_unit_id for reference in references],
    }
    rows = (await session.execute(SELECT_REQUESTED_ALLOCATIONS, parameters)).mappings()
    allocations = [schemas.CartAllocation.model_validate(dict(row)) for row in rows]
    written = {allocation.key: allocation for allocation in allocations}
    return {
        reference.key: written.get(reference.key) or create_unwritten_allocation(reference)
        for reference in references
    }


async def write_allocations(
    session: AsyncSession,
    *,
    actor: Actor,
    cart: Cart,
    stored: StoredAllocations,
    quantities: Mapping[AllocationKey, int],
    order: Order | None = None,
) -> None:
    """Write the next version of each allocation in `quantities`. The cart must be locked."""
    cart.revision += 1
    shared_values = {
        "site_id": cart.site_id,
        "revision": cart.revision,
        "order_id": order.id if order else None,
        "updated_by": actor.id,
        "updated_at": datetime.now(UTC),
    }
    rows = [
        {
            "product_id": stored[key].product_id,
            "storage_unit_id": stored[key].storage_unit_id,
            "quantity": quantity,
            "version": stored[key].version + 1,
            **shared_values,
        }
        for key, quantity in quantities.items()
    ]
    await session.execute(UPSERT_ALLOCATIONS, encode_rows(rows))
    publish_event(session, CartChangedEvent(site_id=cart.site_id, revision=cart.revision))
    replaced = [stored[key] for key in quantities]
    await notify_teammates(session, actor=actor, cart=cart, replaced=replaced, order=order)


async def notify_teammates(
    session: AsyncSession,
    *,
    actor: Actor,
    cart: Cart,
    replaced: Sequence[schemas.CartAllocation],
    order: Order | None,
) -> None:
    editor_ids = {
        allocation.updated_by
        for allocation in replaced
        if allocation.quantity > 0 and allocation.updated_by
    }
    content = NotificationContent(
        site_id=cart.site_id,
        type=NotificationType.CART_CHANGED,
        target_type=TargetType.CART,
        target_id=cart.site_id,
        title=f"{actor.display_name} {'ordered' if order else 'changed'} items that you added",
        body=f"They are in order {order.number}." if order else "Open the cart to review them.",
    )
    await notify_users(session, content=content, user_ids=editor_ids - {actor.id})

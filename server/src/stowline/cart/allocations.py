"""Reads and writes of cart rows, shared by cart edits and orders."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, bindparam, func, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from stowline.auth.actor import Actor
from stowline.bulk_rows import combine_writes, create_bulk_insert, create_bulk_update, encode_rows
from stowline.cart import schemas
from stowline.cart.models import Cart, CartAllocation
from stowline.cart.schemas import AllocationKey, AllocationReference
from stowline.live.events import CartChangedEvent
from stowline.live.publish import publish_event
from stowline.notifications.models import NotificationType, TargetType
from stowline.notifications.service import NotificationContent, notify_users
from stowline.orders.models import Order
from stowline.row_models import fetch_models
from stowline.users.models import User

StoredAllocations = Mapping[AllocationKey, schemas.CartAllocation]


@dataclass(frozen=True)
class LockedCart:
    """A `Cart` as it was when it was locked.

    Writes do not update it, so call `lock_cart` again before a second cart change or order.
    """

    site_id: UUID
    revision: int
    order_count: int


@dataclass(frozen=True)
class OrderReference:
    id: UUID
    number: str


LOCK_CART = (
    select(Cart.site_id, Cart.revision, Cart.order_count)
    .where(Cart.site_id == bindparam("site_id"))
    .with_for_update(key_share=True)
)

SELECT_ALLOCATIONS = (
    select(
        CartAllocation.product_id,
        CartAllocation.storage_unit_id,
        CartAllocation.quantity,
        CartAllocation.version,
        CartAllocation.order_id,
        Order.number.label("order_number"),
        CartAllocation.updated_by,
        User.display_name.label("updated_by_name"),
        CartAllocation.updated_at,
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
INSERT_ALLOCATIONS = create_bulk_insert(CartAllocation)
UPSERT_ALLOCATIONS = INSERT_ALLOCATIONS.on_conflict_do_update(
    index_elements=KEY_COLUMNS,
    set_={name: INSERT_ALLOCATIONS.excluded[name] for name in VALUE_COLUMNS},
)
WRITE_REVISION = combine_writes(create_bulk_update(Cart, "revision"), UPSERT_ALLOCATIONS)


async def lock_cart(session: AsyncSession, *, site_id: UUID) -> LockedCart:
    return LockedCart(*(await session.execute(LOCK_CART, {"site_id": site_id})).one())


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
    allocations = await fetch_models(
        session, schemas.CartAllocation, SELECT_REQUESTED_ALLOCATIONS, parameters
    )
    written = {allocation.key: allocation for allocation in allocations}
    return {
        reference.key: written.get(reference.key) or create_unwritten_allocation(reference)
        for reference in references
    }


async def write_allocations(
    session: AsyncSession,
    *,
    actor: Actor,
    cart: LockedCart,
    stored: StoredAllocations,
    quantities: Mapping[AllocationKey, int],
    order: OrderReference | None = None,
) -> None:
    """Write the next version of each allocation in `quantities`."""
    cart_row = {"site_id": cart.site_id, "revision": cart.revision + 1}
    shared_values = {
        **cart_row,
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
    await session.execute(
        WRITE_REVISION, encode_rows(Cart, [cart_row]) | encode_rows(CartAllocation, rows)
    )
    publish_event(session, CartChangedEvent(site_id=cart.site_id, revision=cart.revision + 1))
    replaced = [stored[key] for key in quantities]
    await notify_teammates(session, actor=actor, cart=cart, replaced=replaced, order=order)


async def notify_teammates(
    session: AsyncSession,
    *,
    actor: Actor,
    cart: LockedCart,
    replaced: Sequence[schemas.CartAllocation],
    order: OrderReference | None,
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

from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from stowline.auth.actor import Actor
from stowline.cart import schemas
from stowline.cart.allocations import (
    SELECT_ALLOCATIONS,
    LockedCart,
    get_stored_allocations,
    lock_cart,
    write_allocations,
)
from stowline.cart.models import Cart, CartAllocation, CartWrite
from stowline.cart.schemas import CartChange, CartConflictDetails, CartUpdate, WrittenVersion
from stowline.catalog.references import get_products_by_id, get_storage_units_by_id
from stowline.errors import ConflictError, NotFoundError
from stowline.json_queries import aggregate_as_json, select_json_text

CHANGED_ALLOCATIONS = SELECT_ALLOCATIONS.where(
    CartAllocation.revision > bindparam("since_revision")
).order_by(CartAllocation.revision)

# One statement, so that the revision and the rows come from the same snapshot.
CART = select(
    Cart.revision,
    aggregate_as_json(schemas.CartAllocation, CHANGED_ALLOCATIONS).label("allocations"),
).where(Cart.site_id == bindparam("site_id"))
SELECT_CART_JSON = select_json_text(schemas.Cart, CART)


async def get_cart_json(session: AsyncSession, *, site_id: UUID, since_revision: int) -> str:
    """Return a `schemas.Cart` as JSON. A site's first request can hold thousands of tombstones."""
    parameters = {"site_id": site_id, "since_revision": since_revision}
    return (await session.execute(SELECT_CART_JSON, parameters)).scalar_one()


async def require_site_references(
    session: AsyncSession, *, site_id: UUID, changes: list[CartChange]
) -> None:
    product_ids = {change.product_id for change in changes}
    products = await get_products_by_id(session, site_id=site_id, product_ids=product_ids)
    if unknown_ids := product_ids - products.keys():
        raise NotFoundError("product", min(unknown_ids))

    unit_ids = {change.storage_unit_id for change in changes}
    units = await get_storage_units_by_id(session, site_id=site_id, storage_unit_ids=unit_ids)
    if unknown_ids := unit_ids - units.keys():
        raise NotFoundError("storage_unit", min(unknown_ids))


def is_conflict(change: CartChange, stored: schemas.CartAllocation) -> bool:
    if change.base_version == stored.version:
        return False
    return change.quantity != stored.quantity or stored.order_id is not None


async def apply_changes(
    session: AsyncSession, *, actor: Actor, cart: LockedCart, changes: list[CartChange]
) -> list[WrittenVersion]:
    stored = await get_stored_allocations(session, site_id=cart.site_id, references=changes)
    if additions := [change for change in changes if stored[change.key].version == 0]:
        await require_site_references(session, site_id=cart.site_id, changes=additions)

    conflicts = [
        stored[change.key] for change in changes if is_conflict(change, stored[change.key])
    ]
    if conflicts:
        raise ConflictError(
            "cart_conflict",
            f"baseVersion is stale for {len(conflicts)} of {len(changes)} changes",
            CartConflictDetails(conflicts=conflicts),
        )

    # A change to the stored quantity is not written, so that it makes no teammate's base stale.
    quantities = {
        change.key: change.quantity
        for change in changes
        if change.quantity != stored[change.key].quantity
    }
    if quantities:
        await write_allocations(
            session, actor=actor, cart=cart, stored=stored, quantities=quantities
        )
    return [
        WrittenVersion(
            product_id=allocation.product_id,
            storage_unit_id=allocation.storage_unit_id,
            version=allocation.version + 1 if key in quantities else allocation.version,
        )
        for key, allocation in stored.items()
    ]


async def apply_changes_once(
    session: AsyncSession, *, actor: Actor, cart: LockedCart, update: CartUpdate
) -> list[WrittenVersion]:
    if update.client_request_id is None:
        return await apply_changes(session, actor=actor, cart=cart, changes=update.changes)

    earlier_write = await session.get(CartWrite, (cart.site_id, update.client_request_id))
    if earlier_write is not None:
        return [WrittenVersion.model_validate(item) for item in earlier_write.written_versions]

    written_versions = await apply_changes(session, actor=actor, cart=cart, changes=update.changes)
    session.add(
        CartWrite(
            site_id=cart.site_id,
            client_request_id=update.client_request_id,
            written_versions=[item.model_dump(mode="json") for item in written_versions],
        )
    )
    return written_versions


async def update_cart(
    session: AsyncSession, *, actor: Actor, site_id: UUID, update: CartUpdate, since_revision: int
) -> schemas.CartUpdateResult:
    cart = await lock_cart(session, site_id=site_id)
    written_versions = await apply_changes_once(session, actor=actor, cart=cart, update=update)
    cart_json = await get_cart_json(session, site_id=site_id, since_revision=since_revision)
    result = schemas.Cart.model_validate_json(cart_json)
    return schemas.CartUpdateResult(
        revision=result.revision, allocations=result.allocations, written_versions=written_versions
    )

"""Creates an order from cart allocations, exactly once for each `clientRequestId`."""

from collections import defaultdict
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from stowline.auth.actor import Actor
from stowline.cart.allocations import (
    LockedCart,
    OrderReference,
    get_stored_allocations,
    lock_cart,
    write_allocations,
)
from stowline.cart.schemas import WrittenVersion
from stowline.catalog.clock import touch_storage_units
from stowline.catalog.references import get_products_by_id, get_storage_units_by_id
from stowline.errors import RecordedError
from stowline.notifications.models import NotificationType, TargetType
from stowline.notifications.service import NotificationContent, notify_users
from stowline.orders import schemas
from stowline.orders.insertion import create_line, insert_order
from stowline.orders.models import Order
from stowline.orders.queries import get_order_detail
from stowline.orders.schemas import (
    OrderAllocationInput,
    OrderFailure,
    OrderProblemCode,
    OrderSubmission,
)
from stowline.orders.validation import find_order_failure
from stowline.sites.models import Site

FAILURE_TEXTS = {
    OrderProblemCode.CART_ALREADY_ORDERED: "A teammate already ordered some of its items.",
    OrderProblemCode.CART_CHANGED: "A teammate changed some of its items.",
    OrderProblemCode.PRODUCT_UNAVAILABLE: "A product is no longer in the catalog.",
    OrderProblemCode.STORAGE_UNIT_UNAVAILABLE: "A storage unit is no longer in use.",
    OrderProblemCode.PRICE_CHANGED: "A price has gone up.",
    OrderProblemCode.BELOW_MOQ: "A quantity is below the supplier's minimum.",
}

EARLIER_ORDER_ID = (
    select(Order.id)
    .where(Order.site_id == Site.id, Order.client_request_id == bindparam("request_id"))
    .scalar_subquery()
)
SELECT_SITE_AND_EARLIER_ORDER = select(Site, EARLIER_ORDER_ID).where(
    Site.id == bindparam("site_id")
)


class OrderRejectedError(RecordedError):
    status_code = 409


async def notify_failure(
    session: AsyncSession, *, actor: Actor, site: Site, order: OrderReference, failure: OrderFailure
) -> None:
    content = NotificationContent(
        site_id=site.id,
        type=NotificationType.ORDER_FAILED,
        target_type=TargetType.ORDER,
        target_id=order.id,
        title=f"Order {order.number} was not placed",
        body=FAILURE_TEXTS[failure.code],
    )
    await notify_users(session, content=content, user_ids=[actor.id])


async def create_order(
    session: AsyncSession,
    *,
    actor: Actor,
    cart: LockedCart,
    site: Site,
    submission: OrderSubmission,
) -> UUID:
    """Store the order as pending, or as failed with its causes."""
    allocations = submission.allocations
    allocations_by_product: dict[UUID, list[OrderAllocationInput]] = defaultdict(list)
    for allocation in allocations:
        allocations_by_product[allocation.product_id].append(allocation)
    unit_ids = {allocation.storage_unit_id for allocation in allocations}

    stored = await get_stored_allocations(session, site_id=site.id, references=allocations)
    products = await get_products_by_id(
        session, site_id=site.id, product_ids=allocations_by_product
    )
    units = await get_storage_units_by_id(session, site_id=site.id, storage_unit_ids=unit_ids)
    failure = find_order_failure(
        allocations_by_product, stored=stored, products=products, units=units
    )

    # A failed order may name products or units that this site never had; those are not stored.
    lines = [
        create_line(
            products[product_id],
            [item for item in items if item.storage_unit_id in units],
            currency=site.currency,
        )
        for product_id, items in allocations_by_product.items()
        if product_id in products
    ]
    order = await insert_order(
        session,
        actor=actor,
        cart=cart,
        site=site,
        client_request_id=submission.client_request_id,
        lines=lines,
        failure=failure,
    )

    if failure:
        await notify_failure(session, actor=actor, site=site, order=order, failure=failure)
    else:
        tombstones = dict.fromkeys(stored, 0)
        await write_allocations(
            session, actor=actor, cart=cart, stored=stored, quantities=tombstones, order=order
        )
        await touch_storage_units(session, site_id=site.id, storage_unit_ids=unit_ids)
    return order.id


def list_written_versions(order: schemas.Order) -> list[WrittenVersion]:
    return [
        WrittenVersion(
            product_id=line.product_id,
            storage_unit_id=allocation.storage_unit_id,
            version=allocation.base_version + 1,
        )
        for line in order.lines
        for allocation in line.allocations
    ]


async def submit_order(
    session: AsyncSession, *, actor: Actor, submission: OrderSubmission
) -> schemas.SubmittedOrder:
    actor.require_site(submission.site_id)
    cart = await lock_cart(session, site_id=submission.site_id)
    request_key = {"site_id": cart.site_id, "request_id": submission.client_request_id}
    site, order_id = (await session.execute(SELECT_SITE_AND_EARLIER_ORDER, request_key)).one()
    if order_id is None:
        order_id = await create_order(
            session, actor=actor, cart=cart, site=site, submission=submission
        )

    order = await get_order_detail(session, order_id=order_id, site_ids=[cart.site_id])
    if order.failure:
        raise OrderRejectedError(
            order.failure.code,
            f"Order {order.number} was rejected: {order.failure.code}",
            schemas.OrderRejectionDetails(order=order),
        )
    return schemas.SubmittedOrder(**dict(order), written_versions=list_written_versions(order))

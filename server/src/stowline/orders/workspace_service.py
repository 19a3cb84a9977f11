"""What an administrator does with an order. Scoped to the actor's organization."""

from uuid import UUID

from sqlalchemy import bindparam, exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from stowline.auth.actor import Actor
from stowline.errors import ConflictError, NotFoundError
from stowline.money import OrderCosts, round_money
from stowline.orders import schemas, transitions
from stowline.orders.fulfillment import (
    UNSHIPPED_QUANTITY,
    update_fulfillment,
    update_outstanding_quantities,
)
from stowline.orders.models import Order, OrderLine, OrderStatus
from stowline.orders.queries import get_order_detail
from stowline.orders.status import change_order_status
from stowline.orders.workspace_schemas import OrderApproval
from stowline.sites.blanket_po import record_blanket_po_entry
from stowline.sites.models import BlanketPoEntryKind, Site
from stowline.supplier_mail.messages import queue_cancellation_messages, queue_order_messages

LOCK_ORDER = (
    select(Order)
    .join(Site)
    .where(Order.id == bindparam("order_id"), Site.organization_id == bindparam("organization_id"))
    .with_for_update(of=Order, key_share=True)
    .execution_options(populate_existing=True)
)

SELECT_HAS_REMAINDER = select(
    exists().where(OrderLine.order_id == bindparam("order_id"), UNSHIPPED_QUANTITY > 0)
)


async def lock_organization_order(session: AsyncSession, *, actor: Actor, order_id: UUID) -> Order:
    parameters = {"order_id": order_id, "organization_id": actor.organization_id}
    order = await session.scalar(LOCK_ORDER, parameters)
    if order is None:
        raise NotFoundError("order", order_id)
    return order


def correct_costs(order: Order, approval: OrderApproval) -> None:
    if approval.tax is not None:
        order.tax = round_money(approval.tax, order.currency)
    if approval.freight is not None:
        order.freight = round_money(approval.freight, order.currency)
    order.total = OrderCosts(order.subtotal, order.tax, order.freight).total


async def approve_order(
    session: AsyncSession, *, actor: Actor, order_id: UUID, approval: OrderApproval
) -> schemas.Order:
    order = await lock_organization_order(session, actor=actor, order_id=order_id)
    await change_order_status(session, actor=actor, order=order, transition=transitions.APPROVE)
    correct_costs(order, approval)
    await record_blanket_po_entry(
        session,
        site_id=order.site_id,
        kind=BlanketPoEntryKind.APPROVAL,
        amount=-order.total,
        created_by=actor.id,
        order_id=order.id,
    )
    detail = await get_order_detail(session, order_id=order.id, site_ids=[order.site_id])
    await queue_order_messages(session, actor=actor, order=detail)
    return detail


async def cancel_order(
    session: AsyncSession, *, actor: Actor, order_id: UUID, reason: str | None
) -> schemas.Order:
    order = await lock_organization_order(session, actor=actor, order_id=order_id)
    was_approved = order.status == OrderStatus.APPROVED
    await change_order_status(
        session, actor=actor, order=order, transition=transitions.CANCEL, reason=reason
    )
    detail = await get_order_detail(session, order_id=order.id, site_ids=[order.site_id])
    # This waits for a message that is being sent, so it precedes the site's and the catalog's lock.
    await queue_cancellation_messages(session, actor=actor, order=detail)
    if was_approved:
        await record_blanket_po_entry(
            session,
            site_id=order.site_id,
            kind=BlanketPoEntryKind.CANCELLATION,
            amount=order.total,
            created_by=actor.id,
            order_id=order.id,
        )
    await update_outstanding_quantities(session, order=order)
    return detail


async def close_order_remainder(
    session: AsyncSession, *, actor: Actor, order_id: UUID, reason: str | None
) -> schemas.Order:
    """Stop waiting for what has not shipped. Shipments on their way are still received."""
    order = await lock_organization_order(session, actor=actor, order_id=order_id)
    await change_order_status(
        session, actor=actor, order=order, transition=transitions.CLOSE_REMAINDER, reason=reason
    )
    has_remainder = await session.scalar(SELECT_HAS_REMAINDER, {"order_id": order.id})
    if order.is_remainder_closed or not has_remainder:
        raise ConflictError("no_remainder", f"order {order.number} has nothing left to ship")
    order.is_remainder_closed = True
    await update_fulfillment(session, actor=actor, order=order)
    return await get_order_detail(session, order_id=order.id, site_ids=[order.site_id])

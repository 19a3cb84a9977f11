"""Changes an order's status, with its history entry, notification and live event."""

from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm.attributes import set_committed_value

from stowline.auth.actor import Actor
from stowline.bulk_rows import combine_writes, create_bulk_insert, create_bulk_update, encode_rows
from stowline.live.events import OrderChangedEvent
from stowline.live.publish import publish_event
from stowline.notifications.models import NotificationType, TargetType
from stowline.notifications.service import NotificationContent, notify_users
from stowline.orders import transitions
from stowline.orders.models import Order, OrderEvent, OrderStatus
from stowline.state_machine import Transition

# The type, the title, and the body that is used when no reason was given.
NOTIFICATIONS_BY_ACTION = {
    transitions.APPROVE.action: (
        NotificationType.ORDER_APPROVED,
        "Order {number} was approved",
        "It is ready for the supplier to ship.",
    ),
    transitions.CANCEL.action: (
        NotificationType.ORDER_CANCELLED,
        "Order {number} was cancelled",
        "Nothing from this order will ship.",
    ),
    transitions.SHIP.action: (
        NotificationType.ORDER_SHIPPED,
        "Order {number} has shipped",
        "Open the order to track it.",
    ),
    transitions.CLOSE_REMAINDER.action: (
        NotificationType.ORDER_REMAINDER_CLOSED,
        "The rest of order {number} will not ship",
        "Order the missing parts again if you still need them.",
    ),
    transitions.DELIVER.action: (
        NotificationType.ORDER_DELIVERED,
        "Order {number} was delivered",
        "All of its shipments are received.",
    ),
    transitions.REOPEN.action: (
        NotificationType.ORDER_SHIPPED,
        "Order {number} is open again",
        "A receipt was undone.",
    ),
}

WRITE_STATUS = combine_writes(create_bulk_update(Order, "status"), create_bulk_insert(OrderEvent))


async def change_order_status(
    session: AsyncSession,
    *,
    actor: Actor,
    order: Order,
    transition: Transition[OrderStatus],
    reason: str | None = None,
) -> None:
    """`order` must be locked."""
    status = transition.get_next_status(order.status)
    order_row = {"id": order.id, "status": status}
    event_row = {"order_id": order.id, "status": status, "reason": reason, "created_by": actor.id}
    await session.execute(
        WRITE_STATUS, encode_rows(Order, [order_row]) | encode_rows(OrderEvent, [event_row])
    )
    set_committed_value(order, "status", status)

    notification_type, title, default_body = NOTIFICATIONS_BY_ACTION[transition.action]
    content = NotificationContent(
        site_id=order.site_id,
        type=notification_type,
        target_type=TargetType.ORDER,
        target_id=order.id,
        title=title.format(number=order.number),
        body=reason or default_body,
    )
    await notify_users(session, content=content, user_ids=[order.created_by])
    publish_order_change(session, order=order)


def publish_order_change(session: AsyncSession, *, order: Order) -> None:
    publish_event(session, OrderChangedEvent(site_id=order.site_id, order_id=order.id))

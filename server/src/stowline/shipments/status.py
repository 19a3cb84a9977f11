"""Locks a shipment and changes its status, with its notification and live event."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import any_, bindparam, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from stowline.auth.actor import Actor
from stowline.bulk_rows import get_table
from stowline.errors import NotFoundError
from stowline.live.events import ShipmentChangedEvent
from stowline.live.publish import publish_event
from stowline.notifications.models import NotificationType, TargetType
from stowline.notifications.service import NotificationContent, notify_site_users
from stowline.orders.models import Order
from stowline.shipments import schemas, transitions
from stowline.shipments.models import Shipment, ShipmentStatus
from stowline.shipments.queries import get_shipment_detail
from stowline.state_machine import Transition

RECEIPT_UNDONE = (NotificationType.SHIPMENT_ARRIVED, "Shipment {number} is open again")

# The type and the title.
NOTIFICATIONS_BY_ACTION = {
    transitions.ARRIVE.action: (NotificationType.SHIPMENT_ARRIVED, "Shipment {number} has arrived"),
    transitions.RECEIVE_PART.action: (
        NotificationType.SHIPMENT_RECEIVED,
        "Shipment {number} was partly received",
    ),
    transitions.RECEIVE_ALL.action: (
        NotificationType.SHIPMENT_RECEIVED,
        "Shipment {number} was received",
    ),
    transitions.REVERSE_PART.action: RECEIPT_UNDONE,
    transitions.REVERSE_ALL.action: RECEIPT_UNDONE,
}

LOCK_ORDER = (
    select(Order)
    .join(Shipment)
    .where(Shipment.id == bindparam("shipment_id"), Shipment.site_id == any_(bindparam("site_ids")))
    .with_for_update(of=Order, key_share=True)
    .execution_options(populate_existing=True)
)

UPDATE_STATUS = (
    update(get_table(Shipment))
    .where(Shipment.id == bindparam("shipment_id"))
    .values(
        status=bindparam("next_status"),
        arrived_at=func.coalesce(Shipment.arrived_at, bindparam("occurred_at")),
    )
)


async def lock_shipment(
    session: AsyncSession, *, shipment_id: UUID, site_ids: Sequence[UUID]
) -> tuple[Order, schemas.Shipment]:
    """An order's row lock guards its shipments too, because they share its allocations."""
    order = await session.scalar(LOCK_ORDER, {"shipment_id": shipment_id, "site_ids": site_ids})
    if order is None:
        raise NotFoundError("shipment", shipment_id)
    return order, await get_shipment_detail(session, shipment_id=shipment_id, site_ids=site_ids)


def publish_shipment_change(session: AsyncSession, *, shipment: schemas.Shipment) -> None:
    publish_event(session, ShipmentChangedEvent(site_id=shipment.site_id, shipment_id=shipment.id))


async def notify_shipment_users(
    session: AsyncSession,
    *,
    actor: Actor,
    shipment: schemas.Shipment,
    notification_type: NotificationType,
    title: str,
) -> None:
    content = NotificationContent(
        site_id=shipment.site_id,
        type=notification_type,
        target_type=TargetType.SHIPMENT,
        target_id=shipment.id,
        title=title,
        body=f"From {shipment.supplier_name}, by {shipment.carrier}.",
    )
    await notify_site_users(session, content=content, excluded_user_id=actor.id)


async def change_shipment_status(
    session: AsyncSession,
    *,
    actor: Actor,
    shipment: schemas.Shipment,
    transition: Transition[ShipmentStatus],
    occurred_at: datetime,
) -> None:
    """`shipment` must be locked. The first change sets its time of arrival to `occurred_at`."""
    next_status = transition.get_next_status(shipment.status)
    publish_shipment_change(session, shipment=shipment)
    if next_status == shipment.status:
        return
    await session.execute(
        UPDATE_STATUS,
        {"shipment_id": shipment.id, "next_status": next_status, "occurred_at": occurred_at},
    )
    notification_type, title = NOTIFICATIONS_BY_ACTION[transition.action]
    await notify_shipment_users(
        session,
        actor=actor,
        shipment=shipment,
        notification_type=notification_type,
        title=title.format(number=shipment.number),
    )

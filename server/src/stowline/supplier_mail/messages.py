"""Writes the mail that tells each supplier of its own lines in an order. It is plain text."""

from collections.abc import Sequence
from decimal import Decimal
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from stowline.auth.actor import Actor
from stowline.catalog.models import Supplier
from stowline.orders.schemas import Order, OrderLine
from stowline.organizations.models import Organization
from stowline.supplier_mail.models import SupplierMessage, SupplierMessageKind


def describe_line(line: OrderLine, *, currency: str) -> str:
    sku = f" (your SKU {line.supplier_sku})" if line.supplier_sku else ""
    return (
        f"{line.quantity} x {line.manufacturer} {line.part_number}{sku}\n"
        f"    {line.name}\n"
        f"    {line.unit_price:f} {currency} each, {line.amount:f} {currency}"
    )


def create_body(
    order: Order, *, kind: SupplierMessageKind, supplier_id: UUID, buyer_name: str
) -> str:
    lines = [line for line in order.lines if line.supplier_id == supplier_id]
    subtotal = sum((line.amount for line in lines), Decimal(0))
    opening = {
        SupplierMessageKind.ORDER: f"{buyer_name} orders the following. "
        "Please quote both numbers on the packing slip and the invoice.",
        SupplierMessageKind.CANCELLATION: f"{buyer_name} has cancelled this order. "
        "Please do not ship it.",
    }[kind]
    paragraphs = [
        opening,
        f"Order: {order.number}\nBlanket PO: {order.po_number}",
        f"Ship to:\n{order.ship_to_address}",
        *(describe_line(line, currency=order.currency) for line in lines),
        f"Subtotal, before tax and freight: {subtotal:f} {order.currency}",
    ]
    return "\n\n".join(paragraphs) + "\n"


async def queue_messages(
    session: AsyncSession,
    *,
    actor: Actor,
    order: Order,
    kind: SupplierMessageKind,
    supplier_ids: Sequence[UUID],
) -> None:
    organization = await session.get_one(Organization, actor.organization_id)
    prefix = "Cancelled: " if kind is SupplierMessageKind.CANCELLATION else ""
    session.add_all(
        SupplierMessage(
            order_id=order.id,
            supplier_id=supplier_id,
            kind=kind,
            reply_to=actor.email,
            subject=f"{prefix}Order {order.number} from {organization.name}",
            body=create_body(
                order, kind=kind, supplier_id=supplier_id, buyer_name=organization.name
            ),
        )
        for supplier_id in supplier_ids
    )


async def queue_order_messages(session: AsyncSession, *, actor: Actor, order: Order) -> None:
    supplier_ids = await session.scalars(
        select(Supplier.id).where(
            Supplier.id.in_({line.supplier_id for line in order.lines}),
            Supplier.order_email.is_not(None),
        )
    )
    await queue_messages(
        session,
        actor=actor,
        order=order,
        kind=SupplierMessageKind.ORDER,
        supplier_ids=supplier_ids.all(),
    )


async def queue_cancellation_messages(session: AsyncSession, *, actor: Actor, order: Order) -> None:
    """Withdraw the order's unsent messages, and tell the suppliers that already have theirs."""
    is_of_order = SupplierMessage.order_id == order.id
    await session.execute(
        delete(SupplierMessage).where(is_of_order, SupplierMessage.sent_at.is_(None))
    )
    supplier_ids = await session.scalars(select(SupplierMessage.supplier_id).where(is_of_order))
    await queue_messages(
        session,
        actor=actor,
        order=order,
        kind=SupplierMessageKind.CANCELLATION,
        supplier_ids=supplier_ids.all(),
    )


async def list_order_messages(session: AsyncSession, *, order_id: UUID) -> list[SupplierMessage]:
    statement = select(SupplierMessage).where(SupplierMessage.order_id == order_id)
    return list(await session.scalars(statement.order_by(SupplierMessage.created_at)))

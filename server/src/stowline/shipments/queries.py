"""Reads shipments, each with all that a device needs to receive it offline."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, any_, bindparam, exists, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from stowline.catalog.models import Product, Supplier
from stowline.errors import NotFoundError
from stowline.json_queries import aggregate_as_json
from stowline.orders.models import Order, OrderAllocation, OrderLine
from stowline.orders.queries import LINE_ALLOCATIONS
from stowline.pagination import Page, PageRequest, create_page, select_page
from stowline.shipments import schemas
from stowline.shipments.models import Receipt, ReceiptLine, Shipment, ShipmentLine, ShipmentStatus
from stowline.users.models import User

SHIPMENT_LINES = (
    select(
        ShipmentLine.__table__,
        OrderLine.product_id,
        OrderLine.name,
        OrderLine.part_number,
        OrderLine.manufacturer,
        OrderLine.supplier_sku,
        Product.gtin,
        Product.pack_quantity,
        aggregate_as_json(LINE_ALLOCATIONS.add_columns(OrderAllocation.id)).label("allocations"),
    )
    .join(OrderLine, OrderLine.id == ShipmentLine.order_line_id)
    .join(Product, Product.id == OrderLine.product_id)
    .where(ShipmentLine.shipment_id == Shipment.id)
    .order_by(OrderLine.position)
    .correlate(Shipment)
)

RECEIPT_LINES = (
    select(ReceiptLine.__table__).where(ReceiptLine.receipt_id == Receipt.id).correlate(Receipt)
)

Reverser = aliased(User)

SHIPMENT_RECEIPTS = (
    select(
        Receipt.__table__,
        User.display_name.label("created_by_name"),
        Reverser.display_name.label("reversed_by_name"),
        aggregate_as_json(RECEIPT_LINES).label("lines"),
    )
    .join(User, User.id == Receipt.created_by)
    .outerjoin(Reverser, Reverser.id == Receipt.reversed_by)
    .where(Receipt.shipment_id == Shipment.id)
    .order_by(Receipt.received_at.desc(), Receipt.created_at.desc())
    .correlate(Shipment)
)

SELECT_SHIPMENTS = (
    select(
        Shipment.__table__,
        Order.number.label("order_number"),
        Supplier.name.label("supplier_name"),
        aggregate_as_json(SHIPMENT_LINES).label("lines"),
        aggregate_as_json(SHIPMENT_RECEIPTS).label("receipts"),
    )
    .join(Order, Order.id == Shipment.order_id)
    .join(Supplier, Supplier.id == Shipment.supplier_id)
)

SELECT_DETAIL = SELECT_SHIPMENTS.where(
    Shipment.id == bindparam("shipment_id"), Shipment.site_id == any_(bindparam("site_ids"))
)

IDENTIFIERS = [
    func.upper(func.replace(column, " ", ""))
    for column in (Shipment.number, Shipment.tracking_number, Shipment.sscc, Order.number)
]


async def get_shipment_detail(
    session: AsyncSession, *, shipment_id: UUID, site_ids: Sequence[UUID]
) -> schemas.Shipment:
    """Raise `NotFoundError` unless the shipment belongs to one of `site_ids`."""
    parameters = {"shipment_id": shipment_id, "site_ids": list(site_ids)}
    row = (await session.execute(SELECT_DETAIL, parameters)).mappings().one_or_none()
    if row is None:
        raise NotFoundError("shipment", shipment_id)
    return schemas.Shipment.model_validate(dict(row))


def normalize_identifier(text: str) -> str:
    return text.replace(" ", "").upper()


def matches_search(search: str) -> ColumnElement[bool]:
    has_matching_line = exists().where(
        ShipmentLine.shipment_id == Shipment.id,
        ShipmentLine.order_line_id == OrderLine.id,
        OrderLine.name.icontains(search, autoescape=True)
        | OrderLine.part_number.icontains(search, autoescape=True),
    )
    return or_(
        *(column.contains(normalize_identifier(search), autoescape=True) for column in IDENTIFIERS),
        Supplier.name.icontains(search, autoescape=True),
        has_matching_line,
    )


def matches_identifiers(identifiers: Sequence[str]) -> ColumnElement[bool]:
    candidates = [normalize_identifier(identifier) for identifier in identifiers]
    return or_(*(column.in_(candidates) for column in IDENTIFIERS))


async def list_shipments(
    session: AsyncSession,
    *,
    site_ids: Sequence[UUID],
    page: PageRequest,
    statuses: Sequence[ShipmentStatus] = (),
    search: str = "",
    identifiers: Sequence[str] = (),
) -> Page[schemas.Shipment]:
    """An empty `statuses`, `search` or `identifiers` matches every shipment."""
    statement = SELECT_SHIPMENTS.where(Shipment.site_id.in_(site_ids))
    if statuses:
        statement = statement.where(Shipment.status.in_(statuses))
    if search:
        statement = statement.where(matches_search(search))
    if identifiers:
        statement = statement.where(matches_identifiers(identifiers))
    statement = select_page(
        statement, created_at=Shipment.created_at, identifier=Shipment.id, page=page
    )
    rows = (await session.execute(statement)).mappings()
    return create_page([schemas.Shipment.model_validate(dict(row)) for row in rows], page=page)

"""Reads shipments, each with all that a device needs to receive it offline."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, Text, any_, bindparam, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from stowline.catalog.models import Product, Supplier
from stowline.errors import NotFoundError
from stowline.json_queries import aggregate_as_json, select_json_text
from stowline.orders.models import Order, OrderLine
from stowline.orders.queries import LINE_ALLOCATIONS
from stowline.pagination import Page, PageItem, PageRequest, create_page, select_page
from stowline.row_models import fetch_models
from stowline.search_text import contains_search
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
        aggregate_as_json(schemas.ShipmentAllocation, LINE_ALLOCATIONS).label("allocations"),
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
        aggregate_as_json(schemas.ReceiptLine, RECEIPT_LINES).label("lines"),
    )
    .join(User, User.id == Receipt.created_by)
    .outerjoin(Reverser, Reverser.id == Receipt.reversed_by)
    .where(Receipt.shipment_id == Shipment.id)
    .order_by(Receipt.received_at.desc(), Receipt.created_at.desc())
    .correlate(Shipment)
)

SHIPMENTS = (
    select(
        Shipment.__table__,
        Order.number.label("order_number"),
        Supplier.name.label("supplier_name"),
        aggregate_as_json(schemas.ShipmentLine, SHIPMENT_LINES).label("lines"),
        aggregate_as_json(schemas.Receipt, SHIPMENT_RECEIPTS).label("receipts"),
    )
    .join(Order, Order.id == Shipment.order_id)
    .join(Supplier, Supplier.id == Shipment.supplier_id)
)

SELECT_DETAIL_JSON = select_json_text(
    schemas.Shipment,
    SHIPMENTS.where(
        Shipment.id == bindparam("shipment_id"), Shipment.site_id == any_(bindparam("site_ids"))
    ),
)

LISTED_SHIPMENTS = SHIPMENTS.where(Shipment.id == any_(bindparam("shipment_ids"))).order_by(
    Shipment.created_at.desc(), Shipment.id.desc()
)
PAGE = select(
    aggregate_as_json(schemas.Shipment, LISTED_SHIPMENTS).label("items"),
    bindparam("next_cursor", type_=Text).label("next_cursor"),
)
SELECT_PAGE_JSON = select_json_text(Page[schemas.Shipment], PAGE)


async def get_shipment_detail(
    session: AsyncSession, *, shipment_id: UUID, site_ids: Sequence[UUID]
) -> schemas.Shipment:
    """Raise `NotFoundError` unless the shipment belongs to one of `site_ids`."""
    parameters = {"shipment_id": shipment_id, "site_ids": list(site_ids)}
    shipment_json = await session.scalar(SELECT_DETAIL_JSON, parameters)
    if shipment_json is None:
        raise NotFoundError("shipment", shipment_id)
    return schemas.Shipment.model_validate_json(shipment_json)


def normalize_identifier(text: str) -> str:
    return text.replace(" ", "").upper()


def matches_search(search: str) -> ColumnElement[bool]:
    identifiers = func.array_to_string(Shipment.identifiers, "\n", type_=Text)
    supplier_ids = select(Supplier.id).where(Supplier.name.icontains(search, autoescape=True))
    return or_(
        identifiers.contains(normalize_identifier(search), autoescape=True),
        Shipment.supplier_id.in_(supplier_ids),
        contains_search(Shipment.search_text, search),
    )


async def build_shipment_page(
    session: AsyncSession,
    *,
    site_ids: Sequence[UUID],
    page: PageRequest,
    statuses: Sequence[ShipmentStatus] = (),
    search: str = "",
    identifiers: Sequence[str] = (),
) -> str:
    """Return a `Page[Shipment]` as JSON. An empty filter matches every shipment."""
    # The filters vary, so they are kept apart from the large statement, which is planned once.
    statement = select(Shipment.id, Shipment.created_at).where(Shipment.site_id.in_(site_ids))
    if statuses:
        statement = statement.where(Shipment.status.in_(statuses))
    if search:
        statement = statement.where(matches_search(search))
    if identifiers:
        candidates = [normalize_identifier(identifier) for identifier in identifiers]
        statement = statement.where(Shipment.identifiers.overlap(candidates))
    statement = select_page(
        statement, created_at=Shipment.created_at, identifier=Shipment.id, page=page
    )
    matches = create_page(await fetch_models(session, PageItem, statement), page=page)
    parameters = {
        "shipment_ids": [item.id for item in matches.items],
        "next_cursor": matches.next_cursor,
    }
    return (await session.execute(SELECT_PAGE_JSON, parameters)).scalar_one()

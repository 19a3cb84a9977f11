"""Reads orders."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, any_, bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute, aliased

from stowline.catalog.models import StorageUnit, Supplier
from stowline.json_queries import aggregate_as_json
from stowline.orders import schemas
from stowline.orders.models import Order, OrderAllocation, OrderEvent, OrderLine, OrderStatus
from stowline.pagination import Page, PageRequest, create_page, select_page
from stowline.row_models import fetch_models, require_model
from stowline.search_text import contains_search
from stowline.shipments.models import Shipment, ShipmentLine
from stowline.users.models import User


def sum_shipment_lines(column: InstrumentedAttribute[int]) -> ColumnElement[int]:
    total = select(func.coalesce(func.sum(column), 0))
    return total.where(ShipmentLine.order_line_id == OrderLine.id).scalar_subquery()


FIRST_LINE_NAME = (
    select(OrderLine.name).where(OrderLine.order_id == Order.id, OrderLine.position == 0)
).scalar_subquery()

SELECT_SUMMARIES = select(
    # No response includes search_text, which grows with the order's lines.
    *(column for column in Order.__table__.columns if column.name != "search_text"),
    Order.failure["code"].as_string().label("fail_reason"),
    FIRST_LINE_NAME.label("first_line_name"),
    User.display_name.label("created_by_name"),
).join(User, User.id == Order.created_by)

LINE_ALLOCATIONS = (
    select(
        OrderAllocation.__table__,
        StorageUnit.building,
        StorageUnit.module,
        StorageUnit.unit_code,
    )
    .join(StorageUnit)
    .where(OrderAllocation.order_line_id == OrderLine.id)
    .order_by(OrderAllocation.position)
    .correlate(OrderLine)
)

ORDER_LINES = (
    select(
        OrderLine.__table__,
        Supplier.name.label("supplier_name"),
        sum_shipment_lines(ShipmentLine.expected_qty).label("shipped_quantity"),
        sum_shipment_lines(ShipmentLine.received_qty).label("received_quantity"),
        aggregate_as_json(schemas.OrderAllocation, LINE_ALLOCATIONS).label("allocations"),
    )
    .join(Supplier)
    .where(OrderLine.order_id == Order.id)
    .order_by(OrderLine.position)
    .correlate(Order)
)

EventAuthor = aliased(User)

ORDER_EVENTS = (
    select(
        OrderEvent.__table__,
        EventAuthor.display_name.label("created_by_name"),
    )
    .join(EventAuthor, EventAuthor.id == OrderEvent.created_by)
    .where(OrderEvent.order_id == Order.id)
    .order_by(OrderEvent.created_at)
    .correlate(Order)
)

ORDER_SHIPMENTS = (
    select(Shipment.__table__, Supplier.name.label("supplier_name"))
    .join(Supplier)
    .where(Shipment.order_id == Order.id)
    .order_by(Shipment.created_at)
    .correlate(Order)
)

SELECT_DETAIL = SELECT_SUMMARIES.add_columns(
    aggregate_as_json(schemas.OrderLine, ORDER_LINES).label("lines"),
    aggregate_as_json(schemas.OrderEvent, ORDER_EVENTS).label("events"),
    aggregate_as_json(schemas.OrderShipment, ORDER_SHIPMENTS).label("shipments"),
).where(Order.id == bindparam("order_id"), Order.site_id == any_(bindparam("site_ids")))


async def get_order_detail(
    session: AsyncSession, *, order_id: UUID, site_ids: Sequence[UUID]
) -> schemas.Order:
    """Raise `NotFoundError` unless the order belongs to one of `site_ids`."""
    parameters = {"order_id": order_id, "site_ids": list(site_ids)}
    orders = await fetch_models(session, schemas.Order, SELECT_DETAIL, parameters)
    return require_model(orders, "order", order_id)


async def list_orders(
    session: AsyncSession,
    *,
    site_ids: Sequence[UUID],
    statuses: Sequence[OrderStatus],
    search: str,
    page: PageRequest,
) -> Page[schemas.OrderSummary]:
    """An empty `statuses` or `search` matches every order."""
    statement = SELECT_SUMMARIES.where(Order.site_id.in_(site_ids))
    if statuses:
        statement = statement.where(Order.status.in_(statuses))
    if search:
        statement = statement.where(contains_search(Order.search_text, search))
    statement = select_page(statement, created_at=Order.created_at, identifier=Order.id, page=page)
    orders = await fetch_models(session, schemas.OrderSummary, statement)
    return create_page(orders, page=page)

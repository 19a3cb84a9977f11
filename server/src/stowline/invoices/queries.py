"""Reads invoices, and compares their lines with what was ordered and received."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, Text, cast, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from stowline.catalog.models import Supplier
from stowline.errors import NotFoundError
from stowline.invoices import schemas
from stowline.invoices.models import Invoice, InvoiceCharge, InvoiceLine, InvoiceStatus
from stowline.json_queries import aggregate_as_json
from stowline.orders.models import Order, OrderLine
from stowline.orders.queries import sum_shipment_lines
from stowline.pagination import Page, PageRequest, create_page, select_page
from stowline.shipments.models import ShipmentLine
from stowline.sites.models import Site

BilledLine = aliased(InvoiceLine)

RECEIVED_QUANTITY = sum_shipment_lines(ShipmentLine.received_qty)
BILLED_QUANTITY = (
    select(func.sum(BilledLine.quantity)).where(BilledLine.order_line_id == OrderLine.id)
).scalar_subquery()
QUANTITY_DIFFERENCE = BILLED_QUANTITY - RECEIVED_QUANTITY
PRICE_DIFFERENCE = InvoiceLine.unit_price - OrderLine.unit_price
# Billing less than was received is no fault: a later invoice may bill the rest.
IS_FLAGGED = (PRICE_DIFFERENCE != 0) | (QUANTITY_DIFFERENCE > 0)

FLAGGED_LINE_COUNT = (
    select(func.count())
    .select_from(InvoiceLine)
    .join(OrderLine)
    .where(InvoiceLine.invoice_id == Invoice.id, IS_FLAGGED)
).scalar_subquery()

SELECT_SUMMARIES = (
    select(
        Invoice.__table__,
        FLAGGED_LINE_COUNT.label("flagged_line_count"),
        Site.name.label("site_name"),
        Supplier.name.label("supplier_name"),
        Order.number.label("order_number"),
    )
    .join(Site, Site.id == Invoice.site_id)
    .join(Supplier, Supplier.id == Invoice.supplier_id)
    .outerjoin(Order, Order.id == Invoice.order_id)
)

LINE_COMPARISON = (
    select(
        OrderLine.part_number,
        OrderLine.quantity.label("ordered_quantity"),
        RECEIVED_QUANTITY.label("received_quantity"),
        BILLED_QUANTITY.label("billed_quantity"),
        QUANTITY_DIFFERENCE.label("quantity_difference"),
        cast(OrderLine.unit_price, Text).label("ordered_unit_price"),
        cast(PRICE_DIFFERENCE, Text).label("price_difference"),
        IS_FLAGGED.label("is_flagged"),
    )
    .where(OrderLine.id == InvoiceLine.order_line_id)
    .correlate(InvoiceLine)
).subquery()

INVOICE_LINES = (
    select(
        InvoiceLine.id,
        InvoiceLine.order_line_id,
        InvoiceLine.description,
        InvoiceLine.quantity,
        cast(InvoiceLine.unit_price, Text).label("unit_price"),
        cast(InvoiceLine.amount, Text).label("amount"),
        select(func.to_json(LINE_COMPARISON.table_valued())).label("comparison"),
    )
    .where(InvoiceLine.invoice_id == Invoice.id)
    .order_by(InvoiceLine.position)
    .correlate(Invoice)
)

INVOICE_CHARGES = (
    select(InvoiceCharge.id, InvoiceCharge.label, cast(InvoiceCharge.amount, Text).label("amount"))
    .where(InvoiceCharge.invoice_id == Invoice.id)
    .order_by(InvoiceCharge.position)
    .correlate(Invoice)
)

SELECT_DETAILS = SELECT_SUMMARIES.add_columns(
    aggregate_as_json(INVOICE_LINES).label("lines"),
    aggregate_as_json(INVOICE_CHARGES).label("charges"),
)


async def get_invoice_detail(
    session: AsyncSession, *, invoice_id: UUID, site_ids: Sequence[UUID]
) -> schemas.Invoice:
    """Raise `NotFoundError` unless the invoice belongs to one of `site_ids`."""
    statement = SELECT_DETAILS.where(Invoice.id == invoice_id, Invoice.site_id.in_(site_ids))
    row = (await session.execute(statement)).mappings().one_or_none()
    if row is None:
        raise NotFoundError("invoice", invoice_id)
    return schemas.Invoice.model_validate(dict(row))


def matches_search(search: str) -> ColumnElement[bool]:
    columns = [Invoice.number, Supplier.name, Order.number]
    return or_(*(column.icontains(search, autoescape=True) for column in columns))


async def list_invoices(
    session: AsyncSession,
    *,
    site_ids: Sequence[UUID],
    statuses: Sequence[InvoiceStatus],
    search: str,
    page: PageRequest,
) -> Page[schemas.InvoiceSummary]:
    """An empty `statuses` or `search` matches every invoice."""
    statement = SELECT_SUMMARIES.where(Invoice.site_id.in_(site_ids))
    if statuses:
        statement = statement.where(Invoice.status.in_(statuses))
    if search:
        statement = statement.where(matches_search(search))
    statement = select_page(
        statement, created_at=Invoice.created_at, identifier=Invoice.id, page=page
    )
    rows = (await session.execute(statement)).mappings()
    items = [schemas.InvoiceSummary.model_validate(dict(row)) for row in rows]
    return create_page(items, page=page)

"""Reads invoices, and compares their lines with what was ordered and received."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, any_, bindparam, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from stowline.catalog.models import Supplier
from stowline.invoices import schemas
from stowline.invoices.models import Invoice, InvoiceCharge, InvoiceLine, InvoiceStatus
from stowline.json_queries import aggregate_as_json, convert_to_json
from stowline.orders.models import Order, OrderLine
from stowline.orders.queries import sum_shipment_lines
from stowline.pagination import Page, PageRequest, create_page, select_page
from stowline.row_models import fetch_models, require_model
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
        OrderLine.unit_price.label("ordered_unit_price"),
        PRICE_DIFFERENCE.label("price_difference"),
        IS_FLAGGED.label("is_flagged"),
    )
    .where(OrderLine.id == InvoiceLine.order_line_id)
    .correlate(InvoiceLine)
)

INVOICE_LINES = (
    select(
        InvoiceLine.id,
        InvoiceLine.order_line_id,
        InvoiceLine.description,
        InvoiceLine.quantity,
        InvoiceLine.unit_price,
        InvoiceLine.amount,
        convert_to_json(schemas.InvoiceLineComparison, LINE_COMPARISON).label("comparison"),
    )
    .where(InvoiceLine.invoice_id == Invoice.id)
    .order_by(InvoiceLine.position)
    .correlate(Invoice)
)

INVOICE_CHARGES = (
    select(InvoiceCharge.id, InvoiceCharge.label, InvoiceCharge.amount)
    .where(InvoiceCharge.invoice_id == Invoice.id)
    .order_by(InvoiceCharge.position)
    .correlate(Invoice)
)

SELECT_DETAIL = SELECT_SUMMARIES.add_columns(
    aggregate_as_json(schemas.InvoiceLine, INVOICE_LINES).label("lines"),
    aggregate_as_json(schemas.InvoiceCharge, INVOICE_CHARGES).label("charges"),
).where(Invoice.id == bindparam("invoice_id"), Invoice.site_id == any_(bindparam("site_ids")))


async def get_invoice_detail(
    session: AsyncSession, *, invoice_id: UUID, site_ids: Sequence[UUID]
) -> schemas.Invoice:
    """Raise `NotFoundError` unless the invoice belongs to one of `site_ids`."""
    parameters = {"invoice_id": invoice_id, "site_ids": list(site_ids)}
    invoices = await fetch_models(session, schemas.Invoice, SELECT_DETAIL, parameters)
    return require_model(invoices, "invoice", invoice_id)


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
    invoices = await fetch_models(session, schemas.InvoiceSummary, statement)
    return create_page(invoices, page=page)

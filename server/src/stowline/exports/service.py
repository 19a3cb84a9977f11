"""CSV files of orders and receipts for the organization's ERP."""

from collections.abc import AsyncIterator, Sequence
from datetime import date
from enum import StrEnum
from typing import Any
from uuid import UUID

from fastapi.responses import StreamingResponse
from sqlalchemy import ColumnElement, Date, Select, cast, func, select
from sqlalchemy.orm import InstrumentedAttribute

from stowline.catalog.models import Supplier
from stowline.database import SessionFactory
from stowline.orders.models import Order, OrderLine, OrderStatus
from stowline.shipments.models import Receipt, ReceiptLine, Shipment, ShipmentLine
from stowline.sites.models import Site
from stowline.spreadsheet_output import BYTE_ORDER_MARK, format_csv_rows
from stowline.users.models import User

BATCH_SIZE = 500


class ExportKind(StrEnum):
    ORDERS = "orders"
    RECEIPTS = "receipts"


class CsvResponse(StreamingResponse):
    media_type = "text/csv"


PRODUCT_COLUMNS = [
    Supplier.name.label("supplier"),
    OrderLine.supplier_sku,
    OrderLine.manufacturer,
    OrderLine.part_number,
    OrderLine.name,
]

SELECT_ORDER_LINES = (
    select(
        Site.code.label("site_code"),
        Order.number.label("order_number"),
        Order.status,
        Order.po_number,
        Order.created_at,
        User.email.label("created_by"),
        (OrderLine.position + 1).label("line_number"),
        *PRODUCT_COLUMNS,
        OrderLine.quantity,
        OrderLine.unit_price,
        OrderLine.amount,
        Order.currency,
        Order.tax.label("order_tax"),
        Order.freight.label("order_freight"),
        Order.total.label("order_total"),
    )
    .join_from(OrderLine, Order)
    .join(Site, Site.id == Order.site_id)
    .join(Supplier, Supplier.id == OrderLine.supplier_id)
    .join(User, User.id == Order.created_by)
    .where(Order.status != OrderStatus.FAILED)
    .order_by(Order.created_at, Order.id, OrderLine.position)
)

SELECT_RECEIPT_LINES = (
    select(
        Site.code.label("site_code"),
        Receipt.id.label("receipt_id"),
        Receipt.received_at,
        User.email.label("received_by"),
        Receipt.reversed_at,
        Order.number.label("order_number"),
        Order.po_number,
        Shipment.number.label("shipment_number"),
        Shipment.tracking_number,
        (OrderLine.position + 1).label("line_number"),
        *PRODUCT_COLUMNS,
        ReceiptLine.quantity,
        ReceiptLine.damaged_quantity,
        ReceiptLine.is_closed_short,
        ReceiptLine.note,
    )
    .join_from(ReceiptLine, Receipt)
    .join(Shipment, Shipment.id == Receipt.shipment_id)
    .join(ShipmentLine, ShipmentLine.id == ReceiptLine.shipment_line_id)
    .join(OrderLine, OrderLine.id == ShipmentLine.order_line_id)
    .join(Order, Order.id == Shipment.order_id)
    .join(Site, Site.id == Order.site_id)
    .join(Supplier, Supplier.id == OrderLine.supplier_id)
    .join(User, User.id == Receipt.created_by)
    .order_by(Receipt.created_at, Receipt.id, OrderLine.position)
)


def select_export_rows(
    kind: ExportKind, *, first_day: date | None, last_day: date | None
) -> Select[*tuple[Any, ...]]:
    def is_in_period(timestamp: InstrumentedAttribute[Any]) -> ColumnElement[bool]:
        day = cast(func.timezone("UTC", timestamp), Date)
        return day.between(first_day or date.min, last_day or date.max)

    if kind is ExportKind.ORDERS:
        return SELECT_ORDER_LINES.where(is_in_period(Order.created_at))
    # By the day it reached the server, so that a daily export misses no receipt made offline.
    return SELECT_RECEIPT_LINES.where(
        is_in_period(Receipt.created_at) | is_in_period(Receipt.reversed_at)
    )


async def stream_csv(
    session_factory: SessionFactory, statement: Select[*tuple[Any, ...]]
) -> AsyncIterator[str]:
    # The request's own session is closed before the response starts.
    async with session_factory() as session:
        result = await session.stream(statement)
        yield BYTE_ORDER_MARK + format_csv_rows([result.keys()])
        async for rows in result.partitions(BATCH_SIZE):
            yield format_csv_rows(rows)


def create_export_response(
    session_factory: SessionFactory,
    *,
    kind: ExportKind,
    site_ids: Sequence[UUID],
    first_day: date | None,
    last_day: date | None,
) -> CsvResponse:
    """`first_day` and `last_day` are inclusive, in UTC."""
    statement = select_export_rows(kind, first_day=first_day, last_day=last_day)
    return CsvResponse(
        stream_csv(session_factory, statement.where(Site.id.in_(site_ids))),
        headers={"Content-Disposition": f'attachment; filename="{kind}.csv"'},
    )

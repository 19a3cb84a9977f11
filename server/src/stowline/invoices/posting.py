"""Validates and stores a supplier's invoice with its PDF."""

from decimal import Decimal
from pathlib import Path
from uuid import UUID, uuid4

from fastapi import UploadFile
from sqlalchemy import bindparam, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from stowline.auth.actor import Actor
from stowline.bulk_rows import Row, combine_writes, create_bulk_insert, encode_rows
from stowline.catalog.suppliers import get_supplier
from stowline.errors import ConflictError, InvalidInputError, NotFoundError
from stowline.invoices.models import Invoice, InvoiceCharge, InvoiceLine, InvoiceStatus
from stowline.invoices.schemas import InvoiceInput
from stowline.invoices.service import announce_invoice
from stowline.media import storage
from stowline.money import calculate_line_amount, round_money
from stowline.notifications.models import NotificationType
from stowline.orders.models import Order, OrderLine
from stowline.sites.service import get_organization_site

PDF_SIGNATURE = b"%PDF-"

SELECT_BILLABLE_LINE_IDS = select(OrderLine.id).where(
    OrderLine.order_id == bindparam("order_id"), OrderLine.supplier_id == bindparam("supplier_id")
)
INSERT_INVOICE = insert(Invoice).on_conflict_do_nothing().returning(Invoice)
INSERT_LINES_AND_CHARGES = combine_writes(
    create_bulk_insert(InvoiceLine), create_bulk_insert(InvoiceCharge)
)


async def read_pdf(file: UploadFile) -> bytes:
    content = await storage.read_upload(file)
    if not content.startswith(PDF_SIGNATURE):
        raise InvalidInputError(
            "unsupported_file_type", f"file must be a PDF, got signature {content[:8]!r}"
        )
    return content


async def get_site_order(session: AsyncSession, *, site_id: UUID, order_id: UUID) -> Order:
    order = await session.get(Order, order_id)
    if order is None or order.site_id != site_id:
        raise NotFoundError("order", order_id)
    return order


async def require_order_lines(session: AsyncSession, *, invoice: InvoiceInput) -> None:
    parameters = {"order_id": invoice.order_id, "supplier_id": invoice.supplier_id}
    billable_line_ids = set(await session.scalars(SELECT_BILLABLE_LINE_IDS, parameters))
    for line in invoice.lines:
        if line.order_line_id is not None and line.order_line_id not in billable_line_ids:
            raise InvalidInputError(
                "order_line_not_billable",
                f"orderLineId {line.order_line_id} is not a line of orderId {invoice.order_id} "
                f"from supplierId {invoice.supplier_id}",
            )


def list_line_rows(invoice: InvoiceInput, *, invoice_id: UUID, currency: str) -> list[Row]:
    return [
        {
            **vars(line),
            "invoice_id": invoice_id,
            "position": position,
            "amount": calculate_line_amount(
                quantity=line.quantity, unit_price=line.unit_price, currency=currency
            ),
        }
        for position, line in enumerate(invoice.lines)
    ]


def list_charge_rows(invoice: InvoiceInput, *, invoice_id: UUID, currency: str) -> list[Row]:
    return [
        {
            "invoice_id": invoice_id,
            "position": position,
            "label": charge.label,
            "amount": round_money(charge.amount, currency),
        }
        for position, charge in enumerate(invoice.charges)
    ]


async def insert_invoice(
    session: AsyncSession, *, actor: Actor, invoice: InvoiceInput, currency: str
) -> Invoice:
    invoice_id = uuid4()
    lines = list_line_rows(invoice, invoice_id=invoice_id, currency=currency)
    charges = list_charge_rows(invoice, invoice_id=invoice_id, currency=currency)
    subtotal = sum((line["amount"] for line in lines), Decimal(0))
    invoice_row = {
        **invoice.model_dump(by_alias=False, exclude={"lines", "charges"}),
        "id": invoice_id,
        "status": InvoiceStatus.OPEN,
        "currency": currency,
        "subtotal": subtotal,
        "total": subtotal + sum(charge["amount"] for charge in charges),
        "pdf_key": f"{storage.generate_key()}.pdf",
        "created_by": actor.id,
    }
    new_invoice: Invoice | None = await session.scalar(INSERT_INVOICE, invoice_row)
    if new_invoice is None:
        raise ConflictError(
            "invoice_number_in_use",
            f"number {invoice.number} is already posted for supplierId {invoice.supplier_id}",
        )
    await session.execute(
        INSERT_LINES_AND_CHARGES,
        encode_rows(InvoiceLine, lines) | encode_rows(InvoiceCharge, charges),
    )
    return new_invoice


async def post_invoice(
    session: AsyncSession,
    *,
    actor: Actor,
    invoice: InvoiceInput,
    file: UploadFile,
    media_directory: Path,
) -> UUID:
    """The invoice is in its order's currency, or without an order in the site's."""
    site = await get_organization_site(session, actor=actor, site_id=invoice.site_id)
    supplier = await get_supplier(session, actor=actor, supplier_id=invoice.supplier_id)
    currency = site.currency
    if invoice.order_id is not None:
        order = await get_site_order(session, site_id=site.id, order_id=invoice.order_id)
        currency = order.currency
    await require_order_lines(session, invoice=invoice)
    pdf = await read_pdf(file)

    new_invoice = await insert_invoice(session, actor=actor, invoice=invoice, currency=currency)
    await storage.write_files(media_directory, {new_invoice.pdf_key: pdf})
    await announce_invoice(
        session,
        invoice=new_invoice,
        supplier=supplier,
        notification_type=NotificationType.INVOICE_POSTED,
        title=f"New invoice {new_invoice.number}",
    )
    return new_invoice.id

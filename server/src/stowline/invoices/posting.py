"""Validates and stores a supplier's invoice with its PDF."""

from decimal import Decimal
from pathlib import Path
from uuid import UUID

from fastapi import UploadFile
from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from stowline.auth.actor import Actor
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
    billable_line_ids = set(
        await session.scalars(
            select(OrderLine.id).where(
                OrderLine.order_id == invoice.order_id, OrderLine.supplier_id == invoice.supplier_id
            )
        )
    )
    for line in invoice.lines:
        if line.order_line_id is not None and line.order_line_id not in billable_line_ids:
            raise InvalidInputError(
                "order_line_not_billable",
                f"orderLineId {line.order_line_id} is not a line of orderId {invoice.order_id} "
                f"from supplierId {invoice.supplier_id}",
            )


def create_lines(invoice: InvoiceInput, *, currency: str) -> list[InvoiceLine]:
    return [
        InvoiceLine(
            **line.model_dump(by_alias=False),
            position=position,
            amount=calculate_line_amount(
                quantity=line.quantity, unit_price=line.unit_price, currency=currency
            ),
        )
        for position, line in enumerate(invoice.lines)
    ]


def create_charges(invoice: InvoiceInput, *, currency: str) -> list[InvoiceCharge]:
    return [
        InvoiceCharge(
            position=position, label=charge.label, amount=round_money(charge.amount, currency)
        )
        for position, charge in enumerate(invoice.charges)
    ]


async def insert_invoice(
    session: AsyncSession, *, actor: Actor, invoice: InvoiceInput, currency: str
) -> Invoice:
    lines = create_lines(invoice, currency=currency)
    charges = create_charges(invoice, currency=currency)
    subtotal = sum((line.amount for line in lines), Decimal(0))
    statement = insert(Invoice).values(
        **invoice.model_dump(by_alias=False, exclude={"lines", "charges"}),
        status=InvoiceStatus.OPEN,
        currency=currency,
        subtotal=subtotal,
        total=subtotal + sum(charge.amount for charge in charges),
        pdf_key=f"{storage.generate_key()}.pdf",
        created_by=actor.id,
    )
    new_invoice: Invoice | None = await session.scalar(
        statement.on_conflict_do_nothing().returning(Invoice)
    )
    if new_invoice is None:
        raise ConflictError(
            "invoice_number_in_use",
            f"number {invoice.number} is already posted for supplierId {invoice.supplier_id}",
        )
    rows: list[InvoiceLine | InvoiceCharge] = [*lines, *charges]
    for row in rows:
        row.invoice_id = new_invoice.id
    session.add_all(rows)
    await session.flush()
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
    await get_supplier(session, actor=actor, supplier_id=invoice.supplier_id)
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
        notification_type=NotificationType.INVOICE_POSTED,
        title=f"New invoice {new_invoice.number}",
    )
    return new_invoice.id

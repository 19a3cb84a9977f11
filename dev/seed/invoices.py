"""Paid, open, overdue and flagged invoices for the seeded shipments."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from decimal import Decimal
from io import BytesIO
from uuid import UUID

from fastapi import UploadFile
from sqlalchemy import select, update

from dev.seed.context import SeedContext
from dev.seed.invoice_pdf import render_invoice_pdf
from dev.seed.notifications import backdate_notifications
from stowline.catalog.models import Supplier
from stowline.invoices.models import Invoice
from stowline.invoices.posting import post_invoice
from stowline.invoices.schemas import InvoiceChargeInput, InvoiceInput, InvoiceLineInput
from stowline.invoices.service import mark_invoice_paid
from stowline.orders import schemas
from stowline.orders.models import Order
from stowline.orders.queries import get_order_detail
from stowline.sites.models import Site

PAYMENT_DELAY = timedelta(days=9)


@dataclass(frozen=True)
class Bill:
    number: str
    order_index: int
    age: timedelta
    term: timedelta = timedelta(days=30)
    is_paid: bool = False
    # Added to the unit price of the last line.
    price_increase: Decimal = Decimal(0)


# The third order arrived with a damaged piece, and its invoice bills that piece all the same.
DISPUTED_BILL = Bill("INV-204817", 2, timedelta(days=1, hours=3), price_increase=Decimal("1.25"))
BILLS = [
    Bill("INV-198342", 0, timedelta(days=22), is_paid=True),
    Bill("INV-771905", 1, timedelta(days=14), term=timedelta(days=10)),
    DISPUTED_BILL,
]


async def post_bill(
    context: SeedContext, *, site: Site, invoice: InvoiceInput, time: datetime
) -> UUID:
    supplier = await context.session.get_one(Supplier, invoice.supplier_id)
    pdf = render_invoice_pdf(invoice, site=site, supplier_name=supplier.name)
    invoice_id = await post_invoice(
        context.session,
        actor=context.administrator,
        invoice=invoice,
        file=UploadFile(BytesIO(pdf)),
        media_directory=context.settings.media_directory,
    )
    await context.session.execute(
        update(Invoice).where(Invoice.id == invoice_id).values(created_at=time)
    )
    await backdate_notifications(context, target_id=invoice_id, time=time)
    return invoice_id


async def pay_bill(context: SeedContext, *, invoice_id: UUID, time: datetime) -> None:
    await mark_invoice_paid(context.session, actor=context.administrator, invoice_id=invoice_id)
    await context.session.execute(
        update(Invoice).where(Invoice.id == invoice_id).values(paid_at=time)
    )
    await backdate_notifications(context, target_id=invoice_id, time=time)


async def bill_order(context: SeedContext, *, bill: Bill, order: schemas.Order) -> None:
    time = datetime.now(UTC) - bill.age
    lines = [
        InvoiceLineInput(
            description=line.name,
            quantity=line.quantity,
            unit_price=line.unit_price,
            order_line_id=line.id,
        )
        for line in order.lines
    ]
    lines[-1].unit_price += bill.price_increase
    invoice = InvoiceInput(
        site_id=order.site_id,
        supplier_id=order.lines[0].supplier_id,
        order_id=order.id,
        number=bill.number,
        date=time.date(),
        due_date=(time + bill.term).date(),
        lines=lines,
        charges=[
            InvoiceChargeInput(label="Sales tax", amount=order.tax),
            InvoiceChargeInput(label="Freight", amount=order.freight),
        ],
    )
    invoice_id = await post_bill(context, site=context.sites[0], invoice=invoice, time=time)
    if bill.is_paid:
        await pay_bill(context, invoice_id=invoice_id, time=time + PAYMENT_DELAY)


async def bill_service(context: SeedContext, *, site: Site, number: str, age: timedelta) -> None:
    """Post an invoice that belongs to no order."""
    time = datetime.now(UTC) - age
    _unit, product = (await context.list_stocked_units(site))[0]
    line = InvoiceLineInput(
        description="Vending machine service, monthly", quantity=3, unit_price=Decimal("145.00")
    )
    invoice = InvoiceInput(
        site_id=site.id,
        supplier_id=product.supplier_id,
        number=number,
        date=time.date(),
        due_date=(time + timedelta(days=30)).date(),
        lines=[line],
        charges=[InvoiceChargeInput(label="Contract discount", amount=Decimal("-21.75"))],
    )
    await post_bill(context, site=site, invoice=invoice, time=time)


async def seed_invoices(context: SeedContext) -> None:
    """Bills the main site's three oldest orders, which `seed_shipments` has delivered."""
    main_site, second_site = context.sites[:2]
    statement = select(Order.id).where(Order.site_id == main_site.id).order_by(Order.number)
    order_ids = list(await context.session.scalars(statement))
    for bill in BILLS:
        order = await get_order_detail(
            context.session, order_id=order_ids[bill.order_index], site_ids=[main_site.id]
        )
        await bill_order(context, bill=bill, order=order)
    await bill_service(context, site=main_site, number="SVC-30118", age=timedelta(days=5))
    await bill_service(context, site=second_site, number="SVC-30164", age=timedelta(hours=2))

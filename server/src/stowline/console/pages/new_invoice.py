from collections.abc import Iterator
from datetime import UTC, datetime
from uuid import UUID

from fastapi import APIRouter, Response

from stowline.catalog.suppliers import get_supplier, select_suppliers
from stowline.console.context import AdministratorContext, Context
from stowline.console.forms import Form, PostedForm
from stowline.console.pages.orders import get_order
from stowline.console.rendering import redirect_to
from stowline.console.wording import WHOLE_FORM, Notice
from stowline.invoices import posting
from stowline.invoices.schemas import InvoiceChargeInput, InvoiceInput, InvoiceLineInput
from stowline.orders.schemas import Order

FIELD_MESSAGES = {
    "lines": "Enter at least one line with a quantity.",
    "site_id": "Choose a site.",
    "supplier_id": "Choose a supplier.",
    WHOLE_FORM: "The due date must not be before the invoice date.",
}

router = APIRouter(prefix="/invoices/new")


def list_order_values(order: Order, *, supplier_id: UUID) -> Iterator[tuple[str, object]]:
    """Fill the form with the supplier's lines: as many as have shipped, or else as ordered."""
    yield from [("site_id", order.site_id), ("supplier_id", supplier_id), ("order_id", order.id)]
    lines = [line for line in order.lines if line.supplier_id == supplier_id]
    has_shipped = any(line.shipped_quantity for line in lines)
    for index, line in enumerate(lines):
        yield f"lines.{index}.order_line_id", line.id
        yield f"lines.{index}.description", f"{line.part_number} {line.name}"
        yield f"lines.{index}.quantity", line.shipped_quantity if has_shipped else line.quantity
        yield f"lines.{index}.unit_price", f"{line.unit_price:f}"
    # The order's tax and freight are not split by supplier.
    is_whole_order = len(lines) == len(order.lines)
    for index, (label, amount) in enumerate([("Tax", order.tax), ("Freight", order.freight)]):
        yield f"charges.{index}.label", label
        yield f"charges.{index}.amount", amount if is_whole_order and amount else None


def is_billed_line(form: Form, prefix: str) -> bool:
    has_values = any(
        form.get_text(prefix + name) for name in ("description", "quantity", "unit_price")
    )
    return has_values and form.get_text(f"{prefix}quantity") != "0"


def parse_invoice(form: Form) -> InvoiceInput:
    line_prefixes = [
        prefix for prefix in form.list_row_prefixes("lines") if is_billed_line(form, prefix)
    ]
    charge_prefixes = [
        prefix for prefix in form.list_row_prefixes("charges") if form.get_text(f"{prefix}amount")
    ]
    return form.parse(
        InvoiceInput,
        messages=FIELD_MESSAGES,
        lines=form.parse_rows(InvoiceLineInput, line_prefixes),
        charges=form.parse_rows(InvoiceChargeInput, charge_prefixes),
    )


async def render_form(context: Context, form: Form, order: Order | None) -> Response:
    suppliers = await context.session.scalars(select_suppliers(context.actor))
    return await context.render(
        "invoices/new.html",
        form=form,
        order=order,
        sites=await context.get_sites(),
        suppliers=suppliers.all(),
    )


@router.get("")
async def show_new_invoice(
    context: AdministratorContext, order_id: UUID | None = None, supplier_id: UUID | None = None
) -> Response:
    values: list[tuple[str, object]] = [("date", datetime.now(UTC).date())]
    order = None
    if order_id and supplier_id:
        order = await get_order(context, order_id)
        supplier = await get_supplier(context.session, actor=context.actor, supplier_id=supplier_id)
        values.extend(list_order_values(order, supplier_id=supplier.id))
    return await render_form(context, Form.from_values(values), order)


@router.post("")
async def post_invoice(
    context: AdministratorContext, form: PostedForm, order_id: UUID | None = None
) -> Response:
    async with form.collect_errors(context.session):
        files = form.get_files("file")
        if not files:
            form.errors["file"] = "Choose the invoice's PDF."
        invoice = parse_invoice(form)
        invoice_id = await posting.post_invoice(
            context.session,
            actor=context.actor,
            invoice=invoice,
            file=files[0],
            media_directory=context.settings.media_directory,
        )
        return redirect_to(f"/invoices/{invoice_id}", Notice.INVOICE_POSTED)
    return await render_form(
        context, form, await get_order(context, order_id) if order_id else None
    )

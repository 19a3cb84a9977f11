"""Draws the PDF that a sample supplier sends with its invoice."""

from decimal import Decimal
from io import BytesIO
from xml.sax.saxutils import escape

from babel.numbers import format_currency
from reportlab.lib.pagesizes import LETTER
from reportlab.lib.styles import getSampleStyleSheet
from reportlab.platypus import Paragraph, SimpleDocTemplate, Spacer, Table

from stowline.invoices.schemas import InvoiceInput
from stowline.money import calculate_line_amount
from stowline.sites.models import Site

STYLES = getSampleStyleSheet()


def create_paragraph(*lines: str, style_name: str = "BodyText") -> Paragraph:
    return Paragraph("<br/>".join(escape(line) for line in lines), STYLES[style_name])


def create_line_table(invoice: InvoiceInput, *, currency: str) -> Table:
    def format_amount(amount: Decimal) -> str:
        return format_currency(amount, currency, locale="en_US", decimal_quantization=False)

    amounts = [
        calculate_line_amount(quantity=line.quantity, unit_price=line.unit_price, currency=currency)
        for line in invoice.lines
    ]
    subtotal = sum(amounts, Decimal(0))
    totals = [
        ("Subtotal", subtotal),
        *((charge.label, charge.amount) for charge in invoice.charges),
        ("Total due", subtotal + sum(charge.amount for charge in invoice.charges)),
    ]
    line_rows = [
        [
            create_paragraph(line.description),
            line.quantity,
            format_amount(line.unit_price),
            format_amount(amount),
        ]
        for line, amount in zip(invoice.lines, amounts, strict=True)
    ]
    total_rows = [["", "", label, format_amount(amount)] for label, amount in totals]
    return Table(
        [["Description", "Qty", "Unit price", "Amount"], *line_rows, *total_rows],
        colWidths=[250, 50, 84, 84],
        style=[
            ("ALIGN", (1, 0), (-1, -1), "RIGHT"),
            ("VALIGN", (0, 0), (-1, -1), "TOP"),
            ("PADDING", (0, 0), (-1, -1), 6),
            ("BACKGROUND", (0, 0), (-1, 0), "#E2E8F0"),
            ("FONTNAME", (0, 0), (-1, 0), "Helvetica-Bold"),
            ("FONTNAME", (0, -1), (-1, -1), "Helvetica-Bold"),
            ("LINEBELOW", (0, 1), (-1, len(line_rows)), 0.5, "#CBD5E1"),
        ],
    )


def render_invoice_pdf(invoice: InvoiceInput, *, site: Site, supplier_name: str) -> bytes:
    output = BytesIO()
    SimpleDocTemplate(output, pagesize=LETTER, title=f"Invoice {invoice.number}").build(
        [
            create_paragraph(supplier_name, style_name="Heading1"),
            create_paragraph(f"Invoice {invoice.number}", style_name="Heading2"),
            create_paragraph(
                f"Date: {invoice.date:%B %d, %Y}",
                f"Due: {invoice.due_date:%B %d, %Y}",
                f"Purchase order: {site.blanket_po_number}",
            ),
            create_paragraph("Ship to:", site.name, *site.ship_to_address.splitlines()),
            Spacer(0, 24),
            create_line_table(invoice, currency=site.currency),
        ]
    )
    return output.getvalue()

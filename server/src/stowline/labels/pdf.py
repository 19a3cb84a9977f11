"""Draws bin labels: a QR code on the left, the location and the part on the right."""

from collections.abc import Sequence
from dataclasses import dataclass, replace
from io import BytesIO
from itertools import groupby

from qrcode import QRCode
from reportlab.pdfgen.canvas import Canvas

from stowline.labels.sheets import LabelSheet
from stowline.labels.transliteration import transliterate_text

QR_CODE_SIZE = 72
RIGHT_PADDING = 6
MINIMUM_FONT_SIZE = 6
LINE_SPACING = 1.25
# Any of the eight masks is valid. Scoring them all would make rendering five times slower.
QR_MASK_PATTERN = 0
FILL_OPERATOR = "f"


@dataclass(frozen=True)
class Label:
    barcode: str
    building: str
    module: str
    unit_code: str
    part_number: str | None
    product_name: str | None


@dataclass(frozen=True)
class TextLine:
    text: str
    font: str
    size: float


def draw_qr_code(canvas: Canvas, *, barcode: str, bottom: float) -> None:
    code = QRCode(mask_pattern=QR_MASK_PATTERN)
    code.add_data(barcode)
    # The matrix includes the quiet zone.
    matrix = code.get_matrix()
    # PDF operators, because ReportLab's path objects take longer than encoding the QR code does.
    rectangles = []
    for y, modules in enumerate(reversed(matrix)):
        x = 0
        for is_dark, run in groupby(modules):
            width = len(list(run))
            if is_dark:
                rectangles.append(f"{x} {y} {width} 1 re")
            x += width
    canvas.saveState()
    canvas.translate(0, bottom)
    canvas.scale(QR_CODE_SIZE / len(matrix), QR_CODE_SIZE / len(matrix))
    canvas.addLiteral("\n".join([*rectangles, FILL_OPERATOR]))
    canvas.restoreState()


def draw_fitted_text(canvas: Canvas, line: TextLine, *, baseline: float, width: float) -> None:
    """Shrink the text to `width`, and truncate it once it reaches the minimum size."""
    text = line.text
    fitting_size = width / canvas.stringWidth(text, line.font, 1)
    size = max(MINIMUM_FONT_SIZE, min(line.size, fitting_size))
    while fitting_size < size and canvas.stringWidth(text, line.font, size) > width:
        text = f"{text[:-2]}…"
    canvas.setFont(line.font, size)
    canvas.drawString(QR_CODE_SIZE, baseline, text)


def draw_label(canvas: Canvas, label: Label, sheet: LabelSheet) -> None:
    draw_qr_code(canvas, barcode=label.barcode, bottom=(sheet.label_height - QR_CODE_SIZE) / 2)
    all_lines = [
        TextLine(label.unit_code, "Helvetica-Bold", 14),
        TextLine(f"{label.building} · {label.module}", "Helvetica", 8),
        TextLine(label.part_number or "", "Helvetica-Bold", 9),
        TextLine(label.product_name or "", "Helvetica", 7),
        TextLine(label.barcode, "Courier", 7),
    ]
    printable_lines = [replace(line, text=transliterate_text(line.text)) for line in all_lines]
    lines = [line for line in printable_lines if line.text]
    top = (sheet.label_height + sum(line.size for line in lines) * LINE_SPACING) / 2
    text_width = sheet.label_width - QR_CODE_SIZE - RIGHT_PADDING
    for line in lines:
        draw_fitted_text(canvas, line, baseline=top - line.size, width=text_width)
        top -= line.size * LINE_SPACING


def render_labels(labels: Sequence[Label], *, sheet: LabelSheet, title: str) -> bytes:
    output = BytesIO()
    canvas = Canvas(output, pagesize=sheet.page_size)
    canvas.setTitle(title)
    # Scaling at print time would move the labels off their adhesive backing.
    canvas.setViewerPreference("PrintScaling", "None")
    for start in range(0, len(labels), sheet.label_count):
        for index, label in enumerate(labels[start : start + sheet.label_count]):
            canvas.saveState()
            canvas.translate(*sheet.get_label_origin(index))
            draw_label(canvas, label, sheet)
            canvas.restoreState()
        canvas.showPage()
    canvas.save()
    return output.getvalue()

"""The geometry of the supported label sheets, in points."""

from dataclasses import dataclass
from enum import StrEnum

from reportlab.lib.pagesizes import A4, LETTER
from reportlab.lib.units import inch, mm


class Paper(StrEnum):
    LETTER = "letter"
    A4 = "a4"


@dataclass(frozen=True)
class LabelSheet:
    """A grid of labels, centred on the page, with no gap between rows."""

    page_size: tuple[float, float]
    column_count: int
    row_count: int
    label_width: float
    label_height: float
    column_gap: float

    @property
    def label_count(self) -> int:
        return self.column_count * self.row_count

    def get_label_origin(self, index: int) -> tuple[float, float]:
        """Return the bottom left corner of the label at `index`, counted in reading order."""
        page_width, page_height = self.page_size
        row, column = divmod(index, self.column_count)
        column_pitch = self.label_width + self.column_gap
        left_margin = (page_width - self.column_count * column_pitch + self.column_gap) / 2
        top_margin = (page_height - self.row_count * self.label_height) / 2
        return (
            left_margin + column * column_pitch,
            page_height - top_margin - (row + 1) * self.label_height,
        )


LABEL_SHEETS = {
    # Avery 5160 and compatible.
    Paper.LETTER: LabelSheet(
        page_size=LETTER,
        column_count=3,
        row_count=10,
        label_width=2.625 * inch,
        label_height=1 * inch,
        column_gap=0.125 * inch,
    ),
    # Avery L7159 and compatible.
    Paper.A4: LabelSheet(
        page_size=A4,
        column_count=3,
        row_count=8,
        label_width=63.5 * mm,
        label_height=33.9 * mm,
        column_gap=2.5 * mm,
    ),
}

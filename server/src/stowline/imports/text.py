"""Reads a cell as text, and refuses what a spreadsheet has already damaged."""

import re
import unicodedata
from datetime import datetime, time
from decimal import Decimal

from stowline.imports.errors import CellError
from stowline.imports.files.sheet import Cell, Percentage

# Control characters other than white space, and characters of zero width from pasted text.
INVISIBLE_CHARACTERS = re.compile(r"[\x00-\x08\x0e-\x1b\x7f\u00ad\u200b\u200e\u200f\u2060\ufeff]")
# Exporters write ="00123" to keep Excel from dropping the zeros.
TEXT_FORMULA = re.compile(r'="([^"]*)"')
ROUNDED_NUMBER = re.compile(r"\d([.,]\d+)?E\+\d{2}")
SMALLEST_ROUNDED_NUMBER = 10**15
FORMULA_ERRORS = {"#N/A", "#REF!", "#VALUE!", "#NAME?", "#DIV/0!", "#NUM!", "#NULL!", "#SPILL!"}
TEXT_FORMAT_ADVICE = "Format the column as Text and enter the value again."


def clean_text(text: str) -> str:
    """Make text that looks the same compare as equal, on one line."""
    text = " ".join(text.split())
    if not (text.isascii() and text.isprintable()):
        text = unicodedata.normalize("NFC", " ".join(INVISIBLE_CHARACTERS.sub("", text).split()))
    if text.startswith("=") and (formula := TEXT_FORMULA.fullmatch(text)):
        return formula[1]
    return text


def format_cell(cell: Cell) -> str:
    if isinstance(cell, str):
        return clean_text(cell)
    if isinstance(cell, Percentage):
        return f"{cell:f}%"
    if isinstance(cell, Decimal):
        return f"{cell:f}"
    if isinstance(cell, datetime) and cell.time() == time.min:
        return str(cell.date())
    return str(cell)


def parse_text(cell: Cell) -> str:
    if isinstance(cell, str):
        text = clean_text(cell)
        is_rounded = "E+" in text and ROUNDED_NUMBER.fullmatch(text) is not None
    elif isinstance(cell, Decimal):
        text = format_cell(cell)
        is_rounded = cell >= SMALLEST_ROUNDED_NUMBER
    else:
        raise CellError(f"The spreadsheet turned this into a date or time. {TEXT_FORMAT_ADVICE}")
    if is_rounded:
        raise CellError(f"The spreadsheet rounded this and lost digits. {TEXT_FORMAT_ADVICE}")
    if text in FORMULA_ERRORS:
        raise CellError("The cell holds a formula's error. Fix the formula or clear the cell.")
    return text


def parse_choice(cell: Cell) -> str:
    return parse_text(cell).lower()


def parse_multiline_text(cell: Cell) -> str:
    if not isinstance(cell, str):
        return parse_text(cell)
    return "\n".join(filter(None, map(parse_text, cell.splitlines())))

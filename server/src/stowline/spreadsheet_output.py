"""Writes CSV that is safe to open in a spreadsheet."""

import csv
import io
from collections.abc import Iterable
from datetime import UTC, datetime
from decimal import Decimal

# Without it, Excel reads UTF-8 as the system's code page.
BYTE_ORDER_MARK = "\ufeff"
FORMULA_PREFIXES = ("=", "+", "-", "@")


def format_value(value: object) -> object:
    """An apostrophe keeps text from being run as a formula. A number needs none."""
    if isinstance(value, str):
        return f"'{value}" if value.lstrip().startswith(FORMULA_PREFIXES) else value
    if isinstance(value, Decimal):
        return f"{value:f}"
    if isinstance(value, datetime):
        return value.astimezone(UTC).strftime("%Y-%m-%dT%H:%M:%SZ")
    if isinstance(value, bool):
        return str(value).lower()
    return value


def format_csv_rows(rows: Iterable[Iterable[object]]) -> str:
    output = io.StringIO()
    # A spreadsheet that splits on semicolons would start a new cell inside an unquoted value.
    writer = csv.writer(output, quoting=csv.QUOTE_ALL)
    writer.writerows(map(format_value, row) for row in rows)
    return output.getvalue()

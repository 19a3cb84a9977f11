"""Reads numbers as people write them: 1234.5, $1,234.50, 1.234,50 €, 1 234,50."""

import re
from collections.abc import Callable
from decimal import Decimal
from enum import StrEnum
from functools import lru_cache

from babel import Locale, UnknownLocaleError
from babel.numbers import get_currency_symbol

from stowline.imports.errors import CellError


class DecimalSeparator(StrEnum):
    POINT = "point"
    COMMA = "comma"


# The digits, between an optional sign and an optional currency or percent marker on either side.
MARKED_NUMBER = re.compile(
    r"(?P<sign>[-+]?)(?P<prefix>[^\d\s.,+#-]*) ?(?P<inner_sign>-?)"
    r"(?P<digits>[0-9.,](?:[0-9.,' ]*[0-9])?(?:[eE][-+]?[0-9]{1,2})?) ?(?P<suffix>\D*)"
)


def compile_digit_pattern(*, decimal_mark: str, group_mark: str) -> re.Pattern[str]:
    thousands = rf"[1-9]\d{{0,2}}(?:[{group_mark} ']\d{{3}})+"
    lakhs = rf"[1-9]\d?(?:[{group_mark}]\d{{2}})+[{group_mark}]\d{{3}}"
    return re.compile(
        rf"(?P<whole>{thousands}|{lakhs}|\d*)(?:[{decimal_mark}](?P<fraction>\d+))?"
        r"(?P<exponent>[eE][-+]?\d+)?"
    )


DIGIT_PATTERNS = {
    DecimalSeparator.POINT: compile_digit_pattern(decimal_mark=".", group_mark=","),
    DecimalSeparator.COMMA: compile_digit_pattern(decimal_mark=",", group_mark="."),
}


@lru_cache(maxsize=256)
def list_currency_markers(currency: str) -> list[str]:
    """Return the code, the international symbol and the symbol used at home: CAD, CA$, $."""
    markers = [currency, get_currency_symbol(currency, "en_US")]
    try:
        home_locale = Locale.parse(f"und_{currency[:2]}")
    except (UnknownLocaleError, ValueError):
        return markers
    return [*markers, get_currency_symbol(currency, home_locale), f"{currency[:2]}{markers[1]}"]


def match_number(text: str) -> re.Match[str] | None:
    return MARKED_NUMBER.fullmatch(
        text.replace("\N{MINUS SIGN}", "-").replace("\N{RIGHT SINGLE QUOTATION MARK}", "'")
    )


def list_readings(digits: str) -> dict[DecimalSeparator, Decimal]:
    """Return the value of `digits` under each decimal separator with which it is well formed."""
    readings = {}
    for separator, pattern in DIGIT_PATTERNS.items():
        if match := pattern.fullmatch(digits):
            whole = re.sub(r"\D", "", match["whole"]) or "0"
            fraction, exponent = match["fraction"] or "", match["exponent"] or ""
            readings[separator] = Decimal(f"{whole}.{fraction}{exponent}")
    return readings


def infer_decimal_separator(text: str, *, is_count: bool) -> DecimalSeparator | None:
    """Return the separator that `text` proves, as 12,50 does and 1,000 does not."""
    match = match_number(text)
    readings = list_readings(match["digits"]) if match else {}
    if is_count and len(readings) > 1:
        # A count of 1,500 cannot be one and a half.
        readings = {key: value for key, value in readings.items() if value == int(value)}
    return next(iter(readings)) if len(readings) == 1 else None


def check_marker(marker: str, *, markers: list[str]) -> None:
    if marker.upper() not in map(str.upper, markers):
        expected = f" in {markers[0]}" if markers else ""
        raise CellError(f"Enter a number{expected}, without “{marker}”.")


def parse_number(
    text: str,
    *,
    markers: list[str],
    resolve_separator: Callable[[str], DecimalSeparator | None],
) -> Decimal:
    """`resolve_separator` is called only for digits that have two values, such as 1,000."""
    match = match_number(text)
    readings = list_readings(match["digits"]) if match else {}
    if not match or not readings:
        raise CellError("Enter a number.")
    for marker in filter(None, (match["prefix"], match["suffix"])):
        check_marker(marker, markers=markers)

    separator: DecimalSeparator | None = next(iter(readings))
    if len(set(readings.values())) > 1:
        separator = resolve_separator(match["digits"])
    if separator is None:
        smaller, larger = (f"{value.normalize():f}" for value in sorted(readings.values()))
        raise CellError(
            f"This could be {smaller} or {larger}. Choose the decimal separator and import again."
        )
    is_negative = "-" in match["sign"] + match["inner_sign"]
    return -readings[separator] if is_negative else readings[separator]

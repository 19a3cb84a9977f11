"""The `search_text` column: all that a search of orders or shipments looks at, case-folded.

A search reads this one column, newest row first, and stops when its page is full. Joining the lines
and converting their case on each search would take ten times as long.
"""

from collections.abc import Iterable
from typing import Protocol

from sqlalchemy import ColumnElement, func
from sqlalchemy.orm import InstrumentedAttribute


class Part(Protocol):
    @property
    def name(self) -> str: ...

    @property
    def part_number(self) -> str: ...


def fold_case(text: str) -> str:
    """`casefold` alone turns "İ" into two characters, so that "izole" would not find "İZOLE"."""
    return text.casefold().replace("i\N{COMBINING DOT ABOVE}", "i")


def create_search_text(parts: Iterable[Part], *other_values: str) -> str:
    values = [value for part in parts for value in (part.name, part.part_number)]
    return fold_case("\n".join([*other_values, *values]))


def contains_search(search_text: InstrumentedAttribute[str], search: str) -> ColumnElement[bool]:
    return func.strpos(search_text, fold_case(search)) > 0

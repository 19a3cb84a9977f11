"""Pages of a list that is sorted by name, for which `pagination`'s time cursor does not fit."""

from dataclasses import dataclass
from typing import Annotated, Generic, TypeVar

from fastapi import Query
from sqlalchemy import Select
from sqlalchemy.ext.asyncio import AsyncSession

from stowline.pagination import DEFAULT_PAGE_SIZE

MAXIMUM_PAGE_NUMBER = 100_000

ItemT = TypeVar("ItemT")
PageNumber = Annotated[int, Query(alias="page", ge=1, le=MAXIMUM_PAGE_NUMBER)]


@dataclass(frozen=True)
class NumberedPage(Generic[ItemT]):
    items: list[ItemT]
    number: int
    has_next: bool


async def read_numbered_page(
    session: AsyncSession, statement: Select[ItemT], *, page_number: int
) -> NumberedPage[ItemT]:
    offset = (page_number - 1) * DEFAULT_PAGE_SIZE
    items = list(await session.scalars(statement.offset(offset).limit(DEFAULT_PAGE_SIZE + 1)))
    return NumberedPage(items[:DEFAULT_PAGE_SIZE], page_number, len(items) > DEFAULT_PAGE_SIZE)

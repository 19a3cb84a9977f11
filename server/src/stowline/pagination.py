"""Keyset pagination, newest first."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from typing import Annotated, Any, Generic, TypeVar, TypeVarTuple
from uuid import UUID

from fastapi import Depends, Query
from sqlalchemy import Select, tuple_
from sqlalchemy.orm import InstrumentedAttribute

from stowline.schemas import EPOCH, ApiModel

DEFAULT_PAGE_SIZE = 50
MAXIMUM_PAGE_SIZE = 200
MICROSECOND = timedelta(microseconds=1)
# Microseconds since the epoch, then the row's identifier.
CURSOR_PATTERN = r"^[0-9]{1,17}_[0-9a-f]{32}$"


class PageItem(ApiModel):
    """The base class of a schema that is listed in pages."""

    id: UUID
    created_at: datetime


ItemT = TypeVar("ItemT")
PageItemT = TypeVar("PageItemT", bound=PageItem)
ColumnsT = TypeVarTuple("ColumnsT")


class Page(ApiModel, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None

    @classmethod
    def model_parametrized_name(cls, params: tuple[type[Any], ...]) -> str:
        return f"{params[0].__name__}Page"


class PageRequest(ApiModel):
    cursor: str | None = None
    limit: int = DEFAULT_PAGE_SIZE


async def parse_page_request(
    cursor: Annotated[str | None, Query(pattern=CURSOR_PATTERN)] = None,
    limit: Annotated[int, Query(ge=1, le=MAXIMUM_PAGE_SIZE)] = DEFAULT_PAGE_SIZE,
) -> PageRequest:
    return PageRequest(cursor=cursor, limit=limit)


PageParameters = Annotated[PageRequest, Depends(parse_page_request)]


def select_page(
    statement: Select[*ColumnsT],
    *,
    created_at: InstrumentedAttribute[datetime],
    identifier: InstrumentedAttribute[UUID],
    page: PageRequest,
) -> Select[*ColumnsT]:
    """Select one row more than `page.limit`, from which `create_page` detects a next page."""
    if page.cursor is not None:
        microseconds, last_id = page.cursor.split("_")
        last_created_at = EPOCH + int(microseconds) * MICROSECOND
        statement = statement.where(
            tuple_(created_at, identifier) < (last_created_at, UUID(last_id))
        )
    return statement.order_by(created_at.desc(), identifier.desc()).limit(page.limit + 1)


def create_page(items: Sequence[PageItemT], *, page: PageRequest) -> Page[PageItemT]:
    if len(items) <= page.limit:
        return Page(items=list(items), next_cursor=None)
    last_item = items[page.limit - 1]
    microseconds = (last_item.created_at - EPOCH) // MICROSECOND
    return Page(items=list(items[: page.limit]), next_cursor=f"{microseconds}_{last_item.id.hex}")

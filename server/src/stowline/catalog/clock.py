"""Assigns `updated_at` to products and storage units.

A plain `now()` would let a sync skip a row whose transaction started first and committed last.
Timestamps are therefore taken under a per-site lock that is held until the commit, and no two rows
of a site share one. This lock is the last in the order: cart, order, shipment, site catalog.
"""

from collections.abc import Collection
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ARRAY, Interval, Result, Uuid, bindparam, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from stowline.bulk_rows import get_table
from stowline.catalog.models import CatalogClock, StorageUnit
from stowline.live.events import CatalogChangedEvent
from stowline.live.publish import publish_event

TIMESTAMP_STEP = timedelta(microseconds=1)

CLOCKS = get_table(CatalogClock)
UNITS = get_table(StorageUnit)
STEP = bindparam("step", TIMESTAMP_STEP, type_=Interval)
DURATION = bindparam("duration", type_=Interval)

ADVANCE_CLOCK = (
    update(CLOCKS)
    .where(CLOCKS.c.site_id == bindparam("clock_site_id"))
    .values(
        last_timestamp=func.greatest(func.clock_timestamp(), CLOCKS.c.last_timestamp) + DURATION
    )
    .returning((CLOCKS.c.last_timestamp - DURATION + STEP).label("first_timestamp"))
)

FIRST_TIMESTAMP = select(ADVANCE_CLOCK.cte()).scalar_subquery()

NUMBERED_UNITS = (
    func.unnest(bindparam("unit_ids", type_=ARRAY(Uuid)))
    .table_valued("id", with_ordinality="number")
    .render_derived()
)

# A unit's new value needs the clock's, so the clock is locked before any unit is. An UPDATE that
# has waited for a lock continues with the latest version of each row, and returns that.
TOUCH_STORAGE_UNITS = (
    update(UNITS)
    .where(UNITS.c.id == NUMBERED_UNITS.c.id)
    .values(updated_at=FIRST_TIMESTAMP + (NUMBERED_UNITS.c.number - 1) * STEP)
    .returning(UNITS.c.id, UNITS.c.on_hand, UNITS.c.counted_at)
)


async def lock_catalog(session: AsyncSession, *, site_id: UUID) -> None:
    await session.get_one(CatalogClock, site_id, with_for_update={"key_share": True})


async def reserve_timestamps(session: AsyncSession, *, site_id: UUID, row_count: int) -> datetime:
    """Lock the site's catalog and return the first of `row_count` consecutive timestamps."""
    parameters = {"clock_site_id": site_id, "duration": row_count * TIMESTAMP_STEP}
    publish_event(session, CatalogChangedEvent(site_id=site_id))
    first_timestamp: datetime = (await session.execute(ADVANCE_CLOCK, parameters)).scalar_one()
    return first_timestamp


async def touch_storage_units(
    session: AsyncSession, *, site_id: UUID, storage_unit_ids: Collection[UUID]
) -> Result[UUID, int, datetime | None]:
    """Lock the site's catalog and put the units in its feed. Call it before changing their rows.

    Return the `id`, `on_hand` and `counted_at` of each unit.
    """
    unit_ids = list(set(storage_unit_ids))
    parameters = {"clock_site_id": site_id, "duration": len(unit_ids) * TIMESTAMP_STEP}
    publish_event(session, CatalogChangedEvent(site_id=site_id))
    return await session.execute(TOUCH_STORAGE_UNITS, parameters | {"unit_ids": unit_ids})

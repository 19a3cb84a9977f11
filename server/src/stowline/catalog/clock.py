"""Assigns `updated_at` to products and storage units.

A plain `now()` would let a sync skip a row whose transaction started first and committed last.
Timestamps are therefore taken under a per-site lock that is held until the commit, and no two rows
of a site share one. This lock is the last in the order: cart, order, shipment, site catalog.
"""

from collections.abc import Collection
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ARRAY, DateTime, Interval, Uuid, bindparam, func, update
from sqlalchemy.ext.asyncio import AsyncSession

from stowline.catalog.models import CatalogClock, StorageUnit
from stowline.live.events import CatalogChangedEvent
from stowline.live.publish import publish_event

TIMESTAMP_STEP = timedelta(microseconds=1)

ADVANCE_CLOCK = (
    update(CatalogClock)
    .where(CatalogClock.site_id == bindparam("clock_site_id"))
    .values(
        last_timestamp=func.greatest(func.clock_timestamp(), CatalogClock.last_timestamp)
        + bindparam("duration", type_=Interval)
    )
    .returning(CatalogClock.last_timestamp)
    .execution_options(synchronize_session=False)
)

NUMBERED_UNITS = (
    func.unnest(bindparam("unit_ids", type_=ARRAY(Uuid)))
    .table_valued("id", with_ordinality="number")
    .render_derived()
)

TOUCH_STORAGE_UNITS = (
    update(StorageUnit)
    .where(StorageUnit.id == NUMBERED_UNITS.c.id)
    .values(
        updated_at=bindparam("first_timestamp", type_=DateTime(timezone=True))
        + (NUMBERED_UNITS.c.number - 1) * bindparam("step", TIMESTAMP_STEP, type_=Interval)
    )
    .execution_options(synchronize_session=False)
)


async def lock_catalog(session: AsyncSession, *, site_id: UUID) -> None:
    await session.get_one(CatalogClock, site_id, with_for_update={"key_share": True})


async def reserve_timestamps(session: AsyncSession, *, site_id: UUID, row_count: int) -> datetime:
    """Lock the site's catalog and return the first of `row_count` consecutive timestamps."""
    duration = row_count * TIMESTAMP_STEP
    result = await session.execute(ADVANCE_CLOCK, {"clock_site_id": site_id, "duration": duration})
    publish_event(session, CatalogChangedEvent(site_id=site_id))
    return result.scalar_one() - duration + TIMESTAMP_STEP


async def touch_storage_units(
    session: AsyncSession, *, site_id: UUID, storage_unit_ids: Collection[UUID]
) -> None:
    """Lock the site's catalog and put the units in its feed. Call it before changing their rows."""
    unit_ids = list(set(storage_unit_ids))
    first_timestamp = await reserve_timestamps(session, site_id=site_id, row_count=len(unit_ids))
    await session.execute(
        TOUCH_STORAGE_UNITS, {"unit_ids": unit_ids, "first_timestamp": first_timestamp}
    )

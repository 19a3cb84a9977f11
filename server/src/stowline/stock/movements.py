"""The only writer of a storage unit's `on_hand`.

Devices report late, so movements take effect in the order in which they occurred, whatever the
order in which they arrive:

- A movement that occurred before the unit's latest count changes nothing: the count includes it.
- A count sets the level, plus the receipts and reversals that occurred after it.
"""

from collections.abc import Sequence
from dataclasses import dataclass, field
from datetime import datetime
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, any_, bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from stowline.bulk_rows import combine_writes, create_bulk_insert, create_bulk_update, encode_rows
from stowline.catalog.clock import touch_storage_units
from stowline.catalog.models import StorageUnit
from stowline.stock.models import StockMovement, StockMovementKind

LEVEL_KINDS = (StockMovementKind.IMPORT, StockMovementKind.COUNT)


@dataclass(frozen=True, kw_only=True)
class NewMovement:
    """See `StockMovement`. `occurred_at` is not in the future: parse it as `PastTimestamp`."""

    storage_unit_id: UUID
    kind: StockMovementKind
    quantity: int
    occurred_at: datetime
    created_by: UUID | None
    receipt_id: UUID | None = None
    order_allocation_id: UUID | None = None
    client_request_id: UUID | None = None


@dataclass
class StockLevel:
    on_hand: int
    counted_at: datetime | None
    # The time and signed quantity of the receipts and reversals that a late count must keep.
    changes: list[tuple[datetime, int]] = field(default_factory=list)

    def apply_movement(self, movement: NewMovement) -> int:
        """Return what `movement` added to `on_hand`."""
        if self.counted_at is not None and movement.occurred_at < self.counted_at:
            return 0
        previous_on_hand = self.on_hand
        if movement.kind in LEVEL_KINDS:
            self.counted_at = movement.occurred_at
            self.on_hand = movement.quantity + sum(
                quantity for occurred_at, quantity in self.changes if occurred_at >= self.counted_at
            )
        else:
            self.changes.append((movement.occurred_at, movement.quantity))
            self.on_hand += movement.quantity
        return self.on_hand - previous_on_hand


SELECT_CHANGES = select(
    StockMovement.storage_unit_id, StockMovement.occurred_at, StockMovement.quantity
).where(
    StockMovement.storage_unit_id == any_(bindparam("unit_ids", type_=ARRAY(Uuid))),
    StockMovement.occurred_at >= bindparam("since"),
    StockMovement.kind.not_in(LEVEL_KINDS),
)

WRITE_MOVEMENTS = combine_writes(
    create_bulk_insert(StockMovement),
    create_bulk_update(StorageUnit, "on_hand", "counted_at"),
)


async def lock_stock_levels(
    session: AsyncSession, *, site_id: UUID, movements: Sequence[NewMovement]
) -> dict[UUID, StockLevel]:
    unit_ids = [movement.storage_unit_id for movement in movements]
    units = await touch_storage_units(session, site_id=site_id, storage_unit_ids=unit_ids)
    levels = {unit_id: StockLevel(on_hand, counted_at) for unit_id, on_hand, counted_at in units}
    count_times = [movement.occurred_at for movement in movements if movement.kind in LEVEL_KINDS]
    if count_times:
        parameters = {"unit_ids": unit_ids, "since": min(count_times)}
        changes = await session.execute(SELECT_CHANGES, parameters)
        for unit_id, occurred_at, quantity in changes:
            levels[unit_id].changes.append((occurred_at, quantity))
    return levels


async def record_stock_movements(
    session: AsyncSession, *, site_id: UUID, movements: Sequence[NewMovement]
) -> None:
    """Lock the site's catalog, store `movements` and update their units, which must be its own."""
    if not movements:
        return
    levels = await lock_stock_levels(session, site_id=site_id, movements=movements)

    movement_rows = []
    for movement in movements:
        applied_change = levels[movement.storage_unit_id].apply_movement(movement)
        movement_rows.append(vars(movement) | {"applied_change": applied_change})
    level_rows = [
        {"id": unit_id, "on_hand": level.on_hand, "counted_at": level.counted_at}
        for unit_id, level in levels.items()
    ]
    await session.execute(
        WRITE_MOVEMENTS,
        encode_rows(StockMovement, movement_rows) | encode_rows(StorageUnit, level_rows),
    )

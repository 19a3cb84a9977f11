from collections.abc import Sequence
from datetime import datetime
from typing import Annotated, TypeVar
from uuid import UUID

from pydantic import AfterValidator, Field

from stowline.schemas import MAXIMUM_LINE_COUNT, ApiModel, Quantity, Version

AllocationKey = tuple[UUID, UUID]


class AllocationReference(ApiModel):
    product_id: UUID
    storage_unit_id: UUID

    @property
    def key(self) -> AllocationKey:
        return (self.product_id, self.storage_unit_id)


ReferencesT = TypeVar("ReferencesT", bound=Sequence[AllocationReference])


def require_distinct_keys(allocations: ReferencesT) -> ReferencesT:
    if len({allocation.key for allocation in allocations}) < len(allocations):
        raise ValueError("each pair of productId and storageUnitId may appear only once")
    return allocations


class CartAllocation(AllocationReference):
    """Quantity 0 is a tombstone. Version 0, with no editor, was never written."""

    quantity: int
    version: int
    order_id: UUID | None = None
    order_number: str | None = None
    updated_by: UUID | None = None
    updated_by_name: str | None = None
    updated_at: datetime | None = None


class Cart(ApiModel):
    revision: int
    allocations: list[CartAllocation]


class CartChange(AllocationReference):
    quantity: Quantity
    base_version: Version


class CartUpdate(ApiModel):
    client_request_id: UUID | None = None
    changes: Annotated[
        list[CartChange],
        Field(max_length=MAXIMUM_LINE_COUNT),
        AfterValidator(require_distinct_keys),
    ]


class WrittenVersion(AllocationReference):
    version: int


class CartUpdateResult(Cart):
    written_versions: list[WrittenVersion]


class CartConflictDetails(ApiModel):
    """The `details` of the error `cart_conflict`: the stored value of each stale change."""

    conflicts: list[CartAllocation]

"""Finds the reasons to reject an order. No I/O."""

from collections.abc import Iterator, Mapping, Sequence
from uuid import UUID

from stowline.cart.allocations import StoredAllocations
from stowline.catalog.references import ProductTerms, UnitState
from stowline.orders.schemas import (
    OrderAllocationInput,
    OrderFailure,
    OrderProblem,
    OrderProblemCode,
)

AllocationsByProduct = Mapping[UUID, Sequence[OrderAllocationInput]]


def find_allocation_problems(
    allocation: OrderAllocationInput, *, stored: StoredAllocations, unit: UnitState | None
) -> Iterator[OrderProblem]:
    current = stored[allocation.key]
    if allocation.base_version != current.version:
        yield OrderProblem(
            code=OrderProblemCode.CART_ALREADY_ORDERED
            if current.order_id
            else OrderProblemCode.CART_CHANGED,
            product_id=allocation.product_id,
            storage_unit_id=allocation.storage_unit_id,
            order_id=current.order_id,
            order_number=current.order_number,
            updated_by_name=current.updated_by_name,
        )
    if unit is None or unit.is_deleted:
        yield OrderProblem(
            code=OrderProblemCode.STORAGE_UNIT_UNAVAILABLE,
            product_id=allocation.product_id,
            storage_unit_id=allocation.storage_unit_id,
        )


def find_line_problems(
    allocations: Sequence[OrderAllocationInput], *, product_id: UUID, product: ProductTerms | None
) -> Iterator[OrderProblem]:
    if product is None or product.is_deleted:
        yield OrderProblem(code=OrderProblemCode.PRODUCT_UNAVAILABLE, product_id=product_id)
        return
    submitted_price = min(allocation.unit_price for allocation in allocations)
    if product.unit_price > submitted_price:
        yield OrderProblem(
            code=OrderProblemCode.PRICE_CHANGED,
            product_id=product_id,
            submitted_price=submitted_price,
            current_price=product.unit_price,
        )
    if sum(allocation.quantity for allocation in allocations) < product.moq:
        yield OrderProblem(code=OrderProblemCode.BELOW_MOQ, product_id=product_id, moq=product.moq)


def find_order_failure(
    allocations_by_product: AllocationsByProduct,
    *,
    stored: StoredAllocations,
    products: Mapping[UUID, ProductTerms],
    units: Mapping[UUID, UnitState],
) -> OrderFailure | None:
    problems: list[OrderProblem] = []
    for product_id, allocations in allocations_by_product.items():
        product = products.get(product_id)
        problems += find_line_problems(allocations, product_id=product_id, product=product)
        for allocation in allocations:
            unit = units.get(allocation.storage_unit_id)
            problems += find_allocation_problems(allocation, stored=stored, unit=unit)
    if not problems:
        return None
    problems.sort(key=lambda problem: list(OrderProblemCode).index(problem.code))
    return OrderFailure(code=problems[0].code, problems=problems)

"""The rules of receiving. The app's `domain/receiving` applies the same ones before it sends."""

from collections.abc import Sequence

from stowline.errors import ConflictError, InvalidInputError
from stowline.shipments.schemas import (
    ReceiptLineInput,
    ReceiptRejectionDetails,
    Shipment,
    ShipmentAllocation,
    ShipmentLine,
)


def is_base_stale(line: ShipmentLine, counted: ReceiptLineInput) -> bool:
    is_damage_current = counted.base_damaged_quantity in (None, line.damaged_quantity)
    return counted.base_received_qty != line.received_qty or not is_damage_current


def is_note_missing(line: ShipmentLine, counted: ReceiptLineInput) -> bool:
    is_over_tolerance = (line.received_qty + counted.quantity) * 10 > line.expected_qty * 11
    return counted.quantity > 0 and is_over_tolerance and not counted.note


def validate_receipt(shipment: Shipment, counted_lines: Sequence[ReceiptLineInput]) -> None:
    lines = {line.id: line for line in shipment.lines}
    for counted in counted_lines:
        if counted.shipment_line_id not in lines:
            raise InvalidInputError(
                "unknown_shipment_line",
                f"shipmentLineId {counted.shipment_line_id} is not in shipment {shipment.number}",
            )
    pairs = [(lines[counted.shipment_line_id], counted) for counted in counted_lines]

    if stale_ids := [line.id for line, counted in pairs if is_base_stale(line, counted)]:
        raise ConflictError(
            "receipt_changed",
            "baseReceivedQty or baseDamagedQuantity differs from the line's current total",
            ReceiptRejectionDetails(shipment_line_ids=stale_ids, shipment=shipment),
        )
    if excess_ids := [line.id for line, counted in pairs if is_note_missing(line, counted)]:
        raise InvalidInputError(
            "note_required",
            "note is required where receivedQty would exceed expectedQty by more than 10%",
            ReceiptRejectionDetails(shipment_line_ids=excess_ids, shipment=shipment),
        )


def distribute_quantity(
    quantity: int, allocations: Sequence[ShipmentAllocation]
) -> list[tuple[ShipmentAllocation, int]]:
    """Fill `allocations` in order. The last one takes any excess."""
    shares = []
    for allocation in allocations[:-1]:
        share = min(quantity, max(0, allocation.quantity - allocation.received_quantity))
        shares.append((allocation, share))
        quantity -= share
    return [*shares, (allocations[-1], quantity)]

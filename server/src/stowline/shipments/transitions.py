"""The shipment state machine. A shipment starts as in transit."""

from stowline.shipments.models import ShipmentStatus as Status
from stowline.state_machine import Transition

OPEN_STATUSES = [Status.IN_TRANSIT, Status.ARRIVED, Status.PARTIALLY_RECEIVED]
STATUSES_WITH_RECEIPTS = [Status.PARTIALLY_RECEIVED, Status.RECEIVED]

ARRIVE = Transition("mark as arrived", [Status.IN_TRANSIT], Status.ARRIVED)
RECEIVE_PART = Transition("receive in part", OPEN_STATUSES, Status.PARTIALLY_RECEIVED)
# A received shipment still accepts pieces that are found later.
RECEIVE_ALL = Transition("receive in full", [*OPEN_STATUSES, Status.RECEIVED], Status.RECEIVED)
REVERSE_EXCESS = Transition("reverse an excess", [Status.RECEIVED], Status.RECEIVED)
REVERSE_PART = Transition("reverse a receipt", STATUSES_WITH_RECEIPTS, Status.PARTIALLY_RECEIVED)
REVERSE_ALL = Transition("reverse the only receipt", STATUSES_WITH_RECEIPTS, Status.ARRIVED)

"""The order state machine. An order starts as pending or failed."""

from stowline.orders.models import OrderStatus as Status
from stowline.state_machine import Transition

APPROVE = Transition("approve", [Status.PENDING], Status.APPROVED)
CANCEL = Transition("cancel", [Status.PENDING, Status.APPROVED], Status.CANCELLED)
SHIP = Transition("ship", [Status.APPROVED, Status.SHIPPED], Status.SHIPPED)
CLOSE_REMAINDER = Transition("close the remainder", [Status.SHIPPED], Status.SHIPPED)
DELIVER = Transition("deliver", [Status.SHIPPED], Status.DELIVERED)
# Follows the reversal of a receipt.
REOPEN = Transition("reopen", [Status.DELIVERED], Status.SHIPPED)

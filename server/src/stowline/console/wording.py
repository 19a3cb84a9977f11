"""The console's words for statuses, outcomes and errors."""

from enum import Enum
from typing import NamedTuple

from stowline.imports.kinds.registry import ImportKind
from stowline.invoices.models import InvoiceStatus
from stowline.orders.models import OrderStatus
from stowline.shipments.models import ShipmentStatus
from stowline.sites.models import BlanketPoEntryKind
from stowline.tickets.models import TicketCategory, TicketStatus
from stowline.users.models import Role


class Status(NamedTuple):
    label: str
    tone: str
    icon: str


# By class, because members of two string enums that have the same value are equal.
STATUSES: dict[type[Enum], dict[str, Status]] = {
    OrderStatus: {
        OrderStatus.PENDING: Status("Pending", "warning", "clock"),
        OrderStatus.APPROVED: Status("Approved", "primary", "check"),
        OrderStatus.SHIPPED: Status("Shipped", "info", "truck"),
        OrderStatus.DELIVERED: Status("Delivered", "success", "box"),
        OrderStatus.CANCELLED: Status("Cancelled", "neutral", "ban"),
        OrderStatus.FAILED: Status("Failed", "danger", "alert"),
    },
    ShipmentStatus: {
        ShipmentStatus.IN_TRANSIT: Status("In transit", "info", "truck"),
        ShipmentStatus.ARRIVED: Status("Arrived", "primary", "site"),
        ShipmentStatus.PARTIALLY_RECEIVED: Status("Partially received", "warning", "box"),
        ShipmentStatus.RECEIVED: Status("Received", "success", "check"),
    },
    InvoiceStatus: {
        InvoiceStatus.OPEN: Status("Open", "warning", "clock"),
        InvoiceStatus.PAID: Status("Paid", "success", "check"),
    },
    TicketStatus: {
        TicketStatus.OPEN: Status("Needs a reply", "warning", "chat"),
        TicketStatus.AWAITING_USER: Status("Answered", "info", "clock"),
        TicketStatus.CLOSED: Status("Closed", "neutral", "check"),
    },
}

LABELS: dict[str, str] = {
    Role.MEMBER: "Member",
    Role.HELPDESK: "Helpdesk agent",
    Role.ADMIN: "Administrator",
    TicketCategory.ORDER_ISSUE: "Order issue",
    TicketCategory.QUOTE: "Quote",
    TicketCategory.PRODUCT_INFO: "Product information",
    BlanketPoEntryKind.ADJUSTMENT: "Balance set",
    BlanketPoEntryKind.APPROVAL: "Order approved",
    BlanketPoEntryKind.CANCELLATION: "Order cancelled",
    ImportKind.SITES: "Sites",
    ImportKind.USERS: "Users",
    ImportKind.PRODUCTS: "Products",
    ImportKind.STORAGE_UNITS: "Storage units",
}


class Notice(Enum):
    """Shown after a redirect. The URL carries only the name, so a link cannot inject text."""

    ORDER_APPROVED = "Order approved."
    ORDER_CANCELLED = "Order cancelled."
    REMAINDER_CLOSED = "The remainder is closed."
    SHIPMENT_RECORDED = "Shipment recorded. The site's team has been notified."
    SHIPMENT_ARRIVED = "Shipment marked as arrived."
    INVOICE_POSTED = "Invoice posted."
    INVOICE_PAID = "Invoice marked as paid."
    REPLY_SENT = "Reply sent."
    TICKET_CLOSED = "Ticket closed."
    USER_SAVED = "User saved."
    USER_DEACTIVATED = "User deactivated and signed out everywhere."
    USER_ACTIVATED = "User reactivated."
    USER_UNLOCKED = "Sign-in unlocked."
    SITE_SAVED = "Site saved."
    BALANCE_SET = "Balance set."
    SUPPLIER_SAVED = "Supplier saved."
    KEY_REVOKED = "API key revoked."
    SIGNED_OUT = "You are signed out."


# The key of an error that belongs to no single field.
WHOLE_FORM = ""

# The field and the message for each error code that a form can cause. A message may name a detail.
FORM_ERRORS = {
    "account_not_found": ("email", "No account has this address. Ask your administrator."),
    "account_locked": (
        WHOLE_FORM,
        "Too many wrong codes. Try again tomorrow, or ask an administrator to unlock your account.",
    ),
    "code_recently_sent": (
        "code",
        "A code was just sent. Enter it, or ask for another in {retryAfterSeconds} seconds.",
    ),
    "rate_limited": (WHOLE_FORM, "Too many attempts. Try again in {retryAfterSeconds} seconds."),
    "mail_unavailable": (WHOLE_FORM, "The code could not be sent. Try again in a moment."),
    "wrong_code": ("code", "That code is not right. Attempts left: {remainingAttemptCount}."),
    "code_expired": ("code", "That code has expired. Ask for a new one."),
    "too_many_attempts": ("code", "Too many attempts with this code. Ask for a new one."),
    "role_required": (
        WHOLE_FORM,
        "The console is for administrators and helpdesk agents. Use the Stowline app.",
    ),
    "invalid_transition": (
        WHOLE_FORM,
        "The status changed since this page was loaded, so nothing was done.",
    ),
    "no_remainder": (WHOLE_FORM, "This order has nothing left to ship."),
    "exceeds_remainder": ("lines", "A quantity is more than what is left to ship."),
    "invoice_number_in_use": ("number", "This supplier already has an invoice with this number."),
    "unsupported_file_type": ("file", "This type of file cannot be attached here."),
    "file_too_large": ("file", "Choose a file of at most 10 MB."),
    "media_storage_unavailable": ("file", "The server could not store the file. Try again later."),
    "email_taken": ("email", "This address already has an account."),
    "last_administrator": (
        WHOLE_FORM,
        "This is the only active administrator. Make someone else one first.",
    ),
    "site_code_taken": ("code", "Another site has this code."),
    "currency_in_use": ("currency", "The site has orders, so its currency cannot change."),
}

# The title and the advice of the error page, by status code.
ERROR_PAGES = {
    403: ("You cannot open this page", "It is for administrators. Ask one if you need access."),
    404: ("Page not found", "The link may be old, or the record may belong to someone else."),
    413: ("The file is too large", "Go back and choose a smaller one. The form states the limit."),
    500: ("Something went wrong", "Go back and try again. If it repeats, tell your operator."),
    503: ("Stowline is unavailable", "Wait a moment, then try again."),
}
EXPIRED_FORM_PAGE = ("This form has expired", "Go back, reload the page and try again.")
BAD_REQUEST_PAGE = ("This request is not valid", "Go back, check what you entered and try again.")

"""The sample organizations, with their sites and people."""

from dataclasses import dataclass

from dev.import_rows import Row
from stowline.users.models import Role


@dataclass(frozen=True)
class Person:
    mailbox: str
    display_name: str
    role: Role
    site_codes: list[str]
    description: str


@dataclass(frozen=True)
class SampleOrganization:
    name: str
    subdomain: str
    sites: list[Row]
    # The first is the administrator.
    people: list[Person]

    def get_email(self, person: Person) -> str:
        return f"{person.mailbox}@{self.subdomain}.example.com"


ADMINISTRATOR = Person(
    "admin",
    "Priya Raman",
    Role.ADMIN,
    ["ASH-1", "DAL-2", "FRA-1"],
    "Administrator, for the console",
)
BUYER = Person(
    "buyer", "Maya Chen", Role.MEMBER, ["ASH-1", "DAL-2", "FRA-1"], "Buyer at all three sites"
)
TEAMMATE = Person(
    "dock", "Luis Ortega", Role.MEMBER, ["ASH-1", "DAL-2"], "Receiver in Ashburn and Dallas"
)
HELPDESK_AGENT = Person(
    "helpdesk", "Sam Whitfield", Role.HELPDESK, ["ASH-1"], "Helpdesk agent, for the console"
)

HALCYON = SampleOrganization(
    name="Halcyon Data Centers",
    subdomain="halcyon",
    people=[ADMINISTRATOR, BUYER, TEAMMATE, HELPDESK_AGENT],
    sites=[
        {
            "code": "ASH-1",
            "name": "Ashburn Campus",
            "city": "Ashburn, VA",
            "ship_to_address": "Dock 4, 21800 Fiber Ridge Drive, Ashburn, VA 20147",
            "blanket_po_number": "BPO-4500182",
            "blanket_po_remaining": "250000.00",
            "currency": "USD",
            "tax_rate": "6",
            "freight_fee": "45.00",
        },
        {
            "code": "DAL-2",
            "name": "Dallas North",
            "city": "Plano, TX",
            "ship_to_address": "Receiving, 3150 Switchyard Parkway, Plano, TX 75074",
            "blanket_po_number": "BPO-4500207",
            "blanket_po_remaining": "42000.00",
            "currency": "USD",
            "tax_rate": "8.25",
            "freight_fee": "60.00",
        },
        {
            "code": "FRA-1",
            "name": "Frankfurt Ostend",
            "city": "Frankfurt am Main",
            "ship_to_address": "Tor 2, Am Glasfaserring 18, 60314 Frankfurt am Main",
            "blanket_po_number": "BPO-4600031",
            "blanket_po_remaining": "120000.00",
            "currency": "EUR",
            "tax_rate": "19",
            "freight_fee": "35.00",
        },
    ],
)

NORTHGATE_OWNER = Person(
    "owner", "Jordan Blake", Role.ADMIN, ["HIL-1"], "Another organization, with its own data"
)

NORTHGATE = SampleOrganization(
    name="Northgate Colocation",
    subdomain="northgate",
    people=[NORTHGATE_OWNER],
    sites=[
        {
            "code": "HIL-1",
            "name": "Hillsboro West",
            "city": "Hillsboro, OR",
            "ship_to_address": "Dock B, 7420 Cold Aisle Way, Hillsboro, OR 97124",
            "blanket_po_number": "PO-88120",
            "blanket_po_remaining": "30000.00",
            "currency": "USD",
        },
    ],
)

"""Each site's products and storage units, as import rows."""

from collections.abc import Callable, Iterator
from dataclasses import dataclass
from itertools import chain
from random import Random

from dev.import_rows import Row
from dev.seed.parts import cabling, network, servers, supplies
from dev.seed.parts.part import Part
from stowline.catalog.models import StorageUnitKind

# GS1 reserves this prefix for use inside a company, so no real product has these numbers.
GTIN_PREFIX = "200451"
# The share of its target that a unit holds. Most units are well stocked.
FILL_RATIOS = [0, 0.1, 0.25, 0.4, 0.6, 0.75, 0.85, 0.9, 1, 1, 1, 1, 1, 1, 1.1]
BUILDINGS = ["Building A", "Building B"]
SLOTS_PER_SHELF = 8


@dataclass(frozen=True)
class Family:
    generate_parts: Callable[[], Iterator[Part]]
    supplier: str
    lead_time_days: int
    module: str
    unit_kind: StorageUnitKind


BIN, DRAWER, VENDING = StorageUnitKind.BIN, StorageUnitKind.DRAWER, StorageUnitKind.VENDING
FAMILIES = [
    Family(network.generate_optics, "Lumen Ridge Optics", 5, "Optics cage", DRAWER),
    Family(network.generate_direct_attach_cables, "Lumen Ridge Optics", 7, "Optics cage", BIN),
    Family(network.generate_switches, "Meridian Systems", 28, "Spares room", BIN),
    Family(cabling.generate_fiber_cords, "Lumen Ridge Optics", 4, "Cable store", BIN),
    Family(cabling.generate_copper_cords, "Tristate Cable", 3, "Cable store", BIN),
    Family(cabling.generate_power_cords, "Tristate Cable", 3, "Cable store", BIN),
    Family(servers.generate_drives, "Meridian Systems", 10, "Spares room", DRAWER),
    Family(servers.generate_memory_modules, "Meridian Systems", 10, "Spares room", DRAWER),
    Family(servers.generate_chassis_parts, "Ironwood Rack Supply", 14, "Spares room", BIN),
    Family(supplies.generate_rack_panels, "Ironwood Rack Supply", 6, "Dock", BIN),
    Family(supplies.generate_consumables, "Keystone Industrial", 2, "Dock", VENDING),
    Family(supplies.generate_apparel, "Keystone Industrial", 2, "Dock", VENDING),
]


def create_gtin(item_number: int) -> str:
    digits = f"{GTIN_PREFIX}{item_number:06}"
    weighted_sum = sum(int(digit) * (3 if index % 2 else 1) for index, digit in enumerate(digits))
    return f"{digits}{-weighted_sum % 10}"


def create_product_row(family: Family, part: Part, item_number: int, price_factor: float) -> Row:
    price = part.price * price_factor
    supplier_initials = "".join(word[0] for word in family.supplier.split())
    return {
        "supplier": family.supplier,
        "supplier_sku": f"{supplier_initials}-{10_000 + item_number * 7}",
        "part_number": part.part_number,
        "manufacturer": part.manufacturer,
        "name": part.name,
        "unit_price": f"{price:.4f}" if price < 0.1 else f"{price:.2f}",
        "moq": part.moq,
        "lead_time_days": family.lead_time_days,
        "gtin": create_gtin(item_number) if part.pack_quantity else "",
        "pack_quantity": part.pack_quantity or 1,
        **part.specs,
    }


def list_parts() -> list[tuple[Family, Part]]:
    return [(family, part) for family in FAMILIES for part in family.generate_parts()]


def create_product_rows(*, price_factor: float) -> list[Row]:
    return [
        create_product_row(family, part, item_number, price_factor)
        for item_number, (family, part) in enumerate(list_parts(), start=1)
    ]


def choose_restock_target(part: Part, random: Random) -> int:
    if part.price > 1000:
        return 2
    return max(part.moq, 2 if part.price > 100 else 5) * random.choice([3, 4, 5, 6])


def create_unit_rows(*, site_code: str, unit_count: int) -> list[Row]:
    """The rows depend only on the arguments, so every seeded database has the same stock."""
    random = Random(site_code)
    first_part, *other_parts = list_parts()
    # The first part has a unit in each building, so that its order can be split between them.
    stocked_parts = chain([first_part] * 2, random.sample(other_parts, unit_count - 2))
    rows: list[Row] = []
    for index, (family, part) in enumerate(stocked_parts):
        target = choose_restock_target(part, random)
        shelf_index, slot_index = divmod(index, SLOTS_PER_SHELF)
        rows.append(
            {
                "building": BUILDINGS[index % len(BUILDINGS)],
                "module": family.module,
                "unit_code": f"{family.unit_kind[0].upper()}{shelf_index + 1:02}-{slot_index + 1}",
                "kind": family.unit_kind,
                "barcode": f"{site_code}-{index + 1:04}",
                "restock_target": target,
                "on_hand": round(target * random.choice(FILL_RATIOS)),
                "part_number": part.part_number,
            }
        )
    rows[0] = {**rows[0], "restock_target": 50, "on_hand": 18}
    return rows

from collections.abc import Iterator
from itertools import product

from dev.seed.parts.part import Part

# Grade, connector, fiber count, jacket color, price without length
FIBER_CORDS = [
    ("OM4", "LC", 2, "Aqua", 7.40),
    ("OS2", "LC", 2, "Yellow", 6.20),
    ("OM4", "MPO", 12, "Aqua", 42.00),
    ("OS2", "MPO", 12, "Yellow", 48.00),
]
COLOR_CODES = {"Blue": "BU", "Red": "RD", "Yellow": "YL", "Green": "GR", "Black": "BL"}


def generate_fiber_cords() -> Iterator[Part]:
    for cord, length in product(FIBER_CORDS, [1, 2, 3, 5, 7, 10, 15, 20, 30]):
        grade, connector, fiber_count, color, base_price = cord
        yield Part(
            "Corning",
            f"0{fiber_count:02}{grade}{connector}-{length:03}M",
            f"{grade} {connector} fiber patch cord, {length} m",
            base_price + 0.35 * fiber_count * length,
            {
                "Fiber": f"{grade}, {fiber_count} strands",
                "Connector": f"{connector} to {connector}",
                "Length": f"{length} m",
                "Jacket": f"{color}, low smoke",
            },
            moq=5,
            pack_quantity=1,
        )


def generate_copper_cords() -> Iterator[Part]:
    for (color, code), length in product(COLOR_CODES.items(), [1, 3, 5, 7, 10, 14, 20]):
        yield Part(
            "Panduit",
            f"UTP28X{length}{code}",
            f"Cat6A slim patch cord, {color.lower()}, {length} ft",
            4.10 + 0.42 * length,
            {"Category": "6A", "Length": f"{length} ft", "Color": color, "Wire gauge": "28 AWG"},
            moq=10,
            pack_quantity=10,
        )


def generate_power_cords() -> Iterator[Part]:
    types = [("C13", "C14", 15, 5.80), ("C19", "C20", 20, 11.40)]
    for cord, color, length in product(types, ["Black", "Blue", "Red"], [2, 3, 4, 6]):
        connector, plug, current, base_price = cord
        yield Part(
            "Eaton",
            f"P{connector[1:]}-{length:03}-{COLOR_CODES[color]}",
            f"{connector} to {plug} locking power cord, {color.lower()}, {length} ft",
            base_price + 0.75 * length,
            {"Rating": f"{current} A, 250 V", "Length": f"{length} ft", "Color": color},
            moq=6,
            pack_quantity=6,
        )

from collections.abc import Iterator
from itertools import product

from dev.seed.parts.part import Part

# Manufacturer, part number, name, price, pieces in a pack, material
CONSUMABLES = [
    ("Chatsworth", "12639-001", "M6 cage nut and screw", 0.38, 100, "Zinc-plated steel"),
    ("Chatsworth", "12638-001", "12-24 cage nut and screw", 0.36, 100, "Zinc-plated steel"),
    ("Panduit", "PLT2S-M0", "Cable tie, black, 7.4 in", 0.0542, 500, "Nylon 6.6"),
    ("Panduit", "HLS-75R0", "Hook-and-loop roll, 75 ft", 31.80, 1, "Polyethylene and nylon"),
    ("Brady", "M21-750-427", "Self-laminating label cartridge", 36.25, 1, "Vinyl"),
    ("US Conec", "9393", "One-click fiber cleaner, LC", 48.00, 1, "Woven dry cloth"),
    ("US Conec", "7104", "One-click fiber cleaner, MPO", 71.50, 1, "Woven dry cloth"),
    ("Chemtronics", "QBE-200", "Lint-free fiber wipe", 0.11, 200, "Cellulose blend"),
    ("Desco", "13420", "Static shielding bag, 6 x 10 in", 0.19, 100, "Metallized film"),
    ("Desco", "09070", "ESD wrist strap with 6 ft cord", 14.60, 1, "Conductive elastic"),
    ("3M", "1100", "Foam earplugs, pair", 0.17, 200, "Polyurethane foam"),
    ("3M", "SF401AF", "Safety glasses, clear, anti-fog", 6.45, 20, "Polycarbonate"),
    ("Dow", "TC-5622-3G", "Thermal compound, 3 g syringe", 8.90, 10, "Silicone"),
]
# Manufacturer, part number, name, price, rating
APPAREL = [
    ("Ansell", "11-840", "Nitrile-coated work gloves", 4.85, "ANSI abrasion 5"),
    ("Ansell", "11-541", "Cut-resistant gloves", 11.20, "ANSI cut A4"),
    ("Ergodyne", "8210Z", "High-visibility vest", 9.75, "ANSI class 2"),
]


def generate_consumables() -> Iterator[Part]:
    for manufacturer, part_number, name, price, pack_quantity, material in CONSUMABLES:
        specs = {"Material": material}
        yield Part(manufacturer, part_number, name, price, specs, pack_quantity, pack_quantity)


def generate_apparel() -> Iterator[Part]:
    for item, size in product(APPAREL, ["S", "M", "L", "XL"]):
        manufacturer, part_number, name, price, rating = item
        specs = {"Size": size, "Rating": rating}
        yield Part(manufacturer, f"{part_number}-{size}", f"{name}, {size}", price, specs, 12, 12)


def generate_rack_panels() -> Iterator[Part]:
    types = [
        ("BLK", "blanking panel", 4.20),
        ("BRS", "brush panel", 21.00),
        ("HCM", "cable manager", 33.00),
    ]
    for (code, name, price), height in product(types, [1, 2, 4]):
        yield Part(
            "Chatsworth",
            f"{code}-19-{height}U",
            f"{height}U {name}, 19 in",
            price * (1 + height) / 2,
            {"Height": f"{height}U", "Width": "19 in", "Color": "Black"},
            moq=5,
        )

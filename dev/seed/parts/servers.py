from collections.abc import Iterator
from itertools import product

from dev.seed.parts.part import Part


def generate_drives() -> Iterator[Part]:
    vendors = [("Samsung", "MZQL2", 128), ("Micron", "MTFDKCC", 119), ("Kioxia", "KCD8XRUG", 124)]
    for (manufacturer, prefix, price_per_terabyte), size in product(vendors, [1.92, 3.84, 7.68]):
        yield Part(
            manufacturer,
            prefix + str(size).replace(".", "T"),
            f"{size} TB NVMe U.2 SSD",
            round(price_per_terabyte * size) + 40,
            {"Capacity": f"{size} TB", "Interface": "PCIe 4.0 x4", "Endurance": "1 DWPD"},
            pack_quantity=1,
        )
    for size, interface in product([12, 16, 20, 24], ["SATA", "SAS"]):
        yield Part(
            "Seagate",
            f"ST{size}000NM00{'2' if interface == 'SATA' else '7'}H",
            f"Exos {size} TB {interface} hard drive",
            17.5 * size + (45 if interface == "SATA" else 62),
            {"Capacity": f"{size} TB", "Interface": interface, "Speed": "7,200 rpm"},
            moq=2,
            pack_quantity=1,
        )


def generate_memory_modules() -> Iterator[Part]:
    generations = [("DDR4", 3200, 2.9), ("DDR5", 4800, 4.2), ("DDR5", 5600, 4.7)]
    for (generation, speed, price_per_gigabyte), size in product(generations, [16, 32, 64, 128]):
        yield Part(
            "SK hynix",
            f"HMR{size:03}G{generation[-1]}-{speed}",
            f"{size} GB {generation}-{speed} RDIMM",
            price_per_gigabyte * size + 12,
            {"Capacity": f"{size} GB", "Speed": f"{speed:,} MT/s", "Error correction": "ECC"},
            moq=4,
        )


def generate_chassis_parts() -> Iterator[Part]:
    vendors = [("Dell", "450"), ("HPE", "P38"), ("Supermicro", "MCP")]
    for (manufacturer, prefix), power in product(vendors, [800, 1100, 1600, 2400]):
        yield Part(
            manufacturer,
            f"{prefix}-{power:04}-PS",
            f"{power} W hot-plug power supply",
            96 + 0.21 * power,
            {"Output": f"{power} W", "Efficiency": "80 Plus Titanium", "Input": "200 to 240 V"},
        )
    for (manufacturer, prefix), height in product(vendors, [1, 2, 4]):
        specs = {"Chassis": f"{height}U"}
        yield Part(
            manufacturer,
            f"{prefix}-{height}U-RAIL",
            f"{height}U sliding rail kit",
            68 + 19 * height,
            specs | {"Rack depth": "24 to 36 in", "Mounting": "Tool-less, square hole"},
        )
        yield Part(
            manufacturer,
            f"{prefix}-{height}U-FAN",
            f"{height}U hot-swap fan module",
            27 + 8 * height,
            specs | {"Rotor": "Dual, counter-rotating"},
            moq=2,
        )

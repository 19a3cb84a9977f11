from collections.abc import Iterator
from itertools import product

from dev.seed.parts.part import Part

# Form factor, gigabits per second, standard, reach, fiber, connector, price
OPTICS = [
    ("SFP+", 10, "SR", "300 m", "OM3 multimode", "LC duplex", 24.50),
    ("SFP+", 10, "LR", "10 km", "OS2 single-mode", "LC duplex", 38.00),
    ("SFP28", 25, "SR", "100 m", "OM4 multimode", "LC duplex", 46.00),
    ("SFP28", 25, "LR", "10 km", "OS2 single-mode", "LC duplex", 72.00),
    ("QSFP+", 40, "SR4", "150 m", "OM4 multimode", "MPO-12", 58.00),
    ("QSFP28", 100, "SR4", "100 m", "OM4 multimode", "MPO-12", 119.00),
    ("QSFP28", 100, "CWDM4", "2 km", "OS2 single-mode", "LC duplex", 214.00),
    ("QSFP28", 100, "LR4", "10 km", "OS2 single-mode", "LC duplex", 389.00),
    ("QSFP-DD", 400, "DR4", "500 m", "OS2 single-mode", "MPO-12 APC", 649.00),
    ("QSFP-DD", 400, "FR4", "2 km", "OS2 single-mode", "LC duplex", 799.00),
]
OPTIC_VENDORS = [("Cisco", "", 1.0), ("Arista", "-AR", 0.94), ("Juniper", "-JN", 1.06)]

# Manufacturer, part number, name, ports, price
SWITCHES = [
    ("Cisco", "C9300-48P", "Catalyst 9300 48-port PoE+ switch", "48 x 1G", 5890.00),
    ("Cisco", "C9300-24T", "Catalyst 9300 24-port switch", "24 x 1G", 3140.00),
    ("Cisco", "N9K-C93180YC-FX3", "Nexus 9300 leaf switch", "48 x 25G, 6 x 100G", 14250.00),
    ("Arista", "DCS-7050CX3-32S", "7050X3 spine switch", "32 x 100G", 18900.00),
    ("Juniper", "QFX5120-48Y", "QFX5120 leaf switch", "48 x 25G, 8 x 100G", 12780.00),
]


def generate_optics() -> Iterator[Part]:
    for (manufacturer, suffix, price_factor), optic in product(OPTIC_VENDORS, OPTICS):
        form_factor, speed, standard, reach, fiber, connector, price = optic
        yield Part(
            manufacturer,
            f"{form_factor.rstrip('+28')}-{speed}G-{standard}{suffix}",
            f"{speed}G {standard} {form_factor} transceiver",
            price * price_factor,
            {"Form factor": form_factor, "Reach": reach, "Fiber": fiber, "Connector": connector},
            moq=10 if speed <= 25 else 2,
        )


def generate_direct_attach_cables() -> Iterator[Part]:
    types = [("SFP28", 25, 19), ("QSFP28", 100, 36), ("QSFP-DD", 400, 98)]
    for (connector, speed, base_price), length in product(types, [1, 2, 3]):
        yield Part(
            "Amphenol",
            f"DAC-{speed}G-{length:02}M",
            f"{speed}G {connector} direct attach cable, {length} m",
            base_price + 6.5 * length,
            {"Connector": connector, "Length": f"{length} m", "Wire gauge": "30 AWG"},
            moq=4,
        )


def generate_switches() -> Iterator[Part]:
    for manufacturer, part_number, name, ports, price in SWITCHES:
        specs = {"Ports": ports, "Height": "1U", "Airflow": "Front to back"}
        yield Part(manufacturer, part_number, name, price, specs)

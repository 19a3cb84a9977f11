from dataclasses import dataclass


@dataclass(frozen=True)
class Part:
    manufacturer: str
    part_number: str
    name: str
    price: float
    specs: dict[str, str]
    moq: int = 1
    # The pieces in a retail pack, for a part that is sold with a GTIN.
    pack_quantity: int | None = None

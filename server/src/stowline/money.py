"""Cost arithmetic. The app's `domain/money` is tested against the same cases."""

from collections.abc import Iterable
from dataclasses import dataclass
from decimal import ROUND_HALF_UP, Decimal

from babel.numbers import get_currency_precision


@dataclass(frozen=True)
class OrderCosts:
    subtotal: Decimal
    tax: Decimal
    freight: Decimal

    @property
    def total(self) -> Decimal:
        return self.subtotal + self.tax + self.freight


def round_money(amount: Decimal, currency: str) -> Decimal:
    minor_unit = Decimal(1).scaleb(-get_currency_precision(currency))
    return amount.quantize(minor_unit, rounding=ROUND_HALF_UP)


def calculate_line_amount(*, quantity: int, unit_price: Decimal, currency: str) -> Decimal:
    return round_money(quantity * unit_price, currency)


def calculate_order_costs(
    line_amounts: Iterable[Decimal], *, tax_rate: Decimal, freight_fee: Decimal, currency: str
) -> OrderCosts:
    """`tax_rate` is a percentage of the subtotal."""
    subtotal = round_money(sum(line_amounts, Decimal(0)), currency)
    return OrderCosts(
        subtotal=subtotal,
        tax=round_money(subtotal * tax_rate / 100, currency),
        freight=round_money(freight_fee, currency),
    )

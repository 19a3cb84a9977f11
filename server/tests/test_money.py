"""The app runs the same cases, so both sides compute the same amounts."""

import json
from decimal import Decimal
from pathlib import Path
from typing import Any

import pytest

from stowline.money import calculate_line_amount, calculate_order_costs, round_money

CASES_PATH = Path(__file__).parents[2] / "src" / "domain" / "moneyCases.json"
CASES = json.loads(CASES_PATH.read_text(encoding="utf-8"))


@pytest.mark.parametrize("case", CASES["lineAmounts"], ids=lambda case: case["name"])
def test_calculate_line_amount(case: dict[str, Any]) -> None:
    amount = calculate_line_amount(
        quantity=case["quantity"], unit_price=Decimal(case["unitPrice"]), currency=case["currency"]
    )

    assert str(amount) == case["expected"]


@pytest.mark.parametrize("case", CASES["orderCosts"], ids=lambda case: case["name"])
def test_calculate_order_costs(case: dict[str, Any]) -> None:
    costs = calculate_order_costs(
        map(Decimal, case["lineAmounts"]),
        tax_rate=Decimal(case["taxRate"]),
        freight_fee=Decimal(case["freightFee"]),
        currency=case["currency"],
    )

    assert {name: str(getattr(costs, name)) for name in case["expected"]} == case["expected"]


@pytest.mark.parametrize("decimal_count", CASES["currenciesByDecimalCount"])
def test_round_money_uses_the_minor_unit_of_the_currency(decimal_count: str) -> None:
    currencies = CASES["currenciesByDecimalCount"][decimal_count]

    exponents = {round_money(Decimal(1), currency).as_tuple().exponent for currency in currencies}

    assert exponents == {-int(decimal_count)}

from decimal import Decimal

import pytest

from stowline.imports.errors import CellError
from stowline.imports.numbers import DecimalSeparator, list_currency_markers, parse_number
from tests.factories.imports import PRODUCT_HEADER, import_products, list_products

SEMICOLON_HEADER = PRODUCT_HEADER.replace(",", ";")


def parse_amount(text, currency="USD"):
    markers = list_currency_markers(currency)
    return parse_number(text, markers=markers, resolve_separator=lambda _digits: None)


async def list_prices(warehouse):
    return [product.unit_price for product in await list_products(warehouse)]


@pytest.mark.parametrize(
    ("text", "currency", "expected"),
    [
        ("$1,234.50", "USD", "1234.50"),
        ("US$ 12", "USD", "12"),
        ("12.5 usd", "USD", "12.5"),
        ("$9.99", "CAD", "9.99"),
        ("1.234,50 €", "EUR", "1234.50"),
        ("1 234,5", "EUR", "1234.5"),
        ("1'234.50", "CHF", "1234.50"),
        ("1,23,456.70", "INR", "123456.70"),
        ("1.234.567", "EUR", "1234567"),
        ("0,054", "EUR", "0.054"),
        ("5.42E-02", "USD", "0.0542"),
        (".5", "USD", "0.5"),
        ("-$3", "USD", "-3"),
    ],
)
def test_amount_with_one_reading_is_parsed(text, currency, expected):
    assert parse_amount(text, currency) == Decimal(expected)


@pytest.mark.parametrize("text", ["N/A", "NaN", "1,2,3", "12.5.1", "12 per box", "(5)", "5-7", "."])
def test_text_that_is_no_number_is_refused(text):
    with pytest.raises(CellError, match="Enter a number"):
        parse_amount(text)


def test_amount_in_another_currency_is_refused():
    with pytest.raises(CellError, match="in USD, without “€”"):
        parse_amount("€12")


async def test_ambiguous_price_is_refused_with_both_readings(warehouse):
    result = await import_products(warehouse, "N;A;Acme;Nut;1.234", header=SEMICOLON_HEADER)

    assert "could be 1.234 or 1234" in result.problems[0].cause


async def test_later_row_settles_an_ambiguous_price(warehouse):
    rows = ["N;A;Acme;Nut;1.234", "N;B;Acme;Bolt;0,50"]

    await import_products(warehouse, *rows, header=SEMICOLON_HEADER)

    assert await list_prices(warehouse) == [Decimal(1234), Decimal("0.50")]


async def test_file_with_both_separators_settles_nothing(warehouse):
    rows = ["N,A,Acme,Nut,1.234", 'N,B,Acme,Bolt,"0,50"', "N,C,Acme,Rail,0.50"]

    result = await import_products(warehouse, *rows)

    assert result.problem_cells == [(2, "unit_price")]


async def test_chosen_separator_settles_an_ambiguous_price(warehouse):
    await import_products(
        warehouse,
        "N;A;Acme;Nut;1,234",
        header=SEMICOLON_HEADER,
        decimal_separator=DecimalSeparator.COMMA,
    )

    assert await list_prices(warehouse) == [Decimal("1.234")]


async def test_comma_separated_file_has_a_decimal_point(warehouse):
    await import_products(warehouse, "N,A,Acme,Nut,2.665")

    assert await list_prices(warehouse) == [Decimal("2.665")]


async def test_count_with_one_whole_reading_is_a_thousands_group(warehouse):
    await import_products(warehouse, "N;A;Acme;Nut;2;1.500", header=f"{SEMICOLON_HEADER};moq")

    assert [product.moq for product in await list_products(warehouse)] == [1500]


async def test_count_with_two_whole_readings_is_refused(warehouse):
    result = await import_products(
        warehouse, "N,A,Acme,Nut,2,1.000", header=f"{PRODUCT_HEADER},moq"
    )

    assert "could be 1 or 1000" in result.problems[0].cause

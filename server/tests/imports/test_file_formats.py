from datetime import date
from decimal import Decimal

import pytest

from stowline.imports import limits
from stowline.imports.errors import UnreadableFileError
from stowline.imports.files.csv_file import BLOCK_BYTE_COUNT
from tests.factories.imports import (
    PRODUCT_HEADER,
    create_workbook,
    import_products,
    join_lines,
    list_products,
    run_import,
)

HEADINGS = PRODUCT_HEADER.split(",")
ROW = "Northline,00451,Würth,Cage nut €,1234.50"
CLEAN_FILE = join_lines(PRODUCT_HEADER, ROW)
CELLS = ["Northline", "00451", "Würth", "Cage nut €", 1234.5]

SAVED_FORMS = {
    "utf-8": CLEAN_FILE,
    "utf-8-with-mark": CLEAN_FILE.encode("utf-8-sig"),
    "windows-1252": CLEAN_FILE.encode("cp1252"),
    "utf-16-with-tabs": CLEAN_FILE.replace(",", "\t").encode("utf-16"),
    "crlf": CLEAN_FILE.replace("\n", "\r\n"),
    "cr": CLEAN_FILE.replace("\n", "\r"),
    "semicolons-and-decimal-comma": CLEAN_FILE.replace(",", ";").replace("1234.50", "1.234,50"),
    "title-and-blank-rows": join_lines("Price list, 2027", "", PRODUCT_HEADER, ",,,,", ROW, ""),
    "repeated-header": join_lines(PRODUCT_HEADER, ROW, PRODUCT_HEADER),
    "usual-headings": join_lines("Vendor,MPN,Mfr.,Description,UNIT PRICE (USD)", ROW),
    "currency-symbol": CLEAN_FILE.replace("1234.50", '"$1,234.50"'),
    "text-formula": CLEAN_FILE.replace("00451", '="00451"'),
    "padded-values": CLEAN_FILE.replace(",", " ,\N{NO-BREAK SPACE}"),
    "decomposed-accent": CLEAN_FILE.replace("ü", "u\N{COMBINING DIAERESIS}"),
    "workbook": create_workbook(["Price list"], [], HEADINGS, CELLS),
    "workbook-with-zero-padding": create_workbook(
        HEADINGS, [CELLS[0], 451, *CELLS[2:]], number_formats={"B2": "00000"}
    ),
}


@pytest.mark.parametrize("content", SAVED_FORMS.values(), ids=SAVED_FORMS)
async def test_saved_form_gives_the_same_product(warehouse, content):
    await run_import(warehouse, "products", content)

    [product] = await list_products(warehouse)
    assert (product.part_number, product.manufacturer, product.name, product.unit_price) == (
        "00451",
        "Würth",
        "Cage nut €",
        Decimal("1234.50"),
    )


async def test_windows_text_is_recognized_after_a_long_ascii_start(warehouse):
    blank_rows = ",,,,\n" * (BLOCK_BYTE_COUNT // 4)
    content = f"{PRODUCT_HEADER}\n{blank_rows}{ROW}\n".encode("cp1252")

    await run_import(warehouse, "products", content)

    assert [product.manufacturer for product in await list_products(warehouse)] == ["Würth"]


async def test_lone_euro_sign_is_read_as_utf_8(warehouse):
    await import_products(warehouse, "N,X-1,€Acme,Nut,1")

    assert [product.manufacturer for product in await list_products(warehouse)] == ["€Acme"]


async def test_row_numbers_count_title_and_blank_rows(warehouse):
    content = join_lines("Price list", "", PRODUCT_HEADER, ROW, "", "Northline,,Acme,Nut,1")

    result = await run_import(warehouse, "products", content)

    assert result.problem_cells == [(6, "part_number")]


async def test_unquoted_comma_does_not_shift_a_price_into_the_next_column(warehouse):
    result = await import_products(
        warehouse, "N,X-1,Acme,Nut,12,50,", header=f"{PRODUCT_HEADER},moq"
    )

    assert "7 values and the header has 6" in result.problems[0].cause


async def test_value_without_a_heading_is_a_problem(warehouse):
    result = await run_import(warehouse, "products", create_workbook(HEADINGS, [*CELLS, "extra"]))

    assert result.problem_cells == [(2, "F")]


@pytest.mark.parametrize(
    ("cell", "cause"),
    [
        (date(2027, 3, 1), "turned this into a date"),
        ("1.23457E+11", "lost digits"),
        (1234567890123456789, "lost digits"),
        ("#N/A", "formula's error"),
    ],
)
async def test_part_number_that_a_spreadsheet_damaged_is_a_problem(warehouse, cell, cause):
    workbook = create_workbook(HEADINGS, [CELLS[0], cell, *CELLS[2:]])

    result = await run_import(warehouse, "products", workbook)

    assert cause in result.problems[0].cause


async def test_workbook_price_loses_floating_point_noise(warehouse):
    await run_import(warehouse, "products", create_workbook(HEADINGS, [*CELLS[:4], 1.1 * 3]))

    assert [product.unit_price for product in await list_products(warehouse)] == [Decimal("3.3")]


@pytest.mark.parametrize(
    "number_format",
    [
        '_("$"* #,##0.00_);_("$"* \\(#,##0.00\\);_("$"* "-"??_);_(@_)',
        "[$$-409]#,##0.00;[Red]\\-[$$-409]#,##0.00",
        "[$USD]\\ #,##0.00",
        "[$-409]#,##0.00_ ",
        "$0.00",
    ],
)
async def test_price_formatted_in_the_sites_currency_is_read(warehouse, number_format):
    workbook = create_workbook(HEADINGS, [*CELLS[:4], 12.5], number_formats={"E2": number_format})

    await run_import(warehouse, "products", workbook)

    assert [product.unit_price for product in await list_products(warehouse)] == [Decimal("12.5")]


@pytest.mark.parametrize(
    ("coordinate", "number_format", "cause"),
    [
        ("E2", '#,##0.00\\ "€"', "Enter a number in USD, without “€”."),
        ("E2", "[$£-809]#,##0.00", "Enter a number in USD, without “£”."),
        ("E2", "€0.00", "Enter a number in USD, without “€”."),
        ("F2", '0 "weeks"', "Enter a number, without “weeks”."),
    ],
)
async def test_number_formatted_in_another_unit_is_a_problem(
    warehouse, coordinate, number_format, cause
):
    workbook = create_workbook(
        [*HEADINGS, "lead time"], [*CELLS[:4], 12.5, 2], number_formats={coordinate: number_format}
    )

    result = await run_import(warehouse, "products", workbook)

    assert [problem.cause for problem in result.problems] == [cause]


def create_workbook_with_two_lists():
    workbook = create_workbook(HEADINGS, CELLS)
    workbook.copy_worksheet(workbook.active)
    return workbook


UNREADABLE_FILES = {
    "The file is empty": b"",
    "longer than 100,000 characters": "," * 100_001,
    "no rows under its header": PRODUCT_HEADER,
    "no column for unit_price": "supplier,part_number,manufacturer,name\nN,X,A,Nut",
    "“Price” and “Cost” could each be": "supplier,mpn,mfr,name,Price,Cost\nN,X,A,Nut,1,2",
    "2 columns are named “name”": f"{PRODUCT_HEADER},name\n{ROW},Nut",
    "Row 2 has a quotation mark": f'{PRODUCT_HEADER}\nN,X,A,"19 rail,1\n{ROW}',
    "not text in UTF-8": CLEAN_FILE.encode("utf-16-le"),
    "old .* or password-protected": b"\xd0\xcf\x11\xe0\xa1\xb1",
    "damaged": b"PK\x03\x04 cut off",
    "2 sheets with these columns": create_workbook_with_two_lists(),
}


@pytest.mark.parametrize("cause", UNREADABLE_FILES)
async def test_unreadable_file_is_refused_with_its_cause(warehouse, cause):
    with pytest.raises(UnreadableFileError, match=cause):
        await run_import(warehouse, "products", UNREADABLE_FILES[cause])


async def test_file_past_the_row_limit_is_refused(warehouse):
    content = f"{PRODUCT_HEADER}\n" + "N,X,A,Nut,1\n" * (limits.MAXIMUM_ROW_COUNT + 1)

    with pytest.raises(UnreadableFileError, match="more than 500,000 rows"):
        await run_import(warehouse, "products", content)


def test_file_past_the_size_limit_is_refused():
    with pytest.raises(UnreadableFileError, match="larger than 100 MB"):
        limits.check_file_size(100 * 1024 * 1024 + 1)

import io
from datetime import date
from decimal import Decimal
from zipfile import ZIP_DEFLATED, ZipFile

import pytest
from openpyxl import Workbook

from shiftbell.core.errors import ApiError
from shiftbell.inventory.importing.parsing import parse_upload
from shiftbell.inventory.importing.rows import parse_table
from shiftbell.inventory.importing.tables import read_file

CLEAN_TEXT = "Item,Unit,Cost per unit,Par level\nCrème fraîche,l,4.50,1200\n"
CLEAN_ITEMS = [("Crème fraîche", "l", Decimal("4.5"), Decimal(1200))]


def build_workbook(*sheets):
    workbook = Workbook(write_only=True)
    for rows in sheets:
        sheet = workbook.create_sheet()
        for row in rows:
            sheet.append(row)
    buffer = io.BytesIO()
    workbook.save(buffer)
    return buffer.getvalue()


def build_archive(content):
    buffer = io.BytesIO()
    with ZipFile(buffer, "w", ZIP_DEFLATED) as archive:
        archive.writestr("xl/workbook.xml", content)
    return buffer.getvalue()


def parse_items(content):
    parsed = parse_table(read_file(content))
    assert parsed.errors == []
    return [
        (row.name, row.unit, row.cost_per_unit, row.par) for row in parsed.rows_by_name_key.values()
    ]


def parse_errors(text):
    return [(error.row, error.message) for error in parse_table(read_file(text.encode())).errors]


@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig", "utf-16", "cp1252"])
def test_spreadsheet_encodings_read_the_same(encoding):
    assert parse_items(CLEAN_TEXT.encode(encoding)) == CLEAN_ITEMS


@pytest.mark.parametrize(
    "text",
    [
        CLEAN_TEXT.replace("\n", "\r\n"),
        CLEAN_TEXT.replace("\n", "\r"),
        CLEAN_TEXT.replace(",", "\t"),
        CLEAN_TEXT.replace(",", " , "),
        CLEAN_TEXT.replace("l,4.50", "\uff4c,\uff14\uff0e50"),
        f"Stock list, January\n\n{CLEAN_TEXT}",
        CLEAN_TEXT.replace("\n", "\n,,,\n\n"),
        f"{CLEAN_TEXT}Total,,4.50,\n",
        "sep=;\nItem;Unit;Cost per unit;Par level\nCrème fraîche;l;4,50 €;1.200",
        "Item;Unit;Cost per unit;Par level\nCrème fraîche;Litres;EUR 4,5;1\u202f200",
        'PAR,unit_cost (£),Notes,Name,UOM\n"1,200 l",£4.50/litre,Keep cold,Crème fraîche,L',
    ],
)
def test_ordinary_text_forms_read_the_same(text):
    assert parse_items(text.encode()) == CLEAN_ITEMS


def test_workbook_reads_the_first_sheet_with_headings():
    rows = [["Stock list"], [], ["Item", "Unit", "Cost", "Par"], ["Crème fraîche", "l", 4.5, 1200]]

    assert parse_items(build_workbook([["Instructions"]], rows)) == CLEAN_ITEMS


@pytest.mark.parametrize(
    "other_rows",
    [
        [["How to fill this in"], ["Column", "Description"], ["Item", "What you call it"]],
        [["Unit", "Description", None, "Area", "Description"], ["kg", "Kilogram", None, "Bar"]],
        [["Name", "Location"], ["Dairy Direct", "Leeds"]],
        [["Unit", "Area", "Supplier"], ["kg", "Bar", "Dairy Direct"]],
        [["Item", "Unit", "Cost"]],
    ],
    ids=["instructions", "units", "suppliers", "drop-down lists", "headings only"],
)
def test_sheet_without_items_is_skipped(other_rows):
    rows = [["Item", "Unit", "Cost", "Par"], ["Crème fraîche", "l", 4.5, 1200]]

    assert parse_items(build_workbook(other_rows, rows, other_rows)) == CLEAN_ITEMS


@pytest.mark.parametrize(
    ("first_header", "second_header"),
    [
        (["Item", "Unit", "Cost"], ["Product", "Qty"]),
        (["Item", "Unit", "Cost"], ["Name", "Unit"]),
        (["Item", "Unit", "Cost"], ["Wine", "Unit", "Cost"]),
        (["Item", "Area"], ["Item", "Area"]),
    ],
)
def test_items_on_several_sheets_are_refused_by_sheet_name(first_header, second_header):
    content = build_workbook([first_header, ["Salt"]], [["Notes"]], [second_header, ["Rioja"]])

    with pytest.raises(ApiError, match="More than one sheet lists items: “Sheet”, “Sheet2”"):
        read_file(content)


def test_item_number_column_is_not_read_as_the_name():
    text = "Item #,Description,Cost\n10234,Salt,4"

    assert parse_items(text.encode()) == [("Salt", None, Decimal(4), None)]


def test_utf_8_is_not_read_as_windows_text():
    assert parse_items("Item,Cost\nSmør€,£4".encode()) == [("Smør€", None, Decimal(4), None)]


def test_windows_text_may_start_with_a_currency_sign():
    table = read_file("€ prices\nItem,Unit\nCrème,kg".encode("cp1252"))

    assert table.rows == {3: ["Crème", "kg"]}


def test_point_is_decimal_in_a_comma_separated_file():
    assert parse_items(b"Item,Cost\nSalt,1.250") == [("Salt", None, Decimal("1.25"), None)]


def test_workbook_number_with_three_decimals_is_not_ambiguous():
    content = build_workbook([["Item", "Cost", "Par"], ["Salt", 1.234, 0.1 + 0.2]])

    assert parse_items(content) == [("Salt", None, Decimal("1.234"), Decimal("0.3"))]


def test_workbook_date_is_not_read_as_a_number():
    content = build_workbook([["Item", "Par"], ["Salt", date(2027, 5, 1)]])

    (error,) = parse_table(read_file(content)).errors

    assert error.message == "Par level “1 May 2027” isn't a number."


@pytest.mark.parametrize(
    ("row", "expected_message"),
    [
        ("Salt;kg;1,250", "Cost per unit “1,250” could mean two amounts. Write 1.25 or 1250."),
        ("Salt;kg;1.125", "Cost per unit “1.125” could mean two amounts. Write 1.1250 or 1125."),
        ("Salt;kg;cheap", "Cost per unit “cheap” isn't a number."),
        ("Salt;kg;NaN", "Cost per unit “NaN” isn't a number."),
        ("Salt;kg;-£2", "Cost per unit “-£2” can't be negative."),
        ("Salt;kg;1e30", "Cost per unit “1e30” is too large."),
        ("Salt;kg;2/g", "Cost per unit “2/g” isn't in the item's unit. Enter just the number."),
        ("Salt;sack;2", "Unit “sack” isn't a unit we know. Use kg, g, L, ml, each or case."),
        (";kg;2", "The item's name is missing."),
        ("Salt\x00;kg;2", "Item “Salt\x00” contains a character that can't be saved."),
        ("\x1b[1mSalt;kg;2", "Item “\x1b[1mSalt” contains a character that can't be saved."),
        ("PEPPER;kg;2", "PEPPER is also on row 2."),
    ],
)
def test_row_error_names_the_row_and_the_cause(row, expected_message):
    assert parse_errors(f"Item;Unit;Cost\nPepper;kg;9\n\n{row}") == [(4, expected_message)]


def test_row_error_names_every_problem_of_the_row():
    ((_, message),) = parse_errors("Item;Unit;Cost;Par\n;sack;cheap;-1")

    assert message.splitlines() == [
        "The item's name is missing.",
        "Unit “sack” isn't a unit we know. Use kg, g, L, ml, each or case.",
        "Cost per unit “cheap” isn't a number.",
        "Par level “-1” can't be negative.",
    ]


def test_duplicate_of_an_invalid_row_is_reported():
    assert parse_errors("Item;Cost\nSalt;cheap\nSalt;-1") == [
        (2, "Cost per unit “cheap” isn't a number."),
        (3, "Cost per unit “-1” can't be negative.\nSalt is also on row 2."),
    ]


def test_number_is_not_checked_against_an_unknown_unit():
    assert parse_errors("Item;Unit;Cost\nSalt;kgg;2/kg") == [
        (2, "Unit “kgg” isn't a unit we know. Use kg, g, L, ml, each or case.")
    ]


@pytest.mark.parametrize(
    "later_rows",
    ["", "\nOil,l,", '\nOil,l,\n"Rice, long",kg,', '\n" Rice" ,kg,', '\n12" pizza,each,'],
)
def test_unclosed_quotation_mark_is_refused(later_rows):
    content = f'Item,Unit,Notes\nFlour,kg,"strong{later_rows}'.encode()

    with pytest.raises(ApiError, match=r"line 2\. Check for an unclosed quotation mark"):
        read_file(content)


def test_quoted_line_break_stays_in_its_row():
    items = parse_items(b'Item,Unit,Notes\nFlour,kg,"strong\nwhite"\nOil,l,"Extra" virgin')

    assert [name for name, *_ in items] == ["Flour", "Oil"]


@pytest.mark.parametrize("delimiter", [",", ";", "\t", "|"])
@pytest.mark.parametrize(
    "row", ['"Strong\nflour" ,kg,\n', 'Strong flour,kg,"a\nb"  \r\n', 'Strong flour,kg,"a\nb" ']
)
def test_multi_line_cell_may_have_spaces_after_its_closing_quote(row, delimiter):
    text = f"Item,Unit,Notes\n{row}".replace(",", delimiter)

    assert parse_items(text.encode()) == [("Strong flour", "kg", None, None)]


def test_unquoted_decimal_comma_is_not_read_as_two_values():
    ((_, message),) = parse_errors("Item,Unit,Cost\nSalt,kg,4,50")

    assert message.startswith("This row has more values than there are headings.")


@pytest.mark.parametrize(
    ("text", "expected_number"),
    [
        ("Item,Cost,\nSalt,4,50", "4,50"),
        ("Item,Cost,,\nSalt,£1,250.00,keep dry", "£1,250.00"),
        ("Item,Cost,Par,\nSalt,4,50,10", "4,50"),
        ("Item,Cost,Supplier,\nSalt,4,50 €,Dairy Direct", "4,50 €"),
    ],
)
def test_number_split_into_an_unheaded_column_is_reported(text, expected_number):
    ((_, message),) = parse_errors(text)

    assert message.startswith(f"“{expected_number}” could be one number or two.")


@pytest.mark.parametrize(
    "text",
    [
        "Item,Cost,Par\nSalt,4,50,",
        "Item,Cost,Par\nOil,2.10,5\nSalt,4,50,",
        "Item,Cost,Par\nOil,2.10\nSalt,4,50",
        "Item,Cost,Par\nOil,2.10,5,\nSalt,4,50,,",
        "Item,Par,Area\nOil,2,Bar\nSalt,4,50,",
    ],
    ids=["header", "header and sibling", "sibling", "trailing commas", "quantity"],
)
def test_number_split_in_a_row_with_an_extra_cell_is_reported(text):
    ((_, message),) = parse_errors(text)

    assert message == (
        "“4,50” could be one number or two. If it's one, put quotation marks around it. "
        "If it's two, give every row as many commas as the row of headings."
    )


@pytest.mark.parametrize("heading", ["Area", "Supplier", "Unit", "Notes"])
def test_cost_split_into_a_text_column_is_reported(heading):
    ((_, message),) = parse_errors(f"Item,Cost,{heading}\nSalt,4,50")

    assert message == (
        "“4,50” could be one number or two. If it's one, put quotation marks around it. "
        "If it's two, write the cost with a decimal point, as in 4.00."
    )


@pytest.mark.parametrize(
    "text",
    [
        "Item,Cost,Par\nOil,2.10,5\nSalt,4,50",
        "Item,Cost,Par\nOil,2.10,5,\nSalt,4,50,",
        "Item,Cost,Par\nOil,2,5\nSalt,4,50\nTotal,6",
        "Item,Cost,Par,Qty\nOil,2.10,5\nSalt,4.50,6,12",
        "Item,Cost,Area\nSalt,4.00,12",
        "Item,Cost,Unit\nSalt,4,kg",
        "Item,Cost,VAT\nSalt,4,20",
        "Item,Cost,Par,Qty,Area\nSalt,4,50,10,12",
    ],
    ids=[
        "equal rows",
        "trailing commas",
        "short total row",
        "omitted quantity",
        "decimal point",
        "unit after the cost",
        "unknown column",
        "export with a numbered area",
    ],
)
def test_adjacent_numbers_without_evidence_of_a_split_are_accepted(text):
    assert parse_errors(text) == []


@pytest.mark.parametrize(
    "text",
    [
        "Item,Cost,Par,\nSalt,4,50,keep dry",
        "Item,Cost,Par,\nSalt,4,50,2 left",
        "Item,Cost,Par,\nSalt,4,50,",
        "Item,Cost,Par,Area,\nSalt,4,50,Bar,12",
        "Item;Cost;Par;\nSalt;4;50;12",
    ],
)
def test_note_in_an_unheaded_column_is_ignored(text):
    assert parse_items(text.encode()) == [("Salt", None, 4, 50)]


@pytest.mark.parametrize(
    ("content", "expected_message"),
    [
        pytest.param(b"", "column headings", id="empty"),
        pytest.param(b"Salt,kg,2", "column headings", id="no header"),
        pytest.param(b"Unit,Cost\nkg,2", "an Item column", id="no item column"),
        pytest.param(b"Item,Unit\n\x81\x8d,kg", "CSV UTF-8", id="unsupported encoding"),
        pytest.param(b"Item,Cost,cost\nSalt,1,2", "More than one column", id="repeated heading"),
        pytest.param(b"x" * (5 * 1024 * 1024 + 1), "5 MB", id="file size"),
        pytest.param(b"Item,Unit\n" + b"Salt,kg\n" * 10_001, "10,000 rows", id="row count"),
        pytest.param(build_archive(bytes(21 * 1024 * 1024)), "20 MB", id="unzipped size"),
        pytest.param(build_archive(b"<c/>" * 400_001), "too many cells", id="cell count"),
        pytest.param(build_archive(b"not XML"), "couldn't read", id="damaged workbook"),
    ],
)
def test_unusable_file_is_refused_with_its_cause(content, expected_message):
    with pytest.raises(ApiError, match=expected_message):
        read_file(content)


@pytest.mark.parametrize(
    "content",
    [
        build_workbook([["Item", "Unit"], ["Salt", "kg"]]),
        b"Item,Unit\nSalt,kg" + b"," * 1024 * 1024,
    ],
    ids=["workbook", "text above 1 MB"],
)
def test_memory_intensive_file_is_not_read_in_the_api_process(monkeypatch, content):
    monkeypatch.delattr("shiftbell.inventory.importing.parsing.read_file")

    assert list(parse_upload(content).rows_by_name_key) == ["salt"]


def test_refusal_in_the_child_process_keeps_its_message():
    with pytest.raises(ApiError, match="Import at most 10,000 rows at a time"):
        parse_upload(b"Item,Unit\n" + b"Salt,kg\n" * 200_000)


def test_long_ignored_heading_is_truncated():
    parsed = parse_upload(b"Item,Unit," + b"x" * 100_000 + b"\nSalt,kg")

    assert parsed.ignored_columns == ["x" * 120]

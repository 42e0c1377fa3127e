"""Item lists laid out as suppliers, stock-takers and other products export them."""

import io
from decimal import Decimal
from zipfile import ZipFile

import pytest
from openpyxl import Workbook

from shiftbell.core.errors import ApiError
from shiftbell.inventory.importing.parsing import parse_file
from tests.inventory.helpers import add_item


def build_workbook(rows, *, merged_ranges=()):
    workbook = Workbook()
    for row in rows:
        workbook.active.append(row)
    for merged_range in merged_ranges:
        workbook.active.merge_cells(merged_range)
    buffer = io.BytesIO()
    workbook.save(buffer)
    return buffer.getvalue()


def replace_workbook_xml(content, old_xml, new_xml):
    buffer = io.BytesIO()
    with ZipFile(io.BytesIO(content)) as source, ZipFile(buffer, "w") as target:
        for name in source.namelist():
            target.writestr(
                name, source.read(name).replace(b" />", b"/>").replace(old_xml, new_xml)
            )
    return buffer.getvalue()


def parse_values(content, attribute):
    parsed = parse_file(content)
    assert parsed.errors == []
    return [getattr(row, attribute) for row in parsed.rows_by_name_key.values()]


def parse_messages(content):
    return [error.message for error in parse_file(content).errors]


async def preview_messages(venue, text):
    response = await venue.manager.post(
        "/items/import/pasted", json={"text": text}, params={"dryRun": True}
    )
    return [error["message"] for error in response.json()["rowErrors"]]


@pytest.mark.parametrize(
    "text",
    [
        "Item,Description,Unit\n10234,Salt,kg",
        "Product,Product Description,Unit\nF-10234,Salt,kg",
        "Item (code),Description,Unit\nsl,Salt,kg",
        "Item,Description,Unit\nSalt,Fine sea salt,kg",
    ],
)
def test_name_is_not_read_from_a_code_column(text):
    assert parse_values(text.encode(), "name") == ["Salt"]


def test_one_numeric_name_does_not_make_a_code_column():
    content = b"Item,Description,Unit\n1664,Lager,each\nGuinness,Stout,each"

    assert parse_values(content, "name") == ["1664", "Guinness"]


@pytest.mark.parametrize(
    "heading", ["Stock (£)", "Stock £", "Stock (value)", "Cost %", "Price (p)"]
)
def test_heading_with_another_meaning_is_ignored(heading):
    parsed = parse_file(f"Item,Unit,{heading}\nLemon,each,22".encode())

    assert parsed.ignored_columns == [heading]


@pytest.mark.parametrize(
    "heading",
    ["Cost (£)", "Price (ex VAT)", "Cost (inc 20% VAT)", "Par (kg)", "Qty (no.)", "Stock (total)"],
)
def test_heading_with_a_harmless_qualifier_is_read(heading):
    parsed = parse_file(f"Item,Unit,{heading}\nFlour,kg,22".encode())

    assert parsed.ignored_columns == []


def test_default_unit_cost_is_preferred_to_the_selling_price():
    content = b"Item Name,Price,Default Unit Cost\nCola,3,1"

    assert parse_values(content, "cost_per_unit") == [1]


@pytest.mark.parametrize(
    ("row", "expected_message"),
    [
        ("Beef,kg,9,5 LBS", "On hand “5 LBS” isn't in the item's unit."),
        ("Eggs,ea,1,3 DOZ", "On hand “3 DOZ” isn't in the item's unit."),
        ("Eggs,ea,12 BOX,3", "Cost per unit “12 BOX” isn't in the item's unit."),
        ("Beef,kg,9,£14.00", "On hand “£14.00” is money, not a quantity."),
        ("Eggs,ea,45p,3", "Cost per unit “45p” looks like pence or cents."),
        ("Flour,kg (25),18,2", "Unit “kg (25)” includes a pack size."),
        ("#REF!,kg,1,2", "Item “#REF!” is a formula error."),
    ],
)
def test_misleading_cell_is_reported(row, expected_message):
    (message,) = parse_messages(f"Item,Unit,Cost,Qty\n{row}".encode())

    assert message.startswith(expected_message)


@pytest.mark.parametrize(
    "row", ["Beef,kgs,9 GBP,5 KGS", "Oil,ltr,CHF 9,5 LTR", "Cola,case (24),R9,5", "Egg,ea,9,5 PCS"]
)
def test_currency_and_matching_unit_are_accepted(row):
    assert parse_values(f"Item,Unit,Cost,Qty\n{row}".encode(), "on_hand") == [5]


@pytest.mark.parametrize(
    ("spelling", "expected_unit"),
    [("Bottle", "each"), ("btl.", "each"), ("BTLS", "each"), ("can", "each"), ("cse", "case")],
)
def test_trade_spelling_of_a_unit_is_accepted(spelling, expected_unit):
    assert parse_values(f"Item,Unit\nCola,{spelling}".encode(), "unit") == [expected_unit]


@pytest.mark.parametrize("row", ["Sub-total,,9", "Sub total:,,9", "ITEM,UNIT,COST"])
def test_subtotal_or_repeated_header_is_skipped(row):
    assert parse_values(f"Item,Unit,Cost\nSalt,kg,9\n{row}".encode(), "name") == ["Salt"]


@pytest.mark.parametrize(
    ("content", "expected_message"),
    [
        (b"Item,Qty,Unit Price,Cost\nFlour,10,1.20,12", "Either “Cost” or “Unit Price”"),
        (b"Item,Cost,Par\nFlour,1,20\nItem,Par,Cost\nGin,4,18", "Row 3 has different column"),
        (b"\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1", "Save it as CSV"),
        (b"<HTML><table><tr><td>Item</td><td>Unit</td></tr></table>", "Save it as CSV"),
    ],
    ids=["line total", "reordered columns", "xls", "html"],
)
def test_unusable_layout_is_refused_with_its_cause(content, expected_message):
    with pytest.raises(ApiError, match=expected_message):
        parse_file(content)


def test_merged_cell_applies_to_each_filled_row_of_its_range():
    rows = [["Item", "Area"], ["Gin", "Bar"], [], ["Rum"], ["Salt"]]

    content = build_workbook(rows, merged_ranges=["B2:B4"])

    assert parse_values(content, "area") == ["Bar", "Bar", None]


def test_formula_without_a_cached_result_is_reported():
    (message,) = parse_messages(build_workbook([["Item", "Cost"], ["Cola", "=12/24"]]))

    assert message.startswith("Cost per unit is a formula with no result.")


@pytest.mark.parametrize(
    ("cell_xml", "expected_cost"),
    [
        (b'<c r="B2"><f>12/24</f><v>0.5</v></c>', Decimal("0.5")),
        (b'<c r="B2" t="str"><f>""</f><v></v></c>', None),
    ],
)
def test_formula_is_read_as_its_cached_result(cell_xml, expected_cost):
    content = build_workbook([["Item", "Cost"], ["Cola", 7]])

    content = replace_workbook_xml(content, b'<c r="B2" t="n"><v>7</v></c>', cell_xml)

    assert parse_values(content, "cost_per_unit") == [expected_cost]


async def test_price_of_a_multiple_pack_is_reported(venue):
    rows = "Flour,16kg,kg,14\nCola,24x330ml,ea,11\nTonic,24,cs,9\nMilk,2L,ea,1\nBeef,1kg,kg,9"

    messages = await preview_messages(venue, f"Item,Pack Size,UOM,Price\n{rows}")

    assert [message.partition(". ")[0] for message in messages] == [
        "“Price” may be for the whole pack (16kg)",
        "“Price” may be for the whole pack (24x330ml)",
    ]


@pytest.mark.parametrize(
    ("pack_size", "unit"), [("1L", "ml"), ("1 kg", "g"), ("330ml x 24", "each")]
)
async def test_price_of_a_pack_of_smaller_units_is_reported(venue, pack_size, unit):
    text = f"Item,Pack Size,UOM,Price\nSyrup,{pack_size},{unit},18"

    (message,) = await preview_messages(venue, text)

    assert message.startswith(f"“Price” may be for the whole pack ({pack_size})")


@pytest.mark.parametrize(
    ("pack_size", "unit"), [("1kg bag", "g"), ("1L bottle", "ml"), ("1 lb", "kg"), ("1 gal", "l")]
)
async def test_price_of_a_pack_in_another_measure_is_reported(venue, pack_size, unit):
    text = f"Item,Pack Size,UOM,Price\nSyrup,{pack_size},{unit},18"

    (message,) = await preview_messages(venue, text)

    assert message.startswith(f"“Price” may be for the whole pack ({pack_size})")


@pytest.mark.parametrize(
    ("pack_size", "unit"), [("Case", "each"), ("1 cs", "kg"), ("bottle", "ml")]
)
async def test_price_of_a_pack_with_no_size_is_reported(venue, pack_size, unit):
    text = f"Item,Pack,UOM,Price\nSyrup,{pack_size},{unit},18"

    (message,) = await preview_messages(venue, text)

    assert message.startswith(f"“Price” may be for the whole pack ({pack_size})")


@pytest.mark.parametrize("pack_size", ["6pk", "Case of 24", "1 dozen", "330mlx24"])
async def test_price_of_a_pack_with_a_count_in_words_is_reported(venue, pack_size):
    text = f"Item,Pack Size,UOM,Price\nCola,{pack_size},each,18"

    (message,) = await preview_messages(venue, text)

    assert message.startswith(f"“Price” may be for the whole pack ({pack_size})")


@pytest.mark.parametrize(
    "pack_size",
    ["70cl", "1 x 2.5kg", "12 oz", "bottle", "4 pints", "11 gallon", '12"', "70cl 40%", "1.00"],
)
async def test_price_is_accepted_beside_the_size_of_one_item(venue, pack_size):
    text = f"Item,Pack Size,UOM,Price\nGin,{pack_size},each,18"

    assert await preview_messages(venue, text) == []


async def test_cost_per_unit_is_accepted_beside_a_pack_size(venue):
    assert await preview_messages(venue, "Item,Pack Size,UOM,Cost per unit\nFlour,16kg,kg,1") == []


async def test_heading_unit_must_match_the_stored_unit(venue):
    await add_item(venue, name="Saffron", unit="g")
    await add_item(venue, name="Flour", unit="kg")

    messages = await preview_messages(venue, "Item,Price (per kg)\nSaffron,4000\nFlour,1")

    assert messages == ["“Price (per kg)” isn't in this item's unit, g."]


async def test_cost_per_bottle_is_reported_unless_the_unit_is_each(venue):
    text = "Item,Unit,Cost (per bottle)\nGin,btl,18\nRioja,case,7"

    assert await preview_messages(venue, text) == [
        "“Cost (per bottle)” isn't in this item's unit, case."
    ]


@pytest.mark.parametrize("qualifier", ["per 750ml bottle", "330 ml can"])
async def test_cost_per_sized_container_is_reported_unless_the_unit_is_each(venue, qualifier):
    text = f"Item,Unit,Cost ({qualifier})\nCider,each,3\nLager,case,2"

    assert await preview_messages(venue, text) == [
        f"“Cost ({qualifier})” isn't in this item's unit, case."
    ]


@pytest.mark.parametrize(
    ("heading", "unit"), [("Cost (per lb)", "kg"), ("Par (oz)", "g"), ("Cost (per dozen)", "each")]
)
async def test_heading_in_an_unsupported_unit_is_reported(venue, heading, unit):
    messages = await preview_messages(venue, f"Item,Unit,{heading}\nEgg,{unit},5")

    assert messages == [f"“{heading}” isn't in this item's unit, {unit}."]


async def test_unknown_qualifier_is_reported_with_its_remedy(venue):
    assert await preview_messages(venue, "Item,Unit,Par (bags)\nFlour,kg,5") == [
        "“bags” in “Par (bags)” isn't a unit we know. "
        "Give the number in this item's unit, kg, under the heading “Par level”."
    ]


@pytest.mark.parametrize(
    ("heading", "token"),
    [
        ("Cost (per 100)", "100"),
        ("Cost (£ per 1,000 ex VAT)", "1,000"),
        ("Price (per portion)", "portion"),
        ("Cost (per half kg)", "half"),
        ("Cost (kg x 25)", "25"),
        ("Stock [trays]", "trays"),
        ("Stock (GBP)", "gbp"),
    ],
)
async def test_unknown_qualifier_token_is_reported(venue, heading, token):
    (message,) = await preview_messages(venue, f"Item;Unit;{heading}\nFlour;kg;5")

    assert message.startswith(f"“{token}” in “{heading}” isn't a unit we know.")


@pytest.mark.parametrize(
    "heading",
    [
        "Cost (GBP)",
        "Cost (US$ per unit)",
        "Price (£, excl. VAT)",
        "Cost (inc 12.5% VAT)",
        "Cost (case of 12)",
        "Cost (per 1 case)",
        "Par (optional)",
        "Qty (no.)",
    ],
)
async def test_known_qualifier_is_accepted(venue, heading):
    assert await preview_messages(venue, f"Item;Unit;{heading}\nCola;case;5") == []


async def test_unknown_qualifier_is_accepted_for_a_blank_cell(venue):
    assert await preview_messages(venue, "Item,Unit,Par (bags)\nFlour,kg,") == []


async def test_heading_may_state_several_units(venue):
    text = "Item,Unit,Par (kg/L/each)\nFlour,kg,5\nMilk,l,5\nEgg,each,5\nSaffron,g,5"

    assert await preview_messages(venue, text) == [
        "“Par (kg/L/each)” isn't in this item's unit, g."
    ]


@pytest.mark.parametrize(
    ("qualifier", "unit"),
    [
        ("case of 12 units", "each"),
        ("per 100g", "g"),
        ("per 0.1 kg", "kg"),
        ("6 x 70cl bottles", "each"),
        ("24 x 330ml cans", "each"),
        ("case of 750ml bottles", "each"),
    ],
)
async def test_heading_with_a_pack_size_is_reported(venue, qualifier, unit):
    (message,) = await preview_messages(venue, f"Item,Unit,Cost ({qualifier})\nTea,{unit},5")

    assert "isn't in this item's unit" in message


async def test_suffix_must_match_the_stored_unit_in_a_row_without_a_unit(venue):
    await add_item(venue, name="Saffron", unit="g")
    await add_item(venue, name="Flour", unit="kg")

    messages = await preview_messages(venue, "Item,Par\nSaffron,5 kg\nFlour,5 kg")

    assert messages == ["Par level is in kg, not this item's unit, g."]


@pytest.mark.parametrize("row", ["SPIRITS,,", "Total spirits,,70"])
async def test_category_or_total_row_is_reported_with_its_remedy(venue, row):
    (message,) = await preview_messages(venue, f"Item,Unit,Cost\n{row}")

    assert message.endswith("If this row is a heading or a total, delete it.")

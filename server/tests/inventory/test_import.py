import asyncio
import io
import json

import pytest
from openpyxl import Workbook

from shiftbell.inventory.importing.service import BATCH_SIZE
from tests.inventory.helpers import add_item, get_item, post_count, post_waste

CATALOGUE = """Item,Unit,Cost per unit,Par level,On hand,Storage area,Supplier
Tomatoes,Kg,4.50,6,12,Walk-in,Rossi
Milk,litres,1.10,20,30,Dairy,
"""


async def post_import(client, text, *, dry_run=False):
    files = {"file": ("items.csv", text)}
    return await client.post("/items/import", files=files, params={"dryRun": dry_run})


async def list_stock(venue):
    return [(item["name"], item["onHand"]) for item in (await venue.staff.get("/items")).json()]


def get_counts(response):
    return response.json()["createdCount"], response.json()["updatedCount"]


async def test_import_creates_items_with_opening_stock(venue):
    response = await post_import(venue.manager, CATALOGUE)

    assert get_counts(response) == (2, 0)
    assert await list_stock(venue) == [("Milk", 30), ("Tomatoes", 12)]


async def test_dry_run_lists_the_action_of_each_row(venue):
    await add_item(venue)

    response = await post_import(venue.manager, CATALOGUE, dry_run=True)

    assert [row["action"] for row in response.json()["rows"]] == ["update", "create"]


async def test_pasted_text_with_an_unpaired_surrogate_is_refused(venue):
    response = await venue.manager.post(
        "/items/import/pasted",
        content=json.dumps({"text": "Item,Unit\nMilk \ud83e,l"}),
        headers={"Content-Type": "application/json"},
    )

    assert response.status_code == 422
    assert response.json()["message"] == "This contains a character that can't be saved."


async def test_dry_run_changes_nothing(venue):
    await post_import(venue.manager, CATALOGUE, dry_run=True)

    assert await list_stock(venue) == []


async def test_importing_twice_at_once_doubles_nothing(venue):
    responses = await asyncio.gather(
        post_import(venue.manager, CATALOGUE), post_import(venue.owner, CATALOGUE)
    )

    assert sorted(map(get_counts, responses)) == [(0, 0), (2, 0)]
    assert await list_stock(venue) == [("Milk", 30), ("Tomatoes", 12)]


async def test_update_keeps_the_value_of_a_blank_cell(venue):
    item_id = await add_item(venue, par=3)

    await post_import(venue.manager, "Item,Cost,Par\ntomatoes,5,")

    item = await get_item(venue, item_id)
    assert (item["costPerUnit"], item["par"]) == (5, 3)


async def test_update_keeps_tracked_stock(venue):
    await add_item(venue)

    await post_import(venue.manager, "Item,On hand\nTomatoes,99")

    assert await list_stock(venue) == [("Tomatoes", 10)]


async def test_item_counted_as_zero_takes_no_opening_stock(venue):
    await post_count(venue.manager, {await add_item(venue, onHand=0): 0})

    await post_import(venue.manager, "Item,On hand\nTomatoes,99")

    assert await list_stock(venue) == [("Tomatoes", 0)]


async def test_typographic_apostrophe_matches_the_existing_item(venue):
    await add_item(venue, name="Goat's cheese")

    assert get_counts(await post_import(venue.manager, "Item,Par\nGoat’s cheese,2")) == (0, 1)


async def test_import_restores_an_archived_item(venue):
    await venue.manager.patch(f"/items/{await add_item(venue)}", json={"archived": True})

    await post_import(venue.manager, "Item,Unit\nTomatoes,kg")

    assert await list_stock(venue) == [("Tomatoes", 10)]


async def test_one_row_error_applies_nothing(venue):
    response = await post_import(venue.manager, f"{CATALOGUE}Salt,,1")

    assert response.json()["rowErrors"] == [
        {"row": 4, "message": "Salt needs a unit: kg, g, L, ml, each or case."}
    ]
    assert await list_stock(venue) == []


async def test_row_error_combines_cell_and_catalogue_problems(venue):
    response = await post_import(venue.manager, "Item,Unit,Cost,On hand\nSalt,,cheap,-1")

    (error,) = response.json()["rowErrors"]
    assert error["message"].splitlines() == [
        "Cost per unit “cheap” isn't a number.",
        "Salt needs a unit: kg, g, L, ml, each or case.",
        "Opening stock can't be negative.",
    ]


async def test_unknown_unit_is_not_also_reported_as_missing(venue):
    response = await post_import(venue.manager, "Item,Unit\nSalt,sack")

    (error,) = response.json()["rowErrors"]
    assert error["message"] == "Unit “sack” isn't a unit we know. Use kg, g, L, ml, each or case."


async def test_dry_run_does_not_count_a_row_with_an_invalid_cell(venue):
    response = await post_import(venue.manager, f"{CATALOGUE}Salt,kg,cheap", dry_run=True)

    assert get_counts(response) == (2, 0)


async def test_import_cannot_change_a_fixed_unit(venue):
    await add_item(venue)

    (error,) = (await post_import(venue.manager, "Item,Unit\nTomatoes,g")).json()["rowErrors"]

    assert error["message"].startswith("Tomatoes is kept in kg.")


async def test_import_cannot_change_the_unit_while_a_waste_request_is_pending(venue):
    await post_waste(venue.staff, await add_item(venue, onHand=0), 3)

    (error,) = (await post_import(venue.manager, "Item,Unit\nTomatoes,g")).json()["rowErrors"]

    assert error["message"].endswith("Decide it under Requests first.")


async def test_row_error_in_a_later_batch_applies_nothing(venue):
    rows = "".join(f"Item {index},kg\n" for index in range(BATCH_SIZE))

    await post_import(venue.manager, f"Item,Unit\n{rows}Salt,")

    assert await list_stock(venue) == []


async def test_import_applies_every_batch(venue):
    await add_item(venue, onHand=0)
    rows = "".join(f"Item {index},kg,1\n" for index in range(BATCH_SIZE))

    await post_import(venue.manager, f"Item,Unit,On hand\n{rows}Tomatoes,kg,2")

    assert (await list_stock(venue))[BATCH_SIZE:] == [("Tomatoes", 2)]


async def test_pasted_rows_are_imported(venue):
    await venue.manager.post("/items/import/pasted", json={"text": "Item\tUnit\nSalt\tkg"})

    assert await list_stock(venue) == [("Salt", 0)]


async def test_pasted_rows_report_the_ignored_columns(venue):
    body = {"text": "Item\tUnit\tShelf life\nSalt\tkg\t2 years"}

    response = await venue.manager.post("/items/import/pasted", json=body)

    assert response.json()["ignoredColumns"] == ["Shelf life"]


async def test_preview_names_the_read_sheet_and_the_ignored_sheets(venue):
    workbook, buffer = Workbook(), io.BytesIO()
    for sheet_name, heading in [("Bar", "Area"), ("Kitchen", "Unit"), ("Cellar", "Unit")]:
        sheet = workbook.create_sheet(sheet_name)
        sheet.append(["Item", heading])
        sheet.append(["Salt", "kg"])
    workbook["Cellar"].sheet_state = "hidden"
    workbook.save(buffer)

    preview = (await post_import(venue.manager, buffer.getvalue(), dry_run=True)).json()

    # The default sheet is empty, so it is not listed.
    assert (preview["sheetName"], preview["ignoredSheets"]) == ("Kitchen", ["Bar", "Cellar"])


async def test_supervisor_cannot_import(venue):
    assert (await post_import(venue.supervisor, CATALOGUE)).status_code == 403


async def test_import_writes_in_bulk_statements(venue, record_queries):
    text = "Item,Unit,On hand\n" + "".join(f"Item {index},kg,1\n" for index in range(200))

    with record_queries() as queries:
        response = await post_import(venue.manager, text)

    assert get_counts(response) == (200, 0)
    assert len(queries) <= 9


@pytest.mark.parametrize("csv_format", ["comma", "semicolon"])
async def test_export_imports_into_another_venue_unchanged(venue, other_venue, csv_format):
    await add_item(venue, name="=Crème; fraîche", costPerUnit=1.234, par=1200, onHand=2.125)
    export = await venue.manager.get("/items/export", params={"csvFormat": csv_format})

    await post_import(other_venue.manager, export.content)

    (item,) = (await other_venue.manager.get("/items")).json()
    assert (item["name"], item["costPerUnit"], item["par"], item["onHand"]) == (
        "=Crème; fraîche",
        1.234,
        1200,
        2.125,
    )


async def test_import_gives_each_area_one_spelling(venue):
    await add_item(venue, area="Walk-in")

    await post_import(venue.manager, "Item,Unit,Area\nA,kg,WALK-IN\nB,kg,Cellar\nC,kg,cellar")

    items = (await venue.manager.get("/items")).json()
    assert [item["area"] for item in items] == ["Walk-in", "Cellar", "Cellar", "Walk-in"]

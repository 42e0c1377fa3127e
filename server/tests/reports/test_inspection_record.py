import csv
import io
from uuid import uuid4

import pytest
from pypdf import PdfReader

from tests.checklists.helpers import FRIDGE, TEXT, add_run, complete_run, post_answer
from tests.helpers import build_queued_write

JANUARY = {"startDate": "2027-01-01", "endDate": "2027-01-31"}


async def export_csv_rows(venue):
    response = await venue.manager.get("/reports/inspection.csv", params=JANUARY)
    return list(csv.DictReader(io.StringIO(response.content.decode("utf-8-sig"))))


async def export_pdf_text(venue, **query):
    response = await venue.manager.get("/reports/inspection.pdf", params=JANUARY | query)
    pages = PdfReader(io.BytesIO(response.content)).pages
    return " ".join(word for page in pages for word in page.extract_text().split())


@pytest.fixture
async def out_of_range_run(venue):
    """A reading of 8, with its corrective action and 2 kg of chicken wasted because of it."""
    run = await complete_run(venue.staff, await add_run(venue), value=8, note="Moved food")
    item_body = {"name": "Chicken", "unit": "kg", "costPerUnit": 4, "par": 0, "area": "Walk-in"}
    item_id = (await venue.manager.post("/items", json=item_body)).json()["id"]
    receipt = build_queued_write("09:00", itemId=item_id, kind="receive", qty=10)
    waste = build_queued_write("09:00", itemId=item_id, kind="waste", qty=2, reason="spoiled")
    for movement in (receipt, waste | {"answerId": run["answers"][0]["id"]}):
        (await venue.manager.post("/movements", json=movement)).raise_for_status()


@pytest.mark.usefixtures("out_of_range_run")
async def test_csv_shows_a_reading_with_its_action_and_waste(venue):
    (row,) = await export_csv_rows(venue)

    assert (row["Answer"], row["Highest allowed"], row["Out of range"]) == ("8", "5", "Yes")
    assert (row["Action or note"], row["Waste logged"]) == ("Moved food", "Chicken, 2 kg")


@pytest.mark.usefixtures("out_of_range_run")
async def test_pdf_shows_a_reading_with_its_action_and_waste(venue):
    text = await export_pdf_text(venue)

    assert "8 °C, out of range" in text
    assert "Moved food Waste logged: Chicken, 2 kg" in text


async def test_csv_has_missed_runs_and_replaced_answers(venue, clock):
    run = await add_run(
        venue, schedule={"kind": "once", "date": "2027-01-12"}, items=[FRIDGE, TEXT]
    )
    await post_answer(venue.staff, run, -1, note="Turned it down")
    await post_answer(venue.staff, run, 2)
    clock.advance_time(days=2)

    rows = await export_csv_rows(venue)

    assert [(row["Status"], row["Answer"], row["Replaced later"]) for row in rows] == [
        ("Missed", "-1", "Yes"),
        ("Missed", "2", "No"),
        ("Missed", "Not answered", ""),
    ]


async def test_csv_of_several_batches_has_one_header_and_every_run(venue, clock):
    await add_run(venue, extraDueTimes=[f"{hour}:00" for hour in range(11, 20)])
    clock.advance_time(days=15)

    rows = await export_csv_rows(venue)

    assert [row["Checklist"] for row in rows] == ["Fridge check"] * 150


@pytest.mark.usefixtures("out_of_range_run")
async def test_pdf_starts_with_totals(venue, clock):
    clock.advance_time(days=3)

    assert "3 1 0 2 1 Checklists Done on time" in await export_pdf_text(venue)


@pytest.mark.usefixtures("out_of_range_run")
async def test_pdf_lists_an_out_of_range_reading_before_the_runs(venue):
    readings, _ = (await export_pdf_text(venue)).split("Records by date")

    assert "Allowed: 0 to 5 °C" in readings


async def test_csv_keeps_a_formula_as_text(venue):
    await complete_run(venue.staff, await add_run(venue, items=[TEXT]), value="=1+1")

    assert (await export_csv_rows(venue))[0]["Answer"] == "'=1+1"


async def test_pdf_of_one_template_says_so(venue):
    run = await add_run(venue)

    assert "Only Fridge check" in await export_pdf_text(venue, templateId=run["templateId"])


async def test_pdf_prints_latin_greek_and_cyrillic_names(venue):
    name = "Łucja Nguyễn Νίκος Олена"
    await complete_run(await venue.add_member(name=name), await add_run(venue))

    assert name in await export_pdf_text(venue)


async def test_pdf_marks_letters_that_its_font_lacks(venue):
    await complete_run(venue.staff, await add_run(venue), value=8, note="已移走 stock")

    assert "□□□ stock" in await export_pdf_text(venue)


@pytest.mark.parametrize(("value", "expected"), [("👎", "□"), ("\uff0d5", "□5")])
async def test_pdf_marks_symbols_that_its_font_lacks(venue, value, expected):
    await complete_run(venue.staff, await add_run(venue, items=[TEXT]), value=value)

    assert f"Supplier {expected} Sam Staff" in await export_pdf_text(venue)


@pytest.mark.parametrize(("name", "expected"), [("金龙 Inn", "□□ Inn"), ("{nb} Inn", "{nb} Inn")])
async def test_pdf_footer_prints_the_venue_name_as_the_heading_does(venue, name, expected):
    await venue.manager.patch("/venue", json={"name": name})

    assert (await export_pdf_text(venue)).endswith(f"31 January 2027 · {expected}")


async def test_pdf_continues_a_long_answer_on_the_next_page(venue):
    long_text = "line\n" * 150 + uuid4().hex * 3 + " last"
    await complete_run(venue.staff, await add_run(venue, items=[TEXT]), value=long_text)

    assert " last" in await export_pdf_text(venue)


@pytest.mark.parametrize("extension", ["pdf", "csv"])
async def test_supervisor_cannot_export(venue, extension):
    response = await venue.supervisor.get(f"/reports/inspection.{extension}", params=JANUARY)

    assert response.status_code == 403

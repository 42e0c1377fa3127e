import pytest

from shiftbell.venues.models import Venue
from tests.inventory.helpers import add_item, get_report, post_waste

WEEK = {"startDate": "2027-01-11", "endDate": "2027-01-17"}


@pytest.fixture
async def item_ids(venue):
    """Waste of 4.00 on Sunday, 8.00 on Monday, and 4.00 and 15.00 today, a Tuesday."""
    tomatoes_id = await add_item(venue)
    salmon_id = await add_item(venue, name="Salmon", costPerUnit=30)
    await post_waste(venue.staff, tomatoes_id, 1, time="2027-01-10T23:59")
    await post_waste(venue.staff, tomatoes_id, 2, time="2027-01-11T00:00")
    await post_waste(venue.staff, tomatoes_id, 1, time="08:00", reason="dropped")
    await post_waste(venue.staff, salmon_id, 0.5, reason="expired", note="=1+1")
    return tomatoes_id, salmon_id


@pytest.fixture
async def three_day_report(venue, item_ids):
    return await get_report(venue, "2027-01-11", "2027-01-13")


async def test_report_totals_the_range(three_day_report):
    assert three_day_report["totalCost"] == 27


async def test_report_has_a_total_for_every_day(three_day_report):
    assert [day["cost"] for day in three_day_report["byDay"]] == [8, 19, 0]


async def test_report_ranks_reasons_by_cost(three_day_report):
    assert [(total["reason"], total["cost"]) for total in three_day_report["byReason"]] == [
        ("expired", 15),
        ("spoiled", 8),
        ("dropped", 4),
    ]


async def test_report_ranks_items_by_cost(three_day_report):
    assert [
        (total["name"], total["qty"], total["cost"]) for total in three_day_report["byItem"]
    ] == [
        ("Salmon", 0.5, 15),
        ("Tomatoes", 3, 12),
    ]


async def test_previous_period_has_the_same_length(venue, item_ids):
    assert (await get_report(venue))["previousTotalCost"] == 8


async def test_days_are_those_of_the_venue(venue, item_ids):
    await venue.update_record(Venue, venue.id, timezone="America/New_York")

    report = await get_report(venue, "2027-01-10", "2027-01-11")

    assert [day["cost"] for day in report["byDay"]] == [12, 0]


async def test_report_excludes_other_venues(other_venue, item_ids):
    assert (await get_report(other_venue))["totalCost"] == 0


async def test_range_above_366_days_is_refused(venue):
    report = await get_report(venue, "2026-01-01", "2027-01-02")

    assert report["message"] == "Choose at most 366 days."


async def test_staff_cannot_read_the_report(venue):
    assert (await venue.staff.get("/reports/waste", params=WEEK)).status_code == 403


async def test_entries_filter_by_item_and_reason(venue, item_ids):
    parameters = WEEK | {"itemId": item_ids[0], "reason": "spoiled"}

    page = (await venue.supervisor.get("/reports/waste/entries", params=parameters)).json()

    assert [(entry["itemName"], entry["qty"]) for entry in page["items"]] == [("Tomatoes", -2)]


async def test_recent_items_are_distinct_and_most_recent_first(venue, item_ids):
    assert (await venue.staff.get("/waste/recent-items")).json() == [item_ids[1], item_ids[0]]


async def test_export_lists_entries_and_keeps_text_as_text(venue, item_ids):
    response = await venue.manager.get("/reports/waste/export", params=WEEK)

    assert response.content.decode("utf-8-sig").splitlines() == [
        "Date,Time,Item,Quantity,Unit,Cost per unit,Cost,Reason,Note",
        "2027-01-11,00:00,Tomatoes,2,kg,4,8.00,Spoiled,",
        "2027-01-12,08:00,Tomatoes,1,kg,4,4.00,Dropped,",
        "2027-01-12,09:00,Salmon,0.5,kg,30,15.00,Expired,'=1+1",
    ]


@pytest.mark.parametrize("path", ["/reports/waste", "/reports/waste/entries"])
async def test_reads_use_a_fixed_number_of_queries(venue, item_ids, record_queries, path):
    with record_queries() as queries:
        await venue.manager.get(path, params=WEEK)

    assert len(queries) <= 4

import pytest

from tests.checklists.helpers import add_run, complete_run
from tests.inventory.helpers import add_item, post_reversal, post_waste
from tests.posts.helpers import add_post
from tests.roster.helpers import add_published_shift
from tests.sops.helpers import add_sop


async def get_dashboard(client):
    return (await client.get("/dashboard")).raise_for_status().json()


async def get_overview(client):
    return (await get_dashboard(client))["overview"]


async def list_attention(client, kind, field_name):
    return [entry[field_name] for entry in (await get_overview(client))["attention"][kind]]


async def test_staff_get_no_overview(venue):
    assert await get_overview(venue.staff) is None


async def test_setup_reports_what_the_venue_has(venue):
    await add_item(venue)

    assert (await get_overview(venue.manager))["setup"] == {
        "hasDepartments": True,
        "hasTeam": True,
        "hasItems": True,
        "hasChecklists": False,
        "hasShifts": False,
    }


@pytest.mark.parametrize("field_name", ["hasDepartments", "hasTeam"])
async def test_setup_ignores_the_records_of_another_venue(venue, field_name):
    (await venue.owner.post("/invites", json={"role": "staff"})).raise_for_status()
    body = {"name": "Blue Door", "type": "cafe", "timezone": "Europe/London", "currency": "GBP"}
    membership = (await venue.owner.post("/venues", json=body)).json()
    venue.owner.headers["X-Venue-Id"] = membership["venue"]["id"]

    assert (await get_overview(venue.owner))["setup"][field_name] is False


async def test_clocked_in_member_is_on_shift(venue, driver):
    await driver.add_shift("09:00", "17:00")
    await driver.post_punch("in", "09:00")

    (session,) = (await get_overview(venue.manager))["onShift"]

    assert (session["displayName"], session["roleLabel"]) == ("Sam Staff", "Chef")


async def test_member_moves_from_on_shift_to_missing_clock_out_after_16_hours(venue, driver):
    await driver.post_punch("in", "09:00")
    driver.set_time("2027-01-13T01:01")

    assert (await get_overview(venue.manager))["onShift"] == []
    assert await list_attention(venue.manager, "missingClockOuts", "displayName") == ["Sam Staff"]


@pytest.mark.parametrize(
    ("time", "expected_names"), [("09:04", []), ("09:05", ["Sam Staff"]), ("17:00", [])]
)
async def test_member_is_late_from_5_minutes_in_until_the_end(venue, driver, time, expected_names):
    await driver.add_shift("09:00", "17:00")
    driver.set_time(time)

    assert await list_attention(venue.manager, "lateShifts", "displayName") == expected_names


async def test_member_who_clocked_in_is_not_late(venue, driver):
    await driver.add_shift("09:00", "17:00")
    await driver.post_punch("in", "09:20")

    assert await list_attention(venue.manager, "lateShifts", "displayName") == []


async def test_missing_clock_out_of_the_day_before_does_not_hide_lateness(venue, driver):
    await driver.post_punch("in", "2027-01-11T14:00")
    await driver.add_shift("09:00", "17:00")
    driver.set_time("09:05")

    assert await list_attention(venue.manager, "lateShifts", "displayName") == ["Sam Staff"]


async def test_labour_counts_an_open_session_without_its_break(venue, driver):
    await venue.add_rate(venue.staff, "15")
    await driver.add_shift("09:00", "17:00")
    await driver.post_punch("in", "09:00")
    await driver.post_punch("break_start", "11:00")
    await driver.post_punch("break_end", "11:30")
    driver.set_time("13:30")

    assert (await get_overview(venue.manager))["labour"] == {
        "workedHours": 4,
        "rosteredHours": 8,
        "cost": {"worked": 60, "rostered": 120, "isRateMissing": False},
    }


async def test_labour_excludes_a_session_whose_clock_out_is_held(venue, driver):
    await driver.post_punch("out", "12:00", clockedInElsewhere=True)
    await driver.post_punch("in", "09:00", synced="20:00")

    assert (await get_overview(venue.manager))["labour"]["workedHours"] == 0


async def test_labour_keeps_the_rate_of_an_approved_week(venue, driver):
    await venue.add_rate(venue.staff, "10")
    await venue.add_rate(venue.staff, "15", "2027-01-12")
    await venue.add_rate(venue.staff, "30", "2027-01-13")
    await driver.record_session("09:00", "11:00")
    await driver.approve_week(2)

    await venue.manager.patch(f"/members/{venue.staff.member_id}", json={"hourlyRate": 20})

    assert (await get_overview(venue.manager))["labour"]["cost"]["worked"] == 30


async def test_labour_reports_a_missing_rate(venue, driver):
    await driver.record_session("09:00", "10:00")

    assert (await get_overview(venue.manager))["labour"]["cost"]["isRateMissing"] is True


async def test_supervisor_gets_hours_without_cost(venue, driver):
    await venue.add_rate(venue.staff, "15")
    await driver.record_session("09:00", "10:00")

    labour = (await get_overview(venue.supervisor))["labour"]

    assert labour == {"workedHours": 1, "rosteredHours": 0, "cost": None}


async def test_supervisor_does_not_see_another_department_on_shift(venue, driver):
    bartender = await venue.add_member(department_ids=[await venue.add_department("Bar")])
    await driver.post_punch("in", "09:00", client=bartender)

    assert (await get_overview(venue.supervisor))["onShift"] == []


async def test_supervisor_does_not_see_a_missing_clock_out_that_they_cannot_correct(venue, driver):
    bartender = await venue.add_member(department_ids=[await venue.add_department("Bar")])
    await driver.add_shift("09:00", "17:00", client=bartender)
    await driver.post_punch("in", "09:00", client=bartender)
    driver.set_time("2027-01-13T09:00")

    assert await list_attention(venue.supervisor, "missingClockOuts", "displayName") == []


async def test_supervisor_sees_their_members_missing_clock_out_in_another_department(venue, driver):
    bar_id = await venue.add_department("Bar")
    await add_published_shift(venue, departmentId=bar_id)
    await driver.post_punch("in", "2027-01-13T09:00")
    driver.set_time("2027-01-14T09:00")

    assert await list_attention(venue.supervisor, "missingClockOuts", "roleLabel") == ["Chef"]


async def test_supervisor_does_not_see_readings_of_another_department(venue):
    run = await add_run(venue, departmentId=await venue.add_department("Bar"))
    await complete_run(venue.manager, run, value=8, note="Moved food")

    assert await list_attention(venue.supervisor, "outOfRangeReadings", "value") == []


async def test_completion_percent_is_rounded_down(venue):
    runs = [await add_run(venue) for _ in range(3)]
    await complete_run(venue.staff, runs[0])
    await complete_run(venue.staff, runs[1])

    assert (await get_overview(venue.manager))["checklists"]["completionPercent"] == 66


async def test_run_is_overdue_at_its_due_time(venue, driver):
    await add_run(venue, dueTime="10:00")
    driver.set_time("10:00")

    assert await list_attention(venue.manager, "overdueRuns", "name") == ["Fridge check"]


async def test_dashboard_generates_the_runs_that_the_worker_missed(venue, driver):
    await add_run(venue, dueTime="10:00")
    driver.clock.advance_time(days=3)

    assert (await get_overview(venue.manager))["checklists"]["runCount"] == 1


async def test_out_of_range_reading_needs_attention(venue):
    await complete_run(venue.staff, await add_run(venue), value=8, note="Moved food")

    assert await list_attention(venue.manager, "outOfRangeReadings", "value") == [8]


async def test_open_fault_needs_attention(venue):
    await add_post(venue.staff, kind="fault", title="Leaking tap")

    assert await list_attention(venue.manager, "openFaults", "title") == ["Leaking tap"]


async def test_low_stock_names_start_with_the_emptiest(venue):
    await add_item(venue, name="Flour", onHand=9, par=10)
    await add_item(venue, name="Lemons", onHand=5, par=10)
    await add_item(venue, name="Milk", onHand=1, par=10)

    stock = (await get_overview(venue.manager))["stock"]

    assert (stock["lowStockCount"], stock["lowStockNames"]) == (3, ["Milk", "Lemons"])


async def test_waste_cost_is_split_into_today_and_this_week(venue):
    item_id = await add_item(venue, costPerUnit=4)
    await post_waste(venue.staff, item_id, 3, time="2027-01-10T12:00")
    await post_waste(venue.staff, item_id, 1, time="2027-01-11T12:00")
    await post_waste(venue.staff, item_id, 2)

    stock = (await get_overview(venue.manager))["stock"]

    assert (stock["wasteCostToday"], stock["wasteCostThisWeek"]) == (8, 12)


async def test_undone_waste_leaves_the_waste_cost(venue):
    waste = (await post_waste(venue.staff, await add_item(venue), 2)).json()
    await post_reversal(venue.staff, waste["id"])

    assert (await get_overview(venue.manager))["stock"]["wasteCostToday"] == 0


async def test_staff_see_unread_procedures_of_their_department(venue):
    await add_sop(venue, title="Cooling")
    await add_sop(venue, title="Cocktails", departmentId=await venue.add_department("Bar"))

    sops = (await get_dashboard(venue.staff))["updates"]["unreadSops"]

    assert [sop["title"] for sop in sops] == ["Cooling"]


async def test_staff_see_open_shifts(venue):
    shift = await add_published_shift(venue, memberId=None)

    open_shifts = (await get_dashboard(venue.staff))["updates"]["openShifts"]

    assert [open_shift["id"] for open_shift in open_shifts] == [shift["id"]]


async def test_manager_dashboard_runs_a_fixed_number_of_queries(venue, driver, record_queries):
    for _ in range(3):
        member = await venue.add_member()
        await driver.post_punch("in", "09:00", client=member)
        await complete_run(member, await add_run(venue), value=8, note="Moved food")
        await add_post(member, kind="fault")

    with record_queries() as queries:
        await get_dashboard(venue.manager)

    assert len(queries) <= 11


async def test_approved_rate_does_not_price_the_work_of_a_colleague(venue, driver):
    await venue.add_rate(venue.staff, "10")
    await venue.add_rate(venue.supervisor, "20")
    await driver.record_session("09:00", "10:00")
    await driver.record_session("10:00", "11:00", client=venue.supervisor)
    await driver.approve_week(1)

    assert (await get_overview(venue.manager))["labour"]["cost"]["worked"] == 30


async def test_held_clock_out_does_not_hide_a_colleague_on_shift(venue, driver):
    await driver.post_punch("in", "09:00")
    await driver.post_punch("out", "10:00", client=venue.supervisor, clockedInElsewhere=True)

    on_shift = (await get_overview(venue.manager))["onShift"]

    assert [session["displayName"] for session in on_shift] == ["Sam Staff"]

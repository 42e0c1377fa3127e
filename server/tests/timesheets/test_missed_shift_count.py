from tests.time_clock.helpers import WEEK_START


async def get_listed_timesheet(venue):
    response = await venue.manager.get("/timesheets", params={"weekStart": WEEK_START})
    (timesheet,) = response.json()
    return timesheet


async def test_list_counts_only_ended_shifts_without_a_work_session(driver, venue):
    await driver.add_shift("2027-01-11T09:00", "2027-01-11T17:00")
    await driver.add_shift("09:00", "17:00")
    await driver.add_shift("2027-01-13T09:00", "2027-01-13T17:00")
    await driver.record_session("09:00", "17:00")

    assert (await get_listed_timesheet(venue))["missedShiftCount"] == 1


async def test_member_without_shifts_has_no_missed_shifts(driver, venue):
    await driver.record_session("09:00", "17:00")

    assert (await get_listed_timesheet(venue))["missedShiftCount"] == 0


async def test_missed_shift_leaves_the_week_ready_to_approve(driver, venue):
    await driver.add_shift("2027-01-11T09:00", "2027-01-11T17:00")
    await driver.record_session("09:00", "17:00")

    assert (await get_listed_timesheet(venue))["isReadyToApprove"] is True

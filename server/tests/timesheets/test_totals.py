from decimal import Decimal

import pytest

from shiftbell.venues.models import Venue
from tests.time_clock.helpers import WEEK_START


async def list_timesheets(client):
    return (await client.get("/timesheets", params={"weekStart": WEEK_START})).json()


@pytest.mark.parametrize(
    ("end", "expected_hours", "expected_cost"),
    [("16:20", 7.33, 109.95), ("16:07:30", 7.13, 106.95)],
)
async def test_hours_round_half_up_before_pricing(
    driver, venue, end, expected_hours, expected_cost
):
    await venue.add_rate(venue.staff, "15.00")
    await driver.record_session("09:00", end)

    (timesheet,) = await list_timesheets(venue.manager)

    assert (timesheet["hours"], timesheet["cost"]) == (expected_hours, expected_cost)


@pytest.mark.parametrize(("break_end", "expected_minutes"), [("12:30:29", 30), ("12:30:30", 31)])
async def test_break_minutes_round_half_up(driver, break_end, expected_minutes):
    await driver.post_punch("in", "09:00")
    await driver.post_punch("break_start", "12:00")
    await driver.post_punch("break_end", break_end)

    assert (await driver.get_timesheet())["breakMinutes"] == expected_minutes


async def test_totals_add_the_rounded_sessions(driver):
    for hour in ("09", "11", "13"):
        await driver.record_session(f"{hour}:00", f"{hour}:20")

    assert (await driver.get_timesheet())["hours"] == 0.99


async def test_cost_rounds_to_the_minor_unit_of_the_currency(driver, venue):
    await venue.update_record(Venue, venue.id, currency="JPY")
    await venue.add_rate(venue.staff, "1050")
    await driver.record_session("09:00", "16:20")

    assert (await driver.get_timesheet())["cost"] == 7697


async def test_raise_applies_from_its_effective_date(driver, venue):
    await venue.add_rate(venue.staff, "12.00")
    await venue.add_rate(venue.staff, "15.00", "2027-01-13")
    await driver.record_session("2027-01-11T09:00", "2027-01-11T17:00")
    await driver.record_session("2027-01-14T09:00", "2027-01-14T17:00")

    assert (await driver.get_timesheet())["cost"] == 216.0


async def test_rate_replaced_before_the_week_does_not_apply(driver, venue):
    await venue.add_rate(venue.staff, "10.00", "2026-01-01")
    await venue.add_rate(venue.staff, "12.00", "2027-01-11")
    await venue.add_rate(venue.staff, "15.00", "2027-01-12")
    await driver.record_session("2027-01-11T09:00", "2027-01-11T17:00")

    assert (await driver.get_timesheet("2027-01-14"))["cost"] == 96.0


async def test_first_rate_covers_earlier_work(driver, venue):
    await driver.record_session("09:00", "17:00")

    await venue.add_rate(venue.staff, "12.00", "2027-02-01")

    assert (await driver.get_timesheet())["cost"] == 96.0


async def test_first_rate_does_not_cover_an_approved_week(driver, venue):
    await driver.record_session("09:00", "17:00")
    await driver.approve_week(8)

    await venue.add_rate(venue.staff, "12.00", "2027-02-01")

    assert (await driver.get_timesheet())["cost"] is None


async def test_missing_rate_is_flagged_and_never_zero(driver):
    await driver.record_session("09:00", "17:00")

    timesheet = await driver.get_timesheet()

    assert (timesheet["cost"], timesheet["flags"]) == (None, ["rate_missing", "unscheduled"])


@pytest.mark.parametrize(
    ("start", "end", "expected_hours"),
    [
        ("2027-03-27T23:00+00:00", "2027-03-28T07:00+01:00", 7.0),
        ("2027-10-30T23:00+01:00", "2027-10-31T07:00+00:00", 9.0),
    ],
)
async def test_night_of_a_clock_change_counts_elapsed_hours(driver, start, end, expected_hours):
    await driver.record_session(start, end)

    assert (await driver.get_timesheet(start[:10]))["hours"] == expected_hours


async def test_sunday_night_stays_in_sundays_week(driver):
    await driver.record_session("2027-01-10T22:00", "2027-01-11T06:00")

    assert (await driver.get_timesheet("2027-01-04"))["hours"] == 8.0
    assert (await driver.get_timesheet("2027-01-11"))["hours"] == 0


async def test_week_starts_on_the_venues_day(driver, venue):
    await venue.update_record(Venue, venue.id, week_start_day=6)
    await driver.record_session("2027-01-10T09:00", "2027-01-10T17:00")

    timesheet = await driver.get_timesheet("2027-01-12")

    assert (timesheet["weekStart"], timesheet["hours"]) == ("2027-01-10", 8.0)


async def test_change_of_time_zone_moves_no_session(driver, venue):
    await driver.post_punch("in", "2027-01-11T01:00")

    await venue.update_record(Venue, venue.id, timezone="America/New_York")
    await driver.post_punch("out", "2027-01-11T09:00")

    assert (await driver.get_timesheet())["workSessions"][0]["workDate"] == "2027-01-11"


class TestOvertime:
    @pytest.fixture
    async def overtime_timesheet(self, driver, venue):
        """Three days of 8 hours at 10.00, with a threshold of 10 hours."""
        await venue.update_record(Venue, venue.id, overtime_threshold_hours=Decimal(10))
        await venue.add_rate(venue.staff, "10.00")
        for day in (11, 12, 13):
            await driver.record_session(f"2027-01-{day}T09:00", f"2027-01-{day}T17:00")
        return await driver.get_timesheet()

    async def test_starts_in_the_session_that_passes_the_threshold(self, overtime_timesheet):
        assert [session["overtimeHours"] for session in overtime_timesheet["workSessions"]] == [
            0,
            6.0,
            8.0,
        ]

    async def test_splits_the_weeks_hours(self, overtime_timesheet):
        assert (overtime_timesheet["regularHours"], overtime_timesheet["overtimeHours"]) == (
            10.0,
            14.0,
        )

    async def test_leaves_the_cost(self, overtime_timesheet):
        assert overtime_timesheet["cost"] == 240.0


async def test_list_puts_problems_first(driver, venue):
    await driver.record_session("2027-01-11T09:00", "2027-01-11T17:00", client=venue.manager)
    await driver.post_punch("in", "2027-01-11T09:00", client=venue.supervisor)
    driver.set_time("09:00")

    timesheets = await list_timesheets(venue.manager)

    assert [entry["displayName"] for entry in timesheets] == ["Sofia Supervisor", "Marco Manager"]


async def test_list_counts_the_work_sessions_of_its_week(driver, venue):
    for day in (10, 11, 12):
        await driver.record_session(f"2027-01-{day}T09:00", f"2027-01-{day}T17:00")

    (timesheet,) = await list_timesheets(venue.manager)

    assert timesheet["workSessionCount"] == 2


async def test_list_includes_a_rostered_member_without_punches(driver, venue):
    await driver.add_shift("09:00", "16:30")

    (timesheet,) = await list_timesheets(venue.manager)

    assert (timesheet["displayName"], timesheet["rosteredHours"]) == ("Sam Staff", 7.5)


@pytest.mark.parametrize("role", ["staff", "supervisor"])
async def test_pay_never_reaches_a_role_below_manager(driver, venue, role):
    await venue.add_rate(venue.staff, "15.00")
    await driver.record_session("09:00", "17:00")
    await driver.approve_week(8)

    timesheet = await driver.get_timesheet(client=getattr(venue, role))

    (session,) = timesheet["workSessions"]
    assert (timesheet["cost"], session["cost"], session["hourlyRate"]) == (None, None, None)


async def test_supervisor_lists_their_departments_only(driver, venue):
    other_department_member = await venue.add_member(department_ids=[])
    await driver.record_session("09:00", "17:00", client=other_department_member)
    await driver.record_session("09:00", "17:00")

    timesheets = await list_timesheets(venue.supervisor)

    assert [timesheet["displayName"] for timesheet in timesheets] == ["Sam Staff"]


async def test_staff_cannot_list_timesheets(venue):
    assert (await list_timesheets(venue.staff))["code"] == "FORBIDDEN"


async def test_staff_cannot_read_another_members_timesheet(driver, venue):
    response = await driver.get_timesheet(client=venue.staff, member=venue.manager)

    assert response["code"] == "FORBIDDEN"


async def test_timesheet_of_another_venue_is_not_found(driver, other_venue):
    assert (await driver.get_timesheet(client=other_venue.owner))["code"] == "NOT_FOUND"


async def test_list_runs_a_fixed_number_of_queries(driver, venue, record_queries):
    for client in (venue.staff, venue.supervisor, venue.manager):
        await driver.record_session("09:00", "17:00", client=client)

    with record_queries() as queries:
        await list_timesheets(venue.manager)

    assert len(queries) <= 5

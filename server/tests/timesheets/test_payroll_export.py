from decimal import Decimal

import pytest

from shiftbell.venues.models import Member, Venue
from tests.time_clock.helpers import build_insertion, build_replacement


async def export_lines(client, **parameters):
    dates = {"startDate": "2027-01-11", "endDate": "2027-01-17"}
    response = await client.get("/timesheets/export", params=dates | parameters)
    return response.content.decode().splitlines()


@pytest.fixture
async def worked_week(driver, venue):
    await venue.update_record(Venue, venue.id, overtime_threshold_hours=Decimal(10))
    await venue.update_record(Member, venue.staff.member_id, display_name="Zoë", payroll_id="P7")
    await venue.add_rate(venue.staff, "12.50")
    await driver.record_session("2027-01-11T09:00", "2027-01-11T17:00")
    _, clock_out = await driver.record_session("09:00", "17:00")
    await driver.correct_punches(build_replacement(clock_out, "16:30"), reason="Left early")


@pytest.mark.usefixtures("worked_week")
class TestWorkedWeek:
    async def test_export_has_a_row_for_each_session(self, venue):
        assert await export_lines(venue.manager) == [
            "\ufeffPayroll ID,Name,Department,Date,Clock in,Clock out,Break minutes,Hours,"
            "Regular hours,Overtime hours,Rate,Cost,Status,Edit reason",
            "P7,Zoë,Kitchen,2027-01-11,09:00,17:00,0,8.00,8.00,0.00,12.50,100.00,Open,",
            "P7,Zoë,Kitchen,2027-01-12,09:00,16:30,0,7.50,2.00,5.50,12.50,93.75,Open,Left early",
        ]

    async def test_export_by_member_adds_the_sessions(self, driver, venue):
        await driver.approve_week(15.5)

        lines = await export_lines(venue.manager, groupBy="member", csvFormat="semicolon")

        assert lines[1:] == [
            "P7;Zoë;Kitchen;2027-01-11;2027-01-17;0;15,50;10,00;5,50;12,50;193,75;"
            "Approved;Left early"
        ]

    async def test_member_row_reports_a_held_punch_in_an_approved_week(self, driver, venue):
        await driver.approve_week(15.5)
        await driver.record_session("2027-01-13T09:00", "2027-01-13T17:00")

        (_, row) = await export_lines(venue.manager, groupBy="member")

        assert row.endswith(",193.75,Approved / Waiting for approval,Left early")

    async def test_member_row_ignores_a_request_outside_the_range(self, driver, venue):
        await driver.approve_week(15.5)
        await driver.record_session("2027-01-13T09:00", "2027-01-13T17:00")

        (_, row) = await export_lines(venue.manager, groupBy="member", endDate="2027-01-12")

        assert row.endswith(",193.75,Approved,Left early")

    async def test_overtime_counts_the_days_before_the_range(self, venue):
        (_, row) = await export_lines(venue.manager, startDate="2027-01-12")

        assert ",7.50,2.00,5.50," in row

    async def test_supervisor_export_has_no_pay(self, venue):
        header, row, _ = await export_lines(venue.supervisor)

        assert header.endswith("Overtime hours,Status,Edit reason")
        assert row.endswith("8.00,8.00,0.00,Open,")

    async def test_supervisor_export_has_no_payroll_id(self, venue):
        _, row, _ = await export_lines(venue.supervisor)

        assert row.startswith("Zoë,Kitchen,")


async def test_unknown_hours_and_cost_stay_blank(driver, venue):
    await driver.post_punch("in", "2027-01-11T09:00")
    await driver.record_session("09:00", "17:00")

    assert (await export_lines(venue.manager))[1:] == [
        ",Sam Staff,Kitchen,2027-01-11,09:00,,0,,,,,,Missing clock-out / Rate missing,",
        ",Sam Staff,Kitchen,2027-01-12,09:00,17:00,0,8.00,8.00,0.00,,,Open / Rate missing,",
    ]


async def test_pending_correction_marks_only_the_row_of_its_date(driver, venue):
    await venue.add_rate(venue.staff, "10")
    await driver.record_session("2027-01-11T09:00", "2027-01-11T17:00")
    _, clock_out = await driver.record_session("09:00", "17:00")
    await driver.correct_punches(build_replacement(clock_out, "16:00"), client=venue.staff)

    rows = (await export_lines(venue.manager))[1:]

    assert [row.split(",")[-2] for row in rows] == ["Open", "Open / Waiting for approval"]


async def request_session(driver, venue, start, end):
    changes = [build_insertion("in", start), build_insertion("out", end)]
    (await driver.correct_punches(*changes, client=venue.staff)).raise_for_status()


async def test_member_with_only_pending_work_has_a_totals_row(driver, venue):
    await request_session(driver, venue, "2027-01-11T09:00", "2027-01-11T17:00")

    assert (await export_lines(venue.manager, groupBy="member"))[1:] == [
        ",Sam Staff,Kitchen,2027-01-11,2027-01-17,,,,,,,Waiting for approval,"
    ]


async def test_date_with_only_pending_work_has_one_row_in_date_order(driver, venue):
    await driver.record_session("09:00", "17:00")
    await request_session(driver, venue, "2027-01-11T22:00", "2027-01-12T06:00")

    assert (await export_lines(venue.manager))[1:] == [
        ",Sam Staff,Kitchen,2027-01-11,,,,,,,,,Waiting for approval,",
        ",Sam Staff,Kitchen,2027-01-12,09:00,17:00,0,8.00,8.00,0.00,,,Open / Rate missing,",
    ]


@pytest.mark.parametrize("group_by", ["work_session", "member"])
async def test_pending_work_outside_the_range_has_no_row(driver, venue, group_by):
    await request_session(driver, venue, "2027-01-11T09:00", "2027-01-11T17:00")

    lines = await export_lines(venue.manager, groupBy=group_by, startDate="2027-01-12")

    assert lines[1:] == []


async def test_name_is_not_a_formula(driver, venue):
    await venue.update_record(Member, venue.staff.member_id, display_name="=1+1")
    await driver.record_session("09:00", "17:00")

    assert (await export_lines(venue.manager))[1].startswith(",'=1+1,")


async def test_range_over_the_limit_is_refused(venue):
    (body,) = await export_lines(venue.manager, endDate="2028-01-12")

    assert "Choose at most 366 days." in body


async def test_staff_cannot_export(venue):
    (body,) = await export_lines(venue.staff)

    assert "FORBIDDEN" in body


@pytest.mark.parametrize(
    ("group_by", "expected"),
    [
        ("work_session", "timesheets-2027-01-11-to-2027-01-17.csv"),
        ("member", "timesheet-totals-2027-01-11-to-2027-01-17.csv"),
    ],
)
async def test_each_grouping_has_its_own_file_name(venue, group_by, expected):
    parameters = {"startDate": "2027-01-11", "endDate": "2027-01-17", "groupBy": group_by}

    response = await venue.manager.get("/timesheets/export", params=parameters)

    assert expected in response.headers["content-disposition"]

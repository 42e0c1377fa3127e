from uuid import uuid4

from shiftbell.venues.models import Venue
from tests.roster.helpers import WEEK, add_draft, add_published_shift, add_time_off


async def list_warnings(client, **parameters):
    return (await client.get("/reports/roster-warnings", params=WEEK | parameters)).json()


async def list_kinds(venue):
    return [warning["kind"] for warning in await list_warnings(venue.manager)]


async def add_checklist(venue, due_time):
    template = {
        "name": "Fridge check",
        "departmentId": venue.department_id,
        "schedule": {"kind": "once", "date": "2027-01-13"},
        "dueTime": due_time,
        "items": [{"id": str(uuid4()), "label": "Door shut", "kind": "tick", "required": True}],
    }
    await venue.manager.post("/checklist-templates", json=template)


async def add_unavailability(venue, weekday, start_time, end_time):
    period = {"weekday": weekday, "startTime": start_time, "endTime": end_time}
    await venue.staff.put("/unavailability", json={"periods": [period]})


async def test_overnight_shift_conflicts_with_time_off_on_the_next_day(venue):
    await add_draft(venue, "13T22:00", "14T06:00")
    await add_time_off(venue, "2027-01-14", "2027-01-14")

    assert await list_kinds(venue) == ["time_off"]


async def test_undecided_time_off_has_its_own_warning(venue):
    await add_draft(venue)
    await venue.staff.post("/time-off", json={"startDate": "2027-01-13", "endDate": "2027-01-13"})

    assert await list_kinds(venue) == ["time_off_requested"]


async def test_shift_conflicts_with_unavailability_from_the_night_before(venue):
    await add_draft(venue, "13T09:00", "13T17:00")
    await add_unavailability(venue, 1, "22:00", "10:00")

    assert await list_kinds(venue) == ["unavailable"]


async def test_shift_that_only_touches_unavailability_has_no_warning(venue):
    await add_draft(venue, "13T09:00", "13T17:00")
    await add_unavailability(venue, 2, "17:00", "00:00")

    assert await list_kinds(venue) == []


async def test_rest_under_11_hours_is_reported(venue):
    await add_draft(venue, "13T15:00", "13T23:00")
    await add_draft(venue, "14T07:00", "14T15:00")

    (warning,) = await list_warnings(venue.manager)

    assert (warning["kind"], warning["hours"]) == ("short_rest", 8.0)


async def test_short_rest_after_the_last_shift_of_the_week_is_reported(venue):
    await add_published_shift(venue, "18T06:00", "18T14:00")
    await add_draft(venue, "17T16:00", "17T23:30")

    (warning,) = await list_warnings(venue.manager)

    assert (warning["at"], warning["hours"]) == ("2027-01-18T06:00:00Z", 6.5)


async def test_short_rest_between_two_shifts_of_the_next_week_is_omitted(venue):
    await add_draft(venue, "18T15:00", "18T23:00")
    await add_draft(venue, "19T07:00", "19T15:00")

    assert await list_kinds(venue) == []


async def test_rest_of_exactly_11_hours_has_no_warning(venue):
    await add_draft(venue, "13T15:00", "13T23:00")
    await add_draft(venue, "14T10:00", "14T15:00")

    assert await list_kinds(venue) == []


async def test_gap_in_a_split_shift_is_not_a_short_rest(venue):
    await add_draft(venue, "13T10:00", "13T14:00")
    await add_draft(venue, "13T18:00", "13T22:00")

    assert await list_kinds(venue) == []


async def test_week_over_the_overtime_threshold_is_reported_once(venue):
    await venue.update_record(Venue, venue.id, overtime_threshold_hours=16)
    for day in (13, 14, 15, 16):
        await add_draft(venue, f"{day}T09:00", f"{day}T17:00")

    (warning,) = await list_warnings(venue.manager)

    assert (warning["kind"], warning["hours"]) == ("overtime", 32.0)


async def test_supervisor_is_warned_of_overtime_that_ends_in_another_department(venue):
    await venue.update_record(Venue, venue.id, overtime_threshold_hours=12)
    bar_id = await venue.add_department("Bar")
    await add_published_shift(venue, "15T09:00", "15T17:00", departmentId=bar_id)
    await add_draft(venue, "13T09:00", "13T17:00")

    (warning,) = await list_warnings(venue.supervisor)

    assert (warning["kind"], warning["hours"]) == ("overtime", 16.0)


async def test_department_filter_keeps_a_short_rest_before_another_departments_shift(venue):
    await add_draft(venue, "13T15:00", "13T23:00")
    await add_draft(venue, "14T07:00", "14T15:00", departmentId=await venue.add_department("Bar"))

    (warning,) = await list_warnings(venue.manager, departmentId=venue.department_id)

    assert warning["kind"] == "short_rest"


async def test_department_filter_omits_overtime_of_a_member_with_no_shift_in_it(venue):
    await venue.update_record(Venue, venue.id, overtime_threshold_hours=4)
    await add_draft(venue, departmentId=await venue.add_department("Bar"))

    assert await list_warnings(venue.manager, departmentId=venue.department_id) == []


async def test_checklist_due_while_nobody_is_rostered_is_reported(venue):
    await add_draft(venue, "13T09:00", "13T17:00")
    await add_draft(venue, "13T17:00", "13T23:00", memberId=None)
    await add_checklist(venue, "18:00")

    (warning,) = await list_warnings(venue.manager)

    assert (warning["checklistName"], warning["at"]) == ("Fridge check", "2027-01-13T18:00:00Z")


async def test_shift_that_ends_at_the_due_time_covers_a_checklist(venue):
    await add_draft(venue, "13T09:00", "13T17:00")
    await add_checklist(venue, "17:00")

    assert await list_kinds(venue) == []


async def test_supervisor_gets_no_warnings_of_other_departments(venue):
    other_department_member = await venue.add_member("supervisor", department_ids=[])
    await add_checklist(venue, "18:00")

    assert await list_warnings(other_department_member) == []


async def test_warning_does_not_block_publishing(venue):
    await add_draft(venue)
    await add_time_off(venue, "2027-01-13", "2027-01-13")

    assert len((await venue.manager.post("/shifts/publish", json=WEEK)).json()) == 1


async def test_warnings_use_five_queries(venue, record_queries):
    await add_draft(venue)
    await add_checklist(venue, "18:00")

    with record_queries() as queries:
        await list_warnings(venue.manager)

    assert len(queries) == 5


async def test_absences_of_a_colleague_cause_no_warning(venue):
    await add_draft(venue, memberId=venue.supervisor.member_id)
    await add_time_off(venue, "2027-01-13", "2027-01-13")
    await add_unavailability(venue, 2, "09:00", "17:00")

    assert await list_kinds(venue) == []


async def test_draft_of_another_department_causes_no_warning_for_a_supervisor(venue):
    await add_draft(venue, "12T15:00", "12T23:00", departmentId=await venue.add_department("Bar"))
    await add_draft(venue, "13T06:00", "13T14:00")

    assert await list_warnings(venue.supervisor) == []

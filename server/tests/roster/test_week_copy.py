import asyncio

from shiftbell.venues.models import Department, Member
from tests.roster.helpers import (
    NEXT_WEEK,
    add_draft,
    add_published_shift,
    add_time_off,
    list_shifts,
)


async def copy_week(client, source="2027-01-11", target="2027-01-18", **fields):
    body = {"sourceWeekStart": source, "targetWeekStart": target} | fields
    return (await client.post("/roster/copy", json=body)).json()


def list_reasons(report):
    return [skipped["reason"] for skipped in report["skipped"]]


async def test_copy_creates_drafts_on_the_same_weekdays(venue):
    await add_published_shift(venue)

    assert await copy_week(venue.manager) == {"createdCount": 1, "skipped": []}
    (draft,) = await list_shifts(venue.manager, NEXT_WEEK)
    assert (draft["start"], draft["status"]) == ("2027-01-20T09:00:00Z", "draft")


async def test_copy_keeps_local_times_across_a_clock_change(venue):
    await add_draft(venue, "2027-03-24T09:00:00Z", "2027-03-24T17:00:00Z")

    await copy_week(venue.manager, "2027-03-22", "2027-03-29")

    (draft,) = await list_shifts(
        venue.manager, {"startDate": "2027-03-31", "endDate": "2027-03-31"}
    )
    assert (draft["start"], draft["end"]) == ("2027-03-31T08:00:00Z", "2027-03-31T16:00:00Z")


async def test_copy_skips_a_shift_that_a_clock_change_makes_too_long(venue):
    await add_draft(venue, "2027-10-23T16:00:00+01:00", "2027-10-24T08:00:00+01:00")

    report = await copy_week(venue.manager, "2027-10-18", "2027-10-25")

    assert list_reasons(report) == ["clock_change"]


async def test_copy_reports_an_overlap(venue):
    await add_draft(venue, "13T09:00", "13T17:00")
    await add_draft(venue, "20T16:00", "20T20:00")

    assert (await copy_week(venue.manager))["skipped"] == [
        {
            "memberId": venue.staff.member_id,
            "start": "2027-01-20T09:00:00Z",
            "end": "2027-01-20T17:00:00Z",
            "reason": "overlap",
        }
    ]


async def test_copy_skips_approved_time_off(venue):
    await add_draft(venue)
    await add_time_off(venue, "2027-01-20", "2027-01-20")

    assert list_reasons(await copy_week(venue.manager)) == ["time_off"]


async def test_copy_skips_a_deactivated_member(venue):
    await add_draft(venue)
    await venue.update_record(Member, venue.staff.member_id, active=False)

    assert list_reasons(await copy_week(venue.manager)) == ["inactive_member"]


async def test_copy_skips_an_archived_department(venue):
    await add_draft(venue)
    await venue.update_record(Department, venue.department_id, archived=True)

    assert list_reasons(await copy_week(venue.manager)) == ["archived_department"]


async def test_simultaneous_copies_add_each_shift_once(venue):
    await add_draft(venue)
    await add_draft(venue, memberId=None)
    await add_draft(venue, memberId=None)

    reports = await asyncio.gather(copy_week(venue.manager), copy_week(venue.owner))

    assert sorted(report["createdCount"] for report in reports) == [0, 3]


async def test_supervisor_copies_only_their_departments(venue):
    await add_published_shift(venue, departmentId=await venue.add_department("Bar"))

    assert (await copy_week(venue.supervisor))["createdCount"] == 0


async def test_copy_onto_the_same_week_is_refused(venue):
    assert (await copy_week(venue.manager, target="2027-01-11"))["code"] == "INVALID_INPUT"


async def test_copy_query_count_does_not_grow_with_the_shifts(venue, record_queries):
    for day in range(11, 18):
        await add_draft(venue, f"{day}T09:00", f"{day}T17:00")

    with record_queries() as queries:
        await copy_week(venue.manager)

    assert len(queries) <= 10


async def test_copy_ignores_the_time_off_of_a_colleague(venue):
    await add_draft(venue, memberId=venue.supervisor.member_id)
    await add_time_off(venue, "2027-01-20", "2027-01-20")

    assert await copy_week(venue.manager) == {"createdCount": 1, "skipped": []}

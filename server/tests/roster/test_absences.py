import asyncio

import pytest

from tests.helpers import list_notification_titles, list_notifications
from tests.roster.helpers import WEEK, add_draft, add_published_shift, add_time_off, post_decision

DAYS_OFF = {"startDate": "2027-01-14", "endDate": "2027-01-15", "note": "Hospital visit"}
MONDAY_MORNING = {"weekday": 0, "startTime": "06:00", "endTime": "12:00"}


async def post_time_off(venue):
    await venue.staff.post("/time-off", json=DAYS_OFF)
    (request,) = (await venue.manager.get("/approval-requests")).json()
    return request


async def list_time_off(client):
    return (await client.get("/time-off", params=WEEK)).json()


async def test_time_off_request_waits_for_a_manager(venue):
    response = await venue.staff.post("/time-off", json=DAYS_OFF)

    assert (response.status_code, response.json()["reviewStatus"]) == (202, "pending")


async def test_approved_time_off_shows_on_the_roster(venue):
    request = await post_time_off(venue)

    await post_decision(venue.manager, request["id"])

    assert [period["reviewStatus"] for period in await list_time_off(venue.manager)] == ["approved"]


async def test_time_off_request_names_its_days(venue):
    assert (await post_time_off(venue))["summary"] == "Thu 14 Jan – Fri 15 Jan"


async def test_time_off_request_counts_the_published_shifts_to_cover(venue):
    await add_published_shift(venue, "14T09:00", "14T17:00")
    await add_draft(venue, "15T09:00", "15T17:00")

    request = await post_time_off(venue)

    assert request["summary"] == "Thu 14 Jan – Fri 15 Jan, with 1 shift to cover"


async def test_time_off_request_does_not_count_a_colleagues_shift(venue, colleague):
    await add_published_shift(venue, "14T09:00", "14T17:00", memberId=colleague.member_id)

    assert (await post_time_off(venue))["summary"] == "Thu 14 Jan – Fri 15 Jan"


async def test_declined_time_off_leaves_the_roster(venue):
    await post_decision(venue.manager, (await post_time_off(venue))["id"], is_approved=False)

    assert await list_time_off(venue.manager) == []


async def test_declined_time_off_stays_in_the_members_list(venue):
    await post_decision(venue.manager, (await post_time_off(venue))["id"], is_approved=False)

    assert (await venue.staff.get("/time-off/upcoming")).json()[0]["reviewStatus"] == "declined"


async def test_first_of_two_simultaneous_decisions_wins(venue):
    request = await post_time_off(venue)

    responses = await asyncio.gather(
        post_decision(venue.manager, request["id"]),
        post_decision(venue.owner, request["id"], is_approved=False),
    )

    assert sorted(response.status_code for response in responses) == [200, 409]


async def test_supervisor_cannot_decide_time_off(venue):
    request = await post_time_off(venue)

    assert (await post_decision(venue.supervisor, request["id"])).status_code == 403


async def test_time_off_that_a_manager_adds_is_approved(venue):
    time_off = await add_time_off(venue, "2027-01-11", "2027-01-12")

    assert time_off["reviewStatus"] == "approved"


async def test_time_off_that_a_manager_adds_notifies_the_member(venue):
    await add_time_off(venue, "2027-01-11", "2027-01-12")

    assert await list_notification_titles(venue.staff) == ["Time off added"]


async def test_staff_cannot_request_time_off_for_a_colleague(venue, colleague):
    body = DAYS_OFF | {"memberId": colleague.member_id}

    assert (await venue.staff.post("/time-off", json=body)).status_code == 403


async def test_staff_cannot_request_a_past_day(venue):
    response = await venue.staff.post("/time-off", json=DAYS_OFF | {"startDate": "2027-01-11"})

    assert response.json()["fieldErrors"] == {"startDate": "Choose today or a later day."}


async def test_overlapping_time_off_is_refused(venue):
    await add_time_off(venue, "2027-01-15", "2027-01-20")

    assert (await venue.staff.post("/time-off", json=DAYS_OFF)).json()["code"] == "TIME_OFF_OVERLAP"


async def test_cancelling_time_off_withdraws_its_request(venue):
    request = await post_time_off(venue)

    await venue.staff.delete(f"/time-off/{request['subjectId']}")

    assert (await venue.manager.get("/approval-requests")).json() == []
    assert await list_time_off(venue.staff) == []


async def test_repeated_cancellation_succeeds(venue):
    path = f"/time-off/{(await post_time_off(venue))['subjectId']}"
    await venue.staff.delete(path)

    assert (await venue.staff.delete(path)).status_code == 204


async def test_cancellation_notification_names_only_the_days(venue):
    await add_published_shift(venue, "14T09:00", "14T17:00")
    request = await post_time_off(venue)

    await venue.manager.delete(f"/time-off/{request['subjectId']}")

    notifications = await list_notifications(venue.staff)
    bodies_by_title = {entry["title"]: entry["body"] for entry in notifications}
    assert bodies_by_title["Time off cancelled"] == "Thu 14 Jan – Fri 15 Jan"


async def test_colleague_cannot_see_time_off(venue, colleague):
    await post_time_off(venue)

    assert await list_time_off(colleague) == []


async def test_colleague_cannot_cancel_time_off(venue, colleague):
    request = await post_time_off(venue)

    assert (await colleague.delete(f"/time-off/{request['subjectId']}")).status_code == 404


async def test_supervisor_sees_time_off_without_its_note(venue):
    await post_time_off(venue)

    assert [period["note"] for period in await list_time_off(venue.supervisor)] == [""]


async def test_saving_unavailability_replaces_the_previous_periods(venue):
    await venue.staff.put("/unavailability", json={"periods": [MONDAY_MORNING | {"weekday": 3}]})

    await venue.staff.put("/unavailability", json={"periods": [MONDAY_MORNING]})

    assert (await venue.supervisor.get("/unavailability")).json() == [
        MONDAY_MORNING | {"memberId": venue.staff.member_id}
    ]


async def test_colleague_cannot_see_unavailability(venue, colleague):
    await venue.staff.put("/unavailability", json={"periods": [MONDAY_MORNING]})

    assert (await colleague.get("/unavailability")).json() == []


async def test_cancellation_does_not_attribute_the_approval_note_to_the_member(venue):
    request = await post_time_off(venue)
    decision = {"isApproved": True, "note": "Enjoy it"}
    await venue.manager.post(f"/roster-requests/{request['id']}/decision", json=decision)

    await venue.staff.delete(f"/time-off/{request['subjectId']}")

    (request,) = (await venue.staff.get("/approval-requests/history")).json()["items"]
    assert (request["decidedByName"], request["decisionNote"]) == ("Sam Staff", "")


@pytest.mark.parametrize(("role", "expected_status"), [("staff", 409), ("manager", 204)])
async def test_only_a_manager_can_cancel_past_time_off(venue, role, expected_status):
    time_off = await add_time_off(venue, "2027-01-10", "2027-01-11")

    response = await getattr(venue, role).delete(f"/time-off/{time_off['id']}")

    assert response.status_code == expected_status

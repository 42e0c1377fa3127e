import pytest

from shiftbell.checklists.runs import list_supervised_runs
from tests.checklists.helpers import (
    add_run,
    add_template,
    complete_run,
    edit_template,
    get_run,
    list_runs,
    post_answer,
)
from tests.helpers import build_queued_write

ONCE = {"kind": "once", "date": "2027-01-12"}
ON_DEMAND = {"kind": "on_demand"}


async def test_first_answer_puts_a_run_in_progress(venue):
    run = await add_run(venue)

    answered_run = (await post_answer(venue.staff, run, 3)).json()

    assert (run["status"], answered_run["status"]) == ("open", "in_progress")


@pytest.mark.parametrize(("time", "expected"), [("09:59:59", "open"), ("10:00:00", "overdue")])
async def test_run_is_overdue_from_its_due_time(venue, clock, time, expected):
    run = await add_run(venue)
    clock.set_time(f"2027-01-12T{time}Z")

    assert (await get_run(venue.manager, run))["status"] == expected


async def test_overdue_run_can_be_completed_late(venue, clock):
    run = await add_run(venue)
    clock.set_time("2027-01-12T11:00Z")

    run = await complete_run(venue.staff, run, time="11:00")

    assert (run["status"], run["isCompletedLate"]) == ("done", True)


async def test_run_completed_exactly_at_its_due_time_is_late(venue, clock):
    run = await add_run(venue, dueTime="10:00")
    clock.set_time("2027-01-12T10:00Z")

    run = await complete_run(venue.staff, run, time="10:00")

    assert run["isCompletedLate"] is True


@pytest.mark.parametrize(("time", "expected"), [("2027-01-13T23:59Z", 1), ("2027-01-14T00:00Z", 0)])
async def test_overdue_run_stays_listed_until_the_end_of_the_next_day(venue, clock, time, expected):
    await add_run(venue, schedule=ONCE)
    clock.set_time(time)

    assert len(await list_runs(venue.staff, time[:10])) == expected


async def test_staff_do_not_list_a_run_of_another_department(venue):
    await add_run(venue, departmentId=await venue.add_department("Bar"))

    assert await list_runs(venue.staff) == []


async def test_staff_cannot_answer_a_run_of_another_department(venue):
    run = await add_run(venue, departmentId=await venue.add_department("Bar"))

    assert (await post_answer(venue.staff, run, 3)).status_code == 403


async def test_supervisor_answers_a_run_of_any_department(venue):
    run = await add_run(venue, departmentId=await venue.add_department("Bar"))

    assert (await post_answer(venue.supervisor, run, 3)).status_code == 200


async def test_run_of_another_venue_is_not_found(venue, other_venue):
    assert (await post_answer(other_venue.owner, await add_run(venue), 3)).status_code == 404


async def test_kiosk_completes_a_run_as_the_member_under_the_pin(venue):
    cook = await venue.add_member(pin="1234")
    kiosk = await venue.add_kiosk(member_id=cook.member_id, pin="1234")

    run = await complete_run(kiosk, await add_run(venue))

    assert run["completedByName"] == "Casey Cook"


async def test_retried_start_creates_one_run_with_the_id_from_the_app(venue):
    template = await add_template(venue, schedule=ON_DEMAND)
    body = build_queued_write("09:00", templateId=template["id"])
    await venue.staff.post("/checklist-runs", json=body)

    (await venue.staff.post("/checklist-runs", json=body)).raise_for_status()

    assert [run["id"] for run in await list_runs(venue.staff)] == [body["id"]]


async def test_on_demand_run_is_due_2_hours_after_its_start(venue):
    template = await add_template(venue, schedule=ON_DEMAND)
    body = build_queued_write("09:00", templateId=template["id"])

    response = await venue.staff.post("/checklist-runs", json=body)

    assert response.json()["dueAt"] == "2027-01-12T11:00:00Z"


async def test_scheduled_template_cannot_be_started_on_demand(venue):
    body = build_queued_write("09:00", templateId=(await add_template(venue))["id"])

    assert (await venue.staff.post("/checklist-runs", json=body)).json()["code"] == "NOT_ON_DEMAND"


async def test_run_list_takes_five_queries_however_many_runs(venue, record_queries):
    await complete_run(venue.staff, await add_run(venue, extraDueTimes=["12:00", "15:00"]))

    with record_queries() as queries:
        await list_runs(venue.staff)

    assert len(queries) == 5


async def test_summaries_take_one_query(venue, open_member_context, record_queries):
    await complete_run(venue.staff, await add_run(venue, extraDueTimes=["12:00"]))

    async with open_member_context(venue.manager) as context:
        with record_queries() as queries:
            summaries = await list_supervised_runs(context)

    assert [summary.completed_by_name for summary in summaries] == ["Sam Staff", None]
    assert len(queries) == 1


async def test_run_started_offline_survives_the_deactivation_of_its_template(venue, clock):
    template = await add_template(venue, schedule=ON_DEMAND)
    clock.advance_time(hours=1)
    await edit_template(venue, template, active=False)

    body = build_queued_write("09:30", templateId=template["id"])
    response = await venue.staff.post("/checklist-runs", json=body)

    assert response.status_code == 201


async def test_deactivated_template_cannot_be_started_online(venue):
    template = await add_template(venue, schedule=ON_DEMAND, active=False)

    body = build_queued_write("09:00", templateId=template["id"])
    response = await venue.staff.post("/checklist-runs", json=body)

    assert response.json()["code"] == "NOT_ON_DEMAND"


@pytest.mark.parametrize("action", ["answers", "submit"])
async def test_retry_succeeds_after_the_member_left_the_department(venue, action):
    run = await add_run(venue)
    await post_answer(venue.staff, run, 3)
    path = f"/checklist-runs/{run['id']}/{action}"
    body = build_queued_write("09:00", itemId=run["items"][0]["id"], value=4)
    await venue.staff.post(path, json=body)
    await venue.manager.patch(f"/members/{venue.staff.member_id}", json={"departmentIds": []})

    assert (await venue.staff.post(path, json=body)).status_code == 200

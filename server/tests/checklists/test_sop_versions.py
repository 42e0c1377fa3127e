import pytest

from tests.checklists.helpers import add_run, get_run, post_answer, post_template
from tests.sops.helpers import add_sop, build_sop_body


@pytest.fixture
async def sop_id(venue):
    return (await add_sop(venue))["id"]


async def publish_second_version(venue, sop_id):
    body = build_sop_body(steps=[{"text": "Use the probe"}])
    (await venue.manager.put(f"/sops/{sop_id}", json=body)).raise_for_status()


async def test_run_keeps_the_version_that_it_was_opened_with(venue, sop_id):
    run = await get_run(venue.staff, await add_run(venue, sopId=sop_id))

    await publish_second_version(venue, sop_id)

    assert (await get_run(venue.staff, run))["sopVersion"] == 1


async def test_unopened_run_takes_the_new_version(venue, sop_id):
    run = await add_run(venue, sopId=sop_id)

    await publish_second_version(venue, sop_id)

    assert (await get_run(venue.staff, run))["sopVersion"] == 2


async def test_run_answered_offline_takes_the_version_of_that_time(venue, clock, sop_id):
    run = await add_run(venue, sopId=sop_id)
    clock.set_time("2027-01-12T09:30Z")
    await publish_second_version(venue, sop_id)

    response = await post_answer(venue.staff, run, 3, time="09:10")

    assert response.json()["sopVersion"] == 1


async def test_sop_of_another_venue_cannot_be_linked(other_venue, sop_id):
    assert (await post_template(other_venue, sopId=sop_id)).status_code == 404

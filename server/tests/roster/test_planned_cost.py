from tests.roster.helpers import WEEK, add_draft


async def test_cost_uses_the_rate_of_each_day(venue):
    await venue.add_rate(venue.staff, "12.00")
    await venue.add_rate(venue.staff, "15.00", "2027-01-13")
    await add_draft(venue, "11T09:00", "11T17:00")
    await add_draft(venue, "14T09:00", "14T16:20")

    assert (await venue.manager.get("/roster/cost", params=WEEK)).json() == {
        "totalCost": 205.95,
        "byDay": [{"date": "2027-01-11", "cost": 96.0}, {"date": "2027-01-14", "cost": 109.95}],
        "memberIdsWithoutRate": [],
    }


async def test_cost_names_members_without_a_rate(venue):
    await add_draft(venue)

    cost = (await venue.manager.get("/roster/cost", params=WEEK)).json()

    assert cost["memberIdsWithoutRate"] == [venue.staff.member_id]


async def test_supervisor_cannot_read_the_cost(venue):
    assert (await venue.supervisor.get("/roster/cost", params=WEEK)).status_code == 403

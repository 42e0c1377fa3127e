import pytest


@pytest.fixture
def member_path(venue):
    return f"/members/{venue.staff.member_id}"


@pytest.fixture
def set_rate(venue, member_path):
    async def patch_rate(hourly_rate, effective_date=None):
        body = {"hourlyRate": hourly_rate, "rateEffectiveDate": effective_date}
        return await venue.manager.patch(member_path, json=body)

    return patch_rate


async def list_rates(client, member_path):
    rates = (await client.get(f"{member_path}/rates")).json()
    return [(rate["effectiveDate"], rate["hourlyRate"]) for rate in rates]


async def test_missing_rate_is_null(venue, member_path):
    assert (await venue.manager.get(member_path)).json()["hourlyRate"] is None


async def test_rate_applies_from_today_by_default(venue, member_path, set_rate):
    await venue.add_rate(venue.staff, "12")

    await set_rate(15)

    assert await list_rates(venue.manager, member_path) == [("2027-01-12", 15), ("2027-01-01", 12)]


async def test_future_rate_waits_for_its_date(venue, member_path, set_rate, clock):
    await set_rate(12)

    response = await set_rate(15, "2027-01-13")
    clock.advance_time(days=1)

    assert response.json()["hourlyRate"] == 12
    assert (await venue.manager.get(member_path)).json()["hourlyRate"] == 15


async def test_backdated_change_leaves_the_first_rate_earliest(venue, member_path, set_rate):
    await set_rate(12)

    await set_rate(15, "2027-01-06")

    assert await list_rates(venue.manager, member_path) == [("2027-01-06", 15), ("2027-01-05", 12)]


async def test_second_change_for_one_date_replaces_the_first(venue, member_path, set_rate):
    await venue.add_rate(venue.staff, "12")
    await set_rate(150)

    await set_rate(15)

    assert await list_rates(venue.manager, member_path) == [("2027-01-12", 15), ("2027-01-01", 12)]


async def test_deleting_a_rate_restores_the_previous_one(venue, member_path, set_rate):
    await set_rate(12)
    await set_rate(150)
    latest_rate = (await venue.manager.get(f"{member_path}/rates")).json()[0]

    await venue.manager.delete(f"{member_path}/rates/{latest_rate['id']}")

    assert (await venue.manager.get(member_path)).json()["hourlyRate"] == 12


async def test_manager_cannot_delete_their_rate_through_another_member(venue, member_path):
    await venue.add_rate(venue.manager, "20")
    [rate] = (await venue.manager.get(f"/members/{venue.manager.member_id}/rates")).json()

    assert (await venue.manager.delete(f"{member_path}/rates/{rate['id']}")).status_code == 404


@pytest.mark.parametrize("hourly_rate", [-1, 10**8, 0.00001, "twelve", None])
async def test_invalid_rate_is_rejected(set_rate, hourly_rate):
    assert (await set_rate(hourly_rate, "2027-01-13")).status_code == 422


async def test_staff_cannot_read_their_own_rate_history(venue, member_path):
    assert (await venue.staff.get(f"{member_path}/rates")).status_code == 403


async def test_manager_cannot_delete_their_own_rate(venue):
    await venue.add_rate(venue.manager, "20")
    rates_path = f"/members/{venue.manager.member_id}/rates"
    (rate,) = (await venue.owner.get(rates_path)).json()

    assert (await venue.manager.delete(f"{rates_path}/{rate['id']}")).status_code == 403


async def test_retried_first_rate_is_stored_once(venue, member_path, set_rate):
    await set_rate(12.35)

    await set_rate(12.35)

    assert await list_rates(venue.manager, member_path) == [("2027-01-12", 12.35)]

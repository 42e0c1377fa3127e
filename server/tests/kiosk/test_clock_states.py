"""The name list shows the state that the member's own clock shows."""

import pytest


@pytest.fixture
def get_states(venue, kiosk, cook):
    async def get_kiosk_and_clock_states():
        members = (await kiosk.get("/kiosk")).json()["members"]
        (member,) = [member for member in members if member["id"] == cook.member_id]
        return member["state"], (await cook.get("/clock")).json()["state"]

    return get_kiosk_and_clock_states


@pytest.fixture
async def wrong_pin_kiosk(venue, cook):
    return await venue.add_kiosk(member_id=cook.member_id, pin="0000")


async def test_on_shift_after_a_declined_early_clock_in(driver, cook, get_states):
    await driver.add_shift("14:00", "20:00", client=cook)
    await driver.post_punch("in", "09:00", client=cook)

    await driver.post_decision(is_approved=False)

    assert await get_states() == ("on_shift", "on_shift")


async def test_on_shift_after_a_held_clock_in(driver, wrong_pin_kiosk, get_states):
    await driver.post_punch("in", "09:00", synced="10:00", client=wrong_pin_kiosk)

    assert await get_states() == ("on_shift", "on_shift")


async def test_off_after_a_held_clock_out(driver, cook, wrong_pin_kiosk, get_states):
    await driver.post_punch("in", "09:00", client=cook)

    await driver.post_punch("out", "12:00", synced="13:00", client=wrong_pin_kiosk)

    assert await get_states() == ("off", "off")


async def test_on_break_after_a_counted_break_that_follows_a_held_clock_out(
    driver, cook, wrong_pin_kiosk, get_states
):
    await driver.post_punch("in", "09:00", client=cook)
    await driver.post_punch("break_start", "12:00", client=cook)

    await driver.post_punch("out", "11:00", synced="13:00", client=wrong_pin_kiosk)

    assert await get_states() == ("on_break", "on_break")


async def test_off_after_a_held_break_that_follows_a_counted_clock_out(driver, cook, get_states):
    await driver.record_session("09:00", "12:00", client=cook)

    await driver.post_punch("break_start", "13:00", synced="14:00", client=cook)

    assert await get_states() == ("off", "off")


async def test_held_clock_in_does_not_extend_the_timeout(driver, cook, wrong_pin_kiosk, get_states):
    await driver.post_punch("in", "09:00", synced="10:00", client=wrong_pin_kiosk)
    await driver.post_punch("in", "06:00", synced="10:00", client=cook)

    driver.set_time("22:00")

    assert await get_states() == ("off", "off")

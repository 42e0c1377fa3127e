import pytest

from shiftbell.roster.tasks import send_shift_reminders
from tests.helpers import list_notification_titles
from tests.roster.helpers import add_draft, add_published_shift


@pytest.fixture
def count_reminders(venue, clock, open_context):
    async def count_reminders(iso_time):
        clock.set_time(iso_time)
        async with open_context() as context:
            await send_shift_reminders(context)
        return (await list_notification_titles(venue.staff)).count("Your shift starts soon")

    return count_reminders


async def test_reminder_is_sent_once_an_hour_before_the_shift(venue, count_reminders):
    await add_published_shift(venue, "13T09:00", "13T17:00")

    assert await count_reminders("2027-01-13T07:59Z") == 0
    assert await count_reminders("2027-01-13T08:00Z") == 1
    assert await count_reminders("2027-01-13T08:01Z") == 1


async def test_draft_gets_no_reminder(venue, count_reminders):
    await add_draft(venue, "13T09:00", "13T17:00")

    assert await count_reminders("2027-01-13T08:30Z") == 0


async def test_postponed_shift_gets_a_new_reminder(venue, count_reminders):
    shift = await add_published_shift(venue, "13T09:00", "13T17:00")
    await count_reminders("2027-01-13T08:00Z")

    await venue.manager.patch(f"/shifts/{shift['id']}", json={"start": "2027-01-13T12:00:00Z"})

    assert await count_reminders("2027-01-13T11:00Z") == 2


async def test_changed_end_time_does_not_repeat_the_reminder(venue, count_reminders):
    shift = await add_published_shift(venue, "13T09:00", "13T17:00")
    await count_reminders("2027-01-13T08:00Z")

    await venue.manager.patch(f"/shifts/{shift['id']}", json={"end": "2027-01-13T18:00:00Z"})

    assert await count_reminders("2027-01-13T08:01Z") == 1

from uuid import UUID

from shiftbell.notifications.service import delete_expired_notifications
from shiftbell.venues.models import Member
from tests.helpers import list_notifications


async def count_unread(client):
    return (await client.get("/notifications/unread-count")).json()["unreadCount"]


async def test_inbox_lists_own_notifications_newest_first(venue, notify, clock):
    await notify(venue.staff, title="First")
    clock.advance_time(minutes=1)
    await notify(venue.staff, title="Second")
    await notify(venue.manager, title="For the manager")

    assert [item["title"] for item in await list_notifications(venue.staff)] == ["Second", "First"]


async def test_inbox_shows_the_current_name_of_the_subject(venue, notify):
    await notify(venue.manager, body="{name} waits.", subject_member_id=UUID(venue.staff.member_id))
    await venue.update_record(Member, venue.staff.member_id, display_name="Former member")

    (notification,) = await list_notifications(venue.manager)

    assert notification["body"] == "Former member waits."


async def test_marking_one_read_lowers_the_unread_count(venue, notify):
    await notify(venue.staff)
    await notify(venue.staff)
    notification, _ = await list_notifications(venue.staff)

    await venue.staff.post(f"/notifications/{notification['id']}/read")

    assert await count_unread(venue.staff) == 1


async def test_marking_all_read_leaves_other_members_unread(venue, notify):
    await notify(venue.staff, venue.manager)

    await venue.staff.post("/notifications/read")

    assert (await count_unread(venue.staff), await count_unread(venue.manager)) == (0, 1)


async def test_marking_another_members_notification_is_not_found(venue, notify):
    await notify(venue.staff)
    (notification,) = await list_notifications(venue.staff)

    response = await venue.manager.post(f"/notifications/{notification['id']}/read")

    assert response.status_code == 404


async def test_notifications_expire_after_90_days(venue, notify, clock, open_context):
    await notify(venue.staff, title="Old")
    clock.advance_time(days=2)
    await notify(venue.staff, title="Recent")
    clock.advance_time(days=89)

    async with open_context() as context:
        await delete_expired_notifications(context)

    assert [item["title"] for item in await list_notifications(venue.staff)] == ["Recent"]


async def test_inbox_runs_three_queries(venue, notify, record_queries):
    for client in (venue.owner, venue.manager, venue.supervisor):
        await notify(venue.staff, subject_member_id=UUID(client.member_id))

    with record_queries() as queries:
        await list_notifications(venue.staff)

    assert len(queries) == 3


async def test_preferences_report_a_muted_kind(venue):
    await venue.staff.put("/me/notification-preferences/post", json={"isPushEnabled": False})

    preferences = (await venue.staff.get("/me/notification-preferences")).json()

    assert [item["kind"] for item in preferences if not item["isPushEnabled"]] == ["post"]


async def test_malformed_push_token_is_refused(venue):
    response = await venue.staff.put("/me/push-token", json={"token": "not-a-token"})

    assert response.status_code == 422

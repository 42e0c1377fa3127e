import pytest

from tests.helpers import list_notification_titles, list_notifications
from tests.posts.helpers import add_comment, add_post


async def count_unread_notifications(client):
    return sum(entry["readAt"] is None for entry in await list_notifications(client))


async def test_comments_are_listed_oldest_first(venue, clock):
    post = await add_post(venue.manager)
    await add_comment(venue.staff, post, "What time?")
    clock.advance_time(minutes=1)
    await add_comment(venue.manager, post, "At two")

    comments = (await venue.staff.get(f"/posts/{post['id']}/comments")).json()

    assert [(comment["authorName"], comment["body"]) for comment in comments] == [
        ("Sam Staff", "What time?"),
        ("Marco Manager", "At two"),
    ]


async def test_comment_notifies_the_author_and_earlier_commenters(venue):
    colleague = await venue.add_member()
    post = await add_post(venue.staff, kind="fault")
    await add_comment(colleague, post)

    await add_comment(venue.supervisor, post)

    assert await list_notification_titles(venue.staff) == ["New comment", "New comment"]
    assert await list_notification_titles(colleague) == ["New comment"]
    assert await list_notification_titles(venue.supervisor) == []


async def test_comment_notifies_only_members_who_still_see_the_post(venue):
    colleague = await venue.add_member()
    post = await add_post(venue.staff, kind="handover", departmentId=venue.department_id, body="Hi")
    for client in (colleague, venue.manager):
        await add_comment(client, post)
    for client in (colleague, venue.manager, venue.staff):
        await venue.owner.patch(f"/members/{client.member_id}", json={"departmentIds": []})
        await client.post("/notifications/read")

    await add_comment(venue.supervisor, post)

    assert await count_unread_notifications(colleague) == 0
    assert await count_unread_notifications(venue.manager) == 1
    assert await count_unread_notifications(venue.staff) == 1


async def test_comment_on_a_hidden_post_is_not_found(venue):
    post = await add_post(venue.manager, departmentId=await venue.add_department("Bar"))

    response = await venue.staff.post(f"/posts/{post['id']}/comments", json={"body": "Hello"})

    assert response.status_code == 404


@pytest.mark.parametrize(
    ("role", "status_code"), [("staff", 204), ("supervisor", 403), ("manager", 204)]
)
async def test_only_the_author_or_a_manager_deletes_a_comment(venue, role, status_code):
    comment = await add_comment(venue.staff, await add_post(venue.supervisor))

    response = await getattr(venue, role).delete(f"/post-comments/{comment['id']}")

    assert response.status_code == status_code

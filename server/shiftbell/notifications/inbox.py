"""A member's own notifications."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import func, select, update

from shiftbell.core.context import Context
from shiftbell.core.errors import NotFoundError
from shiftbell.core.pagination import Page, fetch_page
from shiftbell.notifications.models import Notification
from shiftbell.notifications.schemas import NotificationRead
from shiftbell.venues.context import VenueContext
from shiftbell.venues.models import Member

NAME_PLACEHOLDER = "{name}"


async def list_notifications(context: VenueContext, cursor: str | None) -> Page[NotificationRead]:
    notifications, next_cursor = await fetch_page(
        context.session,
        select(Notification).where(Notification.member_id == context.member.id),
        time_column=Notification.created_at,
        cursor=cursor,
    )
    return Page(items=await describe_notifications(context, notifications), next_cursor=next_cursor)


async def describe_notifications(
    context: Context, notifications: Sequence[Notification]
) -> list[NotificationRead]:
    """Return `notifications` with the current name of each one's subject filled in."""
    subject_ids = {notification.subject_member_id for notification in notifications}
    rows = await context.session.execute(
        select(Member.id, Member.display_name).where(Member.id.in_(subject_ids))
    )
    names = {row.id: row.display_name for row in rows}

    descriptions = []
    for notification in notifications:
        description = NotificationRead.model_validate(notification)
        if name := names.get(notification.subject_member_id):
            description.title = description.title.replace(NAME_PLACEHOLDER, name)
            description.body = description.body.replace(NAME_PLACEHOLDER, name)
        descriptions.append(description)
    return descriptions


async def count_unread_notifications(context: VenueContext) -> int:
    result = await context.session.execute(
        select(func.count()).where(
            Notification.member_id == context.member.id, Notification.read_at.is_(None)
        )
    )
    return result.scalar_one()


async def mark_notification_read(context: VenueContext, notification_id: UUID) -> None:
    notification = await context.get_record(Notification, notification_id, lock=True)
    if notification.member_id != context.member.id:
        raise NotFoundError
    notification.read_at = notification.read_at or context.now


async def mark_notifications_read(context: VenueContext, *, path: str | None = None) -> None:
    """Mark all of the member's notifications as read, or only those that open `path`."""
    statement = update(Notification).where(
        Notification.member_id == context.member.id, Notification.read_at.is_(None)
    )
    if path is not None:
        statement = statement.where(Notification.path == path)
    await context.session.execute(statement.values(read_at=context.now))

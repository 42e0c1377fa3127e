"""The noticeboard's notifications. Their pushes quote no post, since they cross a third party."""

from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import select

from shiftbell.notifications.models import NotificationKind
from shiftbell.notifications.service import notify_members
from shiftbell.posts.models import Post, PostComment, PostKind
from shiftbell.posts.permissions import select_audience, select_viewer_ids
from shiftbell.venues.context import VenueContext
from shiftbell.venues.members import list_manager_ids


async def notify_new_post(context: VenueContext, post: Post) -> None:
    """A handover note notifies nobody: it waits for the next clock-in."""
    if post.kind is PostKind.ANNOUNCEMENT:
        audience = await context.session.scalars(select_audience(post))
        member_ids = [member.id for member in audience]
        body = "Posted by {name}"
        await notify_others(context, post, member_ids, title="New announcement", body=body)
    elif post.kind is PostKind.FAULT:
        member_ids = await list_manager_ids(
            context, post.venue_id, department_id=post.department_id
        )
        body = "Reported by {name}"
        await notify_others(context, post, member_ids, title="New fault", body=body)


async def notify_fixed_fault(context: VenueContext, post: Post) -> None:
    body = "Fixed by {name}"
    await notify_others(context, post, [post.author_id], title="Fault fixed", body=body)


async def notify_new_comment(context: VenueContext, post: Post) -> None:
    commenter_ids = await context.session.scalars(
        select(PostComment.author_id).where(
            PostComment.post_id == post.id, PostComment.author_id.in_(select_viewer_ids(post))
        )
    )
    member_ids = [post.author_id, *commenter_ids]
    body = "From {name}"
    await notify_others(context, post, member_ids, title="New comment", body=body)


async def notify_others(
    context: VenueContext, post: Post, member_ids: Iterable[UUID], *, title: str, body: str
) -> None:
    await notify_members(
        context,
        member_ids=set(member_ids) - {context.member.id},
        kind=NotificationKind.FAULT if post.kind is PostKind.FAULT else NotificationKind.POST,
        title=title,
        body=body,
        private_detail=post.title or None,
        path=post.app_path,
        subject_member_id=context.member.id,
    )

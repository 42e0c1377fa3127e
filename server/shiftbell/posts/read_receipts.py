from uuid import UUID

from sqlalchemy import and_
from sqlalchemy.dialects.postgresql import insert

from shiftbell.core.errors import ForbiddenError
from shiftbell.notifications.inbox import mark_notifications_read
from shiftbell.posts.models import PostReadReceipt
from shiftbell.posts.permissions import can_manage, get_visible_post, select_audience
from shiftbell.posts.schemas import PostReaderRead
from shiftbell.venues.context import VenueContext
from shiftbell.venues.models import Member


async def mark_post_read(context: VenueContext, post_id: UUID) -> None:
    """Record the first read. No event is published: every reader would make every phone refetch."""
    post = await get_visible_post(context, post_id, lock=True)
    if post.author_id != context.member.id:
        await context.session.execute(
            insert(PostReadReceipt)
            .values(post_id=post.id, member_id=context.member.id, read_at=context.now)
            .on_conflict_do_nothing()
        )
    await mark_notifications_read(context, path=post.app_path)


async def list_readers(context: VenueContext, post_id: UUID) -> list[PostReaderRead]:
    """Return everyone whom the announcement addresses, those who have not read it first."""
    post = await get_visible_post(context, post_id)
    if not can_manage(context, post):
        raise ForbiddenError("You can't see who has read this post.")
    rows = await context.session.execute(
        select_audience(post)
        .with_only_columns(
            Member.id.label("member_id"), Member.display_name, PostReadReceipt.read_at
        )
        .outerjoin_from(
            Member,
            PostReadReceipt,
            and_(PostReadReceipt.member_id == Member.id, PostReadReceipt.post_id == post.id),
        )
        .order_by(PostReadReceipt.read_at.is_not(None), Member.display_name)
    )
    return [PostReaderRead.model_validate(row) for row in rows]

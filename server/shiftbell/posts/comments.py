from uuid import UUID

from sqlalchemy import select

from shiftbell.core.errors import DuplicateRecordError, ForbiddenError
from shiftbell.core.events import Topic
from shiftbell.posts.models import PostComment
from shiftbell.posts.notifications import notify_new_comment
from shiftbell.posts.permissions import can_delete, get_visible_post
from shiftbell.posts.schemas import PostCommentCreate, PostCommentRead
from shiftbell.team.permissions import lock_current_member
from shiftbell.venues.context import VenueContext
from shiftbell.venues.models import Member


def describe_comment(
    context: VenueContext, comment: PostComment, author_name: str
) -> PostCommentRead:
    return PostCommentRead(
        id=comment.id,
        author_id=comment.author_id,
        author_name=author_name,
        body=comment.body,
        created_at=comment.created_at,
        can_delete=can_delete(context, comment),
    )


async def list_comments(context: VenueContext, post_id: UUID) -> list[PostCommentRead]:
    post = await get_visible_post(context, post_id)
    rows = await context.session.execute(
        select(PostComment, Member.display_name)
        .join(Member, Member.id == PostComment.author_id)
        .where(PostComment.post_id == post.id)
        .order_by(PostComment.created_at)
    )
    return [describe_comment(context, comment, author_name) for comment, author_name in rows]


async def create_comment(
    context: VenueContext, post_id: UUID, body: PostCommentCreate
) -> PostCommentRead:
    # A concurrent removal of the author either erases this record or refuses it.
    await lock_current_member(context, context.member.id)
    post = await get_visible_post(context, post_id, lock=True)
    if existing_comment := await context.find_record(PostComment, body.id):
        if existing_comment.author_id != context.member.id:
            raise DuplicateRecordError
        return describe_comment(context, existing_comment, context.member.display_name)
    comment = PostComment(
        id=body.id,
        venue_id=post.venue_id,
        post_id=post.id,
        author_id=context.member.id,
        body=body.body,
        created_at=context.now,
    )
    context.session.add(comment)
    await context.session.flush()
    await notify_new_comment(context, post)
    context.publish_event(Topic.POSTS)
    return describe_comment(context, comment, context.member.display_name)


async def delete_comment(context: VenueContext, comment_id: UUID) -> None:
    comment = await context.get_record(PostComment, comment_id, lock=True)
    if not can_delete(context, comment):
        raise ForbiddenError("Only the author or a manager can delete this comment.")
    await context.session.delete(comment)
    context.publish_event(Topic.POSTS)

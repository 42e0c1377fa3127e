"""Writing, updating and deleting posts."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import delete, select

from shiftbell.core.errors import DuplicateRecordError, ForbiddenError, InvalidFieldError
from shiftbell.core.events import Topic
from shiftbell.notifications.service import delete_path_notifications
from shiftbell.photos.service import attach_photos, release_photos
from shiftbell.posts import notifications
from shiftbell.posts.models import Post, PostComment, PostKind, PostReadReceipt
from shiftbell.posts.permissions import can_delete, can_manage, get_visible_post
from shiftbell.posts.schemas import PostCreate, PostUpdate
from shiftbell.team.permissions import lock_current_member
from shiftbell.venues.context import VenueContext
from shiftbell.venues.models import Department


def validate_content(body: PostCreate) -> None:
    if body.kind is PostKind.HANDOVER:
        if body.department_id is None:
            raise InvalidFieldError("departmentId", "Choose the department that takes over.")
        if not body.body:
            raise InvalidFieldError("body", "Write what the next shift should know.")
    elif not body.title:
        raise InvalidFieldError("title", "Add a short title.")
    if body.is_pinned and body.kind is not PostKind.ANNOUNCEMENT:
        raise InvalidFieldError("isPinned", "Only announcements can be pinned.")


def require_posting_right(context: VenueContext, body: PostCreate) -> None:
    if body.kind is PostKind.ANNOUNCEMENT and not context.is_supervisor_or_above:
        raise ForbiddenError("Only supervisors and managers can post announcements.")
    is_other_department = body.department_id not in (None, *context.member.department_ids)
    if is_other_department and body.kind is not PostKind.FAULT and not context.is_manager:
        raise ForbiddenError("You can only post that to your own departments.")


async def create_post(context: VenueContext, body: PostCreate) -> Post:
    # A concurrent removal of the author either erases this record or refuses it.
    await lock_current_member(context, context.member.id)
    if existing_post := await context.find_record(Post, body.id):
        if existing_post.author_id != context.member.id:
            raise DuplicateRecordError
        return existing_post
    if body.department_id:
        await context.get_record(Department, body.department_id)
    require_posting_right(context, body)
    validate_content(body)
    await attach_photos(context, [body.photo_id])

    post = Post(
        **body.model_dump(by_alias=False),
        venue_id=context.venue.id,
        author_id=context.member.id,
        created_at=context.now,
    )
    context.session.add(post)
    await context.session.flush()
    await notifications.notify_new_post(context, post)
    context.publish_event(Topic.POSTS)
    return post


async def update_post(context: VenueContext, post_id: UUID, body: PostUpdate) -> Post:
    post = await get_visible_post(context, post_id, lock=True)
    if body.is_pinned is not None:
        if not can_manage(context, post):
            raise ForbiddenError("You can't pin or unpin this post.")
        post.is_pinned = body.is_pinned
    if body.is_fixed is not None:
        await set_fault_state(context, post, is_fixed=body.is_fixed)
    context.publish_event(Topic.POSTS)
    return post


async def set_fault_state(context: VenueContext, post: Post, *, is_fixed: bool) -> None:
    """Anyone who sees a fault may close or reopen it: whoever repairs it is often no manager."""
    if post.kind is not PostKind.FAULT:
        raise InvalidFieldError("isFixed", "Only a fault can be marked as fixed.")
    if not is_fixed:
        post.fixed_at = post.fixed_by = None
    elif post.fixed_at is None:
        post.fixed_at, post.fixed_by = context.now, context.member.id
        await notifications.notify_fixed_fault(context, post)


async def delete_post(context: VenueContext, post_id: UUID) -> None:
    post = await get_visible_post(context, post_id, lock=True)
    if not can_delete(context, post):
        raise ForbiddenError("Only the author or a manager can delete this post.")
    await delete_posts(context, [post])


async def delete_posts(context: VenueContext, posts: Sequence[Post]) -> None:
    await release_photos(context, [post.photo_id for post in posts])
    await delete_path_notifications(context, [post.app_path for post in posts])
    await context.session.execute(delete(Post).where(Post.id.in_(post.id for post in posts)))
    context.publish_event(Topic.POSTS)


async def delete_member_content(context: VenueContext, member_id: UUID) -> None:
    """Delete the posts, comments and read receipts of `member_id`, with no permission check."""
    session = context.session
    posts = await session.scalars(select(Post).where(Post.author_id == member_id).with_for_update())
    await delete_posts(context, posts.all())
    await session.execute(delete(PostComment).where(PostComment.author_id == member_id))
    await session.execute(delete(PostReadReceipt).where(PostReadReceipt.member_id == member_id))

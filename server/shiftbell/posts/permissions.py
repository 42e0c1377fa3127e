"""Who sees a post and what they may do with it."""

from typing import Any, TypeVar
from uuid import UUID

from sqlalchemy import Select, or_, select

from shiftbell.core.errors import NotFoundError
from shiftbell.posts.models import Post, PostComment, PostKind
from shiftbell.venues.context import VenueContext
from shiftbell.venues.models import Member, Role

SelectT = TypeVar("SelectT", bound=Select[*tuple[Any, ...]])


def select_visible_posts(context: VenueContext) -> Select[Post]:
    return filter_visible_posts(context, select(Post).where(Post.venue_id == context.venue.id))


def filter_visible_posts(context: VenueContext, statement: SelectT) -> SelectT:
    if context.is_manager:
        return statement
    return statement.where(
        or_(
            Post.department_id.is_(None),
            Post.department_id.in_(context.member.department_ids),
            Post.author_id == context.member.id,
        )
    )


async def get_visible_post(context: VenueContext, post_id: UUID, *, lock: bool = False) -> Post:
    """Return the post, or raise NotFoundError. `lock` keeps it from being deleted meanwhile."""
    statement = select_visible_posts(context).where(Post.id == post_id)
    if lock:
        statement = statement.with_for_update(key_share=True)
    post = await context.session.scalar(statement)
    if post is None:
        raise NotFoundError("This post has been removed, or isn't for your department.")
    return post


def select_audience(post: Post) -> Select[Member]:
    """Select the active members whom `post` addresses and who can read it, without its author."""
    statement = select(Member).where(
        Member.venue_id == post.venue_id,
        Member.active,
        or_(Member.user_id.is_not(None), Member.pin_hash.is_not(None)),
        Member.id != post.author_id,
    )
    if post.department_id is None:
        return statement
    return statement.where(Member.department_ids.contains([post.department_id]))


def select_viewer_ids(post: Post) -> Select[UUID]:
    """Select the members for whom `filter_visible_posts` includes `post`."""
    statement = select(Member.id).where(Member.venue_id == post.venue_id)
    if post.department_id is None:
        return statement
    return statement.where(
        or_(
            Member.role.in_([Role.OWNER, Role.MANAGER]),
            Member.department_ids.contains([post.department_id]),
            Member.id == post.author_id,
        )
    )


def can_delete(context: VenueContext, record: Post | PostComment) -> bool:
    return context.is_manager or record.author_id == context.member.id


def can_manage(context: VenueContext, post: Post) -> bool:
    """Managers manage every announcement; supervisors their own and their departments'."""
    if post.kind is not PostKind.ANNOUNCEMENT or not context.is_supervisor_or_above:
        return False
    if context.is_manager or post.author_id == context.member.id:
        return True
    return post.department_id is not None and context.can_supervise(post.department_id)

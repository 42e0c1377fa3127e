"""Reading posts, as the caller may see them."""

from datetime import timedelta
from typing import Any

from sqlalchemy import Row, Select, and_, bindparam, exists, func, or_, select
from sqlalchemy.orm import aliased

from shiftbell.core.errors import NotFoundError
from shiftbell.core.models import inline_value
from shiftbell.core.pagination import Page, fetch_page
from shiftbell.posts.models import Post, PostComment, PostKind, PostReadReceipt
from shiftbell.posts.permissions import (
    can_delete,
    can_manage,
    filter_visible_posts,
    select_visible_posts,
)
from shiftbell.posts.schemas import PostRead
from shiftbell.venues.context import VenueContext
from shiftbell.venues.models import Department, Member

UNREAD_DURATION = timedelta(days=14)
HANDOVER_DURATION = timedelta(hours=24)

IS_OPEN_FAULT = and_(Post.kind == inline_value(PostKind.FAULT), Post.fixed_at.is_(None))
# Others' recent or pinned posts that the member has not opened, unless fixed.
IS_UNREAD = and_(
    or_(Post.created_at > bindparam("unread_since"), Post.is_pinned),
    Post.author_id != bindparam("member_id"),
    Post.fixed_at.is_(None),
    ~exists().where(
        PostReadReceipt.post_id == Post.id, PostReadReceipt.member_id == bindparam("member_id")
    ),
)
AUTHOR, FIXER = aliased(Member), aliased(Member)
POSTS_STATEMENT = (
    select(
        Post,
        Department.name.label("department_name"),
        AUTHOR.display_name.label("author_name"),
        FIXER.display_name.label("fixed_by_name"),
        select(func.count()).where(PostComment.post_id == Post.id).label("comment_count"),
        IS_UNREAD.label("is_unread"),
    )
    .join(AUTHOR, AUTHOR.id == Post.author_id)
    .outerjoin(FIXER, FIXER.id == Post.fixed_by)
    .outerjoin(Department, Department.id == Post.department_id)
    .where(Post.venue_id == bindparam("venue_id"))
    .order_by(Post.is_pinned.desc(), Post.created_at.desc())
)
OPEN_FAULTS_STATEMENT = POSTS_STATEMENT.where(IS_OPEN_FAULT)


async def list_posts(
    context: VenueContext, *, kind: PostKind | None, cursor: str | None
) -> Page[PostRead]:
    statement = select_visible_posts(context)
    if kind:
        statement = statement.where(Post.kind == kind)
    posts, next_cursor = await fetch_page(
        context.session, statement, time_column=Post.created_at, cursor=cursor
    )
    post_ids = [post.id for post in posts]
    items = await fetch_posts(context, POSTS_STATEMENT.where(Post.id.in_(post_ids)))
    items.sort(key=lambda post: post_ids.index(post.id))
    return Page(items=items, next_cursor=next_cursor)


async def list_featured_posts(context: VenueContext) -> list[PostRead]:
    return await fetch_posts(context, POSTS_STATEMENT.where(or_(Post.is_pinned, IS_OPEN_FAULT)))


async def list_open_faults(context: VenueContext) -> list[PostRead]:
    return await fetch_posts(context, OPEN_FAULTS_STATEMENT)


async def list_unread_posts(context: VenueContext) -> list[PostRead]:
    """Return unread announcements and faults. Handover notes have their own list."""
    statement = POSTS_STATEMENT.where(Post.kind != PostKind.HANDOVER, IS_UNREAD)
    return await fetch_posts(context, statement)


async def list_handover_notes(context: VenueContext) -> list[PostRead]:
    """Return the unread notes of the member's departments that the next shift should see.

    A note stays for `HANDOVER_DURATION`, and longer while nobody in its department has read it,
    so that it outlasts closed days.
    """
    was_read_in_department = (
        select(PostReadReceipt)
        .join(Member)
        .where(
            PostReadReceipt.post_id == Post.id,
            Post.department_id == func.any(Member.department_ids),
        )
        .exists()
    )
    statement = POSTS_STATEMENT.where(
        Post.kind == PostKind.HANDOVER,
        Post.department_id.in_(context.member.department_ids),
        IS_UNREAD,
        or_(Post.created_at > context.now - HANDOVER_DURATION, ~was_read_in_department),
    )
    return await fetch_posts(context, statement)


async def describe_post(context: VenueContext, post: Post) -> PostRead:
    descriptions = await fetch_posts(context, POSTS_STATEMENT.where(Post.id == post.id))
    if not descriptions:
        raise NotFoundError
    return descriptions[0]


async def fetch_posts(context: VenueContext, statement: Select[*tuple[Any, ...]]) -> list[PostRead]:
    """Run `statement`, which narrows `POSTS_STATEMENT`, on the posts that the caller may see."""
    parameters = {
        "venue_id": context.venue.id,
        "member_id": context.member.id,
        "unread_since": context.now - UNREAD_DURATION,
    }
    rows = await context.session.execute(filter_visible_posts(context, statement), parameters)
    return [build_post_read(context, row) for row in rows]


def build_post_read(context: VenueContext, row: Row[*tuple[Any, ...]]) -> PostRead:
    post = row.Post
    return PostRead(
        id=post.id,
        kind=post.kind,
        department_id=post.department_id,
        department_name=row.department_name,
        author_id=post.author_id,
        author_name=row.author_name,
        title=post.title,
        body=post.body,
        photo_id=post.photo_id,
        is_pinned=post.is_pinned,
        fixed_at=post.fixed_at,
        fixed_by_name=row.fixed_by_name,
        created_at=post.created_at,
        comment_count=row.comment_count,
        is_unread=row.is_unread,
        can_delete=can_delete(context, post),
        can_manage=can_manage(context, post),
    )

"""Reading posts, as the caller may see them."""

from collections.abc import Sequence
from datetime import timedelta

from sqlalchemy import ColumnElement, Select, and_, bindparam, exists, func, or_, select
from sqlalchemy.orm import aliased

from shiftbell.core.errors import NotFoundError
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

IS_OPEN_FAULT = and_(Post.kind == PostKind.FAULT, Post.fixed_at.is_(None))
POST_ORDER = (Post.is_pinned.desc(), Post.created_at.desc())
OPEN_FAULTS_STATEMENT = (
    select(Post).where(Post.venue_id == bindparam("venue_id"), IS_OPEN_FAULT).order_by(*POST_ORDER)
)


def build_unread_condition(context: VenueContext) -> ColumnElement[bool]:
    """Match others' recent or pinned posts that the member has not opened, unless fixed."""
    has_receipt = exists().where(
        PostReadReceipt.post_id == Post.id, PostReadReceipt.member_id == context.member.id
    )
    return and_(
        or_(Post.created_at > context.now - UNREAD_DURATION, Post.is_pinned),
        Post.author_id != context.member.id,
        Post.fixed_at.is_(None),
        ~has_receipt,
    )


async def list_posts(
    context: VenueContext, *, kind: PostKind | None, cursor: str | None
) -> Page[PostRead]:
    statement = select_visible_posts(context)
    if kind:
        statement = statement.where(Post.kind == kind)
    posts, next_cursor = await fetch_page(
        context.session, statement, time_column=Post.created_at, cursor=cursor
    )
    return Page(items=await describe_posts(context, posts), next_cursor=next_cursor)


async def list_featured_posts(context: VenueContext) -> list[PostRead]:
    statement = select_visible_posts(context).where(or_(Post.is_pinned, IS_OPEN_FAULT))
    return await fetch_posts(context, statement)


async def list_open_faults(context: VenueContext) -> list[PostRead]:
    statement = filter_visible_posts(context, OPEN_FAULTS_STATEMENT)
    posts = await context.session.scalars(statement, {"venue_id": context.venue.id})
    return await describe_posts(context, posts.all())


async def list_unread_posts(context: VenueContext) -> list[PostRead]:
    """Return unread announcements and faults. Handover notes have their own list."""
    statement = select_visible_posts(context).where(
        Post.kind != PostKind.HANDOVER, build_unread_condition(context)
    )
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
    statement = select_visible_posts(context).where(
        Post.kind == PostKind.HANDOVER,
        Post.department_id.in_(context.member.department_ids),
        build_unread_condition(context),
        or_(Post.created_at > context.now - HANDOVER_DURATION, ~was_read_in_department),
    )
    return await fetch_posts(context, statement)


async def fetch_posts(context: VenueContext, statement: Select[Post]) -> list[PostRead]:
    posts = await context.session.scalars(statement.order_by(*POST_ORDER))
    return await describe_posts(context, posts.all())


async def describe_post(context: VenueContext, post: Post) -> PostRead:
    descriptions = await describe_posts(context, [post])
    if not descriptions:
        raise NotFoundError
    return descriptions[0]


async def describe_posts(context: VenueContext, posts: Sequence[Post]) -> list[PostRead]:
    if not posts:
        return []
    author, fixer = aliased(Member), aliased(Member)
    comment_count = select(func.count()).where(PostComment.post_id == Post.id).scalar_subquery()
    rows = await context.session.execute(
        select(
            Post.__table__,
            Department.name.label("department_name"),
            author.display_name.label("author_name"),
            fixer.display_name.label("fixed_by_name"),
            comment_count.label("comment_count"),
            build_unread_condition(context).label("is_unread"),
        )
        .select_from(Post)
        .join(author, author.id == Post.author_id)
        .outerjoin(fixer, fixer.id == Post.fixed_by)
        .outerjoin(Department, Department.id == Post.department_id)
        .where(Post.id.in_(post.id for post in posts))
    )
    columns_by_id = {columns["id"]: columns for columns in rows.mappings()}
    return [
        PostRead.model_validate(
            {
                **columns_by_id[post.id],
                "can_delete": can_delete(context, post),
                "can_manage": can_manage(context, post),
            }
        )
        for post in posts
        # A post can be deleted between the two queries.
        if post.id in columns_by_id
    ]

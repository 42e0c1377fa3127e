from uuid import UUID

from fastapi import APIRouter, status

from shiftbell.core.pagination import Page
from shiftbell.posts import comments, queries, read_receipts, service
from shiftbell.posts.models import PostKind
from shiftbell.posts.permissions import get_visible_post
from shiftbell.posts.schemas import (
    PostCommentCreate,
    PostCommentRead,
    PostCreate,
    PostRead,
    PostReaderRead,
    PostUpdate,
)
from shiftbell.venues.access import StaffContext, SupervisorContext

router = APIRouter(tags=["posts"])


@router.get("/posts")
async def list_posts(
    context: StaffContext, kind: PostKind | None = None, cursor: str | None = None
) -> Page[PostRead]:
    return await queries.list_posts(context, kind=kind, cursor=cursor)


@router.post("/posts", status_code=status.HTTP_201_CREATED)
async def create_post(context: StaffContext, body: PostCreate) -> PostRead:
    return await queries.describe_post(context, await service.create_post(context, body))


@router.get("/posts/featured")
async def list_featured_posts(context: StaffContext) -> list[PostRead]:
    """Pinned announcements, then open faults."""
    return await queries.list_featured_posts(context)


@router.get("/posts/handover-notes")
async def list_handover_notes(context: StaffContext) -> list[PostRead]:
    """The unread notes to show the caller at clock-in."""
    return await queries.list_handover_notes(context)


@router.get("/posts/{post_id}")
async def get_post(context: StaffContext, post_id: UUID) -> PostRead:
    return await queries.describe_post(context, await get_visible_post(context, post_id))


@router.patch("/posts/{post_id}")
async def update_post(context: StaffContext, post_id: UUID, body: PostUpdate) -> PostRead:
    return await queries.describe_post(context, await service.update_post(context, post_id, body))


@router.delete("/posts/{post_id}", status_code=status.HTTP_204_NO_CONTENT)
async def delete_post(context: StaffContext, post_id: UUID) -> None:
    await service.delete_post(context, post_id)


@router.post("/posts/{post_id}/read", status_code=status.HTTP_204_NO_CONTENT)
async def mark_post_read(context: StaffContext, post_id: UUID) -> None:
    await read_receipts.mark_post_read(context, post_id)


@router.get("/posts/{post_id}/readers")
async def list_post_readers(context: SupervisorContext, post_id: UUID) -> list[PostReaderRead]:
    return await read_receipts.list_readers(context, post_id)


@router.get("/posts/{post_id}/comments")
async def list_post_comments(context: StaffContext, post_id: UUID) -> list[PostCommentRead]:
    return await comments.list_comments(context, post_id)


@router.post("/posts/{post_id}/comments", status_code=status.HTTP_201_CREATED)
async def create_post_comment(
    context: StaffContext, post_id: UUID, body: PostCommentCreate
) -> PostCommentRead:
    return await comments.create_comment(context, post_id, body)


@router.delete("/post-comments/{comment_id}", status_code=status.HTTP_204_NO_CONTENT)
async def delete_post_comment(context: StaffContext, comment_id: UUID) -> None:
    await comments.delete_comment(context, comment_id)

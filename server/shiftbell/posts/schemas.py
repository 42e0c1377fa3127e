from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, StringConstraints

from shiftbell.core.schemas import ApiModel, RecordCreate, RequiredNote, ShortText, reject_nul
from shiftbell.posts.models import PostKind

PostBody = Annotated[
    str, StringConstraints(strip_whitespace=True, max_length=5000), AfterValidator(reject_nul)
]


class PostCreate(RecordCreate):
    """A handover note needs `departmentId` and `body`; the other kinds need `title`."""

    kind: PostKind
    department_id: UUID | None = None
    title: ShortText = ""
    body: PostBody = ""
    photo_id: UUID | None = None
    is_pinned: bool = False


class PostUpdate(ApiModel):
    """An omitted field is unchanged."""

    is_pinned: bool | None = None
    is_fixed: bool | None = None


class PostRead(ApiModel):
    id: UUID
    kind: PostKind
    department_id: UUID | None
    department_name: str | None
    author_id: UUID
    author_name: str
    title: str
    body: str
    photo_id: UUID | None
    is_pinned: bool
    fixed_at: datetime | None
    fixed_by_name: str | None
    created_at: datetime
    comment_count: int
    is_unread: bool
    can_delete: bool
    # Whether the caller may pin this announcement and see who has read it.
    can_manage: bool


class PostCommentCreate(RecordCreate):
    body: RequiredNote


class PostCommentRead(ApiModel):
    id: UUID
    author_id: UUID
    author_name: str
    body: str
    created_at: datetime
    can_delete: bool


class PostReaderRead(ApiModel):
    member_id: UUID
    display_name: str
    read_at: datetime | None

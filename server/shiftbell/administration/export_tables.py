"""The rows that each data export holds, as one statement per file."""

from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, func, select
from sqlalchemy.sql.elements import KeyedColumnElement

from shiftbell.approvals.models import ApprovalRequest
from shiftbell.auth.models import Kiosk, User
from shiftbell.checklists.models import (
    ChecklistAnswer,
    ChecklistRun,
    ChecklistSubmission,
    ChecklistTemplate,
)
from shiftbell.core.models import Base
from shiftbell.inventory.models import Item, PastItemCost, StockCount, StockCountLine, StockMovement
from shiftbell.notifications.inbox import NAME_PLACEHOLDER
from shiftbell.notifications.models import MutedKind, Notification
from shiftbell.posts.models import Post, PostComment, PostReadReceipt
from shiftbell.roster.models import Shift, ShiftOffer, ShiftStatus, TimeOff, Unavailability
from shiftbell.sops.models import Sop, SopAcknowledgement, SopVersion
from shiftbell.team.models import MemberRate
from shiftbell.time_clock.models import ApprovedWeek, Punch, WorkSession
from shiftbell.venues.models import Department, Member, Venue

TableFilters = dict[type[Base], ColumnElement[bool]]

SECRET_COLUMN_NAMES = {
    "password_hash",
    "pin_hash",
    "replaced_pin_hash",
    "pin_failure_count",
    "pin_locked_until",
    "payload",
}
# Maps each column that may hold `NAME_PLACEHOLDER` to the column with that member's id.
MEMBER_ID_COLUMN_NAMES = {
    "approval_requests.summary": "other_member_id",
    "notifications.title": "subject_member_id",
    "notifications.body": "subject_member_id",
}

# Tables whose rows each belong to one member.
MEMBER_MODELS = (
    TimeOff,
    Unavailability,
    Punch,
    WorkSession,
    ApprovalRequest,
    ChecklistAnswer,
    ChecklistSubmission,
    StockCount,
    StockMovement,
)
OTHER_VENUE_MODELS = (
    Department,
    Member,
    MemberRate,
    Kiosk,
    Shift,
    ShiftOffer,
    ApprovedWeek,
    Sop,
    ChecklistTemplate,
    ChecklistRun,
    Item,
    Post,
    PostComment,
)


def build_venue_filters(venue_id: UUID) -> TableFilters:
    member_ids = select(Member.id).where(Member.venue_id == venue_id)
    item_ids = select(Item.id).where(Item.venue_id == venue_id)
    return {
        Venue: Venue.id == venue_id,
        **{model: model.venue_id == venue_id for model in (*OTHER_VENUE_MODELS, *MEMBER_MODELS)},
        SopVersion: SopVersion.published_by.in_(member_ids),
        SopAcknowledgement: SopAcknowledgement.member_id.in_(member_ids),
        PostReadReceipt: PostReadReceipt.member_id.in_(member_ids),
        PastItemCost: PastItemCost.item_id.in_(item_ids),
        StockCountLine: StockCountLine.item_id.in_(item_ids),
    }


def build_user_filters(user_id: UUID) -> TableFilters:
    """Rates and approved weeks are left out: pay never reaches staff, their own included."""
    member_ids = select(Member.id).where(Member.user_id == user_id)
    own_models = (*MEMBER_MODELS, SopAcknowledgement, PostReadReceipt, Notification)
    return {
        User: User.id == user_id,
        MutedKind: MutedKind.user_id == user_id,
        Member: Member.user_id == user_id,
        Venue: Venue.id.in_(select(Member.venue_id).where(Member.user_id == user_id)),
        Shift: Shift.member_id.in_(member_ids) & (Shift.status == ShiftStatus.PUBLISHED),
        Post: Post.author_id.in_(member_ids),
        PostComment: PostComment.author_id.in_(member_ids),
        **{model: model.member_id.in_(member_ids) for model in own_models},
    }


def select_exported_rows(model: type[Base], condition: ColumnElement[bool]) -> Select[Any]:
    columns = [column for column in model.__table__.c if column.name not in SECRET_COLUMN_NAMES]
    return select(*map(resolve_name_placeholder, columns)).where(condition)


def resolve_name_placeholder(column: KeyedColumnElement[Any]) -> ColumnElement[Any]:
    """Return `column`, with `NAME_PLACEHOLDER` replaced by the member's current name."""
    id_column_name = MEMBER_ID_COLUMN_NAMES.get(f"{column.table.name}.{column.name}")
    if id_column_name is None:
        return column
    name = select(Member.display_name).where(Member.id == column.table.c[id_column_name])
    resolved_text = func.replace(column, NAME_PLACEHOLDER, name.scalar_subquery())
    return func.coalesce(resolved_text, column).label(column.name)

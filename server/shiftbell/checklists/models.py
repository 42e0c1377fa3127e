import datetime as dt
from decimal import Decimal
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import (
    BigInteger,
    ForeignKey,
    Identity,
    Index,
    Numeric,
    SmallInteger,
    Time,
    UniqueConstraint,
    text,
)
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column

from shiftbell.core.models import VenueRecord
from shiftbell.core.queued_writes import QueuedWriteColumns


class ScheduleKind(StrEnum):
    DAILY = "daily"
    WEEKLY = "weekly"
    ONCE = "once"
    ON_DEMAND = "on_demand"


class ChecklistTemplate(VenueRecord):
    __tablename__ = "checklist_templates"
    __table_args__ = (Index(None, "venue_id", "generated_through"),)

    department_id: Mapped[UUID] = mapped_column(ForeignKey("departments.id", ondelete="CASCADE"))
    name: Mapped[str]
    sop_id: Mapped[UUID | None] = mapped_column(ForeignKey("sops.id", ondelete="SET NULL"))
    schedule_kind: Mapped[ScheduleKind]
    # 0 is Monday, as in `date.weekday`.
    schedule_days: Mapped[list[int]] = mapped_column(ARRAY(SmallInteger))
    schedule_date: Mapped[dt.date | None]
    # Local times in ascending order. Empty for an on-demand template.
    due_times: Mapped[list[dt.time]] = mapped_column(ARRAY(Time))
    # Serialized `ChecklistItem` values, in display order.
    items: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)
    # Serialized `EarlierItemList` values, newest first.
    earlier_item_lists: Mapped[list[dict[str, Any]]] = mapped_column(JSONB, server_default="[]")
    active: Mapped[bool]
    # The last local date whose runs exist.
    generated_through: Mapped[dt.date]


class ChecklistRun(VenueRecord):
    """One occurrence of a template, with a snapshot of its name, department, SOP and items."""

    __tablename__ = "checklist_runs"
    __table_args__ = (
        UniqueConstraint("template_id", "date", "due_time"),
        Index(None, "venue_id", "date"),
        Index(None, "venue_id", "due_at"),
        Index(
            "ix_checklist_runs_unnotified",
            "due_at",
            postgresql_where=text("completed_at IS NULL AND NOT is_overdue_notified"),
        ),
    )

    template_id: Mapped[UUID] = mapped_column(
        ForeignKey("checklist_templates.id", ondelete="CASCADE")
    )
    department_id: Mapped[UUID] = mapped_column(ForeignKey("departments.id", ondelete="CASCADE"))
    name: Mapped[str]
    sop_id: Mapped[UUID | None] = mapped_column(ForeignKey("sops.id", ondelete="SET NULL"))
    # None until the run is first opened.
    sop_version: Mapped[int | None]
    items: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)
    date: Mapped[dt.date]
    # None for a run outside the schedule: one started on demand, or one that was withdrawn.
    due_time: Mapped[dt.time | None]
    due_at: Mapped[dt.datetime]
    # A template edit removed the run. It stays hidden unless an offline device had filled it in.
    is_withdrawn: Mapped[bool] = mapped_column(default=False, server_default="false")

    # Derived from `items` and the answers, so that a summary reads neither.
    item_count: Mapped[int]
    completed_item_count: Mapped[int] = mapped_column(default=0)
    subject: Mapped[str] = mapped_column(default="", server_default="")
    has_answers: Mapped[bool] = mapped_column(default=False)
    has_out_of_range_answer: Mapped[bool] = mapped_column(default=False)

    completed_by: Mapped[UUID | None] = mapped_column(ForeignKey("members.id", ondelete="CASCADE"))
    completed_at: Mapped[dt.datetime | None]
    is_overdue_notified: Mapped[bool] = mapped_column(default=False)


class RunEntry(QueuedWriteColumns, VenueRecord):
    """A queued write to a run. Rows are only ever appended."""

    __abstract__ = True

    run_id: Mapped[UUID] = mapped_column(
        ForeignKey("checklist_runs.id", ondelete="CASCADE"), index=True
    )
    member_id: Mapped[UUID] = mapped_column(ForeignKey("members.id", ondelete="CASCADE"))


class ChecklistAnswer(RunEntry):
    """The item's kind decides which value column is used. None in all of them clears the item."""

    __tablename__ = "checklist_answers"
    __table_args__ = (
        Index(None, "venue_id"),
        Index(
            "ix_checklist_answers_out_of_range",
            "venue_id",
            "effective_at",
            postgresql_where=text("out_of_range"),
        ),
    )

    item_id: Mapped[UUID]
    # Orders answers whose `effective_at` is equal.
    arrival_index: Mapped[int] = mapped_column(BigInteger, Identity())
    is_ticked: Mapped[bool | None]
    number: Mapped[Decimal | None] = mapped_column(Numeric(12, 3))
    text: Mapped[str | None]
    photo_id: Mapped[UUID | None]
    note: Mapped[str]
    out_of_range: Mapped[bool] = mapped_column(default=False)

    @property
    def value(self) -> bool | Decimal | str | None:
        values = (self.is_ticked, self.number, self.text)
        return next((value for value in values if value is not None), None)


class ChecklistSubmission(RunEntry):
    __tablename__ = "checklist_submissions"
    __table_args__ = (Index(None, "venue_id"),)

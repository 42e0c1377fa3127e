import datetime as dt
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, StringConstraints, field_validator, model_validator

from shiftbell.checklists.items import ChecklistItem
from shiftbell.checklists.models import ScheduleKind
from shiftbell.core.schemas import ApiModel, LocalDate, Name, RecordCreate

MAX_ITEM_COUNT = 200
MAX_DUE_TIME_COUNT = 24

DueTime = Annotated[str, StringConstraints(pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$")]
Weekday = Annotated[int, Field(ge=0, le=6, description="0 is Monday.")]


class ChecklistSchedule(ApiModel):
    kind: ScheduleKind
    days: list[Weekday] = Field(default_factory=list, max_length=7)
    date: LocalDate | None = None

    @model_validator(mode="after")
    def validate_kind(self) -> Self:
        self.days = sorted(set(self.days)) if self.kind is ScheduleKind.WEEKLY else []
        self.date = self.date if self.kind is ScheduleKind.ONCE else None
        if self.kind is ScheduleKind.WEEKLY and not self.days:
            raise ValueError("Choose at least one day.")
        if self.kind is ScheduleKind.ONCE and self.date is None:
            raise ValueError("Choose a date.")
        return self


class ChecklistDefinition(ApiModel):
    """What is checked and when. `due_time` is absent for an on-demand schedule."""

    name: Name
    schedule: ChecklistSchedule
    due_time: DueTime | None = None
    extra_due_times: list[DueTime] = Field(default_factory=list, max_length=MAX_DUE_TIME_COUNT - 1)
    items: list[ChecklistItem] = Field(min_length=1, max_length=MAX_ITEM_COUNT)

    @field_validator("items")
    @classmethod
    def validate_item_ids(cls, items: list[ChecklistItem]) -> list[ChecklistItem]:
        if len({item.id for item in items}) != len(items):
            raise ValueError("The same item is listed twice.")
        return items

    def list_due_times(self) -> list[dt.time]:
        if self.schedule.kind is ScheduleKind.ON_DEMAND or self.due_time is None:
            return []
        return sorted(
            {dt.time.fromisoformat(text) for text in (self.due_time, *self.extra_due_times)}
        )


class ChecklistTemplateWrite(ChecklistDefinition):
    department_id: UUID
    sop_id: UUID | None = None
    active: bool = True


class ChecklistTemplateCreate(ChecklistTemplateWrite, RecordCreate):
    pass


class ChecklistTemplateRead(ChecklistTemplateWrite):
    id: UUID
    venue_id: UUID


class ChecklistPreset(ChecklistDefinition):
    """A ready-made starting point for a template."""

    key: str
    description: str

from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from shiftbell.core.schemas import ApiModel, LongText, Name, Note, RecordCreate
from shiftbell.photos.schemas import PhotoReference

MAX_STEP_COUNT = 200


class SopStepWrite(ApiModel):
    order: int = Field(0, description="Steps with an equal order keep their position in the list.")
    text: LongText
    photo_id: UUID | None = None


class SopWrite(ApiModel):
    title: Name
    department_id: UUID | None = None
    steps: Annotated[list[SopStepWrite], Field(min_length=1, max_length=MAX_STEP_COUNT)]
    change_note: Note = ""


class SopCreate(SopWrite, RecordCreate):
    pass


class SopArchiveUpdate(ApiModel):
    archived: bool


class SopStepRead(PhotoReference):
    order: int
    text: str


class SopVersionSummary(ApiModel):
    version: int
    title: str
    change_note: str
    updated_by: UUID
    updated_by_name: str
    updated_at: datetime


class SopRead(SopVersionSummary):
    """A procedure at one of its versions."""

    id: UUID
    venue_id: UUID
    department_id: UUID | None
    archived: bool
    current_version: int
    steps: list[SopStepRead]
    acknowledged_at: datetime | None = Field(description="When the caller confirmed this version.")


class SopReaderRead(ApiModel):
    member_id: UUID
    display_name: str
    acknowledged_at: datetime | None

"""Answers to number items, across runs."""

from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import bindparam, func, literal_column, select
from sqlalchemy.dialects.postgresql import JSONB

from shiftbell.checklists.items import ChecklistItem, find_item
from shiftbell.checklists.models import ChecklistAnswer, ChecklistRun, ChecklistTemplate
from shiftbell.checklists.run_schemas import ChecklistReading
from shiftbell.core.errors import NotFoundError
from shiftbell.core.schemas import DateRange
from shiftbell.venues.context import VenueContext
from shiftbell.venues.models import Member

# The one element of the run's snapshot that the answer refers to.
ANSWERED_ITEM = func.jsonb_path_query_first(
    ChecklistRun.items,
    literal_column("'$[*] ? (@.id == $id)'"),
    func.jsonb_build_object("id", ChecklistAnswer.item_id),
    type_=JSONB,
)
READINGS_STATEMENT = (
    select(ChecklistAnswer, ChecklistRun.name, ANSWERED_ITEM, Member.display_name)
    .join(ChecklistRun, ChecklistRun.id == ChecklistAnswer.run_id)
    .join(Member, Member.id == ChecklistAnswer.member_id)
    .where(ChecklistAnswer.venue_id == bindparam("venue_id"))
    .order_by(ChecklistAnswer.effective_at, ChecklistAnswer.arrival_index)
)
OUT_OF_RANGE_STATEMENT = READINGS_STATEMENT.where(
    ChecklistAnswer.out_of_range, ChecklistAnswer.effective_at >= bindparam("since")
)


async def list_out_of_range_readings(
    context: VenueContext, *, since: datetime
) -> list[ChecklistReading]:
    """Return the out-of-range readings that the caller oversees, from `since` on, newest first."""
    statement = OUT_OF_RANGE_STATEMENT
    if not context.is_manager:
        statement = statement.where(ChecklistRun.department_id.in_(context.member.department_ids))
    rows = await context.session.execute(statement, {"venue_id": context.venue.id, "since": since})
    return [describe_reading(*row) for row in reversed(rows.all())]


async def list_item_readings(
    context: VenueContext, *, template_id: UUID, item_id: UUID, date_range: DateRange
) -> list[ChecklistReading]:
    """Return every reading of one item, replaced ones included, oldest first."""
    template = await context.get_record(ChecklistTemplate, template_id)
    statement = READINGS_STATEMENT.where(
        ChecklistRun.template_id == template_id,
        ChecklistRun.date.between(date_range.start_date, date_range.end_date),
        ChecklistAnswer.item_id == item_id,
        ChecklistAnswer.number.is_not(None),
    )
    rows = await context.session.execute(statement, {"venue_id": context.venue.id})
    readings = [describe_reading(*row) for row in rows]
    # An item that was since removed from the template still has its readings.
    if not readings and find_item(template.items, item_id) is None:
        raise NotFoundError
    return readings


def describe_reading(
    answer: ChecklistAnswer, run_name: str, stored_item: dict[str, Any], member_name: str
) -> ChecklistReading:
    item = ChecklistItem.model_validate(stored_item)
    return ChecklistReading(
        id=answer.id,
        run_id=answer.run_id,
        run_name=run_name,
        item_id=item.id,
        label=item.label,
        unit=item.unit,
        min=item.min,
        max=item.max,
        value=answer.number,
        out_of_range=answer.out_of_range,
        note=answer.note,
        member_name=member_name,
        effective_at=answer.effective_at,
    )

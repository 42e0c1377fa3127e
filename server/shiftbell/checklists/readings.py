"""Answers to number items, across runs."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, func, literal_column, select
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


async def list_out_of_range_readings(
    context: VenueContext, *, since: datetime
) -> list[ChecklistReading]:
    """Return the out-of-range readings that the caller oversees, from `since` on, newest first."""
    conditions = [ChecklistAnswer.out_of_range.expression, ChecklistAnswer.effective_at >= since]
    if not context.is_manager:
        conditions.append(ChecklistRun.department_id.in_(context.member.department_ids))
    return (await list_readings(context, *conditions))[::-1]


async def list_item_readings(
    context: VenueContext, *, template_id: UUID, item_id: UUID, date_range: DateRange
) -> list[ChecklistReading]:
    """Return every reading of one item, replaced ones included, oldest first."""
    template = await context.get_record(ChecklistTemplate, template_id)
    readings = await list_readings(
        context,
        ChecklistRun.template_id == template_id,
        ChecklistRun.date.between(date_range.start_date, date_range.end_date),
        ChecklistAnswer.item_id == item_id,
        ChecklistAnswer.number.is_not(None),
    )
    # An item that was since removed from the template still has its readings.
    if not readings and find_item(template.items, item_id) is None:
        raise NotFoundError
    return readings


async def list_readings(
    context: VenueContext, *conditions: ColumnElement[bool]
) -> list[ChecklistReading]:
    rows = await context.session.execute(
        select(ChecklistAnswer, ChecklistRun.name, ANSWERED_ITEM, Member.display_name)
        .join(ChecklistRun, ChecklistRun.id == ChecklistAnswer.run_id)
        .join(Member, Member.id == ChecklistAnswer.member_id)
        .where(ChecklistAnswer.venue_id == context.venue.id, *conditions)
        .order_by(ChecklistAnswer.effective_at, ChecklistAnswer.arrival_index)
    )
    return [
        describe_reading(answer, run_name, ChecklistItem.model_validate(item), member_name)
        for answer, run_name, item, member_name in rows
    ]


def describe_reading(
    answer: ChecklistAnswer, run_name: str, item: ChecklistItem, member_name: str
) -> ChecklistReading:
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

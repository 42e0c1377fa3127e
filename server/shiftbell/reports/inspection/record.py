"""The content of an inspection record, which the PDF and the CSV both present."""

from collections import defaultdict
from dataclasses import dataclass
from datetime import date, datetime
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import Select, Uuid, any_, literal, select
from sqlalchemy.dialects.postgresql import ARRAY

from shiftbell.checklists.history import prepare_history
from shiftbell.checklists.items import ChecklistItem
from shiftbell.checklists.models import ChecklistRun, ChecklistTemplate
from shiftbell.checklists.run_responses import describe_runs
from shiftbell.checklists.run_schemas import (
    ChecklistAnswerRead,
    ChecklistHistoryRange,
    ChecklistRunRead,
)
from shiftbell.inventory.formatting import format_quantity
from shiftbell.inventory.models import Item, StockMovement
from shiftbell.venues.context import VenueContext

RUN_BATCH_SIZE = 100


@dataclass(frozen=True, kw_only=True)
class InspectionLine:
    """One answer to `item`. An item that was never answered has one line without an answer."""

    item: ChecklistItem
    answer: ChecklistAnswerRead | None
    is_replaced: bool = False


@dataclass(frozen=True, kw_only=True)
class InspectionRecord:
    venue_name: str
    # Set when the record is limited to one template.
    template_name: str | None
    zone: ZoneInfo
    start_date: date
    end_date: date
    created_at: datetime
    runs: list[ChecklistRunRead]
    waste_by_answer_id: dict[UUID, list[str]]

    def describe_waste(self, answer: ChecklistAnswerRead) -> str:
        return "; ".join(self.waste_by_answer_id.get(answer.id, []))


async def load_inspection_record(
    context: VenueContext, query: ChecklistHistoryRange
) -> InspectionRecord:
    conditions = await prepare_history(context, query)
    runs = await describe_runs_in_batches(
        context,
        select(ChecklistRun).where(*conditions).order_by(ChecklistRun.due_at, ChecklistRun.name),
    )
    template_name = None
    if query.template_id:
        template_name = (await context.get_record(ChecklistTemplate, query.template_id)).name
    return InspectionRecord(
        venue_name=context.venue.name,
        template_name=template_name,
        zone=context.venue.zone,
        start_date=query.start_date,
        end_date=query.end_date,
        created_at=context.now,
        runs=runs,
        waste_by_answer_id=await load_linked_waste(context, runs),
    )


async def describe_runs_in_batches(
    context: VenueContext, statement: Select[ChecklistRun]
) -> list[ChecklistRunRead]:
    """Each batch awaits a query, which lets the event loop serve other requests."""
    runs: list[ChecklistRunRead] = []
    async for batch in (await context.session.stream_scalars(statement)).partitions(RUN_BATCH_SIZE):
        runs += await describe_runs(context, batch)
    return runs


async def load_linked_waste(
    context: VenueContext, runs: list[ChecklistRunRead]
) -> dict[UUID, list[str]]:
    answer_ids = [answer.id for run in runs for answer in (*run.answers, *run.earlier_answers)]
    rows = await context.session.execute(
        select(StockMovement.answer_id, StockMovement.qty, Item.unit, Item.name)
        .join(Item, Item.id == StockMovement.item_id)
        .where(
            StockMovement.answer_id == any_(literal(answer_ids, ARRAY(Uuid))),
            ~StockMovement.is_reversed,
        )
        .order_by(StockMovement.effective_at, Item.name)
    )
    waste_by_answer_id = defaultdict(list)
    for row in rows:
        waste_by_answer_id[row.answer_id].append(
            f"{row.name}, {format_quantity(-row.qty, row.unit)}"
        )
    return waste_by_answer_id


def list_lines(run: ChecklistRunRead) -> list[InspectionLine]:
    """Return the lines in item order, with each item's replaced answers before its current one."""
    current_answers = {answer.item_id: answer for answer in run.answers}
    lines: list[InspectionLine] = []
    for item in run.items:
        lines += [
            InspectionLine(item=item, answer=answer, is_replaced=True)
            for answer in run.earlier_answers
            if answer.item_id == item.id
        ]
        lines.append(InspectionLine(item=item, answer=current_answers.get(item.id)))
    return lines

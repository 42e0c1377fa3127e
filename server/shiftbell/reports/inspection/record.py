"""The content of an inspection record, which the PDF and the CSV both present."""

from collections import defaultdict
from collections.abc import AsyncIterator
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import ColumnElement, Uuid, any_, literal, select
from sqlalchemy.dialects.postgresql import ARRAY

from shiftbell.checklists.items import ChecklistItem
from shiftbell.checklists.models import ChecklistRun
from shiftbell.checklists.run_responses import describe_runs
from shiftbell.checklists.run_schemas import ChecklistAnswerRead, ChecklistRunRead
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
    # The waste that was logged from `answer`, such as "Chicken, 2 kg".
    waste: str = ""


@dataclass(frozen=True)
class InspectionRun:
    run: ChecklistRunRead
    lines: list[InspectionLine]


async def stream_run_batches(
    context: VenueContext, *conditions: ColumnElement[bool]
) -> AsyncIterator[list[InspectionRun]]:
    """Yield the runs that match `conditions` by due time, with one batch in memory at a time."""
    stored_runs = await context.session.stream_scalars(
        select(ChecklistRun)
        .where(*conditions)
        .order_by(ChecklistRun.due_at, ChecklistRun.name)
        .execution_options(yield_per=RUN_BATCH_SIZE)
    )
    async for batch in stored_runs.partitions():
        runs = await describe_runs(context, batch)
        waste_by_answer_id = await load_linked_waste(context, runs)
        yield [InspectionRun(run, list_lines(run, waste_by_answer_id)) for run in runs]


async def load_linked_waste(context: VenueContext, runs: list[ChecklistRunRead]) -> dict[UUID, str]:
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
    entries_by_answer_id = defaultdict(list)
    for row in rows:
        entries_by_answer_id[row.answer_id].append(
            f"{row.name}, {format_quantity(-row.qty, row.unit)}"
        )
    return {answer_id: "; ".join(entries) for answer_id, entries in entries_by_answer_id.items()}


def list_lines(run: ChecklistRunRead, waste_by_answer_id: dict[UUID, str]) -> list[InspectionLine]:
    """Return the lines in item order, with each item's replaced answers before its current one."""
    answers_by_item_id = defaultdict(list)
    for answer in (*run.earlier_answers, *run.answers):
        answers_by_item_id[answer.item_id].append(answer)
    lines: list[InspectionLine] = []
    for item in run.items:
        answers = answers_by_item_id[item.id]
        if not answers:
            lines.append(InspectionLine(item=item, answer=None))
        lines += [
            InspectionLine(
                item=item,
                answer=answer,
                is_replaced=answer is not answers[-1],
                waste=waste_by_answer_id.get(answer.id, ""),
            )
            for answer in answers
        ]
    return lines

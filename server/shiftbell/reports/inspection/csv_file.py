from datetime import datetime
from decimal import Decimal
from zoneinfo import ZoneInfo

from anyio import to_thread

from shiftbell.checklists.history import prepare_history
from shiftbell.checklists.run_schemas import ChecklistRunRead
from shiftbell.core.csv_export import CsvFormat, CsvValue, encode_csv
from shiftbell.reports.inspection.formatting import describe_outcome, describe_value
from shiftbell.reports.inspection.record import InspectionLine, InspectionRun, stream_run_batches
from shiftbell.reports.schemas import InspectionCsvQuery
from shiftbell.venues.context import VenueContext

RUN_HEADER = ("Date", "Checklist", "Due", "Status", "Submitted by", "Submitted at")
ITEM_HEADER = ("Item", "Lowest allowed", "Highest allowed", "Unit", "Answer")
ANSWER_HEADER = (
    "Out of range",
    "Action or note",
    "Waste logged",
    "Answered by",
    "Answered at",
    "Replaced later",
    "Synced late",
)
HEADER = (*RUN_HEADER, *ITEM_HEADER, *ANSWER_HEADER)


async def render_csv(context: VenueContext, query: InspectionCsvQuery) -> bytes:
    header = encode_csv(HEADER, [], query.csv_format)
    chunks = [header]
    async for batch in stream_run_batches(context, *await prepare_history(context, query)):
        chunk = await to_thread.run_sync(encode_runs, batch, context.venue.zone, query.csv_format)
        chunks.append(chunk.removeprefix(header))
    return b"".join(chunks)


def encode_runs(batch: list[InspectionRun], zone: ZoneInfo, csv_format: CsvFormat) -> bytes:
    rows = (
        [
            *build_run_cells(entry.run, zone),
            *build_item_cells(line),
            *build_answer_cells(line, zone),
        ]
        for entry in batch
        for line in entry.lines
    )
    return encode_csv(HEADER, rows, csv_format)


def build_run_cells(run: ChecklistRunRead, zone: ZoneInfo) -> list[CsvValue]:
    return [
        run.date,
        run.name,
        format_numeric_date_time(run.due_at, zone),
        describe_outcome(run),
        run.completed_by_name,
        format_numeric_date_time(run.completed_at, zone) if run.completed_at else None,
    ]


def build_item_cells(line: InspectionLine) -> list[CsvValue]:
    item, answer = line.item, line.answer
    minimum, maximum = (
        None if bound is None else bound.normalize() for bound in (item.min, item.max)
    )
    if answer and isinstance(answer.value, Decimal):
        return [item.label, minimum, maximum, item.unit, answer.value.normalize()]
    return [item.label, minimum, maximum, item.unit, describe_value(item, answer)]


def build_answer_cells(line: InspectionLine, zone: ZoneInfo) -> list[CsvValue]:
    if line.answer is None:
        return [None] * len(ANSWER_HEADER)
    return [
        format_flag(line.answer.out_of_range),
        line.answer.note,
        line.waste,
        line.answer.member_name,
        format_numeric_date_time(line.answer.effective_at, zone),
        format_flag(line.is_replaced),
        format_flag(line.answer.is_synced_late),
    ]


def format_numeric_date_time(instant: datetime, zone: ZoneInfo) -> str:
    return instant.astimezone(zone).strftime("%Y-%m-%d %H:%M")


def format_flag(is_set: bool) -> str:
    return "Yes" if is_set else "No"

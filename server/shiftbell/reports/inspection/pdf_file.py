from datetime import date, datetime
from zoneinfo import ZoneInfo

from anyio import to_thread

from shiftbell.checklists.formatting import describe_range
from shiftbell.checklists.history import compute_history_totals, prepare_history
from shiftbell.checklists.models import ChecklistRun, ChecklistTemplate
from shiftbell.checklists.run_schemas import (
    ChecklistHistoryRange,
    ChecklistHistoryTotals,
    ChecklistRunRead,
)
from shiftbell.core.formatting import format_day, format_time
from shiftbell.core.local_time import get_local_date
from shiftbell.reports.inspection.document import (
    CONTENT_WIDTH,
    DANGER_COLOR,
    MUTED_COLOR,
    PRIMARY_COLOR,
    TEXT_COLOR,
    Cell,
    Document,
)
from shiftbell.reports.inspection.formatting import describe_outcome, describe_value
from shiftbell.reports.inspection.record import InspectionLine, InspectionRun, stream_run_batches
from shiftbell.venues.context import VenueContext

# A run of at most this many lines moves to the next page whole.
MAX_UNSPLIT_LINE_COUNT = 12
# Millimetres.
ROW_HEIGHT = 6
READING_COLUMNS = {"When": 30, "Check": 42, "Reading": 30, "Recorded by": 28, "Action taken": 50}


async def render_pdf(context: VenueContext, query: ChecklistHistoryRange) -> bytes:
    zone = context.venue.zone
    conditions = await prepare_history(context, query)
    totals = await compute_history_totals(context, query)
    scope = await describe_scope(context, query)
    document = await to_thread.run_sync(create_document, context, query, scope)
    add_totals(document, totals)

    add_heading(document, "Out-of-range readings and what was done")
    if totals.flagged_count:
        header = [Cell(title, width, style="B") for title, width in READING_COLUMNS.items()]
        document.add_row(header, is_filled=True)
    else:
        document.add_row([Cell("None in this period.", color=MUTED_COLOR)])
    is_flagged = ChecklistRun.has_out_of_range_answer.is_(True)
    async for batch in stream_run_batches(context, *conditions, is_flagged):
        await to_thread.run_sync(add_out_of_range_readings, document, batch, zone)

    add_heading(document, "Records by date")
    if not totals.run_count:
        document.add_row([Cell("No checklists were due in this period.", color=MUTED_COLOR)])
    async for batch in stream_run_batches(context, *conditions):
        await to_thread.run_sync(add_runs, document, batch, zone)
    return bytes(await to_thread.run_sync(document.output))


async def describe_scope(context: VenueContext, query: ChecklistHistoryRange) -> str:
    if query.template_id is None:
        return "All checklists"
    return f"Only {(await context.get_record(ChecklistTemplate, query.template_id)).name}"


def create_document(context: VenueContext, query: ChecklistHistoryRange, scope: str) -> Document:
    venue = context.venue
    period = f"{format_date(query.start_date)} to {format_date(query.end_date)}"
    document = Document(footer_text=f"Inspection record · {period} · {venue.name}")
    document.set_title(f"Inspection record, {period}")
    document.add_row([Cell("INSPECTION RECORD", color=PRIMARY_COLOR, style="B")], font_size=9)
    document.add_row([Cell(venue.name, style="B")], font_size=20)
    document.add_row([Cell(f"{period} · {scope}")], font_size=11)
    created_at = format_day_and_time(context.now, venue.zone)
    origin = f"Made with Shiftbell on {created_at}. Times are local to {venue.zone.key}."
    document.add_row([Cell(origin, color=MUTED_COLOR)])
    return document


def add_heading(document: Document, text: str) -> None:
    document.ln(6)
    document.reserve_height(40)
    document.add_row([Cell(text, style="B")], font_size=13)


def add_totals(document: Document, totals: ChecklistHistoryTotals) -> None:
    counts = {
        "Checklists": totals.run_count,
        "Done on time": totals.done_count - totals.late_count,
        "Done late": totals.late_count,
        "Not done": totals.run_count - totals.done_count,
        "Out of range": totals.flagged_count,
    }
    width = CONTENT_WIDTH / len(counts)
    document.ln(4)
    figures = [Cell(str(count), width, style="B") for count in counts.values()]
    document.add_row(figures, font_size=18, is_filled=True)
    document.add_row([Cell(label, width, MUTED_COLOR) for label in counts], is_filled=True)


def add_out_of_range_readings(
    document: Document, batch: list[InspectionRun], zone: ZoneInfo
) -> None:
    rows = [
        [
            format_day_and_time(line.answer.effective_at, zone),
            f"{line.item.label}\n{entry.run.name}",
            f"{describe_value(line.item, line.answer)}\nAllowed: {describe_range(line.item)}",
            line.answer.member_name,
            describe_action(line),
        ]
        for entry in batch
        for line in entry.lines
        if line.answer and line.answer.out_of_range
    ]
    for row in rows:
        cells = [Cell(*column) for column in zip(row, READING_COLUMNS.values(), strict=True)]
        document.add_row(cells, has_border=True)


def add_runs(document: Document, batch: list[InspectionRun], zone: ZoneInfo) -> None:
    for entry in batch:
        add_run(document, entry.run, entry.lines, zone)


def add_run(
    document: Document, run: ChecklistRunRead, lines: list[InspectionLine], zone: ZoneInfo
) -> None:
    outcome = describe_outcome(run)
    if run.completed_at:
        outcome += f" by {run.completed_by_name}, {format_run_time(run, run.completed_at, zone)}"
    is_on_time = run.completed_at is not None and not run.is_completed_late
    document.ln(3)
    document.reserve_height((min(len(lines), MAX_UNSPLIT_LINE_COUNT) + 1) * ROW_HEIGHT)
    document.add_row(
        [
            Cell(run.name, 72, style="B"),
            Cell(f"Due {format_day_and_time(run.due_at, zone)}", 50),
            Cell(outcome, 58, TEXT_COLOR if is_on_time else DANGER_COLOR, "B"),
        ],
        is_filled=True,
    )
    for line in lines:
        document.add_row(build_line_cells(run, line, zone), has_border=True)


def build_line_cells(run: ChecklistRunRead, line: InspectionLine, zone: ZoneInfo) -> list[Cell]:
    item, answer = line.item, line.answer
    allowed_range = describe_range(item)
    label = Cell(f"{item.label} ({allowed_range})" if allowed_range else item.label, 72)
    value = describe_value(item, answer)
    if answer is None:
        return [label, Cell(value, 50, MUTED_COLOR)]
    if answer.out_of_range:
        value += ", out of range"
    if line.is_replaced:
        value += " (replaced later)"
    author = f"{answer.member_name}, {format_run_time(run, answer.effective_at, zone)}"
    if answer.is_synced_late:
        author += " (synced late)"
    value_color = DANGER_COLOR if answer.out_of_range else TEXT_COLOR
    return [
        label,
        Cell(f"{value}\n{describe_action(line)}", 50, value_color),
        Cell(author, 58, MUTED_COLOR),
    ]


def describe_action(line: InspectionLine) -> str:
    if line.answer is None:
        return ""
    return f"{line.answer.note}\nWaste logged: {line.waste}" if line.waste else line.answer.note


def format_date(local_date: date) -> str:
    return f"{local_date.day} {local_date:%B %Y}"


def format_day_and_time(instant: datetime, zone: ZoneInfo) -> str:
    local_date = get_local_date(instant, zone)
    return f"{format_day(local_date)} {local_date.year}, {format_time(instant, zone)}"


def format_run_time(run: ChecklistRunRead, instant: datetime, zone: ZoneInfo) -> str:
    """Return the time alone if `instant` is on the date of `run`, and with its date otherwise."""
    if get_local_date(instant, zone) == run.date:
        return format_time(instant, zone)
    return format_day_and_time(instant, zone)

from datetime import date, datetime

from shiftbell.checklists.run_schemas import ChecklistRunRead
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
from shiftbell.reports.inspection.formatting import describe_outcome, describe_range, describe_value
from shiftbell.reports.inspection.record import InspectionLine, InspectionRecord, list_lines

# A run of at most this many lines moves to the next page whole.
MAX_UNSPLIT_LINE_COUNT = 12
# Millimetres.
ROW_HEIGHT = 6
READING_COLUMNS = {"When": 30, "Check": 42, "Reading": 30, "Recorded by": 28, "Action taken": 50}


def render_pdf(record: InspectionRecord) -> bytes:
    period = f"{format_date(record.start_date)} to {format_date(record.end_date)}"
    document = Document(footer_text=f"Inspection record · {period} · {record.venue_name}")
    document.set_title(f"Inspection record, {period}")
    document.add_row([Cell("INSPECTION RECORD", color=PRIMARY_COLOR, style="B")], font_size=9)
    document.add_row([Cell(record.venue_name, style="B")], font_size=20)
    scope = f"Only {record.template_name}" if record.template_name else "All checklists"
    document.add_row([Cell(f"{period} · {scope}")], font_size=11)
    created_at = format_instant(record, record.created_at)
    origin = f"Made with Shiftbell on {created_at}. Times are local to {record.zone.key}."
    document.add_row([Cell(origin, color=MUTED_COLOR)])
    add_totals(document, record.runs)
    add_out_of_range_readings(document, record)
    add_heading(document, "Records by date")
    if not record.runs:
        document.add_row([Cell("No checklists were due in this period.", color=MUTED_COLOR)])
    for run in record.runs:
        add_run(document, record, run)
    return bytes(document.output())


def add_heading(document: Document, text: str) -> None:
    document.ln(6)
    document.reserve_height(40)
    document.add_row([Cell(text, style="B")], font_size=13)


def add_totals(document: Document, runs: list[ChecklistRunRead]) -> None:
    late_count = sum(run.is_completed_late for run in runs)
    not_done_count = sum(run.completed_at is None for run in runs)
    totals = {
        "Checklists": len(runs),
        "Done on time": len(runs) - late_count - not_done_count,
        "Done late": late_count,
        "Not done": not_done_count,
        "Out of range": sum(run.has_out_of_range_answer for run in runs),
    }
    width = CONTENT_WIDTH / len(totals)
    document.ln(4)
    figures = [Cell(str(count), width, style="B") for count in totals.values()]
    document.add_row(figures, font_size=18, is_filled=True)
    document.add_row([Cell(label, width, MUTED_COLOR) for label in totals], is_filled=True)


def add_out_of_range_readings(document: Document, record: InspectionRecord) -> None:
    add_heading(document, "Out-of-range readings and what was done")
    rows = [
        [
            format_instant(record, line.answer.effective_at),
            f"{line.item.label}\n{run.name}",
            f"{describe_value(line.item, line.answer)}\nAllowed: {describe_range(line.item)}",
            line.answer.member_name,
            describe_action(record, line),
        ]
        for run in record.runs
        for line in list_lines(run)
        if line.answer and line.answer.out_of_range
    ]
    if not rows:
        document.add_row([Cell("None in this period.", color=MUTED_COLOR)])
        return
    header = [Cell(title, width, style="B") for title, width in READING_COLUMNS.items()]
    document.add_row(header, is_filled=True)
    for row in rows:
        cells = [Cell(*column) for column in zip(row, READING_COLUMNS.values(), strict=True)]
        document.add_row(cells, has_border=True)


def add_run(document: Document, record: InspectionRecord, run: ChecklistRunRead) -> None:
    outcome = describe_outcome(run)
    if run.completed_at:
        outcome += f" by {run.completed_by_name}, {format_run_time(record, run, run.completed_at)}"
    is_on_time = run.completed_at is not None and not run.is_completed_late
    lines = list_lines(run)
    document.ln(3)
    document.reserve_height((min(len(lines), MAX_UNSPLIT_LINE_COUNT) + 1) * ROW_HEIGHT)
    document.add_row(
        [
            Cell(run.name, 72, style="B"),
            Cell(f"Due {format_instant(record, run.due_at)}", 50),
            Cell(outcome, 58, TEXT_COLOR if is_on_time else DANGER_COLOR, "B"),
        ],
        is_filled=True,
    )
    for line in lines:
        document.add_row(build_line_cells(record, run, line), has_border=True)


def build_line_cells(
    record: InspectionRecord, run: ChecklistRunRead, line: InspectionLine
) -> list[Cell]:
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
    author = f"{answer.member_name}, {format_run_time(record, run, answer.effective_at)}"
    if answer.is_synced_late:
        author += " (synced late)"
    value_color = DANGER_COLOR if answer.out_of_range else TEXT_COLOR
    return [
        label,
        Cell(f"{value}\n{describe_action(record, line)}", 50, value_color),
        Cell(author, 58, MUTED_COLOR),
    ]


def describe_action(record: InspectionRecord, line: InspectionLine) -> str:
    if line.answer is None:
        return ""
    waste = record.describe_waste(line.answer)
    return f"{line.answer.note}\nWaste logged: {waste}" if waste else line.answer.note


def format_date(local_date: date) -> str:
    return f"{local_date.day} {local_date:%B %Y}"


def format_instant(record: InspectionRecord, instant: datetime) -> str:
    local_date = get_local_date(instant, record.zone)
    return f"{format_day(local_date)} {local_date.year}, {format_time(instant, record.zone)}"


def format_run_time(record: InspectionRecord, run: ChecklistRunRead, instant: datetime) -> str:
    """Return the time alone if `instant` is on the date of `run`, and with its date otherwise."""
    if get_local_date(instant, record.zone) == run.date:
        return format_time(instant, record.zone)
    return format_instant(record, instant)

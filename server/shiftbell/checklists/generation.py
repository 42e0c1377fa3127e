"""Creating runs from templates, and keeping future runs in step with an edited template."""

from collections.abc import Sequence
from datetime import date, datetime, time, timedelta
from itertools import product, zip_longest
from typing import Any

from sqlalchemy import and_, bindparam, select
from sqlalchemy.dialects.postgresql import insert

from shiftbell.checklists.models import ChecklistRun, ChecklistTemplate
from shiftbell.checklists.schedule import Occurrence, list_occurrences
from shiftbell.core.context import Context
from shiftbell.core.events import Topic, publish_event
from shiftbell.core.local_time import ONE_DAY, get_local_date, list_dates
from shiftbell.venues.context import VenueContext
from shiftbell.venues.models import Venue

IS_GENERATION_DUE = and_(
    ChecklistTemplate.active, ChecklistTemplate.generated_through < bindparam("tomorrow")
)
DUE_TEMPLATES_STATEMENT = (
    select(ChecklistTemplate)
    .where(ChecklistTemplate.venue_id == bindparam("venue_id"), IS_GENERATION_DUE)
    .order_by(ChecklistTemplate.id)
    .with_for_update(key_share=True)
)


async def generate_runs(context: Context, venue: Venue) -> None:
    """Create the runs that `venue` lacks, through its local tomorrow. Idempotent."""
    tomorrow = get_local_date(context.now, venue.zone) + ONE_DAY
    parameters = {"venue_id": venue.id, "tomorrow": tomorrow}
    templates = await context.session.scalars(DUE_TEMPLATES_STATEMENT, parameters)
    occurrences: list[Occurrence] = []
    for template in templates:
        start_date = template.generated_through + ONE_DAY
        occurrences += list_occurrences(template, start_date, tomorrow, venue.zone)
        template.generated_through = tomorrow
    if occurrences:
        await insert_runs(context, occurrences)
        publish_event(context.session, venue.id, Topic.CHECKLISTS)


def build_run_columns(occurrence: Occurrence) -> dict[str, Any]:
    template = occurrence.template
    return {
        "venue_id": template.venue_id,
        "template_id": template.id,
        "department_id": template.department_id,
        "name": template.name,
        "sop_id": template.sop_id,
        "sop_version": None,
        "items": template.items,
        "item_count": len(template.items),
        "date": occurrence.date,
        "due_time": occurrence.due_time,
        "due_at": occurrence.due_at,
    }


async def insert_runs(context: Context, occurrences: list[Occurrence]) -> None:
    if occurrences:
        rows = [build_run_columns(occurrence) for occurrence in occurrences]
        await context.session.execute(insert(ChecklistRun).on_conflict_do_nothing(), rows)


async def refresh_runs(
    context: VenueContext, template: ChecklistTemplate, *, start_date: date
) -> None:
    """Apply `template` to its runs from `start_date` on, generating them through tomorrow."""
    # After a change to a time zone with an earlier local date, runs exist beyond tomorrow.
    template.generated_through = max(template.generated_through, context.today + ONE_DAY)
    for local_date in list_dates(start_date, template.generated_through):
        runs = await context.session.scalars(
            select(ChecklistRun)
            .where(
                ChecklistRun.template_id == template.id,
                ChecklistRun.date == local_date,
                ChecklistRun.due_time.is_not(None),
            )
            .order_by(ChecklistRun.due_time)
            .with_for_update()
        )
        occurrences = list_occurrences(template, local_date, local_date, context.venue.zone)
        for run, occurrence in pair_runs(runs.all(), occurrences):
            if occurrence and occurrence.due_at > context.now:
                await schedule_occurrence(context, occurrence, run)
            elif run and is_run_editable(run, context.now):
                withdraw_run(run)


def pair_runs(
    runs: Sequence[ChecklistRun], occurrences: list[Occurrence]
) -> list[tuple[ChecklistRun | None, Occurrence | None]]:
    """Pair one day's runs with its occurrences, closest due times first.

    A changed due time thus moves a run and never adds one. The run keeps its id, which answers
    queued on an offline phone refer to.
    """
    unpaired_runs, unpaired_occurrences = list(runs), list(occurrences)
    pairs = []
    for run, occurrence in sorted(product(runs, occurrences), key=get_due_time_distance):
        if run in unpaired_runs and occurrence in unpaired_occurrences:
            unpaired_runs.remove(run)
            unpaired_occurrences.remove(occurrence)
            pairs.append((run, occurrence))
    return [*pairs, *zip_longest(unpaired_runs, unpaired_occurrences)]


def get_due_time_distance(pair: tuple[ChecklistRun, Occurrence]) -> timedelta:
    """Compare local times, which a change of the venue's time zone leaves as they are."""
    run, occurrence = pair
    return abs(
        datetime.combine(run.date, run.due_time or time.min)
        - datetime.combine(occurrence.date, occurrence.due_time or time.min)
    )


def is_run_editable(run: ChecklistRun, now: datetime) -> bool:
    """A run that is answered, submitted or due is a record, which a template edit leaves alone."""
    return not run.has_answers and run.completed_at is None and run.due_at > now


async def schedule_occurrence(
    context: Context, occurrence: Occurrence, run: ChecklistRun | None
) -> None:
    """Update `run` to match `occurrence`. Without `run`, reuse a withdrawn one or create one."""
    department_id = occurrence.template.department_id
    if run and run.department_id != department_id and is_run_editable(run, context.now):
        # A run never changes department: an offline device of the earlier one may still answer it.
        withdraw_run(run)
        run = None
    run = run or await find_unscheduled_run(context, occurrence)
    if run is None:
        await insert_runs(context, [occurrence])
    elif is_run_editable(run, context.now):
        columns = build_run_columns(occurrence)
        if run.sop_id == occurrence.template.sop_id:
            columns["sop_version"] = run.sop_version
        for name, value in columns.items():
            setattr(run, name, value)
        run.is_withdrawn = False
        run.is_overdue_notified = False


async def find_unscheduled_run(context: Context, occurrence: Occurrence) -> ChecklistRun | None:
    """Return the department's run that an edit withdrew from the due time of `occurrence`."""
    return await context.session.scalar(
        select(ChecklistRun)
        .where(
            ChecklistRun.template_id == occurrence.template.id,
            ChecklistRun.department_id == occurrence.template.department_id,
            ChecklistRun.date == occurrence.date,
            ChecklistRun.due_time.is_(None),
            ChecklistRun.due_at == occurrence.due_at,
        )
        .with_for_update()
    )


def withdraw_run(run: ChecklistRun) -> None:
    run.is_withdrawn = True
    run.due_time = None
    # The overdue task thus never selects it.
    run.is_overdue_notified = True

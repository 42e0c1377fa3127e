"""Listing, opening and starting runs."""

from datetime import date, datetime, timedelta
from uuid import UUID

from sqlalchemy import bindparam, func, or_, select
from sqlalchemy.orm import defer

from shiftbell.checklists.earlier_items import get_earlier_run_columns
from shiftbell.checklists.errors import NotAssignedError, NotOnDemandError, RunWithdrawnError
from shiftbell.checklists.generation import build_run_columns, generate_runs
from shiftbell.checklists.models import ChecklistRun, ChecklistTemplate, ScheduleKind
from shiftbell.checklists.run_responses import describe_runs, summarize_run
from shiftbell.checklists.run_schemas import (
    ChecklistRunRead,
    ChecklistRunStart,
    ChecklistRunSummary,
)
from shiftbell.checklists.schedule import Occurrence
from shiftbell.core.errors import DuplicateRecordError
from shiftbell.core.events import Topic
from shiftbell.core.local_time import ONE_DAY, get_local_date
from shiftbell.core.queued_writes import is_synced_late
from shiftbell.sops.models import SopVersion
from shiftbell.venues.context import VenueContext
from shiftbell.venues.models import Member

ON_DEMAND_DURATION = timedelta(hours=2)

RUNS_STATEMENT = (
    select(ChecklistRun)
    .where(
        ChecklistRun.venue_id == bindparam("venue_id"),
        ChecklistRun.date.between(bindparam("start_date"), bindparam("date")),
        or_(ChecklistRun.date == bindparam("date"), ChecklistRun.completed_at.is_(None)),
        ~ChecklistRun.is_withdrawn,
    )
    .order_by(ChecklistRun.due_at, ChecklistRun.name, ChecklistRun.id)
)
SUMMARIES_STATEMENT = (
    RUNS_STATEMENT.options(defer(ChecklistRun.items))
    .add_columns(Member.display_name)
    .outerjoin(Member, Member.id == ChecklistRun.completed_by)
)


def is_assigned(context: VenueContext, department_id: UUID) -> bool:
    return context.is_supervisor_or_above or department_id in context.member.department_ids


def require_assignment(context: VenueContext, department_id: UUID) -> None:
    if not is_assigned(context, department_id):
        raise NotAssignedError


def build_date_parameters(context: VenueContext, local_date: date) -> dict[str, UUID | date]:
    """Return the parameters of `RUNS_STATEMENT`. Today also has yesterday's unfinished runs."""
    start_date = local_date - ONE_DAY if local_date == context.today else local_date
    return {"venue_id": context.venue.id, "start_date": start_date, "date": local_date}


async def list_runs(context: VenueContext, local_date: date) -> list[ChecklistRunRead]:
    await generate_runs(context, context.venue)
    statement = RUNS_STATEMENT
    if not context.is_supervisor_or_above:
        statement = statement.where(ChecklistRun.department_id.in_(context.member.department_ids))
    runs = await context.session.scalars(statement, build_date_parameters(context, local_date))
    return await describe_runs(context, runs.all())


async def list_supervised_runs(context: VenueContext) -> list[ChecklistRunSummary]:
    """Return today's generated runs that the caller oversees, reading neither items nor answers."""
    parameters = build_date_parameters(context, context.today)
    rows = await context.session.execute(SUMMARIES_STATEMENT, parameters)
    return [
        summarize_run(context, run, completed_by_name)
        for run, completed_by_name in rows
        if context.can_supervise(run.department_id)
    ]


async def open_run(context: VenueContext, run_id: UUID) -> ChecklistRun:
    run = await context.get_record(ChecklistRun, run_id, lock=True)
    if run.is_withdrawn:
        raise RunWithdrawnError
    require_assignment(context, run.department_id)
    await pin_sop_version(context, run, opened_at=context.now)
    return run


async def pin_sop_version(context: VenueContext, run: ChecklistRun, *, opened_at: datetime) -> None:
    """Keep the SOP version that was current at `opened_at`, unless `run` already has one."""
    if run.sop_id and run.sop_version is None:
        run.sop_version = await context.session.scalar(
            select(func.coalesce(func.max(SopVersion.version), 1)).where(
                SopVersion.sop_id == run.sop_id, SopVersion.published_at <= opened_at
            )
        )


async def start_run(context: VenueContext, body: ChecklistRunStart) -> ChecklistRun:
    """Create an on-demand run, due `ON_DEMAND_DURATION` after it was started."""
    # The lock makes a concurrent retry wait, and then find the run.
    template = await context.get_record(ChecklistTemplate, body.template_id, lock=True)
    if existing_run := await context.session.get(ChecklistRun, body.id):
        if existing_run.template_id != template.id:
            raise DuplicateRecordError
        require_assignment(context, existing_run.department_id)
        return existing_run
    earlier_columns = {}
    if not is_assigned(context, template.department_id):
        # The device may have cached `template` before it moved to another department.
        earlier_columns = get_earlier_run_columns(context, template)
    started_at = body.get_effective_at(context.now)
    is_available = template.active and template.schedule_kind is ScheduleKind.ON_DEMAND
    # An offline device cannot know of a template edit, and its queued answers need this run.
    if not is_available and not is_synced_late(effective_at=started_at, at=context.now):
        raise NotOnDemandError
    local_date = get_local_date(started_at, context.venue.zone)
    occurrence = Occurrence(template, local_date, None, started_at + ON_DEMAND_DURATION)
    run = ChecklistRun(id=body.id, **build_run_columns(occurrence) | earlier_columns)
    context.session.add(run)
    await pin_sop_version(context, run, opened_at=started_at)
    await context.session.flush()
    context.publish_event(Topic.CHECKLISTS)
    return run

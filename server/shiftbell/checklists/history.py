"""Runs that are done, flagged or past their due time."""

from sqlalchemy import ColumnElement, and_, func, or_, select
from sqlalchemy.orm import defer

from shiftbell.checklists.generation import generate_runs
from shiftbell.checklists.models import ChecklistRun, ChecklistTemplate
from shiftbell.checklists.run_responses import summarize_run
from shiftbell.checklists.run_schemas import (
    ChecklistHistoryQuery,
    ChecklistHistoryRange,
    ChecklistHistoryTotals,
    ChecklistOutcome,
    ChecklistRunSummary,
)
from shiftbell.core.pagination import Page, fetch_page
from shiftbell.venues.context import VenueContext
from shiftbell.venues.members import get_member_names


def build_outcome_conditions(context: VenueContext) -> dict[ChecklistOutcome, ColumnElement[bool]]:
    return {
        ChecklistOutcome.DONE: ChecklistRun.completed_at.is_not(None),
        ChecklistOutcome.LATE: ChecklistRun.completed_at >= ChecklistRun.due_at,
        ChecklistOutcome.NOT_DONE: and_(
            ChecklistRun.completed_at.is_(None), ChecklistRun.due_at <= context.now
        ),
        ChecklistOutcome.FLAGGED: ChecklistRun.has_out_of_range_answer.is_(True),
    }


async def prepare_history(
    context: VenueContext, query: ChecklistHistoryRange
) -> list[ColumnElement[bool]]:
    """Generate any runs that an outage skipped, and return the conditions that select `query`."""
    await generate_runs(context, context.venue)
    conditions = [
        ChecklistRun.venue_id == context.venue.id,
        ChecklistRun.date.between(query.start_date, query.end_date),
        ~ChecklistRun.is_withdrawn,
        or_(*build_outcome_conditions(context).values()),
    ]
    if query.template_id:
        await context.get_record(ChecklistTemplate, query.template_id)
        conditions.append(ChecklistRun.template_id == query.template_id)
    return conditions


async def list_history(
    context: VenueContext, query: ChecklistHistoryQuery
) -> Page[ChecklistRunSummary]:
    conditions = await prepare_history(context, query)
    if query.outcome:
        conditions.append(build_outcome_conditions(context)[query.outcome])
    runs, next_cursor = await fetch_page(
        context.session,
        select(ChecklistRun).where(*conditions).options(defer(ChecklistRun.items)),
        time_column=ChecklistRun.due_at,
        cursor=query.cursor,
    )
    names = await get_member_names(context, context.venue.id)
    summaries = [
        summarize_run(context, run, names[run.completed_by] if run.completed_by else None)
        for run in runs
    ]
    return Page(items=summaries, next_cursor=next_cursor)


async def compute_history_totals(
    context: VenueContext, query: ChecklistHistoryRange
) -> ChecklistHistoryTotals:
    conditions = await prepare_history(context, query)
    outcome_counts = [
        func.count().filter(condition).label(f"{outcome}_count")
        for outcome, condition in build_outcome_conditions(context).items()
    ]
    totals = await context.session.execute(
        select(func.count().label("run_count"), *outcome_counts).where(*conditions)
    )
    return ChecklistHistoryTotals.model_validate(totals.one())

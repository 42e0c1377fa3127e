"""Turning runs and answers into responses. A run's status is derived here and never stored."""

from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Uuid, any_, literal, select
from sqlalchemy.dialects.postgresql import ARRAY

from shiftbell.checklists.items import get_current_answers, parse_items, sort_answers
from shiftbell.checklists.models import ChecklistAnswer, ChecklistRun
from shiftbell.checklists.run_schemas import (
    ChecklistAnswerRead,
    ChecklistRunRead,
    ChecklistRunStatus,
    ChecklistRunSummary,
)
from shiftbell.core.local_time import ONE_DAY
from shiftbell.venues.context import VenueContext
from shiftbell.venues.members import get_member_names


def get_run_status(context: VenueContext, run: ChecklistRun) -> ChecklistRunStatus:
    if run.completed_at:
        return ChecklistRunStatus.DONE
    if context.now >= run.due_at:
        return ChecklistRunStatus.OVERDUE
    return ChecklistRunStatus.IN_PROGRESS if run.has_answers else ChecklistRunStatus.OPEN


def summarize_run(
    context: VenueContext, run: ChecklistRun, completed_by_name: str | None
) -> ChecklistRunSummary:
    """Does not read `run.items`, which the caller may have deferred."""
    return ChecklistRunSummary(
        id=run.id,
        template_id=run.template_id,
        department_id=run.department_id,
        name=run.name,
        subject=run.subject,
        date=run.date,
        due_at=run.due_at,
        status=get_run_status(context, run),
        is_missed=run.completed_at is None and context.today > run.date + ONE_DAY,
        item_count=run.item_count,
        completed_item_count=run.completed_item_count,
        has_out_of_range_answer=run.has_out_of_range_answer,
        completed_by=run.completed_by,
        completed_by_name=completed_by_name,
        completed_at=run.completed_at,
        is_completed_late=run.completed_at is not None and run.completed_at >= run.due_at,
    )


async def describe_run(context: VenueContext, run: ChecklistRun) -> ChecklistRunRead:
    (description,) = await describe_runs(context, [run])
    return description


async def describe_runs(
    context: VenueContext, runs: Sequence[ChecklistRun]
) -> list[ChecklistRunRead]:
    if not runs:
        return []
    names = await get_member_names(context, context.venue.id)
    # One array parameter: a year's runs can exceed PostgreSQL's limit on the parameter count.
    run_ids = literal([run.id for run in runs], ARRAY(Uuid))
    answers_by_run_id = defaultdict(list)
    for answer in await context.session.scalars(
        select(ChecklistAnswer).where(ChecklistAnswer.run_id == any_(run_ids))
    ):
        answers_by_run_id[answer.run_id].append(answer)
    return [build_run_read(context, run, answers_by_run_id[run.id], names) for run in runs]


def build_run_read(
    context: VenueContext, run: ChecklistRun, answers: list[ChecklistAnswer], names: dict[UUID, str]
) -> ChecklistRunRead:
    current_answers = get_current_answers(answers)
    summary = summarize_run(context, run, names[run.completed_by] if run.completed_by else None)
    return ChecklistRunRead(
        **vars(summary),
        sop_id=run.sop_id,
        sop_version=run.sop_version,
        items=parse_items(run.items),
        answers=[describe_answer(answer, names) for answer in current_answers.values()],
        earlier_answers=[
            describe_answer(answer, names)
            for answer in sort_answers(answers)
            if answer is not current_answers[answer.item_id]
        ],
    )


def describe_answer(answer: ChecklistAnswer, names: dict[UUID, str]) -> ChecklistAnswerRead:
    return ChecklistAnswerRead(
        id=answer.id,
        item_id=answer.item_id,
        value=answer.value,
        photo_id=answer.photo_id,
        note=answer.note,
        out_of_range=answer.out_of_range,
        member_id=answer.member_id,
        member_name=names[answer.member_id],
        effective_at=answer.effective_at,
        is_synced_late=answer.is_synced_late,
    )

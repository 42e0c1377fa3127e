"""Answers and submissions. Both are queued writes, and both lock their run first."""

from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import select

from shiftbell.checklists.answer_values import build_value_columns
from shiftbell.checklists.errors import RunIncompleteError, RunSubmittedError, UnknownItemError
from shiftbell.checklists.items import find_item, list_incomplete_items, parse_items
from shiftbell.checklists.models import ChecklistAnswer, ChecklistRun, ChecklistSubmission
from shiftbell.checklists.notifications import notify_out_of_range
from shiftbell.checklists.run_schemas import ChecklistAnswerCreate
from shiftbell.checklists.runs import pin_sop_version, require_assignment
from shiftbell.core.events import Topic
from shiftbell.core.queued_writes import QueuedWrite
from shiftbell.photos.service import attach_photos
from shiftbell.venues.context import VenueContext


async def record_answer(
    context: VenueContext, run_id: UUID, body: ChecklistAnswerCreate
) -> ChecklistRun:
    run = await context.get_record(ChecklistRun, run_id, lock=True)
    answers = await list_answers(context, run)
    if any(answer.id == body.id for answer in answers):
        return run
    require_assignment(context, run.department_id)
    entry_columns = build_entry_columns(context, run, body, answers)
    require_unsubmitted(run, entry_columns["effective_at"])
    item = find_item(run.items, body.item_id)
    if item is None:
        raise UnknownItemError

    answer = ChecklistAnswer(
        **entry_columns,
        **build_value_columns(item, body),
        item_id=item.id,
        photo_id=body.photo_id,
        note=body.note or "",
    )
    context.session.add(answer)
    await attach_photos(context, [body.photo_id])
    await context.session.flush()

    incomplete_items = list_incomplete_items(parse_items(run.items), [*answers, answer])
    run.completed_item_count = run.item_count - len(incomplete_items)
    run.has_answers = True
    await pin_sop_version(context, run, opened_at=answer.effective_at)
    if answer.out_of_range and not any(
        earlier.out_of_range and earlier.item_id == item.id for earlier in answers
    ):
        run.has_out_of_range_answer = True
        await notify_out_of_range(context, run, item)
    context.publish_event(Topic.CHECKLISTS)
    return run


async def submit_run(context: VenueContext, run_id: UUID, body: QueuedWrite) -> ChecklistRun:
    """Complete the run. Of two submissions the earlier one counts, whichever arrives first."""
    run = await context.get_record(ChecklistRun, run_id, lock=True)
    stored_submission = await context.session.get(ChecklistSubmission, body.id)
    if stored_submission and stored_submission.run_id == run.id:
        return run
    require_assignment(context, run.department_id)
    answers = await list_answers(context, run)
    submission = ChecklistSubmission(**build_entry_columns(context, run, body, answers))
    require_unsubmitted(run, submission.effective_at)
    required_items = [item for item in parse_items(run.items) if item.required]
    if incomplete_items := list_incomplete_items(required_items, answers):
        raise RunIncompleteError(incomplete_items)

    context.session.add(submission)
    run.completed_by = context.member.id
    run.completed_at = submission.effective_at
    await pin_sop_version(context, run, opened_at=submission.effective_at)
    context.publish_event(Topic.CHECKLISTS)
    return run


async def list_answers(context: VenueContext, run: ChecklistRun) -> list[ChecklistAnswer]:
    statement = select(ChecklistAnswer).where(ChecklistAnswer.run_id == run.id)
    return list(await context.session.scalars(statement))


def require_unsubmitted(run: ChecklistRun, effective_at: datetime) -> None:
    if run.completed_at and effective_at >= run.completed_at:
        raise RunSubmittedError


def build_entry_columns(
    context: VenueContext, run: ChecklistRun, body: QueuedWrite, answers: list[ChecklistAnswer]
) -> dict[str, Any]:
    """Return the `RunEntry` columns of `body`, never dated before its device's own `answers`."""
    device_times = [
        answer.effective_at
        for answer in answers
        if body.device_id
        and (answer.device_id, answer.member_id) == (body.device_id, context.member.id)
    ]
    return {
        "id": body.id,
        "venue_id": context.venue.id,
        "run_id": run.id,
        "member_id": context.member.id,
        "at": context.now,
        "device_at": body.device_at,
        "device_id": body.device_id,
        "effective_at": body.get_effective_at(
            context.now, not_before=max(device_times, default=None)
        ),
    }

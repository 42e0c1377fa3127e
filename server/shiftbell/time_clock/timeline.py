"""Loads the punches around an instant and stores the work sessions that a change gives."""

import math
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from datetime import UTC, date, datetime
from uuid import UUID

from sqlalchemy import Uuid, bindparam, delete, func, select, union_all
from sqlalchemy.dialects.postgresql import insert

from shiftbell.core.events import NOTIFY_STATEMENT, Topic, pop_event_parameters
from shiftbell.time_clock.models import IS_HELD, Punch, WorkSession
from shiftbell.time_clock.sequence import MAX_SESSION_DURATION, sort_punches
from shiftbell.time_clock.work_sessions import (
    DerivedSession,
    derive_work_session,
    derive_work_sessions,
)
from shiftbell.venues.context import VenueContext

# A punch, and the `punch_ids` of the work session that it starts, if any.
PunchRow = tuple[Punch, list[UUID] | None]

MAX_INSTANT = datetime.max.replace(tzinfo=UTC)

# Every punch runs these statements, so they are built once.
PREVIOUS_CLOCK_IN_AT = (
    select(func.coalesce(func.max(WorkSession.clock_in_at), bindparam("start")))
    .where(
        WorkSession.member_id == bindparam("member_id"),
        WorkSession.clock_in_at < bindparam("start"),
    )
    .correlate(None)
    .scalar_subquery()
)
COUNTED_PUNCH_IDS = select(func.unnest(WorkSession.punch_ids)).where(
    WorkSession.member_id == bindparam("member_id"),
    WorkSession.clock_in_at.between(PREVIOUS_CLOCK_IN_AT, bindparam("end")),
)
HELD_PUNCH_IDS = (
    select(Punch.id)
    .where(
        Punch.venue_id == bindparam("venue_id"),
        Punch.member_id == bindparam("member_id"),
        IS_HELD,
    )
    .correlate(None)
)
WRITTEN_PUNCH_ID = select(bindparam("punch_id", type_=Uuid))
PUNCH_IDS = union_all(COUNTED_PUNCH_IDS, HELD_PUNCH_IDS, WRITTEN_PUNCH_ID)
# With an array, the planner uses the primary key whatever it estimates for `unnest`.
TIMELINE_STATEMENT = (
    select(Punch, WorkSession.punch_ids)
    .outerjoin(WorkSession, WorkSession.id == Punch.id)
    .where(Punch.id == func.any(func.array(PUNCH_IDS.scalar_subquery())))
    .order_by(Punch.arrival_index)
)
SESSION_INSERT = insert(WorkSession).values(
    {column.name: bindparam(column.name) for column in WorkSession.__table__.columns}
)
UPSERT_STATEMENT = SESSION_INSERT.on_conflict_do_update(
    index_elements=[WorkSession.id],
    set_={name: SESSION_INSERT.excluded[name] for name in DerivedSession.__annotations__}
    | {"edit_reason": func.coalesce(SESSION_INSERT.excluded.edit_reason, WorkSession.edit_reason)},
)
# By parameter name. The prefix keeps them apart from the work session's parameters.
PUNCH_COLUMNS = {
    f"punch_{column.name}": column for column in Punch.__table__.columns if not column.identity
}
PUNCH_INSERT = insert(Punch).values(
    {column: bindparam(key) for key, column in PUNCH_COLUMNS.items()}
)
NEW_PUNCH_STATEMENT = NOTIFY_STATEMENT.add_cte(PUNCH_INSERT.cte(), UPSERT_STATEMENT.cte())


@dataclass(frozen=True)
class Timeline:
    """Consecutive whole work sessions of one member, and the punches held for review."""

    counted_punches: list[Punch]
    held_punches: list[Punch]
    sessions: list[DerivedSession]

    def list_punches(self, *, until: datetime | None = None) -> list[Punch]:
        """Return the counted and held punches in sequence, up to and including `until`."""
        punches = sort_punches(self.counted_punches)
        if self.held_punches:
            # A held punch must not reorder counted punches with equal `effective_at`.
            counted_punches = iter(punches)
            punches = [
                punch if punch in self.held_punches else next(counted_punches)
                for punch in sort_punches([*punches, *self.held_punches])
            ]
        return [punch for punch in punches if until is None or punch.effective_at <= until]

    def list_replaced_punches(self, new_punches: Sequence[Punch]) -> list[Punch]:
        replaced_ids = {punch.replaced_punch_id for punch in new_punches}
        return [punch for punch in self.counted_punches if punch.id in replaced_ids]

    def drop_sessions_before(self, instant: datetime) -> "Timeline":
        """Return the timeline that follows the last clock-out earlier than `instant`."""
        start_index = 0
        for index, session in enumerate(self.sessions):
            if session.clock_out_at and session.clock_out_at < instant:
                start_index = index + 1
        sessions = self.sessions[start_index:]
        punch_ids = {punch_id for session in sessions for punch_id in session.punch_ids}
        counted_punches = [punch for punch in self.counted_punches if punch.id in punch_ids]
        return Timeline(counted_punches, self.held_punches, sessions)

    def merge_punches(self, new_punches: Sequence[Punch]) -> list[Punch]:
        """Return the punches that would count once `new_punches` are applied.

        They are in order of arrival. An unsaved punch has no `arrival_index`.
        """
        punches = sorted(
            [*self.counted_punches, *new_punches], key=lambda punch: punch.arrival_index or math.inf
        )
        replaced_ids = {punch.replaced_punch_id for punch in new_punches}
        return [punch for punch in punches if punch.id not in replaced_ids and not punch.is_void]


@dataclass(frozen=True)
class SessionChanges:
    """The old and the new version of each work session that differs."""

    old_sessions: list[DerivedSession]
    new_sessions: list[DerivedSession]

    @property
    def work_dates(self) -> set[date]:
        return {session.work_date for session in [*self.old_sessions, *self.new_sessions]}


async def load_timeline(
    context: VenueContext, member_id: UUID, instants: Iterable[datetime]
) -> Timeline:
    return build_timeline(await load_punch_rows(context, member_id, instants))


async def load_punch_rows(
    context: VenueContext,
    member_id: UUID,
    instants: Iterable[datetime],
    *,
    punch_id: UUID | None = None,
) -> Sequence[PunchRow]:
    """Load every work session that a punch at any of `instants` could affect.

    The result also holds the punch `punch_id` if it exists, whoever it belongs to.
    """
    sorted_instants = sorted(instants)
    parameters = {
        "venue_id": context.venue.id,
        "member_id": member_id,
        "punch_id": punch_id,
        "start": sorted_instants[0],
        "end": sorted_instants[-1] + MAX_SESSION_DURATION,
    }
    return (await context.session.execute(TIMELINE_STATEMENT, parameters)).all()


def build_timeline(rows: Sequence[PunchRow]) -> Timeline:
    """Group the punches as stored, without validation, so that an illegal sequence loads too."""
    punches = {punch.id: punch for punch, _ in rows}
    sessions = [
        derive_work_session([punches[punch_id] for punch_id in punch_ids])
        for _, punch_ids in rows
        if punch_ids
    ]
    sessions.sort(key=lambda session: (session.clock_in_at, session.clock_out_at or MAX_INSTANT))
    counted_punches = [punches[punch_id] for session in sessions for punch_id in session.punch_ids]
    held_punches = [punch for punch in punches.values() if punch.is_held]
    return Timeline(counted_punches, held_punches, sessions)


def compute_changes(timeline: Timeline, new_punches: Sequence[Punch]) -> SessionChanges:
    """Return what adding `new_punches` changes in `timeline`, or raise SequenceError.

    Work sessions that ended before the change are not validated, so an illegal one blocks nothing.
    """
    changed_punches = [*new_punches, *timeline.list_replaced_punches(new_punches)]
    timeline = timeline.drop_sessions_before(min(punch.effective_at for punch in changed_punches))
    sessions = derive_work_sessions(timeline.merge_punches(new_punches))
    return SessionChanges(
        old_sessions=[session for session in timeline.sessions if session not in sessions],
        new_sessions=[session for session in sessions if session not in timeline.sessions],
    )


def recompute_session(timeline: Timeline, clock_in: Punch) -> SessionChanges:
    """Return the change to the work session of `clock_in` after its `review_status` was set."""
    session = next(session for session in timeline.sessions if session.id == clock_in.id)
    punches = [punch for punch in timeline.counted_punches if punch.id in session.punch_ids]
    return SessionChanges(old_sessions=[session], new_sessions=[derive_work_session(punches)])


async def save_changes(
    context: VenueContext,
    changes: SessionChanges,
    *,
    edit_reason: str | None = None,
    new_punch: Punch | None = None,
) -> None:
    """One statement stores `new_punch` and its work session, and sends the venue's event."""
    publish_punch_event(context)
    removed_ids = {session.id for session in changes.old_sessions} - {
        session.id for session in changes.new_sessions
    }
    if removed_ids:
        await context.session.execute(delete(WorkSession).where(WorkSession.id.in_(removed_ids)))
    connection = await context.session.connection()
    for session in changes.new_sessions:
        values = vars(session) | {"edit_reason": edit_reason}
        if new_punch and new_punch.id in session.punch_ids:
            values |= {
                key: getattr(new_punch, column.name) for key, column in PUNCH_COLUMNS.items()
            }
            values |= pop_event_parameters(context.session, context.venue.id)
            await connection.execute(NEW_PUNCH_STATEMENT, values)
        else:
            await connection.execute(UPSERT_STATEMENT, values)


def publish_punch_event(context: VenueContext) -> None:
    context.publish_event(Topic.TIME_CLOCK, Topic.TIMESHEETS)

"""Which devices get a user's pushes, and for which kinds."""

from sqlalchemy import delete, or_, select
from sqlalchemy.dialects.postgresql import insert

from shiftbell.auth.access import UserContext
from shiftbell.notifications.models import MutedKind, NotificationKind, PushToken
from shiftbell.notifications.schemas import NotificationPreferenceRead


async def list_preferences(context: UserContext) -> list[NotificationPreferenceRead]:
    statement = select(MutedKind.kind).where(MutedKind.user_id == context.user.id)
    muted_kinds = set(await context.session.scalars(statement))
    return [
        NotificationPreferenceRead(kind=kind, is_push_enabled=kind not in muted_kinds)
        for kind in NotificationKind
    ]


async def update_preference(
    context: UserContext, kind: NotificationKind, *, is_push_enabled: bool
) -> None:
    if is_push_enabled:
        await context.session.execute(
            delete(MutedKind).where(MutedKind.user_id == context.user.id, MutedKind.kind == kind)
        )
    else:
        await context.session.execute(
            insert(MutedKind).values(user_id=context.user.id, kind=kind).on_conflict_do_nothing()
        )


async def register_push_token(context: UserContext, token: str) -> None:
    """Bind `token` to the current session alone, so a device's previous user stops getting it."""
    is_same_session = PushToken.auth_session_id == context.auth_session_id
    is_same_token = PushToken.token == token
    await context.session.execute(
        delete(PushToken).where(
            or_(is_same_session & ~is_same_token, is_same_token & ~is_same_session)
        )
    )
    await context.session.execute(
        insert(PushToken)
        .values(auth_session_id=context.auth_session_id, token=token)
        .on_conflict_do_nothing()
    )

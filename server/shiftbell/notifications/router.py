from uuid import UUID

from fastapi import APIRouter, status

from shiftbell.auth.access import SignedInContext
from shiftbell.core.pagination import Page
from shiftbell.notifications import inbox, preferences
from shiftbell.notifications.models import NotificationKind
from shiftbell.notifications.schemas import (
    NotificationPreferenceRead,
    NotificationPreferenceUpdate,
    NotificationRead,
    PushTokenUpdate,
    UnreadCountRead,
)
from shiftbell.venues.access import PersonalDeviceContext

router = APIRouter(tags=["notifications"])


@router.get("/notifications")
async def list_notifications(
    context: PersonalDeviceContext, cursor: str | None = None
) -> Page[NotificationRead]:
    return await inbox.list_notifications(context, cursor)


@router.get("/notifications/unread-count")
async def count_unread_notifications(context: PersonalDeviceContext) -> UnreadCountRead:
    return UnreadCountRead(unread_count=await inbox.count_unread_notifications(context))


@router.post("/notifications/read", status_code=status.HTTP_204_NO_CONTENT)
async def mark_all_notifications_read(context: PersonalDeviceContext) -> None:
    await inbox.mark_notifications_read(context)


@router.post("/notifications/{notification_id}/read", status_code=status.HTTP_204_NO_CONTENT)
async def mark_notification_read(context: PersonalDeviceContext, notification_id: UUID) -> None:
    await inbox.mark_notification_read(context, notification_id)


@router.get("/me/notification-preferences")
async def list_notification_preferences(
    context: SignedInContext,
) -> list[NotificationPreferenceRead]:
    return await preferences.list_preferences(context)


@router.put("/me/notification-preferences/{kind}", status_code=status.HTTP_204_NO_CONTENT)
async def update_notification_preference(
    context: SignedInContext, kind: NotificationKind, body: NotificationPreferenceUpdate
) -> None:
    await preferences.update_preference(context, kind, is_push_enabled=body.is_push_enabled)


@router.put("/me/push-token", status_code=status.HTTP_204_NO_CONTENT)
async def register_push_token(context: SignedInContext, body: PushTokenUpdate) -> None:
    await preferences.register_push_token(context, body.token)

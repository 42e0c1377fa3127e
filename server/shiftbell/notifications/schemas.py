from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints

from shiftbell.core.schemas import ApiModel
from shiftbell.notifications.models import NotificationKind


class NotificationRead(ApiModel):
    id: UUID
    venue_id: UUID
    kind: NotificationKind
    title: str
    body: str
    private_detail: str | None
    path: str
    created_at: datetime
    read_at: datetime | None


class UnreadCountRead(ApiModel):
    unread_count: int


class NotificationPreferenceUpdate(ApiModel):
    is_push_enabled: bool


class NotificationPreferenceRead(NotificationPreferenceUpdate):
    kind: NotificationKind


class PushTokenUpdate(ApiModel):
    token: Annotated[str, StringConstraints(pattern=r"^Expo(nent)?PushToken\[[!-~]{1,200}\]$")]

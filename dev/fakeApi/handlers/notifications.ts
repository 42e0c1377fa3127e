import type { NotificationKind, NotificationRead } from '@/api/generated';
import { KIND_APPEARANCES } from '@/features/notifications/notificationKinds';

import type { FakeState } from '../state';
import { getRecord, type Handlers } from '../types';

export function createNotificationsHandlers(state: FakeState): Handlers<'notifications'> {
  const notifications: NotificationRead[] = [
    {
      id: 'notification-wedding',
      venueId: state.venue.id,
      kind: 'post',
      title: 'New announcement',
      body: 'Posted by Marcus Reid',
      privateDetail: 'Wedding on Saturday',
      path: '/noticeboard/post-wedding',
      createdAt: new Date().toISOString(),
      readAt: null,
    },
  ];
  const kinds = Object.keys(KIND_APPEARANCES) as NotificationKind[];
  const mutedKinds = new Set<NotificationKind>();

  function markRead(notification: NotificationRead) {
    notification.readAt ??= new Date().toISOString();
  }

  return {
    listNotifications: () => ({ items: notifications, nextCursor: null }),
    countUnreadNotifications: () => ({
      unreadCount: notifications.filter(({ readAt }) => readAt === null).length,
    }),
    markAllNotificationsRead: () => notifications.forEach(markRead),
    markNotificationRead: ({ path }) => markRead(getRecord(notifications, path.notification_id)),
    listNotificationPreferences: () =>
      kinds.map((kind) => ({ kind, isPushEnabled: !mutedKinds.has(kind) })),
    updateNotificationPreference({ path, body }) {
      if (body.isPushEnabled) mutedKinds.delete(path.kind);
      else mutedKinds.add(path.kind);
    },
    registerPushToken: () => undefined,
  };
}

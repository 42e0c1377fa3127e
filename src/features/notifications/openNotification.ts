import { router } from 'expo-router';

import { markNotificationRead } from '@/api/generated';
import { invalidateTopics } from '@/api/topics';

const TAB_PATH_PATTERN = /^\/(roster|checklists|stock)?(\?|$)/;

/** Opens a notification of the active venue, and marks it as read if the server can be reached. */
export function openNotification(notificationId: string, path: string): void {
  // Pushing a tab would stack a second tab bar on the first.
  if (TAB_PATH_PATTERN.test(path)) router.dismissTo(path);
  else router.push(path);

  markNotificationRead({ path: { notification_id: notificationId } }).then(
    () => invalidateTopics(['notifications']),
    // It stays unread, which the inbox shows.
    () => undefined,
  );
}

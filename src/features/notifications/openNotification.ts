import { router } from 'expo-router';

import { markNotificationRead } from '@/api/generated';
import { invalidateTopics } from '@/api/topics';

const TAB_PATH_PATTERN = /^\/(roster|checklists|stock)?(\?|$)/;

export function isTabPath(path: string): boolean {
  return TAB_PATH_PATTERN.test(path);
}

/** `push` would stack a second tab bar, and `dismissTo` does nothing while a tab is on top. */
export function openTab(path: string): void {
  if (router.canDismiss()) router.dismissTo(path);
  else router.navigate(path);
}

/** Opens a notification of the active venue, and marks it as read if the server can be reached. */
export function openNotification(
  notificationId: string,
  path: string,
  method: 'navigate' | 'push' = 'navigate',
): void {
  if (isTabPath(path)) openTab(path);
  else router[method](path);

  markNotificationRead({ path: { notification_id: notificationId } }).then(
    () => invalidateTopics(['notifications']),
    // It stays unread, which the inbox shows.
    () => undefined,
  );
}

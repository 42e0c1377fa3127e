import { defineScenes } from '../support';

defineScenes('notifications', [
  { name: 'inbox', role: 'manager', path: '/inbox' },
  { name: 'inbox-empty', role: 'staff', path: '/inbox', state: 'empty' },
  { name: 'inbox-error', role: 'staff', path: '/inbox', state: 'error' },
  { name: 'settings', role: 'manager', path: '/settings/notifications' },
  {
    name: 'permission-denied',
    role: 'staff',
    path: '/inbox',
    async prepare(page) {
      await page.evaluate(() => localStorage.setItem('notificationPermission', 'denied'));
      await page.reload();
      await page.getByRole('status').getByText('Notifications are off.').waitFor();
    },
  },
]);

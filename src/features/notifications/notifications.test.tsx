import { fireEvent, screen } from '@testing-library/react-native';

import { doublePressButton, pressControl } from '@dev/testing/interactions';
import { advanceTime, renderApp } from '@dev/testing/renderApp';

import { InboxButton } from './InboxButton';

const PUSH_TOKEN = 'ExponentPushToken[phone]';

function renderDeniedInbox() {
  return renderApp({
    path: '/inbox',
    arrange: ({ device }) => device.notifications.getPermission.mockResolvedValue('denied'),
  });
}

describe('inbox', () => {
  it('names the unread count on its button', async () => {
    await renderApp({ component: InboxButton });

    expect(
      await screen.findByRole('button', { name: 'Notifications, 1 unread' }),
    ).toBeOnTheScreen();
  });

  it('opens the screen of a tapped entry', async () => {
    const { getPathname } = await renderApp({ path: '/inbox' });

    await pressControl(/New announcement/);

    expect(getPathname()).toBe('/noticeboard/post-wedding');
  });

  it.each(['New announcement', /Posted by Marcus Reid/])(
    'sets no line limit on the text %s',
    async (text) => {
      await renderApp({ path: '/inbox' });

      expect(await screen.findByText(text)).not.toHaveProp('numberOfLines');
    },
  );

  it('marks every entry as read', async () => {
    await renderApp({ path: '/inbox' });

    await pressControl('Mark all as read');

    expect(screen.queryByText('1 unread')).toBeNull();
  });
});

describe('permission', () => {
  it('is requested when undetermined, and the token is then registered', async () => {
    const { api } = await renderApp({
      path: '/sync',
      arrange({ device: { notifications } }) {
        notifications.getPermission.mockResolvedValue('undetermined');
        notifications.getPushToken.mockResolvedValue(PUSH_TOKEN);
      },
    });
    await advanceTime(50);

    expect(api.getRequests('registerPushToken')).toMatchObject([{ body: { token: PUSH_TOKEN } }]);
  });

  it('hides the banner once it is granted', async () => {
    await renderDeniedInbox();

    await pressControl('Turn on');

    expect(screen.queryByText('Notifications are off.')).toBeNull();
  });

  it('requests it once for a double tap', async () => {
    const { device } = await renderDeniedInbox();

    await doublePressButton('Turn on');

    expect(device.notifications.requestPermission).toHaveBeenCalledTimes(1);
  });

  it('opens the system settings when it stays denied', async () => {
    const { device } = await renderDeniedInbox();
    device.notifications.requestPermission.mockResolvedValue('denied');

    await pressControl('Turn on');

    expect(device.openSettings).toHaveBeenCalledTimes(1);
  });
});

describe('settings', () => {
  async function muteReminders() {
    fireEvent(await screen.findByLabelText('Shift reminders'), 'valueChange', false);
    await advanceTime(50);
  }

  // `toBeChecked` does not recognise Android's switch, whose state is the `on` prop.
  function isReminderSwitchOn(): boolean {
    const { value, on } = screen.getByLabelText('Shift reminders').props;
    return value ?? on;
  }

  it('mute one kind', async () => {
    await renderApp({ path: '/settings/notifications' });

    await muteReminders();

    expect(isReminderSwitchOn()).toBe(false);
  });

  it('restore the switch when saving fails', async () => {
    const { api } = await renderApp({ path: '/settings/notifications' });
    api.injectFault('updateNotificationPreference', { kind: 'fail' });

    await muteReminders();

    expect(isReminderSwitchOn()).toBe(true);
  });

  it.each(['staff', 'supervisor'] as const)("hide the managers' kinds from %s", async (role) => {
    await renderApp({ role, path: '/settings/notifications' });

    await screen.findByText('Shift reminders');

    expect(screen.queryByText('Low stock')).toBeNull();
  });

  it("list the managers' kinds for staff who manage another venue", async () => {
    await renderApp({
      role: 'staff',
      path: '/settings/notifications',
      arrange: ({ api }) =>
        api.setHandler('listMemberships', ({ member }) => [
          { venue: api.state.venue, member },
          {
            venue: { ...api.state.venue, id: 'venue-other' },
            member: { ...member, id: 'member-other', role: 'manager' as const },
          },
        ]),
    });

    expect(await screen.findByText('Low stock')).toBeOnTheScreen();
  });
});

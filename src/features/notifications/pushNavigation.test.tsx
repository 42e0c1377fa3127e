import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import type { ComponentType } from 'react';

import { BottomSheet } from '@/components/BottomSheet';
import { Screen } from '@/components/Screen';
import { useDiscardGuard } from '@/components/useDiscardGuard';
import { signIn, signOut, useSessionStore } from '@/store/session';
import { LEMONS_ID } from '@dev/fakeApi/items';
import { VENUE_ID } from '@dev/fakeApi/state';
import { getRecord } from '@dev/fakeApi/types';
import { enterText, pressControl } from '@dev/testing/interactions';
import { advanceTime, renderApp } from '@dev/testing/renderApp';

const PUSH_DATA = {
  notificationId: 'notification-wedding',
  venueId: VENUE_ID,
  path: '/noticeboard/post-wedding',
};

const TAB_PUSH_DATA = { ...PUSH_DATA, path: '/stock?filter=low' };
const OTHER_VENUE_ID = 'venue-other';
const SAVE_DURATION_MS = 5000;

type TestApp = Awaited<ReturnType<typeof renderApp>>;

async function emitPush({ device }: TestApp, data: Record<string, unknown>): Promise<void> {
  const [listener] = device.notifications.subscribeToOpen.mock.lastCall ?? [];
  await act(async () => listener?.(data));
  await advanceTime(50);
}

async function tapPush(data: Record<string, unknown>, currentPath = '/sync') {
  const app = await renderApp({ path: currentPath });
  await emitPush(app, data);
  return app;
}

describe('a tapped push', () => {
  it('opens its screen', async () => {
    const { getPathname } = await tapPush(PUSH_DATA);

    expect(getPathname()).toBe('/noticeboard/post-wedding');
  });

  it.each(['/sync', '/more'])('opens a tab from %s', async (currentPath) => {
    const { getPathname } = await tapPush(TAB_PUSH_DATA, currentPath);

    expect(getPathname()).toBe('/stock');
  });

  it('opens a tab with its parameters from a cold start', async () => {
    await renderApp({
      arrange: ({ device }) =>
        device.notifications.subscribeToOpen.mockImplementationOnce((listener) => {
          listener({ ...PUSH_DATA, path: '/roster?view=day&date=2027-01-20' });
          return () => undefined;
        }),
    });

    expect(await screen.findByRole('heading', { name: 'Wed 20 Jan' })).toBeOnTheScreen();
  });

  it('opens the count of an area whose name is percent-encoded', async () => {
    const app = await renderApp({
      path: '/sync',
      arrange({ api }) {
        getRecord(api.state.items, LEMONS_ID).area = 'Fruit & veg';
      },
    });

    await emitPush(app, { ...PUSH_DATA, path: '/stock-counts/new?area=Fruit%20%26%20veg' });

    expect(screen.getByLabelText('Lemons')).toBeOnTheScreen();
  });

  it('opens once when an earlier push was opened above the venue picker', async () => {
    const app = await renderApp({ path: '/more' });
    await pressControl(/Switch venue/);
    await emitPush(app, { ...PUSH_DATA, path: '/sync' });

    await emitPush(app, PUSH_DATA);
    await pressControl('Back');

    expect(app.getPathname()).toBe('/sync');
  });

  it('is marked as read', async () => {
    const { api } = await tapPush(PUSH_DATA);

    expect(api.getRequests('markNotificationRead')).toHaveLength(1);
  });

  it('says so when its venue is no longer available', async () => {
    await tapPush({ ...PUSH_DATA, venueId: 'venue-closed' });

    expect(await screen.findByText(/no longer have access/)).toBeOnTheScreen();
  });

  it('is ignored when its path leaves the app', async () => {
    const { api } = await tapPush({ ...PUSH_DATA, path: '//example.com' });

    expect(api.getRequests('markNotificationRead')).toEqual([]);
  });
});

describe('a push tapped with unsaved input', () => {
  const closeSheet = jest.fn();

  function DirtySheet() {
    return <BottomSheet title="Time off" isDirty onClose={closeSheet} />;
  }

  function DirtyForm() {
    return <Screen title="New post">{useDiscardGuard(true).discardDialog}</Screen>;
  }

  function renderWithTwoVenues(component: ComponentType) {
    return renderApp({
      component,
      arrange: ({ api }) =>
        api.setHandler('listMemberships', ({ member }) => [
          { venue: api.state.venue, member },
          {
            venue: { ...api.state.venue, id: OTHER_VENUE_ID },
            member: { ...member, id: 'member-other', venueId: OTHER_VENUE_ID },
          },
        ]),
    });
  }

  beforeEach(() => closeSheet.mockClear());

  it('leaves a sheet open when the user keeps editing', async () => {
    await emitPush(await renderApp({ component: DirtySheet }), TAB_PUSH_DATA);

    await pressControl('Keep editing');

    expect(screen.getByText('Time off')).toBeOnTheScreen();
  });

  it('closes a sheet when the user discards it', async () => {
    await emitPush(await renderApp({ component: DirtySheet }), TAB_PUSH_DATA);

    await pressControl('Discard');

    expect(closeSheet).toHaveBeenCalledTimes(1);
  });

  it('opens its tab after one confirmation for a covered form', async () => {
    const app = await renderApp({ component: DirtyForm });
    await act(async () => router.push('/sync'));
    await emitPush(app, TAB_PUSH_DATA);

    await pressControl('Discard');

    expect(app.getPathname()).toBe('/stock');
  });

  it.each([
    ['Keep editing', VENUE_ID, '/test-screen'],
    ['Discard', OTHER_VENUE_ID, PUSH_DATA.path],
  ])('from another venue, after %s, leaves %s active', async (answer, venueId, pathname) => {
    const app = await renderWithTwoVenues(DirtyForm);
    await emitPush(app, { ...PUSH_DATA, venueId: OTHER_VENUE_ID });

    await pressControl(answer);
    await advanceTime(50);

    expect([useSessionStore.getState().activeVenueId, app.getPathname()]).toEqual([
      venueId,
      pathname,
    ]);
  });

  /** Submits a new post whose request takes `SAVE_DURATION_MS`. */
  async function startSlowSave() {
    const app = await renderApp({ path: '/noticeboard' });
    app.api.injectFault('createPost', { kind: 'delay', durationMs: SAVE_DURATION_MS });
    await pressControl('New post');
    await enterText('Title', 'Fire drill');
    await pressControl('Post announcement');
    return app;
  }

  it('opens its tab when the form is saved before the user answers', async () => {
    const app = await startSlowSave();
    await emitPush(app, TAB_PUSH_DATA);

    await advanceTime(SAVE_DURATION_MS);

    expect(app.getPathname()).toBe('/stock');
  });

  it('opens its tab when a covered form is saved before the user answers', async () => {
    const app = await startSlowSave();
    await emitPush(app, PUSH_DATA);
    await emitPush(app, TAB_PUSH_DATA);

    await advanceTime(SAVE_DURATION_MS);

    expect(app.getPathname()).toBe('/stock');
  });

  it('is dropped when the session ends before the user answers', async () => {
    const app = await renderApp({ component: DirtyForm });
    const { token, user, memberships } = useSessionStore.getState();
    await emitPush(app, TAB_PUSH_DATA);

    await act(async () => signOut());
    await act(async () => token && user && signIn({ token, user }, memberships));
    await advanceTime(50);

    expect(app.getPathname()).toBe('/');
  });

  it('opens a stack screen without asking', async () => {
    const app = await renderApp({ component: DirtyForm });

    await emitPush(app, PUSH_DATA);

    expect(app.getPathname()).toBe(PUSH_DATA.path);
  });
});

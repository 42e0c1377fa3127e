import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { FRONT_OF_HOUSE_ID, getMemberByRole, KITCHEN_ID } from '@dev/fakeApi/state';
import { getRecord } from '@dev/fakeApi/types';
import { doublePressButton, enterText, pressControl } from '@dev/testing/interactions';
import { advanceTime, renderApp } from '@dev/testing/renderApp';

describe('the noticeboard', () => {
  it('lists a new fault report', async () => {
    await renderApp({ role: 'staff', path: '/noticeboard' });

    await pressControl('New post');
    await enterText("What's wrong?", 'Lift is stuck');
    await pressControl('Report fault');

    expect(await screen.findByText('Lift is stuck')).toBeOnTheScreen();
  });
});

describe('the new post form', () => {
  it('offers staff no announcement', async () => {
    await renderApp({ role: 'staff', path: '/noticeboard/new?kind=announcement' });

    expect(await screen.findByText('Report a fault')).toBeOnTheScreen();
    expect(screen.queryByRole('radio', { name: 'Announcement' })).toBeNull();
  });

  it.each(['staff', 'manager'] as const)('lists Fault before Handover for %s', async (role) => {
    await renderApp({ role, path: '/noticeboard/new' });

    const chips = await screen.findAllByRole('radio', { name: /^(Fault|Handover)$/ });

    expect(chips[0]).toHaveTextContent('Fault');
  });

  it('requires a title', async () => {
    await renderApp({ path: '/noticeboard/new' });

    await pressControl('Post announcement');

    expect(await screen.findByText('Add a short title')).toBeOnTheScreen();
  });

  it("addresses a handover note to the author's department", async () => {
    const { api } = await renderApp({ role: 'staff', path: '/noticeboard/new?kind=handover' });

    await enterText('What should the next shift know?', 'Out of lemons');
    await pressControl('Leave note');

    expect(api.getRequests('createPost')).toMatchObject([
      { body: { kind: 'handover', departmentId: KITCHEN_ID, body: 'Out of lemons' } },
    ]);
  });

  it('does not address a handover note to an archived department', async () => {
    const { api } = await renderApp({
      role: 'staff',
      path: '/noticeboard/new?kind=handover',
      arrange({ api }) {
        getRecord(api.state.departments, KITCHEN_ID).archived = true;
        getMemberByRole(api.state, 'staff').departmentIds = [KITCHEN_ID, FRONT_OF_HOUSE_ID];
        api.injectFault('listDepartments', { kind: 'delay', durationMs: 1000 });
      },
    });
    await advanceTime(1000);

    await enterText('What should the next shift know?', 'Out of lemons');
    await pressControl('Leave note');

    expect(api.getRequests('createPost')[0]?.body.departmentId).toBe(FRONT_OF_HOUSE_ID);
  });

  it('sends one post for a double tap', async () => {
    const { api } = await renderApp({ path: '/noticeboard/new' });
    await enterText('Title', 'Fire drill');

    await doublePressButton('Post announcement');

    expect(api.getRequests('createPost')).toHaveLength(1);
  });

  it('closes no other screen when a slow save ends after the form was left', async () => {
    const { api, getPathname } = await renderApp({ path: '/noticeboard' });
    api.injectFault('createPost', { kind: 'delay', durationMs: 5000 });
    await pressControl('New post');
    await enterText('Title', 'Fire drill');
    await pressControl('Post announcement');
    await pressControl('Back');
    await pressControl(/^Discard/);

    await advanceTime(5000);

    expect(getPathname()).toBe('/noticeboard');
  });

  it('closes on return when its save ended while it was covered', async () => {
    const { api, getPathname } = await renderApp({ path: '/noticeboard' });
    api.injectFault('createPost', { kind: 'delay', durationMs: 5000 });
    await pressControl('New post');
    await enterText('Title', 'Fire drill');
    await pressControl('Post announcement');
    act(() => router.push('/sync'));
    await advanceTime(5000);

    await pressControl('Back');

    expect(getPathname()).toBe('/noticeboard');
  });

  it('keeps the text when saving fails', async () => {
    const { api } = await renderApp({ path: '/noticeboard/new' });
    api.injectFault('createPost', { kind: 'fail' });

    await enterText('Title', 'Fire drill');
    await pressControl('Post announcement');

    expect(screen.getByDisplayValue('Fire drill')).toBeOnTheScreen();
  });
});

describe('a retry after a lost reply', () => {
  it("repeats a post's id", async () => {
    const { api } = await renderApp({ path: '/noticeboard/new?kind=fault' });
    api.injectFault('createPost', { kind: 'loseReply' });
    await enterText("What's wrong?", 'Leak');
    await pressControl('Report fault');

    await pressControl('Report fault');

    const [firstId, retryId] = api.getRequests('createPost').map(({ body }) => body.id);
    expect([firstId, retryId]).toEqual([expect.any(String), firstId]);
  });
});

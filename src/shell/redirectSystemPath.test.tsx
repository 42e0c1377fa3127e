import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Linking, Platform } from 'react-native';

import { Screen } from '@/components/Screen';
import { useDiscardGuard } from '@/components/useDiscardGuard';
import { signOut } from '@/store/session';
import { enterText, pressControl } from '@dev/testing/interactions';
import { advanceTime, renderApp } from '@dev/testing/renderApp';

const MAGIC_LINK = 'shiftbell://magic?token=abc';

/** Delivers `url` as the system does to a running app. */
async function emitLink(url: string): Promise<void> {
  const [, listener] = jest.mocked(Linking.addEventListener).mock.lastCall ?? [];
  await act(async () => void listener?.({ url }));
  await advanceTime(50);
}

async function openLinkOverForm(url: string, { isDirty = true } = {}) {
  function Form() {
    return <Screen title="New post">{useDiscardGuard(isDirty).discardDialog}</Screen>;
  }
  const app = await renderApp({ component: Form });
  await emitLink(url);
  return app;
}

it('opens a link at once when no input is unsaved', async () => {
  const { getPathname } = await openLinkOverForm(MAGIC_LINK, { isDirty: false });

  expect(getPathname()).toBe('/magic');
});

it('ignores a link when the user keeps editing', async () => {
  const { getPathname } = await openLinkOverForm(MAGIC_LINK);

  await pressControl('Keep editing');

  expect(getPathname()).toBe('/test-screen');
});

it('opens a link to a tab after one confirmation', async () => {
  const { getPathname } = await openLinkOverForm('shiftbell://more');

  await pressControl('Discard');

  expect(getPathname()).toBe('/more');
});

it('opens a link when the form is saved before the user answers', async () => {
  const { api, getPathname } = await renderApp({ path: '/noticeboard/new' });
  api.injectFault('createPost', { kind: 'delay', durationMs: 5000 });
  await enterText('Title', 'Fire drill');
  await pressControl('Post announcement');
  await emitLink('shiftbell://more');

  await advanceTime(5000);

  expect(getPathname()).toBe('/more');
});

it('closes the question when the end of the session removes the form', async () => {
  await openLinkOverForm(MAGIC_LINK);

  await act(async () => signOut());

  expect(screen.queryByText('Discard your changes?')).toBeNull();
});

it('guards the form again when the user returns to it from the link', async () => {
  await openLinkOverForm(MAGIC_LINK);
  await pressControl('Discard');
  await act(async () => router.back());

  await pressControl('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

describe('a restart with a sign-in link', () => {
  const LAUNCH_PATH = '/magic?token=abc';

  it('ignores the link that already signed the user in, on Android', async () => {
    const { getPathname, restartApp } = await renderApp({ role: null, path: LAUNCH_PATH });

    await restartApp(LAUNCH_PATH);

    expect(getPathname()).toBe(Platform.OS === 'android' ? '/' : '/magic');
  });

  it('opens a different link', async () => {
    const { getPathname, restartApp } = await renderApp({ role: null, path: LAUNCH_PATH });

    await restartApp('/magic?token=def');

    expect(getPathname()).toBe('/magic');
  });

  it('redeems the same link again after a server failure', async () => {
    const { api, restartApp } = await renderApp({
      role: null,
      path: LAUNCH_PATH,
      arrange: ({ api }) => api.injectFault('redeemMagicLink', { kind: 'fail' }),
    });

    await restartApp(LAUNCH_PATH);

    expect(api.getRequests('redeemMagicLink')).toHaveLength(2);
  });
});

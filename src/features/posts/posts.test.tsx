import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { buildPost } from '@dev/fakeApi/handlers/posts';
import { enterText, pressControl } from '@dev/testing/interactions';
import { advanceTime, renderApp } from '@dev/testing/renderApp';

import { HandoverNotes } from './HandoverNotes';

const POST_PATH = '/noticeboard/post-wedding';

describe('the noticeboard', () => {
  it('filters posts by kind', async () => {
    await renderApp({ path: '/noticeboard' });

    await pressControl('Faults', 'radio');

    expect(await screen.findByText('Dishwasher is leaking')).toBeOnTheScreen();
    expect(screen.queryByText('Wedding on Saturday')).toBeNull();
  });

  it('shows a pinned post that is older than the loaded pages', async () => {
    const post = buildPost({ id: 'post-old', title: 'Parking', isPinned: true });
    await renderApp({
      path: '/noticeboard',
      arrange: ({ api }) => api.setHandler('listFeaturedPosts', () => [post]),
    });

    expect(await screen.findByText('Parking')).toBeOnTheScreen();
  });
});

describe('a post', () => {
  it('is marked as read when opened', async () => {
    const { api } = await renderApp({ role: 'staff', path: POST_PATH });
    await advanceTime(50);

    expect(api.getRequests('markPostRead')).toHaveLength(1);
  });

  it.each([
    { list: 'feed', title: 'Allergen sheet', isPinned: false },
    { list: 'featured list', title: 'Parking', isPinned: true },
  ])('opens offline from the cached $list', async ({ title, isPinned }) => {
    const post = buildPost({ id: 'post-cached', title, isPinned });
    const { setOnline } = await renderApp({
      role: 'staff',
      path: '/noticeboard',
      arrange({ api }) {
        api.setHandler('listPosts', () => ({ items: isPinned ? [] : [post], nextCursor: null }));
        api.setHandler('listFeaturedPosts', () => (isPinned ? [post] : []));
      },
    });
    await screen.findByText(title);
    await setOnline(false);

    await pressControl(new RegExp(title));

    expect(await screen.findByRole('heading', { name: title })).toBeOnTheScreen();
  });

  it('shows a new comment', async () => {
    await renderApp({ role: 'staff', path: POST_PATH });

    await enterText('Write a comment', 'What time?');
    await pressControl('Send comment');

    expect(await screen.findByText('What time?')).toBeOnTheScreen();
  });

  it('keeps a second comment that is typed while the first is being sent', async () => {
    const { api } = await renderApp({ role: 'staff', path: POST_PATH });
    api.injectFault('createPostComment', { kind: 'delay', durationMs: 5000 });
    await enterText('Write a comment', 'What time?');
    await pressControl('Send comment');

    await enterText('Write a comment', 'What time? And where?');
    await advanceTime(5000);

    expect(screen.getByLabelText('Write a comment')).toHaveDisplayValue('And where?');
  });

  it('shows a manager how many have read it', async () => {
    await renderApp({ path: POST_PATH });

    expect(await screen.findByText('Read by 2 of 4')).toBeOnTheScreen();
  });

  it("offers staff no way to delete another's post", async () => {
    await renderApp({ role: 'staff', path: POST_PATH });

    await screen.findByText('Wedding on Saturday');

    expect(screen.queryByRole('button', { name: 'Delete post' })).toBeNull();
  });

  it('leaves the board once its deletion is confirmed', async () => {
    await renderApp({ path: '/noticeboard' });
    await pressControl(/Wedding on Saturday/);

    await pressControl('Delete post');
    await pressControl('Delete');

    expect(await screen.findByText('Dishwasher is leaking')).toBeOnTheScreen();
    expect(screen.queryByText('Wedding on Saturday')).toBeNull();
  });

  it("does not close the next screen when its deletion's reply is slow", async () => {
    const { api, getPathname } = await renderApp({ path: '/noticeboard' });
    api.injectFault('deletePost', { kind: 'delayReply', durationMs: 5000 });
    await pressControl(/Wedding on Saturday/);
    await pressControl('Delete post');
    await pressControl('Delete');
    act(() => router.back());

    await advanceTime(5100);

    expect(getPathname()).toBe('/noticeboard');
  });

  it('names who fixed a fault', async () => {
    await renderApp({ role: 'staff', path: '/noticeboard/post-leak' });

    await pressControl('Mark as fixed');

    expect(await screen.findByText(/Fixed by Amara Okafor/)).toBeOnTheScreen();
  });

  it('says so when it was deleted', async () => {
    await renderApp({ path: '/noticeboard/post-deleted' });

    expect(await screen.findByText("This post isn't here")).toBeOnTheScreen();
  });
});

describe('a deleted post above an edited form', () => {
  async function pressOpenNoticeboard() {
    const app = await renderApp({ path: '/noticeboard' });
    await pressControl('New post');
    await enterText('Title', 'Fire drill');
    act(() => router.push('/noticeboard/post-deleted'));
    await pressControl('Open the noticeboard');
    return app;
  }

  it('opens the noticeboard when the user discards the input', async () => {
    const { getPathname } = await pressOpenNoticeboard();

    await pressControl('Discard');

    expect(getPathname()).toBe('/noticeboard');
  });

  it('keeps the input when the user keeps editing', async () => {
    await pressOpenNoticeboard();

    await pressControl('Keep editing');
    await pressControl('Back');

    expect(screen.getByDisplayValue('Fire drill')).toBeOnTheScreen();
  });
});

describe('a handover note', () => {
  it('is titled with its department', async () => {
    const note = buildPost({ kind: 'handover', title: '', departmentName: 'Kitchen' });
    await renderApp({
      component: HandoverNotes,
      arrange: ({ api }) => api.setHandler('listHandoverNotes', () => [note]),
    });

    expect(await screen.findByText('Kitchen handover')).toBeOnTheScreen();
  });
});

describe('a retry after a lost reply', () => {
  it("repeats a comment's id", async () => {
    const { api } = await renderApp({ path: POST_PATH });
    api.injectFault('createPostComment', { kind: 'loseReply' });
    await enterText('Write a comment', 'On it');
    await pressControl('Send comment');

    await pressControl('Send comment');

    const [firstId, retryId] = api.getRequests('createPostComment').map(({ body }) => body.id);
    expect([firstId, retryId]).toEqual([expect.any(String), firstId]);
  });
});

describe('a second comment with the same text', () => {
  async function sendComment() {
    await enterText('Write a comment', 'Done');
    await pressControl('Send comment');
  }

  it('has a new id after the first was sent', async () => {
    const { api } = await renderApp({ path: POST_PATH });
    await sendComment();

    await sendComment();

    const ids = api.getRequests('createPostComment').map(({ body }) => body.id);
    expect(new Set(ids).size).toBe(2);
  });

  it('has a new id after the first lost its reply and the field was cleared', async () => {
    const { api } = await renderApp({ path: POST_PATH });
    api.injectFault('createPostComment', { kind: 'loseReply' });
    await sendComment();
    await enterText('Write a comment', '');

    await sendComment();

    const ids = api.getRequests('createPostComment').map(({ body }) => body.id);
    expect(new Set(ids).size).toBe(2);
  });
});

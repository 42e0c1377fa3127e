import { onlineManager } from '@tanstack/react-query';

import { startRetryLoop } from './startRetryLoop';

const sendPending = jest.fn<Promise<boolean>, []>();
let loop: ReturnType<typeof startRetryLoop>;

beforeEach(() => {
  jest.useFakeTimers();
  onlineManager.setOnline(true);
  sendPending.mockReset().mockResolvedValue(true);
  loop = startRetryLoop(sendPending);
});

afterEach(() => loop.stopLoop());

it('repeats a failed attempt until one succeeds', async () => {
  sendPending.mockResolvedValueOnce(false).mockResolvedValueOnce(false);

  loop.flushPending();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(sendPending).toHaveBeenCalledTimes(3);
});

it('makes no attempt while offline', async () => {
  onlineManager.setOnline(false);

  loop.flushPending();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(sendPending).not.toHaveBeenCalled();
});

it('does not retry after it is stopped', async () => {
  sendPending.mockResolvedValue(false);
  loop.flushPending();
  await jest.advanceTimersByTimeAsync(0);

  loop.stopLoop();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(sendPending).toHaveBeenCalledTimes(1);
});

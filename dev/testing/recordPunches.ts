import type { PunchRead } from '@/api/generated';

import type { FakeApi } from '../fakeApi/FakeApi';
import { addPunch } from '../fakeApi/handlers/time_clock';

/** Makes `api` accept any sequence of punches, once per id, and returns the stored list. */
export function recordPunches(api: FakeApi): PunchRead[] {
  const { state } = api;
  api.setHandler(
    'createPunch',
    ({ body: { id, type, deviceAt }, member }) =>
      state.punches.find((punch) => punch.id === id) ??
      addPunch(state, { id, type, effectiveAt: deviceAt, memberId: member.id }),
  );
  return state.punches;
}

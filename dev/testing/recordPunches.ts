import type { PunchRead } from '@/api/generated';

import type { FakeApi } from '../fakeApi/FakeApi';

/** Makes `api` accept any punch, once per id, and returns the list that it stores them in. */
export function recordPunches(api: FakeApi): PunchRead[] {
  const punches: PunchRead[] = [];
  api.setHandler('createPunch', ({ body: { id, type, deviceAt }, member }) => {
    const existingPunch = punches.find((punch) => punch.id === id);
    if (existingPunch) return existingPunch;
    const punch = { id, type, deviceAt, memberId: member.id } as PunchRead;
    punches.push(punch);
    return punch;
  });
  return punches;
}

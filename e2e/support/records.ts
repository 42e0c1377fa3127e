import { randomUUID } from 'node:crypto';

import { createPunch, createShift, publishShifts, type PunchType } from '@/api/generated';

import type { TestMember } from './venue';

export async function recordPunch({ client }: TestMember, type: PunchType, deviceAt: string) {
  await createPunch({ client, body: { id: randomUUID(), type, deviceAt } });
}

/** Publishes a shift from 09:00 to 17:00 UTC in the first department of `assignee`. */
export async function addPublishedShift(manager: TestMember, assignee: TestMember, date: string) {
  const { client } = manager;
  const { member } = assignee;
  const times = { start: `${date}T09:00:00Z`, end: `${date}T17:00:00Z` };
  const body = { memberId: member.id, departmentId: member.departmentIds[0] ?? '', ...times };
  const { data: shift } = await createShift({ client, body });
  await publishShifts({ client, body: { startDate: date, endDate: date } });
  return shift;
}

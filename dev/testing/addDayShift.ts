import type { ShiftRead } from '@/api/generated';
import { buildInterval } from '@/features/roster/shiftRules';

import type { FakeApi } from '../fakeApi/FakeApi';
import { addShift } from '../fakeApi/handlers/roster';
import { KITCHEN_ID } from '../fakeApi/state';

/** Adds a kitchen shift from 09:00 to 17:00, by default as a draft for the staff member. */
export function addDayShift(
  { state }: FakeApi,
  date: string,
  fields: Partial<ShiftRead> = {},
): ShiftRead {
  const interval = buildInterval(date, '09:00', '17:00', state.venue.timezone);
  return addShift(state, {
    memberId: 'member-staff',
    departmentId: KITCHEN_ID,
    ...interval,
    ...fields,
  });
}

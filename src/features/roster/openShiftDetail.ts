import { router } from 'expo-router';

import type { ShiftRead } from '@/api/generated';

export function openShiftDetail(shift: ShiftRead): void {
  router.push(`/shifts/${shift.id}`);
}

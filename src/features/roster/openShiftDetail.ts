import { router } from 'expo-router';

export function openShiftDetail(shiftId: string): void {
  router.navigate(`/shifts/${shiftId}`);
}

import { create } from 'zustand';

import type { PunchType } from '@/api/generated';
import { lockKiosk } from '@/store/session';

export interface PunchResult {
  type: PunchType;
  at: string;
  status: 'saved' | 'pendingReview' | 'queued' | 'overridden';
  /** Set when the punch is an early clock-in that a manager's PIN can approve. */
  earlyPunchId?: string;
}

type KioskStep =
  | { name: 'memberList' }
  | { name: 'exit' }
  | { name: 'pinEntry'; memberId: string }
  | { name: 'actions'; memberId: string; pin: string }
  | { name: 'confirmation'; memberId: string; result: PunchResult }
  | { name: 'override'; memberId: string; result: PunchResult; punchId: string };

export const useKioskStep = create<KioskStep>(() => ({ name: 'memberList' }));

/** Only the `actions` step holds a PIN, so every other step locks the kiosk. */
export function setKioskStep(step: KioskStep): void {
  if (step.name !== 'actions') lockKiosk();
  useKioskStep.setState(step, true);
}

export function showMemberList(): void {
  setKioskStep({ name: 'memberList' });
}

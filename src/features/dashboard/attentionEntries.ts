import type {
  ApprovalRequestRead,
  Attention,
  ChecklistReading,
  ChecklistRunSummary,
  LateShift,
  OpenSession,
  PostRead,
} from '@/api/generated';

import type { UnapprovedWeek } from './useUnapprovedWeek';

export type AttentionEntry = { id: string } & (
  | { kind: 'reading'; reading: ChecklistReading }
  | { kind: 'overdueRun'; run: ChecklistRunSummary }
  | { kind: 'lateShift'; shift: LateShift }
  | { kind: 'request'; request: ApprovalRequestRead }
  | { kind: 'missingClockOut'; session: OpenSession }
  | { kind: 'timesheets'; week: UnapprovedWeek }
  | { kind: 'fault'; post: PostRead }
);

/** Returns one list, most urgent first: food safety, then attendance, then pay and repairs. */
export function listAttentionEntries(
  attention: Attention,
  unapprovedWeek: UnapprovedWeek | null,
): AttentionEntry[] {
  return [
    ...attention.outOfRangeReadings.map((reading): AttentionEntry => ({
      id: reading.id,
      kind: 'reading',
      reading,
    })),
    ...attention.overdueRuns.map((run): AttentionEntry => ({
      id: run.id,
      kind: 'overdueRun',
      run,
    })),
    ...attention.lateShifts.map((shift): AttentionEntry => ({
      id: shift.shiftId,
      kind: 'lateShift',
      shift,
    })),
    ...attention.requests.map((request): AttentionEntry => ({
      id: request.id,
      kind: 'request',
      request,
    })),
    ...attention.missingClockOuts.map((session): AttentionEntry => ({
      id: session.id,
      kind: 'missingClockOut',
      session,
    })),
    ...(unapprovedWeek
      ? [{ id: 'timesheets', kind: 'timesheets', week: unapprovedWeek } as const]
      : []),
    ...attention.openFaults.map((post): AttentionEntry => ({ id: post.id, kind: 'fault', post })),
  ];
}

/**
 * Returns the entries for Home: the first of each kind, so that no kind hides another and a decision
 * is two taps away, and then the most urgent of the rest, up to `minCount` in all.
 */
export function selectLeadingEntries(
  entries: AttentionEntry[],
  minCount: number,
): AttentionEntry[] {
  const firstEntries = entries.filter(({ kind }, index) => kind !== entries[index - 1]?.kind);
  const otherEntries = entries.filter((entry) => !firstEntries.includes(entry));
  const leadingEntries = [...firstEntries, ...otherEntries].slice(
    0,
    Math.max(minCount, firstEntries.length),
  );
  return entries.filter((entry) => leadingEntries.includes(entry));
}

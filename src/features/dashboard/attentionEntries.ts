import type {
  ApprovalRequestRead,
  Attention,
  ChecklistReading,
  ChecklistRunSummary,
  LateShift,
  OpenSession,
  PostRead,
} from '@/api/generated';

export type AttentionEntry = { id: string } & (
  | { kind: 'reading'; reading: ChecklistReading }
  | { kind: 'overdueRun'; run: ChecklistRunSummary }
  | { kind: 'lateShift'; shift: LateShift }
  | { kind: 'request'; request: ApprovalRequestRead }
  | { kind: 'missingClockOut'; session: OpenSession }
  | { kind: 'fault'; post: PostRead }
);

/** Returns one list, most urgent first: food safety, then the floor, then pay and repairs. */
export function listAttentionEntries(attention: Attention): AttentionEntry[] {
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
    ...attention.openFaults.map((post): AttentionEntry => ({ id: post.id, kind: 'fault', post })),
  ];
}

/**
 * Returns the entries for Home: the first `count`, and always the first request, so that a
 * decision is never more than two taps away.
 */
export function selectLeadingEntries(entries: AttentionEntry[], count: number): AttentionEntry[] {
  const firstRequest = entries.find(({ kind }) => kind === 'request');
  return entries.filter((entry, index) => index < count || entry === firstRequest);
}

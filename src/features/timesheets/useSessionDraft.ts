import type { UseQueryResult } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import type { MemberTimesheet } from '@/api/generated';
import { useVenueFormat } from '@/store/useVenueFormat';

import { createSessionDraft, type SessionDraft } from './sessionForm';

/** Returns null if the session has been finished since, or a request for its day is undecided. */
function createLinkedDraft(timesheet: MemberTimesheet, sessionId: string, timezone: string) {
  const session = timesheet.workSessions.find(({ id }) => id === sessionId);
  if (!session || session.clockOutAt) return null;
  const hasPendingPunch = timesheet.punches.some(
    ({ workDate, reviewStatus }) => workDate === session.workDate && reviewStatus === 'pending',
  );
  return hasPendingPunch ? null : createSessionDraft(timesheet, session, timezone);
}

/**
 * The work session in the editor. The route's `sessionId` parameter opens an unfinished one once,
 * after any refetch, so that the form never starts from stale punches.
 */
export function useSessionDraft({
  data: timesheet,
  isFetching,
}: Pick<UseQueryResult<MemberTimesheet>, 'data' | 'isFetching'>) {
  const { timezone } = useVenueFormat();
  const { sessionId } = useLocalSearchParams<{ sessionId?: string }>();
  const [linkedSessionId, setLinkedSessionId] = useState(sessionId);
  const [draft, setDraft] = useState<SessionDraft | null>(null);

  if (linkedSessionId && timesheet && !isFetching) {
    setLinkedSessionId(undefined);
    setDraft(draft ?? createLinkedDraft(timesheet, linkedSessionId, timezone));
  }
  return { draft, setDraft };
}

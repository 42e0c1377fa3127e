import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { KioskMember, PunchCreate } from '@/api/generated';
import { getKioskStatusOptions } from '@/api/generated/@tanstack/react-query.gen';
import {
  CLOCK_OUT_TIMEOUT_MS,
  getRefusalCode,
  STATE_AFTER,
} from '@/features/time_clock/clockState';
import { useNow } from '@/lib/useNow';
import { usePendingWrites } from '@/offline/usePendingWrites';
import { updateKiosk } from '@/store/session';

function applyTimeout(member: KioskMember, nowMs: number): KioskMember {
  const hasTimedOut =
    member.clockInAt && nowMs - Date.parse(member.clockInAt) >= CLOCK_OUT_TIMEOUT_MS;
  return hasTimedOut ? { ...member, state: 'off', clockInAt: null } : member;
}

/** Skips a punch that the server would refuse, which includes one that its data already holds. */
function applyPunch(previous: KioskMember, { type, deviceAt }: PunchCreate): KioskMember {
  const member = applyTimeout(previous, Date.parse(deviceAt));
  if (getRefusalCode(member.state, type)) return member;
  return {
    ...member,
    state: STATE_AFTER[type],
    clockInAt: type === 'in' ? deviceAt : member.clockInAt,
  };
}

/** The venue's members with the kiosk's queued punches applied. Pass the result to `QueryView`. */
export function useKioskMembers(kioskId: string) {
  const { data, dataUpdatedAt, error, fetchStatus, refetch } = useQuery(getKioskStatusOptions());
  const entries = usePendingWrites('createPunch', dataUpdatedAt);
  const nowMs = useNow().getTime();
  const venue = data?.venue;

  useEffect(() => {
    if (venue) updateKiosk({ id: kioskId, venue });
  }, [kioskId, venue]);

  const members = data?.members.map((member) => {
    const punches = entries
      .filter(({ author }) => author.memberId === member.id)
      .map(({ body }) => body);
    return applyTimeout(punches.reduce(applyPunch, member), nowMs);
  });
  return { data: members, error, fetchStatus, refetch };
}

import type { KioskMember, KioskRead, MemberRead } from '@/api/generated';
import { getClockState, splitIntoSessions } from '@/features/time_clock/clockState';
import { isRoleAtLeast } from '@/store/activeVenue';

import { createSession, FAKE_PASSWORD, type FakeState, getEmail } from '../state';
import { getRecord, type Handlers, Refusal } from '../types';
import { listClockPunches } from './time_clock';

function requireManager({ role }: MemberRead): void {
  if (!isRoleAtLeast(role, 'manager')) {
    throw new Refusal('MANAGER_REQUIRED', 'Only a manager of this venue can do that.', 403);
  }
}

export function createKioskHandlers(state: FakeState): Handlers<'kiosk'> {
  let kiosks: KioskRead[] = [
    { id: 'kiosk-bar', name: 'Bar tablet', createdAt: '2027-01-04T08:00:00Z' },
  ];

  function describeMember({
    id,
    displayName,
    departmentIds,
    hasPin,
    role,
  }: MemberRead): KioskMember {
    const session = splitIntoSessions(listClockPunches(state, id)).at(-1);
    return {
      id,
      displayName,
      departmentColor:
        state.departments.find((department) => department.id === departmentIds[0])?.color ?? null,
      hasPin,
      isManager: isRoleAtLeast(role, 'manager'),
      state: getClockState(session, Date.now()),
      clockInAt: session?.clockIn.effectiveAt ?? null,
    };
  }

  return {
    listKiosks: () => kiosks,
    enrolKiosk({ body }) {
      const kiosk = {
        id: `kiosk-${kiosks.length}`,
        name: body.name,
        createdAt: new Date().toISOString(),
      };
      kiosks.push(kiosk);
      return { token: `token-${kiosk.id}`, kiosk };
    },
    revokeKiosk({ path }) {
      kiosks = kiosks.filter(({ id }) => id !== path.kiosk_id);
    },
    getKioskStatus: () => ({
      venue: state.venue,
      members: state.members.filter(({ active }) => active).map(describeMember),
    }),
    verifyKioskPin: ({ member }) => member,
    overrideEarlyClockIn({ body, member }) {
      requireManager(member);
      getRecord(state.punches, body.punchId).reviewStatus = 'approved';
    },
    exitKiosk({ body }) {
      const member = state.members.find((candidate) => getEmail(candidate) === body.email);
      if (!member || body.password !== FAKE_PASSWORD) {
        throw new Refusal('WRONG_PASSWORD', "That email and password don't match.", 403);
      }
      requireManager(member);
      return { ...createSession(member), membership: { venue: state.venue, member } };
    },
  };
}

import { useShallow } from 'zustand/react/shallow';

import type { MembershipRead, Role } from '@/api/generated';

import { getMembership, type SessionState, useSessionStore } from './session';

export interface ActiveVenue extends MembershipRead {
  /** The role in force. Check this, never `member.role`: a kiosk PIN grants staff rights only. */
  role: Role;
  isKiosk: boolean;
}

const ROLES_IN_ASCENDING_ORDER: Role[] = ['staff', 'supervisor', 'manager', 'owner'];

export function isRoleAtLeast(role: Role, minimumRole: Role): boolean {
  return ROLES_IN_ASCENDING_ORDER.indexOf(role) >= ROLES_IN_ASCENDING_ORDER.indexOf(minimumRole);
}

export function getActiveVenue(state: SessionState): ActiveVenue | null {
  const { kiosk, kioskUnlock } = state;
  if (kiosk && kioskUnlock) {
    return { venue: kiosk.venue, member: kioskUnlock.member, role: 'staff', isKiosk: true };
  }
  const membership = getMembership(state);
  return membership ? { ...membership, role: membership.member.role, isKiosk: false } : null;
}

/** For screens under app/(main), which render only while a venue is active. */
export function useActiveVenue(): ActiveVenue {
  const activeVenue = useSessionStore(useShallow(getActiveVenue));
  if (!activeVenue) throw new Error('useActiveVenue requires an active venue.');
  return activeVenue;
}

export function useHasRole(minimumRole: Role): boolean {
  return isRoleAtLeast(useActiveVenue().role, minimumRole);
}

import { create } from 'zustand';

import type { MemberRead, MembershipRead, UserRead, VenueRead } from '@/api/generated';

export interface KioskIdentity {
  id: string;
  venue: VenueRead;
}

export interface SessionState {
  /** A user's session token, or the kiosk token when `kiosk` is set. */
  token: string | null;
  user: UserRead | null;
  memberships: MembershipRead[];
  activeVenueId: string | null;
  kiosk: KioskIdentity | null;
  /** The member whose PIN has unlocked the kiosk. Never persisted. */
  kioskUnlock: { member: MemberRead; pin: string } | null;
}

export type SessionStage = 'signedOut' | 'passwordRequired' | 'venueRequired' | 'ready' | 'kiosk';

export const SIGNED_OUT_STATE: SessionState = {
  token: null,
  user: null,
  memberships: [],
  activeVenueId: null,
  kiosk: null,
  kioskUnlock: null,
};

export const useSessionStore = create<SessionState>(() => SIGNED_OUT_STATE);

export function getMembership(state: SessionState): MembershipRead | undefined {
  return state.memberships.find(({ venue }) => venue.id === state.activeVenueId);
}

export function getSessionStage(state: SessionState): SessionStage {
  if (state.kiosk) return 'kiosk';
  if (!state.user) return 'signedOut';
  if (state.user.mustSetPassword) return 'passwordRequired';
  return getMembership(state) ? 'ready' : 'venueRequired';
}

/** Opens the venue at once when `memberships` holds exactly one. */
export function signIn(
  { token, user }: { token: string; user: UserRead },
  memberships: MembershipRead[] = [],
): void {
  const activeVenueId = memberships.length === 1 ? memberships[0]?.venue.id : null;
  useSessionStore.setState({ ...SIGNED_OUT_STATE, token, user, memberships, activeVenueId });
}

/** Forgets the session on this device. Queued writes stay, and replay at their owner's next sign-in. */
export function signOut(): void {
  useSessionStore.setState(SIGNED_OUT_STATE);
}

export function updateUser(user: UserRead): void {
  useSessionStore.setState({ user });
}

export function setMemberships(memberships: MembershipRead[]): void {
  useSessionStore.setState({ memberships });
}

/** Adds or updates `membership` and makes its venue the active one. */
export function selectVenue(membership: MembershipRead): void {
  const activeVenueId = membership.venue.id;
  useSessionStore.setState(({ memberships }) => ({
    activeVenueId,
    memberships: memberships.some(({ venue }) => venue.id === activeVenueId)
      ? memberships.map((known) => (known.venue.id === activeVenueId ? membership : known))
      : [...memberships, membership],
  }));
}

export function forgetVenue(venueId: string): void {
  useSessionStore.setState(({ memberships }) => ({
    activeVenueId: null,
    memberships: memberships.filter(({ venue }) => venue.id !== venueId),
  }));
}

export function enterKioskMode(token: string, kiosk: KioskIdentity): void {
  useSessionStore.setState({ ...SIGNED_OUT_STATE, token, kiosk });
}

export function updateKiosk(kiosk: KioskIdentity): void {
  useSessionStore.setState((state) => (state.kiosk?.id === kiosk.id ? { kiosk } : state));
}

export function unlockKiosk(member: MemberRead, pin: string): void {
  useSessionStore.setState({ kioskUnlock: { member, pin } });
}

export function lockKiosk(): void {
  useSessionStore.setState({ kioskUnlock: null });
}

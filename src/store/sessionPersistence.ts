import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

import type { MembershipRead, UserRead } from '@/api/generated';
import type { SecureStorage, Unsubscribe } from '@/device/DeviceServices';
import { parseJson } from '@/lib/parseJson';

import {
  type KioskIdentity,
  type SessionState,
  SIGNED_OUT_STATE,
  useSessionStore,
} from './session';

const TOKEN_KEY = 'token';
const PROFILE_KEY = 'session.v1';

const recordSchema = z.object({ id: z.string() });

/** Checks the fields that navigation depends on; the server refreshes the rest. */
function matchShape<T>(shape: z.ZodType) {
  return z.custom<T>((value) => shape.safeParse(value).success);
}

const profileSchema = z.object({
  user: matchShape<UserRead>(recordSchema).nullable(),
  memberships: z.array(
    matchShape<MembershipRead>(z.object({ venue: recordSchema, member: recordSchema })),
  ),
  activeVenueId: z.string().nullable(),
  kiosk: matchShape<KioskIdentity>(recordSchema.extend({ venue: recordSchema })).nullable(),
});

export async function saveSession(
  secureStorage: SecureStorage,
  state: SessionState,
): Promise<void> {
  const { token, user, memberships, activeVenueId, kiosk } = state;
  if (token === null) {
    await Promise.all([secureStorage.deleteItem(TOKEN_KEY), AsyncStorage.removeItem(PROFILE_KEY)]);
    return;
  }
  await Promise.all([
    secureStorage.setItem(TOKEN_KEY, token),
    AsyncStorage.setItem(PROFILE_KEY, JSON.stringify({ user, memberships, activeVenueId, kiosk })),
  ]);
}

export async function restoreSession(secureStorage: SecureStorage): Promise<void> {
  const [token, profileText] = await Promise.all([
    // The Android keystore rejects once its key is invalidated; the user then signs in again.
    secureStorage.getItem(TOKEN_KEY).catch(() => null),
    AsyncStorage.getItem(PROFILE_KEY),
  ]);
  const profile = parseJson(profileText, profileSchema);
  const isComplete = token !== null && profile !== null;
  useSessionStore.setState({ ...SIGNED_OUT_STATE, ...(isComplete && { ...profile, token }) });
  // The iOS keychain outlives a reinstall, which leaves a token without a profile.
  if (token && !profile) await secureStorage.deleteItem(TOKEN_KEY);
}

export function startSessionPersistence(secureStorage: SecureStorage): Unsubscribe {
  let lastSave = Promise.resolve();
  return useSessionStore.subscribe((state) => {
    lastSave = lastSave
      .then(() => saveSession(secureStorage, state))
      .catch((error: unknown) => console.warn('Failed to persist the session.', error));
  });
}

import AsyncStorage from '@react-native-async-storage/async-storage';
import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import type { NativeIntent } from 'expo-router';
import { Platform } from 'react-native';

import { confirmDiscard } from '@/components/unsavedInput';
import { useSessionStore } from '@/store/session';

const LAUNCH_LINK_DIGEST_KEY = 'launchLinkDigest';

/**
 * Android repeats the launch intent, with its sign-in link, when the app is restarted from Recents.
 * Resolves to Home's path if `link` launched the app before and a user is signed in.
 */
async function resolveLaunchLink(link: string): Promise<string> {
  // The link contains a token, so only its digest is stored.
  const digest = await digestStringAsync(CryptoDigestAlgorithm.SHA256, link);
  const isRepeated = (await AsyncStorage.getItem(LAUNCH_LINK_DIGEST_KEY)) === digest;
  await AsyncStorage.setItem(LAUNCH_LINK_DIGEST_KEY, digest);
  return isRepeated && useSessionStore.getState().user ? '/' : link;
}

/** expo-router calls this for each incoming link, and ignores the link if the result is null. */
export const redirectSystemPath: NativeIntent['redirectSystemPath'] = ({ path, initial }) => {
  if (!initial) return confirmDiscard().then((isConfirmed) => (isConfirmed ? path : null));
  if (Platform.OS !== 'android' || !path.includes('/magic?')) return path;
  // A storage failure must not block the launch.
  return resolveLaunchLink(path).catch(() => path);
};

import type { NativeIntent } from 'expo-router';

import { confirmDiscard } from '@/components/unsavedInput';

/** expo-router calls this for each incoming link, and ignores the link if the result is null. */
export const redirectSystemPath: NativeIntent['redirectSystemPath'] = ({ path, initial }) =>
  initial ? path : confirmDiscard().then((isConfirmed) => (isConfirmed ? path : null));

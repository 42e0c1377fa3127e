import { Redirect, useLocalSearchParams } from 'expo-router';

import { CodeEntry } from './CodeEntry';
import { LinkRedemption } from './LinkRedemption';
import { useMailRequestStore } from './magicLink';

export function MagicLinkScreen() {
  const { token, reset } = useLocalSearchParams<{ token?: string; reset?: string }>();
  const request = useMailRequestStore((state) => state.request);

  if (token) return <LinkRedemption key={token} token={token} isPasswordReset={reset === 'true'} />;
  return request ? <CodeEntry request={request} /> : <Redirect href="/sign-in" />;
}

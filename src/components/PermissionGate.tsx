import type { PropsWithChildren } from 'react';

import { NoPermissionView } from './NoPermissionView';
import { Screen } from './Screen';

interface PermissionGateProps {
  title: string;
  isAllowed: boolean;
}

/** Renders the screen in `children`, or one that explains a link which the member may not open. */
export function PermissionGate({
  title,
  isAllowed,
  children,
}: PropsWithChildren<PermissionGateProps>) {
  if (isAllowed) return children;
  return (
    <Screen title={title}>
      <NoPermissionView />
    </Screen>
  );
}

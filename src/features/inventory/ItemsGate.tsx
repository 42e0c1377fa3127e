import type { ReactNode } from 'react';

import type { ItemRead } from '@/api/generated';
import { NoPermissionView } from '@/components/NoPermissionView';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';

import { NoItemsView } from './NoItemsView';
import { useItems } from './useItems';

interface ItemsGateProps {
  title: string;
  isAllowed?: boolean;
  children: (items: ItemRead[]) => ReactNode;
}

/** Renders the screen in `children` once there are items, and until then a screen that says why not. */
export function ItemsGate({ title, isAllowed = true, children }: ItemsGateProps) {
  const query = useItems();
  if (isAllowed && query.data?.length) return children(query.data);
  return (
    <Screen title={title}>
      {isAllowed ? (
        <QueryView query={query}>{() => <NoItemsView />}</QueryView>
      ) : (
        <NoPermissionView />
      )}
    </Screen>
  );
}

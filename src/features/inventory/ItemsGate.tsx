import type { ReactNode } from 'react';

import type { ItemRead } from '@/api/generated';
import { PermissionGate } from '@/components/PermissionGate';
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
  return (
    <PermissionGate title={title} isAllowed={isAllowed}>
      {query.data?.length ? (
        children(query.data)
      ) : (
        <Screen title={title}>
          <QueryView query={query}>{() => <NoItemsView />}</QueryView>
        </Screen>
      )}
    </PermissionGate>
  );
}

import type { ReactNode } from 'react';

import type { Overview } from '@/api/generated';
import { CardList } from '@/components/CardList';
import { NoPermissionView } from '@/components/NoPermissionView';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { useActiveVenue } from '@/store/activeVenue';

import { useDashboard } from './useDashboard';

interface OverviewListScreenProps<Item> {
  title: string;
  listItems: (overview: Overview) => Item[];
  renderItem: (item: Item) => ReactNode;
  empty: ReactNode;
}

/** The whole of a list of which Home shows only the first rows. */
export function OverviewListScreen<Item extends { id: string }>({
  title,
  listItems,
  renderItem,
  empty,
}: OverviewListScreenProps<Item>) {
  const { venue } = useActiveVenue();
  const query = useDashboard();

  return (
    <Screen title={title} subtitle={venue.name} isScrollable={false}>
      <QueryView query={query}>
        {({ overview }) => (
          <CardList
            sections={[{ items: overview ? listItems(overview) : [] }]}
            getKey={(item) => item.id}
            renderItem={renderItem}
            empty={overview ? empty : <NoPermissionView />}
            onRefresh={query.refetch}
          />
        )}
      </QueryView>
    </Screen>
  );
}
